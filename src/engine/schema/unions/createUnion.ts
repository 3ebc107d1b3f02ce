import { isJsonObject } from '../../json/isJsonObject';
import type { JsonValue } from '../../json/types';
import type { ErrorReporter } from '../evaluation/ErrorReporter';
import type { KeywordContext, Subschema } from '../evaluation/types';
import { describeBranch } from './describeBranch';
import { findDiscriminator } from './findDiscriminator';
import { selectBranch, type UnionAnalysis } from './selectBranch';

/** With fewer branches, finding and reading a discriminator costs more than it saves. */
const MIN_DISPATCHED_BRANCH_COUNT = 3;

/** What `anyOf` and `oneOf` share. */
export type Union = {
  /** Counts the branches that `instance` passes, and stops at `maxCount`. */
  countMatches(instance: JsonValue, maxCount: number): number;
  /** Reports the errors of the intended branch, for an instance that passes none. */
  reportMismatch(instance: JsonValue, reporter: ErrorReporter): void;
  listAppliedBranches(instance: JsonValue): Subschema[];
};

export function createUnion(keyword: string, schemas: JsonValue[], context: KeywordContext): Union {
  const { document, node } = context;
  const branches = schemas.map((_, index) => context.getSubschema(keyword, index));
  const allIndexes = branches.map((_, index) => index);
  let analysis: UnionAnalysis | undefined;

  function getAnalysis(): UnionAnalysis {
    if (analysis === undefined) {
      const descriptions = allIndexes.map(index =>
        describeBranch(document, document.getSubschema(node, keyword, index)),
      );
      const discriminator = findDiscriminator(document, descriptions);
      analysis = {
        keyword,
        branches,
        descriptions,
        discriminator,
        indexesByType: {},
        messages: {},
      };
    }
    return analysis;
  }

  const isDispatched = context.usesFastPaths && branches.length >= MIN_DISPATCHED_BRANCH_COUNT;

  /** A fast path: leaves out the branches that the discriminator's value rules out. */
  function listPossibleIndexes(instance: JsonValue): number[] {
    if (!isJsonObject(instance)) {
      return allIndexes;
    }
    const { discriminator } = analysis ?? getAnalysis();
    if (discriminator === null || !Object.hasOwn(instance, discriminator.name)) {
      return allIndexes;
    }
    const { name, indexesByValue, unrestrictedIndexes } = discriminator;
    const indexes = indexesByValue.get(instance[name]) ?? [];
    return unrestrictedIndexes.length === 0 ? indexes : indexes.concat(unrestrictedIndexes);
  }

  function countMatches(instance: JsonValue, maxCount: number): number {
    const indexes = isDispatched ? listPossibleIndexes(instance) : allIndexes;
    let matchCount = 0;
    for (let position = 0; position < indexes.length && matchCount < maxCount; position++) {
      const branch = branches[indexes[position]];
      if (typeof instance === branch.acceptedTypeof || branch.isValid(instance)) {
        matchCount++;
      }
    }
    return matchCount;
  }

  function reportMismatch(instance: JsonValue, reporter: ErrorReporter): void {
    if (reporter.isTrial) {
      // Selecting here would make the work exponential in the depth of nested unions.
      return reporter.addError(keyword);
    }
    const selection = selectBranch(getAnalysis(), instance);
    const { source, instancePointer, union: enclosingUnion } = reporter;
    const selectedIndex = typeof selection === 'number' ? selection : -1;
    reporter.union = { source, branches, selectedIndex, instance, instancePointer, enclosingUnion };
    if (typeof selection === 'number') {
      reporter.reportSubschema(branches[selection], instance);
    } else {
      reporter.addError(selection);
    }
    reporter.union = enclosingUnion;
  }

  function listAppliedBranches(instance: JsonValue): Subschema[] {
    const matches = (isDispatched ? listPossibleIndexes(instance) : allIndexes)
      .map(index => branches[index])
      .filter(branch => branch.isValid(instance));
    // Without a match the schema fails anyway, and its members need no second error as unevaluated.
    return matches.length > 0 ? matches : branches;
  }

  return { countMatches, reportMismatch, listAppliedBranches };
}
