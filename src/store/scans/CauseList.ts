import { getOrInsert, listDistinct } from '../../engine/collections';
import type { RecordPosition, ScanCause } from '../../models/scan';
import {
  type CauseTally,
  type KnownCause,
  MAX_POSITIONS,
  SOFT_CAUSE_LIMIT,
  type TalliedCause,
  type TalliedExample,
} from '../../models/scanTally';

type ListedCause = { constraintKey: string; cause: ScanCause };

/** The causes of a scan, in the order of their first payloads. CauseCounter bounds their number. */
export class CauseList {
  hasOmittedCauses = false;

  private readonly causesByKey = new Map<string, ListedCause>();

  listKnownCauses(): KnownCause[] {
    return Array.from(this.causesByKey, ([causeKey, { constraintKey, cause }]) => ({
      causeKey,
      constraintKey,
      positionCount: cause.positions.length,
    }));
  }

  listUnknownCauses(tally: CauseTally): TalliedCause[] {
    return tally.causes.filter(({ causeKey }) => !this.causesByKey.has(causeKey));
  }

  /**
   * `tally` was counted when the list had `knownCount` causes. It equals a tally that is counted
   * now, unless the list has grown since and a limit decides which causes it has.
   */
  canAddTally(tally: CauseTally, knownCount: number): boolean {
    const { size } = this.causesByKey;
    const unknownCount = this.listUnknownCauses(tally).length;
    const hasRoom = unknownCount === 0 || size + unknownCount <= SOFT_CAUSE_LIMIT;
    return knownCount === size || (hasRoom && !tally.hasOmittedCauses);
  }

  /** `newKeys` are those of the causes that the corpus lacks. Returns the examples to keep. */
  addTally(tally: CauseTally, newKeys: Set<string>): TalliedExample[] {
    this.hasOmittedCauses ||= tally.hasOmittedCauses;
    const keptExamples = tally.causes.flatMap(tallied => {
      const { causeKey, constraintKey, payloadCount, exampleIndexes } = tallied;
      const listed = getOrInsert(this.causesByKey, causeKey, () => ({
        constraintKey,
        cause: { ...tallied.cause, isNew: newKeys.has(causeKey), payloadCount: 0, positions: [] },
      }));
      const { cause } = listed;
      const examples = exampleIndexes
        .slice(0, MAX_POSITIONS - cause.positions.length)
        .map(index => tally.examples[index]);
      // The store freezes the causes of a summary, so each is replaced and never changed.
      listed.cause = {
        ...cause,
        payloadCount: cause.payloadCount + payloadCount,
        positions: cause.positions.concat(examples.map(({ position }) => position)),
      };
      return examples;
    });
    return listDistinct(keptExamples);
  }

  /** The most frequent first. */
  listCauses(): ScanCause[] {
    return Array.from(this.causesByKey.values(), ({ cause }) => cause).sort(
      (left, right) => right.payloadCount - left.payloadCount,
    );
  }

  /**
   * In the order in which examples get room in the corpus: the first of every cause precedes any
   * second one, and the first cause of every constraint precedes the further keys of a map.
   */
  listExamplePositions(): RecordPosition[] {
    const allCauses = Array.from(this.causesByKey.values());
    const firstByConstraint = new Map<string, ListedCause>();
    allCauses.forEach(listed => getOrInsert(firstByConstraint, listed.constraintKey, () => listed));
    const causes = listDistinct([...firstByConstraint.values(), ...allCauses]);
    const positionsByRank = Array.from({ length: MAX_POSITIONS }, (_, rank) =>
      causes.flatMap(({ cause }) => cause.positions[rank] ?? []),
    );
    return listDistinct(positionsByRank.flat());
  }
}
