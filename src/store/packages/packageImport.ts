import type { PayloadAddress } from '../../engine/api/types';
import { createSizeError } from '../../formats/assertSize';
import type { FormatVersion, HistorySection } from '../../formats/package/layout';
import { createDuplicateIdError } from '../../formats/package/parseRecord';
import { splitIntoChunks } from '../../models/chunks';
import { LIMITS } from '../../models/limits';
import { getPayloadAddress, type Payload } from '../../models/payload';
import type { SqlStatement } from '../../services/SqlDriver';
import type { ThunkContext } from '../core/createThunkContext';
import type { Job } from '../jobs/runJob';
import type { PackageReader } from './createPackageReader';
import type { StagedContents, StagedDocument } from './stageContents';

/** An import whose content is staged and whose project is still invisible. */
export type PackageImport = {
  context: ThunkContext;
  job: Job;
  reader: PackageReader;
  contents: StagedContents;
  formatVersion: FormatVersion;
  projectId: string;
  payloads: Payload[];
};

/** Runs statements that insert metadata, in bounded batches. */
export async function stageRows(
  { context, job }: PackageImport,
  statements: SqlStatement[],
): Promise<void> {
  for (const chunk of splitIntoChunks(statements, () => 0)) {
    job.throwIfCancelled();
    await context.database.runBatch(chunk);
  }
}

/** Returns a function that gives each record of `section` its ID, and refuses a repeated one. */
export function createIdAssigner(
  { context }: PackageImport,
  section: HistorySection,
): (record: { id?: string }) => string {
  const assignedIds = new Set<string>();
  return ({ id = context.idGenerator.generateId() }) => {
    if (assignedIds.has(id)) {
      throw createDuplicateIdError(section.indexEntry);
    }
    assignedIds.add(id);
    return id;
  };
}

export function createPayload(
  record: Pick<Payload, 'id' | 'fileName' | 'updatedAt'> & PayloadAddress,
  { sha256, sizeBytes, inspection }: StagedDocument,
): Payload {
  const { id, fileName, updatedAt } = record;
  if (inspection === null) {
    throw createSizeError(fileName, sizeBytes, LIMITS.documentBytes);
  }
  return { id, fileName, sha256, sizeBytes, inspection, updatedAt, ...getPayloadAddress(record) };
}
