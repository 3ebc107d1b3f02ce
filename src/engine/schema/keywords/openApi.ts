import type { JsonNumber } from '../../json/numbers/ExactNumber';
import { convertExclusiveBound } from '../conversion/convertExclusiveBound';
import { convertNullable } from '../conversion/convertNullable';
import { replaceKeywords } from '../conversion/replaceKeywords';
import { identifyDraft } from '../document/drafts';
import { ANNOTATION } from '../document/keywordSyntax';
import type { Keyword } from './Keyword';
import { REQUIRED } from './required';
import { TYPE } from './type';
import { BOOLEAN } from './valueForms';

/** Allows null. Its conversion moves that into the keywords beside it. */
export const NULLABLE: Keyword = { ...ANNOTATION, valueForm: BOOLEAN, convert: convertNullable };

/** The default of `$schema` for the schemas of a description (OpenAPI 3.1.1, 4.8.24.5). */
export const JSON_SCHEMA_DIALECT: Keyword = {
  ...ANNOTATION,
  valueForm: {
    accepts: (value): value is string => identifyDraft(value) !== null,
    reason: 'Must name a supported draft',
  },
};

/** Lets an exclusive bound also be a boolean, which has no effect without the inclusive one. */
export function acceptBoolean(exclusiveBound: Keyword<JsonNumber>): Keyword<JsonNumber> {
  return {
    ...exclusiveBound,
    convert: (node, keyword) => {
      convertExclusiveBound(node, keyword);
      if (node.schema[keyword] === true) {
        replaceKeywords(node, { [keyword]: undefined });
      }
    },
  };
}

/** `false` requires nothing. `true` concerns a Swagger 2.0 parameter or header, not its value. */
export const OPENAPI_REQUIRED: Keyword<string[]> = {
  ...REQUIRED,
  convert: node => {
    const { required } = node.schema;
    const isParameter = ['parameters', 'headers'].includes(node.path[node.path.length - 2]);
    if (required === false || (required === true && isParameter)) {
      replaceKeywords(node, { required: undefined });
    }
  },
};

/** Swagger 2.0 has the type `file`, which OpenAPI 3 writes as a binary string. */
export const OPENAPI_TYPE: typeof TYPE = {
  ...TYPE,
  convert: node => {
    if (node.schema.type === 'file') {
      replaceKeywords(node, { type: 'string', format: 'binary' });
      node.sourcePaths = new Map([['format', ['type']]]);
    }
  },
};
