import { useState } from 'react';
import { NameDialog } from '../../Components/dialogs/NameDialog';
import { useAppDispatch } from '../../store/hooks';
import { createProject } from '../../store/projects/createProject';
import { showProject } from '../../store/state/navigationSlice';
import type { PageAction } from '../shared/actions/PageAction';
import { useSubmitAction } from '../shared/actions/useSubmitAction';

export function useCreateProject(): PageAction {
  const dispatch = useAppDispatch();
  const submitName = useSubmitAction();
  const [isOpen, setIsOpen] = useState(false);
  return {
    start: () => setIsOpen(true),
    dialog: isOpen && (
      <NameDialog
        title="New project"
        message="A project holds one contract: two schemas and the payloads to replay."
        label="Project name"
        placeholder="For example, Orders API"
        submitLabel="Create"
        onSubmit={projectName =>
          submitName(createProject({ projectName }), ({ projectId }) =>
            dispatch(showProject({ projectId })),
          )
        }
        onClose={() => setIsOpen(false)}
      />
    ),
  };
}
