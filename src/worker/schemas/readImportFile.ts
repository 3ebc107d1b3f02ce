import type { Sliced } from '../../engine/slices';
import { getUtf8Length } from '../../engine/text/textLength';
import { containsHar } from '../../formats/capture/scanHarEntries';
import { convertFileToJson } from '../../formats/conversion/convertFileToJson';
import { readDescriptionFile } from '../../formats/description/readDescriptionFile';
import type { NamedBytes } from '../../formats/zip/types';
import type { Failure } from '../../models/failure';
import { tryDecodeUtf8 } from '../../models/utf8';
import type { ImportFile } from './types';

const HAR_REASON =
  'It is a HAR file, not a schema. Add it with Add payloads, or in a project’s Corpus with Import a capture.';

/** A schema holds instances only under these keywords. */
const INSTANCE_KEY = /"(const|default|enum|examples?)"\s*:/;

/** Whether `text` has HAR entries other than as examples in a schema. */
function isHarInsteadOfSchema(text: string): boolean {
  return containsHar(text) && !INSTANCE_KEY.test(text);
}

/** Converts a file to JSON, or says why it is skipped. It keeps its name, by which references find it. */
export function* readImportFile({ name, bytes }: NamedBytes): Sliced<ImportFile | Failure> {
  const text = tryDecodeUtf8(bytes);
  if (text === null) {
    return { code: 'notUtf8', fileName: name };
  }
  const sizeBytes = bytes.length;
  const description = yield* readDescriptionFile(name, text);
  if (description !== null) {
    return { name, text: description.ok ? description.value.text : text, sizeBytes, description };
  }
  if (isHarInsteadOfSchema(text)) {
    return { code: 'invalidFile', fileName: name, reason: HAR_REASON };
  }
  const conversion = yield* convertFileToJson(name, text);
  if (!conversion.ok) {
    return { code: 'invalidFile', fileName: name, reason: conversion.reason };
  }
  const jsonBytes = conversion.value === text ? sizeBytes : getUtf8Length(conversion.value);
  return {
    name,
    text: conversion.value,
    sizeBytes: Math.max(sizeBytes, jsonBytes),
    // YAML that is indented or in flow style shows its version member only as JSON.
    description:
      conversion.value === text
        ? null
        : yield* readDescriptionFile(`${name}.json`, conversion.value),
  };
}
