import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../Components/layout/Card';
import { ListRow } from '../../../Components/layout/ListRow';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import { Text } from '../../../Components/primitives/Text';
import { getExampleCopyName } from '../../../models/sharing';
import { getPackagedBreaks } from '../../../models/storedScan';
import { spacing } from '../../../theme/metrics';
import {
  useProject,
  useReview,
  useScan,
  useSchemaPairReference,
} from '../../shared/queries/workspaceHooks';

/** What every copy has, whatever the choices. */
export function CopyContents({ hasOnlyExamples }: { hasOnlyExamples: boolean }): ReactElement {
  const { name } = useProject();
  const { acceptances } = useReview();
  const hasScan = getPackagedBreaks(useScan(), useSchemaPairReference()) !== undefined;
  return (
    <>
      <SectionHeading title="Always in the copy" />
      <Card>
        <ListRow
          icon="folder-outline"
          title={hasOnlyExamples ? getExampleCopyName(name) : name}
          subtitle="Its name, with this project’s settings"
        />
        <ListRow
          icon="code-json"
          title="The baseline and the candidate"
          subtitle="Whole, with their examples and defaults. An inferred schema has the payloads’ member names"
        />
        {acceptances.length > 0 && (
          <ListRow icon="check" title="Accepted changes" subtitle="Only those that still apply" />
        )}
        {hasScan && (
          <ListRow
            icon="text-box-search-outline"
            title="The scan’s number of regressions"
            subtitle="Nothing else of the scan, not even its file’s name"
          />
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
