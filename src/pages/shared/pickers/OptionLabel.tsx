import type { ReactElement } from 'react';
import { truncateMiddle } from '../../../Components/formatters/truncateMiddle';
import { Text } from '../../../Components/primitives/Text';
import { JsonText } from '../../../Components/source/JsonText';

/** `json` is for a value, `code` for a field, and `text` for words. */
export type LabelStyle = 'json' | 'code' | 'text';

const MAX_LENGTH = 120;

type OptionLabelProps = { text: string; labelStyle: LabelStyle };

export function OptionLabel({ text, labelStyle }: OptionLabelProps): ReactElement {
  return labelStyle === 'json' ? (
    <JsonText text={text} maxLength={MAX_LENGTH} />
  ) : (
    <Text variant={labelStyle === 'code' ? 'code' : 'body'}>
      {truncateMiddle(text, MAX_LENGTH)}
    </Text>
  );
}
