import { skipWhitespace } from '../../engine/json/parsing/scanner';
import type { SourceRange } from '../../engine/json/types';
import { catchMalformedRest } from './catchMalformedRest';
import { detectSequenceFormat } from './detectSequenceFormat';
import { formatPayloadName, getNameStem, isHarFileName } from './fileNames';
import { isJsonText } from './isJsonText';
import { createHarEntryReader } from './createHarEntryReader';
import { scanRootItems } from './scanContainers';
import { containsHar, findLogEntries, scanHarEntries } from './scanHarEntries';
import { scanLines } from './scanLines';
import { scanValues } from './scanValues';
import type { CaptureEntry, HarOptions } from './types';

const NOT_HAR_DETAIL = 'This is not a HAR file: it has no array at /log/entries.';
const FRAGMENT_DETAIL = 'This is not valid JSON, and may be a part of the HAR with its headers.';

function scanTopLevelValues(text: string): Iterable<SourceRange> {
  const sequenceFormat = detectSequenceFormat(text);
  if (sequenceFormat !== null) {
    return sequenceFormat === 'lines' ? scanLines(text) : scanValues(text);
  }
  const isArray = text[skipWhitespace(text, 0)] === '[';
  return isArray ? scanRootItems(text) : [{ startOffset: 0, endOffset: text.length }];
}

/** For a top-level value that stands beside HAR entries. */
export function readValueWithoutEntries(
  fileName: string,
  name: string,
  text: string,
): CaptureEntry['content'] {
  if (isHarFileName(fileName)) {
    return { name: fileName, reason: 'malformed', detail: NOT_HAR_DETAIL };
  }
  return isJsonText(text) ? { name, text } : { name, reason: 'malformed', detail: FRAGMENT_DETAIL };
}

/**
 * Each line, value or item with HAR entries gives their bodies, and any other is a payload.
 * Throws a FormatError, after the entries before it, where a top-level array is malformed.
 */
export function* readHarFile(
  fileName: string,
  text: string,
  options: HarOptions,
): Generator<CaptureEntry> {
  const readEntries = createHarEntryReader(options);
  const hasHarName = isHarFileName(fileName);
  let valueNumber = 0;
  for (const range of scanTopLevelValues(text)) {
    const { startOffset, endOffset } = range;
    const valueText = text.slice(startOffset, endOffset);
    const name = formatPayloadName(getNameStem(fileName), 'value', ++valueNumber);
    if (containsHar(valueText) || (hasHarName && findLogEntries(valueText, 0) !== null)) {
      yield* catchMalformedRest(
        fileName,
        endOffset,
        readEntries(text, scanHarEntries(text, range)),
      );
    } else {
      yield { content: readValueWithoutEntries(fileName, name, valueText), endOffset };
    }
  }
}
