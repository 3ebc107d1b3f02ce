// The interface is in English, so figures are too.
const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

/** For example "1,240". */
export function formatCount(count: number): string {
  return NUMBER_FORMAT.format(count);
}

/** For example "1 payload" or "1,240 payloads". */
export function formatQuantity(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}
