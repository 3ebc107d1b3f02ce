import { stringifyJson } from '../../json/values/stringifyJson';
import { formatPointer } from '../../pointer/formatPointer';
import { parsePointer } from '../../pointer/parsePointer';
import type { SchemaDocument } from '../../schema/document/createSchemaDocument';
import type { SchemaNode } from '../../schema/document/SchemaNode';
import { listPossibleSchemasAt } from '../../schema/query/childSchemas';
import { getAllowedValues, listKeywordValues } from '../../schema/query/keywordValues';
import { listTypeNames, type TypeValue } from '../../schema/typeMasks';
import { WILDCARD } from '../../wildcards/listMatches';
import type { FieldPointer } from '../types';
import type { FieldDeclaration } from './types';

function listDistinct(texts: string[]): string[] {
  return Array.from(new Set(texts));
}

export function listDeclaredTypes(nodes: SchemaNode[]): string[] {
  const types = listKeywordValues(nodes, 'type');
  return listDistinct(types.flatMap(type => listTypeNames(type as TypeValue)));
}

/** Combines what `documents` say. An API has one for each body. The first item stands for `*`. */
export function describeField(documents: SchemaDocument[], field: FieldPointer): FieldDeclaration {
  const tokens = parsePointer(field) ?? [];
  const pointer = formatPointer(tokens.map(token => (token === WILDCARD ? 0 : token)));
  const nodes = documents.flatMap(document => listPossibleSchemasAt(document, pointer));
  const typeNames = listDeclaredTypes(nodes);
  const listedValues = nodes.flatMap(node => getAllowedValues(node) ?? []);
  const typeValues = [
    ...(typeNames.includes('boolean') && listedValues.length === 0 ? [true, false] : []),
    ...(typeNames.includes('null') ? [null] : []),
  ];
  return {
    typeNames,
    allowedValues: listDistinct(listedValues.concat(typeValues).map(value => stringifyJson(value))),
    defaultValues: listDistinct(
      listKeywordValues(nodes, 'default').map(value => stringifyJson(value)),
    ),
  };
}
