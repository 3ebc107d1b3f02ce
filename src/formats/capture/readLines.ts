import { formatPayloadName, getNameStem } from './fileNames';
import { assertIsNotTruncated } from './scanContainers';
import { scanLines } from './scanLines';
import type { CaptureEntry } from './types';

/** Throws a FormatError in place of a last indented value that is never closed. */
export function* readLines(fileName: string, text: string): Generator<CaptureEntry> {
  const nameStem = getNameStem(fileName);
  for (const range of scanLines(text)) {
    if (range.isIndentedValue) {
      assertIsNotTruncated(text, range);
    }
    const { startOffset, endOffset, lineNumber } = range;
    const name = formatPayloadName(nameStem, 'line', lineNumber);
    yield { content: { name, text: text.slice(startOffset, endOffset) }, endOffset };
  }
}
