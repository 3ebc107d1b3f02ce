import type { JsonValue } from '../../json/types';
import { getJsonType } from '../../json/values/getJsonType';
import { appendToken } from '../../pointer/formatPointer';
import { getKeywordPointer, getNodePointer, type SchemaNode } from '../document/SchemaNode';
import type { ChildKey } from '../types';
import type {
  BranchSelections,
  ErrorList,
  ErrorSource,
  FailedUnion,
  Reporter,
  Subschema,
  ValidationError,
} from './types';

/** In UTF-16 code units. A pointer can contain a huge key, so a count alone is no bound. */
export const MAX_ERROR_TEXT_LENGTH = 100_000;
const COUNTED_POINTER_LENGTH = 2000;

type ErrorIdentity = Pick<ValidationError, 'instancePointer' | 'schemaPointer' | 'message'>;

export function isSameError(left: ErrorIdentity, right: ErrorIdentity): boolean {
  return (
    left.schemaPointer === right.schemaPointer &&
    left.instancePointer === right.instancePointer &&
    left.message === right.message
  );
}

function includesError(errors: ErrorIdentity[], error: ErrorIdentity): boolean {
  for (let index = errors.length - 1; index >= 0; index--) {
    if (isSameError(errors[index], error)) {
      return true;
    }
  }
  return false;
}

/** Keeps the first errors of a pass, and counts the rest. */
export class ErrorReporter implements Reporter, ErrorList {
  errors: ValidationError[] = [];
  omittedCount = 0;
  trialChoices: Map<JsonValue[], number> | null = null;
  source: ErrorSource;
  instancePointer = '';
  union: FailedUnion | null = null;
  branchSelections: BranchSelections | null = null;
  isFinished = false;
  /** Ends the pass at the first omitted error, so that `omittedCount` is only a lower bound. */
  stopsAtLimit = false;
  private readonly rootSource: ErrorSource;
  private readonly maxErrorCount: number;
  private textLength = 0;
  /** The instance pointers at which each shared subschema has already reported its errors. */
  private reportedPointers: Map<SchemaNode, Set<string>> | null = null;

  constructor(source: ErrorSource, maxErrorCount: number) {
    this.source = source;
    this.rootSource = source;
    this.maxErrorCount = maxErrorCount;
  }

  /** Returns the errors and prepares for the next pass, which is cheaper than a new reporter. */
  finishPass(): ErrorList {
    const { errors, omittedCount, branchSelections } = this;
    this.errors = [];
    this.branchSelections = null;
    this.resetPass();
    return { errors, omittedCount, branchSelections };
  }

  protected resetPass(): void {
    this.omittedCount = 0;
    this.isFinished = false;
    this.source = this.rootSource;
    this.instancePointer = '';
    this.union = null;
    this.textLength = 0;
    this.reportedPointers = null;
  }

  addError(message: string, key?: ChildKey, otherSource?: ErrorSource): void {
    const source = otherSource ?? this.source;
    const pointer =
      key === undefined ? this.instancePointer : appendToken(this.instancePointer, key);
    source.pointer ??= getKeywordPointer(source.node, source.keyword);
    this.storeError({
      instancePointer: pointer,
      schemaPointer: source.pointer,
      keyword: source.keyword,
      message,
      union: this.union,
    });
  }

  /** Adds errors from another pass, except those that this one has found too. */
  addKnownErrors(knownErrors: ValidationError[]): void {
    for (let index = 0; index < knownErrors.length; index++) {
      const knownError = knownErrors[index];
      if (!includesError(this.errors, knownError)) {
        this.storeError(knownError);
      }
    }
  }

  checkChild(subschema: Subschema, child: JsonValue, key: ChildKey): void {
    if (!subschema.isValid(child)) {
      this.reportChild(subschema, child, key, appendToken('', key));
    }
  }

  reportChild(subschema: Subschema, child: JsonValue, _: ChildKey, pointerSuffix: string): void {
    const { instancePointer } = this;
    // Once errors are only counted, a pointer just tells locations apart, and its end suffices.
    const isShortened = this.omittedCount > 0 && instancePointer.length > COUNTED_POINTER_LENGTH;
    const prefix = isShortened ? instancePointer.slice(-COUNTED_POINTER_LENGTH) : instancePointer;
    this.instancePointer = prefix + pointerSuffix;
    this.reportSubschema(subschema, child);
    this.instancePointer = instancePointer;
  }

  checkInPlace(subschema: Subschema, instance: JsonValue): void {
    if (!subschema.isValid(instance)) {
      this.reportSubschema(subschema, instance);
    }
  }

  reportSubschema(subschema: Subschema, instance: JsonValue): void {
    const { node } = subschema;
    const outerSource = this.source;
    if (node.schema === false) {
      subschema.pointer ??= getNodePointer(node);
      return this.storeError({
        instancePointer: this.instancePointer,
        schemaPointer: subschema.pointer,
        keyword: outerSource.keyword,
        message: 'is not allowed',
        union: this.union,
      });
    }
    if (subschema.isShared && !this.registerVisit(node.original ?? node)) {
      return;
    }
    const assertions = subschema.getAssertionsForType(getJsonType(instance));
    const { length } = assertions;
    // The subschema fails, so its only assertion needs no second evaluation.
    const isKnownToFail = length === 1;
    for (let index = 0; index < length && !this.isFinished; index++) {
      const source = assertions[index];
      const { assertion } = source;
      this.source = source;
      if (assertion.reportErrors !== undefined) {
        assertion.reportErrors(instance, this, isKnownToFail);
      } else if (isKnownToFail || !assertion.isValid(instance)) {
        this.addError((source.message ??= assertion.formatMessage?.() ?? ''));
      }
    }
    this.source = outerSource;
  }

  /** Keeps `error`, or only counts it once a limit is reached. */
  storeError(error: ValidationError): void {
    const errorCount = this.errors.length;
    this.textLength +=
      error.instancePointer.length + error.schemaPointer.length + error.message.length;
    if (errorCount === 0) {
      // The first error is kept at any length, so that an invalid payload always has evidence.
      this.errors = [error];
    } else if (errorCount < this.maxErrorCount && this.textLength <= MAX_ERROR_TEXT_LENGTH) {
      this.errors[errorCount] = error;
    } else {
      this.omittedCount++;
      this.isFinished = this.stopsAtLimit;
    }
  }

  /** Returns true the first time that it sees `node` at the current instance location. */
  private registerVisit(node: SchemaNode): boolean {
    this.reportedPointers ??= new Map();
    const pointers = this.reportedPointers.get(node) ?? new Set<string>();
    const isFirstVisit = !pointers.has(this.instancePointer);
    this.reportedPointers.set(node, pointers.add(this.instancePointer));
    return isFirstVisit;
  }
}
