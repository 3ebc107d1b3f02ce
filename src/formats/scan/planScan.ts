import { skipWhitespace } from '../../engine/json/parsing/scanner';
import { DOCUMENT_LIMIT_LABEL } from '../../engine/limits';
import { quoteText } from '../../engine/text/clipText';
import { LIMITS } from '../../models/limits';
import type { RecordUnit } from '../../models/scan';
import { detectCaptureFormat } from '../capture/detectCaptureFormat';
import { detectSequenceFormat } from '../capture/detectSequenceFormat';
import { findNestedArrays, listOfferedPointers } from '../capture/findNestedArrays';
import { isJsonText } from '../capture/isJsonText';
import { isUnclosedValue } from '../capture/scanContainers';
import { findLogEntries } from '../capture/scanHarEntries';
import { detectLineBreak } from '../capture/scanLines';
import type { CaptureFormat, CaptureOptions } from '../capture/types';
import { FormatError } from '../FormatError';
import { type ArrayLocation, cutArray } from './cutting/cutArray';
import { cutHarEntries } from './cutting/cutHarEntries';
import { cutLines } from './cutting/cutLines';
import { cutValues } from './cutting/cutValues';
import { findItemLineStart } from './cutting/findItemLineStart';
import type { Cutter, TextWindow } from './cutting/TextWindow';
import { describeForeignFormat } from './describeForeignFormat';

/** A HAR entry or an envelope holds more than its payload, which may be escaped or in base64. */
export const MAX_WRAPPER_LENGTH = 16 * 1024 * 1024;

/** The first text of a file. */
export type FileHead = { fileName: string; text: string; isWholeFile: boolean };

type Cutting = { unit: RecordUnit; cutRecords(window: TextWindow): Cutter };

export type ScanPlan = Cutting & {
  format: CaptureFormat;
  arrayPointers: string[];
  maxRecordLength: number;
  /** Whether a longer head may show a second value, the line break or the chosen array. */
  isTentative: boolean;
};

function locateArray(text: string, offset: number, depth: number): ArrayLocation {
  return { offset, depth, lineStart: findItemLineStart(text, offset) };
}

function planArray(text: string, offset: number, depth: number): Cutting {
  const location = locateArray(text, offset, depth);
  return { unit: 'item', cutRecords: window => cutArray(window, location) };
}

function planSequence(text: string, format: 'lines' | 'values'): Cutting {
  const lineBreak = detectLineBreak(text);
  return format === 'lines'
    ? { unit: 'line', cutRecords: window => cutLines(window, lineBreak) }
    : { unit: 'value', cutRecords: cutValues };
}

/** As in an import, each line, value or top-level item may be a HAR entry or a payload. */
function planHar(text: string): Cutting {
  const sequenceFormat = detectSequenceFormat(text);
  if (sequenceFormat !== null) {
    return planSequence(text, sequenceFormat);
  }
  const startOffset = skipWhitespace(text, 0);
  if (text[startOffset] === '[') {
    return planArray(text, startOffset, 0);
  }
  const entriesOffset = findLogEntries(text, 0);
  const logEntries = entriesOffset === null ? null : locateArray(text, entriesOffset, 2);
  return { unit: 'entry', cutRecords: window => cutHarEntries(window, logEntries) };
}

function planRefusal(reason: string): Cutting {
  return {
    unit: 'document',
    cutRecords() {
      throw new FormatError(reason);
    },
  };
}

function* cutDocument(window: TextWindow): Cutter {
  while (!window.isFinal) {
    yield;
  }
  window.addRecord(window.text);
}

function planDocument({ text, isWholeFile }: FileHead, maxLength: number): Cutting {
  if (text.trim() === '') {
    return planRefusal('It is empty.');
  }
  if (!/^\s*\{/.test(text) && !isJsonText(text)) {
    const firstLine = text
      .trimStart()
      .split(/[\r\n]/, 1)[0]
      .toWellFormed();
    return planRefusal(`It starts with ${quoteText(firstLine)}, which is not JSON.`);
  }
  if (!isWholeFile || text.length > maxLength) {
    return planRefusal(
      `It is one JSON object of more than ${DOCUMENT_LIMIT_LABEL}, and no array in it is chosen.`,
    );
  }
  return isUnclosedValue(text.trim())
    ? planRefusal('It is one JSON object that is never closed, and no array in it is chosen.')
    : { unit: 'document', cutRecords: cutDocument };
}

/** Chooses how to cut a file. The cutter of a file that cannot be scanned throws at once. */
export function planScan(head: FileHead, options: CaptureOptions): ScanPlan {
  const { fileName, text } = head;
  const foreignReason = describeForeignFormat(fileName, text);
  const format = foreignReason === null ? detectCaptureFormat(fileName, text, false) : 'document';
  const hasWrappers = format === 'har' || options.envelopePointer !== '';
  const maxRecordLength = hasWrappers ? MAX_WRAPPER_LENGTH : LIMITS.documentBytes;
  const plan = { format, maxRecordLength, arrayPointers: [], isTentative: false };
  if (foreignReason !== null) {
    return { ...plan, ...planRefusal(foreignReason) };
  }
  if (format === 'lines' || format === 'values') {
    const isTentative = format === 'lines' && !/[\r\n]./.test(text);
    return { ...plan, ...planSequence(text, format), isTentative };
  }
  if (format === 'array') {
    return { ...plan, ...planArray(text, skipWhitespace(text, 0), 0) };
  }
  if (format === 'har') {
    return { ...plan, ...planHar(text) };
  }

  const arrays = findNestedArrays(text);
  const arrayPointers = listOfferedPointers(arrays);
  const array = arrays.find(({ pointer }) => pointer === options.arrayPointer);
  if (array !== undefined) {
    const depth = array.pointer.split('/').length - 1;
    return { ...plan, ...planArray(text, array.startOffset, depth), arrayPointers };
  }
  const cutting =
    options.arrayPointer === null
      ? planDocument(head, maxRecordLength)
      : planRefusal(`It has no array at ${options.arrayPointer} near its start.`);
  return { ...plan, ...cutting, arrayPointers, isTentative: true };
}
