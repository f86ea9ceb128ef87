import type { SessionSummary } from '../../features/summary/sessionSummary';

export const MIN_GAP_WIDTH = 16;
/** Ticks snap to this grid, so that any number of Moments draws a bounded number of them. */
const TICK_PITCH = 6;

export interface Span {
  start: number;
  end: number;
}

interface TimelineGeometry {
  gaps: Span[];
  /** The monitored spans between `gaps`. */
  segments: Span[];
  cryTicks: number[];
  otherTicks: number[];
}

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

function getGapSpans({ gaps, durationSec }: SessionSummary, width: number): Span[] {
  const pointsPerSec = width / Math.max(1, durationSec);
  const spans: Span[] = [];
  for (const gap of gaps) {
    const gapWidth = clampValue(gap.durationSec * pointsPerSec, MIN_GAP_WIDTH, width);
    const center = (gap.offsetSec + gap.durationSec / 2) * pointsPerSec;
    const start = clampValue(center - gapWidth / 2, 0, width - gapWidth);
    const previous = spans.at(-1);
    if (previous && start <= previous.end + TICK_PITCH)
      previous.end = Math.max(previous.end, start + gapWidth);
    else spans.push({ start, end: start + gapWidth });
  }
  return spans;
}

/** Lays `summary` out on a horizontal axis from 0 to `width`. */
export function getTimelineGeometry(summary: SessionSummary, width: number): TimelineGeometry {
  const gaps = getGapSpans(summary, width);
  const segments = [0, ...gaps.map(({ end }) => end)]
    .map((start, index) => ({ start, end: gaps[index]?.start ?? width }))
    .filter(({ start, end }) => end > start);

  const startedAtMs = Date.parse(summary.startedAt);
  const cryTicks = new Set<number>();
  const otherTicks = new Set<number>();
  for (const { type, at } of summary.moments) {
    const fraction = (Date.parse(at) - startedAtMs) / 1000 / Math.max(1, summary.durationSec);
    const x = Math.round((fraction * width) / TICK_PITCH) * TICK_PITCH;
    (type === 'cry' ? cryTicks : otherTicks).add(clampValue(x, TICK_PITCH, width - TICK_PITCH));
  }
  return { gaps, segments, cryTicks: [...cryTicks], otherTicks: [...otherTicks] };
}
