import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../Components/accessibility/useAnnouncement';
import { Button } from '../../../Components/controls/Button';
import { IconButton } from '../../../Components/controls/IconButton';
import { Card } from '../../../Components/layout/Card';
import { Row } from '../../../Components/layout/Row';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import { Icon } from '../../../Components/primitives/Icon';
import { Text } from '../../../Components/primitives/Text';
import { formatQuantity } from '../../../models/formatCount';
import type { ReplayFilter } from '../../../models/replay';
import { spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { useDraftStep } from '../../patches/recipe/useDraftStep';
import { CauseText } from './CauseText';
import { useSetFilter } from './useSetFilter';

type PayloadFilterCardProps = { filter: Extract<ReplayFilter, { kind: 'payloads' }> };

/** Names the cause, the change or the body whose payloads the matrix shows. */
export function PayloadFilterCard({ filter }: PayloadFilterCardProps): ReactElement {
  const { isSplit } = useLayout();
  const setFilter = useSetFilter();
  const { startDraft, dialog } = useDraftStep();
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
              label="Draft a step"
              accessibilityLabel="Draft a step for this cause"
              onPress={() => startDraft({ kind: 'cause', cause })}
            />
          </View>
        )}
      </Card>
      {dialog}
    </>
  );
}

const styles = StyleSheet.create({ action: { padding: spacing.md } });
