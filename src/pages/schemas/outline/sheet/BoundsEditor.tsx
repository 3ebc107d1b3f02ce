import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextField } from '../../../../Components/controls/TextField';
import { Icon } from '../../../../Components/primitives/Icon';
import { Text } from '../../../../Components/primitives/Text';
import { Touchable } from '../../../../Components/primitives/Touchable';
import { findLimitProblem } from '../../../../engine/outline/editing/findSettingProblems';
import type { BoundSetting } from '../../../../engine/outline/editing/types';
import { BOUND_SIDES, type BoundSide, type Measure } from '../../../../engine/outline/findBounds';
import { spacing } from '../../../../theme/metrics';
import { useLayout } from '../../../../theme/useLayout';
import type { SettingsForm } from './useSettingsForm';

const LABELS: Record<Measure, Record<BoundSide, string>> = {
  number: { lower: 'Minimum', upper: 'Maximum' },
  string: { lower: 'Minimum length', upper: 'Maximum length' },
  array: { lower: 'Minimum items', upper: 'Maximum items' },
  object: { lower: 'Minimum fields', upper: 'Maximum fields' },
};

/** Inclusive, then exclusive. */
const SYMBOLS: Record<BoundSide, [string, string]> = { lower: ['≥', '>'], upper: ['≤', '<'] };

export function BoundsEditor({
  form,
  measure,
}: {
  form: SettingsForm;
  measure: Measure;
}): ReactElement {
  const { hasLargeText } = useLayout();
  const { bounds } = form.settings;

  function renderField(side: BoundSide): ReactElement {
    const label = LABELS[measure][side];
    const { limitText = '', isExclusive = false } = bounds[measure][side] ?? {};
    const setBound = (bound: BoundSetting): void =>
      form.changeSettings({
        bounds: {
          ...bounds,
          [measure]: { ...bounds[measure], [side]: bound.limitText === '' ? null : bound },
        },
      });
    const exclusiveSwitch = measure === 'number' && limitText !== '' && (
      <Touchable
        role="switch"
        aria-label={`${label} is exclusive`}
        aria-checked={isExclusive}
        onPress={() => setBound({ limitText, isExclusive: !isExclusive })}
        style={styles.symbol}
      >
        <Text variant="codeLarge" color="accent">
          {SYMBOLS[side][Number(isExclusive)]}
        </Text>
        <Icon name="unfold-more-horizontal" size={16} />
      </Touchable>
    );
    return (
      <View key={side} style={!hasLargeText && styles.column}>
        <TextField
          isMonospace
          label={label}
          placeholder="none"
          // A numeric keypad lacks the minus sign or the exponent.
          keyboardType={measure === 'number' ? 'numbers-and-punctuation' : 'number-pad'}
          value={limitText}
          error={form.showsProblems ? findLimitProblem(bounds, measure, side) : null}
          leading={exclusiveSwitch}
          onChangeText={text => setBound({ limitText: text.trim(), isExclusive })}
        />
      </View>
    );
  }

  return (
    <View style={[styles.fields, !hasLargeText && styles.row]}>{BOUND_SIDES.map(renderField)}</View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  symbol: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -spacing.md,
    marginRight: -spacing.xs,
  },
});
