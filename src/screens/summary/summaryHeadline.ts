import type { SessionSummary } from '../../features/summary/sessionSummary';
import { formatDuration } from '../../ui/format';

/** One sentence about crying. It never calls a session quiet when a cry could have been missed. */
export function getSummaryHeadline({ detectors, counts, moments, gaps }: SessionSummary): string {
  if (!detectors.cry) return 'Cry alerts were off.';
  if (counts.cry > 0) {
    const crySec = moments.reduce(
      (total, { type, durationSec }) => total + (type === 'cry' ? durationSec : 0),
      0,
    );
    const duration = formatDuration(crySec);
    return counts.cry === 1 ? `One cry, lasting ${duration}.` : `${counts.cry} cries, ${duration} in all.`;
  }
  if (gaps.length > 0) return 'No crying while monitored.';
  return moments.length === 0 ? 'All quiet, with no alerts.' : 'No crying was detected.';
}
