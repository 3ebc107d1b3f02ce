import { strToU8, zipSync } from 'fflate';

export function createJsonFile(name: string, value: unknown) {
  return { name, content: JSON.stringify(value) };
}

/** Event schemas below a directory that names the revision, as in a downloaded release. */
export function createEventZip(revision: string, actions: string[], idType = 'number') {
  const schemas = {
    'common/issue.json': { properties: { id: { type: idType } } },
    'label/deleted.json': {
      required: ['label'],
      properties: { a: { $ref: '../common/issue.json' } },
    },
  };
  for (const action of actions) {
    schemas[`issues/${action}.json`] = {
      required: ['action'],
      properties: { action: { const: action }, issue: { $ref: '../common/issue.json' } },
    };
  }
  const entries = Object.entries(schemas).map(([name, schema]) => [
    `events-${revision}/${name}`,
    strToU8(JSON.stringify(schema)),
  ]);
  return { name: `events-${revision}.zip`, content: zipSync(Object.fromEntries(entries)) };
}

export const PUBLISHED_BASELINE = createJsonFile('order-2026-11.json', {
  $schema: 'http://json-schema.org/draft-07/schema#',
  title: 'Order',
  properties: { amount: { type: 'number', tsType: 'Money' }, email: { format: 'email' } },
});

export const PUBLISHED_CANDIDATE = createJsonFile('order-2027-01.json', {
  $schema: 'http://json-schema.org/draft-07/schema#',
  title: 'Order',
  properties: {
    amount: { type: 'number', tsType: 'Money', exclusiveMinimum: 0 },
    email: { format: 'email' },
  },
});

export const ORDER_CAPTURE = { name: 'orders.jsonl', content: '{"amount":5}\n{"amount":0}\n' };
