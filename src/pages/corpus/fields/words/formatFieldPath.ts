import { truncateMiddle } from '../../../../Components/formatters/truncateMiddle';

const MAX_PATH_LENGTH = 160;
const MAX_UNBROKEN_PATH_LENGTH = 20;

export function formatFieldPath(path: string): string {
  return path === '' ? 'Whole payload' : truncateMiddle(path, MAX_PATH_LENGTH);
}

/** A zero-width space before each name lets a long path wrap between names. */
export function formatWrappablePath(path: string): string {
  const text = formatFieldPath(path);
  return text.length > MAX_UNBROKEN_PATH_LENGTH ? text.replace(/\./g, '\u200b.') : text;
}
