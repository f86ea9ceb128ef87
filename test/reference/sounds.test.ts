import { execFileSync } from 'node:child_process';

import { convertToSampleCount } from '../../scripts/sounds/dsp/signal';
import { decodeFile, measureLoudness } from '../../scripts/sounds/ffmpeg';
import type { TrackMeasurement } from '../../scripts/sounds/measureSounds';
import { BUNDLED_TRACKS, type BundledTrackId } from '../../src/features/sounds/catalog';

/** YAMNet has no class for brown noise, shushing or snow. */
const EXPECTED_CLASSES: Partial<Record<BundledTrackId, string>> = {
  rain: 'Rain',
  'white-noise': 'White noise',
  ocean: 'Ocean',
  heartbeat: 'Heart sounds, heartbeat',
  forest: 'Bird',
  campfire: 'Fire',
  'pink-noise': 'Pink noise',
  crickets: 'Cricket',
  womb: 'Heart sounds, heartbeat',
  fan: 'Mechanical fan',
  stream: 'Stream',
  wind: 'Wind',
  'far-thunder': 'Thunderstorm',
  underwater: 'Gurgling',
  'car-ride': 'Car',
  'night-train': 'Train',
  airplane: 'Aircraft',
};

let measurements: TrackMeasurement[];

function getMeasurement(trackId: string): TrackMeasurement {
  return measurements.find((measurement) => measurement.trackId === trackId)!;
}

beforeAll(() => {
  // LiteRT does not load inside Jest's module sandbox.
  const output = execFileSync('npm', ['run', '--silent', 'measure:sounds'], { encoding: 'utf8' });
  measurements = output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
});

test('the library totals at most 15 MB', () => {
  expect(measurements.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0)).toBeLessThanOrEqual(15_000_000);
});

test('all tracks are within 2 LU of each other', () => {
  const levels = measurements.map(({ integratedLufs }) => integratedLufs);

  expect(Math.max(...levels) - Math.min(...levels)).toBeLessThanOrEqual(2);
});

test.each(Object.entries(EXPECTED_CLASSES))(
  "%s has the class %p in YAMNet's top five",
  (trackId, className) => {
    expect(getMeasurement(trackId).topClasses).toContain(className);
  },
);

describe.each(BUNDLED_TRACKS)('$id', ({ id }) => {
  test('decodes to exactly 64 s, without priming or padding', () => {
    expect(getMeasurement(id).durationSec).toBe(64);
  });

  test('has no click at the loop point', () => {
    expect(getMeasurement(id).seamClickDb).toBeLessThan(0);
  });

  test('has no gap at the loop point', () => {
    expect(getMeasurement(id).seamLevelDb).toBeGreaterThan(-3);
  });

  test('never rises more than 7 LU above its average', () => {
    const { maxMomentaryLufs, integratedLufs } = getMeasurement(id);

    expect(maxMomentaryLufs - integratedLufs).toBeLessThanOrEqual(7);
  });

  test('does not clip', () => {
    expect(getMeasurement(id).truePeakDb).toBeLessThanOrEqual(-1);
  });

  test('loses at most 9 LU on a phone speaker', () => {
    const { phoneSpeakerLufs, integratedLufs } = getMeasurement(id);

    expect(integratedLufs - phoneSpeakerLufs).toBeLessThanOrEqual(9);
  });

  test('never scores as crying, screaming, a siren or an alarm', () => {
    expect(getMeasurement(id).maxDistressScore).toBeLessThan(0.1);
  });
});

describe('alarm.wav', () => {
  const alarm = decodeFile('assets/alerts/alarm.wav');

  test('is shorter than the 30 s limit of an iOS notification sound', () => {
    expect(alarm.length).toBeLessThan(convertToSampleCount(30));
  });

  test('is at least 6 LU louder than alert.wav', () => {
    const alert = decodeFile('assets/alerts/alert.wav');

    expect(
      measureLoudness(alarm).integratedLufs - measureLoudness(alert).integratedLufs,
    ).toBeGreaterThanOrEqual(6);
  });
});
