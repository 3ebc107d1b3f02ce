import {
  findFocus,
  type DraftSubject,
  type FocusResult,
} from '../engine/recipe/draft/survey/findFocus';
import { surveyPayloads } from '../engine/recipe/draft/survey/surveyPayloads';
import { tryPayloads } from '../engine/recipe/draft/tryPayloads';
import type {
  DraftPayload,
  Survey,
  SurveyRequest,
  TrialOutcome,
  TrialRequest,
} from '../engine/recipe/draft/types';
import type { EncodedPayload } from '../models/payload';
import { decodeUtf8 } from '../models/utf8';
import { defineSchemaTask, type PreparedSchemaPair } from './defineSchemaTask';
import { findRouteLabel } from './findRouteLabel';

// Every payload that these tasks receive parses.

function decodePayload(pair: PreparedSchemaPair, payload: EncodedPayload): DraftPayload {
  const replayer = pair.getReplayer();
  return {
    text: decodeUtf8(payload.bytes),
    routeLabel: findRouteLabel(replayer, payload),
    validators: replayer.getValidators(payload),
  };
}

export const surveyDraftPayloads = defineSchemaTask(
  (pair, input: SurveyRequest & { payloads: EncodedPayload[] }): Survey =>
    surveyPayloads(
      input.payloads.map(payload => decodePayload(pair, payload)),
      input,
    ),
);

export const tryDraftPayloads = defineSchemaTask(
  (
    pair,
    input: TrialRequest & { payloads: EncodedPayload[]; outcomes: TrialOutcome[] },
  ): TrialOutcome[] =>
    tryPayloads(
      input.payloads.map(payload => decodePayload(pair, payload)),
      input,
      input.outcomes,
    ),
);

export const findDraftFocus = defineSchemaTask(
  (pair, input: { payload: EncodedPayload; subject: DraftSubject }): FocusResult =>
    findFocus(decodePayload(pair, input.payload), input.subject),
);
