import type { JsonObject, JsonValue } from '../../json/types';
import type { PatternCompiler } from '../createPatternCompiler';
import type { SchemaDocument } from '../document/createSchemaDocument';
import { DRAFTS, identifyDraft } from '../document/drafts';
import { isInMetaschema } from '../document/findMetaschema';
import { getKeywordValue } from '../document/getKeywordValue';
import type { DialectsByDraft, KeywordSyntax, ValueForm } from '../document/keywordSyntax';
import { getKeywordSyntax, isAppliedKeyword, type SchemaNode } from '../document/SchemaNode';
import { formatPattern, formatSchemaValue } from '../formatSchemaValue';
import type { SchemaOptions, UnsupportedKeyword } from '../types';
import { findReferenceCycles } from './findReferenceCycles';

type Problem = Pick<UnsupportedKeyword, 'reason' | 'remedy'>;

export type KeywordProblem = Problem & { node: SchemaNode; keyword: string };

const OUTSIDE_SUBSET_REASON = 'Not part of the strict subset';
const CYCLE_REASON = 'Leads back to itself without descending into the payload';

function findDraftProblem(node: SchemaNode, schemaUri: JsonValue): string | null {
  const draft = identifyDraft(schemaUri, node.resource.draft);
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
  dialects: DialectsByDraft,
): Problem | null {
  if (annotationKeywords?.includes(keyword)) {
    return profile === 'full' ? null : { reason: OUTSIDE_SUBSET_REASON, remedy: 'fullProfile' };
  }
  const isInOtherDraft = DRAFTS.some(draft => keyword in dialects[draft]);
  const reason = `Not a keyword of ${isInOtherDraft ? node.resource.draft : 'JSON Schema'}`;
  return profile === 'full'
    ? { reason, remedy: 'annotationKeyword' }
    : { reason: `${reason}. Full JSON Schema lets you mark it as an annotation`, remedy: null };
}

/**
 * Returns why the subset profile refuses a keyword that the full profile accepts, or null. The
 * subset implements 2020-12 only, so it refuses whatever means something else in the node's draft.
 */
function findSubsetProblem(
  node: SchemaNode,
  keyword: string,
  syntax: KeywordSyntax,
): string | null {
  if (!syntax.isInSubset) {
    return OUTSIDE_SUBSET_REASON;
  }
  const value = (node.schema as JsonObject)[keyword];
  const reason = syntax.findSubsetProblem?.(value, node.parent === null) ?? null;
  if (
    reason === null &&
    isAppliedKeyword(node, keyword) &&
    getKeywordValue(node, keyword) === undefined
  ) {
    return `Beside $ref it is ignored in ${node.resource.draft}, but applies in the strict subset`;
  }
  return reason;
}

/** Lists the reasons why `document` fails closed, whether or not a payload can reach them. */
export function findKeywordProblems(
  document: SchemaDocument,
  options: SchemaOptions,
  compilePattern: PatternCompiler,
): KeywordProblem[] {
  const problems: KeywordProblem[] = [];

  function addProblem(node: SchemaNode, keyword: string, problem: Problem | null): void {
    // In the subset profile, the reference to a metaschema is the problem, and not its keywords.
    if (problem !== null && !isInMetaschema(node)) {
      problems.push({ node, keyword, ...problem });
    }
  }

  function findPatternProblem(sources: string[]): string | null {
    for (const source of sources) {
      const pattern = compilePattern(source);
      if (!pattern.ok) {
        return `${formatPattern(source)} ${pattern.problem}`;
      }
    }
    return null;
  }

  function findValueProblem(node: SchemaNode, value: JsonValue, form: ValueForm): string | null {
    if (!form.accepts(value)) {
      return form.reason;
    }
    if (form.isReference && document.resolveReference(node, value as string) === null) {
      return `${formatSchemaValue(value)} does not identify one schema in this document`;
    }
    return form.listPatterns ? findPatternProblem(form.listPatterns(value)) : null;
  }

  function checkKeyword(node: SchemaNode, keyword: string, value: JsonValue): void {
    const syntax = getKeywordSyntax(node, keyword);
    if (syntax === null) {
      return addProblem(
        node,
        keyword,
        findUnknownKeywordProblem(node, keyword, options, document.dialects),
      );
    }
    const reason =
      keyword === '$schema' && syntax.role === 'identifier'
        ? findDraftProblem(node, value)
        : findValueProblem(node, value, syntax.valueForm);
    if (reason !== null) {
      return addProblem(node, keyword, { reason, remedy: null });
    }
    const subsetReason =
      options.profile === 'subset' ? findSubsetProblem(node, keyword, syntax) : null;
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
  return problems;
}
