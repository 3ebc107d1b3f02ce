import type { JsonObject, JsonValue } from '../../json/types';
import { isJsonObject } from '../../json/values/isJsonObject';
import { isOpenApiDraft } from '../document/drafts';
import { getKeywordValue } from '../document/getKeywordValue';
import type { ValueForm } from '../document/keywordSyntax';
import type { SchemaNode } from '../document/SchemaNode';

/** Each target is the name of a component or a reference. */
export type Discriminator = {
  propertyName: string;
  mapping?: Record<string, string>;
  defaultMapping?: string;
};

function isDiscriminatorObject(value: JsonValue): boolean {
  const {
    propertyName,
    mapping = {},
    defaultMapping = '',
  } = isJsonObject(value) ? value : ({} as JsonObject);
  return (
    isJsonObject(mapping) &&
    [propertyName, defaultMapping, ...Object.values(mapping)].every(
      text => typeof text === 'string',
    )
  );
}

/** The string is the form of Swagger 2.0. */
export const DISCRIMINATOR_FORM: ValueForm<string | Discriminator> = {
  accepts: (value): value is string | Discriminator =>
    typeof value === 'string' || isDiscriminatorObject(value),
  reason: 'Must have a propertyName, and a mapping only from values to schema names or references',
};

/** Returns null unless a well-formed `discriminator` is in effect. Outside OpenAPI, none is. */
export function readDiscriminator(node: SchemaNode): Discriminator | null {
  const value = getKeywordValue(node, 'discriminator');
  if (
    value === undefined ||
    !isOpenApiDraft(node.resource.draft) ||
    !DISCRIMINATOR_FORM.accepts(value)
  ) {
    return null;
  }
  return typeof value === 'string' ? { propertyName: value } : value;
}
