import { parseJson } from '../json/parsing/parseJson';
import type { JsonValue } from '../json/types';
import { stringifyJson } from '../json/values/stringifyJson';
import { applyPatch } from '../patch/applyPatch';
import { appendToken } from '../pointer/formatPointer';
import { getValueAtPointer } from '../pointer/getValueAtPointer';
import { getLastToken, getParentPointer } from '../pointer/splitPointer';
import type { ValidationError } from '../schema/evaluation/types';
import { listDefaultValues, listEquivalentValues } from './fixValues';
import { formatDraftPatch } from './formatDraft';
import { getErrorKeywordValue } from './getErrorKeywordValue';
import { listMatchingErrors } from './listMatchingErrors';
import { listRenames } from './listRenames';
import { findMissingName } from './missingMembers';
import type { Fix, FixContext } from './types';

const MAX_TESTED_VALUE_LENGTH = 80;

/** Returns the first of `values` that `op` can write without an error at or below `path`. */
function findValidValueText(
  { payloadText, validator }: FixContext,
  { op, path }: { op: 'add' | 'replace'; path: string },
  values: JsonValue[],
): string | null {
  function isValid(valueText: string): boolean {
    const patched = applyPatch(payloadText, formatDraftPatch([{ op, path, valueText }]));
    const parsed = patched.ok ? parseJson(patched.resultText) : patched;
    const isAtPath = ({ instancePointer }: ValidationError): boolean =>
      `${instancePointer}/`.startsWith(`${path}/`);
    return parsed.ok && listMatchingErrors(validator, parsed.value, isAtPath)?.length === 0;
  }
  return values.map(value => stringifyJson(value)).find(isValid) ?? null;
}

function listMissingMemberFixes(context: FixContext, name: string): Fix[] {
  const objectPointer = context.error.instancePointer;
  const { isUnambiguous, moves } = listRenames(context, objectPointer, { newName: name });
  if (isUnambiguous) {
    return moves;
  }
  const addition = { op: 'add', path: appendToken(objectPointer, name) } as const;
  const valueText = findValidValueText(context, addition, listDefaultValues(context, name));
  return moves.concat({ ...addition, valueText });
}

function listForbiddenMemberFixes(context: FixContext): Fix[] {
  const path = context.error.instancePointer;
  const member = { oldName: getLastToken(path) };
  const { isUnambiguous, moves } = listRenames(context, getParentPointer(path), member);
  return isUnambiguous ? moves : moves.concat({ op: 'remove', path });
}

function createReplacement(context: FixContext): Fix {
  const replacement = { op: 'replace', path: context.error.instancePointer } as const;
  const value = getValueAtPointer(context.instance, replacement.path) ?? null;
  const currentText = stringifyJson(value);
  const valueText = findValidValueText(context, replacement, listEquivalentValues(context, value));
  const isTested = valueText !== null || currentText.length <= MAX_TESTED_VALUE_LENGTH;
  return { ...replacement, valueText, testedText: isTested ? currentText : null };
}

/** Lists the alternative fixes of an error. There is at least one. */
export function listFixes(context: FixContext): Fix[] {
  const { document, instance, error } = context;
  const { keyword, instancePointer } = error;
  const missingName = findMissingName(document, instance, error);
  if (missingName !== undefined) {
    return listMissingMemberFixes(context, missingName);
  }
  const keywordValue = getErrorKeywordValue(document, error);
  const isFalseSchema = keyword !== 'const' && keywordValue === false;
  const isForbidden = instancePointer !== '' && (isFalseSchema || keyword === 'propertyNames');
  return isForbidden ? listForbiddenMemberFixes(context) : [createReplacement(context)];
}
