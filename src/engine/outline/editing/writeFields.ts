import { quoteValue } from '../../diff/rows/words/phrases';
import type { JsonObject } from '../../json/types';
import { appendToken } from '../../pointer/formatPointer';
import { getNodePointer, type SchemaNode } from '../../schema/document/SchemaNode';
import { listNames } from '../../schema/query/keywordValues';
import { getFieldOwner } from '../entries/listChildren';
import { listRequiredNames } from '../entries/listFields';
import { getEntrySchema, type SchemaEntry } from '../entries/OutlineEntry';
import { listRequirements } from '../words/listRequirements';
import {
  getFieldTarget,
  listDeclaringParts,
  listRequiredTargets,
  listRequiringParts,
} from './editTargets';
import type { SchemaWriter } from './SchemaWriter';
import { findNullableKeyword } from './spelling';
import { EditRefusal, type OutlineEdit } from './types';

/** Draft-04 and OpenAPI 3.0 forbid an empty `required`, so the last name takes the keyword along. */
function setRequired(
  writer: SchemaWriter,
  node: SchemaNode,
  name: string,
  isRequired: boolean,
): void {
  const otherNames = writer.listItems(node, 'required').filter(other => other !== name);
  const names = isRequired ? [...otherNames, name] : otherNames;
  writer.setKeyword(node, 'required', names.length > 0 ? names : undefined);
}

function getPropertiesPointer(node: SchemaNode): string {
  return appendToken(getNodePointer(node), 'properties');
}

export function writeRequired(writer: SchemaWriter, entry: SchemaEntry, isRequired: boolean): void {
  if (entry.holder) {
    writer.setMember(entry.holder.pointer, 'required', isRequired);
  } else {
    listRequiredTargets(entry).forEach(node => setRequired(writer, node, entry.name, isRequired));
  }
}

export function removeField(writer: SchemaWriter, entry: SchemaEntry): void {
  const [clause] = listRequirements(entry);
  if (clause !== undefined) {
    throw new EditRefusal(
      `${quoteValue(entry.name)} would still be required ${clause}. Change that rule first.`,
    );
  }
  for (const node of listDeclaringParts(entry)) {
    writer.setMember(getPropertiesPointer(node), entry.name, undefined);
  }
  listRequiringParts(entry).forEach(node => setRequired(writer, node, entry.name, false));
}

export function addField(
  writer: SchemaWriter,
  entry: SchemaEntry,
  { name, typeName, isRequired }: Extract<OutlineEdit, { kind: 'add' }>,
): void {
  const owner = getFieldOwner(entry);
  const { parts } = getEntrySchema(owner);
  if (listNames(parts, 'properties').includes(name)) {
    throw new EditRefusal(`There is already a field named ${quoteValue(name)}.`);
  }
  if (!isRequired && listRequiredNames(owner.document, parts).includes(name)) {
    throw new EditRefusal(`${quoteValue(name)} is already required here. Turn on Required.`);
  }
  const target = getFieldTarget(owner);
  const schema: JsonObject = typeName === null ? {} : { type: typeName };
  if (typeName === 'array' && findNullableKeyword(target) !== null) {
    schema.items = {};
  }
  if (writer.getKeyword(target, 'properties') === undefined) {
    writer.setKeyword(target, 'properties', Object.fromEntries([[name, schema]]));
  } else {
    writer.setMember(getPropertiesPointer(target), name, schema);
  }
  if (isRequired) {
    setRequired(writer, target, name, true);
  }
}
