import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../Components/feedback/Banner';
import { formatQuantity } from '../../../models/formatCount';
import { useAppDispatch } from '../../../store/hooks';
import { clearDiffFilters, setDiffFilter } from '../../../store/state/diffSlice';
import { spacing } from '../../../theme/metrics';
import type { Change } from '../shared/listChanges';

/** Renders nothing unless one of `changes` has a lapsed acceptance. */
export function LapsedAcceptancesBanner({ changes }: { changes: Change[] }): ReactElement | null {
  const dispatch = useAppDispatch();
  const lapsedCount = changes.filter(({ state }) => state.status === 'lapsed').length;
  if (lapsedCount === 0) {
    return null;
  }

  function showLapsedChanges(): void {
    dispatch(clearDiffFilters());
    dispatch(setDiffFilter('lapsed'));
  }

  return (
    <Banner
      tone="warning"
      icon="history"
      title={`${formatQuantity(lapsedCount, 'acceptance has', 'acceptances have')} lapsed.`}
      message={`${lapsedCount === 1 ? 'Its change differs' : 'Their changes differ'} from what you accepted.`}
      action={changes.length > 1 ? { label: 'Show', onPress: showLapsedChanges } : undefined}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.sm } });
