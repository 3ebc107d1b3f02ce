import type { ReactElement, ReactNode } from 'react';
import { Card } from '../../../Components/layout/Card';
import { ChoiceRow } from '../../../Components/layout/ChoiceRow';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectPatchSetup, updatePatchSetup } from '../../../store/state/patchesSlice';

export function PatchOptions({ targetsRow }: { targetsRow: ReactNode }): ReactElement {
  const dispatch = useAppDispatch();
  const { expandsWildcards } = useAppSelector(selectPatchSetup);
  return (
    <Card>
      {targetsRow}
      <ChoiceRow
        role="switch"
        title="Wildcards"
        subtitle="* means every array item"
        isChecked={expandsWildcards}
        onPress={() => dispatch(updatePatchSetup({ expandsWildcards: !expandsWildcards }))}
      />
    </Card>
  );
}
