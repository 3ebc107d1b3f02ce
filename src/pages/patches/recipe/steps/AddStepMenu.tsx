import type { ReactElement } from 'react';
import { ActionMenu } from '../../../../Components/dialogs/ActionMenu';
import { useAppDispatch } from '../../../../store/hooks';
import { showDetail } from '../../../../store/state/navigationSlice';
import { STEP_APPEARANCE, STEP_KINDS } from '../describeStep';

export function AddStepMenu({ onClose }: { onClose(): void }): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <ActionMenu
      title="Add a step"
      items={STEP_KINDS.map(stepKind => ({
        ...STEP_APPEARANCE[stepKind],
        onPress: () => dispatch(showDetail({ kind: 'recipeStep', stepIndex: null, stepKind })),
      }))}
      onClose={onClose}
    />
  );
}
