import { type ReactElement, useState } from 'react';
import type { Change } from '../shared/listChanges';
import { AcceptDialog } from './AcceptDialog';
import { WithdrawDialog } from './WithdrawDialog';

export type AcceptanceDialogs = {
  /** For one change that is accepted already, it edits the reason. */
  askToAccept(changes: Change[]): void;
  askToWithdraw(changes: Change[]): void;
  dialog: ReactElement | null;
};

type OpenDialog = { kind: 'accept' | 'withdraw'; changes: Change[] };

/** `onSaved` is called once the acceptances are stored. */
export function useAcceptanceDialogs(onSaved?: () => void): AcceptanceDialogs {
  const [openDialog, setOpenDialog] = useState<OpenDialog | null>(null);
  const Dialog = openDialog?.kind === 'accept' ? AcceptDialog : WithdrawDialog;
  return {
    askToAccept: changes => setOpenDialog({ kind: 'accept', changes }),
    askToWithdraw: changes => setOpenDialog({ kind: 'withdraw', changes }),
    dialog: openDialog && (
      <Dialog changes={openDialog.changes} onSaved={onSaved} onClose={() => setOpenDialog(null)} />
    ),
  };
}
