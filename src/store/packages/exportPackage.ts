import { FormatError } from '../../formats/FormatError';
import { FailureError } from '../../models/failure';
import type { ThunkApi } from '../core/types';
import { exportFile, type ExportOutcome, type FileExport } from '../files/exportFile';
import type { Job } from '../jobs/runJob';
import { createPackageWriter } from './createPackageWriter';
import type { PackageSource } from './readPackageSource';
import { writePackage } from './writePackage';

type PackageExport = Omit<FileExport, 'writeContent'> & {
  readSource(job: Job): Promise<PackageSource>;
};

function throwSaveFailure(error: unknown): never {
  if (error instanceof FormatError) {
    const reason = `The project is too large for a package. ${error.message}`;
    throw new FailureError({ code: 'invalidInput', reason });
  }
  throw error;
}

export function exportPackage(
  api: ThunkApi,
  { readSource, ...file }: PackageExport,
): Promise<ExportOutcome> {
  const { extra } = api;
  return exportFile(api, {
    ...file,
    // The write queue keeps the project unchanged from the first entry to the last.
    writeContent: (appendBytes, job) =>
      extra.writeQueue.runExclusive(async () => {
        const writer = createPackageWriter(extra, appendBytes);
        await writePackage(extra, job, writer, file.projectId, await readSource(job));
      }),
  }).catch(throwSaveFailure);
}
