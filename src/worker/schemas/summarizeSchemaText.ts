import { isJsonObject } from '../../engine/json/values/isJsonObject';
import { compileSchema, loadSchema } from '../../engine/schema/compileSchema';
import type { SchemaDraft } from '../../engine/schema/document/drafts';
import { hasRootAssertion } from '../../engine/schema/query/hasRootAssertion';
import type { UnsupportedKeyword } from '../../engine/schema/types';
import { getUtf8Length } from '../../engine/text/textLength';
import { listUnknownKeywords, type UnknownKeyword } from './listUnknownKeywords';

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
