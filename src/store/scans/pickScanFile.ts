import { assertWithinLimit } from '../../models/assertWithinLimit';
import { LIMITS } from '../../models/limits';
import { createActionThunk } from '../core/createAppThunk';
import { deleteLocalFiles } from '../files/localFiles';
import { pickLocalFiles } from '../files/incomingFiles';

/** Resolves to a copy of the picked file, which the caller deletes. */
export const pickScanFile = createActionThunk(
  'scans/pickScanFile',
  async (_argument: void, api) => {
    const [file] = await pickLocalFiles(api, { allowsMultiple: false }, () => LIMITS.scanBytes);
    if (file.sizeBytes > LIMITS.scanBytes) {
      // A source that reports no size was copied before its size was known.
      await deleteLocalFiles(api.extra, [file]);
    }
    assertWithinLimit('scanBytes', file.sizeBytes, file.name);
    return file;
  },
);
