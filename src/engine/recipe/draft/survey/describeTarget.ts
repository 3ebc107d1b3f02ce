import type { JsonValue } from '../../../json/types';
import { getCanonicalKey } from '../../../json/values/getCanonicalKey';
import { stringifyJson } from '../../../json/values/stringifyJson';
import { appendToken } from '../../../pointer/formatPointer';
import { getParentPointer } from '../../../pointer/splitPointer';
import type { SchemaNode } from '../../../schema/document/SchemaNode';
import { listDeclaredSchemas, listPossibleSchemasAt } from '../../../schema/query/childSchemas';
import { listConjuncts, listPossibleSchemas } from '../../../schema/query/inPlaceSchemas';
import {
  listAllowedValues,
  listDeclaredTypes,
  listKeywordValues,
  listNames,
} from '../../../schema/query/keywordValues';
import type { TargetMember } from '../types';
import type { MemberFailure } from './createFailureLister';

const MAX_SUGGESTED_VALUE_COUNT = 30;

/** Offered where the schema allows them, and never drafted. */
const EMPTY_VALUES: JsonValue[] = [null, false, true, 0, '', [], {}];

/**
 * Lists the subschemas that can apply to the member `name` of any object that a step touches. Only
 * a condition on the object's own union rules out the other branches.
 */
function listPossibleMemberSchemas(failure: MemberFailure, name: string): SchemaNode[] {
  const { document } = failure.validator.compiler;
  const { union } = failure.error;
  const objectPointer = getParentPointer(failure.pointer);
  const isSelected =
    union?.instancePointer === objectPointer &&
    union.selectedIndex !== -1 &&
    failure.scope.where?.field.startsWith(`${getParentPointer(failure.field)}/`);
  if (!isSelected) {
    return listPossibleSchemasAt(document, appendToken(objectPointer, name));
  }
  const objectNodes = listPossibleSchemas(document, [
    union.branches[union.selectedIndex].node,
  ]).concat(listConjuncts(document, [union.source.node]));
  return listPossibleSchemas(document, listDeclaredSchemas(document, objectNodes, name));
}

/** `objectNodes` certainly apply to the object. A default counts only if it is valid and no other default differs. */
export function describeTarget(
  failure: MemberFailure,
  objectNodes: SchemaNode[],
  name: string,
): Omit<TargetMember, 'isNew' | 'isMissing'> {
  const { checkInstance, compiler } = failure.validator;
  const { document } = compiler;
  const declaredNodes = listConjuncts(document, listDeclaredSchemas(document, objectNodes, name));
  const possibleNodes = listPossibleMemberSchemas(failure, name);
  const isValid = (value: JsonValue): boolean =>
    declaredNodes.length > 0
      ? declaredNodes.every(node => checkInstance(value, node) === 'valid')
      : possibleNodes.some(node => checkInstance(value, node) === 'valid');

  const defaults = listKeywordValues(possibleNodes, 'default');
  const hasOneDefault = new Set(defaults.map(getCanonicalKey)).size === 1;
  const defaultValue = listKeywordValues(declaredNodes, 'default').find(isValid);
  const typeNames = listDeclaredTypes(possibleNodes);
  const suggestions = defaults
    .concat(listAllowedValues(possibleNodes), typeNames.length > 0 ? EMPTY_VALUES : [])
    .slice(0, MAX_SUGGESTED_VALUE_COUNT)
    .filter(isValid);
  return {
    name,
    typeNames,
    memberNames: listNames(possibleNodes, 'properties'),
    defaultValue: hasOneDefault && defaultValue !== undefined ? stringifyJson(defaultValue) : null,
    suggestedValues: Array.from(new Set(suggestions.map(value => stringifyJson(value)))),
  };
}
