import { useState } from 'react';
import { ConfirmDialog } from '../../../Components/dialogs/ConfirmDialog';
import { showToast } from '../../../Components/feedback/Toast';
import type { ScanSummary } from '../../../models/scan';
import { discardScan } from '../../../store/scanResults/discardScan';
import type { PageAction } from '../../shared/actions/PageAction';
import { useRunAction } from '../../shared/actions/useRunAction';
import { useGoBack } from '../../shared/frames/useGoBack';
import { useProjectId } from '../../shared/queries/workspaceHooks';
import { describeLostBreaks } from '../describeScan';

export function useDiscardScan(summary: ScanSummary): PageAction {
  const runAction = useRunAction();
  const closePage = useGoBack();
  const projectId = useProjectId();
  const [isAsking, setIsAsking] = useState(false);

  async function discardAndClose(): Promise<void> {
    if ((await runAction(discardScan({ projectId }))).ok) {
      showToast('Discarded the scan');
      closePage();
    }
  }

  return {
    start: () => setIsAsking(true),
    dialog: isAsking && (
      <ConfirmDialog
        isDestructive
        title="Discard this scan?"
        message={
          describeLostBreaks(summary) ??
          'The outcome will rest on the corpus and the schema changes alone.'
        }
        confirmLabel="Discard"
        onConfirm={discardAndClose}
        onClose={() => setIsAsking(false)}
      />
    ),
  };
}
