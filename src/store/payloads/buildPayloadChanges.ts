import { buildUpdatePayloads } from '../../database/payloadRepository';
import { buildMarkReplayStale } from '../../database/projectRepository';
import type { Payload } from '../../models/payload';
import type { SqlStatement } from '../../services/SqlDriver';

/** The content of `changedPayloads` is staged already. Without any, the replay stays current. */
export function buildPayloadChanges(projectId: string, changedPayloads: Payload[]): SqlStatement[] {
  if (changedPayloads.length === 0) {
    return [];
  }
  return [
    buildUpdatePayloads(projectId, changedPayloads),
    buildMarkReplayStale(projectId, changedPayloads[0].updatedAt),
  ];
}
