import type { ComparedSchema } from '../../schema/comparison/createComparedSchema';
import {
  createView,
  getSlot,
  getSlotNode,
  getViewValue,
  isEmptySchema,
  listViewKeys,
} from '../../schema/comparison/views';
import type { SchemaNode } from '../../schema/document/SchemaNode';
import { describeSchemas, type SchemaDescription } from '../../schema/query/describeSchemas';
import { findUnionKeyword, listNames } from '../../schema/query/keywordValues';
import { listChoices } from '../../schema/query/mappings';
import { listSubschemas } from '../../schema/query/subschemas';
import { ALL_TYPES, getInstanceTypeMask, getTypeMask, TYPE_MASKS } from '../../schema/typeMasks';

const MEMBER_TEST_KEYWORDS = ['properties', 'required', 'type'];

/** An object is invalid when it has the member `name` and that member passes `node`. */
type ExcludedMember = { name: string; node: SchemaNode };

/** Conditions that every valid instance meets. */
export type BranchSummary = SchemaDescription & {
  typeMask: number;
  requiredNames: string[];
  /** The choices of a union, of which the instance matches at least one. */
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

export function summarizeBranch(schema: ComparedSchema, node: SchemaNode): BranchSummary {
  const description = describeSchemas(schema.document, [node]);
  const { conjuncts, typeNames, allowedValues } = description;
  const valueMask =
    allowedValues?.reduce<number>((mask, value) => mask | getInstanceTypeMask(value), 0) ??
    ALL_TYPES;
  const unionKeyword = findUnionKeyword(node);
  const negated = listSubschemas(schema.document, node, 'not').map(schema.resolveAlias);
  const rejectsAll = node.schema === false || negated.some(other => isEmptySchema(schema, other));
  return {
    ...description,
    typeMask: rejectsAll ? 0 : getTypeMask(typeNames ?? undefined) & valueMask,
    requiredNames: listNames(conjuncts, 'required'),
    alternatives: unionKeyword ? listChoices(schema.document, node, unionKeyword) : [],
    excludedMember: negated.length > 0 ? findExcludedMember(schema, negated[0]) : null,
  };
}
