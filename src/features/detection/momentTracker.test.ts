import fc from 'fast-check';
import * as v from 'valibot';

import { createManualClock } from '../../../dev/fakes/manualClock';
import { type Moment, MOMENT_TYPES, momentSchema, type MomentType } from '../../protocol/moment';
import { createMomentTracker, MERGE_WINDOW_MS } from './momentTracker';

const STARTED_AT_MS = Date.UTC(2027, 0, 10, 13);
const PROPERTY_OPTIONS = { seed: 4, numRuns: 60 };

interface Detection {
  type: MomentType;
  /** Time since the previous detection of any type. */
  delayMs: number;
}

const detectionsArbitrary = fc.array(
  fc.record({
    type: fc.constantFrom(...MOMENT_TYPES.slice(0, 2)),
    delayMs: fc.oneof(fc.nat(1_500), fc.nat(45_000), fc.constantFrom(MERGE_WINDOW_MS, MERGE_WINDOW_MS + 1)),
  }),
  { maxLength: 25 },
);

async function trackDetections(detections: Detection[], elapsedMs = 0) {
  const clock = createManualClock();
  const reports: { moment: Moment; atMs: number }[] = [];
  const detectionTimes: { type: MomentType; atMs: number }[] = [];
  const tracker = createMomentTracker({
    clock,
    sessionId: 'session',
    startedAtMs: STARTED_AT_MS,
    elapsedMs,
    onMoment: (moment) => reports.push({ moment, atMs: clock.getMonotonicMs() }),
  });
  for (const { type, delayMs } of detections) {
    await clock.advanceTime(delayMs);
    const atMs = clock.getMonotonicMs();
    detectionTimes.push({ type, atMs });
    tracker.recordDetection(type, { startMs: atMs, endMs: atMs });
  }
  await clock.advanceTime(1_000);
  const moments = [...new Map(reports.map(({ moment }) => [moment.id, moment])).values()];
  return { reports, moments, detectionTimes };
}

test.each([
  ['cry', 'Crying'],
  ['loudSound', 'Loud sound'],
  ['motion', 'Motion'],
  ['person', 'Person'],
  ['empty', 'Empty frame'],
  ['pet', 'Pet'],
] as const)('reports %s as a valid Moment with the text "%s"', async (type, text) => {
  const { moments } = await trackDetections([{ type, delayMs: 0 }]);

  expect(v.parse(momentSchema, moments[0])).toMatchObject({ sessionId: 'session', type, text });
});

test("timestamps a Moment on the Viewer's wall clock", async () => {
  const { moments } = await trackDetections([{ type: 'motion', delayMs: 5_000 }], 60_000);

  expect(moments[0]?.at).toBe('2027-01-10T13:01:05.000Z');
});

test('measures the merge window from the last detection', async () => {
  const { moments } = await trackDetections([0, 30_000, 30_000].map((delayMs) => ({ type: 'cry', delayMs })));

  expect(moments).toMatchObject([{ durationSec: 60 }]);
});

test('starts a new Moment after a gap longer than 30 s', async () => {
  const { moments } = await trackDetections([0, 30_001].map((delayMs) => ({ type: 'cry', delayMs })));

  expect(moments).toHaveLength(2);
});

test('reports one Moment per run of same-type detections at most 30 s apart', async () => {
  await fc.assert(
    fc.asyncProperty(detectionsArbitrary, async (detections) => {
      const { moments, detectionTimes } = await trackDetections(detections);

      const runs: { type: MomentType; firstMs: number; lastMs: number }[] = [];
      for (const { type, atMs } of detectionTimes) {
        const run = runs.find((other) => other.type === type && atMs - other.lastMs <= MERGE_WINDOW_MS);
        if (run) run.lastMs = atMs;
        else runs.push({ type, firstMs: atMs, lastMs: atMs });
      }
      expect(moments).toMatchObject(
        runs.map(({ type, firstMs, lastMs }) => ({
          type,
          at: new Date(STARTED_AT_MS + firstMs).toISOString(),
          durationSec: Math.round((lastMs - firstMs) / 1_000),
        })),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('updates a Moment at most once per second, and only to extend it', async () => {
  await fc.assert(
    fc.asyncProperty(detectionsArbitrary, async (detections) => {
      const { reports } = await trackDetections(detections);

      reports.forEach(({ moment, atMs }, index) => {
        const previous = reports.slice(0, index).findLast((report) => report.moment.id === moment.id);
        expect(atMs - (previous?.atMs ?? -Infinity)).toBeGreaterThanOrEqual(1_000);
        expect(moment.durationSec).toBeGreaterThan(previous?.moment.durationSec ?? -1);
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test('reports a new Moment without delay', async () => {
  const { reports } = await trackDetections([
    { type: 'motion', delayMs: 0 },
    { type: 'cry', delayMs: 10 },
  ]);

  expect(reports.map(({ atMs }) => atMs)).toEqual([0, 10]);
});
