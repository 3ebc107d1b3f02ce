import { isLogFileName } from '../../formats/capture/fileNames';
import { LIMITS } from '../../models/limits';
import { createActionThunk } from '../core/createAppThunk';
import { getMaxImportBytes, pickLocalFiles } from '../files/incomingFiles';

/** A file that is too large to import is still copied when it can be scanned instead. */
function getMaxBytes(fileName: string): number {
  return isLogFileName(fileName) ? LIMITS.scanBytes : getMaxImportBytes(fileName);
}

export const pickImportFiles = createActionThunk(
  'imports/pickImportFiles',
  (_argument: void, api) => pickLocalFiles(api, { allowsMultiple: true }, getMaxBytes),
);
