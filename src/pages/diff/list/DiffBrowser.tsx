import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SegmentedControl } from '../../../Components/controls/SegmentedControl';
import { DeferredMount } from '../../../Components/layout/DeferredMount';
import type { FormattedDiff } from '../../../engine/diff/rows/types';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  clearDiffFilters,
  type DiffView,
  selectDiffView,
  setDiffView,
} from '../../../store/state/diffSlice';
import { closeDetails } from '../../../store/state/navigationSlice';
import { spacing } from '../../../theme/metrics';
import { LapsedAcceptancesBanner } from '../acceptance/LapsedAcceptancesBanner';
import { UnusedAcceptancesBanner } from '../acceptance/UnusedAcceptancesBanner';
import { ImpactBanner } from '../shared/ImpactBanner';
import { useObservedDiff } from '../shared/useObservedDiff';
import { ChangesView } from './ChangesView';
import { OperationFaultBanner } from './OperationFaultBanner';
import { OperationsView } from './OperationsView';

const VIEW_SEGMENTS = [
  { value: 'changes', label: 'Changes' },
  { value: 'operations', label: 'Operations' },
] as const;

type DiffBrowserProps = { diff: FormattedDiff; diffKey: string };

/** The changes of a diff, or in an API project its operations. */
export function DiffBrowser({ diff, diffKey }: DiffBrowserProps): ReactElement {
  const dispatch = useAppDispatch();
  const view = useAppSelector(selectDiffView);
  const observedDiff = useObservedDiff(diff);
  const { operations, impact } = observedDiff;
  const showsOperations = operations !== null && view === 'operations';

  function showView(nextView: DiffView): void {
    dispatch(closeDetails());
    dispatch(setDiffView(nextView));
  }

  function showFaults(): void {
    dispatch(clearDiffFilters());
    showView('operations');
  }

  const header = (
    <>
      {operations !== null && (
        <SegmentedControl
          label="View the diff by"
          segments={VIEW_SEGMENTS}
          selectedValue={view}
          onSelect={showView}
        />
      )}
      <ImpactBanner failClosedSides={diff.failClosedSides} impact={impact} />
      {operations !== null && !showsOperations && (
        <OperationFaultBanner operations={operations} onShow={showFaults} />
      )}
      {!showsOperations && <LapsedAcceptancesBanner changes={observedDiff.changes} />}
      <UnusedAcceptancesBanner diff={diff} style={styles.banner} />
    </>
  );
  return (
    <DeferredMount>
      {showsOperations ? (
        <OperationsView diff={observedDiff} diffKey={diffKey} header={header} />
      ) : (
        <ChangesView diff={observedDiff} diffKey={diffKey} header={header} />
      )}
    </DeferredMount>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.sm } });
