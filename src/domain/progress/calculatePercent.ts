/** Returns a whole percentage, which is 100 only when `count` equals a nonzero `totalCount`. */
export function calculatePercent(count: number, totalCount: number): number {
  const percent = Math.round((100 * count) / Math.max(1, totalCount));
  return count < totalCount ? Math.min(percent, 99) : percent;
}
