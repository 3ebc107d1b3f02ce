import { isNullableUnion } from '../conversion/convertNullable';
import { getKeywordSyntax, type SchemaNode } from '../document/SchemaNode';
import { describeSchemas } from '../query/describeSchemas';
import { ALL_TYPES, getTypeMask, TYPE_MASKS, type TypeMask } from '../typeMasks';
import type { SchemaSide } from '../types';
import { CHANGES, createEffect, MIXED, POSITIVE, type Polarity } from './effects';
import { getOtherSide, mapSides, SIDES, type Sides } from './sides';
import type { KeywordSlot, PairBuilder, SchemaView } from './types';
import {
  createBooleanNode,
  createView,
  getPresence,
  getSlot,
  getSlotNode,
  getViewValue,
  listViewKeys,
} from './views';

export const COMBINATORS = ['allOf', 'anyOf', 'oneOf'];

type Branch = { slot: KeywordSlot; node: SchemaNode };

function listBranches(view: SchemaView, keyword: string): Branch[] {
  return listViewKeys(view, keyword).map(key => {
    const slot = getSlot(view, keyword, key);
    return { slot, node: getSlotNode(view, slot) };
  });
}

/** A missing branch equals the one that changes nothing: `true` in `allOf`, else `false`. */
function createMissingBranch(view: SchemaView, keyword: string): Branch {
  return {
    slot: { ...getSlot(view, keyword), value: undefined },
    node: createBooleanNode(view, keyword === 'allOf'),
  };
}

function acceptsAllNonObjects({ schema }: SchemaView, branch: SchemaNode): boolean {
  const { node, owners } = createView(schema, schema.resolveAlias(branch));
  const appliesToObjects = (keyword: string): boolean =>
    getKeywordSyntax(node, keyword)?.instanceType === 'object';
  return node.schema !== false && Object.keys(owners).every(appliesToObjects);
}

/** A branch of `oneOf` acts like one of `anyOf` when no instance can match it and another. */
function findOneOfPolarity(
  { views, branchContext }: PairBuilder,
  nodes: Sides<SchemaNode>,
  allNodes: Sides<SchemaNode[]>,
): Polarity {
  const changesOnlyObjects = SIDES.every(side => acceptsAllNonObjects(views[side], nodes[side]));
  const isDisjoint = SIDES.every(side =>
    branchContext.disjointnessProvers[side](nodes[side], allNodes[side], {
      typeMask: changesOnlyObjects
        ? TYPE_MASKS.object
        : getTypeMask(getViewValue(views[side], 'type')),
      requiredNames: (getViewValue(views[side], 'required') ?? []) as string[],
    }),
  );
  return isDisjoint ? POSITIVE : MIXED;
}

function compareBranches(builder: PairBuilder, keyword: string, branches: Sides<Branch[]>): void {
  const allNodes = mapSides(branches, list => list.map(branch => branch.node));
  builder.branchContext.matchBranches(builder, allNodes).forEach(indexes => {
    const match = mapSides(builder.views, (view, side): Branch => {
      const index = indexes[side];
      return index === null ? createMissingBranch(view, keyword) : branches[side][index];
    });
    const nodes = mapSides(match, branch => branch.node);
    let polarity = keyword === 'oneOf' ? null : POSITIVE;
    builder.addEdge({
      slots: mapSides(match, branch => branch.slot),
      nodes,
      selector: { kind: 'self' },
      getPolarity: () => (polarity ??= findOneOfPolarity(builder, nodes, allNodes)),
      combiningKeyword: keyword === 'allOf' ? null : keyword,
      isInPlace: true,
    });
  });
}

export function compareCombinator(builder: PairBuilder, keyword: string): void {
  const slots = builder.getSlots(keyword);
  const isPresent = getPresence(slots);
  if (keyword === 'allOf' || isPresent.baseline === isPresent.candidate) {
    const branches = mapSides(builder.views, view => listBranches(view, keyword));
    return compareBranches(builder, keyword, branches);
  }
  const isTracked = builder.tracking.members || builder.tracking.items;
  const effect = createEffect(isPresent.candidate, isPresent.baseline);
  builder.addChange(slots, isTracked ? CHANGES : effect);
}

function findWrappingKeyword(views: Sides<SchemaView>, side: SchemaSide): string | undefined {
  const keyword = COMBINATORS.find(name => name in views[side].owners);
  if (keyword === undefined || Object.keys(views[side].owners).length > 1) {
    return undefined;
  }
  const otherKeywords = Object.keys(views[getOtherSide(side)].owners);
  // `nullable` can wrap any schema, so only an `anyOf` of the other side is its counterpart.
  const counterparts = isNullableUnion(views[side].node) ? ['anyOf'] : COMBINATORS;
  const isPlain = otherKeywords.every(name => !counterparts.includes(name));
  return isPlain && otherKeywords.length > 0 ? keyword : undefined;
}

function getNodeTypes({ schema }: SchemaView, node: SchemaNode): TypeMask {
  return getTypeMask(describeSchemas(schema.document, [node]).typeNames ?? undefined);
}

/**
 * When each branch of a union has its own types, as after splitting a `type` array, compares the
 * other side with each branch for the instances of those types. Returns false for any other union.
 */
function compareBranchesByType(
  builder: PairBuilder,
  keyword: string,
  branches: Sides<Branch[]>,
): boolean {
  const { views, tracking } = builder;
  const unionSide = keyword in views.baseline.owners ? 'baseline' : 'candidate';
  const plainSide = getOtherSide(unionSide);
  const [plain] = branches[plainSide];
  const plainTypes = getNodeTypes(views[plainSide], plain.node);
  const masks = branches[unionSide].map(({ node }) => getNodeTypes(views[unionSide], node));
  const unionTypes = masks.reduce((all, mask) => all | mask, 0);
  const areDisjoint = masks.reduce((sum, mask) => sum + mask, 0) === unionTypes;
  const sharedMasks = masks.filter(mask => mask & plainTypes);
  if (!areDisjoint || sharedMasks.length < 2 || tracking.members || tracking.items) {
    return false;
  }
  branches[unionSide].forEach((branch, index) => {
    const mask = masks[index];
    const other = mask & plainTypes ? plain : createMissingBranch(views[plainSide], keyword);
    const match = mapSides(views, (_, side) => (side === unionSide ? branch : other));
    builder.addEdge({
      slots: mapSides(match, ({ slot }) => slot),
      nodes: mapSides(match, ({ node }) => node),
      // The types that no branch has are compared with the first one.
      selector: {
        kind: 'self',
        typeMask: mask === sharedMasks[0] ? mask | (ALL_TYPES & ~unionTypes) : mask,
      },
      combiningKeyword: keyword,
      isInPlace: true,
    });
  });
  return true;
}

/**
 * When one side is nothing but a combinator, as after making a value nullable, compares the other
 * side as its only branch. Returns false when that is not the case.
 */
export function compareWrappedSchema(builder: PairBuilder): boolean {
  const { views } = builder;
  const keyword = findWrappingKeyword(views, 'baseline') ?? findWrappingKeyword(views, 'candidate');
  if (keyword === undefined) {
    return false;
  }
  const branches = mapSides(views, view =>
    keyword in view.owners
      ? listBranches(view, keyword)
      : [{ slot: { ...getSlot(view, keyword), value: view.node.schema }, node: view.node }],
  );
  if (keyword === 'allOf' || !compareBranchesByType(builder, keyword, branches)) {
    compareBranches(builder, keyword, branches);
  }
  return true;
}
