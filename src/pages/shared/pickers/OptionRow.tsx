import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row } from '../../../Components/layout/Row';
import { Icon } from '../../../Components/primitives/Icon';
import { Text } from '../../../Components/primitives/Text';
import { createStylesHook } from '../../../theme/createStylesHook';
import { spacing } from '../../../theme/metrics';
import { type LabelStyle, OptionLabel } from './OptionLabel';

export type PickerOption = {
  value: string;
  title: string;
  /** Overrides the picker's. */
  labelStyle?: LabelStyle;
  /** Below the title. */
  detail?: string;
  /** At the end of the row. */
  note?: string;
};

type OptionRowProps = {
  option: PickerOption;
  labelStyle: LabelStyle;
  isSelected: boolean;
  onPress(): void;
};

export function OptionRow({
  option,
  labelStyle,
  isSelected,
  onPress,
}: OptionRowProps): ReactElement {
  const styles = useStyles();
  const { title, detail, note } = option;
  return (
    <Row
      accessibilityLabel={title}
      accessibilityHint={[detail, note].filter(Boolean).join(', ')}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.texts}>
        <OptionLabel text={title} labelStyle={labelStyle} />
        {detail ? (
          <Text variant="caption" color="textSecondary" truncate="tail">
            {detail}
          </Text>
        ) : null}
      </View>
      {note ? (
        <Text variant="caption" color="textSecondary" hasTabularFigures>
          {note}
        </Text>
      ) : null}
      {isSelected && <Icon name="check" color="accent" />}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { borderTopWidth: 1, borderTopColor: colors.border },
  texts: { flex: 1, gap: spacing.xxs },
}));
