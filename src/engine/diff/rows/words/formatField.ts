import { formatMemberStep } from '../../../fields/formatMemberStep';
import type { JsonObject } from '../../../json/types';
import type { SchemaDocument } from '../../../schema/document/createSchemaDocument';
import {
  findDefinitionName,
  isDefinition,
  type SchemaNode,
} from '../../../schema/document/SchemaNode';
import { clipText } from '../../../text/clipText';
import type { ComparisonUse } from '../ComparisonUse';
import type { SchemaChange } from '../SchemaChange';

const MAX_NAME_LENGTH = 80;
/** A longer `title` is a sentence, not a name. */
const MAX_TITLE_LENGTH = 32;
const ROOT_FIELD = 'Whole payload';

/** The `key` of a change in one of these keywords is the name of the field that it concerns. */
export const FIELD_KEYWORDS = [
  'properties',
  'required',
  'dependentRequired',
  'dependentSchemas',
  'dependencies',
];

/** Returns the name of a component or a definition, and null for any other schema. */
export function findSchemaName(node: SchemaNode): string | null {
  const name = findDefinitionName(node);
  return name === null ? null : clipText(name, MAX_NAME_LENGTH);
}

export function findTitle({ schema }: SchemaNode): string | null {
  const { title } = schema as JsonObject;
  return typeof title === 'string' && title !== '' && title.length <= MAX_TITLE_LENGTH
    ? title
    : null;
}

export function formatMember(name: string): string {
  return formatMemberStep(clipText(name, MAX_NAME_LENGTH));
}

function formatStep([keyword, key]: string[]): string {
  switch (keyword) {
    case 'properties':
      return formatMember(key);
    case 'patternProperties':
    case 'additionalProperties':
    case 'unevaluatedProperties':
      return '.*';
    case 'items':
    case 'prefixItems':
    case 'additionalItems':
    case 'unevaluatedItems':
    case 'contains':
      return `[${key ?? ''}]`;
    default:
      return '';
  }
}

/** False for the root of a document, a definition, and a schema that a description embeds. */
export function isNested(node: SchemaNode): node is SchemaNode & { parent: SchemaNode } {
  const { parent, path } = node;
  const holdsSubschemas = parent?.resource.dialect[path[0]]?.valueForm.forEachSubschema;
  return holdsSubschemas !== undefined && path.length <= 2 && !isDefinition(node);
}

/** Returns text such as `Order.items[].sku`. A subject of several words only names the root. */
export function formatField(
  start: SchemaNode,
  suffix: string,
  nameRoot: ComparisonUse['nameRoot'],
): string {
  let node = start;
  let path = suffix;
  for (; isNested(node) && !nameRoot?.(node); node = node.parent) {
    path = formatStep(node.path) + path;
  }
  const name = findSchemaName(node);
  if (name !== null) {
    return name + path;
  }
  const subject = nameRoot?.(node) ?? findTitle(node) ?? ROOT_FIELD;
  return path !== '' && /\s/.test(subject) ? path.replace(/^\./, '') : subject + path;
}

export function formatChangeField(
  { entry: { pointer, keyword, key } }: SchemaChange,
  candidate: SchemaDocument,
  nameRoot: ComparisonUse['nameRoot'],
): string {
  const owner = candidate.findNode(pointer);
  const suffix = key !== null && FIELD_KEYWORDS.includes(keyword) ? formatMember(key) : '';
  return owner === null ? pointer : formatField(owner, suffix, nameRoot);
}
