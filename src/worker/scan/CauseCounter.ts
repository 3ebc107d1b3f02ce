import { encodeCause, type FoundCause } from '../../engine/causes/findCauses';
import type { EvidenceError } from '../../engine/replay/types';
import type { ScanCause } from '../../models/scan';
import {
  type CauseTally,
  HARD_CAUSE_LIMIT,
  type KnownCause,
  MAX_POSITIONS,
  SOFT_CAUSE_LIMIT,
  type TalliedCause,
  type TalliedExample,
} from '../../models/scanTally';

export type FailingPayload = Pick<ScanCause, 'role' | 'isRouteRemoved'> & {
  causes: FoundCause<EvidenceError>[];
  exceedsCauseLimit: boolean;
  /** Called only for a payload that is one of the first of a cause. */
  createExample(): TalliedExample;
};

/** Counts the causes of one chunk, as if it had counted the chunks that have `knownCauses` too. */
export class CauseCounter {
  private readonly positionCounts = new Map<string, number>();
  private readonly constraintKeys = new Set<string>();
  private readonly causes = new Map<string, TalliedCause>();
  private readonly examples: TalliedExample[] = [];
  private hasOmittedCauses = false;

  constructor(knownCauses: KnownCause[]) {
    for (const { causeKey, constraintKey, positionCount } of knownCauses) {
      this.positionCounts.set(causeKey, positionCount);
      this.constraintKeys.add(constraintKey);
    }
  }

  addPayload(payload: FailingPayload): void {
    this.hasOmittedCauses ||= payload.exceedsCauseLimit;
    const exampleIndex = this.examples.length;
    for (const found of payload.causes) {
      const causeKey = encodeCause(found.cause);
      const tallied = this.causes.get(causeKey) ?? this.admitCause(causeKey, found, payload);
      if (tallied === null) {
        this.hasOmittedCauses = true;
        continue;
      }
      tallied.payloadCount++;
      const positionCount = this.positionCounts.get(causeKey) ?? 0;
      if (positionCount < MAX_POSITIONS) {
        this.positionCounts.set(causeKey, positionCount + 1);
        this.examples[exampleIndex] ??= payload.createExample();
        tallied.exampleIndexes.push(exampleIndex);
      }
    }
  }

  getTally(): CauseTally {
    const { examples, hasOmittedCauses } = this;
    return { causes: Array.from(this.causes.values()), examples, hasOmittedCauses };
  }

  /** Returns null when the list has no room for the cause. */
  private admitCause(
    causeKey: string,
    { cause, example }: FoundCause<EvidenceError>,
    { role, isRouteRemoved }: FailingPayload,
  ): TalliedCause | null {
    const constraintKey = `${cause.routeLabel}\n${example.message}\n${example.schemaPointer}`;
    if (!this.positionCounts.has(causeKey)) {
      const limit = this.constraintKeys.has(constraintKey) ? SOFT_CAUSE_LIMIT : HARD_CAUSE_LIMIT;
      if (this.positionCounts.size >= limit) {
        return null;
      }
      this.positionCounts.set(causeKey, 0);
      this.constraintKeys.add(constraintKey);
    }
    const tallied = {
      causeKey,
      constraintKey,
      cause: { ...cause, role, isRouteRemoved },
      payloadCount: 0,
      exampleIndexes: [],
    };
    this.causes.set(causeKey, tallied);
    return tallied;
  }
}
