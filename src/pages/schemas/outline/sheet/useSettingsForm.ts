import { useState } from 'react';
import { useValueForm, type ValueForm } from '../../../../Components/valueForm/useValueForm';
import { listChangedSettings } from '../../../../engine/outline/editing/compareSettings';
import { findBoundsProblem } from '../../../../engine/outline/editing/findSettingProblems';
import type { FieldSettings } from '../../../../engine/outline/editing/types';

export type SettingsForm = {
  initialSettings: FieldSettings;
  settings: FieldSettings;
  /** True once anything was entered. */
  isTouched: boolean;
  /** True once a submission has found a problem. */
  showsProblems: boolean;
  /** The value that is being typed for the list. */
  valueForm: ValueForm;
  changeSettings(changes: Partial<FieldSettings>): void;
  addValue(): void;
  /** Returns the settings that differ, or shows the problems and returns null. */
  submit(): Partial<FieldSettings> | null;
};

/** Without a type and without listed values, nothing rejects null. */
export function isUnrestricted({ typeNames, values }: FieldSettings): boolean {
  return typeNames.length === 0 && values === null;
}

function mergeSettings(settings: FieldSettings, changes: Partial<FieldSettings>): FieldSettings {
  const merged = { ...settings, ...changes };
  return isUnrestricted(merged) === isUnrestricted(settings)
    ? merged
    : { ...merged, isNullable: isUnrestricted(merged) };
}

function appendValue({ values }: FieldSettings, valueText: string): Partial<FieldSettings> {
  return valueText === 'null'
    ? { isNullable: true }
    : { values: Array.from(new Set([...(values ?? []), valueText])) };
}

export function useSettingsForm(
  initialSettings: FieldSettings,
  onChange: () => void,
): SettingsForm {
  const [settings, setSettings] = useState(initialSettings);
  const [showsProblems, setShowsProblems] = useState(false);
  const valueForm = useValueForm(null, settings.typeNames);
  const { type, texts } = valueForm.entry;
  const hasTypedValue = settings.values !== null && valueForm.isChanged && texts[type] !== '';

  function changeSettings(changes: Partial<FieldSettings>): void {
    setSettings(mergeSettings(settings, changes));
    onChange();
  }

  function addValue(): void {
    const valueText = valueForm.submit();
    if (valueText !== null) {
      changeSettings(appendValue(settings, valueText));
      valueForm.reset();
    }
  }

  /** A value that is typed but not yet added counts too. */
  function submit(): Partial<FieldSettings> | null {
    const valueText = hasTypedValue ? valueForm.submit() : undefined;
    setShowsProblems(true);
    if (valueText === null || findBoundsProblem(settings.bounds) !== null) {
      return null;
    }
    const submitted = { ...settings, ...(valueText && appendValue(settings, valueText)) };
    const names = listChangedSettings(initialSettings, submitted);
    return Object.fromEntries(names.map(name => [name, submitted[name]]));
  }

  return {
    initialSettings,
    settings,
    isTouched: hasTypedValue || JSON.stringify(settings) !== JSON.stringify(initialSettings),
    showsProblems,
    valueForm,
    changeSettings,
    addValue,
    submit,
  };
}
