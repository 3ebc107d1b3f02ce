import { joinWords, MAX_VALUE_LENGTH, quoteValues } from '../../diff/rows/words/phrases';
import type { JsonObject } from '../../json/types';
import type { SchemaDocument } from '../../schema/document/createSchemaDocument';
import { isAppliedKeyword, type SchemaNode } from '../../schema/document/SchemaNode';
import { listDeclaredSchemas } from '../../schema/query/childSchemas';
import { listNames } from '../../schema/query/keywordValues';
import { ALL_TYPES } from '../../schema/typeMasks';
import { clipText } from '../../text/clipText';
import { resolveSchema } from '../resolveSchema';
import { formatType } from './formatType';

const MAX_DEPTH = 2;

const WORDED_KEYWORDS = ['type', 'const', 'enum', 'properties', 'required', '$ref', 'allOf'];

function isWorded(part: SchemaNode): boolean {
  return Object.keys(part.schema as JsonObject).every(
    keyword => WORDED_KEYWORDS.includes(keyword) || !isAppliedKeyword(part, keyword),
  );
}

/** A member on the way to the tested value. `properties` alone also passes when it is absent. */
type Member = { name: string; isRequired: boolean };

/**
 * Words the schema of an `if` or a `not`, such as "kind is “card”", or returns null when it is too
 * complex. `alwaysRequiredNames` are the members that the schema around `node` requires.
 */
export function describeCondition(
  document: SchemaDocument,
  node: SchemaNode,
  alwaysRequiredNames: string[],
): string | null {
  function listStateClauses(members: Member[], state: string): string[] | null {
    const subject = clipText(members.map(({ name }) => name).join('.'), MAX_VALUE_LENGTH) || 'it';
    const isPresent = ({ name, isRequired }: Member, depth: number): boolean =>
      isRequired || (depth === 0 && alwaysRequiredNames.includes(name));
    if (members.every(isPresent)) {
      return [`${subject} is ${state}`];
    }
    if (members.some(({ isRequired }) => isRequired)) {
      return null;
    }
    if (state === 'present') {
      return [];
    }
    return [`${subject} is ${state === 'absent' ? state : `${state} (or absent)`}`];
  }

  /** Returns null when the schema tests more than types, values and the presence of members. */
  function listClauses(nodes: SchemaNode[], members: Member[]): string[] | null {
    const schema = resolveSchema(document, nodes);
    const { parts, values, typeMask } = schema;
    if (values !== null) {
      return listStateClauses(members, quoteValues(values));
    }
    if (!parts.every(isWorded) || members.length > MAX_DEPTH) {
      return null;
    }
    const requiredNames = listNames(parts, 'required');
    const names = new Set(listNames(parts, 'properties').concat(requiredNames));
    if (names.size === 0) {
      const state = typeMask === ALL_TYPES ? 'present' : formatType(document, schema);
      return listStateClauses(members, typeMask === 0 ? 'absent' : state);
    }
    const clauseLists = Array.from(names, name =>
      listClauses(listDeclaredSchemas(document, parts, name), [
        ...members,
        { name, isRequired: requiredNames.includes(name) },
      ]),
    );
    return clauseLists.every(clauses => clauses !== null) ? clauseLists.flat() : null;
  }

  const clauses = listClauses([node], []);
  return clauses && (joinWords(clauses, 'and') || 'it is present');
}
