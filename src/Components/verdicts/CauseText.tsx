import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Cause } from '../../engine/causes/types';
import { formatPointerLabel } from '../../models/labels';
import { Text } from '../primitives/Text';

const MAX_MESSAGE_LINE_COUNT = 2;

export function CauseText({ cause }: { cause: Cause }): ReactElement {
  return (
    <View style={styles.texts}>
      <Text variant="code" truncate="middle">
        {formatPointerLabel(cause.instancePattern)}
      </Text>
      <Text variant="caption" color="textSecondary" numberOfLines={MAX_MESSAGE_LINE_COUNT}>
        {cause.message}
      </Text>
      {cause.routeLabel !== undefined && (
        <Text variant="caption" color="textSecondary" truncate="middle">
          {cause.routeLabel}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
