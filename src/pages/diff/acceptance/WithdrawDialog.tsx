import type { ReactElement } from 'react';
import { ConfirmDialog } from '../../../Components/dialogs/ConfirmDialog';
import { getStoredReason } from '../../../models/acceptance';
import { formatQuantity } from '../../../models/formatCount';
import type { Change } from '../shared/listChanges';
import type { AcceptanceDialogProps } from './AcceptDialog';
import { useWithdrawAcceptances } from './useWithdrawAcceptances';

function describeWithdrawal(changes: Change[]): string {
  const hasReason = changes.some(({ state }) => getStoredReason(state) !== '');
  if (changes.length > 1) {
    return `The changes count against the outcome${hasReason ? ', and your reasons are deleted' : ''}.`;
  }
  const effect =
    changes[0].state.status === 'lapsed'
      ? 'The change stays open'
      : 'The change counts against the outcome again';
  return `${effect}${hasReason ? ', and your reason is deleted' : ''}.`;
}

export function WithdrawDialog({ changes, onSaved, onClose }: AcceptanceDialogProps): ReactElement {
  const withdrawAcceptances = useWithdrawAcceptances(onSaved);
  const subject =
    changes.length === 1 ? 'the acceptance' : formatQuantity(changes.length, 'acceptance');
  return (
    <ConfirmDialog
      title={`Withdraw ${subject}?`}
      message={describeWithdrawal(changes)}
      confirmLabel="Withdraw"
      isDestructive
      onConfirm={() => withdrawAcceptances(changes.map(({ row }) => row.identity))}
      onClose={onClose}
    />
  );
}
