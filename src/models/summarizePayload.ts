import { parseJson } from '../engine/json/parsing/parseJson';
import type { JsonValue } from '../engine/json/types';
import { isJsonObject } from '../engine/json/values/isJsonObject';
import { closeTruncatedJson } from '../engine/search/closeTruncatedJson';
import { listIdentifyingValues } from '../engine/search/listIdentifyingValues';
import { formatQuantity } from './formatCount';
import { decodeUtf8 } from './utf8';

/** A summary reads only this much of a payload, so that it takes as long for 5 MB. */
export const SUMMARIZED_BYTE_COUNT = 16 * 1024;

/** The start of a payload that parses. */
export type PayloadPrefix = { bytes: Uint8Array; isTruncated: boolean };

const MAX_PART_COUNT = 4;
const COMMA_BYTE = 0x2c;
const ITEM_LIST_NAME = /^(?:.*items|data|results|records|entries|rows|lines)$/i;

function findItemList(value: JsonValue): JsonValue[] | undefined {
  const lists = isJsonObject(value)
    ? Object.keys(value).flatMap(key => (ITEM_LIST_NAME.test(key) ? [value[key]] : []))
    : [value];
  return lists.find(list => Array.isArray(list));
}

function readPrefixText({ bytes, isTruncated }: PayloadPrefix): string | null {
  // Cutting at a comma cannot split a character.
  return isTruncated
    ? closeTruncatedJson(decodeUtf8(bytes.subarray(0, bytes.lastIndexOf(COMMA_BYTE) + 1)))
    : decodeUtf8(bytes);
}

/** For example "ord_10482 · 14.7 · EUR · 2 items". A truncated payload gets no count. */
export function summarizePayload(prefix: PayloadPrefix): string {
  const parsed = parseJson(readPrefixText(prefix) ?? '');
  if (!parsed.ok) {
    return '';
  }
  const { value } = parsed;
  if (value === null || typeof value === 'boolean') {
    return String(value);
  }
  const itemList = prefix.isTruncated ? undefined : findItemList(value);
  const counts = itemList ? [formatQuantity(itemList.length, 'item')] : [];
  const parts = [...listIdentifyingValues(value, MAX_PART_COUNT - counts.length), ...counts];
  return parts.length === 0 && isJsonObject(value) && !prefix.isTruncated
    ? formatQuantity(Object.keys(value).length, 'field')
    : parts.join(' · ');
}
