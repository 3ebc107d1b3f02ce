import { listPayloads } from '../../database/payloadRepository';
import type { HttpExchange } from '../../engine/api/types';
import type { CaptureSummary } from '../../formats/capture/types';
import { LIMITS } from '../../models/limits';
import { getDuplicateKey, type Payload } from '../../models/payload';
import { decodeUtf8 } from '../../models/utf8';
import type { ThunkContext } from '../core/createThunkContext';
import type { PreparedPayload } from '../payloads/preparePayloads';
import { readCaptureFiles } from './readCaptureFiles';
import { countParseErrors } from './storePayloads';
import type { CaptureSelection, ImportSummary, ProgressMonitor } from './types';

const SAMPLE_LENGTH = 300;

export type CaptureOutcome = CaptureSummary &
  ImportSummary & {
    /** The start of the first payload. */
    sample: { name: string; text: string } | null;
    /** Of the added payloads that come from a HAR file. */
    exchanges: HttpExchange[];
  };

/**
 * Decides which payloads a capture adds. The preview and the import share it, and so agree.
 * An import passes `stageChunk`, and stops reading once the project is full.
 */
export async function selectCapturePayloads(
  context: ThunkContext,
  monitor: ProgressMonitor,
  selection: CaptureSelection,
  stageChunk?: (chunk: PreparedPayload[]) => Promise<void>,
): Promise<{ payloads: Payload[]; outcome: CaptureOutcome }> {
  const storedPayloads = await listPayloads(context.database, selection.projectId);
  const { options } = selection;
  const knownKeys = new Set(
    storedPayloads.map(payload => getDuplicateKey(payload, options.isForApi)),
  );
  const payloads: Payload[] = [];
  let duplicateCount = 0;
  let sample: CaptureOutcome['sample'] = null;

  function acceptPayload(prepared: PreparedPayload | null): prepared is PreparedPayload {
    if (prepared === null) {
      throw new Error('The capture reader returned bytes that are not UTF-8.');
    }
    const key = getDuplicateKey(prepared.payload, options.isForApi);
    const isDuplicate = knownKeys.has(key);
    duplicateCount += isDuplicate ? 1 : 0;
    if (isDuplicate && options.skipsDuplicates) {
      return false;
    }
    knownKeys.add(key);
    payloads.push(prepared.payload);
    return true;
  }

  const summary = await readCaptureFiles(context, monitor, selection, {
    getFreeCount: () => Math.max(LIMITS.payloadCount - storedPayloads.length - payloads.length, 0),
    countsExcess: stageChunk === undefined,
    async receivePayloads(received) {
      const { name, bytes } = received[0].item;
      sample ??= { name, text: decodeUtf8(bytes).slice(0, SAMPLE_LENGTH) };
      const chunk = received.map(({ output }) => output).filter(acceptPayload);
      await stageChunk?.(chunk);
    },
  });
  const counts = { payloadCount: payloads.length, parseErrorCount: countParseErrors(payloads) };
  const exchanges = payloads.flatMap(payload => payload.exchange ?? []);
  return { payloads, outcome: { ...summary, ...counts, duplicateCount, sample, exchanges } };
}
