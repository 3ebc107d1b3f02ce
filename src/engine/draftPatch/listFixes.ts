import { getJsonType } from '../json/getJsonType';
import { isJsonObject } from '../json/isJsonObject';
import { stringifyJson } from '../json/stringifyJson';
import type { JsonValue } from '../json/types';
import { appendToken } from '../pointer/formatPointer';
import { getValueAtPointer } from '../pointer/getValueAtPointer';
import { parsePointer } from '../pointer/parsePointer';
import type { EvidenceError } from '../replay/types';
import type { SchemaDocument } from '../schema/document/createSchemaDocument';
import type { SchemaNode } from '../schema/document/SchemaNode';
import { formatSchemaValue } from '../schema/formatSchemaValue';
import { findRename } from './findRename';
import { getParentPointer } from './getParentPointer';
import { listApplicableNodes, listPropertyNodes } from './listApplicableNodes';
import { listBoundValues, listConvertedTexts, listDeclaredValues } from './listEvidentValues';
import type { Fix } from './types';

export type FixContext = {
  instance: JsonValue;
  error: EvidenceError;
  /** The schema that reports `error`. */
  document: SchemaDocument;
  otherDocument: SchemaDocument | null;
  /** False when the fix will also be applied to payloads that have other values. */
  isForOnePayload: boolean;
};

/** `fallback` is for when none of `proposals`, which are in order of preference, is valid. */
type FixOptions = { proposals: Fix[]; fallback: Fix };

/** These keywords report a missing member at the containing object. */
export const MISSING_MEMBER_KEYWORDS = ['required', 'dependentRequired', 'dependencies'];

/** Another type would only evade any other keyword: `"0"` passes `exclusiveMinimum: 0`. */
const CONVERSION_KEYWORDS = ['type', 'enum', 'const'];

function getKeywordValueOfError({ document, error }: FixContext): JsonValue | undefined {
  return getValueAtPointer(document.root.schema, error.schemaPointer);
}

function listNodesOfError({ document, error }: FixContext): SchemaNode[] {
  const node = document.findNode(getParentPointer(error.schemaPointer));
  return listApplicableNodes(document, node === null ? [] : [node]);
}

function findMissingName(context: FixContext): string | undefined {
  const { error, instance } = context;
  const object = getValueAtPointer(instance, error.instancePointer);
  if (!MISSING_MEMBER_KEYWORDS.includes(error.keyword) || !isJsonObject(object)) {
    return undefined;
  }
  const value = getKeywordValueOfError(context);
  const nameLists = isJsonObject(value) ? Object.values(value) : [value];
  return nameLists
    .flatMap(names => (Array.isArray(names) ? names : []))
    .filter(name => typeof name === 'string')
    .find(name => !Object.hasOwn(object, name) && error.message.includes(formatSchemaValue(name)));
}

function listMoves(context: FixContext, objectPointer: string, name: string): Fix[] {
  const object = getValueAtPointer(context.instance, objectPointer);
  if (context.otherDocument === null || !isJsonObject(object)) {
    return [];
  }
  const rename = findRename({
    oldDocument: context.otherDocument,
    newDocument: context.document,
    objectSchemaPointer: getParentPointer(context.error.schemaPointer),
    object,
    name,
  });
  if (rename === null) {
    return [];
  }
  const from = appendToken(objectPointer, rename.oldName);
  return [{ op: 'move', from, path: appendToken(objectPointer, rename.newName) }];
}

function listAdditions(context: FixContext, name: string): FixOptions {
  const objectPointer = context.error.instancePointer;
  const path = appendToken(objectPointer, name);
  const nodes = listPropertyNodes(context.document, listNodesOfError(context), name);
  const additions = listDeclaredValues(nodes).map((value): Fix => {
    return { op: 'add', path, valueText: stringifyJson(value) };
  });
  return {
    proposals: listMoves(context, objectPointer, name).concat(additions),
    fallback: { op: 'add', path, valueText: null },
  };
}

function listRemovals(context: FixContext): FixOptions {
  const path = context.error.instancePointer;
  const name = parsePointer(path)?.pop() ?? '';
  return {
    proposals: listMoves(context, getParentPointer(path), name),
    fallback: { op: 'remove', path },
  };
}

function listReplacements(context: FixContext): FixOptions {
  const { instancePointer: path, keyword } = context.error;
  const value = getValueAtPointer(context.instance, path) ?? null;
  const fallback: Fix = { op: 'replace', path, valueText: null };
  if (['object', 'array'].includes(getJsonType(value))) {
    // A default would discard the contents.
    return { proposals: [], fallback };
  }
  const nodes = listNodesOfError(context);
  const schemaValues = listBoundValues(nodes, keyword).concat(listDeclaredValues(nodes));
  const isConvertible = context.isForOnePayload && CONVERSION_KEYWORDS.includes(keyword);
  const valueTexts = (isConvertible ? listConvertedTexts(nodes, value) : []).concat(
    schemaValues.map(schemaValue => stringifyJson(schemaValue)),
  );
  return { proposals: valueTexts.map(valueText => ({ op: 'replace', path, valueText })), fallback };
}

export function listFixes(context: FixContext): FixOptions {
  const { keyword, instancePointer } = context.error;
  const missingName = findMissingName(context);
  if (missingName !== undefined) {
    return listAdditions(context, missingName);
  }
  const isFalseSchema = keyword !== 'const' && getKeywordValueOfError(context) === false;
  const isForbidden = instancePointer !== '' && (isFalseSchema || keyword === 'propertyNames');
  return isForbidden ? listRemovals(context) : listReplacements(context);
}
