import type { JsonValue } from '../../json/types';
import { getKeywordValue } from '../document/getKeywordValue';
import type { Assertion, KeywordContext } from '../evaluation/types';
import { applyInPlace } from './applyInPlace';

/** Applies `then` or `else`, as the instance passes or fails `if` (Core 2020-12, 10.2.2). */
export function compileIf(_: JsonValue, context: KeywordContext): Assertion {
  const condition = context.getSubschema('if');
  const [whenValid, whenInvalid] = ['then', 'else'].map(keyword =>
    getKeywordValue(context.node, keyword) === undefined
      ? undefined
      : context.getSubschema(keyword),
  );
  return {
    ...applyInPlace(instance => (condition.isValid(instance) ? whenValid : whenInvalid)),
    listAppliedSubschemas: instance =>
      (condition.isValid(instance) ? [condition, whenValid] : [whenInvalid]).filter(
        subschema => subschema !== undefined,
      ),
  };
}
