import { compareAssertions, compareRequired } from '../../schema/comparison/compareAssertions';
import {
  compareCombinators,
  compareNot,
  compareWrappedSchema,
} from '../../schema/comparison/compareCombinators';
import { compareConditionals } from '../../schema/comparison/compareConditionals';
import { compareDependencies } from '../../schema/comparison/compareDependencies';
import { compareContains, compareItems } from '../../schema/comparison/compareItems';
import { compareMembers, comparePropertyNames } from '../../schema/comparison/compareMembers';
import { compareReferences } from '../../schema/comparison/compareReferences';
import { compareUnevaluated } from '../../schema/comparison/compareUnevaluated';
import { createEffect, type Effect } from '../../schema/comparison/effects';
import { mapSides } from '../../schema/comparison/sides';
import type { PairBuilder } from '../../schema/comparison/types';
import { ROOT_KEYWORD } from '../../schema/rootKeyword';

/** Adds a change of the schema as a whole. */
export function addSchemaChange(builder: PairBuilder, effect: Effect): void {
  const slots = mapSides(builder.views, ({ node }) => {
    return { owner: node, keyword: ROOT_KEYWORD, key: null, value: node.schema };
  });
  builder.addChange(slots, effect);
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
  compareRequired(builder);
  compareAssertions(builder);
  compareMembers(builder);
  comparePropertyNames(builder);
  compareDependencies(builder);
  compareItems(builder);
  compareContains(builder);
  compareReferences(builder);
  compareCombinators(builder);
  compareNot(builder);
  compareConditionals(builder);
  compareUnevaluated(builder);
}
