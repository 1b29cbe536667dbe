export function checkMinimumCount(label: string, count: number, minimumCount: number): string[] {
  return count >= minimumCount
    ? []
    : [`${label}: found ${count}, expected at least ${minimumCount}`];
}

export function checkExactCount(label: string, count: number, expectedCount: number): string[] {
  return count === expectedCount ? [] : [`${label}: found ${count}, expected ${expectedCount}`];
}

/** Reports each repeated value once. */
export function checkUniqueValues(label: string, values: string[]): string[] {
  const duplicates = values.filter((value, index) => values.indexOf(value) !== index);
  return [...new Set(duplicates)].map((value) => `${label}: duplicate "${value}"`);
}

/** Reports each of `ids` that matches no record in `targets`. */
export function checkReferences(label: string, ids: string[], targets: { id: string }[]): string[] {
  return ids
    .filter((id) => !targets.some((target) => target.id === id))
    .map((id) => `${label}: unknown id "${id}"`);
}
