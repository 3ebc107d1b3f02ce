const NAMES = ['Ada King', 'Grace Hopper', 'Alan Turing', 'Barbara Liskov'];
const STATUSES = ['paid', 'canceled', 'new', 'paid', 'PAID', 'paid', 'refunded', 'canceled'];

function createOrder(index: number) {
  return {
    name: NAMES[index % 4],
    mail: `buyer${index + 1}@example.org`,
    status: STATUSES[index % 8],
    placed: `${28 - (index % 16)}/0${1 + (index % 9)}/2024`,
    address: { street: `${index + 1} Mill Lane`, city: 'Leeds' },
    items: [
      { kind: 'book', qty: index === 2 ? '007' : String(12 + index) },
      { kind: 'gift', qty: '1' },
    ],
    ...(index % 2 === 0 && { note: index % 4 === 0 ? 'Call first' : 'Leave at the door' }),
  };
}

/** Orders with something to do for each kind of step. */
export function createStepProject(payloadCount: number) {
  const payloads = Array.from({ length: payloadCount }, (_, index) => [
    `order-${index + 1}.json`,
    JSON.stringify(createOrder(index), null, 2),
  ]);
  const text = { type: 'string' };
  return {
    baseline: '{}',
    candidate: JSON.stringify({
      properties: {
        firstName: text,
        lastName: text,
        email: text,
        status: { enum: ['new', 'paid', 'cancelled'] },
        placed: { type: 'string', pattern: '^\\d{4}-\\d{2}-\\d{2}$' },
        address: { properties: { line: text } },
        items: { items: { properties: { kind: text, qty: { type: 'integer' } } } },
        currency: { enum: ['EUR', 'GBP', 'USD'], default: 'GBP' },
      },
      required: ['firstName', 'lastName', 'email', 'currency'],
      additionalProperties: false,
    }),
    payloads: Object.fromEntries(payloads),
  };
}
