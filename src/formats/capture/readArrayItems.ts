import { getNameStem } from './fileNames';
import { scanRootItems } from './scanContainers';
import type { CaptureEntry } from './types';

/** Throws a FormatError, after the items before it, where the array is malformed. */
export function* readArrayItems(fileName: string, text: string): Generator<CaptureEntry> {
  const nameStem = getNameStem(fileName);
  let itemNumber = 0;
  for (const { startOffset, endOffset } of scanRootItems(text)) {
    const name = `${nameStem}-item-${++itemNumber}.json`;
    yield { content: { name, text: text.slice(startOffset, endOffset) }, endOffset };
  }
}
