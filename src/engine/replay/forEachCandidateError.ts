import { MAX_INSTANCE_PATTERN_LENGTH } from '../causes/findCauses';
import type { JsonObject, JsonValue } from '../json/types';
import { appendToken } from '../pointer/formatPointer';
import { ROOT_KEYWORD } from '../schema/document/keywordSyntax';
import type { Validator } from '../schema/evaluation/createValidator';
import { ErrorReporter, MAX_ERROR_TEXT_LENGTH } from '../schema/evaluation/ErrorReporter';
import type {
  ErrorSource,
  FailedUnion,
  Subschema,
  ValidationError,
} from '../schema/evaluation/types';
import type { ChildKey } from '../schema/types';
import { clipText } from '../text/clipText';
import { selectNewErrors } from './selectNewErrors';

/** A subschema that a value is known to fail, with the keyword and the union that apply it. */
type FailedSubschema = {
  subschema: Subschema;
  source: ErrorSource;
  union: FailedUnion | null;
};

/** An array for the items of an array, and otherwise an object without a prototype. */
type FailuresByKey = Record<ChildKey, FailedSubschema[] | undefined>;

/** `childFailures` is null when no member or item fails. */
type OwnErrors = { errors: ValidationError[]; childFailures: FailuresByKey | null };

type ErrorVisitor = (error: ValidationError, instancePattern: string, isNew: boolean) => void;

/** A value that fails the candidate. `baselineFailures` is undefined when it passes the baseline. */
type FailedValue = {
  instance: JsonValue;
  pointer: string;
  pattern: string;
  baselineFailures: FailedSubschema[] | undefined;
  candidateFailures: FailedSubschema[];
};

/** Records the subschemas that members and items fail, instead of descending into them. */
class ShallowReporter extends ErrorReporter {
  private childFailures: FailuresByKey | null = null;
  private lastFailures: FailedSubschema[] = [];

  /** Runs the error pass for one value without its members and items, and omits no error. */
  findOwnErrors(failures: FailedSubschema[], instance: JsonValue, pointer: string): OwnErrors {
    this.childFailures = null;
    this.instancePointer = pointer;
    for (let index = 0; index < failures.length; index++) {
      const { subschema, source, union } = failures[index];
      this.source = source;
      this.union = union;
      this.reportSubschema(subschema, instance);
    }
    return { errors: this.finishPass().errors, childFailures: this.childFailures };
  }

  override reportChild(subschema: Subschema, _: JsonValue, key: ChildKey): void {
    const { source, union } = this;
    const lastFailure: FailedSubschema | undefined = this.lastFailures[0];
    // Consecutive children share one list, so that each of millions of items costs one slot.
    if (
      lastFailure?.subschema !== subschema ||
      lastFailure.source !== source ||
      lastFailure.union !== union
    ) {
      this.lastFailures = [{ subschema, source, union }];
    }
    const failures: FailuresByKey =
      this.childFailures ?? (typeof key === 'number' ? [] : Object.create(null));
    failures[key] = failures[key]?.concat(this.lastFailures) ?? this.lastFailures;
    this.childFailures = failures;
  }

  override storeError(error: ValidationError): void {
    this.errors.push(error);
  }
}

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
      visitError(error, errorPattern, newErrors?.has(error) ?? true);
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
          pointer: appendToken(
            isClipped ? clipText(pointer, MAX_INSTANCE_PATTERN_LENGTH) : pointer,
            key,
          ),
          pattern: clipText(childPattern, MAX_INSTANCE_PATTERN_LENGTH),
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
    baseline?.compiler.memoizer.clearMemos();
    candidate.compiler.memoizer.clearMemos();
  }
}
