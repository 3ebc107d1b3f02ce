import type { SourceRange } from '../../engine/json/types';
import { formatPayloadName, getNameStem } from './fileNames';
import type { CaptureEntry } from './types';

/** Numbers the ranges of `text` from 1, in names such as `orders-item-3.json`. */
export function* readRanges(
  fileName: string,
  text: string,
  ranges: Iterable<SourceRange>,
  noun: 'item' | 'value',
): Generator<CaptureEntry> {
  const nameStem = getNameStem(fileName);
  let rangeNumber = 0;
  for (const { startOffset, endOffset } of ranges) {
    const name = formatPayloadName(nameStem, noun, ++rangeNumber);
    yield { content: { name, text: text.slice(startOffset, endOffset) }, endOffset };
  }
}
