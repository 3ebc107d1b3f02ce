import {
  isAlias,
  isScalar,
  isSeq,
  type Alias,
  type Document,
  type ParsedNode,
  type Scalar,
  type YAMLMap,
} from 'yaml';
import { BYTES_PER_MEGABYTE, MAX_DOCUMENT_BYTES } from '../../engine/limits';
import type { FormatError } from '../FormatError';
import { findMisreadSpace, TEMPLATE_MESSAGE, type YamlProblem } from './findYamlCause';
import { createYamlError, findDocumentProblem, type YamlSource } from './parseYamlDocuments';

/** The JSON text of a node. A merge key needs the `members` of a mapping or a sequence's `items`. */
type ConvertedNode = { text: string; members?: Map<string, string>; items?: ConvertedNode[] };

/** The total length of text that the aliases of one file may repeat. Nested aliases multiply it. */
const MAX_ALIAS_EXPANSION = 2 * MAX_DOCUMENT_BYTES;
const DECIMAL_NUMBER = /^([-+]?)(?=\.?\d)0*(\d*)(?:\.(\d*))?([eE][-+]?\d+)?$/;
const HEXADECIMAL_OR_OCTAL_NUMBER = /^0[xo][\da-fA-F]{1,1000}$/;

/** Respells a number of the YAML core schema for JSON, without rounding. Null if JSON has none. */
function convertNumber(source: string): string | null {
  const match = DECIMAL_NUMBER.exec(source);
  if (match === null) {
    return HEXADECIMAL_OR_OCTAL_NUMBER.test(source) ? BigInt(source).toString() : null;
  }
  const [, sign, integer, fraction, exponent = ''] = match;
  return `${sign === '-' ? '-' : ''}${integer || '0'}${fraction ? `.${fraction}` : ''}${exponent}`;
}

/**
 * Returns a function that converts a document of `yamlSource` to compact JSON, keeping number text
 * and member order. That function throws FormatError.
 */
export function createYamlConverter(yamlSource: YamlSource): (document: Document.Parsed) => string {
  const nodesByAnchor = new Map<string, ConvertedNode>();
  let aliasExpansion = 0;

  function createError(offset: number, message: string): FormatError {
    return createYamlError(yamlSource, { offset, message });
  }

  function assertNoProblem(problem: YamlProblem | null): void {
    if (problem !== null) {
      throw createYamlError(yamlSource, problem);
    }
  }

  function convertAlias({ source, range }: Alias.Parsed): ConvertedNode {
    const target = nodesByAnchor.get(source);
    if (target === undefined) {
      throw createError(range[0], `*${source} has no anchor before it, or contains itself`);
    }
    aliasExpansion += target.text.length;
    if (aliasExpansion > MAX_ALIAS_EXPANSION) {
      const megabytes = MAX_ALIAS_EXPANSION / BYTES_PER_MEGABYTE;
      throw createError(range[0], `Aliases repeat more than ${megabytes} MB`);
    }
    return target;
  }

  function convertScalar(scalar: Scalar.Parsed): ConvertedNode {
    assertNoProblem(findMisreadSpace(yamlSource.text, scalar));
    const { value, source, range } = scalar;
    const text = typeof value === 'number' ? convertNumber(source) : JSON.stringify(value);
    if (text === null) {
      throw createError(range[0], `JSON has no number ${source}`);
    }
    return { text };
  }

  function convertMapping(mapping: YAMLMap.Parsed): ConvertedNode {
    const members = new Map<string, string>();
    const ownNames = new Set<string>();
    for (const { key, value } of mapping.items) {
      if (!isScalar(key)) {
        const offset = (key ?? mapping).range[0];
        const isTemplate = yamlSource.text.startsWith('{{', offset - 1);
        throw createError(offset, isTemplate ? TEMPLATE_MESSAGE : 'A key must be text or a number');
      }
      assertNoProblem(findMisreadSpace(yamlSource.text, key));
      if (key.anchor !== undefined) {
        convertNode(key);
      }
      const child = convertNode(value);
      const name = key.source;
      if (name === '<<' && key.type === 'PLAIN') {
        for (const source of child.items ?? [child]) {
          if (source.members === undefined) {
            throw createError(key.range[0], 'Only mappings can be merged with <<');
          }
          source.members.forEach((text, member) =>
            members.set(member, members.get(member) ?? text),
          );
        }
      } else if (ownNames.has(name)) {
        throw createError(key.range[0], `Duplicate key ${JSON.stringify(name)}`);
      } else {
        ownNames.add(name);
        members.set(name, child.text);
      }
    }
    const parts: string[] = [];
    members.forEach((text, name) => parts.push(`${JSON.stringify(name)}:${text}`));
    return { text: `{${parts.join()}}`, members };
  }

  function convertContent(node: Exclude<ParsedNode, Alias.Parsed>): ConvertedNode {
    if (isScalar(node)) {
      return convertScalar(node);
    }
    if (isSeq(node)) {
      const items = node.items.map(item => convertNode(item));
      return { text: `[${items.map(item => item.text).join()}]`, items };
    }
    return convertMapping(node);
  }

  function convertNode(node: ParsedNode | null): ConvertedNode {
    if (node === null) {
      return { text: 'null' };
    }
    if (isAlias(node)) {
      return convertAlias(node);
    }
    if (node.anchor === undefined) {
      return convertContent(node);
    }
    nodesByAnchor.delete(node.anchor);
    const converted = convertContent(node);
    nodesByAnchor.set(node.anchor, converted);
    return converted;
  }

  return document => {
    assertNoProblem(findDocumentProblem(yamlSource, document));
    nodesByAnchor.clear();
    return convertNode(document.contents).text;
  };
}
