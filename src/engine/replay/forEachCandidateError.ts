import { MAX_PATTERN_LENGTH } from '../causes/causeLimits';
import type { JsonObject, JsonValue } from '../json/types';
import { appendToken } from '../pointer/formatPointer';
import type { Validator } from '../schema/evaluation/createValidator';
import { MAX_ERROR_TEXT_LENGTH } from '../schema/evaluation/ErrorReporter';
import { ShallowReporter, type FailedSubschema } from '../schema/evaluation/ShallowReporter';
import type { ChildKey, ValidationError } from '../schema/evaluation/types';
import { ROOT_KEYWORD } from '../schema/rootKeyword';
import { clipText } from '../text/clipText';
import { selectNewErrors } from './selectNewErrors';

export type ErrorVisitor = (
  error: ValidationError,
  instancePattern: string,
  isNew: boolean,
) => void;

/** A value that fails the candidate. `baselineFailures` is undefined when it passes the baseline. */
type FailedValue = {
  instance: JsonValue;
  pointer: string;
  pattern: string;
  baselineFailures: FailedSubschema[] | undefined;
  candidateFailures: FailedSubschema[];
};

function listRootFailures({ compiler }: Validator): FailedSubschema[] {
  const subschema = compiler.getSubschema(compiler.document.root);
  return [{ subschema, source: { node: subschema.node, keyword: ROOT_KEYWORD }, union: null }];
}

/**
 * Visits every error of an instance that fails `candidate`. `baseline` is null when the instance
 * passes it. Both sides descend together, so only the errors of one value are in memory at a time.
 */
export function forEachCandidateError(
  baseline: Validator | null,
  candidate: Validator,
  root: JsonValue,
  visitError: ErrorVisitor,
): void {
  const candidateRootFailures = listRootFailures(candidate);
  const reporter = new ShallowReporter(candidateRootFailures[0].source, Infinity);
  let totalPointerLength = 0;

  function visitValue(value: FailedValue): void {
    const { instance, pointer, pattern, baselineFailures, candidateFailures } = value;
    const baselineResult =
      baselineFailures && reporter.findOwnErrors(baselineFailures, instance, pointer);
    const { errors, childFailures } = reporter.findOwnErrors(candidateFailures, instance, pointer);
    const newErrors = baselineResult && new Set(selectNewErrors(baselineResult.errors, errors));
    for (const error of errors) {
      totalPointerLength += error.instancePointer.length;
      // An error of `propertyNames` points at a member of the value.
      const errorPattern = pattern + error.instancePointer.slice(pointer.length);
      visitError(error, clipText(errorPattern, MAX_PATTERN_LENGTH), newErrors?.has(error) ?? true);
    }
    if (childFailures === null) {
      return;
    }

    const keys: Iterable<ChildKey> = Array.isArray(instance)
      ? instance.keys()
      : Object.keys(childFailures);
    for (const key of keys) {
      const failures = childFailures[key];
      if (failures !== undefined) {
        // Otherwise a huge key would be copied once for each value below it.
        const isClipped = totalPointerLength > MAX_ERROR_TEXT_LENGTH;
        const childPattern = appendToken(pattern, typeof key === 'number' ? '*' : key);
        visitValue({
          instance: (instance as JsonObject)[key],
          pointer: appendToken(isClipped ? clipText(pointer, MAX_PATTERN_LENGTH) : pointer, key),
          pattern: clipText(childPattern, MAX_PATTERN_LENGTH),
          baselineFailures: baselineResult?.childFailures?.[key],
          candidateFailures: failures,
        });
      }
    }
  }

  try {
    visitValue({
      instance: root,
      pointer: '',
      pattern: '',
      baselineFailures: baseline === null ? undefined : listRootFailures(baseline),
      candidateFailures: candidateRootFailures,
    });
  } finally {
    baseline?.compiler.linker.clearMemos();
    candidate.compiler.linker.clearMemos();
  }
}
