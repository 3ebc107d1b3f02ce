/** "100%" and "0%" are exact, so rounding never hides one payload. */
export function formatShare(count: number, totalCount: number): string {
  const percentage = count === 0 ? 0 : Math.round((100 * count) / totalCount);
  if (percentage === 100 && count < totalCount) {
    return '>99%';
  }
  return percentage === 0 && count > 0 ? '<1%' : `${percentage}%`;
}
