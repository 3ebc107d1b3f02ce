function createCustomerSchema(isCandidate: boolean) {
  const card = { allOf: [{ pattern: '^4\\d+$' }, { pattern: '77' }, { pattern: '19$' }] };
  const properties = {
    email: { type: 'string' },
    plan: { enum: isCandidate ? ['free', 'team'] : ['free', 'team', 'legacy'] },
    balances: { additionalProperties: { type: 'number', ...(isCandidate && { minimum: 0 }) } },
    card: { type: 'string', ...card, ...(isCandidate && { maxLength: 8 }) },
  };
  return JSON.stringify({ type: 'object', required: ['email'], properties }, null, 2);
}

function createCustomer(members: object) {
  const customer = { email: 'secret@acme.io', name: 'Secret Buyer', plan: 'team', ...members };
  return JSON.stringify(customer, null, 2);
}

/** No placeholder matches all patterns of `card`. */
export const KEPT_CARD = '4507712345619';

/** The strings, undeclared names and file names that must not be shared contain "secret". */
export const CUSTOMER_PROJECT = {
  name: 'Customers',
  baseline: createCustomerSchema(false),
  candidate: createCustomerSchema(true),
  payloads: {
    'secret-balance.json': createCustomer({ balances: { 'secret-account': -812.5 } }),
    'secret-debt.json': createCustomer({ balances: { secret: 3, 'secret-loan': -40 } }),
    'secret-plan.json': createCustomer({ plan: 'legacy' }),
    'secret-stable.json': createCustomer({}),
    'secret-broken.json': '{"secret":',
  },
};

/** As inferred from a payload whose map has addresses as keys. */
const ADDRESS_SCHEMA = {
  required: ['ada@acme.io'],
  properties: { 'ada@acme.io': {}, 'bob@acme.io': {} },
};

export const INFERRED_PROJECT = {
  baseline: JSON.stringify(ADDRESS_SCHEMA),
  candidate: JSON.stringify({ ...ADDRESS_SCHEMA, required: ['ada@acme.io', 'total'] }),
  payloads: { 'balances.json': '{"ada@acme.io":71,"bob@acme.io":72}' },
};

const LONG_ENUM_SCHEMA = { items: { enum: ['x'.repeat(100_000), 'a'] } };

/** The placeholder of each item is the long value, so the example exceeds the size of a payload. */
export const OVERSIZED_EXAMPLE_PROJECT = {
  baseline: JSON.stringify(LONG_ENUM_SCHEMA),
  candidate: JSON.stringify({ ...LONG_ENUM_SCHEMA, maxItems: 60 }),
  payloads: { 'codes.json': JSON.stringify(new Array(61).fill('a')) },
};

/** Its further payload has a value that its example must keep. */
export const CARD_PROJECT = {
  ...CUSTOMER_PROJECT,
  payloads: { ...CUSTOMER_PROJECT.payloads, 'card.json': createCustomer({ card: KEPT_CARD }) },
};
