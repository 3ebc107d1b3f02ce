const ITEM = {
  type: 'object',
  required: ['sku', 'quantity'],
  properties: {
    sku: { type: 'string' },
    name: { type: 'string' },
    quantity: { type: 'integer', minimum: 1 },
    giftWrap: { type: 'boolean' },
  },
};

export const TREE_CANDIDATE = JSON.stringify(
  {
    type: 'object',
    required: ['id', 'amount'],
    properties: {
      id: { type: 'string' },
      amount: { type: 'number', exclusiveMinimum: 0 },
      status: {
        description: 'Where the order is in its life cycle.',
        enum: ['new', 'paid', 'cancelled', 'refunded'],
      },
      placedAt: { type: 'string' },
      customer: { type: 'object' },
      items: { type: 'array', items: ITEM },
    },
  },
  null,
  2,
);

/** The candidate rejects `/amount`, and `/items/1`, which has no `sku`. */
export const TREE_ORDER =
  '{"id":"ord_10482","amount":0,"status":"paid","placedAt":"2026-11-03T09:14:00Z",' +
  '"customer":{"name":"Sample Buyer","email":"buyer@example.com","since":1730625240,"vip":false},' +
  '"items":[{"sku":"KTL-110","name":"Kettle","quantity":2},{"name":"Gift wrap","quantity":1}],' +
  '"note":null}';

export const TREE_PROJECT = {
  baseline: '{"type":"object"}',
  candidate: TREE_CANDIDATE,
  payloads: { 'order-10482.json': TREE_ORDER },
};

/** Minified, it has 200 KB. `/orders/N/shipping/address/postcode` is five levels deep. */
export function createDeepPayloadText(): string {
  const orders = Array.from({ length: 1100 }, (_, index) => ({
    id: `ord_${10000 + index}`,
    total: '$total',
    items: [{ sku: `KTL-${index % 40}`, quantity: 1 + (index % 3) }],
    shipping: {
      carrier: 'Parcel Post',
      address: { street: `${index} Harbour Road`, city: 'Leith', postcode: `EH${index}-ZQ` },
    },
  }));
  return JSON.stringify({ orders }).replaceAll('"$total"', '12.50');
}
