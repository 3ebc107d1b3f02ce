import type { ReactElement } from 'react';
import { announceMessage } from '../../../Components/accessibility/announceMessage';
import { joinWithAnd } from '../../../engine/text/joinWithAnd';
import { getStoredReason } from '../../../models/acceptance';
import { formatCount, formatQuantity } from '../../../models/formatCount';
import { SEVERITIES } from '../../../models/severities';
import { acceptChanges } from '../../../store/acceptances/acceptChanges';
import { useSubmitAction } from '../../shared/actions/useSubmitAction';
import { useProjectId } from '../../shared/queries/workspaceHooks';
import { ReviewTextDialog } from '../../shared/review/ReviewTextDialog';
import { formatField } from '../shared/describeChange';
import type { Change } from '../shared/listChanges';

export type AcceptanceDialogProps = { changes: Change[]; onSaved?(): void; onClose(): void };

type DialogTexts = { title: string; message: string; submitLabel: string };

const SEVERITY_WORDS = { breaking: 'breaking', review: 'to review', safe: 'safe' };

function describeSeverities(changes: Change[]): string {
  const parts = SEVERITIES.flatMap(severity => {
    const count = changes.filter(change => change.severity === severity).length;
    return count === 0 ? [] : [`${formatCount(count)} ${SEVERITY_WORDS[severity]}`];
  });
  return joinWithAnd(parts);
}

function getDialogTexts(changes: Change[]): DialogTexts {
  if (changes.length > 1) {
    return {
      title: `Accept ${formatQuantity(changes.length, 'change')}?`,
      message: `${describeSeverities(changes)}.\n\nThe outcome stops counting them and the regressions that they cause. Verdicts stay as they are.`,
      submitLabel: 'Accept',
    };
  }
  const [{ row, state }] = changes;
  const subject = `${formatField(row)}: ${row.message}.`;
  if (state.status === 'accepted') {
    return { title: 'Reason for accepting', message: subject, submitLabel: 'Save' };
  }
  return {
    title: 'Accept this change?',
    message: `${subject}\n\nThe outcome stops counting it and the regressions that it causes. Verdicts stay as they are.`,
    submitLabel: 'Accept',
  };
}

export function AcceptDialog({ changes, onSaved, onClose }: AcceptanceDialogProps): ReactElement {
  const projectId = useProjectId();
  const submitAction = useSubmitAction();
  const isSingle = changes.length === 1;

  function saveAcceptances(typedReason: string): Promise<string | null> {
    // Accepting several without a reason must not erase that of a lapsed acceptance.
    const keepsReasons = !isSingle && typedReason.trim() === '';
    const requests = changes.map(({ row, severity, state }) => ({
      row,
      severity,
      reason: keepsReasons ? getStoredReason(state) : typedReason,
    }));
    return submitAction(acceptChanges({ projectId, changes: requests }), () => {
      announceMessage(`${formatQuantity(changes.length, 'change')} accepted`);
      onSaved?.();
    });
  }

  return (
    <ReviewTextDialog
      {...getDialogTexts(changes)}
      label="Reason (optional)"
      placeholder="Announced in the release notes"
      initialText={isSingle ? getStoredReason(changes[0].state) : ''}
      onSubmit={saveAcceptances}
      onClose={onClose}
    />
  );
}
