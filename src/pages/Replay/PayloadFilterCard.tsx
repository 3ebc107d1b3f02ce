import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../Components/Button';
import { Card } from '../../Components/Card';
import { useAnnouncement } from '../../Components/hooks/useAnnouncement';
import { Icon } from '../../Components/Icon';
import { IconButton } from '../../Components/IconButton';
import { Row } from '../../Components/Row';
import { SectionHeading } from '../../Components/SectionHeading';
import { Text } from '../../Components/Text';
import { formatQuantity } from '../../models/formatCount';
import type { ReplayFilter } from '../../models/replay';
import { spacing } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { useDraftPatch } from '../PatchEditor/useDraftPatch';
import { CauseText } from './CauseText';
import { useSetFilter } from './useSetFilter';

type PayloadFilterCardProps = { filter: Extract<ReplayFilter, { kind: 'payloads' }> };

/** Names the cause or the schema change whose payloads the matrix shows. */
export function PayloadFilterCard({ filter }: PayloadFilterCardProps): ReactElement {
  const { isSplit } = useLayout();
  const setFilter = useSetFilter();
  const { draftFromCause, dialog } = useDraftPatch();
  const { label, payloadIds, cause } = filter;
  const title = `Filtered to ${formatQuantity(payloadIds.length, 'payload')}`;
  useAnnouncement(title);
  return (
    <>
      <SectionHeading title={title} />
      <Card>
        <Row
          isSelected
          accessory={
            <IconButton
              icon="close"
              label="Clear filter"
              onPress={() => setFilter({ kind: 'all' })}
            />
          }
        >
          <Icon name="filter-variant" color="accent" />
          {cause ? <CauseText cause={cause} /> : <Text variant="caption">{label}</Text>}
        </Row>
        {cause && (
          <View style={styles.action}>
            <Button
              variant={isSplit ? 'secondary' : 'primary'}
              icon="auto-fix"
              label="Draft a patch"
              accessibilityLabel="Draft a patch for this cause"
              onPress={() => draftFromCause(cause)}
            />
          </View>
        )}
      </Card>
      {dialog}
    </>
  );
}

const styles = StyleSheet.create({ action: { padding: spacing.md } });
