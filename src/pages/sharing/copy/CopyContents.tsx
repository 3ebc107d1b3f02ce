import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../Components/layout/Card';
import { ListRow } from '../../../Components/layout/ListRow';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import { Text } from '../../../Components/primitives/Text';
import { formatQuantity } from '../../../models/formatCount';
import { spacing } from '../../../theme/metrics';
import { useProject, useReview } from '../../shared/queries/workspaceHooks';

/** What every copy has, whatever the choices. */
export function CopyContents(): ReactElement {
  const { name } = useProject();
  const acceptanceCount = useReview().acceptances.length;
  return (
    <>
      <SectionHeading title="Always in the copy" />
      <Card>
        <ListRow icon="folder-outline" title={name} subtitle="The project’s name and settings" />
        <ListRow
          icon="code-json"
          title="The baseline and the candidate"
          subtitle="Whole, with their examples and defaults. An inferred schema has names from payloads"
        />
        {acceptanceCount > 0 && (
          <ListRow icon="check" title={formatQuantity(acceptanceCount, 'accepted change')} />
        )}
      </Card>
      <Text variant="caption" color="textSecondary" style={styles.note}>
        A copy has no snapshots, patch history or replays. Use Save package for a backup.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.xs, paddingTop: spacing.md },
});
