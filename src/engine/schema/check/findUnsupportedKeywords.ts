import type { JsonObject, JsonValue } from '../../json/types';
import type { PatternCompiler } from '../createPatternCompiler';
import type { SchemaDocument } from '../document/createSchemaDocument';
import { DRAFTS, identifyDraft } from '../document/drafts';
import { getKeywordSyntax, type ValueKind } from '../document/keywordSyntax';
import { getKeywordPointer, type SchemaNode } from '../document/SchemaNode';
import { formatPattern, formatSchemaValue } from '../formatSchemaValue';
import type { SchemaOptions, UnsupportedKeyword } from '../types';
import { findReferenceCycles } from './findReferenceCycles';
import { findSubsetProblem, OUTSIDE_SUBSET_REASON } from './findSubsetProblem';
import { findValueProblem } from './findValueProblem';

type Problem = Pick<UnsupportedKeyword, 'reason' | 'remedy'>;

/** In UTF-16 code units. The list ends here, because every pointer can repeat a huge name. */
const MAX_LIST_TEXT_LENGTH = 2_000_000;

const CYCLE_REASON = 'Leads back to itself without descending into the payload';

function findDraftProblem(node: SchemaNode, schemaUri: JsonValue): string | null {
  const draft = identifyDraft(schemaUri);
  if (draft === null) {
    return `${formatSchemaValue(schemaUri)} is not a supported draft`;
  }
  return draft === node.resource.draft
    ? null
    : 'Only a schema with its own $id can change the draft';
}

function findUnknownKeywordProblem(
  node: SchemaNode,
  keyword: string,
  { profile, annotationKeywords }: SchemaOptions,
): Problem | null {
  if (annotationKeywords?.includes(keyword)) {
    return profile === 'full' ? null : { reason: OUTSIDE_SUBSET_REASON, remedy: 'fullProfile' };
  }
  const isInOtherDraft = DRAFTS.some(draft => getKeywordSyntax(keyword, draft) !== null);
  const reason = `Not a keyword of ${isInOtherDraft ? node.resource.draft : 'JSON Schema'}`;
  return profile === 'full'
    ? { reason, remedy: 'annotationKeyword' }
    : { reason: `${reason}. Full JSON Schema lets you mark it as an annotation`, remedy: null };
}

/** Lists the reasons why `document` fails closed, whether or not a payload can reach them. */
export function findUnsupportedKeywords(
  document: SchemaDocument,
  options: SchemaOptions,
  compilePattern: PatternCompiler,
): UnsupportedKeyword[] {
  const unsupported: UnsupportedKeyword[] = [];
  let textLength = 0;

  function addProblem(node: SchemaNode, keyword: string, problem: Problem | null): void {
    if (problem !== null && textLength <= MAX_LIST_TEXT_LENGTH) {
      const pointer = getKeywordPointer(node, keyword);
      textLength += pointer.length + problem.reason.length;
      unsupported.push({ pointer, keyword, ...problem });
    }
  }

  function findPatternProblem(sources: string[]): string | null {
    const source = sources.find(candidate => !compilePattern(candidate).ok);
    return source === undefined
      ? null
      : `${formatPattern(source)} is not a valid regular expression`;
  }

  /** Checks what a well-formed value refers to. */
  function findMeaningProblem(node: SchemaNode, value: JsonValue, kind: ValueKind): string | null {
    switch (kind) {
      case 'pattern':
        return findPatternProblem([value as string]);
      case 'patternSchemaMap':
        return findPatternProblem(Object.keys(value as JsonObject));
      case 'reference':
        return document.resolveReference(node, value as string) === null
          ? `${formatSchemaValue(value)} does not identify one schema in this document`
          : null;
      default:
        return null;
    }
  }

  function checkKeyword(node: SchemaNode, keyword: string, value: JsonValue): void {
    const syntax = getKeywordSyntax(keyword, node.resource.draft);
    if (syntax === null) {
      return addProblem(node, keyword, findUnknownKeywordProblem(node, keyword, options));
    }
    const reason =
      keyword === '$schema'
        ? findDraftProblem(node, value)
        : (findValueProblem(value, syntax.valueKind) ??
          findMeaningProblem(node, value, syntax.valueKind));
    if (reason !== null) {
      return addProblem(node, keyword, { reason, remedy: null });
    }
    const subsetReason =
      options.profile === 'subset' ? findSubsetProblem(node, keyword, value) : null;
    if (subsetReason !== null) {
      addProblem(node, keyword, { reason: subsetReason, remedy: 'fullProfile' });
    }
  }

  for (let index = 0; index < document.nodes.length; index++) {
    const node = document.nodes[index];
    const schema = node.schema as JsonObject;
    for (const keyword in schema) {
      checkKeyword(node, keyword, schema[keyword]);
    }
  }
  for (const { source, keyword } of findReferenceCycles(document)) {
    addProblem(source, keyword, { reason: CYCLE_REASON, remedy: null });
  }
  return unsupported;
}
