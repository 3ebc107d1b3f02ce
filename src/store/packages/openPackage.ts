import { FormatError } from '../../formats/FormatError';
import { FailureError } from '../../models/failure';
import { LIMITS } from '../../models/limits';
import type { LocalFile } from '../../services/FileService';
import { createActionThunk } from '../core/createAppThunk';
import { runWrite } from '../core/runWrite';
import { pickLocalFiles } from '../files/incomingFiles';
import { deleteLocalFiles } from '../files/localFiles';
import { runJob } from '../jobs/runJob';
import { importPackage } from './importPackage';

/** Imports a package as a new project. Without `file`, the user picks one. The copy is deleted. */
export const openPackage = createActionThunk(
  'packages/openPackage',
  async ({ file }: { file?: LocalFile }, api) => {
    const files = file
      ? [file]
      : await pickLocalFiles(api, { allowsMultiple: false }, () => LIMITS.packageBytes);
    try {
      return await runJob(api, { kind: 'openPackage', projectId: null }, job =>
        runWrite(api, () => importPackage(api.extra, job, files[0]).catch(throwOpenFailure)),
      );
    } finally {
      await deleteLocalFiles(api.extra, files);
    }
  },
);

function throwOpenFailure(error: unknown): never {
  if (error instanceof FormatError) {
    throw new FailureError({ code: 'invalidPackage', reason: error.message });
  }
  if (error instanceof FailureError && error.failure.code === 'invalidFile') {
    throw new FailureError({ code: 'invalidPackage', reason: error.failure.reason });
  }
  throw error;
}
