import { DOCUMENT_LIMIT_LABEL, MAX_DOCUMENT_BYTES } from '../../engine/limits';
import { finishSlices, type Sliced } from '../../engine/slices';
import { catchFormatError, type FormatResult } from '../FormatError';
import type { AliasBudget } from './convertYamlNodes';
import { convertYamlSection } from './convertYamlSection';
import { indentConvertedJson } from './indentConvertedJson';
import { createYamlError, listYamlSections, type YamlSection } from './YamlSection';

/** `endOffset` is where the document ends in the YAML text. */
export type ConvertedDocument = { result: FormatResult<string>; endOffset: number };

function convertPayloadSection(section: YamlSection, aliasBudget: AliasBudget): string[] {
  if (section.text.length > MAX_DOCUMENT_BYTES) {
    const message = `The document passes the limit of ${DOCUMENT_LIMIT_LABEL} here; split it with ---`;
    throw createYamlError(section, { offset: MAX_DOCUMENT_BYTES, message });
  }
  return finishSlices(convertYamlSection(section, aliasBudget)).map(indentConvertedJson);
}

/** Converts one document at a time to indented JSON. A refused one does not affect the others. */
export function* convertYamlStream(yamlText: string): Generator<ConvertedDocument> {
  const aliasBudget = { usedLength: 0 };
  for (const section of listYamlSections(yamlText)) {
    const { endOffset } = section;
    const result = catchFormatError(() => convertPayloadSection(section, aliasBudget));
    if (result.ok) {
      yield* result.value.map(value => ({ result: { ok: true as const, value }, endOffset }));
    } else {
      yield { result, endOffset };
    }
  }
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
