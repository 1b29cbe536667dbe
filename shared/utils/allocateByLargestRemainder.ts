/**
 * Splits `totalCount` in proportion to `weights` so that the counts sum to exactly `totalCount`.
 *
 * Each count starts at the floor of its quota. The units left over go to the largest remainders,
 * with ties going to the larger weight and then to the lower index.
 *
 * @throws RangeError unless all inputs are non-negative integers and a weight is positive.
 */
export function allocateByLargestRemainder(weights: number[], totalCount: number): number[] {
  if (!isNonNegativeInteger(totalCount)) {
    throw new RangeError(`totalCount must be a non-negative integer, received ${totalCount}`);
  }
  const weightSum = weights.reduce((sum, weight) => sum + weight, 0);
  if (!weights.every(isNonNegativeInteger) || weightSum === 0) {
    throw new RangeError(
      `weights must be non-negative integers with a positive sum, received [${weights.join(', ')}]`,
    );
  }

  const quotas = weights.map((weight, index) => {
    const numerator = weight * totalCount;
    const remainder = numerator % weightSum;
    return { index, weight, remainder, floorCount: (numerator - remainder) / weightSum };
  });
  const unallocatedCount = totalCount - quotas.reduce((sum, quota) => sum + quota.floorCount, 0);
  const roundedUpQuotas = [...quotas]
    .sort((a, b) => b.remainder - a.remainder || b.weight - a.weight || a.index - b.index)
    .slice(0, unallocatedCount);

  return quotas.map((quota) => quota.floorCount + (roundedUpQuotas.includes(quota) ? 1 : 0));
}

function isNonNegativeInteger(value: number): boolean {
  return Number.isInteger(value) && value >= 0;
}
