import { buildInsertContent } from '../../database/contentRepository';
import type { PayloadAddress } from '../../engine/api/types';
import { getPayloadAddress, type Payload } from '../../models/payload';
import type { SqlStatement } from '../../services/SqlDriver';
import { createContent } from '../content/createContent';
import type { ThunkContext } from '../core/createThunkContext';

export type PayloadSource = PayloadAddress & { id: string; fileName: string; bytes: Uint8Array };

/** `insertContent` must run before, or in the same batch as, the statement that stores `payload`. */
export type PreparedPayload = { payload: Payload; insertContent: SqlStatement };

/** Inspects and hashes one chunk of documents. The result is null for one that is not UTF-8. */
export async function preparePayloads(
  context: ThunkContext,
  sources: PayloadSource[],
): Promise<(PreparedPayload | null)[]> {
  const inspections = await context.engineWorker.runTask(
    'inspectDocuments',
    sources.map(source => source.bytes),
  );
  const updatedAt = context.clock.getIsoTimestamp();
  return sources.map((source, index) => {
    const { id, fileName, bytes } = source;
    const inspection = inspections[index];
    if (inspection === null) {
      return null;
    }
    const content = createContent(context, bytes);
    const { sha256 } = content;
    return {
      payload: {
        id,
        fileName,
        sha256,
        sizeBytes: bytes.length,
        inspection,
        updatedAt,
        ...getPayloadAddress(source),
      },
      insertContent: buildInsertContent(content),
    };
  });
}

/** Stores the text of one chunk, which no query sees before a payload refers to it. */
export async function stagePayloads(
  { database }: ThunkContext,
  chunk: PreparedPayload[],
): Promise<void> {
  if (chunk.length > 0) {
    await database.runBatch(chunk.map(prepared => prepared.insertContent));
  }
}
