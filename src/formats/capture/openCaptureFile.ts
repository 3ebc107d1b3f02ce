import { removeBom } from '../../engine/json/repair/repairs';
import type { SourceRange } from '../../engine/json/types';
import { convertJsoncToJson } from '../conversion/convertFileToJson';
import { getSourceFormat } from '../conversion/sourceFormat';
import type { YamlStreamCache } from '../conversion/YamlStreamCache';
import { catchMalformedRest } from './catchMalformedRest';
import { detectCaptureFormat } from './detectCaptureFormat';
import { findNestedArrays, listOfferedPointers } from './findNestedArrays';
import { readHarFile } from './readHarFile';
import { readLines } from './readLines';
import { readRanges } from './readRanges';
import { readYamlFile } from './readYamlFile';
import { scanItems, scanRootItems } from './scanContainers';
import { scanCompleteValues } from './scanValues';
import type { CaptureEntry, CaptureFormat, CaptureOptions } from './types';

export type CaptureFile = { fileName: string; text: string; isArchived: boolean };

type OpenedCaptureFile = {
  format: CaptureFormat;
  entries: Iterator<CaptureEntry>;
  arrayPointers?: string[];
};

/** Adds a skipped entry for a malformed rest, and for a file without entries, such as `[]`. */
function* reportUnreadText(
  { fileName, text }: CaptureFile,
  entries: Iterable<CaptureEntry>,
): Generator<CaptureEntry> {
  let isEmpty = true;
  for (const entry of catchMalformedRest(fileName, text.length, entries)) {
    isEmpty = false;
    yield entry;
  }
  if (isEmpty) {
    yield { content: { name: fileName, reason: 'empty' }, endOffset: text.length };
  }
}

function splitFile(
  file: CaptureFile,
  ranges: Iterable<SourceRange>,
  noun: 'item' | 'value',
): Iterator<CaptureEntry> {
  return reportUnreadText(file, readRanges(file.fileName, file.text, ranges, noun));
}

function listOneEntry(file: CaptureFile, content: CaptureEntry['content']): Iterator<CaptureEntry> {
  return [{ content, endOffset: file.text.length }].values();
}

function splitNestedArray(file: CaptureFile, array?: SourceRange): Iterator<CaptureEntry> {
  return array === undefined
    ? listOneEntry(file, { name: file.fileName, reason: 'arrayNotFound' })
    : splitFile(file, scanItems(file.text, array.startOffset), 'item');
}

/** A byte order mark belongs to the container, unless the whole file is the payload. */
function openJsonFile(source: CaptureFile, options: CaptureOptions): OpenedCaptureFile {
  const { fileName, isArchived } = source;
  const text = removeBom(source.text);
  const file = { ...source, text };
  const format = detectCaptureFormat(fileName, text, isArchived);
  if (format === 'lines') {
    return { format, entries: reportUnreadText(file, readLines(fileName, text)) };
  }
  if (format === 'values') {
    return { format, entries: splitFile(file, scanCompleteValues(text), 'value') };
  }
  if (format === 'har') {
    return { format, entries: reportUnreadText(file, readHarFile(fileName, text, options.har)) };
  }
  if (format === 'array' && options.splitsArray) {
    return { format, entries: splitFile(file, scanRootItems(text), 'item') };
  }
  const arrays = format === 'document' ? findNestedArrays(text) : [];
  const arrayPointers = listOfferedPointers(arrays);
  if (format === 'document' && options.arrayPointer !== null) {
    const array = arrays.find(({ pointer }) => pointer === options.arrayPointer);
    return { format, arrayPointers, entries: splitNestedArray(file, array) };
  }
  const content = { name: fileName, text: options.envelopePointer === '' ? source.text : text };
  return { format, arrayPointers, entries: listOneEntry(file, content) };
}

/** A converted file of one document is then read like a JSON file, with the same options. */
export function openCaptureFile(
  file: CaptureFile,
  options: CaptureOptions,
  yamlCache: YamlStreamCache,
): OpenedCaptureFile {
  switch (getSourceFormat(file.fileName)) {
    case 'YAML': {
      const content = readYamlFile(file.fileName, file.text, yamlCache);
      return 'jsonText' in content
        ? openJsonFile({ ...file, text: content.jsonText }, options)
        : { format: 'yaml', entries: reportUnreadText(file, content.entries) };
    }
    case 'JSONC':
      return openJsonFile({ ...file, text: convertJsoncToJson(file.text) }, options);
    case null:
      return openJsonFile(file, options);
  }
}
