const MIN_SAMPLE_COUNT = 3;

/** Rates move little from day to day. Quantities vary more, but a misplaced decimal point is a factor of 10. */
const OUTLIER_FACTORS = { rate: 2, quantity: 5 };

/**
 * Returns the median of `recentValues` if `value` is far from it and also outside their range.
 * Otherwise, and with too few values to judge by, returns null.
 */
export function findUsualValue(
  kind: keyof typeof OUTLIER_FACTORS,
  value: number,
  recentValues: number[],
): number | null {
  const sorted = [...recentValues].sort((first, second) => first - second);
  const median = sorted[Math.floor(sorted.length / 2)];
  if (median === undefined || sorted.length < MIN_SAMPLE_COUNT) return null;
  const isHigh = value > Math.max(median * OUTLIER_FACTORS[kind], ...sorted);
  const isLow = value < Math.min(median / OUTLIER_FACTORS[kind], ...sorted);
  return isHigh || isLow ? median : null;
}
