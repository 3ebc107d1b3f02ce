import { findCauses } from '../engine/causes/findCauses';
import type { PayloadInspection } from '../engine/json/types';
import { createReplayer } from '../engine/replay/createReplayer';
import { mapUntilChunkIsFull } from '../models/chunks';
import type { Evidence, ReplayResult, ReplayRun } from '../models/replay';
import { decodeUtf8 } from '../models/utf8';
import { clipErrorPointers, encodeClippedCauses } from './clipEvidence';
import { decodeSchemaPair, type EncodedSchemaPair } from './decodeSchemaPair';
import { replayerCache } from './replayerCache';

type EncodedPayload = { bytes: Uint8Array; inspection: PayloadInspection };

/** Evidence crosses as the text that is stored, so the main thread never walks its errors. */
type EncodedReplay = Pick<ReplayResult, 'baselineValid' | 'candidateValid' | 'verdict'> & {
  evidenceJson: string;
  encodedCauses: string[];
};

export function prepareReplayer(input: {
  replayerKey: string;
  schemas: EncodedSchemaPair;
}): ReplayRun['unsupported'] {
  const replayer = replayerCache.prepareValue(input.replayerKey, () =>
    createReplayer(decodeSchemaPair(input.schemas)),
  );
  return replayer.unsupported;
}

/** Answers for a prefix of `payloads`. */
export function replayPayloads(input: {
  replayerKey: string;
  payloads: EncodedPayload[];
}): EncodedReplay[] {
  const replayer = replayerCache.getValue(input.replayerKey);

  function replayEncodedPayload({ bytes, inspection }: EncodedPayload): EncodedReplay {
    const text = decodeUtf8(bytes);
    const { baselineValid, candidateValid, verdict, errors, omittedErrorCounts } =
      replayer.replayPayload(text, inspection);
    const evidence: Evidence = {
      errors: errors.map(clipErrorPointers),
      omittedErrorCounts,
      parseError: inspection.parseError,
    };
    return {
      baselineValid,
      candidateValid,
      verdict,
      evidenceJson: JSON.stringify(evidence),
      encodedCauses: verdict === 'regression' ? encodeClippedCauses(findCauses(text, errors)) : [],
    };
  }

  return mapUntilChunkIsFull(
    input.payloads,
    replayEncodedPayload,
    replay => replay.evidenceJson.length,
  );
}
