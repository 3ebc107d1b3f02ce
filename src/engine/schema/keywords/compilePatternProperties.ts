import type { JsonObject } from '../../json/types';
import { createPatternTest } from '../evaluation/createPatternTest';
import type { Assertion, KeywordContext } from '../evaluation/types';
import { applyToMembers } from './applyToMembers';
import { conjoinAssertions } from './conjoinAssertions';

/** Applies each subschema to the members whose names match its pattern (Core 2020-12, 10.3.2.2). */
export function compilePatternProperties(
  schemas: JsonObject,
  context: KeywordContext,
): Assertion<JsonObject> {
  const parts = Object.keys(schemas).map(source => {
    const matchesName = createPatternTest(source, 'patternProperties', context);
    const subschema = context.getSubschema('patternProperties', source);
    return applyToMembers(name => (matchesName(name) ? subschema : undefined));
  });
  return conjoinAssertions(parts);
}
