import type { JsonValue } from '../../json/types';
import type { Assertion, KeywordContext } from '../evaluation/types';
import { createUnion } from '../unions/createUnion';

/** Requires the instance to pass at least one subschema (Core 2020-12, 10.2.1.2). */
export function compileAnyOf(schemas: JsonValue[], context: KeywordContext): Assertion {
  const union = createUnion('anyOf', schemas, context);
  return {
    isValid: instance => union.countMatches(instance, 1) === 1,
    reportErrors: (instance, reporter, isKnownToFail) => {
      if (isKnownToFail || union.countMatches(instance, 1) === 0) {
        union.reportMismatch(instance, reporter);
      }
    },
    listAppliedSubschemas: union.listAppliedBranches,
  };
}
