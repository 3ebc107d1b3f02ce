import { getJsonType } from '../../json/getJsonType';
import type { JsonValue } from '../../json/types';
import { appendToken } from '../../pointer/formatPointer';
import { getKeywordPointer, getNodePointer, type SchemaNode } from '../document/SchemaNode';
import type {
  ChildKey,
  ErrorList,
  ErrorSource,
  FailedUnion,
  Subschema,
  ValidationError,
} from './types';

/** In UTF-16 code units. A pointer can contain a huge key, so a count alone is no bound. */
const MAX_ERROR_TEXT_LENGTH = 100_000;

/** One error pass. It tracks the keyword and the instance location that are being evaluated. */
export class ErrorReporter implements ErrorList {
  errors: ValidationError[];
  omittedCount: number;
  /** A trial measures how close a branch comes, and counts each union in it as one error. */
  isTrial: boolean;
  /** The current keyword. It also names the error of a `false` subschema that it applies. */
  source: ErrorSource;
  instancePointer: string;
  union: FailedUnion | null;
  private maxErrorCount: number;
  private textLength: number;
  /** The instance pointers at which each shared subschema has already reported its errors. */
  private reportedPointers: Map<SchemaNode, Set<string>> | null;

  constructor(source: ErrorSource, maxErrorCount: number) {
    this.errors = [];
    this.omittedCount = 0;
    this.isTrial = false;
    this.source = source;
    this.instancePointer = '';
    this.union = null;
    this.maxErrorCount = maxErrorCount;
    this.textLength = 0;
    this.reportedPointers = null;
  }

  /** Adds an error at the instance, or at its member or item `key`. */
  addError(message: string, key?: ChildKey, source = this.source): void {
    const pointer =
      key === undefined ? this.instancePointer : appendToken(this.instancePointer, key);
    source.pointer ??= getKeywordPointer(source.node, source.keyword);
    this.storeError(pointer, source.pointer, source.keyword, message);
  }

  /** Reports why `child`, the member or item at `key`, fails `subschema`, if it does. */
  checkChild(subschema: Subschema, child: JsonValue, key: ChildKey): void {
    if (typeof child !== subschema.acceptedTypeof && !subschema.isValid(child)) {
      const { instancePointer } = this;
      this.instancePointer = appendToken(instancePointer, key);
      this.reportSubschema(subschema, child);
      this.instancePointer = instancePointer;
    }
  }

  /** Reports why the instance itself fails `subschema`, if it does. */
  checkInPlace(subschema: Subschema, instance: JsonValue): void {
    if (!subschema.isValid(instance)) {
      this.reportSubschema(subschema, instance);
    }
  }

  /** Reports the errors of an instance that is known to fail `subschema`. */
  reportSubschema(subschema: Subschema, instance: JsonValue): void {
    const { node } = subschema;
    const outerSource = this.source;
    if (node.schema === false) {
      subschema.pointer ??= getNodePointer(node);
      return this.storeError(
        this.instancePointer,
        subschema.pointer,
        outerSource.keyword,
        'is not allowed',
      );
    }
    if (subschema.isShared && !this.registerVisit(node)) {
      return;
    }
    const instanceType = getJsonType(instance);
    const assertions = subschema.getAssertions();
    for (let index = 0; index < assertions.length; index++) {
      const source = assertions[index];
      const { assertion } = source;
      if (assertion.instanceType !== undefined && assertion.instanceType !== instanceType) {
        continue;
      }
      this.source = source;
      if (assertion.reportErrors !== undefined) {
        assertion.reportErrors(instance, this);
      } else if (assertion.formatMessage !== undefined && !assertion.isValid(instance)) {
        this.addError((source.message ??= assertion.formatMessage()));
      }
    }
    this.source = outerSource;
  }

  /** Returns true the first time that it sees `node` at the current instance location. */
  private registerVisit(node: SchemaNode): boolean {
    this.reportedPointers ??= new Map();
    const pointers = this.reportedPointers.get(node) ?? new Set<string>();
    const isFirstVisit = !pointers.has(this.instancePointer);
    this.reportedPointers.set(node, pointers.add(this.instancePointer));
    return isFirstVisit;
  }

  private storeError(
    instancePointer: string,
    schemaPointer: string,
    keyword: string,
    message: string,
  ): void {
    const errorCount = this.errors.length;
    this.textLength += instancePointer.length + schemaPointer.length + message.length;
    // The first error is kept at any length, so that an invalid payload always has evidence.
    if (
      errorCount === 0 ||
      (errorCount < this.maxErrorCount && this.textLength <= MAX_ERROR_TEXT_LENGTH)
    ) {
      this.errors.push({ instancePointer, schemaPointer, keyword, message, union: this.union });
    } else {
      this.omittedCount++;
    }
  }
}
