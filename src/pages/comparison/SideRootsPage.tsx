import { useState, type ReactElement } from 'react';
import type { Role, SchemaSide } from '../../engine/schema/types';
import { SIDE_LABELS } from '../../models/labels';
import { chooseSideFiles, chooseSideRoots } from '../../store/comparison/chooseSide';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectComparison, setComparedRole } from '../../store/state/comparisonSlice';
import { showComparisonStep } from '../../store/state/navigationSlice';
import type { PendingImport } from '../../store/state/schemaImportTypes';
import { RootPicker } from '../schemas/import/RootPicker';
import { useRunAction } from '../shared/actions/useRunAction';
import { ScreenFrame } from '../shared/frames/ScreenFrame';

export function SideRootsPage({ side }: { side: SchemaSide }): ReactElement {
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const comparedSide = useAppSelector(state => selectComparison(state).sides[side]);
  const currentRole = useAppSelector(state => selectComparison(state).role);
  const [selectedNames, setSelectedNames] = useState(comparedSide?.rootChoice?.selectedNames ?? []);
  const rootChoice = comparedSide?.rootChoice && { ...comparedSide.rootChoice, selectedNames };

  async function confirmRoots(role: Role | undefined): Promise<void> {
    if (rootChoice && (await runAction(chooseSideRoots({ side, rootChoice }))).ok) {
      dispatch(setComparedRole(role ?? currentRole));
      dispatch(showComparisonStep(null));
    }
  }

  async function addFiles(baseImport: PendingImport): Promise<void> {
    const result = await runAction(chooseSideFiles({ side, baseImport }));
    // Among several files, the whole API is chosen by its file's name.
    if (result.ok && selectedNames.length === 0) {
      setSelectedNames(result.value.rootChoice?.selectedNames ?? []);
    }
  }

  return (
    <ScreenFrame title={SIDE_LABELS[side]} subtitle={comparedSide?.origin.fileName}>
      {rootChoice && (
        <RootPicker
          choice={rootChoice}
          initialRole={currentRole}
          confirmLabel={`Use as ${side}`}
          onSelect={setSelectedNames}
          onConfirm={(_source, role) => confirmRoots(role)}
          onAddFiles={() => addFiles(rootChoice.pendingImport)}
        />
      )}
    </ScreenFrame>
  );
}
