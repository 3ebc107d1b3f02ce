import Ajv from 'ajv';
import Ajv2020 from 'ajv/dist/2020';

/** Ajv reads draft-04 as draft-07, without the `id` keyword that it refuses. */
export function compileWithAjv(schemaText: string) {
  const isLegacyDraft = /draft-0\d/.test(JSON.parse(schemaText).$schema ?? '');
  const schema = JSON.parse(schemaText, isLegacyDraft ? removeTypeBesideReference : undefined);
  const ajv = new (isLegacyDraft ? Ajv : Ajv2020)({
    strict: false,
    validateFormats: false,
    validateSchema: false,
    meta: false,
    logger: false,
    inlineRefs: false,
    ignoreKeywordsWithRef: isLegacyDraft,
    code: { optimize: false, regExp: Object.assign(createRegExp, { code: 'createRegExp' }) },
  });
  return ajv.removeKeyword('id').compile(schema);
}

/** Published schemas have patterns that compile only without the `u` flag. */
function createRegExp(source: string, flags: string) {
  try {
    return new RegExp(source, flags);
  } catch {
    return new RegExp(source);
  }
}

/** Draft-07 ignores each keyword beside `$ref`, but Ajv applies `type` in spite of its option. */
function removeTypeBesideReference(name: string, value: unknown) {
  return name === 'type' && typeof this.$ref === 'string' ? undefined : value;
}
