import { createSummary } from '../../../test/support/summaries';
import { getSummaryHeadline } from './summaryHeadline';

const CRY = { type: 'cry', offsetSec: 0, durationSec: 100 } as const;

test.each([
  ['All quiet, with no alerts.', createSummary()],
  ['No crying was detected.', createSummary({}, [{ type: 'motion', offsetSec: 0 }])],
  ['No crying while monitored.', createSummary({ gaps: [{ offsetSec: 0, durationSec: 10 }] })],
  ['Cry alerts were off.', createSummary({ detectors: { ...createSummary().detectors, cry: false } })],
  ['One cry, lasting 1 min 40 s.', createSummary({}, [CRY])],
  ['2 cries, 3 min 20 s in all.', createSummary({}, [CRY, CRY])],
])('returns "%s"', (expected, summary) => {
  expect(getSummaryHeadline(summary)).toBe(expected);
});
