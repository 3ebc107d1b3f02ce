import { inspectPayload } from '../json/parsing/inspectPayload';
import type { JsonValue } from '../json/types';
import { stringifyJson } from '../json/values/stringifyJson';
import { MAX_DOCUMENT_BYTES } from '../limits';
import { getUtf8Length } from '../text/textLength';

/** Returns null when the text breaks a limit of payloads. */
export function formatPayload(instance: JsonValue): string | null {
  const isWithinLimit = (text: string): boolean => getUtf8Length(text) <= MAX_DOCUMENT_BYTES;
  const indentedText = stringifyJson(instance, 2) + '\n';
  const text = isWithinLimit(indentedText) ? indentedText : stringifyJson(instance);
  return isWithinLimit(text) && inspectPayload(text).parseError === null ? text : null;
}
