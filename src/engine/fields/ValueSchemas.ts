import { getOrInsert } from '../collections';
import { isJsonObject } from '../json/values/isJsonObject';
import { testPattern } from '../pattern/compilePattern';
import type { PatternCompiler } from '../schema/createPatternCompiler';
import type { SchemaDocument } from '../schema/document/createSchemaDocument';
import { getKeywordValue } from '../schema/document/getKeywordValue';
import { isAppliedKeyword, type SchemaNode } from '../schema/document/SchemaNode';
import { getItemKeywords, listChildSchemas } from '../schema/query/childSchemas';
import { listConjuncts, listPossibleSchemas } from '../schema/query/inPlaceSchemas';
import { findUnionKeyword, listNames } from '../schema/query/keywordValues';
import { findSubschema, listSubschemas } from '../schema/query/subschemas';
import type { SchemaSide } from '../schema/types';

/** A side has one for each distinct schema of the payloads, which is nearly always one. */
export type SchemaSource = {
  side: SchemaSide;
  document: SchemaDocument;
  compilePattern: PatternCompiler;
};

const REST_KEYWORDS = ['additionalProperties', 'unevaluatedProperties'];
const BRANCH_KEYWORDS = ['mapping', 'then', 'else'];
const CHILD_KEYWORDS = [
  'properties',
  'patternProperties',
  'items',
  'prefixItems',
  ...REST_KEYWORDS,
];

/** False for `true`, `false` and `{}`, which only open or close an object or an array. */
function describesValue(node: SchemaNode): boolean {
  return (
    isJsonObject(node.schema) &&
    Object.keys(node.schema).some(keyword => isAppliedKeyword(node, keyword))
  );
}

/** The subschemas of one source that can apply to a field's values, in any branch. */
export class ValueSchemas {
  readonly source: SchemaSource;
  /** Those that the parent's schemas hold for the field. */
  readonly declarations: SchemaNode[];
  readonly nodes: SchemaNode[];
  /** Those of `nodes` that describe members or items. */
  readonly containerNodes: SchemaNode[];
  private members: Map<string, SchemaNode[]> | null = null;

  constructor(source: SchemaSource, declarations: SchemaNode[]) {
    this.source = source;
    this.declarations = declarations;
    this.nodes = listPossibleSchemas(source.document, declarations);
    this.containerNodes = this.nodes.filter(node =>
      CHILD_KEYWORDS.some(keyword => getKeywordValue(node, keyword) !== undefined),
    );
  }

  /** By each name in `properties` or `required`. A `false` schema forbids a name, and declares none. */
  getMembers(): Map<string, SchemaNode[]> {
    if (this.members === null) {
      this.members = new Map();
      for (const node of this.containerNodes) {
        for (const name of listNames([node], 'properties')) {
          const schema = findSubschema(this.source.document, node, 'properties', name);
          if (schema !== null && schema.schema !== false) {
            getOrInsert(this.members, name, () => []).push(schema);
          }
        }
      }
      for (const name of listNames(this.nodes, 'required')) {
        getOrInsert(this.members, name, () => []);
      }
    }
    return this.members;
  }

  /** Leaves out the names that are `readOnly` in a request, or `writeOnly` in a response. */
  listExpectedNames(): string[] {
    return Array.from(this.getMembers().keys()).filter(name => !this.isExcluded(name));
  }

  /** True when a value can pass `nodes` in more than one way. */
  hasBranches(): boolean {
    return this.nodes.some(
      node =>
        findUnionKeyword(node) !== undefined ||
        BRANCH_KEYWORDS.some(keyword => getKeywordValue(node, keyword) !== undefined),
    );
  }

  /** Lists the schemas of a map's values: those for `name`, or with null those for any name. */
  listEntrySchemas(name: string | null): SchemaNode[] {
    const { document, compilePattern } = this.source;
    return this.containerNodes.flatMap(node => [
      ...listNames([node], 'patternProperties')
        .filter(pattern => name === null || testPattern(compilePattern(pattern), name))
        .flatMap(pattern => findSubschema(document, node, 'patternProperties', pattern) ?? [])
        .filter(schema => schema.schema !== false),
      ...REST_KEYWORDS.flatMap(keyword => listSubschemas(document, node, keyword)).filter(
        describesValue,
      ),
    ]);
  }

  listItemSchemas(index: number): SchemaNode[] {
    return this.containerNodes
      .flatMap(node => listChildSchemas(this.source, node, index))
      .filter(schema => schema.schema !== false);
  }

  getTupleLength(): number {
    return this.containerNodes.reduce((length, node) => {
      const tuple = getKeywordValue(node, getItemKeywords(node).tupleKeyword);
      return Array.isArray(tuple) ? Math.max(length, tuple.length) : length;
    }, 0);
  }

  hasSameChildren(other: ValueSchemas): boolean {
    return (
      this.containerNodes.length === other.containerNodes.length &&
      this.containerNodes.every(node => other.containerNodes.includes(node))
    );
  }

  /** A name that one branch of a union excludes is still expected if another declares it. */
  private isExcluded(name: string): boolean {
    const { document } = this.source;
    const excludesName = (node: SchemaNode): boolean => node.excludedNames?.has(name) ?? false;
    return (
      this.nodes.some(excludesName) &&
      (this.declarations.every(node => listConjuncts(document, [node]).some(excludesName)) ||
        this.containerNodes
          .filter(node => findSubschema(document, node, 'properties', name) !== null)
          .every(excludesName))
    );
  }
}
