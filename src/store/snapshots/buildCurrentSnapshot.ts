import { listPayloads } from '../../database/payloadRepository';
import { readCurrentOutcome } from '../../database/readCurrentOutcome';
import { readCurrentSchemaPairReference } from '../../database/readCurrentSchemaPairReference';
import { readReview } from '../../database/reviewRepository';
import { readSchemaOrigins } from '../../database/schemaRepository';
import { buildCopyCorpusToSnapshot, buildInsertSnapshot } from '../../database/snapshotRepository';
import { joinPayloadHashes } from '../../models/snapshot';
import type { SqlStatement } from '../../services/SqlDriver';
import { createTextContent } from '../content/createContent';
import type { ThunkContext } from '../core/createThunkContext';

/** The statements that store the project's saved schemas, options, corpus and review as a snapshot. */
export async function buildCurrentSnapshot(
  context: ThunkContext,
  projectId: string,
  label: string,
): Promise<SqlStatement[]> {
  const payloads = await listPayloads(context.database, projectId);
  const snapshot = {
    ...(await readCurrentSchemaPairReference(context.database, projectId)),
    schemaOrigins: await readSchemaOrigins(context.database, projectId),
    id: context.idGenerator.generateId(),
    label,
    createdAt: context.clock.getIsoTimestamp(),
    corpusSha: createTextContent(context, joinPayloadHashes(payloads)).sha256,
    payloadCount: payloads.length,
    outcome: await readCurrentOutcome(context.database, projectId),
    review: await readReview(context.database, projectId),
  };
  return [
    buildInsertSnapshot(projectId, snapshot),
    buildCopyCorpusToSnapshot({ projectId, snapshotId: snapshot.id }),
  ];
}
