import fc from 'fast-check';

import { createDetectionFixture, detectMomentTypes } from '../../../../test/support/detectionFixture';
import {
  addObject,
  applySensor,
  createNormalGenerator,
  createRoomFrame,
} from '../../../../test/support/detectionSignals';
import { measureChangedFraction } from './frameDifference';

const ROOM = createRoomFrame();
const PROPERTY_OPTIONS = { seed: 4, numRuns: 100 };

const createRangeArbitrary = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const exposureArbitrary = fc.record({
  gain: createRangeArbitrary(0.6, 1.8),
  offset: createRangeArbitrary(-30, 30),
  gamma: createRangeArbitrary(0.8, 1.25),
});

describe('motion', () => {
  test.each([
    ['low', 0.085, ['motion']],
    ['low', 0.075, []],
    ['medium', 0.045, ['motion']],
    ['medium', 0.035, []],
    ['high', 0.025, ['motion']],
    ['high', 0.015, []],
  ] as const)(
    'at %s sensitivity, a change in %d of the pixels raises %j',
    async (sensitivity, fraction, types) => {
      const getFrame = (timeSec: number) => (timeSec < 3 ? ROOM : addObject(ROOM, { fraction }));

      expect(await detectMomentTypes(10, { detectors: ['motion'], sensitivity, getFrame })).toEqual(types);
    },
  );

  test('finds movement that is too slow for consecutive frames', async () => {
    const getFrame = (timeSec: number) => addObject(ROOM, { fraction: 0.03 * timeSec });

    expect(await detectMomentTypes(4, { detectors: ['motion'], getFrame })).toEqual(['motion']);
  });

  test('raises no Moment for sensor noise and auto-exposure steps', async () => {
    const drawNormal = createNormalGenerator(1);
    const getFrame = (timeSec: number) =>
      applySensor(ROOM, { gain: [1, 1.9, 0.6][Math.floor(timeSec / 3) % 3], noise: 6 }, drawNormal);

    expect(await detectMomentTypes(60, { detectors: ['motion'], sensitivity: 'high', getFrame })).toEqual([]);
  });

  test("raises no Moment when the Camera's screen changes", async () => {
    const { pipeline, getMoments, runUntil } = createDetectionFixture({
      detectors: ['motion'],
      getFrame: (timeSec) => addObject(ROOM, { fraction: 0.1 * Math.min(2, Math.max(0, timeSec - 5)) }),
    });
    await runUntil(5);

    pipeline.notifySceneChanged();
    await runUntil(20);

    expect(getMoments()).toEqual([]);
  });

  test('resumes 3 s after a scene change', async () => {
    const { pipeline, getMomentTypes, runUntil } = createDetectionFixture({
      detectors: ['motion'],
      getFrame: (timeSec) => (timeSec < 3.5 ? ROOM : addObject(ROOM, { fraction: 0.1 })),
    });

    pipeline.notifySceneChanged();
    await runUntil(4);

    expect(getMomentTypes()).toEqual(['motion']);
  });

  test('raises no Moment when the frame dimensions change', async () => {
    const rotatedFrame = { width: ROOM.height, height: ROOM.width, pixels: ROOM.pixels.toReversed() };
    const getFrame = (timeSec: number) => (timeSec < 3 ? ROOM : rotatedFrame);

    expect(await detectMomentTypes(10, { detectors: ['motion'], getFrame })).toEqual([]);
  });

  test('raises no Moment when it is disabled and frames are read for another detector', async () => {
    const getFrame = (timeSec: number) => (timeSec < 3 ? ROOM : addObject(ROOM, { fraction: 0.2 }));

    expect(await detectMomentTypes(10, { detectors: ['person'], getFrame })).toEqual([]);
  });
});

describe('frame difference', () => {
  test('stays under 2% for any change of exposure', () => {
    fc.assert(
      fc.property(
        exposureArbitrary,
        exposureArbitrary,
        createRangeArbitrary(0, 4),
        (first, second, noise) => {
          const drawNormal = createNormalGenerator(1);
          const [reference, frame] = [first, second].map((exposure) =>
            applySensor(ROOM, { ...exposure, noise }, drawNormal),
          );

          expect(measureChangedFraction(reference!.pixels, frame!.pixels)).toBeLessThan(0.02);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('exceeds 4% for an object of 6% that appears during a change of exposure', () => {
    fc.assert(
      fc.property(
        createRangeArbitrary(0, 1),
        createRangeArbitrary(0.8, 1.25),
        createRangeArbitrary(0, 4),
        (position, gain, noise) => {
          const drawNormal = createNormalGenerator(1);
          const reference = applySensor(ROOM, { noise }, drawNormal);
          const frame = applySensor(
            addObject(ROOM, { fraction: 0.06, position }),
            { gain, noise },
            drawNormal,
          );

          expect(measureChangedFraction(reference.pixels, frame.pixels)).toBeGreaterThan(0.04);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('darkness', () => {
  const createDimFrame = (gain: number) => applySensor(ROOM, { gain }, () => 0);

  test('is reported while the frame is dark', async () => {
    const { statuses, runUntil } = createDetectionFixture({
      detectors: ['empty'],
      getFrame: (timeSec) => createDimFrame(timeSec >= 5 && timeSec < 10 ? 0.1 : 1),
    });

    await runUntil(15);

    expect(statuses.map((status) => status.isDark)).toEqual([true, false]);
  });

  test('is reported despite a small light source', async () => {
    const frame = addObject(createDimFrame(0.05), { fraction: 0.02, contrast: 240 });
    const { statuses, runUntil } = createDetectionFixture({ detectors: ['empty'], getFrame: () => frame });

    await runUntil(1);

    expect(statuses).toMatchObject([{ isDark: true }]);
  });

  test('does not alternate when the brightness varies around the threshold', async () => {
    const { statuses, runUntil } = createDetectionFixture({
      detectors: ['empty'],
      getFrame: (timeSec) => createDimFrame(timeSec % 2 < 1 ? 0.22 : 0.26),
    });

    await runUntil(10);

    expect(statuses).toMatchObject([{ isDark: true }]);
  });
});
