import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatWrappablePointer } from './formatters/formatWrappablePointer';
import { Tag } from './Tag';
import { Text } from './Text';
import type { EvidenceError } from '../engine/replay/types';
import { spacing } from '../theme/metrics';

export function ErrorTitle({ error }: { error: EvidenceError }): ReactElement {
  return (
    <View style={styles.title}>
      <View style={styles.location}>
        <Text variant="codeLarge">{formatWrappablePointer(error.instancePointer)}</Text>
        <Tag label={error.keyword} />
      </View>
      <Text>{error.message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, gap: spacing.xs },
  location: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
