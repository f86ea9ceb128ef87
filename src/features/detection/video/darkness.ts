import type { CapturedFrame } from '../../../services/captureTap';
import { computeHistogram, findLevelAtRank } from './lumaHistogram';

/** The brightest pixels are ignored, so that a status light does not make a dark room count as lit. */
const BRIGHTNESS_QUANTILE = 0.95;
const DARK_BELOW_LUMA = 36;
/** Higher than `DARK_BELOW_LUMA`, so that a dim room does not alternate between the two states. */
const LIT_FROM_LUMA = 44;

export function isFrameDark({ pixels }: CapturedFrame, wasDark: boolean): boolean {
  const brightness = findLevelAtRank(computeHistogram(pixels), pixels.length * BRIGHTNESS_QUANTILE);
  return brightness < (wasDark ? LIT_FROM_LUMA : DARK_BELOW_LUMA);
}
