import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { getDataPath } from '../../bench/detectionData';
import type { DetectedMoment } from '../../scripts/detect/replayRecording';

const CRY_PATH = getDataPath('audio/cry-0002.flac');
const PET_PHOTO_PATH = getDataPath('images/image-0003.jpg');
/** Two seconds of the room video with a person standing in view. */
const PERSON_INPUT = ['-ss', '10', '-t', '2', '-i', getDataPath('video/one-by-one-person-detection.mp4')];

const workDirectory = mkdtempSync(join(tmpdir(), 'detect-'));
afterAll(() => rmSync(workDirectory, { recursive: true }));

function encodeFile(fileName: string, ffmpegArguments: string[]): string {
  const filePath = join(workDirectory, fileName);
  execFileSync('ffmpeg', ['-v', 'error', ...ffmpegArguments, `file:${filePath}`]);
  return filePath;
}

function writeTextFile(fileName: string, text: string): string {
  const filePath = join(workDirectory, fileName);
  writeFileSync(filePath, text);
  return filePath;
}

function runDetect(commandArguments: string[], environment: Record<string, string> = {}) {
  const { stdout, stderr, status } = spawnSync(
    'npm',
    ['run', '--silent', 'detect', '--', ...commandArguments],
    {
      encoding: 'utf8',
      env: { ...process.env, ...environment },
    },
  );
  const reports: { file: string; moments: DetectedMoment[] }[] = stdout
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line));
  return {
    reports,
    typesByFile: reports.map(({ moments }) => moments.map(({ type }) => type)),
    stderr,
    status,
  };
}

test('prints one JSON line per file, each from a fresh state', () => {
  const { reports, stderr, status } = runDetect([CRY_PATH, CRY_PATH]);

  const moment = { type: 'cry', alertOffsetSec: expect.any(Number), durationSec: expect.any(Number) };
  expect(reports).toEqual([{ file: CRY_PATH, moments: [moment] }, reports[0]]);
  expect({ stderr, status }).toEqual({ stderr: '', status: 0 });
});

test('accepts any sample rate, stereo, cover art and special characters in a name', () => {
  const coverArt = ['-i', PET_PHOTO_PATH, '-map', '0', '-map', '1', '-c:v', 'copy'];
  const files = [
    encodeFile('8k.wav', ['-i', CRY_PATH, '-ar', '8000']),
    encodeFile('96k stereo: #1 é.flac', ['-i', CRY_PATH, '-ar', '96000', '-ac', '2']),
    encodeFile('cover.mp3', ['-i', CRY_PATH, ...coverArt, '-ar', '44100']),
  ];

  expect(runDetect(['--pets', ...files]).typesByFile).toEqual([['cry'], ['cry'], ['cry']]);
});

test('accepts video with and without audio', () => {
  const files = [
    encodeFile('silent.mp4', PERSON_INPUT),
    encodeFile('with-audio.mkv', [...PERSON_INPUT, '-i', CRY_PATH, '-map', '0:v', '-map', '1:a']),
  ];

  expect(runDetect(['--sensitivity', 'low', ...files]).typesByFile).toEqual([['person'], ['person', 'cry']]);
});

test('detects a pet only with --pets', () => {
  expect(runDetect([PET_PHOTO_PATH]).typesByFile).toEqual([[]]);
  expect(runDetect(['--pets', PET_PHOTO_PATH]).typesByFile).toEqual([['pet']]);
});

test('names the cause for each unreadable file and continues with the next', () => {
  const files = [
    join(workDirectory, 'missing.wav'),
    workDirectory,
    writeTextFile('empty.wav', ''),
    writeTextFile('text.wav', 'not audio'),
    writeTextFile('subtitles.srt', '1\n00:00:00,000 --> 00:00:01,000\nText\n'),
    encodeFile('header-only.wav', ['-i', CRY_PATH, '-af', 'atrim=start=60']),
  ];

  const { typesByFile, stderr, status } = runDetect([...files, CRY_PATH]);

  expect(stderr.trim().split('\n')).toEqual([
    expect.stringMatching(/missing\.wav: .*no such file/),
    expect.stringMatching(/is a directory/),
    expect.stringMatching(/empty\.wav: The file is empty/),
    expect.stringMatching(/text\.wav: .*Invalid data/),
    expect.stringMatching(/subtitles\.srt: .*no audio or video stream/),
    expect.stringMatching(/header-only\.wav: .*no decodable samples/),
  ]);
  expect({ typesByFile, status }).toEqual({ typesByFile: [['cry']], status: 1 });
});

test.each([
  ['MODEL_DIRECTORY is not set', [CRY_PATH], ''],
  ['has no yamnet.tflite', [CRY_PATH], workDirectory],
  ['--sensitivity "extreme" is not one of', ['--sensitivity', 'extreme', CRY_PATH], ''],
  ['No FILE was given', [], ''],
])('fails with "%s"', (message, commandArguments, modelDirectory) => {
  const { reports, stderr, status } = runDetect(commandArguments, { MODEL_DIRECTORY: modelDirectory });

  expect(stderr).toContain(message);
  expect(reports).toEqual([]);
  expect(status).not.toBe(0);
});
