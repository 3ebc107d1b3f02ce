import { getNameStem } from './fileNames';
import type { CaptureEntry } from './types';

/** Yields each line that is not blank, without its line break. */
export function* readLines(fileName: string, text: string): Generator<CaptureEntry> {
  const nameStem = getNameStem(fileName);
  const lineBreak = text.includes('\n') ? '\n' : '\r';
  let startOffset = 0;
  for (let lineNumber = 1; startOffset < text.length; lineNumber++) {
    const breakOffset = text.indexOf(lineBreak, startOffset);
    const endOffset = breakOffset === -1 ? text.length : breakOffset;
    const line = text.slice(startOffset, text[endOffset - 1] === '\r' ? endOffset - 1 : endOffset);
    if (line.trim() !== '') {
      yield { content: { name: `${nameStem}-line-${lineNumber}.json`, text: line }, endOffset };
    }
    startOffset = endOffset + 1;
  }
}
