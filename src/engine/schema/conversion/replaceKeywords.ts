import type { JsonValue } from '../../json/types';

/** Gives `node` a copy of its schema with `values`. An undefined value removes its keyword. */
export function replaceKeywords(
  node: { schema: JsonValue },
  values: Record<string, JsonValue | undefined>,
): void {
  const schema = { ...(node.schema as Record<string, JsonValue>) };
  for (const keyword in values) {
    const value = values[keyword];
    if (value === undefined) {
      delete schema[keyword];
    } else {
      schema[keyword] = value;
    }
  }
  node.schema = schema;
}
