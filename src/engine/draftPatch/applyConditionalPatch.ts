import { getOrInsert } from '../collections';
import { parseJson } from '../json/parsing/parseJson';
import { applyParsedPatch } from '../patch/applyParsedPatch';
import { findChild, findParent } from '../patch/findTarget';
import { OperationError } from '../patch/OperationError';
import { getDocumentText, type SourceDocument } from '../patch/sourceTree';
import type { Operation, PatchResult } from '../patch/types';
import { getLastToken, getParentPointer } from '../pointer/splitPointer';
import type { Validator } from '../schema/evaluation/createValidator';
import type { ValidationError } from '../schema/evaluation/types';
import { MISSING_MEMBER_KEYWORDS } from '../schema/query/keywordValues';
import { expandWildcards } from '../wildcards/expandWildcards';
import { listMatchingErrors } from './listMatchingErrors';
import { reportsMissingMember } from './missingMembers';
import type { ConditionalPatch } from './parseConditionalPatch';

type ErrorsByPointer = Map<string, ValidationError[]>;

function findFailures(
  text: string,
  condition: string,
  validator: Validator | null,
): ErrorsByPointer {
  const parsed = parseJson(text);
  const isMatch = ({ keyword, schemaPointer }: ValidationError): boolean =>
    keyword === condition || schemaPointer === condition;
  const errors =
    parsed.ok && validator !== null ? listMatchingErrors(validator, parsed.value, isMatch) : null;
  if (errors === null) {
    throw new OperationError('The candidate cannot check this payload, which "onlyIfFails" needs');
  }
  const errorsByPointer: ErrorsByPointer = new Map();
  for (const error of errors) {
    getOrInsert(errorsByPointer, error.instancePointer, () => []).push(error);
  }
  return errorsByPointer;
}

function isAbsent(document: SourceDocument, tokens: string[]): boolean {
  if (tokens.length === 0) {
    return false;
  }
  const { container, token } = findParent(document, tokens);
  return findChild(container, token) === undefined;
}

/** No selected step overwrites a value that passes the condition. */
function isStepSelected(
  document: SourceDocument,
  step: Operation,
  failures: ErrorsByPointer,
): boolean {
  const { path, pathTokens, from, fromTokens } = step;
  const isValueFailing = (pointer: string): boolean =>
    (failures.get(pointer) ?? []).some(error => !MISSING_MEMBER_KEYWORDS.includes(error.keyword));

  const parentErrors = failures.get(getParentPointer(path)) ?? [];
  if (parentErrors.some(error => reportsMissingMember(error, getLastToken(path)))) {
    const hasSource = from === null || !isAbsent(document, fromTokens);
    return hasSource && isAbsent(document, pathTokens);
  }
  const isSourceFailing = from !== null && isValueFailing(from);
  return isValueFailing(path) || (isSourceFailing && isAbsent(document, pathTokens));
}

/** Expands `operation` to the locations that fail `condition`, a keyword's name or pointer. */
function selectFailingSteps(
  document: SourceDocument,
  operation: Operation,
  { condition, validator }: { condition: string; validator: Validator | null },
): Operation[] {
  const failures = findFailures(getDocumentText(document), condition, validator);
  return expandWildcards(document, operation).filter(step =>
    isStepSelected(document, step, failures),
  );
}

/** Expands wildcards, and limits each conditional operation to the locations that fail it. */
export function applyConditionalPatch(
  documentText: string,
  patch: ConditionalPatch,
  validator: Validator | null,
): PatchResult {
  return applyParsedPatch(documentText, patch, (document, operation, index) => {
    const condition = patch.conditions.get(index);
    return condition === undefined
      ? expandWildcards(document, operation)
      : selectFailingSteps(document, operation, { condition, validator });
  });
}
