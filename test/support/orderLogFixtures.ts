function createOrderSchema(isCandidate: boolean) {
  const item = { type: 'object', required: isCandidate ? ['sku'] : [] };
  return JSON.stringify({
    type: 'object',
    required: isCandidate ? ['id'] : ['id', 'currency'],
    properties: {
      id: { type: 'string', ...(isCandidate && { maxLength: 32 }) },
      amount: { type: 'number', ...(isCandidate && { exclusiveMinimum: 0 }) },
      items: { type: 'array', items: item },
    },
  });
}

/** The candidate rejects an amount of 0, an item without `sku` and a long ID. */
export const ORDER_SCHEMAS = {
  baseline: createOrderSchema(false),
  candidate: createOrderSchema(true),
};

export const LONG_ID = 'ord_legacy_0123456789_0123456789_0123456789';

/** A stable order, unless `members` change that. */
export function formatOrder(lineNumber: number, members: object = {}) {
  const items = [{ sku: 'KTL-110', quantity: 1 }];
  return JSON.stringify({
    id: `ord_${lineNumber}`,
    amount: 25,
    currency: 'EUR',
    items,
    ...members,
  });
}

export function createOrderLog(
  lineCount: number,
  formatLine: (lineNumber: number) => string = formatOrder,
) {
  const lines = Array.from({ length: lineCount }, (_, index) => formatLine(index + 1));
  return { name: 'orders.jsonl', content: `${lines.join('\n')}\n` };
}

/** Only the order on `breakingLineNumber` is a regression. */
export function createRareBreakLog(lineCount: number, breakingLineNumber: number) {
  return createOrderLog(lineCount, lineNumber =>
    formatOrder(lineNumber, lineNumber === breakingLineNumber ? { id: LONG_ID } : {}),
  );
}

const MIXED_MEMBERS: [interval: number, members: object][] = [
  [2003, { id: LONG_ID }],
  [1009, { currency: undefined }],
  [601, { amount: '25' }],
  [307, { items: [{ quantity: 2 }] }],
  [59, { amount: 0 }],
];

/** It has three causes and every verdict of a plain schema. */
export function createMixedLog(lineCount: number) {
  return createOrderLog(lineCount, lineNumber => {
    const members = MIXED_MEMBERS.find(([interval]) => lineNumber % interval === 0)?.[1];
    const text = formatOrder(lineNumber, members);
    return lineNumber % 15_013 === 0 ? text.slice(0, 30) : text;
  });
}
