export const LUMA_LEVEL_COUNT = 256;

export function computeHistogram(values: Uint8Array): Uint32Array {
  const histogram = new Uint32Array(LUMA_LEVEL_COUNT);
  const valueCount = values.length;
  for (let index = 0; index < valueCount; index++) {
    histogram[values[index]!]!++;
  }
  return histogram;
}

/** The number of values above `level`. */
export function countValuesAbove(histogram: Uint32Array, level: number): number {
  let count = 0;
  for (let index = level + 1; index < LUMA_LEVEL_COUNT; index++) {
    count += histogram[index]!;
  }
  return count;
}

/** The value at index `rank` of the sorted values. */
export function findLevelAtRank(histogram: Uint32Array, rank: number): number {
  let level = 0;
  let count = histogram[0]!;
  while (count <= rank && level < LUMA_LEVEL_COUNT - 1) {
    level += 1;
    count += histogram[level]!;
  }
  return level;
}

/** A sorted copy of `values`, in linear time. */
export function sortByCounting(values: Uint8Array): Uint8Array {
  const sortedValues = new Uint8Array(values.length);
  let rank = 0;
  computeHistogram(values).forEach((count, level) => {
    sortedValues.fill(level, rank, rank + count);
    rank += count;
  });
  return sortedValues;
}
