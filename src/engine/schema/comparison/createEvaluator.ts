import type { JsonValue } from '../../json/types';
import { getJsonType } from '../../json/values/getJsonType';
import type { SchemaNode } from '../document/SchemaNode';
import type { Validator } from '../evaluation/createValidator';
import { convertToLimitEvidence } from '../evaluation/EvaluationLimitError';

/** Evaluates the parts of a schema separately. An undecided result counts as a failure. */
export type Evaluator = {
  validator: Validator;
  isValid(node: SchemaNode, instance: JsonValue): boolean;
  /** True too when `node` has no such keyword. */
  passesKeyword(node: SchemaNode, keyword: string, instance: JsonValue): boolean;
};

export function createEvaluator(validator: Validator): Evaluator {
  const { getSubschema, memoizer } = validator.compiler;

  function passesKeyword(node: SchemaNode, keyword: string, instance: JsonValue): boolean {
    try {
      return getSubschema(node)
        .getAssertionsForType(getJsonType(instance))
        .every(source => source.keyword !== keyword || source.assertion.isValid(instance));
    } catch (error) {
      // This throws any error that is not an exceeded limit.
      convertToLimitEvidence(error);
      return false;
    } finally {
      memoizer.clearMemos();
    }
  }

  return {
    validator,
    isValid: (node, instance) => validator.checkInstance(instance, node) === 'valid',
    passesKeyword,
  };
}
