import { truncateMiddle } from './truncateMiddle';

const MAX_NAME_LENGTH = 60;

/** A file name inside a sentence. */
export function quoteName(name: string): string {
  return `“${truncateMiddle(name, MAX_NAME_LENGTH)}”`;
}
