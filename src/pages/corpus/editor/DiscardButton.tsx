import { type ReactElement, useState } from 'react';
import { IconButton } from '../../../Components/controls/IconButton';
import { ConfirmDialog } from '../../../Components/dialogs/ConfirmDialog';
import { quoteName } from '../../../Components/formatters/quoteName';
import type { DraftKey } from '../../../models/editorDraft';
import type { Payload } from '../../../models/payload';
import { discardDrafts } from '../../../store/drafts/discardDrafts';
import { useRunAction } from '../../shared/actions/useRunAction';
import { useGoBack } from '../../shared/frames/useGoBack';
import { useProjectId } from '../../shared/queries/workspaceHooks';

type DiscardButtonProps = { payload: Payload | undefined; draftKey: DraftKey; isDisabled: boolean };

/** Drops the editor's draft. Without a stored `payload` no text remains, so the editor closes. */
export function DiscardButton({ payload, draftKey, isDisabled }: DiscardButtonProps): ReactElement {
  const runAction = useRunAction();
  const closePage = useGoBack();
  const projectId = useProjectId();
  const [isConfirming, setIsConfirming] = useState(false);

  function discardDraft(): void {
    if (payload === undefined) {
      closePage();
    }
    runAction(discardDrafts({ projectId, draftKeys: [draftKey] }));
  }

  return (
    <>
      <IconButton
        icon="restore"
        label="Discard changes"
        isDisabled={isDisabled}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title="Discard unsaved changes?"
          message={
            payload === undefined
              ? 'This payload is not in the corpus, so its text will be lost.'
              : `${quoteName(payload.fileName)} goes back to its saved version.`
          }
          confirmLabel="Discard"
          onConfirm={discardDraft}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
