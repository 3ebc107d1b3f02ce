import { createActionThunk } from '../createAppThunk';
import { pickLocalFiles } from '../files/localFiles';

/** A filter for JSON would hide captures, since neither system has a type for `.jsonl` or `.har`. */
export const pickImportFiles = createActionThunk(
  'imports/pickImportFiles',
  (_argument: void, { extra }) => pickLocalFiles(extra, { fileType: 'any', allowsMultiple: true }),
);
