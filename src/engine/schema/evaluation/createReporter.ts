import type { JsonValue } from '../../json/types';
import { getJsonType } from '../../json/values/getJsonType';
import { appendToken } from '../../pointer/formatPointer';
import { getKeywordPointer, getNodePointer, type SchemaNode } from '../document/SchemaNode';
import type { ChildKey } from '../types';
import type { ErrorSource, Reporter, Subschema } from './types';

const COUNTED_POINTER_LENGTH = 2000;

/** Receives each error of a pass. The reporter's `union` encloses it. */
export type ErrorRecorder = (
  instancePointer: string,
  schemaPointer: string,
  keyword: string,
  message: string,
) => void;

/** `rootSource` names the error of a `false` schema that no keyword applies. */
export function createReporter(rootSource: ErrorSource, recordError: ErrorRecorder): Reporter {
  /** The instance pointers at which each shared subschema has already reported its errors. */
  let reportedPointers: Map<SchemaNode, Set<string>> | null = null;

  function resetPass(): void {
    reporter.source = rootSource;
    reporter.instancePointer = '';
    reporter.union = null;
    reporter.isOnlyCounting = false;
    reporter.isFinished = false;
    reportedPointers = null;
  }

  /** Returns true the first time that it sees `node` at the current instance location. */
  function registerVisit(node: SchemaNode): boolean {
    reportedPointers ??= new Map();
    const pointers = reportedPointers.get(node);
    if (pointers === undefined) {
      reportedPointers.set(node, new Set<string>().add(reporter.instancePointer));
      return true;
    }
    return pointers.size < pointers.add(reporter.instancePointer).size;
  }

  function addError(message: string, key?: ChildKey, otherSource?: ErrorSource): void {
    const { instancePointer } = reporter;
    const source = otherSource ?? reporter.source;
    recordError(
      key === undefined ? instancePointer : appendToken(instancePointer, key),
      (source.pointer ??= getKeywordPointer(source.node, source.keyword)),
      source.keyword,
      message,
    );
  }

  function reportSubschema(subschema: Subschema, instance: JsonValue): void {
    const { node } = subschema;
    const outerSource = reporter.source;
    if (node.schema === false) {
      const schemaPointer = (subschema.pointer ??= getNodePointer(node));
      return recordError(
        reporter.instancePointer,
        schemaPointer,
        outerSource.keyword,
        'is not allowed',
      );
    }
    if (subschema.isShared && !registerVisit(node.original ?? node)) {
      return;
    }
    const assertions = subschema.getAssertionsForType(getJsonType(instance));
    const { length } = assertions;
    // The subschema fails, so its only assertion needs no second evaluation.
    const isKnownToFail = length === 1;
    for (let index = 0; index < length && !reporter.isFinished; index++) {
      const source = assertions[index];
      const { assertion, reportErrors } = source;
      if (reportErrors !== undefined) {
        reporter.source = source;
        reportErrors(instance, reporter, isKnownToFail);
      } else if (isKnownToFail || !assertion.isValid(instance)) {
        addError((source.message ??= assertion.formatMessage?.() ?? ''), undefined, source);
      }
    }
    reporter.source = outerSource;
  }

  function reportChild(
    subschema: Subschema,
    child: JsonValue,
    _: ChildKey,
    pointerSuffix: string,
  ): void {
    const { instancePointer } = reporter;
    // Once errors are only counted, a pointer just tells locations apart, and its end suffices.
    const isShortened = reporter.isOnlyCounting && instancePointer.length > COUNTED_POINTER_LENGTH;
    const prefix = isShortened ? instancePointer.slice(-COUNTED_POINTER_LENGTH) : instancePointer;
    reporter.instancePointer = prefix + pointerSuffix;
    reportSubschema(subschema, child);
    reporter.instancePointer = instancePointer;
  }

  const reporter: Reporter = {
    source: rootSource,
    instancePointer: '',
    union: null,
    trialChoices: null,
    branchSelections: null,
    isOnlyCounting: false,
    isFinished: false,
    resetPass,
    addError,
    reportSubschema,
    reportChild,
    checkChild: (subschema, child, key) => {
      if (!subschema.isValid(child)) {
        reporter.reportChild(subschema, child, key, appendToken('', key));
      }
    },
    checkInPlace: (subschema, instance) => {
      if (!subschema.isValid(instance)) {
        reportSubschema(subschema, instance);
      }
    },
  };
  return reporter;
}
