import { formatSchemaValue } from '../schema/formatSchemaValue';

/** These keywords report a missing member at the containing object. */
export const MISSING_MEMBER_KEYWORDS = ['required', 'dependentRequired', 'dependencies'];

/** `name` is absent from the object that `error` points at. */
export function reportsMissingMember(
  error: { keyword: string; message: string },
  name: string,
): boolean {
  return (
    MISSING_MEMBER_KEYWORDS.includes(error.keyword) &&
    error.message.includes(formatSchemaValue(name))
  );
}
