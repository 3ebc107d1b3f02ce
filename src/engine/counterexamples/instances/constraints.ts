import type { JsonObject } from '../../json/types';
import { getItemKeywords } from '../../schema/comparison/compareItems';
import { createView } from '../../schema/comparison/views';
import { getKeywordValue } from '../../schema/document/getKeywordValue';
import type { SchemaNode } from '../../schema/document/SchemaNode';
import type { Constraint } from './types';

export function createConstraint({ schema, evaluator }: Constraint, node: SchemaNode): Constraint {
  return { schema, evaluator, node: schema.resolveAlias(node) };
}

export function listKeys({ node }: Constraint, keyword: string): string[] {
  return Object.keys(getKeywordValue(node, keyword) ?? {});
}

/** Returns the subschema that `keyword` holds, at `key` if it holds several, in a list of 0 or 1. */
export function listSubschema(parent: Constraint, keyword: string, key?: string): Constraint[] {
  const value = getKeywordValue(parent.node, keyword);
  if (value === undefined || (key !== undefined && !Object.hasOwn(value as JsonObject, key))) {
    return [];
  }
  return [createConstraint(parent, parent.schema.document.getSubschema(parent.node, keyword, key))];
}

export function listBranches(parent: Constraint, keyword: string): Constraint[] {
  return listKeys(parent, keyword).flatMap(key => listSubschema(parent, keyword, key));
}

/** Adds the `unevaluated*` subschemas for a member or item that nothing else evaluates. */
function addUnevaluated(
  found: Constraint[],
  conjuncts: Constraint[],
  keyword: string,
): Constraint[] {
  return found.length > 0 ? found : conjuncts.flatMap(parent => listSubschema(parent, keyword));
}

export function listMemberConstraints(conjuncts: Constraint[], name: string): Constraint[] {
  const found = conjuncts.flatMap(parent => {
    const declared = listKeys(parent, 'patternProperties')
      .filter(pattern => parent.schema.testPattern(pattern, name))
      .flatMap(pattern => listSubschema(parent, 'patternProperties', pattern))
      .concat(listSubschema(parent, 'properties', name));
    return declared.length > 0 ? declared : listSubschema(parent, 'additionalProperties');
  });
  return addUnevaluated(found, conjuncts, 'unevaluatedProperties');
}

export function listItemConstraints(conjuncts: Constraint[], index: number): Constraint[] {
  const found = conjuncts.flatMap(parent => {
    const view = createView(parent.schema, parent.node);
    const { tupleKeyword, tupleLength, restKeyword } = getItemKeywords(view);
    return index < tupleLength
      ? listSubschema(parent, tupleKeyword, String(index))
      : listSubschema(parent, restKeyword);
  });
  return addUnevaluated(found, conjuncts, 'unevaluatedItems');
}
