import { useState, type ReactElement } from 'react';
import type { SchemaSide } from '../../engine/schema/types';
import { SIDE_LABELS } from '../../models/labels';
import { chooseSideFiles, chooseSideRoots } from '../../store/comparison/chooseSide';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectComparison } from '../../store/state/comparisonSlice';
import { showComparisonStep } from '../../store/state/navigationSlice';
import { RootPicker } from '../schemas/import/RootPicker';
import { useRunAction } from '../shared/actions/useRunAction';
import { ScreenFrame } from '../shared/frames/ScreenFrame';

export function SideRootsPage({ side }: { side: SchemaSide }): ReactElement {
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const comparedSide = useAppSelector(state => selectComparison(state).sides[side]);
  const [selectedNames, setSelectedNames] = useState(comparedSide?.rootChoice?.selectedNames ?? []);
  const rootChoice = comparedSide?.rootChoice && { ...comparedSide.rootChoice, selectedNames };

  async function confirmRoots(): Promise<void> {
    if (rootChoice && (await runAction(chooseSideRoots({ side, rootChoice }))).ok) {
      dispatch(showComparisonStep(null));
    }
  }

  return (
    <ScreenFrame title={SIDE_LABELS[side]} subtitle={comparedSide?.origin.fileName}>
      {rootChoice && (
        <RootPicker
          choice={rootChoice}
          confirmLabel={`Use as ${side}`}
          onSelect={setSelectedNames}
          onConfirm={confirmRoots}
          onAddFiles={() =>
            runAction(chooseSideFiles({ side, baseImport: rootChoice.pendingImport }))
          }
        />
      )}
    </ScreenFrame>
  );
}
