/** The interface and the reports are in English, so figures are too. */
export function groupDigits(integerText: string): string {
  return integerText.replace(/\B(?=(\d{3})+$)/g, ',');
}

/** For example "1,240". */
export function formatCount(count: number): string {
  return groupDigits(String(count));
}

/** For example "1 payload" or "1,240 payloads". */
export function formatQuantity(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}
