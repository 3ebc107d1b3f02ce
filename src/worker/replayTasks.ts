import { encodeCause, findCauses } from '../engine/causes/findCauses';
import { includeCauseExamples } from '../engine/replay/includeCauseExamples';
import type { EvidenceError, PayloadReplay } from '../engine/replay/types';
import { clipText } from '../engine/text/clipText';
import { mapUntilChunkIsFull } from '../models/chunks';
import type { EncodedPayload } from '../models/payload';
import type { Evidence } from '../models/replay';
import { decodeUtf8 } from '../models/utf8';
import { defineSchemaTask } from './defineSchemaTask';

/** Evidence crosses as the text that is stored, so the main thread never walks its errors. */
type EncodedReplay = Pick<
  PayloadReplay,
  'baselineValid' | 'candidateValid' | 'verdict' | 'newErrorCount' | 'exceedsCauseLimit'
> & {
  evidenceJson: string;
  encodedCauses: string[];
};

/** In UTF-16 code units. A pointer can contain a key of megabytes. */
const MAX_POINTER_LENGTH = 100_000;

function clipErrorPointers(error: EvidenceError): EvidenceError {
  const { instancePointer, schemaPointer } = error;
  if (instancePointer.length + schemaPointer.length <= MAX_POINTER_LENGTH) {
    return error;
  }
  return {
    ...error,
    instancePointer: clipText(instancePointer, MAX_POINTER_LENGTH),
    schemaPointer: clipText(schemaPointer, MAX_POINTER_LENGTH),
  };
}

/** Compiles both schemas, and returns the keywords at which each fails closed. */
export const prepareReplayer = defineSchemaTask(pair => pair.getReplayer().unsupported);

/** Answers for a prefix of `payloads`. */
export const replayPayloads = defineSchemaTask(
  (pair, input: { payloads: EncodedPayload[] }): EncodedReplay[] => {
    const replayer = pair.getReplayer();

    function replayEncodedPayload({ bytes, inspection }: EncodedPayload): EncodedReplay {
      const text = decodeUtf8(bytes);
      const { errors, omittedErrorCounts, causeExamples, ...result } = replayer.replayPayload(
        text,
        inspection,
      );
      const evidence: Evidence = {
        errors: includeCauseExamples(errors, causeExamples).map(clipErrorPointers),
        omittedErrorCounts,
        newErrorCount: result.newErrorCount,
        parseError: inspection.parseError,
      };
      const causes = findCauses(text, causeExamples ?? errors.filter(error => error.isNew));
      return {
        ...result,
        evidenceJson: JSON.stringify(evidence),
        encodedCauses: causes.map(encodeCause),
      };
    }

    return mapUntilChunkIsFull(input.payloads, replayEncodedPayload, replay =>
      replay.encodedCauses.reduce(
        (length, cause) => length + cause.length,
        replay.evidenceJson.length,
      ),
    );
  },
);
