import { getPlainSchema } from '../engine/api/loadSide';
import { encodeCause, findCauses } from '../engine/causes/findCauses';
import { isSchemaEmpty } from '../engine/diff/compareSchemas';
import type { DiscardedValues, PatchFailure } from '../engine/patch/types';
import { previewRecipe } from '../engine/recipe/applyRecipe';
import type {
  MappingTarget,
  Recipe,
  RecipeStep,
  StepOutcome,
  UndecidedValue,
} from '../engine/recipe/types';
import type { Replayer } from '../engine/replay/createReplayer';
import type { PayloadReplay } from '../engine/replay/types';
import { catchFormatError, type FormatResult } from '../formats/FormatError';
import { readRecipeFile } from '../formats/readRecipeFile';
import { mapUntilChunkIsFull } from '../models/chunks';
import { formatRouteLabel } from '../models/labels';
import type { EncodedPayload } from '../models/payload';
import { decodeUtf8 } from '../models/utf8';
import { defineSchemaTask } from './defineSchemaTask';
import { isReplayChecked } from './isReplayChecked';

export type PayloadPreview = {
  /** Whether the payload passes the candidate. Null when the schemas cannot check it. */
  validity: { before: boolean; after: boolean } | null;
  /** Of the candidate's errors in the result. */
  encodedCauses: string[];
  result:
    | PatchFailure
    | {
        ok: true;
        isChanged: boolean;
        steps: StepOutcome[];
        undecided: UndecidedValue[];
        discarded: DiscardedValues;
        mappingTargets: MappingTarget[];
      };
};

function listEncodedCauses(
  text: string,
  replay: PayloadReplay,
  routeLabel: string | null,
): string[] {
  const errors = replay.errors.filter(error => error.side === 'candidate');
  return findCauses(text, errors.concat(replay.causeExamples ?? [])).map(cause =>
    encodeCause({ ...cause, routeLabel: routeLabel ?? undefined }),
  );
}

/** With `checksValidity` false, the recipe runs and its result is not validated. */
type PreviewOptions = { steps: RecipeStep[]; checksValidity: boolean };

function previewPayload(
  replayer: Replayer,
  { steps, checksValidity }: PreviewOptions,
  payload: EncodedPayload,
): PayloadPreview {
  const text = decodeUtf8(payload.bytes);
  const before = replayer.replayPayload(text, payload.inspection, payload);
  const routeLabel = before.route ? formatRouteLabel(before.route) : null;
  const applied = previewRecipe(text, { steps }, routeLabel);
  const resultText = applied.ok ? applied.resultText : text;
  const isChanged = resultText !== text;
  const result: PayloadPreview['result'] = applied.ok
    ? {
        ok: true,
        isChanged,
        steps: applied.steps,
        undecided: applied.undecided,
        discarded: applied.discarded,
        mappingTargets: applied.mappingTargets,
      }
    : applied;

  if (!checksValidity || !isReplayChecked(replayer, before)) {
    return { validity: null, encodedCauses: [], result };
  }
  const after = isChanged ? replayer.replayPayload(resultText, undefined, payload) : before;
  return {
    validity: { before: before.candidateValid === true, after: after.candidateValid === true },
    encodedCauses: listEncodedCauses(resultText, after, routeLabel),
    result,
  };
}

export function parseRecipeFile(bytes: Uint8Array): FormatResult<Recipe> {
  return catchFormatError(() => readRecipeFile(bytes));
}

/** True when the candidate accepts any JSON, so that passing it proves nothing. */
export const isCandidateEmpty = defineSchemaTask(pair =>
  isSchemaEmpty(getPlainSchema(pair.getSide('candidate'))),
);

/** Answers for a prefix of `payloads`, each of which parses. */
export const previewPayloads = defineSchemaTask(
  (pair, input: PreviewOptions & { payloads: EncodedPayload[] }): PayloadPreview[] =>
    mapUntilChunkIsFull(
      input.payloads,
      payload => previewPayload(pair.getReplayer(), input, payload),
      preview => JSON.stringify(preview).length,
    ),
);
