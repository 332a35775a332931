const MIN_SAMPLE_COUNT = 3;

/**
 * Rates move little from day to day, so one stray rate is a typing error and excuses no other. Quantities vary more,
 * but a misplaced decimal point is a factor of 10.
 */
const OUTLIER_RULES = {
  rate: { factor: 2, precedentCount: 2 },
  quantity: { factor: 5, precedentCount: 1 },
};

/**
 * Returns the median of `recentValues` if `value` is far from it, and too few of them are as far.
 * Otherwise, and with too few values to judge by, returns null.
 */
export function findUsualValue(
  kind: keyof typeof OUTLIER_RULES,
  value: number,
  recentValues: readonly number[],
): number | null {
  const { factor, precedentCount } = OUTLIER_RULES[kind];
  const sorted = [...recentValues].sort((first, second) => first - second);
  const median = sorted[Math.floor(sorted.length / 2)];
  if (median === undefined || sorted.length < MIN_SAMPLE_COUNT) return null;
  if (value <= median * factor && value >= median / factor) return null;
  const precedents = sorted.filter((recent) => (value > median ? recent >= value : recent <= value));
  return precedents.length < precedentCount ? median : null;
}
