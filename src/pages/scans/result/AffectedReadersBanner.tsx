import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../Components/feedback/Banner';
import { formatQuantity } from '../../../models/formatCount';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectCurrentScan } from '../../../store/scanResults/scanSelectors';
import { showLinkedSection } from '../../../store/state/navigationSlice';
import { spacing } from '../../../theme/metrics';

/** Says what no verdict can: a stable response can still carry a field that its readers lose. */
export function AffectedReadersBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const changes = useAppSelector(selectCurrentScan)?.changes ?? [];
  // One payload can count for several changes, so the counts cannot be added.
  const affectedCount = changes
    .filter(change => change.affectsReaders)
    .reduce((count, change) => Math.max(count, change.outgoingAffectedCount), 0);
  if (affectedCount === 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="alert-outline"
      title={`A breaking change affects at least ${formatQuantity(affectedCount, 'outgoing payload')}.`}
      message="A payload can be stable and still break its readers."
      action={{ label: 'Review the changes', onPress: () => dispatch(showLinkedSection('diff')) }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginTop: spacing.md } });
