import { useState } from 'react';
import type { JsonType } from '../../engine/json/types';
import { changeEntryType, createValueEntry, readValueEntry, type ValueEntry } from './valueEntry';

export type ValueForm = {
  entry: ValueEntry;
  error: string | null;
  isChanged: boolean;
  setText(text: string): void;
  setType(type: JsonType): void;
  /** Replaces the type and the text with those of a valid JSON text. */
  setValue(valueText: string): void;
  /** Returns to the initial value. */
  reset(): void;
  /** Returns the JSON text, or shows the error and returns null. */
  submit(): string | null;
};

/** The state of a ValueField. `typeNames` are a schema's types, which a blank form starts with. */
export function useValueForm(initialValueText: string | null, typeNames: string[] = []): ValueForm {
  const [editedEntry, setEditedEntry] = useState<ValueEntry | null>(null);
  const [error, setError] = useState<string | null>(null);
  const initialEntry = createValueEntry(initialValueText, typeNames);
  const entry = editedEntry ?? initialEntry;
  const { type, texts } = entry;
  const isChanged = type !== initialEntry.type || texts[type] !== initialEntry.texts[type];

  function changeEntry(nextEntry: ValueEntry): void {
    setEditedEntry(nextEntry);
    setError(null);
  }

  function submit(): string | null {
    // An unchanged value keeps its spelling, such as the escapes of a string.
    if (!isChanged && initialValueText !== null) {
      return initialValueText;
    }
    const result = readValueEntry(entry);
    setError(result.ok ? null : result.error);
    return result.ok ? result.valueText : null;
  }

  return {
    entry,
    error,
    isChanged,
    setText: text => changeEntry({ ...entry, texts: { ...texts, [type]: text } }),
    setType: nextType => changeEntry(changeEntryType(entry, nextType)),
    setValue: valueText => changeEntry(createValueEntry(valueText, typeNames)),
    reset: () => setEditedEntry(null),
    submit,
  };
}
