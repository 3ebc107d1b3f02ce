/** A file does not conform to its format. `message` is text for users. */
export class FormatError extends Error {}

/** The form in which a FormatError crosses the worker boundary. */
export type FormatResult<Value> = { ok: true; value: Value } | { ok: false; reason: string };

export function catchFormatError<Value>(read: () => Value): FormatResult<Value> {
  try {
    return { ok: true, value: read() };
  } catch (error) {
    if (error instanceof FormatError) {
      return { ok: false, reason: error.message };
    }
    throw error;
  }
}

export function unwrapFormatResult<Value>(result: FormatResult<Value>): Value {
  if (!result.ok) {
    throw new FormatError(result.reason);
  }
  return result.value;
}
