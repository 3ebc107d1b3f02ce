import { stringifyJson } from '../json/stringifyJson';
import type { JsonObject } from '../json/types';
import type { SchemaDocument } from '../schema/document/createSchemaDocument';
import {
  listApplicableNodes,
  listKeywordValues,
  listPropertyNames,
  listPropertyNodes,
} from './listApplicableNodes';

export type Rename = { oldName: string; newName: string };

type Property = { name: string; typeKey: string };

type RenameQuery = {
  /** The schema that accepts the object, and the one that rejects it. */
  oldDocument: SchemaDocument;
  newDocument: SchemaDocument;
  objectSchemaPointer: string;
  object: JsonObject;
  /** The missing or the forbidden member. */
  name: string;
};

function listProperties(document: SchemaDocument, objectSchemaPointer: string): Property[] {
  const node = document.findNode(objectSchemaPointer);
  const objectNodes = listApplicableNodes(document, node === null ? [] : [node]);
  return Array.from(listPropertyNames(objectNodes), name => ({
    name,
    typeKey: stringifyJson(
      listKeywordValues(listPropertyNodes(document, objectNodes, name), 'type'),
    ),
  }));
}

function excludeProperties(properties: Property[], excluded: Property[]): Property[] {
  const excludedNames = new Set(excluded.map(property => property.name));
  return properties.filter(property => !excludedNames.has(property.name));
}

function getSpellingKey({ name }: Property): string {
  return name.toLowerCase().replace(/[-_ ]/g, '');
}

/**
 * Pairs a property that only the old schema declares with one that only the new schema declares,
 * when they alone share a spelling (`user_id`, `userId`), or else they alone share a type.
 */
export function findRename(query: RenameQuery): Rename | null {
  const { object, objectSchemaPointer } = query;
  const oldProperties = listProperties(query.oldDocument, objectSchemaPointer);
  const newProperties = listProperties(query.newDocument, objectSchemaPointer);
  const removed = excludeProperties(oldProperties, newProperties);
  const added = excludeProperties(newProperties, oldProperties);
  const subject = removed.concat(added).find(property => property.name === query.name);
  if (subject === undefined) {
    return null;
  }
  for (const getKey of [getSpellingKey, (property: Property) => property.typeKey]) {
    const sources = removed.filter(property => getKey(property) === getKey(subject));
    const destinations = added.filter(property => getKey(property) === getKey(subject));
    if (sources.length === 1 && destinations.length === 1) {
      const rename = { oldName: sources[0].name, newName: destinations[0].name };
      const isPending =
        Object.hasOwn(object, rename.oldName) && !Object.hasOwn(object, rename.newName);
      return isPending ? rename : null;
    }
  }
  return null;
}
