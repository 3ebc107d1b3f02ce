import { BYTES_PER_MEGABYTE } from '../../engine/limits';
import { type ConvertedDocument, convertYamlStream } from './convertYamlToJson';

/** Of the YAML and JSON texts together, in UTF-16 code units. */
const MAX_CACHED_LENGTH = 32 * BYTES_PER_MEGABYTE;

/**
 * A capture is read for its preview, after each change of an option, and for the import. Parsing
 * YAML takes hundreds of times as long as splitting JSON, so each file is converted only once.
 */
export class YamlStreamCache {
  private readonly documentsByText = new Map<string, ConvertedDocument[]>();
  private cachedLength = 0;

  /** Like `convertYamlStream`. A stream is kept once it has been read to its end, if it fits. */
  *convertStream(yamlText: string): Generator<ConvertedDocument> {
    const cachedDocuments = this.documentsByText.get(yamlText);
    if (cachedDocuments !== undefined) {
      yield* cachedDocuments;
      return;
    }
    const documents: ConvertedDocument[] = [];
    let length = yamlText.length;
    const hasRoom = (): boolean => this.cachedLength + length <= MAX_CACHED_LENGTH;
    for (const document of convertYamlStream(yamlText)) {
      const { result } = document;
      length += (result.ok ? result.value : result.reason).length;
      if (hasRoom()) {
        documents.push(document);
      }
      yield document;
    }
    if (hasRoom()) {
      this.documentsByText.set(yamlText, documents);
      this.cachedLength += length;
    }
  }
}
