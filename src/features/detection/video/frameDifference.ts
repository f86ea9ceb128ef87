import { computeHistogram, countAbove, findLevelAtRank, LUMA_LEVEL_COUNT } from './lumaHistogram';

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
  const histogram = computeHistogram(pixels);
  const minLevels = new Uint8Array(LUMA_LEVEL_COUNT);
  const maxLevels = new Uint8Array(LUMA_LEVEL_COUNT);
  const highlightRank = pixels.length - countAbove(referenceHistogram, UNCLIPPED_RANGE.max);
  const shadowRank = pixels.length - countAbove(referenceHistogram, UNCLIPPED_RANGE.min - 1) - 1;
  let rank = 0;
  referenceHistogram.forEach((count, level) => {
    if (level < UNCLIPPED_RANGE.min) {
      maxLevels[level] = findLevelAtRank(histogram, shadowRank);
    } else if (level > UNCLIPPED_RANGE.max) {
      minLevels[level] = findLevelAtRank(histogram, highlightRank);
      maxLevels[level] = LUMA_LEVEL_COUNT - 1;
    } else if (count > 0) {
      minLevels[level] = maxLevels[level] = findLevelAtRank(histogram, rank + count / 2 - 0.5);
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
    const referenceLevel = referencePixels[index]!;
    const excess = pixels[index]! - maxLevels[referenceLevel]!;
    const deficit = minLevels[referenceLevel]! - pixels[index]!;
    if (excess > 0) {
      differenceHistogram[excess]!++;
      netBrighterCount++;
    } else if (deficit > 0) {
      differenceHistogram[deficit]!++;
      netBrighterCount--;
    } else if (pixels[index]! > 0 && pixels[index]! <= maxUnclippedLevel) {
      // A clipped pixel shows no noise, so it would lower the estimate for the others.
      differenceHistogram[0]!++;
    }
  }
  const measuredCount = differenceHistogram[0]! + countAbove(differenceHistogram, 0);
  const noiseThreshold = NOISE_MULTIPLE * findLevelAtRank(differenceHistogram, measuredCount / 2);
  const threshold = Math.min(MAX_DIFFERENCE_THRESHOLD, Math.max(MIN_DIFFERENCE_THRESHOLD, noiseThreshold));
  return {
    changedFraction: countAbove(differenceHistogram, threshold) / pixelCount,
    hasExposureChanged: Math.abs(netBrighterCount) / pixelCount >= EXPOSURE_SHIFT_FRACTION,
  };
}

/** The fraction of pixels that differ between two luma frames by more than noise and exposure explain. */
export function measureChangedFraction(referencePixels: Uint8Array, pixels: Uint8Array): number {
  const { changedFraction, hasExposureChanged } = compareFrames(referencePixels, pixels, IDENTITY_CURVE);
  if (!hasExposureChanged) {
    return changedFraction;
  }
  return compareFrames(referencePixels, pixels, matchHistograms(referencePixels, pixels)).changedFraction;
}
