import { useState, type ReactElement } from 'react';
import { ListRow } from '../../../Components/layout/ListRow';
import { saveReviewNote } from '../../../store/acceptances/saveReviewNote';
import { useSubmitAction } from '../../shared/actions/useSubmitAction';
import { useProjectId } from '../../shared/queries/workspaceHooks';
import { ReviewTextDialog } from '../../shared/review/ReviewTextDialog';

export function NoteRow({ note }: { note: string }): ReactElement {
  const projectId = useProjectId();
  const submitText = useSubmitAction();
  const [isEditing, setIsEditing] = useState(false);
  const title = note === '' ? 'Add a note' : 'Edit the note';
  return (
    <>
      <ListRow
        icon="note-edit-outline"
        iconColor="accent"
        title={title}
        titleVariant="bodyStrong"
        titleColor="accent"
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <ReviewTextDialog
          title={title}
          message="It appears in the summary and in both reports."
          label="Note"
          placeholder="What should reviewers know?"
          initialText={note}
          submitLabel="Save"
          onSubmit={text => submitText(saveReviewNote({ projectId, note: text }))}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
