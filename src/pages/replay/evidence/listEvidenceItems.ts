import { MAX_ERRORS_PER_SIDE } from '../../../engine/limits';
import type { OtherBranch } from '../../../engine/replay/createReplayer';
import type { SchemaSide } from '../../../engine/schema/types';
import { formatCount, formatQuantity } from '../../../models/formatCount';
import { SIDE_LABELS } from '../../../models/labels';
import type { Evidence, ReplayRun } from '../../../models/replay';
import { getSideStatus } from './getSideStatus';

/** `errorIndex` is an index into `Evidence.errors`. */
export type ErrorItem = {
  kind: 'error';
  errorIndex: number;
  isFirst: boolean;
  isMarkedNew: boolean;
};

export type EvidenceItem = { key: string } & (
  | { kind: 'heading'; title: string }
  | { kind: 'noErrors'; side: SchemaSide }
  | ErrorItem
  | { kind: 'branchStatus' }
  | { kind: 'branch'; side: SchemaSide; branch: OtherBranch; isFirst: boolean; isLast: boolean }
  | { kind: 'omitted'; message: string }
);

/** `branches` is null until they have loaded. */
type Expansion = { errorIndex: number; branches: OtherBranch[] | null };

const STATUS_LABELS = { failsClosed: 'fails closed', unrouted: 'no match' };

function listBranchItems(side: SchemaSide, { errorIndex, branches }: Expansion): EvidenceItem[] {
  if (branches === null) {
    return [{ key: `branchStatus-${errorIndex}`, kind: 'branchStatus' }];
  }
  return branches.map((branch, index) => ({
    key: `branch-${errorIndex}-${index}`,
    kind: 'branch',
    side,
    branch,
    isFirst: index === 0,
    isLast: index === branches.length - 1,
  }));
}

function formatErrorCounts(errorCount: number, newErrorCount: number | undefined): string {
  const total = formatQuantity(errorCount, 'error');
  if (newErrorCount === undefined) {
    return total;
  }
  return `${total}, ${newErrorCount === 0 ? 'none' : formatCount(newErrorCount)} new`;
}

/** Flattens both sides into the rows of one virtualized list, starting with a side that fails. */
export function listEvidenceItems(
  evidence: Evidence,
  run: ReplayRun,
  expansion: Expansion | null,
): EvidenceItem[] {
  const { errors, omittedErrorCounts, newErrorCount } = evidence;
  // Every error of a regression is new, so the mark would tell nothing there.
  const marksNewErrors =
    errors.some(({ side }) => side === 'baseline') &&
    getSideStatus(run, evidence, 'baseline') === 'validated';

  function listSideItems(side: SchemaSide): EvidenceItem[] {
    const errorIndices = errors.flatMap((error, index) => (error.side === side ? [index] : []));
    if (errorIndices.length === 0) {
      return [
        { key: side, kind: 'heading', title: SIDE_LABELS[side] },
        { key: `noErrors-${side}`, kind: 'noErrors', side },
      ];
    }
    const sideStatus = getSideStatus(run, evidence, side);
    const omittedCount = omittedErrorCounts[side];
    const newCount = marksNewErrors && side === 'candidate' ? newErrorCount : undefined;
    const status =
      sideStatus === 'validated'
        ? formatErrorCounts(errorIndices.length + omittedCount, newCount)
        : STATUS_LABELS[sideStatus];
    const items: EvidenceItem[] = [
      { key: side, kind: 'heading', title: `${SIDE_LABELS[side]} · ${status}` },
    ];
    for (const errorIndex of errorIndices) {
      const isFirst = errorIndex === errorIndices[0];
      const isMarkedNew = marksNewErrors && errors[errorIndex].isNew === true;
      items.push({ key: `error-${errorIndex}`, kind: 'error', errorIndex, isFirst, isMarkedNew });
      if (errorIndex === expansion?.errorIndex) {
        listBranchItems(side, expansion).forEach(item => items.push(item));
      }
    }
    if (omittedCount > 0) {
      const message =
        sideStatus === 'failsClosed'
          ? `Schema Bay lists ${formatQuantity(omittedCount, 'more problem')}.`
          : `${formatQuantity(omittedCount, 'more error')} omitted. A replay keeps up to ${MAX_ERRORS_PER_SIDE} on each side.`;
      items.push({ key: `omitted-${side}`, kind: 'omitted', message });
    }
    return items;
  }

  const isRecovered = errors.length > 0 && errors.every(({ side }) => side === 'baseline');
  const sides: SchemaSide[] = isRecovered ? ['baseline', 'candidate'] : ['candidate', 'baseline'];
  return sides.flatMap(listSideItems);
}
