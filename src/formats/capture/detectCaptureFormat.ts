import { skipWhitespace } from '../../engine/json/scanner';
import { isHarFileName, isLinesFileName } from './fileNames';
import { isJsonText } from './isJsonText';
import { findHarEntries } from './readHarEntries';
import type { CaptureFormat } from './types';

function hasSeveralJsonLines(text: string): boolean {
  const breakOffset = text.indexOf('\n', skipWhitespace(text, 0));
  return (
    breakOffset !== -1 &&
    skipWhitespace(text, breakOffset) < text.length &&
    isJsonText(text.slice(0, breakOffset))
  );
}

/** Some tools export an array under a JSON Lines extension. */
function isIndentedArray(text: string): boolean {
  return /^\s*\[\{?\r?\n/.test(text) && text.trimEnd().endsWith(']');
}

/** The extension decides, or else the content. A JSON file in an archive is one payload. */
export function detectCaptureFormat(
  fileName: string,
  text: string,
  isArchived: boolean,
): CaptureFormat {
  if (isLinesFileName(fileName)) {
    return isIndentedArray(text) ? 'array' : 'lines';
  }
  if (isHarFileName(fileName) || findHarEntries(text) !== null) {
    return 'har';
  }
  if (isArchived) {
    return 'document';
  }
  if (hasSeveralJsonLines(text)) {
    return 'lines';
  }
  return text[skipWhitespace(text, 0)] === '[' ? 'array' : 'document';
}
