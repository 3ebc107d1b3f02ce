import type { OperationRecord } from '../engine/patch/types';
import { clipText } from '../engine/text/clipText';

/** The first operations of a payload, with their texts clipped for display. */
export type OperationSummary = { records: OperationRecord[]; totalCount: number };

const MAX_SUMMARIZED_OPERATION_COUNT = 30;
const MAX_DISPLAYED_TEXT_LENGTH = 400;

export function clipForDisplay(text: string): string {
  return clipText(text, MAX_DISPLAYED_TEXT_LENGTH);
}

export function summarizeOperations(records: OperationRecord[]): OperationSummary {
  return {
    totalCount: records.length,
    records: records
      .slice(0, MAX_SUMMARIZED_OPERATION_COUNT)
      .map(({ index, op, path, from, preState }) => ({
        index,
        op,
        path: clipForDisplay(path),
        from: from === null ? null : clipForDisplay(from),
        preState:
          preState.kind === 'value'
            ? { kind: 'value', text: clipForDisplay(preState.text) }
            : preState,
      })),
  };
}
