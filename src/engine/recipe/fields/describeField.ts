import { listDistinct } from '../../collections';
import { stringifyJson } from '../../json/values/stringifyJson';
import { formatPointer } from '../../pointer/formatPointer';
import { parsePointer } from '../../pointer/parsePointer';
import type { SchemaDocument } from '../../schema/document/createSchemaDocument';
import { listPossibleSchemasAt } from '../../schema/query/childSchemas';
import {
  listAllowedValues,
  listDeclaredTypes,
  listKeywordValues,
} from '../../schema/query/keywordValues';
import { WILDCARD } from '../../wildcards/listMatches';
import type { FieldPointer } from '../types';
import type { FieldDeclaration } from './types';

/** Combines what `documents` say. An API has one for each body. The first item stands for `*`. */
export function describeField(documents: SchemaDocument[], field: FieldPointer): FieldDeclaration {
  const tokens = parsePointer(field) ?? [];
  const pointer = formatPointer(tokens.map(token => (token === WILDCARD ? 0 : token)));
  const nodes = documents.flatMap(document => listPossibleSchemasAt(document, pointer));
  const typeNames = listDeclaredTypes(nodes);
  const listedValues = listAllowedValues(nodes);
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
