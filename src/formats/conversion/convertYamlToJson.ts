import { DOCUMENT_LIMIT_LABEL, MAX_DOCUMENT_BYTES } from '../../engine/limits';
import { finishSlices, scaleSlices, type Sliced } from '../../engine/slices';
import { catchSlicedFormatError, type FormatResult } from '../FormatError';
import type { AliasBudget } from './convertYamlNodes';
import { convertYamlSection, PIECE_LENGTH } from './convertYamlSection';
import { indentConvertedJson } from './indentConvertedJson';
import { createYamlError, listYamlSections, type YamlSection } from './YamlSection';

/** `endOffset` is where the document ends in the YAML text. */
export type ConvertedDocument = { result: FormatResult<string>; endOffset: number };

function* convertPayloadTexts(section: YamlSection, aliasBudget: AliasBudget): Sliced<string[]> {
  if (section.text.length > MAX_DOCUMENT_BYTES) {
    const message = `The document passes the limit of ${DOCUMENT_LIMIT_LABEL} here; split it with ---`;
    throw createYamlError(section, { offset: MAX_DOCUMENT_BYTES, message });
  }
  return (yield* convertYamlSection(section, aliasBudget)).map(indentConvertedJson);
}

function* convertPayloadSection(
  section: YamlSection,
  aliasBudget: AliasBudget,
): Sliced<ConvertedDocument[]> {
  const { endOffset } = section;
  const result = yield* catchSlicedFormatError(convertPayloadTexts(section, aliasBudget));
  return result.ok
    ? result.value.map(value => ({ result: { ok: true, value }, endOffset }))
    : [{ result, endOffset }];
}

/** Converts one document at a time to indented JSON. A refused one does not affect the others. */
export function* convertYamlStream(yamlText: string): Generator<ConvertedDocument> {
  const aliasBudget = { usedLength: 0 };
  for (const section of listYamlSections(yamlText)) {
    yield* finishSlices(convertPayloadSection(section, aliasBudget));
  }
}

/** Like `convertYamlStream`, for a stream whose long documents must be converted in slices. */
export function* convertYamlStreamInSlices(yamlText: string): Sliced<ConvertedDocument[]> {
  const aliasBudget = { usedLength: 0 };
  const documents: ConvertedDocument[] = [];
  let pauseOffset = PIECE_LENGTH;
  for (const section of listYamlSections(yamlText)) {
    const { text, endOffset } = section;
    const startFraction = (endOffset - text.length) / yamlText.length;
    const conversion = convertPayloadSection(section, aliasBudget);
    documents.push(...(yield* scaleSlices(conversion, startFraction, endOffset / yamlText.length)));
    if (endOffset > pauseOffset) {
      pauseOffset = endOffset + PIECE_LENGTH;
      yield endOffset / yamlText.length;
    }
  }
  return documents;
}

/** Converts the only document to compact JSON. Null when there is none. Throws FormatError. */
export function* convertYamlToJson(yamlText: string): Sliced<string | null> {
  const aliasBudget = { usedLength: 0 };
  const jsonTexts: string[] = [];
  for (const section of listYamlSections(yamlText)) {
    jsonTexts.push(...(yield* convertYamlSection(section, aliasBudget)));
    if (jsonTexts.length > 1) {
      throw createYamlError(section, { offset: 0, message: 'A second document starts here' });
    }
  }
  return jsonTexts[0] ?? null;
}
