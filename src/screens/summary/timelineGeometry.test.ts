import fc from 'fast-check';

import { createSummary } from '../../../test/support/summaries';
import { getTimelineGeometry, MIN_GAP_WIDTH } from './timelineGeometry';

const WIDTH = 360;

test('a session without gaps is one segment', () => {
  expect(getTimelineGeometry(createSummary(), WIDTH).segments).toEqual([{ start: 0, end: WIDTH }]);
});

test('a tick is at its Moment’s fraction of the duration', () => {
  const summary = createSummary({ durationSec: 3_600 }, [{ type: 'cry', offsetSec: 900 }]);

  expect(getTimelineGeometry(summary, WIDTH)).toMatchObject({ cryTicks: [90], otherTicks: [] });
});

test('1,400 Moments draw at most one tick per 6 points', () => {
  const moments = Array.from({ length: 1_400 }, (_, index) => ({
    type: 'motion' as const,
    offsetSec: index * 30,
  }));

  const { otherTicks } = getTimelineGeometry(createSummary({ durationSec: 42_000 }, moments), WIDTH);

  expect(otherTicks).toHaveLength(59);
});

test('gaps have the minimum width, and tile the axis with the segments', () => {
  const periodArbitrary = fc.record({
    monitoredSec: fc.nat(5_000),
    gapSec: fc.integer({ min: 1, max: 1_800 }),
  });

  fc.assert(
    fc.property(fc.array(periodArbitrary, { minLength: 1 }), fc.nat(5_000), (periods, tailSec) => {
      let elapsedSec = 0;
      const gaps = periods.map(({ monitoredSec, gapSec }) => {
        elapsedSec += monitoredSec + gapSec;
        return { offsetSec: elapsedSec - gapSec, durationSec: gapSec };
      });

      const geometry = getTimelineGeometry(createSummary({ durationSec: elapsedSec + tailSec, gaps }), WIDTH);

      for (const { start, end } of geometry.gaps) expect(end - start).toBeGreaterThan(MIN_GAP_WIDTH - 1e-6);
      const spans = [...geometry.gaps, ...geometry.segments];
      expect(spans.reduce((total, { start, end }) => total + end - start, 0)).toBeCloseTo(WIDTH);
    }),
    { seed: 1 },
  );
});
