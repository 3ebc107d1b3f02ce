import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatShare } from '../../../Components/formatters/formatShare';
import { Tag } from '../../../Components/primitives/Tag';
import { Text } from '../../../Components/primitives/Text';
import type { FieldEntry } from '../../../engine/fields/types';
import type { ColorName } from '../../../theme/colors';
import { spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { PresenceBar } from './PresenceBar';
import { formatFieldPath, formatWrappablePath } from './words/formatFieldPath';
import type { EntryTag } from './words/listEntryTags';
import { summarizeEntry } from './words/summarizeEntry';
import { listTypeShares, type TypeShare } from './words/typeShares';

/** `payloadCount` counts the body's payloads. */
type EntrySummaryProps = { entry: FieldEntry; tags: EntryTag[]; payloadCount: number };

export function getTypeColor({ name }: TypeShare, index: number): ColorName {
  if (name === 'null') {
    return 'switchTrack';
  }
  return index === 0 ? 'accent' : 'stillFailing';
}

export function getEntryLabel({ entry, tags, payloadCount }: EntrySummaryProps): string {
  const share = formatShare(entry.statistics?.payloadCount ?? 0, payloadCount);
  return [
    formatFieldPath(entry.path),
    ...tags.map(tag => tag.label),
    `in ${share} of payloads`,
    summarizeEntry(entry, payloadCount),
  ].join(', ');
}

/** A field's path, tags, presence and values, in three lines. */
export function EntrySummary({ entry, tags, payloadCount }: EntrySummaryProps): ReactElement {
  const { hasLargeText } = useLayout();
  const { statistics } = entry;
  const presentCount = statistics?.payloadCount ?? 0;
  const segments = (statistics ? listTypeShares(statistics) : []).map((share, index) => ({
    weight: share.count,
    color: getTypeColor(share, index),
  }));
  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <View style={styles.names}>
          <Text variant="code" style={[styles.path, hasLargeText && styles.ownLine]}>
            {formatWrappablePath(entry.path)}
          </Text>
          {tags.map(tag => (
            <Tag key={tag.label} {...tag} />
          ))}
        </View>
        <Text variant="caption" color="textSecondary" hasTabularFigures style={styles.share}>
          {formatShare(presentCount, payloadCount)}
        </Text>
      </View>
      <PresenceBar fraction={presentCount / payloadCount} segments={segments} />
      <Text variant="caption" color="textSecondary">
        {summarizeEntry(entry, payloadCount)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: 6 },
  heading: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  names: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  path: { flexGrow: 1, fontSize: 14, paddingVertical: 1 },
  ownLine: { width: '100%' },
  share: { flexShrink: 0, minWidth: 36, paddingBottom: 2, textAlign: 'right' },
});
