import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../Components/feedback/Banner';
import type { ComparedOperation } from '../../../engine/diff/rows/types';
import { formatQuantity } from '../../../models/formatCount';
import { spacing } from '../../../theme/metrics';

type OperationFaultBannerProps = { operations: ComparedOperation[]; onShow?(): void };

/** Renders nothing unless an operation fails closed. */
export function OperationFaultBanner({
  operations,
  onShow,
}: OperationFaultBannerProps): ReactElement | null {
  const faultCount = operations.filter(operation => operation.fault !== null).length;
  if (faultCount === 0) {
    return null;
  }

  return (
    <Banner
      tone="warning"
      icon="shield-alert-outline"
      title={`${formatQuantity(faultCount, 'operation fails', 'operations fail')} closed.`}
      message={`${faultCount === 1 ? 'Its' : 'Their'} payloads are not checked, and changes may be missing.`}
      action={onShow && { label: 'Show', onPress: onShow }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.sm } });
