import type { JsonObject, JsonValue } from '../../json/types';

/** Gives `node` a copy of its schema with `values`. An undefined value removes its keyword. */
export function replaceKeywords(
  node: { schema: JsonValue },
  values: Record<string, JsonValue | undefined>,
): void {
  // A spread compiles to `Object.assign`, which would take a member `__proto__` for the prototype.
  const schema = Object.fromEntries(Object.entries(node.schema as JsonObject));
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
