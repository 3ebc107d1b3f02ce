import { useState, type ReactElement } from 'react';
import { Button } from '../../../Components/controls/Button';
import { ButtonRow } from '../../../Components/controls/ButtonRow';
import { Dialog } from '../../../Components/dialogs/Dialog';
import { useCloseThenRun } from '../../../Components/dialogs/useCloseThenRun';
import { ListRow } from '../../../Components/layout/ListRow';
import { Tag } from '../../../Components/primitives/Tag';
import { saveDocuments } from '../../../store/drafts/saveDocuments';
import type { UnsavedDocument } from '../../../store/drafts/unsavedDocuments';
import { useAppDispatch } from '../../../store/hooks';
import { showDetail, showProject, showSchema } from '../../../store/state/navigationSlice';
import { settleAction } from '../actions/settleAction';
import { showFailureToast } from '../actions/showFailureToast';
import { useDraftPromptState, type DraftPrompt } from './DraftPromptProvider';

/** Keeps "Continue without saving" on one line. */
const MIN_BUTTON_WIDTH = 220;

type OpenPromptProps = { prompt: DraftPrompt; onClose(): void };

function OpenPrompt({ prompt, onClose }: OpenPromptProps): ReactElement {
  const { projectId, actionName, documents, runAction } = prompt;
  const dispatch = useAppDispatch();
  const closeThenRun = useCloseThenRun(onClose);
  // A second tap's save ends as `cancelled` while the first one still runs.
  const [runningSaveCount, setRunningSaveCount] = useState(0);
  const isSaving = runningSaveCount > 0;

  async function saveAndContinue(): Promise<void> {
    setRunningSaveCount(count => count + 1);
    const result = await settleAction(dispatch, saveDocuments({ projectId, documents }));
    setRunningSaveCount(count => count - 1);
    if (result.ok) {
      closeThenRun(runAction);
    } else if (result.failure.code !== 'cancelled') {
      closeThenRun(() => showFailureToast(result.failure));
    }
  }

  function showEditor(document: UnsavedDocument): void {
    dispatch(
      showProject({ projectId, section: document.kind === 'schema' ? 'schemas' : 'corpus' }),
    );
    dispatch(
      document.kind === 'schema'
        ? showSchema({ side: document.side })
        : showDetail({ kind: 'payloadEditor', payloadId: document.payloadId }),
    );
  }

  return (
    <Dialog
      title="Save your changes first?"
      message={`${actionName} uses only saved text.`}
      contentLayout="rows"
      isDismissible={!isSaving}
      onClose={onClose}
      footer={
        <ButtonRow minButtonWidth={MIN_BUTTON_WIDTH}>
          <Button label="Save and continue" isDisabled={isSaving} onPress={saveAndContinue} />
          <Button
            variant="secondary"
            label="Continue without saving"
            isDisabled={isSaving}
            onPress={() => closeThenRun(runAction)}
          />
          <Button variant="secondary" label="Cancel" isDisabled={isSaving} onPress={onClose} />
        </ButtonRow>
      }
    >
      {documents.map(document => (
        <ListRow
          key={document.draftKey}
          hasChevron
          accessibilityLabel={`${document.name}, unsaved`}
          icon={document.kind === 'schema' ? 'code-json' : 'file-outline'}
          title={document.name}
          truncate="middle"
          trailing={<Tag label="Unsaved" tone="accent" />}
          isDisabled={isSaving}
          onPress={() => closeThenRun(() => showEditor(document))}
        />
      ))}
    </Dialog>
  );
}

/** Names the drafts that a waiting action would leave out, and offers to save them. */
export function DraftPromptDialog(): ReactElement | null {
  const [prompt, setPrompt] = useDraftPromptState();
  return prompt && <OpenPrompt prompt={prompt} onClose={() => setPrompt(null)} />;
}
