import { skipWhitespace } from '../../engine/json/parsing/scanner';
import { detectSequenceFormat } from './detectSequenceFormat';
import { isHarFileName, isLinesFileName } from './fileNames';
import { containsHar } from './scanHarEntries';
import type { CaptureFormat } from './types';

/** Some tools export one indented document under a JSON Lines extension. */
const INDENTED_START = /^\s*[[{]{1,2}[ \t]*[\r\n]/;

/** The content decides, or else the extension. An array in an archived JSON file is one payload. */
export function detectCaptureFormat(
  fileName: string,
  text: string,
  isArchived: boolean,
): CaptureFormat {
  if (isHarFileName(fileName) || containsHar(text)) {
    return 'har';
  }
  const sequenceFormat = detectSequenceFormat(text);
  if (sequenceFormat !== null) {
    return sequenceFormat;
  }
  const hasLinesName = isLinesFileName(fileName);
  if (hasLinesName && !INDENTED_START.test(text)) {
    return 'lines';
  }
  const isArray = text[skipWhitespace(text, 0)] === '[';
  return isArray && (hasLinesName || !isArchived) ? 'array' : 'document';
}
