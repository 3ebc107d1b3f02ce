import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup } from '../../../../Components/controls/Chip';
import { LinkButton } from '../../../../Components/controls/LinkButton';
import { ValueField } from '../../../../Components/valueForm/ValueField';
import { parseValues } from '../../../../engine/outline/editing/compareSettings';
import { formatPlainValue } from '../../../../engine/outline/words/formatValues';
import { formatCount } from '../../../../models/formatCount';
import { spacing } from '../../../../theme/metrics';
import { FormSection } from './FormSection';
import type { SettingsForm } from './useSettingsForm';

/** The sheet is not virtualized, so it lists the values a few at a time. */
const FIRST_COUNT = 12;
const FURTHER_COUNT = 100;

export function ValuesEditor({ form }: { form: SettingsForm }): ReactElement {
  const { settings, initialSettings, valueForm, changeSettings, addValue } = form;
  const { values } = settings;
  const [shownCount, setShownCount] = useState(FIRST_COUNT);
  const [isAdding, setIsAdding] = useState(false);

  if (values === null) {
    const limitValues = (): void => {
      changeSettings({ values: initialSettings.values ?? [] });
      setIsAdding(initialSettings.values === null);
    };
    return <LinkButton icon="plus" label="Limit to listed values" onPress={limitValues} />;
  }

  // A value that was just added stays in view, however long the list is.
  const oldValues = new Set(initialSettings.values);
  const shownValues = values.filter((text, index) => index < shownCount || !oldValues.has(text));
  const labels = parseValues(shownValues).map(formatPlainValue);
  return (
    <FormSection
      title="Allowed values"
      link={{ label: 'Allow any value', onPress: () => changeSettings({ values: null }) }}
    >
      <ChipGroup role="group" label="Allowed values">
        {shownValues.map((text, index) => (
          <Chip
            key={`${index} ${text}`}
            label={labels[index]}
            accessibilityLabel={`Remove ${labels[index]}`}
            icon="close"
            onPress={() => changeSettings({ values: values.filter(other => other !== text) })}
          />
        ))}
        {values.length > shownValues.length && (
          <Chip
            label={`${formatCount(values.length - shownValues.length)} more`}
            color="accent"
            onPress={() => setShownCount(shownCount + FURTHER_COUNT)}
          />
        )}
        {!isAdding && (
          <Chip label="Add a value" color="accent" icon="plus" onPress={() => setIsAdding(true)} />
        )}
      </ChipGroup>
      {isAdding && (
        <View style={styles.entry}>
          <ValueField autoFocus label="New value" form={valueForm} onSubmit={addValue} />
          <LinkButton icon="plus" label="Add this value" onPress={addValue} />
        </View>
      )}
    </FormSection>
  );
}

const styles = StyleSheet.create({ entry: { marginTop: spacing.sm } });
