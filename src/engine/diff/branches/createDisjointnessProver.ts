import { getKeywordValue } from '../../schema/document/getKeywordValue';
import type { SchemaNode } from '../../schema/document/SchemaNode';
import { createValidator } from '../../schema/evaluation/createValidator';
import type { Validity } from '../../schema/evaluation/runPasses';
import { describeBranch, getDeclaredProperties } from '../../schema/unions/describeBranch';
import { findDiscriminator, type Discriminator } from '../../schema/unions/findDiscriminator';
import type { ComparedSchema } from '../createComparedSchema';
import type { DisjointnessProver, UnionContext } from '../graph/types';
import { ALL_TYPES, TYPE_MASKS } from '../typeMasks';
import { createOutline, type Outline } from './createOutline';

/** Without a discriminator, proofs are quadratic in the branches. Beyond this, none succeeds. */
const MAX_STEP_COUNT = 300_000;
const MAX_PROOF_DEPTH = 3;
const NO_CONTEXT: UnionContext = { typeMask: ALL_TYPES, requiredNames: [] };

/** Proves by type, by allowed values or by a required member that no instance has two branches. */
export function createDisjointnessProver(schema: ComparedSchema): DisjointnessProver {
  const { document } = schema;
  const validator = createValidator(document, schema);
  // The result of a subschema with `$dynamicRef` depends on the path that leads to it.
  const canValidateAlone = document.references.every(({ keyword }) => keyword === '$ref');
  const outlines = new Map<SchemaNode, Outline>();
  const discriminators = new Map<SchemaNode[], Discriminator | null>();
  let remainingStepCount = MAX_STEP_COUNT;

  function getOutline(alias: SchemaNode): Outline {
    const node = schema.resolveAlias(alias);
    const outline = outlines.get(node) ?? createOutline(schema, node);
    outlines.set(node, outline);
    return outline;
  }

  /** True when `source` allows only listed values, and `target` gives `validity` for them all. */
  function haveValidity(source: SchemaNode, target: SchemaNode, validity: Validity): boolean {
    const { allowedValues } = getOutline(source);
    remainingStepCount -= allowedValues?.length ?? 0;
    return (
      canValidateAlone &&
      allowedValues !== null &&
      allowedValues.every(value => validator.checkInstance(value, target) === validity)
    );
  }

  function listMemberNodes({ propertyOwners }: Outline, name: string): SchemaNode[] {
    return propertyOwners.flatMap(owner => {
      if (Object.hasOwn(getDeclaredProperties(owner), name)) {
        return document.getSubschema(owner, 'properties', name);
      }
      const isClosed =
        getKeywordValue(owner, 'additionalProperties') === false &&
        getKeywordValue(owner, 'patternProperties') === undefined;
      return isClosed ? document.getSubschema(owner, 'additionalProperties') : [];
    });
  }

  function excludesMember(outline: Outline, name: string, otherNodes: SchemaNode[]): boolean {
    const excluded = outline.excludedMember;
    return otherNodes.some(
      node =>
        node.schema === false ||
        (excluded?.name === name && haveValidity(node, excluded.node, 'valid')),
    );
  }

  /** True when no object with the member `name` passes both. */
  function isMemberDisjoint(left: Outline, right: Outline, name: string, depth: number): boolean {
    remainingStepCount--;
    const leftNodes = listMemberNodes(left, name);
    const rightNodes = listMemberNodes(right, name);
    return (
      excludesMember(left, name, rightNodes) ||
      excludesMember(right, name, leftNodes) ||
      leftNodes.some(a => rightNodes.some(b => areDisjoint(a, b, NO_CONTEXT, depth)))
    );
  }

  function areDisjoint(
    leftNode: SchemaNode,
    rightNode: SchemaNode,
    context: UnionContext,
    depth: number,
  ): boolean {
    if (depth > MAX_PROOF_DEPTH || --remainingStepCount < 0) {
      return false;
    }
    const left = getOutline(leftNode);
    const right = getOutline(rightNode);
    const typeMask = left.typeMask & right.typeMask & context.typeMask;
    const separatesObjects = (names: string[]): boolean =>
      names.some(name => isMemberDisjoint(left, right, name, depth + 1));
    const excludesAlternatives = ({ alternatives }: Outline, other: SchemaNode): boolean =>
      alternatives.length > 0 &&
      alternatives.every(node => areDisjoint(node, other, { ...context, typeMask }, depth + 1));
    return (
      typeMask === 0 ||
      haveValidity(leftNode, rightNode, 'invalid') ||
      haveValidity(rightNode, leftNode, 'invalid') ||
      (typeMask === TYPE_MASKS.object &&
        [context.requiredNames, left.requiredNames, right.requiredNames].some(separatesObjects)) ||
      excludesAlternatives(left, rightNode) ||
      excludesAlternatives(right, leftNode)
    );
  }

  function getDiscriminator(branches: SchemaNode[]): Discriminator | null {
    if (!discriminators.has(branches)) {
      discriminators.set(
        branches,
        findDiscriminator(
          document,
          branches.map(node => describeBranch(document, node)),
        ),
      );
    }
    return discriminators.get(branches) ?? null;
  }

  /** Leaves out the branches that a required discriminator excludes, so a tagged union is linear. */
  function listPossibleOverlaps(
    branch: SchemaNode,
    branches: SchemaNode[],
    context: UnionContext,
  ): SchemaNode[] {
    const outline = getOutline(branch);
    const discriminator = getDiscriminator(branches);
    if (discriminator === null || (outline.typeMask & context.typeMask) !== TYPE_MASKS.object) {
      return branches;
    }
    const { name, indexesByValue, unrestrictedIndexes } = discriminator;
    const [values] = listMemberNodes(outline, name).map(node => getOutline(node).allowedValues);
    if (!values || !outline.requiredNames.concat(context.requiredNames).includes(name)) {
      return branches;
    }
    return values
      .flatMap(value => indexesByValue.get(value) ?? [])
      .concat(unrestrictedIndexes)
      .map(index => branches[index]);
  }

  return (branch, branches, context) =>
    branch.schema === false ||
    listPossibleOverlaps(branch, branches, context).every(
      other => other === branch || areDisjoint(branch, other, context, 0),
    );
}
