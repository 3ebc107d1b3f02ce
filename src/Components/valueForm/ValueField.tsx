import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { JsonType } from '../../engine/json/types';
import { spacing } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { Chip, ChipGroup } from '../controls/Chip';
import { TextField } from '../controls/TextField';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import type { ValueForm } from './useValueForm';
import type { ValueEntry } from './valueEntry';

type ValueFieldProps = {
  label: string;
  form: ValueForm;
  autoFocus?: boolean;
  /** Leaves out the choice of the type. */
  isTypeFixed?: boolean;
  /** Called for the keyboard's Done key. */
  onSubmit?(): void;
};

const TYPES: JsonType[] = ['string', 'number', 'boolean', 'null', 'object', 'array'];

/** A longer text does not fit one line of a phone. */
const MAX_SINGLE_LINE_LENGTH = 26;

const MULTILINE_ROW_COUNT = 4;

function getHint({ type, isEscaped }: ValueEntry): string | undefined {
  if (type === 'object' || type === 'array') {
    return 'As JSON.';
  }
  return type === 'string' && isEscaped ? 'With JSON’s escapes, such as \\r and \\".' : undefined;
}

/** Edits one JSON value of any type. */
export function ValueField({
  label,
  form,
  autoFocus,
  isTypeFixed = false,
  onSubmit,
}: ValueFieldProps): ReactElement {
  const { type, texts } = form.entry;
  const text = texts[type];
  const [isChoosingType, setIsChoosingType] = useState(false);
  // Fixed at first, because a native input loses its focus when `multiline` changes.
  const [hasLineBreak] = useState(text.includes('\n'));
  const [isLong] = useState(text.length > MAX_SINGLE_LINE_LENGTH);
  const isTyped = type !== 'boolean' && type !== 'null';
  const isMultiline = isTyped && type !== 'number' && (hasLineBreak || isLong);

  function chooseType(nextType: JsonType): void {
    setIsChoosingType(false);
    form.setType(nextType);
  }

  const typeButton = (
    <Touchable
      aria-label={`Type: ${type}`}
      aria-expanded={isChoosingType}
      onPress={() => setIsChoosingType(!isChoosingType)}
      style={styles.typeButton}
    >
      <Text variant="code" color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {type}
      </Text>
      <Icon name={isChoosingType ? 'menu-up' : 'menu-down'} />
    </Touchable>
  );

  return (
    <View style={styles.field}>
      <TextField
        isMonospace
        label={label}
        hint={getHint(form.entry)}
        error={form.error}
        value={text}
        readOnly={!isTyped}
        autoFocus={autoFocus && isTyped}
        // A numeric keypad lacks the minus sign or the exponent. Android shows its default one.
        keyboardType={type === 'number' ? 'numbers-and-punctuation' : 'default'}
        multiline={isMultiline}
        numberOfLines={isMultiline ? MULTILINE_ROW_COUNT : 1}
        enterKeyHint={hasLineBreak ? 'enter' : 'done'}
        submitBehavior={hasLineBreak ? 'newline' : 'submit'}
        trailing={!isTypeFixed && typeButton}
        onChangeText={form.setText}
        onSubmitEditing={onSubmit}
      />
      {isChoosingType && (
        <ChipGroup role="radiogroup" label="Type of the value">
          {TYPES.map(option => (
            <Chip
              key={option}
              label={option}
              isChecked={option === type}
              onPress={() => chooseType(option)}
            />
          ))}
        </ChipGroup>
      )}
      {type === 'boolean' && !isChoosingType && (
        <ChipGroup role="radiogroup" label="True or false">
          {['true', 'false'].map(option => (
            <Chip
              key={option}
              label={option}
              isChecked={option === text}
              onPress={() => form.setText(option)}
            />
          ))}
        </ChipGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  typeButton: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
});
