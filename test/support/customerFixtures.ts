const FIRST_NAMES = ['Ada', 'Grace', 'Alan', 'Edsger', 'Barbara'];
const LAST_NAMES = ['King', 'Hopper', 'Turing', 'Dijkstra', 'Liskov', 'Lamport'];
const STATUSES = ['canceled', 'active', 'active', 'trial'];

function formatSchema(properties: Record<string, object>) {
  const required = Object.keys(properties);
  return JSON.stringify({ type: 'object', properties, required, additionalProperties: false });
}

const padNumber = (value: number) => String(value).padStart(2, '0');

function createCustomer(index: number) {
  return {
    id: index + 1,
    name: `${FIRST_NAMES[index % 5]} ${LAST_NAMES[index % 6]}`,
    mail: `customer${index + 1}@example.org`,
    seats: String(12 + (index % 40)),
    status: STATUSES[index % 4],
    joined: `${padNumber(28 - (index % 28))}/${padNumber(1 + (index % 12))}/2024`,
  };
}

/** The candidate has a rename, a type change, an enum respelling, a date format and a split name. */
export function createCustomerProject(count: number, changesByIndex: Record<number, object> = {}) {
  const payloads = Array.from({ length: count }, (_, index) => [
    `customer-${index + 1}.json`,
    JSON.stringify({ ...createCustomer(index), ...changesByIndex[index] }, null, 2),
  ]);
  return {
    name: 'Customers',
    baseline: formatSchema({
      id: { type: 'integer' },
      name: { type: 'string' },
      mail: { type: 'string' },
      seats: { type: 'string' },
      status: { enum: ['active', 'trial', 'canceled', 'paused'] },
      joined: { type: 'string' },
    }),
    candidate: formatSchema({
      id: { type: 'integer' },
      firstName: { type: 'string' },
      lastName: { type: 'string' },
      email: { type: 'string' },
      seats: { type: 'integer', minimum: 1 },
      status: { enum: ['active', 'trial', 'cancelled'] },
      joined: { type: 'string', pattern: '^\\d{4}-\\d{2}-\\d{2}$' },
    }),
    payloads: Object.fromEntries(payloads),
  };
}
