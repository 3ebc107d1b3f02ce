import { skipValue, skipWhitespace } from '../../engine/json/parsing/scanner';
import { isJsonText } from './isJsonText';
import { scanValues } from './scanValues';

const SAMPLE_VALUE_COUNT = 20;

type SampleValue = { text: string; startsLine: boolean };

function sampleValues(text: string): SampleValue[] {
  const values: SampleValue[] = [];
  let previousEndOffset = 0;
  for (const { startOffset, endOffset } of scanValues(text)) {
    const startsLine = /[\r\n]/.test(text.slice(previousEndOffset, startOffset));
    values.push({ text: text.slice(startOffset, endOffset), startsLine });
    previousEndOffset = endOffset;
    if (values.length === SAMPLE_VALUE_COUNT) {
      break;
    }
  }
  return values;
}

/** A value may be malformed, and the first may lack its start. Comments and prose do not count. */
function resemblesValue({ text }: SampleValue, index: number): boolean {
  return /^[[{]/.test(text) || (index === 0 && /[\]}]$/.test(text)) || isJsonText(text);
}

function isIndented({ text }: SampleValue): boolean {
  return /[\r\n]/.test(text) && (/[\r\n][\]}]+$/.test(text) || isJsonText(text));
}

/** A malformed line can look like two values, so a malformed one needs a third on its line. */
function sharesLine([first, second, ...rest]: SampleValue[]): boolean {
  const isOneLine = rest.length > 0 && !rest.some(({ startsLine }) => startsLine);
  return !second.startsLine && (isOneLine || (isJsonText(first.text) && isJsonText(second.text)));
}

/** Returns null when `text` is one document, even a malformed one. */
export function detectSequenceFormat(text: string): 'lines' | 'values' | null {
  const firstEndOffset = skipValue(text, skipWhitespace(text, 0));
  const isClosedAtEnd = /[\]}]/.test(text[firstEndOffset - 1]);
  if (isClosedAtEnd && skipWhitespace(text, firstEndOffset) === text.length) {
    return null;
  }
  const values = sampleValues(text);
  if (values.filter(resemblesValue).length < 2) {
    return null;
  }
  return values.some(isIndented) || sharesLine(values) ? 'values' : 'lines';
}
