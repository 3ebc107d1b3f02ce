import type { JsonValue } from '../../json/types';
import { ErrorReporter } from './ErrorReporter';
import type { ChildKey, ErrorSource, FailedUnion, Subschema, ValidationError } from './types';

/** A subschema that a value is known to fail, with the keyword and the union that apply it. */
export type FailedSubschema = {
  subschema: Subschema;
  source: ErrorSource;
  union: FailedUnion | null;
};

/** An array for the items of an array, and otherwise an object without a prototype. */
export type FailuresByKey = Record<ChildKey, FailedSubschema[] | undefined>;

/** `childFailures` is null when no member or item fails. */
export type OwnErrors = { errors: ValidationError[]; childFailures: FailuresByKey | null };

/** Records the subschemas that members and items fail, instead of descending into them. */
export class ShallowReporter extends ErrorReporter {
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
