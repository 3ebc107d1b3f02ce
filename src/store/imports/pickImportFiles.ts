import { createActionThunk } from '../core/createAppThunk';
import { pickLocalFiles } from '../files/incomingFiles';

export const pickImportFiles = createActionThunk(
  'imports/pickImportFiles',
  (_argument: void, api) => pickLocalFiles(api, { allowsMultiple: true }),
);
