import type { JsonObject, JsonValue } from '../../json/types';
import { compareMappings } from '../comparison/compareMappings';
import { DISCRIMINATOR_FORM } from '../conversion/readDiscriminator';
import { getKeywordValue } from '../document/getKeywordValue';
import { ANNOTATION } from '../document/keywordSyntax';
import type { Assertion, KeywordContext } from '../evaluation/types';
import { DISCRIMINATOR_KEYWORDS, findMappedSchema } from '../query/mappings';
import { UNION_KEYWORDS } from '../query/keywordValues';
import { applyInPlace } from './assertionBuilders';
import type { Keyword } from './Keyword';
import { SCHEMA, SCHEMA_MAP, STRING } from './valueForms';

/** Only a schema that has the keyword outside `discriminator` can give it another form. */
const MISPLACED_REASON = 'Must stand inside discriminator';

/** Takes effect through the three keywords below, which `addMappings` generates from it. */
export const DISCRIMINATOR: Keyword = { ...ANNOTATION, valueForm: DISCRIMINATOR_FORM };

/** Applies the subschema that the value of the member `propertyName` names (OpenAPI 3.2, 4.25). */
export const MAPPING: Keyword<JsonObject> = {
  role: 'inPlace',
  valueForm: { ...SCHEMA_MAP, reason: MISPLACED_REASON },
  isInSubset: false,
  siblings: [...DISCRIMINATOR_KEYWORDS, ...UNION_KEYWORDS],
  instanceType: 'object',
  compile: (_, { document, node, getSubschemaAt }) =>
    applyInPlace(instance => {
      const mapped = findMappedSchema(document, node, instance);
      return mapped === null ? undefined : getSubschemaAt(mapped);
    }),
  compare: compareMappings,
};

export const DEFAULT_MAPPING: Keyword = {
  ...MAPPING,
  valueForm: { ...SCHEMA, reason: MISPLACED_REASON },
  compile: () => null,
};

export const PROPERTY_NAME: Keyword = { ...DEFAULT_MAPPING, role: 'assertion', valueForm: STRING };

/** Makes a union hold for each instance that `mapping` has a subschema for, which replaces it. */
export function deferToMapping({ document, node }: KeywordContext, union: Assertion): Assertion {
  if (getKeywordValue(node, 'mapping') === undefined) {
    return union;
  }
  const isMapped = (instance: JsonValue): boolean =>
    findMappedSchema(document, node, instance) !== null;
  return {
    isValid: instance => isMapped(instance) || union.isValid(instance),
    reportErrors: (instance, reporter) => {
      if (!isMapped(instance)) {
        union.reportErrors?.(instance, reporter);
      }
    },
    listAppliedSubschemas: instance =>
      isMapped(instance) ? [] : (union.listAppliedSubschemas?.(instance) ?? []),
  };
}
