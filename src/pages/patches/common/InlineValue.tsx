import type { ReactElement } from 'react';
import { removeLineBreaks } from '../../../Components/formatters/removeLineBreaks';
import { JsonText } from '../../../Components/source/JsonText';

const MAX_VALUE_LENGTH = 160;

export function InlineValue({ valueText }: { valueText: string }): ReactElement {
  return <JsonText text={removeLineBreaks(valueText)} maxLength={MAX_VALUE_LENGTH} />;
}
