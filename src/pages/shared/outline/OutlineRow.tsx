import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../../Components/layout/ListRow';
import { OperationRow } from '../../../Components/operations/OperationRow';
import { Icon } from '../../../Components/primitives/Icon';
import { Text } from '../../../Components/primitives/Text';
import { clipText } from '../../../engine/text/clipText';
import { spacing } from '../../../theme/metrics';
import { TONES } from '../../../theme/tones';
import type { OutlineItem } from './listOutlineGroups';

type OutlineRowProps = {
  item: OutlineItem;
  selectedPointer?: string;
  onOpen(pointer: string): void;
};

const MAX_SUMMARY_LENGTH = 120;

/** An operation that fails closed opens at the cause. */
export function OutlineRow({ item, selectedPointer, onOpen }: OutlineRowProps): ReactElement {
  const pointer = ('fault' in item ? item.fault?.pointer : undefined) ?? item.pointer;
  const rowProps = { isSelected: pointer === selectedPointer, onPress: () => onOpen(pointer) };
  if (!('method' in item)) {
    return (
      <ListRow
        hasChevron
        accessibilityLabel={item.name}
        title={item.name}
        titleVariant="code"
        truncate="middle"
        {...rowProps}
      />
    );
  }
  const { summary, isDeprecated, fault } = item;
  const subtitle = [isDeprecated && 'Deprecated', summary && clipText(summary, MAX_SUMMARY_LENGTH)]
    .filter(Boolean)
    .join(' · ');
  const faultText = fault && `Fails closed at “${fault.keyword}”: ${fault.reason}`;
  return (
    <OperationRow
      operation={item}
      subtitle={subtitle}
      accessibilityHint={faultText ?? undefined}
      {...rowProps}
    >
      {faultText && (
        <View style={styles.fault}>
          <Icon name="shield-alert-outline" size={16} color={TONES.warning.foreground} />
          <Text variant="caption" color={TONES.warning.foreground} style={styles.faultText}>
            {faultText}
          </Text>
        </View>
      )}
    </OperationRow>
  );
}

const styles = StyleSheet.create({
  fault: { flexDirection: 'row', gap: spacing.xs },
  faultText: { flex: 1 },
});
