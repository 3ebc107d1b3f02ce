import { getOrInsert } from '../../collections';
import {
  createConstraint,
  listConstraints,
  type Conjunction,
  type Constraint,
} from '../../schema/comparison/conjunctions';
import { getRejectionEffect, INFORMS, type Effect } from '../../schema/comparison/effects';
import { getOtherSide, mapSides, SIDES, type Sides } from '../../schema/comparison/sides';
import type { BranchContext, SchemaPairNode } from '../../schema/comparison/types';
import { createBooleanNode, createView } from '../../schema/comparison/views';
import { getKeywordValue } from '../../schema/document/getKeywordValue';
import type { SchemaNode } from '../../schema/document/SchemaNode';
import { listDeclaredSchemas } from '../../schema/query/childSchemas';
import { listNames } from '../../schema/query/keywordValues';
import { listSubschemas } from '../../schema/query/subschemas';
import { ALL_TYPES, getTypeMask } from '../../schema/typeMasks';
import type { SchemaSide } from '../../schema/types';
import { getComparableKeyword } from '../graph/compareKeywords';
import { createPairBuilder, NO_TRACKING, type UnlinkedEdge } from '../graph/createPairBuilder';
import { canCauseRejection } from '../graph/edges';
import { isInPlaceSelector } from '../selectors';
import { listChildPremises, type Claim, type Conclusion } from './claims';

export type ComparedSides = {
  roots: Sides<Constraint>;
  branchContext: BranchContext;
  /** The pairs of the graph, by each of their two nodes. */
  pairsByNode: Map<SchemaNode, SchemaPairNode[]>;
};

export type Proof = ComparedSides & {
  proveClaim(claim: Claim): boolean;
  /** Returns false once the budget is exhausted. */
  spendSteps(stepCount: number): boolean;
  /** Runs a nested proof, unless the budget or the depth is exhausted. */
  descend(prove: () => boolean): boolean;
};

/** The disjointness prover indexes a union once for each array. */
const branchesByNode = new WeakMap<SchemaNode, SchemaNode[]>();

function getSide({ roots }: Proof, { schema }: Constraint): SchemaSide {
  return schema === roots.baseline.schema ? 'baseline' : 'candidate';
}

/** The flags of a difference that keeps the other side from implying `side`. */
export function getDifferenceMask(side: SchemaSide): Effect {
  return getRejectionEffect(side) | INFORMS;
}

function listNodes({ conjuncts }: Conjunction): SchemaNode[] {
  return conjuncts.map(({ node }) => node);
}

/** True when the subschemas of `edge` cannot make `side` reject an instance of `conjunction`. */
function provesEdge(
  proof: Proof,
  { conjuncts, typeMask }: Conjunction,
  edge: UnlinkedEdge,
  side: SchemaSide,
): boolean {
  const isInPlace = isInPlaceSelector(edge.selector);
  const subschemas = mapSides(proof.roots, (root, own) => createConstraint(root, edge.nodes[own]));
  return SIDES.filter(innerSide => canCauseRejection(edge, innerSide, side)).every(innerSide => {
    // With premises from both polarities, a claim could recur for the same instance.
    const inPlacePremises = innerSide === side ? conjuncts : [];
    const premises = isInPlace ? inPlacePremises : listChildPremises(conjuncts, edge.selector);
    return proof.proveClaim({
      premises: premises.concat(subschemas[getOtherSide(innerSide)]),
      typeMask: isInPlace ? typeMask : ALL_TYPES,
      conclusions: [subschemas[innerSide]],
    });
  });
}

/** Runs the keyword's own comparison with each conjunct that has it, or else with `true`. */
function impliesByComparison(
  proof: Proof,
  conjunction: Conjunction,
  target: Constraint,
  keyword: string,
): boolean {
  const { schema, node } = target;
  const side = getSide(proof, target);
  const { siblings = [], compare } = getComparableKeyword(node, keyword);
  if (siblings === 'all') {
    return false;
  }
  const view = createView(schema, node);
  const other = proof.roots[getOtherSide(side)];
  const otherNodes = conjunction.conjuncts
    .filter(conjunct => conjunct.schema === other.schema)
    .map(conjunct => conjunct.node)
    .filter(owner =>
      siblings.concat(keyword).some(name => getKeywordValue(owner, name) !== undefined),
    );
  const trueNode = createBooleanNode(createView(other.schema, other.node), true);
  return (otherNodes.length > 0 ? otherNodes : [trueNode]).some(otherNode => {
    const views = mapSides(proof.roots, (_, own) =>
      own === side ? view : createView(other.schema, otherNode),
    );
    const builder = createPairBuilder(views, NO_TRACKING, proof.branchContext);
    compare(builder, keyword);
    return (
      proof.spendSteps(1 + builder.edges.length / 4) &&
      !builder.tracking.members &&
      !builder.tracking.items &&
      builder.changes.every(({ effect }) => (effect & getDifferenceMask(side)) === 0) &&
      builder.edges.every(edge => provesEdge(proof, conjunction, edge, side))
    );
  });
}

function impliesOneBranch(proof: Proof, conjunction: Conjunction, union: Constraint): boolean {
  const branches = listConstraints([union], 'oneOf');
  const nodes = getOrInsert(branchesByNode, union.node, () =>
    listSubschemas(union.schema.document, union.node, 'oneOf'),
  );
  const index = branches.findIndex(branch => impliesConclusion(proof, conjunction, branch));
  const isDisjoint = proof.branchContext.disjointnessProvers[getSide(proof, union)];
  const requiredNames = listNames(listNodes(conjunction), 'required');
  return (
    index !== -1 &&
    isDisjoint(nodes[index], nodes, { typeMask: conjunction.typeMask, requiredNames })
  );
}

function impliesProperty(
  proof: Proof,
  { conjuncts }: Conjunction,
  owner: Constraint,
  name: string,
): boolean {
  const [declared] = listDeclaredSchemas(owner.schema.document, [owner.node], name);
  return proof.proveClaim({
    premises: listChildPremises(conjuncts, { kind: 'member', name }),
    typeMask: ALL_TYPES,
    conclusions: [createConstraint(owner, declared)],
  });
}

/** The cases are the keywords that several conjuncts can imply together. */
function impliesKeyword(
  proof: Proof,
  conjunction: Conjunction,
  owner: Conclusion,
  keyword: string,
): boolean {
  const { name } = owner;
  const { instanceType } = getComparableKeyword(owner.node, keyword);
  if ((getTypeMask(instanceType) & conjunction.typeMask) === 0) {
    return true;
  }
  const listMembers = (): string[] =>
    typeof name === 'string' ? [name] : listNames([owner.node], keyword);
  const isImplied = (inner: Constraint): boolean => impliesConclusion(proof, conjunction, inner);
  switch (keyword) {
    case 'type':
      return (conjunction.typeMask & ~getTypeMask(getKeywordValue(owner.node, keyword))) === 0;
    case 'required': {
      const requiredNames = new Set(listNames(listNodes(conjunction), keyword));
      return listMembers().every(member => requiredNames.has(member));
    }
    case 'properties':
      return listMembers().every(member => impliesProperty(proof, conjunction, owner, member));
    case '$ref':
    case 'allOf':
      return listConstraints([owner], keyword).every(isImplied);
    case 'anyOf':
      return listConstraints([owner], keyword).some(isImplied);
    case 'oneOf':
      return (
        impliesOneBranch(proof, conjunction, owner) ||
        impliesByComparison(proof, conjunction, owner, keyword)
      );
    default:
      return impliesByComparison(proof, conjunction, owner, keyword);
  }
}

/** True when a conjunct is the subschema itself, or the graph shows that it accepts no more. */
function isImpliedByConjunct(proof: Proof, conjunction: Conjunction, target: Constraint): boolean {
  const side = getSide(proof, target);
  const nodes = listNodes(conjunction);
  return (
    nodes.includes(target.node) ||
    (proof.pairsByNode.get(target.node) ?? []).some(
      pair =>
        (pair.effect & getDifferenceMask(side)) === 0 &&
        nodes.includes(pair.nodes[getOtherSide(side)]),
    )
  );
}

/** Proves that each instance of `conjunction` passes `conclusion`, without splitting into cases. */
export function impliesConclusion(
  proof: Proof,
  conjunction: Conjunction,
  conclusion: Conclusion,
): boolean {
  const { schema, node, keyword } = conclusion;
  if (typeof node.schema === 'boolean') {
    return node.schema;
  }
  if (isImpliedByConjunct(proof, conjunction, conclusion)) {
    return true;
  }
  // The cheap keywords are evaluated first, so most false claims fail early.
  const getRank = (name: string): number => getComparableKeyword(node, name).rank;
  const keywords =
    keyword === undefined
      ? Object.keys(createView(schema, node).owners).sort((a, b) => getRank(a) - getRank(b))
      : [keyword];
  return proof.descend(() =>
    keywords.every(name => impliesKeyword(proof, conjunction, conclusion, name)),
  );
}
