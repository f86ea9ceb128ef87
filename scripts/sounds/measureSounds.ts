/** Usage: npm run measure:sounds -- [TRACK_ID...]. Prints one JSON line per track. Needs ffmpeg and MODEL_DIRECTORY. */
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { createNodeModelLoader } from '../../dev/liteRtNode';
import { BUNDLED_TRACKS } from '../../src/features/sounds/catalog';
import type { ModelRunner } from '../../src/native/tflite/modelRunner';
import models from '../../src/native/tflite/models.json';
import { TAP_SAMPLE_RATE_HZ } from '../../src/services/captureTap';
import { SOUND_WINDOW_SAMPLE_COUNT } from '../../src/services/classifiers';
import { getPeak, getRms, SAMPLE_RATE_HZ, convertToSampleCount, type Signal } from './dsp/signal';
import { decodeFile, measureLoudness, type Loudness } from './ffmpeg';

const CLASS_COUNT = 521;
const DISTRESS_CLASS_PATTERN = /crying|baby cry|whimper|wail|scream|siren|alarm/i;
/** A phone speaker reproduces little below 300 Hz. */
const PHONE_SPEAKER_FILTERS = ['highpass=f=300', 'highpass=f=300'];

export interface TrackMeasurement extends Loudness {
  trackId: string;
  sizeBytes: number;
  durationSec: number;
  phoneSpeakerLufs: number;
  /** The sharpest sample-to-sample bend within 1 ms of the loop point, relative to the surrounding second. */
  seamClickDb: number;
  /** The level of the 20 ms around the loop point, relative to the quietest 20 ms of the surrounding second. */
  seamLevelDb: number;
  /** YAMNet's five highest classes by mean score. */
  topClasses: string[];
  /** YAMNet's highest score for crying, screaming, a siren or an alarm in any window. */
  maxDistressScore: number;
}

function convertGainToDb(ratio: number): number {
  return Number((20 * Math.log10(ratio)).toFixed(1));
}

/** Applies `measureBlock` to blocks of `signal`, and returns the middle block's value and the others'. */
function measureBlocks(signal: Signal, blockSec: number, measureBlock: (block: Signal) => number) {
  const blockLength = convertToSampleCount(blockSec);
  const sideBlockCount = Math.floor((signal.length / blockLength - 1) / 2);
  const values = Array.from({ length: 2 * sideBlockCount + 1 }, (_, index) => {
    const startIndex = signal.length / 2 + (index - sideBlockCount - 0.5) * blockLength;
    return measureBlock(signal.subarray(startIndex, startIndex + blockLength));
  });
  return {
    middleValue: values[sideBlockCount]!,
    otherValues: values.filter((_, index) => index !== sideBlockCount),
  };
}

function measureSeam(loop: Signal) {
  const sideLength = convertToSampleCount(0.5);
  const seam = Float32Array.from([...loop.subarray(-sideLength), ...loop.subarray(0, sideLength)]);
  const bends = seam.map((sample, index) =>
    index < 2 ? 0 : sample - 2 * seam[index - 1]! + seam[index - 2]!,
  );
  const clicks = measureBlocks(bends, 0.002, getPeak);
  const levels = measureBlocks(seam, 0.02, getRms);
  return {
    seamClickDb: convertGainToDb(clicks.middleValue / Math.max(...clicks.otherValues)),
    seamLevelDb: convertGainToDb(levels.middleValue / Math.min(...levels.otherValues)),
  };
}

/** The model file ends with an uncompressed ZIP archive that holds one class name per line. */
function readClassNames(modelPath: string): string[] {
  const text = readFileSync(modelPath, 'latin1');
  return text.slice(text.indexOf('Speech\n')).split('\n', CLASS_COUNT);
}

async function classifyTrack(yamnet: ModelRunner, classNames: string[], samples: Signal) {
  const classes = classNames.map((name) => ({ name, scoreSum: 0, maxScore: 0 }));
  for (
    let offset = 0;
    offset + SOUND_WINDOW_SAMPLE_COUNT <= samples.length;
    offset += SOUND_WINDOW_SAMPLE_COUNT / 2
  ) {
    const [scores] = await yamnet.run(samples.slice(offset, offset + SOUND_WINDOW_SAMPLE_COUNT));
    classes.forEach((soundClass, index) => {
      soundClass.scoreSum += scores![index]!;
      soundClass.maxScore = Math.max(soundClass.maxScore, scores![index]!);
    });
  }
  const distressClasses = classes.filter(({ name }) => DISTRESS_CLASS_PATTERN.test(name));
  return {
    topClasses: classes
      .sort((first, second) => second.scoreSum - first.scoreSum)
      .slice(0, 5)
      .map(({ name }) => name),
    maxDistressScore: Math.max(...distressClasses.map(({ maxScore }) => maxScore)),
  };
}

async function main() {
  const modelDirectory = process.env.MODEL_DIRECTORY;
  const yamnet = await createNodeModelLoader(modelDirectory)(models.yamnet);
  const classNames = readClassNames(path.join(modelDirectory!, models.yamnet.fileName));

  for (const trackId of process.argv.length > 2
    ? process.argv.slice(2)
    : BUNDLED_TRACKS.map(({ id }) => id)) {
    const filePath = path.join(__dirname, '../../assets/sounds', `${trackId}.m4a`);
    const loop = decodeFile(filePath);
    const measurement: TrackMeasurement = {
      trackId,
      sizeBytes: statSync(filePath).size,
      durationSec: loop.length / SAMPLE_RATE_HZ,
      ...measureLoudness(loop),
      phoneSpeakerLufs: measureLoudness(loop, PHONE_SPEAKER_FILTERS).integratedLufs,
      ...measureSeam(loop),
      ...(await classifyTrack(yamnet, classNames, decodeFile(filePath, TAP_SAMPLE_RATE_HZ))),
    };
    console.log(JSON.stringify(measurement));
  }
}

void main();
