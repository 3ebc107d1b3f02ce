import { catchFormatError, type FormatResult } from '../FormatError';
import { createYamlConverter } from './createYamlConverter';
import { indentConvertedJson } from './indentConvertedJson';
import { createYamlError, createYamlSource, parseYamlDocuments } from './parseYamlDocuments';

/** `endOffset` is where the document ends in the YAML text. */
export type ConvertedDocument = { result: FormatResult<string>; endOffset: number };

/**
 * Converts one document at a time to indented JSON. A refused document does not affect the others.
 * Throws FormatError where the rest of the stream cannot be read.
 */
export function* convertYamlStream(yamlText: string): Generator<ConvertedDocument> {
  const source = createYamlSource(yamlText);
  const convertDocument = createYamlConverter(source);
  for (const document of parseYamlDocuments(source)) {
    const result = catchFormatError(() => indentConvertedJson(convertDocument(document)));
    yield { result, endOffset: document.range[2] };
  }
}

/** Converts the only document to compact JSON. Null when there is none. Throws FormatError. */
export function convertYamlToJson(yamlText: string): string | null {
  const source = createYamlSource(yamlText);
  const [document, secondDocument] = parseYamlDocuments(source);
  if (document === undefined) {
    return null;
  }
  const jsonText = createYamlConverter(source)(document);
  if (secondDocument !== undefined) {
    const offset = secondDocument.range[0];
    throw createYamlError(source, { offset, message: 'A second document starts here' });
  }
  return jsonText;
}
