import { formatPatch } from '../patch/formatPatch';

/** Stands for a value that the user must supply. It is not JSON, so the draft cannot be applied. */
export const VALUE_PLACEHOLDER = 'FILL_IN';

export type DraftOperation = {
  op: string;
  from?: string;
  path: string;
  /** Null is written as VALUE_PLACEHOLDER. */
  valueText?: string | null;
  onlyIfFails?: string;
};

/** Writes one member to a line, which fits a phone. The result is an item of a patch array. */
export function formatDraftOperation(operation: DraftOperation): string {
  const { op, from, path, valueText, onlyIfFails } = operation;
  const members = [
    `"op": ${JSON.stringify(op)}`,
    from !== undefined && `"from": ${JSON.stringify(from)}`,
    `"path": ${JSON.stringify(path)}`,
    valueText !== undefined && `"value": ${valueText ?? VALUE_PLACEHOLDER}`,
    onlyIfFails !== undefined && `"onlyIfFails": ${JSON.stringify(onlyIfFails)}`,
  ];
  return `{\n    ${members.filter(Boolean).join(',\n    ')}\n  }`;
}

export function formatDraftPatch(operations: DraftOperation[]): string {
  return formatPatch(operations.map(formatDraftOperation));
}
