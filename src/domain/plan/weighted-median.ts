export interface WeightedValue {
  value: number;
  weight: number;
}

/** Returns the lowest value at which the cumulative weight reaches half of the total. */
export function calculateWeightedMedian(samples: readonly WeightedValue[]): number {
  const halfWeight = samples.reduce((sum, { weight }) => sum + weight, 0) / 2;
  let cumulativeWeight = 0;
  for (const { value, weight } of [...samples].sort((left, right) => left.value - right.value)) {
    cumulativeWeight += weight;
    if (cumulativeWeight >= halfWeight) return value;
  }
  throw new Error(`Expected at least one weighted sample, received ${samples.length}`);
}
