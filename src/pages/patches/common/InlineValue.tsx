import type { ReactElement } from 'react';
import { JsonText } from '../../../Components/source/JsonText';

const MAX_VALUE_LENGTH = 160;

/** JSON has line breaks only between tokens, so this changes no value. */
export function removeLineBreaks(valueText: string): string {
  return valueText.replace(/\s*[\r\n]\s*/g, ' ');
}

export function InlineValue({ valueText }: { valueText: string }): ReactElement {
  return <JsonText text={removeLineBreaks(valueText)} maxLength={MAX_VALUE_LENGTH} />;
}
