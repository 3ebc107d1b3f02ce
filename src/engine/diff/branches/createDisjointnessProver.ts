import { getCanonicalKey } from '../../json/getCanonicalKey';
import type { JsonValue } from '../../json/types';
import { getKeywordValue } from '../../schema/document/getKeywordValue';
import type { SchemaNode } from '../../schema/document/SchemaNode';
import { describeBranch, getDeclaredProperties } from '../../schema/unions/describeBranch';
import type { ComparedSchema } from '../createComparedSchema';
import type { DisjointnessProver, UnionContext } from '../graph/types';
import { ALL_TYPES, getInstanceTypeMask, getTypeMask, TYPE_MASKS } from '../typeMasks';

/** The proofs are quadratic in the number of branches. Beyond this budget, nothing is proven. */
const MAX_STEP_COUNT = 500_000;
const MAX_PROOF_DEPTH = 3;
const NO_CONTEXT: UnionContext = { typeMask: ALL_TYPES, requiredNames: [] };

/** Conditions that every valid instance meets. */
type Outline = {
  typeMask: number;
  valueKeys: Set<string> | null;
  requiredNames: string[];
  propertyOwners: SchemaNode[];
  /** The branches of a union, of which the instance matches at least one. */
  alternatives: SchemaNode[];
};

function createOutline({ document }: ComparedSchema, node: SchemaNode): Outline {
  const { typeNames, allowedValues, propertyOwners } = describeBranch(document, node);
  const valueMask = allowedValues?.reduce<number>((mask, v) => mask | getInstanceTypeMask(v), 0);
  const unionKeyword = getKeywordValue(node, 'oneOf') === undefined ? 'anyOf' : 'oneOf';
  const branches = (getKeywordValue(node, unionKeyword) ?? []) as JsonValue[];
  const requiredNames = propertyOwners
    .concat(node)
    .flatMap(owner => (getKeywordValue(owner, 'required') ?? []) as string[]);
  return {
    typeMask:
      node.schema === false ? 0 : getTypeMask(typeNames ?? undefined) & (valueMask ?? ALL_TYPES),
    valueKeys: allowedValues && new Set(allowedValues.map(getCanonicalKey)),
    requiredNames: Array.from(new Set(requiredNames)),
    propertyOwners,
    alternatives: branches.map((_, index) => document.getSubschema(node, unionKeyword, index)),
  };
}

/** Proves by type, by allowed values or by a required member that no instance has two branches. */
export function createDisjointnessProver(schema: ComparedSchema): DisjointnessProver {
  const outlines = new Map<SchemaNode, Outline>();
  let remainingStepCount = MAX_STEP_COUNT;

  function getOutline(alias: SchemaNode): Outline {
    const node = schema.resolveAlias(alias);
    const outline = outlines.get(node) ?? createOutline(schema, node);
    outlines.set(node, outline);
    return outline;
  }

  function listMemberNodes({ propertyOwners }: Outline, name: string): SchemaNode[] {
    return propertyOwners.flatMap(owner => {
      if (Object.hasOwn(getDeclaredProperties(owner), name)) {
        return schema.document.getSubschema(owner, 'properties', name);
      }
      const isClosed =
        getKeywordValue(owner, 'additionalProperties') === false &&
        getKeywordValue(owner, 'patternProperties') === undefined;
      return isClosed ? schema.document.getSubschema(owner, 'additionalProperties') : [];
    });
  }

  function isMemberDisjoint(left: Outline, right: Outline, name: string, depth: number): boolean {
    const leftNodes = listMemberNodes(left, name);
    const rightNodes = listMemberNodes(right, name);
    return (
      leftNodes.concat(rightNodes).some(node => node.schema === false) ||
      leftNodes.some(a => rightNodes.some(b => areDisjoint(a, b, NO_CONTEXT, depth)))
    );
  }

  function areDisjoint(
    a: SchemaNode,
    b: SchemaNode,
    context: UnionContext,
    depth: number,
  ): boolean {
    if (depth > MAX_PROOF_DEPTH || --remainingStepCount < 0) {
      return false;
    }
    const left = getOutline(a);
    const right = getOutline(b);
    const typeMask = left.typeMask & right.typeMask & context.typeMask;
    if (typeMask === 0) {
      return true;
    }
    const { valueKeys } = right;
    if (left.valueKeys !== null && valueKeys !== null) {
      remainingStepCount -= left.valueKeys.size;
      return Array.from(left.valueKeys).every(key => !valueKeys.has(key));
    }
    const separatesObjects = (names: string[]): boolean =>
      names.some(name => isMemberDisjoint(left, right, name, depth + 1));
    const excludesAlternatives = ({ alternatives }: Outline, other: SchemaNode): boolean =>
      alternatives.length > 0 &&
      alternatives.every(node => areDisjoint(node, other, { ...context, typeMask }, depth + 1));
    return (
      (typeMask === TYPE_MASKS.object &&
        [context.requiredNames, left.requiredNames, right.requiredNames].some(separatesObjects)) ||
      excludesAlternatives(left, b) ||
      excludesAlternatives(right, a)
    );
  }

  return (branch, branches, context) =>
    branch.schema === false ||
    branches.every(other => other === branch || areDisjoint(branch, other, context, 0));
}
