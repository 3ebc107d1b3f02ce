import { inspectPayload } from '../engine/json/parsing/inspectPayload';
import type { PayloadInspection } from '../engine/json/types';
import { tryDecodeUtf8 } from '../models/utf8';

/** Strictly parses each document. The result is null for one that is not UTF-8. */
export function inspectDocuments(documents: Uint8Array[]): (PayloadInspection | null)[] {
  return documents.map(bytes => {
    const text = tryDecodeUtf8(bytes);
    return text === null ? null : inspectPayload(text);
  });
}
