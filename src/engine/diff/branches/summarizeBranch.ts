import type { JsonValue } from '../../json/types';
import type { ComparedSchema } from '../../schema/comparison/createComparedSchema';
import {
  createView,
  getSlot,
  getSlotNode,
  getViewValue,
  isEmptySchema,
  listViewKeys,
} from '../../schema/comparison/views';
import { getKeywordValue } from '../../schema/document/getKeywordValue';
import type { SchemaNode } from '../../schema/document/SchemaNode';
import { ALL_TYPES, getInstanceTypeMask, getTypeMask, TYPE_MASKS } from '../../schema/typeMasks';
import { describeBranch } from '../../schema/unions/describeBranch';

const MEMBER_TEST_KEYWORDS = ['properties', 'required', 'type'];

/** An object is invalid when it has the member `name` and that member passes `node`. */
type ExcludedMember = { name: string; node: SchemaNode };

/** Conditions that every valid instance meets. */
export type BranchSummary = {
  typeMask: number;
  allowedValues: JsonValue[] | null;
  requiredNames: string[];
  propertyOwners: SchemaNode[];
  /** The branches of a union, of which the instance matches at least one. */
  alternatives: SchemaNode[];
  excludedMember: ExcludedMember | null;
};

/** Recognizes a `not` that tests one member: `{required: [name]}` or `{properties: {name: …}}`. */
function findExcludedMember(schema: ComparedSchema, negated: SchemaNode): ExcludedMember | null {
  const view = createView(schema, negated);
  const requiredNames = (getViewValue(view, 'required') ?? []) as string[];
  const [name, ...otherNames] = listViewKeys(view, 'properties').concat(requiredNames);
  const testsOneMember =
    name !== undefined &&
    otherNames.every(otherName => otherName === name) &&
    Object.keys(view.owners).every(keyword => MEMBER_TEST_KEYWORDS.includes(keyword)) &&
    (getTypeMask(getViewValue(view, 'type')) & TYPE_MASKS.object) !== 0;
  return testsOneMember
    ? { name, node: getSlotNode(view, getSlot(view, 'properties', name)) }
    : null;
}

function findNegatedSchema(schema: ComparedSchema, node: SchemaNode): SchemaNode | null {
  return getKeywordValue(node, 'not') === undefined
    ? null
    : schema.resolveAlias(schema.document.getSubschema(node, 'not'));
}

export function summarizeBranch(schema: ComparedSchema, node: SchemaNode): BranchSummary {
  const { typeNames, allowedValues, propertyOwners } = describeBranch(schema.document, node);
  const valueMask =
    allowedValues?.reduce<number>((mask, value) => mask | getInstanceTypeMask(value), 0) ??
    ALL_TYPES;
  const unionKeyword = getKeywordValue(node, 'oneOf') === undefined ? 'anyOf' : 'oneOf';
  const branches = (getKeywordValue(node, unionKeyword) ?? []) as JsonValue[];
  const requiredNames = propertyOwners
    .concat(node)
    .flatMap(owner => (getKeywordValue(owner, 'required') ?? []) as string[]);
  const negated = findNegatedSchema(schema, node);
  const rejectsAll = node.schema === false || (negated !== null && isEmptySchema(schema, negated));
  return {
    typeMask: rejectsAll ? 0 : getTypeMask(typeNames ?? undefined) & valueMask,
    allowedValues,
    requiredNames: Array.from(new Set(requiredNames)),
    propertyOwners,
    alternatives: branches.map((_, index) =>
      schema.document.getSubschema(node, unionKeyword, index),
    ),
    excludedMember: negated && findExcludedMember(schema, negated),
  };
}
