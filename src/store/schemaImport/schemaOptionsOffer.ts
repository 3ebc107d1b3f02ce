import type { ProjectSchemaOptions } from '../../models/schemaOptions';
import type { SchemaSummary, UnknownKeyword } from '../state/schemaImportTypes';

export type OptionsOffer = { options: ProjectSchemaOptions; keywords: UnknownKeyword[] };

/** Each keyword once, and those that need a decision first. */
export function mergeUnknownKeywords(
  summaries: { unknownKeywords: UnknownKeyword[] }[],
): UnknownKeyword[] {
  const entries = summaries.flatMap(summary => summary.unknownKeywords);
  const keywords = Array.from(new Map(entries.map(entry => [entry.keyword, entry])).values());
  return [
    ...keywords.filter(({ hazard }) => hazard !== null),
    ...keywords.filter(({ hazard }) => hazard === null),
  ];
}

/** The options that an import preselects: the full profile, ignoring plain vendor keywords. */
export function getOfferedOptions(
  currentOptions: ProjectSchemaOptions,
  unknownKeywords: UnknownKeyword[],
): ProjectSchemaOptions {
  const vendorKeywords = unknownKeywords
    .filter(({ hazard }) => hazard === null)
    .map(({ keyword }) => keyword);
  return {
    ...currentOptions,
    profile: 'full',
    annotationKeywords: Array.from(
      new Set([...currentOptions.annotationKeywords, ...vendorKeywords]),
    ),
  };
}

/** The unknown keywords that make a schema fail closed under `options`. */
export function listRefusedKeywords(
  { profile, annotationKeywords }: ProjectSchemaOptions,
  unknownKeywords: UnknownKeyword[],
): UnknownKeyword[] {
  return unknownKeywords.filter(
    ({ keyword }) => profile !== 'full' || !annotationKeywords.includes(keyword),
  );
}

/** Null unless the schema fails closed under `options` for a cause that other options remove. */
export function findOptionsOffer(
  options: ProjectSchemaOptions,
  summary: Pick<SchemaSummary, 'unknownKeywords' | 'needsFullProfile'>,
): OptionsOffer | null {
  const keywords = mergeUnknownKeywords([summary]);
  const needsOtherOptions =
    options.profile === 'full'
      ? listRefusedKeywords(options, keywords).length > 0
      : summary.needsFullProfile;
  return needsOtherOptions ? { options: getOfferedOptions(options, keywords), keywords } : null;
}
