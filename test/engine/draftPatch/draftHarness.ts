import { findCauses } from '../../../src/engine/causes/findCauses';
import { applyConditionalPatch } from '../../../src/engine/draftPatch/applyConditionalPatch';
import { draftPatch } from '../../../src/engine/draftPatch/draftPatch';
import { parseConditionalPatch } from '../../../src/engine/draftPatch/parseConditionalPatch';
import { createReplayer } from '../../../src/engine/replay/createReplayer';
import { loadSchema } from '../../../src/engine/schema/compileSchema';
import { replayText } from '../../support/replayText';

export type Scenario = { baseline?: unknown; candidate: unknown; payload: unknown };

/** Drafts for each cause, or for each error of either side, of the scenario's payload. */
export function listProposals(kind: 'cause' | 'error', scenario: Scenario) {
  const schemas = {
    baselineText: JSON.stringify(scenario.baseline ?? {}),
    candidateText: JSON.stringify(scenario.candidate),
    profile: 'full' as const,
  };
  const text = JSON.stringify(scenario.payload);
  const { errors } = replayText(createReplayer(schemas), text);
  const candidateErrors = errors.filter(error => error.side === 'candidate');
  const subjects =
    kind === 'cause'
      ? findCauses(text, candidateErrors).map(cause => ({ kind, cause }))
      : errors.map(error => ({ kind, error }));
  return subjects.map(
    subject => draftPatch(createReplayer(schemas).getValidators({}), text, subject).proposal,
  );
}

/** Refuses a draft with a placeholder, as the app does. */
export function applyDraft(candidate: unknown, payload: unknown, patchText: string) {
  const { validator } = loadSchema(JSON.stringify(candidate), { profile: 'full' });
  const parsed = parseConditionalPatch(patchText);
  return parsed.ok
    ? applyConditionalPatch(JSON.stringify(payload), parsed.patch, validator)
    : parsed;
}

/** Returns the payload unchanged where the patch is refused or fails. */
export function patchPayload(candidate: unknown, payload: unknown, patchText: string) {
  const result = applyDraft(candidate, payload, patchText);
  return result.ok ? JSON.parse(result.resultText) : payload;
}
