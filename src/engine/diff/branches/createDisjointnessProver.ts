import { getOrInsert } from '../../collections';
import { isComposite } from '../../json/values/isComposite';
import type { ComparedSchema } from '../../schema/comparison/createComparedSchema';
import type { DisjointnessProver, UnionContext } from '../../schema/comparison/types';
import { isEmptySchema } from '../../schema/comparison/views';
import type { SchemaNode } from '../../schema/document/SchemaNode';
import type { Validity } from '../../schema/evaluation/runPasses';
import { listChildSchemas } from '../../schema/query/childSchemas';
import { findPropertyValues } from '../../schema/query/describeSchemas';
import { ALL_TYPES, TYPE_MASKS } from '../../schema/typeMasks';
import { findDiscriminator, type Discriminator } from '../../schema/unions/findDiscriminator';
import { summarizeBranch, type BranchSummary } from './summarizeBranch';

/** Without a discriminator, proofs are quadratic in the branches. Beyond this, none succeeds. */
const MAX_STEP_COUNT = 300_000;
const MAX_PROOF_DEPTH = 3;
const NO_CONTEXT: UnionContext = { typeMask: ALL_TYPES, requiredNames: [] };

/** Proves by type, by allowed values or by a required member that no instance has two branches. */
export function createDisjointnessProver(schema: ComparedSchema): DisjointnessProver {
  const { document } = schema;
  const { validator } = schema.evaluator;
  // The result of a subschema with `$dynamicRef` depends on the path that leads to it.
  const canValidateAlone = document.references.every(({ keyword }) => keyword === '$ref');
  const summaries = new Map<SchemaNode, BranchSummary>();
  const discriminators = new Map<SchemaNode[], Discriminator<SchemaNode> | null>();
  const memberSchemas = new Map<BranchSummary, Map<string, SchemaNode[]>>();
  let remainingStepCount = MAX_STEP_COUNT;

  function getSummary(alias: SchemaNode): BranchSummary {
    const node = schema.resolveAlias(alias);
    return getOrInsert(summaries, node, () => summarizeBranch(schema, node));
  }

  /** True when `source` allows only listed values, and `target` gives `expected` for them all. */
  function checkAllowedValues(source: SchemaNode, target: SchemaNode, expected: Validity): boolean {
    const { allowedValues } = getSummary(source);
    remainingStepCount -= allowedValues?.length ?? 0;
    return (
      canValidateAlone &&
      allowedValues !== null &&
      allowedValues.every(value => validator.checkInstance(value, target) === expected)
    );
  }

  function listMemberNodes(summary: BranchSummary, name: string): SchemaNode[] {
    const schemasByName = getOrInsert(memberSchemas, summary, () => new Map());
    return getOrInsert(schemasByName, name, () =>
      summary.conjuncts.flatMap(node => listChildSchemas(schema, node, name)),
    );
  }

  /** True when the `not` of `summary` rejects each member `name` that passes `otherNodes`. */
  function excludesMember(summary: BranchSummary, name: string, otherNodes: SchemaNode[]): boolean {
    const excluded = summary.excludedMember;
    return (
      excluded?.name === name &&
      (isEmptySchema(schema, excluded.node) ||
        otherNodes.some(node => checkAllowedValues(node, excluded.node, 'valid')))
    );
  }

  /** True when no object with the member `name` passes both. */
  function isMemberDisjoint(
    left: BranchSummary,
    right: BranchSummary,
    name: string,
    depth: number,
  ): boolean {
    remainingStepCount--;
    const leftNodes = listMemberNodes(left, name);
    const rightNodes = listMemberNodes(right, name);
    return (
      leftNodes.concat(rightNodes).some(node => getSummary(node).typeMask === 0) ||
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
    const left = getSummary(leftNode);
    const right = getSummary(rightNode);
    const typeMask = left.typeMask & right.typeMask & context.typeMask;
    const separatesObjects = (names: string[]): boolean =>
      names.some(name => isMemberDisjoint(left, right, name, depth + 1));
    const excludesAlternatives = ({ alternatives }: BranchSummary, other: SchemaNode): boolean =>
      alternatives.length > 0 &&
      alternatives.every(node => areDisjoint(node, other, { ...context, typeMask }, depth + 1));
    return (
      typeMask === 0 ||
      checkAllowedValues(leftNode, rightNode, 'invalid') ||
      checkAllowedValues(rightNode, leftNode, 'invalid') ||
      (typeMask === TYPE_MASKS.object &&
        [context.requiredNames, left.requiredNames, right.requiredNames].some(separatesObjects)) ||
      excludesAlternatives(left, rightNode) ||
      excludesAlternatives(right, leftNode)
    );
  }

  /** Leaves out the branches that a required discriminator excludes, so a tagged union is linear. */
  function listPossibleOverlaps(
    branch: SchemaNode,
    branches: SchemaNode[],
    context: UnionContext,
  ): SchemaNode[] {
    const summary = getSummary(branch);
    const discriminator = getOrInsert(discriminators, branches, () =>
      findDiscriminator(document, branches, branches.map(getSummary)),
    );
    if (discriminator === null || (summary.typeMask & context.typeMask) !== TYPE_MASKS.object) {
      return branches;
    }
    const { name, branchesByValue, unrestrictedBranches } = discriminator;
    const values = findPropertyValues(document, summary, name);
    if (
      !values ||
      values.some(isComposite) ||
      !summary.requiredNames.concat(context.requiredNames).includes(name)
    ) {
      return branches;
    }
    return values.flatMap(value => branchesByValue.get(value) ?? []).concat(unrestrictedBranches);
  }

  return (branch, branches, context) =>
    branch.schema === false ||
    listPossibleOverlaps(branch, branches, context).every(
      other => other === branch || areDisjoint(branch, other, context, 0),
    );
}
