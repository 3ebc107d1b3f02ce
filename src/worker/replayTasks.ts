import { findRoutes } from '../engine/api/findRoutes';
import { findDescriptions } from '../engine/api/loadSide';
import type { PayloadAddress } from '../engine/api/types';
import { encodeCause } from '../engine/causes/findCauses';
import { parseInspectedPayload } from '../engine/json/parsing/inspectPayload';
import { includeCauseExamples } from '../engine/replay/includeCauseExamples';
import type { EvidenceError, PayloadReplay } from '../engine/replay/types';
import { mapSides } from '../engine/schema/comparison/sides';
import { clipText } from '../engine/text/clipText';
import { mapUntilChunkIsFull } from '../models/chunks';
import { type EncodedPayload, getPayloadAddress } from '../models/payload';
import type { Evidence, ReplayResult } from '../models/replay';
import { decodeUtf8 } from '../models/utf8';
import { defineSchemaTask, type PreparedSchemaPair } from './defineSchemaTask';
import {
  attributeReplay,
  findReplayCauses,
  getReplayRole,
  NO_ATTRIBUTION,
} from './replay/explainReplay';

/** Evidence crosses as the text that is stored, so the main thread never walks its errors. */
type EncodedReplay = Omit<
  ReplayResult,
  'payloadId' | 'fileName' | 'payloadSha' | 'encodedAssignment'
> &
  Pick<PayloadReplay, 'newErrorCount' | 'exceedsCauseLimit'> & {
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

/** The members of Evidence that only a payload of an API has. */
function locateBodies(
  pair: PreparedSchemaPair,
  address: PayloadAddress,
): Pick<Evidence, 'address' | 'bodies'> {
  const descriptions = findDescriptions(pair.getSides());
  if (descriptions === null) {
    return {};
  }
  const validators = pair.getReplayer().getValidators(address);
  const bodies = mapSides(findRoutes(descriptions, address), (result, side) => {
    if (!result.ok) {
      const { operation } = result;
      const failsClosed = operation !== null && descriptions[side].listFaults(operation).length > 0;
      return failsClosed ? { pointer: operation.pointer, failsClosed } : null;
    }
    const { schemaPointer, content, operation } = result.route;
    const pointer = schemaPointer ?? content?.pointer ?? operation?.pointer ?? '';
    return { pointer, failsClosed: validators[side] === null };
  });
  return { address, bodies };
}

function replayEncodedPayload(pair: PreparedSchemaPair, payload: EncodedPayload): EncodedReplay {
  const { inspection } = payload;
  const address = getPayloadAddress(payload);
  const text = decodeUtf8(payload.bytes);
  const instance =
    inspection.parseError === null ? parseInspectedPayload(text, inspection) : undefined;
  const replayer = pair.getReplayer();
  const replay =
    instance === undefined
      ? replayer.replayPayload(text, inspection)
      : replayer.replayInstance(instance, address);
  const { baselineValid, candidateValid, verdict, newErrorCount, exceedsCauseLimit } = replay;
  const { errors, omittedErrorCounts, causeExamples, route = null } = replay;

  const evidence: Evidence = {
    errors: includeCauseExamples(errors, causeExamples).map(clipErrorPointers),
    omittedErrorCounts,
    newErrorCount,
    parseError: inspection.parseError,
    ...locateBodies(pair, address),
  };
  // A missing route is no error in the payload that a patch could fix.
  const causes =
    instance === undefined || route?.missingSide ? [] : findReplayCauses(instance, replay);
  return {
    baselineValid,
    candidateValid,
    verdict,
    newErrorCount,
    exceedsCauseLimit,
    ...(instance === undefined ? NO_ATTRIBUTION : attributeReplay(pair, instance, address, replay)),
    role: getReplayRole(pair, replay),
    route,
    evidenceJson: JSON.stringify(evidence),
    encodedCauses: causes.map(({ cause }) => encodeCause(cause)),
  };
}

/** Compiles both schemas, and returns the keywords at which each fails closed. */
export const prepareReplayer = defineSchemaTask(pair => pair.getReplayer().unsupported);

/** Answers for a prefix of `payloads`. */
export const replayPayloads = defineSchemaTask(
  (pair, input: { payloads: EncodedPayload[] }): EncodedReplay[] =>
    mapUntilChunkIsFull(
      input.payloads,
      payload => replayEncodedPayload(pair, payload),
      ({ encodedCauses, evidenceJson }) =>
        encodedCauses.reduce((length, cause) => length + cause.length, evidenceJson.length),
    ),
);
