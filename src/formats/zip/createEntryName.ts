import { createSafeFileName } from '../createSafeFileName';

/** Names the entry of the payload at `index`. The number keeps payloads with one name apart. */
export function createEntryName(index: number, fileName: string): string {
  const number = String(index + 1).padStart(4, '0');
  return `${number}-${createSafeFileName(fileName.replace(/\.json$/i, ''))}.json`;
}
