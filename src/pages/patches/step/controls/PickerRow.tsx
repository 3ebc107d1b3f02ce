import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../../Components/controls/IconButton';
import { Row } from '../../../../Components/layout/Row';
import { Text } from '../../../../Components/primitives/Text';
import { spacing } from '../../../../theme/metrics';
import { type LabelStyle, OptionLabel } from '../../../shared/pickers/OptionLabel';

type PickerRowProps = {
  label: string;
  value: string | null;
  valueStyle?: LabelStyle;
  /** Stands out as undecided, unless `isOptional`. */
  placeholder?: string;
  isOptional?: boolean;
  error?: string | null;
  onClear?(): void;
  renderPicker(onClose: () => void): ReactElement;
};

/** A member of a step, and the picker that changes it. */
export function PickerRow({
  label,
  value,
  valueStyle = 'code',
  placeholder = 'Choose',
  isOptional,
  error,
  onClear,
  renderPicker,
}: PickerRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        hasChevron={!onClear}
        accessibilityLabel={`${label}: ${value ?? placeholder}`}
        accessibilityHint={error ?? undefined}
        accessory={
          onClear && (
            <IconButton icon="close" size={20} label={`Clear ${label}`} onPress={onClear} />
          )
        }
        onPress={() => setIsOpen(true)}
      >
        <View style={styles.texts}>
          <View style={styles.line}>
            <Text variant="bodyMedium">{label}</Text>
            {value === null ? (
              <Text
                variant={isOptional ? 'body' : 'bodyStrong'}
                color={isOptional ? 'textSecondary' : 'stillFailing'}
              >
                {placeholder}
              </Text>
            ) : (
              <OptionLabel text={value} labelStyle={valueStyle} />
            )}
          </View>
          {error ? (
            <Text variant="caption" color="regression">
              {error}
            </Text>
          ) : null}
        </View>
      </Row>
      {isOpen && renderPicker(() => setIsOpen(false))}
    </>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: spacing.xxs, paddingVertical: spacing.xxs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
