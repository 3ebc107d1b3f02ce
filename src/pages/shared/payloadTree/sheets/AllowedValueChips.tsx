import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, ChipGroup } from '../../../../Components/controls/Chip';
import { Text } from '../../../../Components/primitives/Text';
import type { ValueForm } from '../../../../Components/valueForm/useValueForm';
import { readValueEntry } from '../../../../Components/valueForm/valueEntry';
import { getValueKey } from '../../../../engine/recipe/valueTexts';
import { normalizeSearchText } from '../../../../engine/search/normalizeSearchText';
import { clipText } from '../../../../engine/text/clipText';
import { formatCount } from '../../../../models/formatCount';

type AllowedValueChipsProps = { valueTexts: string[]; form: ValueForm };

const MAX_CHIP_COUNT = 12;
const MAX_LABEL_LENGTH = 60;

/** The values of an enum. Typing narrows a long list. */
export function AllowedValueChips({ valueTexts, form }: AllowedValueChipsProps): ReactElement {
  const { entry, isChanged } = form;
  const typed = readValueEntry(entry);
  const typedKey = typed.ok ? getValueKey(typed.valueText) : null;
  const filterText =
    isChanged && valueTexts.length > MAX_CHIP_COUNT
      ? normalizeSearchText(entry.texts[entry.type])
      : '';
  const shownTexts = valueTexts
    .filter(valueText => normalizeSearchText(valueText).includes(filterText))
    .slice(0, MAX_CHIP_COUNT);
  return (
    <View>
      <Text variant="captionStrong" color="textSecondary">
        {shownTexts.length === valueTexts.length
          ? 'Allowed values'
          : `${shownTexts.length} of ${formatCount(valueTexts.length)} allowed values. Type to find one.`}
      </Text>
      <ChipGroup role="radiogroup" label="Allowed values">
        {shownTexts.map(valueText => (
          <Chip
            key={valueText}
            label={clipText(valueText, MAX_LABEL_LENGTH)}
            isChecked={getValueKey(valueText) === typedKey}
            onPress={() => form.setValue(valueText)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
