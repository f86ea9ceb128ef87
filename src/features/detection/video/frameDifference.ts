import {
  computeHistogram,
  countValuesAbove,
  findLevelAtRank,
  LUMA_LEVEL_COUNT,
  sortByCounting,
} from './lumaHistogram';

/** A pixel has changed when its difference exceeds this multiple of the median difference (4 sigma). */
const NOISE_MULTIPLE = 6;
const MIN_DIFFERENCE_THRESHOLD = 12;
/** Bounds the threshold when most of the frame moves, so that the median measures movement and not noise. */
const MAX_DIFFERENCE_THRESHOLD = 40;
/** Exposure changed when this net fraction of pixels shifted in one direction. */
const EXPOSURE_SHIFT_FRACTION = 0.3;
/** Luma outside this range may be clipped, in video range (16 to 235) or in full range. */
const UNCLIPPED_RANGE = { min: 19, max: 232 };

/** For each luma level of the reference frame, the range of levels that counts as no difference. */
interface ToneCurve {
  minLevels: Uint8Array;
  maxLevels: Uint8Array;
}

const IDENTITY_LEVELS = Uint8Array.from({ length: LUMA_LEVEL_COUNT }, (_, level) => level);
const IDENTITY_CURVE: ToneCurve = { minLevels: IDENTITY_LEVELS, maxLevels: IDENTITY_LEVELS };

/**
 * Maps each level to the level of equal rank in `pixels`, which cancels any monotonic exposure change.
 * A clipped level stands for many scene levels, so it maps to their whole range.
 */
function matchHistograms(referencePixels: Uint8Array, pixels: Uint8Array): ToneCurve {
  const referenceHistogram = computeHistogram(referencePixels);
  const sortedPixels = sortByCounting(pixels);
  const minLevels = new Uint8Array(LUMA_LEVEL_COUNT);
  const maxLevels = new Uint8Array(LUMA_LEVEL_COUNT);
  const highlightRank = pixels.length - countValuesAbove(referenceHistogram, UNCLIPPED_RANGE.max);
  const shadowRank = pixels.length - countValuesAbove(referenceHistogram, UNCLIPPED_RANGE.min - 1) - 1;
  let rank = 0;
  referenceHistogram.forEach((count, level) => {
    if (level < UNCLIPPED_RANGE.min) {
      maxLevels[level] = sortedPixels[shadowRank] ?? 0;
    } else if (level > UNCLIPPED_RANGE.max) {
      minLevels[level] = sortedPixels[highlightRank] ?? 0;
      maxLevels[level] = LUMA_LEVEL_COUNT - 1;
    } else if (count > 0) {
      minLevels[level] = maxLevels[level] = sortedPixels[rank + Math.floor((count - 1) / 2)]!;
    }
    rank += count;
  });
  return { minLevels, maxLevels };
}

function compareFrames(referencePixels: Uint8Array, pixels: Uint8Array, { minLevels, maxLevels }: ToneCurve) {
  const differenceHistogram = new Uint32Array(LUMA_LEVEL_COUNT);
  const pixelCount = pixels.length;
  const maxUnclippedLevel = UNCLIPPED_RANGE.max;
  let netBrighterCount = 0;
  for (let index = 0; index < pixelCount; index++) {
    const level = pixels[index]!;
    const excess = level - maxLevels[referencePixels[index]!]!;
    const deficit = minLevels[referencePixels[index]!]! - level;
    if (excess > 0) {
      differenceHistogram[excess]!++;
      netBrighterCount++;
    } else if (deficit > 0) {
      differenceHistogram[deficit]!++;
      netBrighterCount--;
    } else if (excess === deficit && level > 0 && level <= maxUnclippedLevel) {
      // A pixel that is clipped in either frame shows no noise, and would lower the estimate for the others.
      differenceHistogram[0]!++;
    }
  }
  const measuredCount = differenceHistogram[0]! + countValuesAbove(differenceHistogram, 0);
  const noiseThreshold = NOISE_MULTIPLE * findLevelAtRank(differenceHistogram, measuredCount / 2);
  const threshold = Math.min(MAX_DIFFERENCE_THRESHOLD, Math.max(MIN_DIFFERENCE_THRESHOLD, noiseThreshold));
  return {
    changedFraction: countValuesAbove(differenceHistogram, threshold) / pixelCount,
    netBrighterFraction: netBrighterCount / pixelCount,
  };
}

/** The fraction of pixels that differ between two luma frames by more than noise and exposure explain. */
export function measureChangedFraction(referencePixels: Uint8Array, pixels: Uint8Array): number {
  const { changedFraction, netBrighterFraction } = compareFrames(referencePixels, pixels, IDENTITY_CURVE);
  if (Math.abs(netBrighterFraction) < EXPOSURE_SHIFT_FRACTION) {
    return changedFraction;
  }
  // Mapping the darker frame onto the brighter one would amplify its noise.
  const [brighter, darker] = netBrighterFraction > 0 ? [pixels, referencePixels] : [referencePixels, pixels];
  return compareFrames(brighter, darker, matchHistograms(brighter, darker)).changedFraction;
}
