import type { JsonValue } from '../json/types';
import { stringifyJson } from '../json/values/stringifyJson';
import { listMissingValues } from '../schema/comparison/compareValues';
import { clipText } from '../text/clipText';
import type { DiffEntry, Severity } from './types';

const MAX_TEXT_LENGTH = 400;

/** An entry whose values are one line of JSON text, clipped with an ellipsis. Null means absent. */
export type DiffRow = Omit<DiffEntry, 'before' | 'after'> & {
  /** Before any payload is considered. See `getObservedSeverity`. */
  severity: Severity;
  beforeText: string | null;
  afterText: string | null;
  /** For an edited `enum`, whose long lists can look the same once clipped. Null means no values. */
  enumChange: { removedText: string | null; addedText: string | null } | null;
};

function formatValue(value: JsonValue | undefined): string | null {
  return value === undefined ? null : clipText(stringifyJson(value), MAX_TEXT_LENGTH);
}

function formatMissingValues(values: JsonValue[], otherValues: JsonValue[]): string | null {
  const missingValues = listMissingValues(values, otherValues);
  return missingValues.length === 0 ? null : formatValue(missingValues);
}

export function formatDiffRow({ before, after, ...entry }: DiffEntry, severity: Severity): DiffRow {
  const { keyword, replacedKeyword } = entry;
  // Without their keywords, the values of `minimum: 0` and `exclusiveMinimum: 0` would look the same.
  const shownValues =
    replacedKeyword === undefined || before === undefined || after === undefined
      ? { before, after }
      : { before: { [replacedKeyword]: before }, after: { [keyword]: after } };
  const isEnumEdit =
    keyword === 'enum' &&
    replacedKeyword === undefined &&
    Array.isArray(before) &&
    Array.isArray(after);
  return {
    ...entry,
    severity,
    beforeText: formatValue(shownValues.before),
    afterText: formatValue(shownValues.after),
    enumChange: isEnumEdit
      ? {
          removedText: formatMissingValues(before, after),
          addedText: formatMissingValues(after, before),
        }
      : null,
  };
}
