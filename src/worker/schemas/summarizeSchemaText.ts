import { isJsonObject } from '../../engine/json/values/isJsonObject';
import { compileSchema, loadSchema } from '../../engine/schema/compileSchema';
import type { SchemaDraft } from '../../engine/schema/document/drafts';
import { hasRootAssertion } from '../../engine/schema/query/hasRootAssertion';
import type { UnsupportedKeyword } from '../../engine/schema/types';
import { getUtf8Length } from '../../engine/text/textLength';
import { findKeywordHazard, type KeywordHazard } from './findKeywordHazard';

/** `pointer` is the keyword's first use. */
export type UnknownKeyword = { keyword: string; pointer: string; hazard: KeywordHazard | null };

/** What an import shows of a schema before it is stored. */
export type SchemaSummary = {
  title: string | null;
  draft: SchemaDraft | null;
  sizeBytes: number;
  hasRootAssertion: boolean;
  /** True when the strict subset refuses something that the full profile accepts or can ignore. */
  needsFullProfile: boolean;
  unknownKeywords: UnknownKeyword[];
  /** The first cause of failing closed that no option removes. */
  defect: UnsupportedKeyword | null;
};

function listUnknownKeywords(unsupported: UnsupportedKeyword[]): UnknownKeyword[] {
  const keywordsByName = new Map<string, UnknownKeyword>();
  for (const { keyword, pointer, remedy } of unsupported) {
    if (remedy === 'annotationKeyword' && !keywordsByName.has(keyword)) {
      keywordsByName.set(keyword, { keyword, pointer, hazard: findKeywordHazard(keyword) });
    }
  }
  return Array.from(keywordsByName.values());
}

export function summarizeSchemaText(text: string): SchemaSummary {
  const { status, document } = loadSchema(text, { profile: 'full', checksFormats: true });
  const unknownKeywords = listUnknownKeywords(status.unsupported);
  const root = document?.root.schema ?? null;
  return {
    title: isJsonObject(root) && typeof root.title === 'string' ? root.title : null,
    draft: status.draft,
    sizeBytes: getUtf8Length(text),
    hasRootAssertion: document !== null && hasRootAssertion(document),
    needsFullProfile:
      unknownKeywords.length > 0 ||
      compileSchema(text, { profile: 'subset' }).unsupported.some(
        ({ remedy }) => remedy === 'fullProfile',
      ),
    unknownKeywords,
    defect: status.unsupported.find(({ remedy }) => remedy === null) ?? null,
  };
}
