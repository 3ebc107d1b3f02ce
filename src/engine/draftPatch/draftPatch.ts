import { collapseArrayIndices } from '../causes/collapseArrayIndices';
import { parseJson } from '../json/parseJson';
import { stringifyJson } from '../json/stringifyJson';
import type { JsonValue } from '../json/types';
import { applyPatch } from '../patch/applyPatch';
import { getValueAtPointer } from '../pointer/getValueAtPointer';
import { loadSchema } from '../schema/compileSchema';
import type { Validator } from '../schema/evaluation/createValidator';
import type { ValidationError } from '../schema/evaluation/types';
import type { SchemaPair } from '../schema/types';
import { formatDraft, type DraftOperation } from './formatDraft';
import { listFixes, MISSING_MEMBER_KEYWORDS } from './listFixes';
import type { DraftResult, DraftSubject, Fix } from './types';

const MAX_TESTED_VALUE_LENGTH = 80;

function matchesSubject(error: ValidationError, subject: DraftSubject, root: JsonValue): boolean {
  const { keyword, message } = subject.kind === 'cause' ? subject.cause : subject.error;
  if (error.keyword !== keyword || error.message !== message) {
    return false;
  }
  return subject.kind === 'cause'
    ? collapseArrayIndices(root, error.instancePointer) === subject.cause.instancePattern
    : error.instancePointer === subject.error.instancePointer;
}

/** True when the validator reports nothing at or below the value that `fix` writes. */
function writesValidValue(fix: Fix, payloadText: string, validator: Validator): boolean {
  const patched = applyPatch(payloadText, formatDraft([fix]));
  const parsed = patched.ok ? parseJson(patched.resultText) : patched;
  return (
    parsed.ok &&
    !validator
      .findErrors(parsed.value)
      .errors.some(({ instancePointer }) => `${instancePointer}/`.startsWith(`${fix.path}/`))
  );
}

/** Tests the value that `fix` discards, so that the patch fails on a payload with another value. */
function guardFix(fix: Fix, instance: JsonValue): DraftOperation[] {
  const value = getValueAtPointer(instance, fix.path);
  const valueText = value === undefined ? null : stringifyJson(value);
  return valueText === null || valueText.length > MAX_TESTED_VALUE_LENGTH
    ? [fix]
    : [{ op: 'test', path: fix.path, valueText }, fix];
}

/** Payloads fail at different indices, so the operation names all items and selects by keyword. */
function generalizeFix(fix: Fix, instance: JsonValue, keyword: string): DraftOperation {
  const path = collapseArrayIndices(instance, fix.path);
  // Another payload with the forbidden old name can also have the new one, which a move replaces.
  const canOverwrite = fix.op === 'move' && !MISSING_MEMBER_KEYWORDS.includes(keyword);
  if (path === fix.path && !canOverwrite) {
    return fix;
  }
  const from = fix.op === 'move' ? collapseArrayIndices(instance, fix.from) : undefined;
  return { ...fix, from, path, onlyIfFails: keyword };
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
  const error = validator
    .findErrors(instance)
    .errors.find(found => matchesSubject(found, subject, instance));
  if (error === undefined) {
    return { ok: false, reason: 'This error no longer occurs. Replay to update the results.' };
  }

  const { proposals, fallback } = listFixes({
    instance,
    error: { ...error, side },
    document,
    otherDocument: loadSchema(schemas[`${otherSide}Text`], schemas).document,
    isForOnePayload: subject.kind === 'error',
  });
  const fix =
    proposals.find(proposal => writesValidValue(proposal, payloadText, validator)) ?? fallback;
  const operations =
    subject.kind === 'cause'
      ? [generalizeFix(fix, instance, error.keyword)]
      : guardFix(fix, instance);
  return { ok: true, draft: { patchText: formatDraft(operations), op: fix.op } };
}
