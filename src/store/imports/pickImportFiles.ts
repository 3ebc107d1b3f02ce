import { createActionThunk } from '../core/createAppThunk';
import { pickLocalFiles } from '../files/incomingFiles';

/** A filter for JSON would hide captures, since Android has no type for `.jsonl` or `.har`. */
export const pickImportFiles = createActionThunk(
  'imports/pickImportFiles',
  (_argument: void, api) => pickLocalFiles(api, { fileType: 'any', allowsMultiple: true }),
);
