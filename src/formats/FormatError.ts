import type { Sliced } from '../engine/slices';

/** A file does not conform to its format. `message` is text for users. */
export class FormatError extends Error {}

/** The form in which a FormatError crosses the worker boundary. */
export type FormatResult<Value> = { ok: true; value: Value } | { ok: false; reason: string };

function convertFormatError(error: unknown): FormatResult<never> {
  if (error instanceof FormatError) {
    return { ok: false, reason: error.message };
  }
  throw error;
}

export function catchFormatError<Value>(read: () => Value): FormatResult<Value> {
  try {
    return { ok: true, value: read() };
  } catch (error) {
    return convertFormatError(error);
  }
}

export function* catchSlicedFormatError<Value>(work: Sliced<Value>): Sliced<FormatResult<Value>> {
  try {
    return { ok: true, value: yield* work };
  } catch (error) {
    return convertFormatError(error);
  }
}

export function unwrapFormatResult<Value>(result: FormatResult<Value>): Value {
  if (!result.ok) {
    throw new FormatError(result.reason);
  }
  return result.value;
}
