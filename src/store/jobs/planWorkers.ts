import { addContentSizes } from '../../database/contentRepository';
import type { SchemaPairReference } from '../../models/schema';
import type { ThunkContext } from '../core/createThunkContext';
import { runSchemaTask } from '../core/runSchemaTask';

export type WorkerNeeds = {
  /** The pair that the job's tasks use. A worker compiles it before it gets an item. */
  schemaPair?: SchemaPairReference;
  /** Whether those tasks also use the pair's diff. */
  needsDiff?: boolean;
};

export type WorkerPlan = {
  maxWorkerCount: number;
  /** An item with a larger document is kept off the shared worker, which Cancel cannot terminate. */
  maxSharedDocumentBytes: number;
  prepareWorker(workerContext: ThunkContext): Promise<unknown>;
};

/** The slowest known payloads take Hermes under a second at this size. */
export const MAX_SHARED_DOCUMENT_BYTES = 256 * 1024;

/** The schema text that a job's own workers may load in total. Loaded, it takes 16 times that. */
const MAX_LOADED_SCHEMA_BYTES = 10 * 1024 * 1024;

export async function planWorkers(
  { database }: ThunkContext,
  { schemaPair, needsDiff = false }: WorkerNeeds,
): Promise<WorkerPlan> {
  if (schemaPair === undefined) {
    return {
      maxWorkerCount: Infinity,
      maxSharedDocumentBytes: MAX_SHARED_DOCUMENT_BYTES,
      prepareWorker: ({ engineWorker }) => engineWorker.runTask('confirmStarted', undefined),
    };
  }
  const [baseline, candidate] = await addContentSizes(database, [
    { sha256: schemaPair.baselineSha },
    { sha256: schemaPair.candidateSha },
  ]);
  const pairBytes = baseline.sizeBytes + candidate.sizeBytes;
  return {
    maxWorkerCount: Math.floor(MAX_LOADED_SCHEMA_BYTES / pairBytes),
    // Loading the schemas again would take longer than a document that is smaller than they are.
    maxSharedDocumentBytes: Math.max(MAX_SHARED_DOCUMENT_BYTES, pairBytes),
    prepareWorker: workerContext =>
      runSchemaTask(workerContext, schemaPair, 'prepareSchemas', { needsDiff }),
  };
}
