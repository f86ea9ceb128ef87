import {
  createDetectionFixture,
  createIntervalClassifier,
  detectMomentTypes,
} from '../../../../test/support/detectionFixture';
import { addObject, applySensor, createRoomFrame } from '../../../../test/support/detectionSignals';
import type { DetectorName } from '../../../protocol/moment';

const ROOM = createRoomFrame();
const DARK_ROOM = applySensor(ROOM, { gain: 0.1 }, () => 0);
const PERSON_DETECTORS: DetectorName[] = ['person', 'empty'];

const getMovingFrame = (timeSec: number) => addObject(ROOM, { fraction: 0.03, position: timeSec % 1 });

/** A person who is in view except from `startSec` to `endSec`. */
function createAbsenceClassifier(startSec: number, endSec: number) {
  return createIntervalClassifier('person', [
    [0, startSec],
    [endSec, Infinity],
  ]);
}

describe('person', () => {
  test('raises one Moment for a person who is in view all session', async () => {
    const classifiers = createIntervalClassifier('person', [[0, Infinity]]);

    expect(await detectMomentTypes(600, { detectors: PERSON_DETECTORS, classifiers })).toEqual(['person']);
  });

  test('raises a Moment when a person appears after an absence', async () => {
    const classifiers = createAbsenceClassifier(60, 80);

    expect(await detectMomentTypes(100, { detectors: ['person'], classifiers })).toEqual([
      'person',
      'person',
    ]);
  });

  test('ignores a detection in a single frame', async () => {
    const classifiers = createIntervalClassifier('person', [[0, 1]]);

    expect(await detectMomentTypes(30, { detectors: PERSON_DETECTORS, classifiers })).toEqual([]);
  });

  test.each([
    ['medium', ['person']],
    ['low', []],
  ] as const)(
    'at %s sensitivity, a steady confidence of 0.45 raises %j',
    async (sensitivity, expectedTypes) => {
      const classifiers = createIntervalClassifier('person', [[0, 30]], 0.45);

      expect(await detectMomentTypes(30, { detectors: ['person'], sensitivity, classifiers })).toEqual(
        expectedTypes,
      );
    },
  );
});

describe('empty frame', () => {
  const ABSENCE_STARTS_SEC = [20, 20.6, 21.5, 22.5, 23.5];

  test.each(ABSENCE_STARTS_SEC)('is raised for a 15 s absence that starts at %d s', async (startSec) => {
    const classifiers = createAbsenceClassifier(startSec, startSec + 15);

    expect(await detectMomentTypes(60, { detectors: ['empty'], classifiers })).toEqual(['empty']);
  });

  test.each(ABSENCE_STARTS_SEC)('is not raised for a 9.9 s absence that starts at %d s', async (startSec) => {
    const classifiers = createAbsenceClassifier(startSec, startSec + 9.9);

    expect(await detectMomentTypes(60, { detectors: ['empty'], classifiers })).toEqual([]);
  });

  test('is not raised before a person was seen', async () => {
    expect(await detectMomentTypes(60, { detectors: PERSON_DETECTORS })).toEqual([]);
  });

  test('is raised once per transition', async () => {
    const classifiers = createAbsenceClassifier(20, 200);
    classifiers.addEvents([{ type: 'person', confidence: 0, at: 220_000 }]);

    expect(await detectMomentTypes(400, { detectors: ['empty'], classifiers })).toEqual(['empty', 'empty']);
  });

  test('is not raised while the confidence stays just under the threshold', async () => {
    const classifiers = createIntervalClassifier('person', [[0, Infinity]]);
    classifiers.addEvents([{ type: 'person', confidence: 0.3, at: 10_000 }]);

    expect(await detectMomentTypes(60, { detectors: ['empty'], classifiers })).toEqual([]);
  });

  test('is not raised in a dark frame', async () => {
    const classifiers = createIntervalClassifier('person', [[0, 20]]);
    const getFrame = (timeSec: number) => (timeSec < 25 ? ROOM : DARK_ROOM);

    expect(await detectMomentTypes(120, { detectors: ['empty'], classifiers, getFrame })).toEqual([]);
  });

  test.each([
    ['dark frames', DARK_ROOM],
    ['missing frames', null],
  ])('does not count %s towards the 10 s', async (_, gapFrame) => {
    const classifiers = createAbsenceClassifier(20, 38);
    const getFrame = (timeSec: number) => (timeSec >= 24 && timeSec < 32 ? gapFrame : ROOM);

    expect(await detectMomentTypes(60, { detectors: ['empty'], classifiers, getFrame })).toEqual([]);
  });
});

describe('pet', () => {
  test.each<[DetectorName[], string[]]>([
    [['pet'], ['pet']],
    [PERSON_DETECTORS, []],
  ])('with detectors %j, a pet that crosses the frame raises %j', async (detectors, expectedTypes) => {
    const classifiers = createIntervalClassifier('pet', [[5, 8]]);

    expect(await detectMomentTypes(20, { detectors, classifiers, getFrame: getMovingFrame })).toEqual(
      expectedTypes,
    );
  });

  test('extends one Moment while the pet stays', async () => {
    const classifiers = createIntervalClassifier('pet', [[0, Infinity]]);
    const { getMoments, runUntil } = createDetectionFixture({ detectors: ['pet'], classifiers });

    await runUntil(120);

    expect(getMoments().map(({ durationSec }) => durationSec > 110)).toEqual([true]);
  });
});

test.each([
  ['moving', 60, getMovingFrame],
  ['static', 15, () => ROOM],
  ['dark', 0, () => DARK_ROOM],
])('classifies a %s picture %d times per minute', async (_, expectedCount, getFrame) => {
  const { classifiers, runUntil } = createDetectionFixture({ detectors: PERSON_DETECTORS, getFrame });

  await runUntil(60);

  expect(classifiers.getRequestCount('image')).toBe(expectedCount);
});
