/** Usage: npm run generate:sounds -- [NAME...]. Writes the named tracks and alert sounds, or all. Needs ffmpeg. */
import path from 'node:path';

import { synthesizeAlarm, synthesizeAlert } from './alertSounds';
import { applyFilters, createHighPass } from './dsp/filters';
import { createRandom } from './dsp/random';
import { convertDbToGain, getPeak, limitCrest, convertToSampleCount, type Signal } from './dsp/signal';
import { encodeFile, encodeLoop, measureLoudness } from './ffmpeg';
import { TRACK_SYNTHESIZERS } from './trackSynthesizers';

const ASSET_DIRECTORY = path.join(__dirname, '../../assets');
const TRACK_LOUDNESS_LUFS = -20;
const MAX_TRACK_CREST_DB = 15;
/** Sound below this frequency only uses up a small speaker's excursion. */
const MIN_TRACK_FREQUENCY_HZ = 45;
/** 16-bit linear PCM is valid as a notification sound on both platforms. */
const WAV_ARGUMENTS = ['-c:a', 'pcm_s16le', '-ar', '22050'];

const ALERT_SOUNDS = {
  alert: { synthesizeSound: synthesizeAlert, peakDb: -4 },
  alarm: { synthesizeSound: synthesizeAlarm, peakDb: -1 },
};

/** Rotates `loop` to start at the flattest zero crossing of its first second, so a late restart cannot click. */
function rotateToZeroCrossing(loop: Signal): Signal {
  const getMagnitude = (index: number) => getPeak(loop.subarray(index - 2, index + 2));
  let startIndex = 2;
  for (let index = startIndex; index < convertToSampleCount(1); index++) {
    if (getMagnitude(index) < getMagnitude(startIndex)) startIndex = index;
  }
  return loop.map((_, index) => loop[(index + startIndex) % loop.length]!);
}

function writeTrack(trackId: string, rawLoop: Signal) {
  const filteredLoop = applyFilters(rawLoop, createHighPass(MIN_TRACK_FREQUENCY_HZ));
  const loop = rotateToZeroCrossing(limitCrest(filteredLoop, MAX_TRACK_CREST_DB));
  const peak = getPeak(loop);
  const { integratedLufs } = measureLoudness(loop.map((sample) => sample / peak));
  const gain = convertDbToGain(TRACK_LOUDNESS_LUFS - integratedLufs) / peak;
  encodeLoop(
    loop.map((sample) => sample * gain),
    path.join(ASSET_DIRECTORY, 'sounds', `${trackId}.m4a`),
  );
}

function writeAlertSound(name: string, signal: Signal, peakDb: number) {
  const gain = convertDbToGain(peakDb) / getPeak(signal);
  encodeFile(
    signal.map((sample) => sample * gain),
    path.join(ASSET_DIRECTORY, 'alerts', `${name}.wav`),
    WAV_ARGUMENTS,
  );
}

function main() {
  const writers = new Map<string, () => void>();
  for (const [name, { synthesizeSound, peakDb }] of Object.entries(ALERT_SOUNDS)) {
    writers.set(name, () => writeAlertSound(name, synthesizeSound(), peakDb));
  }
  for (const [trackId, synthesizeTrack] of Object.entries(TRACK_SYNTHESIZERS)) {
    writers.set(trackId, () => writeTrack(trackId, synthesizeTrack(createRandom(trackId))));
  }

  for (const name of process.argv.length > 2 ? process.argv.slice(2) : writers.keys()) {
    const writeSound = writers.get(name);
    if (writeSound === undefined)
      throw new RangeError(`name ${name} is not one of ${[...writers.keys()].join(', ')}`);
    writeSound();
    console.log(`Wrote ${name}`);
  }
}

main();
