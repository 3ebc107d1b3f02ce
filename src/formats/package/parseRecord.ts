import * as v from 'valibot';
import { formatCount } from '../../models/formatCount';
import { LIMITS } from '../../models/limits';
import { tryDecodeUtf8 } from '../../models/utf8';
import { FormatError } from '../FormatError';
import type { NamedBytes } from '../zip/types';

export function createNotUtf8Error(entryName: string): FormatError {
  return new FormatError(`“${entryName}” is not UTF-8 text.`);
}

export function createDuplicateIdError(entryName: string): FormatError {
  return new FormatError(`“${entryName}” uses the same ID more than once.`);
}

export function parseRecordJson({ name, bytes }: NamedBytes): unknown {
  const text = tryDecodeUtf8(bytes);
  if (text === null) {
    throw createNotUtf8Error(name);
  }
  if (text.startsWith('\ufeff')) {
    throw new FormatError(`“${name}” begins with a byte order mark. Save it as UTF-8 without BOM.`);
  }
  try {
    return JSON.parse(text);
  } catch {
    throw new FormatError(`“${name}” is not valid JSON.`);
  }
}

export function validateRecord<Schema extends v.GenericSchema>(
  schema: Schema,
  entryName: string,
  value: unknown,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (result.success) {
    return result.output;
  }
  const [issue] = result.issues;
  const pointer = (issue.path ?? []).map(segment => `/${String(segment.key)}`).join('');
  const problem = issue.input === undefined ? 'is missing a value' : 'has an unexpected value';
  throw new FormatError(`“${entryName}” ${problem} at ${pointer || 'its top level'}.`);
}

export function parseRecord<Schema extends v.GenericSchema>(
  schema: Schema,
  file: NamedBytes,
): v.InferOutput<Schema> {
  return validateRecord(schema, file.name, parseRecordJson(file));
}

export function assertUniqueIds(entryName: string, ids: string[]): void {
  if (new Set(ids).size < ids.length) {
    throw createDuplicateIdError(entryName);
  }
}

export function assertPayloadCount(entryName: string, payloadCount: number): void {
  if (payloadCount > LIMITS.payloadCount) {
    throw new FormatError(
      `“${entryName}” has ${formatCount(payloadCount)} payloads. The limit is ${formatCount(LIMITS.payloadCount)}.`,
    );
  }
}

/** Checks the IDs of the corpus of a snapshot or of the targets of a patch run. */
export function assertPayloadIds(entryName: string, payloadIds: string[]): void {
  assertPayloadCount(entryName, payloadIds.length);
  assertUniqueIds(entryName, payloadIds);
}
