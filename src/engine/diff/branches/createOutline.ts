import type { JsonValue } from '../../json/types';
import { getKeywordValue } from '../../schema/document/getKeywordValue';
import type { SchemaNode } from '../../schema/document/SchemaNode';
import { describeBranch } from '../../schema/unions/describeBranch';
import type { ComparedSchema } from '../createComparedSchema';
import { createView, getViewValue, listViewKeys } from '../graph/views';
import { ALL_TYPES, getInstanceTypeMask, getTypeMask, TYPE_MASKS } from '../typeMasks';

/** Conditions that every valid instance meets. */
export type Outline = {
  typeMask: number;
  allowedValues: JsonValue[] | null;
  requiredNames: string[];
  propertyOwners: SchemaNode[];
  /** The branches of a union, of which the instance matches at least one. */
  alternatives: SchemaNode[];
  /** An object is invalid when it has this member and the member passes `node`. */
  excludedMember: { name: string; node: SchemaNode } | null;
};

/** Recognizes the catch-all branch `not: {properties: {kind: {enum: […]}}}`. */
function findExcludedMember(schema: ComparedSchema, node: SchemaNode): Outline['excludedMember'] {
  if (getKeywordValue(node, 'not') === undefined) {
    return null;
  }
  const negated = schema.resolveAlias(schema.document.getSubschema(node, 'not'));
  const view = createView(schema, negated);
  const names = listViewKeys(view, 'properties');
  const testsOneMember =
    names.length === 1 &&
    Object.keys(view.owners).every(name => ['properties', 'required', 'type'].includes(name)) &&
    ((getViewValue(view, 'required') ?? []) as string[]).every(name => name === names[0]) &&
    (getTypeMask(getViewValue(view, 'type')) & TYPE_MASKS.object) !== 0;
  return testsOneMember
    ? { name: names[0], node: schema.document.getSubschema(negated, 'properties', names[0]) }
    : null;
}

export function createOutline(schema: ComparedSchema, node: SchemaNode): Outline {
  const { typeNames, allowedValues, propertyOwners } = describeBranch(schema.document, node);
  const valueMask =
    allowedValues?.reduce<number>((mask, value) => mask | getInstanceTypeMask(value), 0) ??
    ALL_TYPES;
  const unionKeyword = getKeywordValue(node, 'oneOf') === undefined ? 'anyOf' : 'oneOf';
  const branches = (getKeywordValue(node, unionKeyword) ?? []) as JsonValue[];
  const requiredNames = propertyOwners
    .concat(node)
    .flatMap(owner => (getKeywordValue(owner, 'required') ?? []) as string[]);
  return {
    typeMask: node.schema === false ? 0 : getTypeMask(typeNames ?? undefined) & valueMask,
    allowedValues,
    requiredNames: Array.from(new Set(requiredNames)),
    propertyOwners,
    alternatives: branches.map((_, index) =>
      schema.document.getSubschema(node, unionKeyword, index),
    ),
    excludedMember: findExcludedMember(schema, node),
  };
}
