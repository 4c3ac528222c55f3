/** Returns the lowest value at which the cumulative weight of `samples` reaches half of their total weight. */
export function calculateWeightedMedian<Sample extends { weight: number }>(
  samples: readonly Sample[],
  getValue: (sample: Sample) => number,
): number {
  const halfWeight = samples.reduce((sum, { weight }) => sum + weight, 0) / 2;
  let cumulativeWeight = 0;
  for (const sample of [...samples].sort((left, right) => getValue(left) - getValue(right))) {
    cumulativeWeight += sample.weight;
    if (cumulativeWeight >= halfWeight) return getValue(sample);
  }
  throw new Error(`Expected samples with a positive total weight, received ${samples.length} samples`);
}
