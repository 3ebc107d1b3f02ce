import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '../../../Components/controls/LinkButton';
import { formatBytes } from '../../../Components/formatters/formatBytes';
import { Card } from '../../../Components/layout/Card';
import { Tag } from '../../../Components/primitives/Tag';
import { Text } from '../../../Components/primitives/Text';
import { formatCount } from '../../../models/formatCount';
import { LIMITS } from '../../../models/limits';
import type { SkipGroup, SkipReason } from '../../../models/skippedItems';
import { spacing } from '../../../theme/metrics';
import type { CapturePurpose } from './CapturePurpose';

const COLLAPSED_ITEM_COUNT = 3;

const REASON_TEXTS: Record<SkipReason, { title: string; advice?: string }> = {
  payloadTooLarge: {
    title: `Over the ${formatBytes(LIMITS.documentBytes)} limit for a payload`,
    advice: 'If it holds an array, “Import a capture” can split it.',
  },
  captureTooLarge: {
    title: `Over the ${formatBytes(LIMITS.captureBytes)} limit for a capture`,
    advice: 'Split it into smaller files. The limit applies uncompressed.',
  },
  projectFull: {
    title: `Over the limit of ${formatCount(LIMITS.payloadCount)} payloads`,
    advice: 'Delete some payloads, or import these into another project.',
  },
  notUtf8: { title: 'Not UTF-8 text', advice: 'Save as UTF-8 and import again.' },
  gzipped: {
    title: 'Compressed with gzip',
    advice: 'Scan it as it is, or unpack it to import it.',
  },
  notJsonFile: { title: 'Not a JSON or YAML file' },
  notJsonBody: { title: 'Body is not JSON' },
  formBody: {
    title: 'Form-encoded body',
    advice: 'Only JSON bodies are replayed.',
  },
  noContentStatus: { title: 'The status has no body' },
  noBody: { title: 'No body was recorded' },
  filteredOut: { title: 'Left out by the filters' },
  pointerNotFound: { title: 'Nothing at the envelope pointer' },
  arrayNotFound: { title: 'Does not have the chosen array' },
  empty: { title: 'Has no items' },
  malformed: { title: 'Could not be read' },
};

type SkipGroupRowProps = { group: SkipGroup; purpose: CapturePurpose };

function SkipGroupRow({ group, purpose }: SkipGroupRowProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const { title, advice } = REASON_TEXTS[group.reason];
  const items = isExpanded ? group.items : group.items.slice(0, COLLAPSED_ITEM_COUNT);
  const hiddenCount = group.count - items.length;
  const canExpand = items.length < group.items.length;
  return (
    <View style={[styles.group, canExpand && styles.aboveLink]}>
      <View style={styles.heading}>
        <Text variant="bodyMedium">{title}</Text>
        <Tag label={formatCount(group.count)} />
      </View>
      {advice && purpose === 'import' && (
        <Text variant="caption" color="textSecondary">
          {advice}
        </Text>
      )}
      {items.map(({ name, detail }, index) => (
        <View key={index}>
          <Text variant="code" truncate="middle">
            {name}
          </Text>
          {detail && (
            <Text variant="caption" color="textSecondary">
              {detail}
            </Text>
          )}
        </View>
      ))}
      {canExpand && (
        <LinkButton
          label="Show more"
          accessibilityLabel={`Show more: ${title}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {!canExpand && hiddenCount > 0 && (
        <Text variant="caption" color="textSecondary">
          {`and ${formatCount(hiddenCount)} more`}
        </Text>
      )}
    </View>
  );
}

type SkipGroupListProps = { groups: SkipGroup[]; purpose: CapturePurpose };

/** What is left out, by reason. The advice is about importing. */
export function SkipGroupList({ groups, purpose }: SkipGroupListProps): ReactElement {
  return (
    <Card>
      {groups.map(group => (
        <SkipGroupRow key={group.reason} group={group} purpose={purpose} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xxs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  aboveLink: { paddingBottom: 0 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
});
