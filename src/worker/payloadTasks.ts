import { isDescription } from '../engine/api/readDescription';
import { compactJson } from '../engine/json/display/layOutJson';
import { inspectPayload } from '../engine/json/parsing/inspectPayload';
import { parseJson } from '../engine/json/parsing/parseJson';
import { findRepair, type Repair, REPAIRS } from '../engine/json/repair/repairs';
import type { PayloadInspection } from '../engine/json/types';
import { decodeUtf8, encodeUtf8, tryDecodeUtf8 } from '../models/utf8';

type RepairedDocument = { bytes: Uint8Array; repairs: Repair[] };

/** Strictly parses each document. The result is null for one that is not UTF-8. */
export function inspectDocuments(documents: Uint8Array[]): (PayloadInspection | null)[] {
  return documents.map(bytes => {
    const text = tryDecodeUtf8(bytes);
    return text === null ? null : inspectPayload(text);
  });
}

/** Returns, for each document, whether it is an API description. */
export function identifyDescriptions(documents: Uint8Array[]): boolean[] {
  return documents.map(bytes => {
    try {
      return isDescription(JSON.parse(decodeUtf8(bytes)));
    } catch {
      return false;
    }
  });
}

/** Each of `documents` is valid JSON, and becomes one line without whitespace between its tokens. */
export function encodeJsonLines(documents: Uint8Array[]): Uint8Array[] {
  return documents.map(bytes => encodeUtf8(`${compactJson(decodeUtf8(bytes))}\n`));
}

function repairDocument(bytes: Uint8Array): RepairedDocument | null {
  const repairs: Repair[] = [];
  let text = decodeUtf8(bytes);
  for (let result = parseJson(text); !result.ok; result = parseJson(text)) {
    const repair = findRepair(result.error);
    if (repair === null || repairs.includes(repair)) {
      return null;
    }
    repairs.push(repair);
    text = REPAIRS[repair](text);
  }
  return { bytes: encodeUtf8(text), repairs };
}

/** Applies the repairs that each document needs. The result is null for one that stays invalid. */
export function repairDocuments(documents: Uint8Array[]): (RepairedDocument | null)[] {
  return documents.map(repairDocument);
}
