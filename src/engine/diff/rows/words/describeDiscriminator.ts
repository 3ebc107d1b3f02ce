import type { JsonObject, JsonValue } from '../../../json/types';
import type { Sides } from '../../../schema/comparison/sides';
import type { ChangeEntry } from '../SchemaChange';
import { quoteValue, type Wording } from './phrases';

/** True when the values of `entry` are Discriminator Objects, not subschemas. */
export function isDiscriminatorEntry({ keyword, key }: ChangeEntry): boolean {
  return keyword === 'mapping' && key === null;
}

export function getPropertyName(discriminator: JsonValue): JsonValue {
  return (discriminator as JsonObject).propertyName ?? null;
}

/** `names` has the name of the schema that each side selects, or null. */
export function describeMapping({ key }: ChangeEntry, names: Sides<string | null>): Wording {
  const subject = key === null ? 'An unknown type' : `Type ${quoteValue(key)}`;
  if (names.candidate === null) {
    return { message: `${subject} no longer selects ${names.baseline}` };
  }
  if (names.baseline !== null) {
    return { message: `${subject} now selects ${names.candidate}, not ${names.baseline}` };
  }
  return {
    message:
      key === null ? `${subject} now selects ${names.candidate}` : `New type ${quoteValue(key)}`,
  };
}
