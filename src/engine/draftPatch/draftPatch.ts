import { collapseArrayIndices } from '../causes/collapseArrayIndices';
import { parseJson } from '../json/parsing/parseJson';
import type { JsonValue } from '../json/types';
import { loadSchema } from '../schema/compileSchema';
import type { ValidationError } from '../schema/evaluation/types';
import type { SchemaPair } from '../schema/types';
import { formatDraftPatch } from './formatDraft';
import { listFixes } from './listFixes';
import { listGuardedOperations } from './listGuardedOperations';
import { listMatchingErrors } from './listMatchingErrors';
import type { DraftProposal, DraftResult, DraftSubject, FixContext, PatchDraft } from './types';

function isAtSubject(
  { instancePointer }: ValidationError,
  subject: DraftSubject,
  root: JsonValue,
): boolean {
  return subject.kind === 'cause'
    ? collapseArrayIndices(root, instancePointer) === subject.cause.instancePattern
    : instancePointer === subject.error.instancePointer;
}

/** A removal discards values, so it needs the user's choice even when it has no alternative. */
function createProposal(drafts: PatchDraft[]): DraftProposal {
  return drafts.length === 1 && drafts[0].fix.op !== 'remove'
    ? { status: 'decided', draft: drafts[0] }
    : { status: 'undecided', choices: drafts };
}

/** Drafts a patch that removes `subject`. `payloadText` is a payload that has it. */
export function draftPatch(
  schemas: SchemaPair,
  payloadText: string,
  subject: DraftSubject,
): DraftResult {
  const side = subject.kind === 'cause' ? 'candidate' : subject.error.side;
  const otherSide = side === 'candidate' ? 'baseline' : 'candidate';
  const { document, validator } = loadSchema(schemas[`${side}Text`], schemas);
  if (document === null || validator === null) {
    return { ok: false, reason: `The ${side} schema fails closed, which no patch can fix.` };
  }
  const parsed = parseJson(payloadText);
  if (!parsed.ok) {
    return { ok: false, reason: 'The payload is not valid JSON, so it cannot be patched.' };
  }
  const instance = parsed.value;
  const { keyword, message } = subject.kind === 'cause' ? subject.cause : subject.error;
  const errors = listMatchingErrors(
    validator,
    instance,
    found => found.keyword === keyword && found.message === message,
  );
  if (errors === null) {
    return {
      ok: false,
      reason: `The ${side} schema cannot check this payload, so no patch can be drafted.`,
    };
  }
  const error = errors.find(found => isAtSubject(found, subject, instance));
  if (error === undefined) {
    return { ok: false, reason: 'This error no longer occurs. Replay to update the results.' };
  }

  const context: FixContext = {
    payloadText,
    instance,
    error,
    document,
    validator,
    otherDocument: loadSchema(schemas[`${otherSide}Text`], schemas).document,
    isForOnePayload: subject.kind === 'error',
  };
  const drafts = listFixes(context).map(fix => ({
    fix,
    patchText: formatDraftPatch(listGuardedOperations(fix, side, context)),
  }));
  return { ok: true, proposal: createProposal(drafts) };
}
