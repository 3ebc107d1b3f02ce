import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../Components/controls/Button';
import { Text } from '../../../Components/primitives/Text';
import { CauseText } from '../../../Components/verdicts/CauseText';
import type { ReplayFilter } from '../../../models/replay';
import { spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { useDraftStep } from '../../patches/recipe/useDraftStep';
import { LinkedFilterCard } from '../../shared/payloadList/LinkedFilterCard';
import { useSetFilter } from './useSetFilter';

type PayloadFilterCardProps = { filter: Extract<ReplayFilter, { kind: 'payloads' }> };

/** Names the cause, the change or the body whose payloads the matrix shows. */
export function PayloadFilterCard({ filter }: PayloadFilterCardProps): ReactElement {
  const { isSplit } = useLayout();
  const setFilter = useSetFilter();
  const { startDraft, dialog } = useDraftStep();
  const { label, payloadIds, cause } = filter;
  const draftButton = cause && (
    <View style={styles.action}>
      <Button
        variant={isSplit ? 'secondary' : 'primary'}
        icon="auto-fix"
        label="Draft a step"
        accessibilityLabel="Draft a step for this cause"
        onPress={() => startDraft({ kind: 'cause', cause })}
      />
    </View>
  );
  return (
    <>
      <LinkedFilterCard
        payloadCount={payloadIds.length}
        footer={draftButton}
        onClear={() => setFilter({ kind: 'all' })}
      >
        {cause ? <CauseText cause={cause} /> : <Text variant="caption">{label}</Text>}
      </LinkedFilterCard>
      {dialog}
    </>
  );
}

const styles = StyleSheet.create({ action: { padding: spacing.md } });
