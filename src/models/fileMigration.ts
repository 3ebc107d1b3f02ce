import type { UndecidedSummary } from './patchRun';
import { addSkipGroup, type SkipGroup } from './skippedItems';

/** Line N of `inverses` undoes line N of `migrated`. `unchanged` lists the other records. */
export const OUTPUT_KINDS = ['migrated', 'inverses', 'unchanged'] as const;

export type OutputKind = (typeof OUTPUT_KINDS)[number];

/** Why a recipe could not migrate a payload. `message` is text for users. */
export type MigrationBlock =
  | ({ status: 'undecided' } & UndecidedSummary)
  | { status: 'failed'; stepIndex: number | null; message: string };

/** The payloads that one step blocks. `block` is that of the first, whose name is `firstName`. */
export type BlockedGroup = { block: MigrationBlock; firstName: string; count: number };

/** The `count` values that a step mapped onto the target `key` are lost once `isPresent` is true. */
export type MappingCount = { key: string; isPresent: boolean; count: number };

export type MigrationCounts = {
  /** Each payload of the output is in one of these four. No step changes an `unaffected` one. */
  migrated: number;
  unaffected: number;
  undecided: number;
  failed: number;
  /** The payloads of the output that fail the candidate, and those of them that passed it before. */
  failing: number;
  newlyFailing: number;
  /** The payloads of the output that the candidate cannot check. */
  unchecked: number;
  /** Values, without those of `mappingCounts`. */
  discarded: number;
};

/** Its size depends on the recipe, and not on the number of records. */
export type MigrationTally = {
  counts: MigrationCounts;
  blockedGroups: BlockedGroup[];
  mappingCounts: MappingCount[];
  /** The records that are not in the output. */
  skipGroups: SkipGroup[];
};

export function createMigrationTally(): MigrationTally {
  return {
    counts: {
      migrated: 0,
      unaffected: 0,
      undecided: 0,
      failed: 0,
      failing: 0,
      newlyFailing: 0,
      unchecked: 0,
      discarded: 0,
    },
    blockedGroups: [],
    mappingCounts: [],
    skipGroups: [],
  };
}

export function addBlockedGroup({ blockedGroups }: MigrationTally, added: BlockedGroup): void {
  const { status, stepIndex } = added.block;
  const group = blockedGroups.find(
    ({ block }) => block.status === status && block.stepIndex === stepIndex,
  );
  if (group === undefined) {
    blockedGroups.push({ ...added });
  } else {
    group.count += added.count;
  }
}

export function addMappingCount({ mappingCounts }: MigrationTally, added: MappingCount): void {
  const mapping = mappingCounts.find(({ key }) => key === added.key);
  if (mapping === undefined) {
    mappingCounts.push({ ...added });
  } else {
    mapping.isPresent ||= added.isPresent;
    mapping.count += added.count;
  }
}

/** Returns a new tally. `second` counts the records that follow those of `first`. */
export function mergeMigrationTallies(
  first: MigrationTally,
  second: MigrationTally,
): MigrationTally {
  const total = createMigrationTally();
  for (const { counts, blockedGroups, mappingCounts, skipGroups } of [first, second]) {
    for (const key of Object.keys(counts) as (keyof MigrationCounts)[]) {
      total.counts[key] += counts[key];
    }
    blockedGroups.forEach(group => addBlockedGroup(total, group));
    mappingCounts.forEach(mapping => addMappingCount(total, mapping));
    skipGroups.forEach(group => addSkipGroup(total.skipGroups, group));
  }
  return total;
}

export function countOutputPayloads({ counts }: MigrationTally): number {
  return counts.migrated + counts.unaffected + counts.undecided + counts.failed;
}

export function countDiscardedValues({ counts, mappingCounts }: MigrationTally): number {
  return mappingCounts.reduce(
    (sum, { isPresent, count }) => sum + (isPresent ? count : 0),
    counts.discarded,
  );
}
