export function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}

/**
 * Rounds non-negative `values` to integers that add up to `total`, by the largest remainder method.
 * `total` is the rounded sum of `values`.
 */
export function roundToTotal(values, total) {
  const floors = values.map(Math.floor);
  const roundedUpIndexes = values
    .map((value, index) => ({ index, remainder: value - floors[index] }))
    .sort((a, b) => b.remainder - a.remainder || a.index - b.index)
    .slice(0, total - sumValues(floors))
    .map(({ index }) => index);
  return floors.map((floor, index) => floor + (roundedUpIndexes.includes(index) ? 1 : 0));
}

/** Divides the integer `total` in proportion to `weights`. Weights that are all 0 give zeros. */
export function apportionTotal(total, weights) {
  const weightSum = sumValues(weights);
  if (weightSum === 0) {
    return weights.map(() => 0);
  }
  return roundToTotal(
    weights.map((weight) => (total * weight) / weightSum),
    total,
  );
}
