import { buildInsertPayloads } from '../../database/payloadRepository';
import { buildMarkReplayStale } from '../../database/projectRepository';
import type { PayloadAddress } from '../../engine/api/types';
import type { CapturePayload } from '../../formats/capture/types';
import { LIMITS } from '../../models/limits';
import { sanitizeName } from '../../models/names';
import { isValidJson, type Payload } from '../../models/payload';
import type { ThunkContext } from '../core/createThunkContext';
import type { Job } from '../jobs/runJob';
import { type PreparedPayload, preparePayloads } from '../payloads/preparePayloads';

/** Names, inspects and hashes one chunk. The result is null for a file that is not UTF-8. */
export function prepareImportedFiles(
  context: ThunkContext,
  files: (CapturePayload & PayloadAddress)[],
): Promise<(PreparedPayload | null)[]> {
  return preparePayloads(
    context,
    files.map(({ name, bytes, exchange, assignment }) => ({
      id: context.idGenerator.generateId(),
      fileName: sanitizeName(name, LIMITS.fileNameLength),
      bytes,
      exchange,
      assignment,
    })),
  );
}

export async function publishPayloads(
  { clock }: ThunkContext,
  job: Job,
  projectId: string,
  payloads: Payload[],
): Promise<void> {
  if (payloads.length > 0) {
    await job.commit([
      buildInsertPayloads(projectId, payloads),
      buildMarkReplayStale(projectId, clock.getIsoTimestamp()),
    ]);
  }
}

export function countParseErrors(payloads: Payload[]): number {
  return payloads.filter(payload => !isValidJson(payload)).length;
}
