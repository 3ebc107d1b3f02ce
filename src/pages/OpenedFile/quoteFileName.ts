import { truncateMiddle } from '../../Components/formatters/truncateMiddle';
import type { LocalFile } from '../../store/openedFiles/types';

const MAX_NAME_LENGTH = 60;

export function quoteFileName({ name }: LocalFile): string {
  return `“${truncateMiddle(name, MAX_NAME_LENGTH)}”`;
}
