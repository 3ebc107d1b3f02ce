import type { JsonValue } from '../../json/types';
import type { Assertion, KeywordContext } from '../evaluation/types';
import { createUnion } from '../unions/createUnion';
import { formatBranches } from '../unions/formatBranches';

/** Requires the instance to pass exactly one subschema (Core 2020-12, 10.2.1.3). */
export function compileOneOf(schemas: JsonValue[], context: KeywordContext): Assertion {
  const union = createUnion('oneOf', schemas, context);
  return {
    isValid: instance => union.countMatches(instance, 2) === 1,
    reportErrors: (instance, reporter, isKnownToFail) => {
      const matchesNone = isKnownToFail && union.listPossibleBranches(instance).length <= 1;
      const matchCount = matchesNone ? 0 : union.countMatches(instance, 2);
      if (matchCount === 0) {
        union.reportMismatch(instance, reporter);
      } else if (matchCount > 1) {
        const matches = formatBranches(union.branches, union.listAppliedBranches(instance));
        reporter.addError(
          `must match exactly one branch of oneOf, but matches branches ${matches}`,
        );
      }
    },
    listAppliedSubschemas: union.listAppliedBranches,
  };
}
