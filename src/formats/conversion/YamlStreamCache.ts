import { BYTES_PER_MEGABYTE, MAX_DOCUMENT_BYTES } from '../../engine/limits';
import type { Sliced } from '../../engine/slices';
import {
  type ConvertedDocument,
  convertYamlStream,
  convertYamlStreamInSlices,
} from './convertYamlToJson';

/** Of the YAML and JSON texts together, in UTF-16 code units. */
const MAX_CACHED_LENGTH = 32 * BYTES_PER_MEGABYTE;

function getLength({ result }: ConvertedDocument): number {
  return (result.ok ? result.value : result.reason).length;
}

/**
 * A capture is read for its preview, after each change of an option, and for the import. Parsing
 * YAML takes hundreds of times as long as splitting JSON, so each file is converted only once.
 */
export class YamlStreamCache {
  private readonly documentsByText = new Map<string, ConvertedDocument[]>();
  private cachedLength = 0;

  /** Converts a file that can be one long payload in advance, since `convertStream` cannot pause in it. */
  *prepareStream(yamlText: string): Sliced<void> {
    const hasRoom = this.cachedLength + yamlText.length <= MAX_CACHED_LENGTH;
    if (yamlText.length <= MAX_DOCUMENT_BYTES && hasRoom && !this.documentsByText.has(yamlText)) {
      const documents = yield* convertYamlStreamInSlices(yamlText);
      this.documentsByText.set(yamlText, documents);
      this.cachedLength += documents.reduce(
        (sum, document) => sum + getLength(document),
        yamlText.length,
      );
    }
  }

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
      length += getLength(document);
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
