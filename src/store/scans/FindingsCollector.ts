import { getOrInsert, listSortedIndexes } from '../../engine/collections';
import { listAffectingIndexes } from '../../models/diffImpact';
import {
  countVerdicts,
  isChecked,
  isRejectedByOldReaders,
  VERDICT_COUNT_KEYS,
} from '../../models/replay';
import type {
  RegressionGroup,
  ScanChangeImpact,
  ScanFindings,
  ScanOperation,
  ScanSummary,
} from '../../models/scan';
import { encodeRoute, type ScanResult } from '../../models/scanTally';

/** Further regressions share one group per role, which is accepted only with all of their rows. */
const MAX_REGRESSION_GROUPS = 500;

/** Sums the results of a scan's chunks. Its memory depends on the schemas, not on the file. */
export class FindingsCollector {
  private readonly counts = countVerdicts([]);
  private readonly checkedCounts = countVerdicts([]);
  private readonly outgoingCounts = { regression: 0, recovered: 0 };
  private readonly operations = new Map<string, ScanOperation>();
  private readonly changeImpacts = new Map<number, ScanChangeImpact>();
  private readonly regressionGroups = new Map<string, RegressionGroup>();
  private newlyFailingCount = 0;

  addResults(result: ScanResult, count: number): void {
    const { verdict, role, route } = result;
    const countKey = VERDICT_COUNT_KEYS[verdict];
    this.counts[countKey] += count;
    if (route !== null) {
      const createOperation = (): ScanOperation => ({ route, counts: countVerdicts([]) });
      getOrInsert(this.operations, encodeRoute(route), createOperation).counts[countKey] += count;
    }
    if (!isChecked(result)) {
      return;
    }
    this.checkedCounts[countKey] += count;
    this.newlyFailingCount += verdict === 'still_failing' && result.hasNewErrors ? count : 0;
    this.outgoingCounts.regression += verdict === 'regression' && role === 'outgoing' ? count : 0;
    this.outgoingCounts.recovered += isRejectedByOldReaders(result) ? count : 0;
    this.addImpact(result, count);
    if (verdict === 'regression' && result.isAttributed) {
      this.addRegressions(role === 'outgoing', result.entryIndexes, count);
    }
  }

  /** Returns copies, because the store freezes them. */
  getFindings(): ScanFindings & Pick<ScanSummary, 'counts' | 'operations'> {
    return {
      counts: { ...this.counts },
      checkedCounts: { ...this.checkedCounts },
      newlyFailingCount: this.newlyFailingCount,
      outgoingCounts: { ...this.outgoingCounts },
      changeImpacts: Array.from(this.changeImpacts.values(), impact => ({ ...impact })).sort(
        (left, right) => left.entryIndex - right.entryIndex,
      ),
      regressionGroups: Array.from(this.regressionGroups.values(), group => ({ ...group })),
      operations: Array.from(this.operations.values(), ({ route, counts }) => ({
        route,
        counts: { ...counts },
      })),
    };
  }

  private addImpact(result: ScanResult, count: number): void {
    const { verdict, role, entryIndexes } = result;
    const incomingCount = role === 'outgoing' ? 0 : count;
    const outgoingCount = role === 'incoming' ? 0 : count;
    for (const entryIndex of listAffectingIndexes(result)) {
      const impact = getOrInsert(this.changeImpacts, entryIndex, () => ({
        entryIndex,
        brokenCount: 0,
        affectedCount: 0,
        incomingBrokenCount: 0,
        outgoingRecoveredCount: 0,
        outgoingAffectedCount: 0,
      }));
      impact.affectedCount += count;
      impact.outgoingAffectedCount += outgoingCount;
      if (!entryIndexes.includes(entryIndex)) {
        continue;
      }
      if (verdict === 'recovered') {
        impact.outgoingRecoveredCount += outgoingCount;
      } else {
        impact.brokenCount += count;
        impact.incomingBrokenCount += incomingCount;
      }
    }
  }

  private addRegressions(isOutgoing: boolean, entryIndexes: number[], count: number): void {
    const groups = this.regressionGroups;
    const ownKey = `${isOutgoing} ${entryIndexes}`;
    const key =
      groups.has(ownKey) || groups.size < MAX_REGRESSION_GROUPS ? ownKey : `${isOutgoing}`;
    const group = getOrInsert(groups, key, () => ({ isOutgoing, entryIndexes, count: 0 }));
    group.count += count;
    if (key !== ownKey) {
      group.entryIndexes = listSortedIndexes(group.entryIndexes.concat(entryIndexes));
    }
  }
}
