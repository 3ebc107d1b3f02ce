import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EvidenceError } from '../../engine/replay/types';
import { spacing } from '../../theme/metrics';
import { formatWrappablePointer } from '../formatters/formatLongPointer';
import { Tag } from '../primitives/Tag';
import { Text } from '../primitives/Text';

type ErrorTitleProps = { error: EvidenceError; isMarkedNew?: boolean };

export function ErrorTitle({ error, isMarkedNew = false }: ErrorTitleProps): ReactElement {
  return (
    <View style={styles.title}>
      <View style={styles.location}>
        <Text variant="codeLarge">{formatWrappablePointer(error.instancePointer)}</Text>
        <View style={styles.tags}>
          {isMarkedNew && <Tag tone="danger" label="New" />}
          <Tag label={error.keyword} />
        </View>
      </View>
      <Text>{error.message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, gap: spacing.xs },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, maxWidth: '100%' },
  location: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
