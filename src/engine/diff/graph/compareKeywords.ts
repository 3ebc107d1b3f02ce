import { compareWrappedSchema } from '../../schema/comparison/compareCombinators';
import { createEffect, type Effect } from '../../schema/comparison/effects';
import { mapSides, mergeNames, type Sides } from '../../schema/comparison/sides';
import type { KeywordComparison, PairBuilder, SchemaView } from '../../schema/comparison/types';
import { type KeywordSyntax, ROOT_KEYWORD } from '../../schema/document/keywordSyntax';
import type { SchemaNode } from '../../schema/document/SchemaNode';

/** Adds a change of the schema as a whole. */
export function addSchemaChange(builder: PairBuilder, effect: Effect): void {
  const slots = mapSides(builder.views, ({ node }) => {
    return { owner: node, keyword: ROOT_KEYWORD, key: null, value: node.schema };
  });
  builder.addChange(slots, effect);
}

/** The part of a `Keyword` that the diff uses. Every keyword of a view has it. */
type ComparableKeyword = KeywordSyntax & { rank: number; compare: KeywordComparison };

type ComparedKeyword = { keyword: string; definition: ComparableKeyword; order: number };

/** `keyword` must be in the view of `owner`. */
export function getComparableKeyword(owner: SchemaNode, keyword: string): ComparableKeyword {
  return owner.resource.dialect[keyword] as ComparableKeyword;
}

/**
 * Lists the keywords of both sides, each with the candidate's definition if it has the keyword.
 * `required` is first, plain values follow as they are written, and the rest as they are evaluated.
 */
function listComparedKeywords(views: Sides<SchemaView>): ComparedKeyword[] {
  const keywords = mergeNames(mapSides(views, view => Object.keys(view.owners)));
  const comparedKeywords = keywords.map((keyword, index) => {
    const owner = (views.candidate.owners[keyword] ?? views.baseline.owners[keyword]) as SchemaNode;
    const definition = getComparableKeyword(owner, keyword);
    const { valueForm, rank } = definition;
    const isPlain = !valueForm.forEachSubschema && !valueForm.isReference;
    const order = isPlain ? index : keywords.length + rank;
    return { keyword, definition, order: keyword === 'required' ? -1 : order };
  });
  return comparedKeywords.sort((left, right) => left.order - right.order);
}

/**
 * A schema is the conjunction of its keywords, so if each keyword accepts no more than before, the
 * schema does too. Keywords that depend on each other are compared together.
 */
export function compareKeywords(builder: PairBuilder): void {
  const { views } = builder;
  const isBaselineFalse = views.baseline.node.schema === false;
  const isCandidateFalse = views.candidate.node.schema === false;
  if (isBaselineFalse || isCandidateFalse) {
    return addSchemaChange(builder, createEffect(!isBaselineFalse, !isCandidateFalse));
  }
  if (compareWrappedSchema(builder)) {
    return;
  }
  const comparisonsByKeyword = new Map<string, KeywordComparison>();
  for (const { keyword, definition } of listComparedKeywords(views)) {
    const { siblings, compare } = definition;
    const isCompared =
      Array.isArray(siblings) && siblings.some(name => comparisonsByKeyword.get(name) === compare);
    if (!isCompared) {
      compare(builder, keyword);
      comparisonsByKeyword.set(keyword, compare);
    }
  }
}
