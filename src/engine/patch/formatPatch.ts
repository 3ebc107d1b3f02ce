import type { OperationSource } from './types';

export function formatOperation({
  op,
  path,
  from,
  valueText,
  formatting,
}: OperationSource): string {
  const fromMember = from === null ? '' : `, "from": ${JSON.stringify(from)}`;
  const valueMember = valueText === null ? '' : `, "value": ${valueText}`;
  const formattingMember = formatting ? `, "sourceFormatting": ${JSON.stringify(formatting)}` : '';
  return `{"op": "${op}"${fromMember}, "path": ${JSON.stringify(path)}${valueMember}${formattingMember}}`;
}

/** Joins results of `formatOperation`, one to a line. */
export function formatPatch(operationTexts: string[]): string {
  return operationTexts.length === 0 ? '[]\n' : `[\n  ${operationTexts.join(',\n  ')}\n]\n`;
}
