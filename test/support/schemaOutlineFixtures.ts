function createPayment(kind, properties) {
  return {
    type: 'object',
    required: ['kind'],
    properties: { kind: { const: kind }, ...properties },
  };
}

/** An order with a shared definition, a union, a map and recursion. */
export function createOrderSchema({ isCandidate = false } = {}) {
  return {
    type: 'object',
    required: ['id', 'amount', 'customer', 'items'],
    properties: {
      id: { type: 'string', maxLength: isCandidate ? 32 : 64 },
      amount: { type: 'number', ...(isCandidate && { exclusiveMinimum: 0 }) },
      status: { enum: ['new', 'paid', 'cancelled', 'refunded'] },
      placedAt: { type: 'string', description: 'When the buyer confirmed the order' },
      customer: { $ref: '#/$defs/Customer' },
      items: { type: 'array', minItems: 1, items: { $ref: '#/$defs/Item' } },
      payment: {
        oneOf: [
          createPayment('card', { last4: { type: 'string', pattern: '^[0-9]{4}$' } }),
          createPayment('bank', { iban: { type: 'string' } }),
          createPayment('cash', {}),
        ],
      },
      category: { $ref: '#/$defs/Category' },
      labels: { type: 'object', additionalProperties: { type: 'string', maxLength: 40 } },
    },
    $defs: {
      Customer: {
        type: 'object',
        required: ['email'],
        properties: {
          name: { type: 'string' },
          email: { type: 'string', ...(isCandidate && { maxLength: 120 }) },
          billing: { $ref: '#/$defs/Address' },
          shipping: { $ref: '#/$defs/Address' },
        },
      },
      Address: {
        type: 'object',
        properties: { street: { type: 'string' }, zip: { type: 'string', minLength: 4 } },
      },
      Item: {
        type: 'object',
        required: isCandidate ? ['name', 'sku'] : ['name'],
        properties: {
          sku: { type: 'string' },
          name: { type: 'string' },
          quantity: { type: 'integer', minimum: 1, maximum: 99 },
        },
      },
      Category: {
        type: 'object',
        properties: { title: { type: 'string' }, parent: { $ref: '#/$defs/Category' } },
      },
    },
  };
}

function formatOrder(amount, item) {
  return JSON.stringify({
    id: 'ord_1',
    amount,
    customer: { email: 'a@example.com' },
    items: [item],
  });
}

/** Two payloads break at `amount`, and one at `sku`. */
export const ORDER_OUTLINE_PROJECT = {
  baseline: JSON.stringify(createOrderSchema(), null, 2),
  candidate: JSON.stringify(createOrderSchema({ isCandidate: true }), null, 2),
  payloads: {
    'free.json': formatOrder(0, { name: 'Kettle', sku: 'KTL' }),
    'refund.json': formatOrder(-5, { name: 'Kettle', sku: 'KTL' }),
    'wrap.json': formatOrder(4, { name: 'Gift wrap' }),
  },
};

/** `sectionCount` objects of 50 described fields each, in about 220 lines and 8 KB apiece. */
export function createLongSchemaText(sectionCount) {
  const createEntries = (count, createEntry) =>
    Object.fromEntries(Array.from({ length: count }, (_, index) => createEntry(index)));
  const createSection = section => ({
    type: 'object',
    required: [`setting${section}_0`],
    properties: createEntries(50, index => [
      `setting${section}_${index}`,
      {
        type: index % 2 ? 'string' : 'integer',
        description: `Setting ${index} of section ${section}`,
      },
    ]),
  });
  const schema = {
    type: 'object',
    properties: createEntries(sectionCount, index => [
      `section${index}`,
      { $ref: `#/$defs/Section${index}` },
    ]),
    $defs: createEntries(sectionCount, index => [`Section${index}`, createSection(index)]),
  };
  return JSON.stringify(schema, null, 2);
}
