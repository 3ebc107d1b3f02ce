import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../Components/feedback/Banner';
import type { ComparedOperation } from '../../../engine/diff/rows/types';
import { formatQuantity } from '../../../models/formatCount';
import { useAppDispatch } from '../../../store/hooks';
import { clearDiffFilters, setDiffView } from '../../../store/state/diffSlice';
import { spacing } from '../../../theme/metrics';

/** Renders nothing unless an operation fails closed. */
export function OperationFaultBanner({
  operations,
}: {
  operations: ComparedOperation[];
}): ReactElement | null {
  const dispatch = useAppDispatch();
  const faultCount = operations.filter(operation => operation.fault !== null).length;
  if (faultCount === 0) {
    return null;
  }

  function showOperations(): void {
    dispatch(clearDiffFilters());
    dispatch(setDiffView('operations'));
  }

  return (
    <Banner
      tone="warning"
      icon="shield-alert-outline"
      title={`${formatQuantity(faultCount, 'operation fails', 'operations fail')} closed.`}
      message={`${faultCount === 1 ? 'Its' : 'Their'} payloads are not checked, and changes may be missing.`}
      action={{ label: 'Show', onPress: showOperations }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.sm } });
