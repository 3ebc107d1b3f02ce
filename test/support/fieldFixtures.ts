const STATUSES = ['paid', 'paid', 'new', 'paid', 'paid', 'canceled', 'paid', 'new', 'paid', 'paid'];

function createOrderSchema(isCandidate: boolean) {
  const item = {
    type: 'object',
    required: isCandidate ? ['sku', 'quantity'] : ['quantity'],
    properties: { quantity: { type: 'integer', minimum: 1 }, sku: { type: 'string' } },
  };
  const statuses = ['new', 'paid', 'refunded', ...(isCandidate ? [] : ['canceled'])];
  const properties = {
    amount: { type: 'number', minimum: 0 },
    status: { enum: statuses, description: 'Where the order is in its life cycle.' },
    items: { type: 'array', items: item },
    placedAt: { type: 'string' },
    note: { type: ['string', 'null'] },
    labels: { type: 'object', additionalProperties: { type: 'string' } },
    coupon: { type: 'object', properties: { code: { type: 'string', maxLength: 12 } } },
    ...(isCandidate && { channel: { type: 'string' } }),
  };
  return JSON.stringify({ type: 'object', required: ['amount'], properties }, null, 2);
}

function createOrder(index: number) {
  const items = Array.from({ length: 1 + (index % 3) }, (_, itemIndex) => ({
    quantity: index % 8 === 0 ? '2' : 1 + (index % 4),
    sku:
      index % 5 === 0 && itemIndex === 0
        ? undefined
        : `KTL-${100 + ((index * 3 + itemIndex) % 47)}`,
  }));
  return JSON.stringify({
    amount: index * 46.5,
    status: STATUSES[index % STATUSES.length],
    items,
    placedAt: `2026-11-${10 + (index % 19)}T09:14:00Z`,
    note: index % 4 === 0 ? 'Leave at the door' : null,
    labels: index % 2 === 0 ? { [`source-${index}`]: index % 6 === 0 ? 'app' : 'web' } : undefined,
    legacyId: index % 3 === 0 ? 7000 + index : undefined,
  });
}

/**
 * The payloads never have `coupon` or the candidate's new `channel`, have an undeclared `legacyId`,
 * and mix the types of `items[].quantity`. The candidate requires `sku` and drops a status.
 */
export function createFieldProject(payloadCount: number) {
  return {
    name: 'Orders',
    baseline: createOrderSchema(false),
    candidate: createOrderSchema(true),
    payloads: Object.fromEntries(
      Array.from({ length: payloadCount }, (_, index) => [
        `order-${10480 + index}.json`,
        createOrder(index),
      ]),
    ),
  };
}
