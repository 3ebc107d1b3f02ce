import type { ComponentProps, ReactElement } from 'react';
import { ConfirmDialog } from '../../../Components/dialogs/ConfirmDialog';
import { Banner } from '../../../Components/feedback/Banner';
import { getOutcomeTag } from '../../../Components/verdicts/outcomeAppearance';
import { formatOutcomeDetails } from '../../../models/outcome';
import type { Project } from '../../../models/project';
import { useAppSelector } from '../../../store/hooks';
import { selectHasSchemaDraft } from '../../../store/schemas/schemaSelectors';
import { useProject } from '../queries/workspaceHooks';

type PromotionDialogProps = { onConfirm(): void; onClose(): void };

/** Null when a current replay leaves nothing to decide. */
function describeOpenFindings({
  outcome,
  replayStale,
}: Project): ComponentProps<typeof Banner> | null {
  if (outcome === null || replayStale) {
    return {
      tone: 'warning',
      icon: 'clock-alert-outline',
      title:
        outcome === null ? 'This candidate has not been replayed.' : 'The last replay is stale.',
      message: 'To see what the candidate would break, cancel and replay first.',
    };
  }
  if (outcome.kind === 'compatible') {
    return null;
  }
  const { tone, icon } = getOutcomeTag(outcome);
  const prefix = outcome.kind === 'not_checked' ? '' : 'Still open: ';
  return {
    tone,
    icon,
    title: `${prefix}${outcome.headline}.`,
    message: formatOutcomeDetails(outcome.details.filter(({ topic }) => topic !== 'coverage')),
  };
}

export function PromotionDialog(handlers: PromotionDialogProps): ReactElement {
  const openFindings = describeOpenFindings(useProject());
  const hasBaselineDraft = useAppSelector(state => selectHasSchemaDraft(state, 'baseline'));
  return (
    <ConfirmDialog
      title="Make the candidate the baseline?"
      message="The saved candidate replaces the baseline, and the accepted changes and the note are cleared. A snapshot keeps all of it first."
      confirmLabel="Make baseline"
      isDestructive={hasBaselineDraft}
      {...handlers}
    >
      {openFindings && <Banner {...openFindings} />}
      {hasBaselineDraft && (
        <Banner
          tone="warning"
          icon="alert-outline"
          title="Unsaved edits will be discarded."
          message="To keep your edits to the baseline in the snapshot, cancel and save them first."
        />
      )}
    </ConfirmDialog>
  );
}
