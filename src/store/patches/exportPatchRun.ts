import { addContentSizes } from '../../database/contentRepository';
import { listClassifiedTargets } from '../../database/patchRunRepository';
import { readProject } from '../../database/projectRepository';
import type { RunAddress } from '../../database/replayRunRepository';
import { createSafeFileName } from '../../formats/createSafeFileName';
import { createEntryName } from '../../formats/zip/createEntryName';
import { type ClassifiedTarget, hasRunResult } from '../../models/patchRun';
import { createActionThunk } from '../core/createAppThunk';
import { exportFile } from '../files/exportFile';
import { writeContentZip } from '../files/writeContentZip';

export type PatchExportKind = 'inverses' | 'patches' | 'migrated-payloads';

/** A run does not keep its results, so only a payload that still is one can be exported. */
function findExportedSha(entry: ClassifiedTarget, kind: PatchExportKind): string | null {
  if (entry.state === 'failed' || entry.state === 'undecided') {
    return null;
  }
  if (kind === 'migrated-payloads') {
    return hasRunResult(entry) ? entry.target.afterSha : null;
  }
  return kind === 'inverses' ? entry.target.inverseSha : entry.target.patchSha;
}

/** Saves a zip with one file per payload. A payload has the same entry name in every kind. */
export const exportPatchRun = createActionThunk(
  'patches/exportPatchRun',
  async ({ kind, ...address }: RunAddress & { kind: PatchExportKind }, api) => {
    const { database } = api.extra;
    const project = await readProject(database, address.projectId);
    const fileName = `${createSafeFileName(project.name)}-${kind}.zip`;
    await exportFile(api, {
      jobKind: 'exportFiles',
      projectId: address.projectId,
      fileName,
      destination: { kind: 'save' },
      async writeContent(appendBytes, job) {
        const files = (await listClassifiedTargets(database, address)).flatMap((entry, index) => {
          const sha256 = findExportedSha(entry, kind);
          const name = createEntryName(index, entry.target.fileName);
          return sha256 === null ? [] : [{ name, sha256 }];
        });
        await writeContentZip(api.extra, job, appendBytes, await addContentSizes(database, files));
      },
    });
    return { fileName };
  },
);
