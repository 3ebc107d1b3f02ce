import type { Assignment } from '../../engine/api/types';
import type { CaptureOptions } from '../../formats/capture/types';
import type { ScanChunk } from '../../formats/scan/types';
import type { ChunkTally } from '../../models/scanTally';
import type { SchemaPairReference } from '../../models/schema';
import type { LocalFile } from '../../services/FileService';
import type { ThunkContext } from '../core/createThunkContext';
import { runSchemaTask } from '../core/runSchemaTask';
import { mapInPool } from '../jobs/mapInPool';
import { runInPool } from '../jobs/runInPool';
import type { CauseList } from './CauseList';
import { readScanChunks } from './readScanChunks';
import { SCAN_CHUNK_BYTES } from './readScanSteps';

export type ScanSource = {
  file: LocalFile;
  options: CaptureOptions;
  /** In an API project, the body of every record. Null lets each record's call select it. */
  assignment: Assignment | null;
  /** The result does not depend on it. */
  chunkBytes?: number;
};

export type TalliedChunk = { chunk: ScanChunk; tally: ChunkTally };

/** Estimates the size of the chunk's largest record: only its last one takes it past its size. */
export function getDocumentBytes(chunk: ScanChunk): number {
  return chunk.bytes.length - SCAN_CHUNK_BYTES;
}

/** Yields in file order. The caller adds each tally to `causeList` before it takes the next. */
export async function* tallyChunks(
  context: ThunkContext,
  { file, options, assignment, chunkBytes }: ScanSource,
  {
    schemaPair,
    causeList,
    signal,
  }: { schemaPair: SchemaPairReference; causeList: CauseList; signal: AbortSignal },
): AsyncGenerator<TalliedChunk> {
  async function tallyChunk(
    workerContext: ThunkContext,
    chunk: ScanChunk,
  ): Promise<TalliedChunk & { knownCount: number }> {
    const knownCauses = causeList.listKnownCauses();
    const input = { chunk, options, assignment, knownCauses };
    const tally = await runSchemaTask(workerContext, schemaPair, 'tallyScanChunk', input);
    return { chunk, tally, knownCount: knownCauses.length };
  }

  const poolOptions = { signal, schemaPair, needsDiff: true };
  const chunks = readScanChunks(context, file, options, chunkBytes);
  const outputs = mapInPool(context, chunks, tallyChunk, { ...poolOptions, getDocumentBytes });
  for await (const { chunk, tally, knownCount } of outputs) {
    yield causeList.canAddTally(tally, knownCount)
      ? { chunk, tally }
      : await runInPool(context, workerContext => tallyChunk(workerContext, chunk), {
          ...poolOptions,
          documentBytes: getDocumentBytes(chunk),
        });
  }
}
