import type { ReactElement } from 'react';
import { Card } from '../../../../Components/layout/Card';
import { SectionHeading } from '../../../../Components/layout/SectionHeading';
import type { FormattedDiff } from '../../../../engine/diff/rows/types';
import { useAppDispatch } from '../../../../store/hooks';
import { pushDetail } from '../../../../store/state/navigationSlice';
import { ChangeRow } from '../../../diff/shared/ChangeRow';
import { createChangeTarget } from '../../../diff/shared/changeTargets';
import type { Change } from '../../../diff/shared/listChanges';
import { useDiff } from '../../../diff/shared/useDiff';
import { useObservedDiff } from '../../../diff/shared/useObservedDiff';

/** A field that each branch of a large union declares can have hundreds. */
const MAX_CHANGE_COUNT = 5;

type ChangeRowsProps = { formatted: FormattedDiff; rowIndexes: number[] };

function ChangeRows({ formatted, rowIndexes }: ChangeRowsProps): ReactElement {
  const dispatch = useAppDispatch();
  const diff = useObservedDiff(formatted);
  const changes = diff.changes.filter(change => rowIndexes.includes(change.rowIndex));
  const openChange = (change: Change): unknown =>
    dispatch(pushDetail({ kind: 'change', target: createChangeTarget(change) }));
  const isTruncated = changes.length > MAX_CHANGE_COUNT;
  return (
    <>
      <SectionHeading
        title={
          isTruncated ? `Changes: the first ${MAX_CHANGE_COUNT} of ${changes.length}` : 'Changes'
        }
      />
      <Card>
        {changes.slice(0, MAX_CHANGE_COUNT).map(change => (
          <ChangeRow
            key={change.rowIndex}
            change={change}
            diff={diff}
            isSelected={false}
            onOpen={openChange}
          />
        ))}
      </Card>
    </>
  );
}

/** The rows of the diff that concern a field. */
export function ChangeSection({ rowIndexes }: { rowIndexes: number[] }): ReactElement | null {
  const diff = useDiff();
  return diff.status === 'ready' ? (
    <ChangeRows formatted={diff.value} rowIndexes={rowIndexes} />
  ) : null;
}
