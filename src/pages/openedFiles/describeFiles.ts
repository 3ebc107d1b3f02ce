import { quoteName } from '../../Components/formatters/quoteName';
import { formatQuantity } from '../../models/formatCount';
import type { LocalFile } from '../../store/state/openedFilesSlice';

/** The quoted name of one file, or the count of several. */
export function describeFiles(files: LocalFile[]): string {
  return files.length === 1 ? quoteName(files[0].name) : formatQuantity(files.length, 'file');
}
