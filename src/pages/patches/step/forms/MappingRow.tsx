import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../../Components/primitives/Icon';
import { Text } from '../../../../Components/primitives/Text';
import { Touchable } from '../../../../Components/primitives/Touchable';
import type { FieldPointer } from '../../../../engine/recipe/types';
import { createStylesHook } from '../../../../theme/createStylesHook';
import { radii, spacing } from '../../../../theme/metrics';
import { useLayout } from '../../../../theme/useLayout';
import { OptionLabel } from '../../../shared/pickers/OptionLabel';
import { formatOccurrences } from '../formatOccurrences';
import type { MappingEntry } from './mappings';

type MappingRowProps = { field: FieldPointer; entry: MappingEntry; onPress(): void };

/** An old value with its count, and the chooser of its new value. */
export function MappingRow({ field, entry, onPress }: MappingRowProps): ReactElement {
  const styles = useStyles();
  const { hasLargeText } = useLayout();
  const { from, to, count, isMerged } = entry;
  const isUndecided = to === null;
  const placeholder = isUndecided ? 'Choose a value' : 'Not mapped';
  const color = isUndecided ? 'stillFailing' : 'textSecondary';

  return (
    <View style={[styles.row, hasLargeText && styles.stacked]}>
      <View style={[styles.texts, !hasLargeText && styles.column]}>
        <OptionLabel text={from} labelStyle="json" />
        <Text variant="caption" color="textSecondary">
          {count === 0 ? 'Not seen' : formatOccurrences(field, count)}
          {isMerged && ' · merged'}
        </Text>
      </View>
      <Icon name={hasLargeText ? 'arrow-down' : 'arrow-right'} size={16} />
      <Touchable
        aria-label={`Map ${from} to: ${to ?? placeholder}`}
        onPress={onPress}
        style={[
          styles.chooser,
          !hasLargeText && styles.wideColumn,
          isUndecided && styles.undecided,
        ]}
      >
        {to ? (
          <OptionLabel text={to} labelStyle="json" />
        ) : (
          <Text variant={isUndecided ? 'bodyStrong' : 'body'} color={color}>
            {placeholder}
          </Text>
        )}
        <Icon name="menu-down" />
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: 10,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  texts: { gap: spacing.xxs },
  column: { flex: 3 },
  wideColumn: { flex: 4 },
  chooser: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
  },
  undecided: { borderColor: colors.stillFailing },
}));
