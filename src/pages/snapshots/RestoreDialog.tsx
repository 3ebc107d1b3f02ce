import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { ConfirmDialog } from '../../Components/dialogs/ConfirmDialog';
import { Banner } from '../../Components/feedback/Banner';
import type { DraftKey } from '../../models/editorDraft';
import { formatQuantity } from '../../models/formatCount';
import { SCHEMA_SIDES } from '../../models/schema';
import type { Snapshot } from '../../models/snapshot';
import { useAppSelector } from '../../store/hooks';
import { BACKUP_LABEL, selectReplacedDraftKeys } from '../../store/snapshots/restoreSnapshot';
import { useProjectId } from '../shared/queries/workspaceHooks';

export type RestoreRequest = { snapshot: Snapshot; replaysAfterwards: boolean };

type RestoreDialogProps = RestoreRequest & {
  /** A snapshot that equals the current state. */
  existingBackup: Snapshot | undefined;
  onConfirm(): void;
  onClose(): void;
};

/** For example "the candidate and 2 payloads". */
function describeDrafts(draftKeys: DraftKey[]): string {
  const sides = SCHEMA_SIDES.filter(side => draftKeys.includes(`schema:${side}`));
  const payloadCount = draftKeys.length - sides.length;
  return [
    ...sides.map(side => `the ${side}`),
    ...(payloadCount > 0 ? [formatQuantity(payloadCount, 'payload')] : []),
  ].join(' and ');
}

export function RestoreDialog({
  snapshot,
  replaysAfterwards,
  existingBackup,
  ...handlers
}: RestoreDialogProps): ReactElement {
  const projectId = useProjectId();
  const draftKeys = useAppSelector(
    state => selectReplacedDraftKeys(state, projectId),
    shallowEqual,
  );

  const backupMessage = existingBackup
    ? `The current state is already kept as “${existingBackup.label}”.`
    : `The current state is kept as a “${BACKUP_LABEL}” snapshot.`;
  return (
    <ConfirmDialog
      title={`Restore “${snapshot.label}”?`}
      message={`This replaces both schemas, their settings, the corpus, the accepted changes and the note. ${backupMessage}`}
      confirmLabel={replaysAfterwards ? 'Restore & replay' : 'Restore'}
      isDestructive={draftKeys.length > 0}
      {...handlers}
    >
      {draftKeys.length > 0 && (
        <Banner
          tone="warning"
          icon="alert-outline"
          title="Unsaved edits will be discarded."
          message={`To keep your edits to ${describeDrafts(draftKeys)}, cancel and save them first.`}
        />
      )}
    </ConfirmDialog>
  );
}
