import type { JsonValue } from '../../json/types';
import type { KeywordContext, Reporter, Subschema } from '../evaluation/types';
import { createBranchDispatcher } from './createBranchDispatcher';
import { createBranchSelector, type BranchSelector } from './createBranchSelector';

/** With fewer branches, finding and reading a discriminator costs more than it saves. */
const MIN_DISPATCHED_BRANCH_COUNT = 3;

type BranchDispatcher = (instance: JsonValue) => Subschema[];

/** What `anyOf` and `oneOf` share. */
type Union = {
  branches: Subschema[];
  /** Counts the branches that `instance` passes, and stops at `maxCount`. */
  countMatches(instance: JsonValue, maxCount: number): number;
  /** Leaves out branches that `instance` is sure to fail. */
  listPossibleBranches: BranchDispatcher;
  /** Reports the errors of the intended branch, for an instance that passes none. */
  reportMismatch(instance: JsonValue, reporter: Reporter): void;
  listAppliedBranches(instance: JsonValue): Subschema[];
};

export function createUnion(keyword: string, schemas: JsonValue[], context: KeywordContext): Union {
  const { document } = context;
  const branches = schemas.map((_, index) => context.getSubschema(keyword, index));
  let selectBranch: BranchSelector | undefined;
  let dispatchBranches: BranchDispatcher | undefined;
  const isDispatched = context.usesFastPaths && branches.length >= MIN_DISPATCHED_BRANCH_COUNT;

  function listPossibleBranches(instance: JsonValue): Subschema[] {
    return isDispatched
      ? (dispatchBranches ??= createBranchDispatcher(document, branches))(instance)
      : branches;
  }

  function countMatches(instance: JsonValue, maxCount: number): number {
    const possibleBranches = listPossibleBranches(instance);
    const { length } = possibleBranches;
    let matchCount = 0;
    for (let index = 0; index < length && matchCount < maxCount; index++) {
      const branch = possibleBranches[index];
      if (branch.isValid(instance)) {
        matchCount++;
      }
    }
    return matchCount;
  }

  function reportMismatch(instance: JsonValue, reporter: Reporter): void {
    if (reporter.trialChoices !== null) {
      // Selecting here would make the work exponential in the depth of nested unions.
      const index =
        reporter.instancePointer === '' ? reporter.trialChoices.get(schemas) : undefined;
      return index === undefined
        ? reporter.addError(keyword)
        : reporter.reportSubschema(branches[index], instance);
    }
    selectBranch ??= createBranchSelector(context, keyword, branches);
    const selection = selectBranch(instance, reporter);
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
    // A loop, because `isValid` can recurse deeper than Hermes allows through `filter`.
    const matches: Subschema[] = [];
    for (const branch of listPossibleBranches(instance)) {
      if (branch.isValid(instance)) {
        matches.push(branch);
      }
    }
    // Without a match the schema fails anyway, and its members need no second error as unevaluated.
    return matches.length > 0 ? matches : branches;
  }

  return { branches, countMatches, listPossibleBranches, reportMismatch, listAppliedBranches };
}
