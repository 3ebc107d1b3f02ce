import { findEvidence } from '../../support/findEvidence';

const PAYMENT = {
  oneOf: [
    {
      type: 'object',
      required: ['last4'],
      properties: { kind: { const: 'card' }, last4: { type: 'string' } },
    },
    { $ref: '#/$defs/transfer' },
    { type: 'null' },
  ],
  $defs: {
    transfer: {
      type: 'object',
      allOf: [{ required: ['iban', 'bic'], properties: { kind: { enum: ['transfer'] } } }],
    },
  },
};

function listMessages(schema, payload) {
  return findEvidence(schema, payload).map(error =>
    `${error.instancePointer} ${error.message}`.trim(),
  );
}

test('the discriminator selects the branch, even when another has fewer errors', () => {
  expect(listMessages(PAYMENT, { kind: 'transfer', last4: '4242' })).toEqual([
    'must have property "iban"',
    'must have property "bic"',
  ]);
});

test('an unknown discriminator value gives one error on the union', () => {
  expect(findEvidence(PAYMENT, { kind: 'cash' })).toEqual([
    {
      instancePointer: '',
      schemaPointer: '/oneOf',
      keyword: 'oneOf',
      message: 'must have "kind" set to one of "card", "transfer"',
    },
  ]);
});

test('the type selects the branch when there is no discriminator', () => {
  const schema = { anyOf: [{ type: 'null' }, { type: 'string', minLength: 2 }] };

  expect(listMessages(schema, 'a')).toEqual(['must have at least 2 characters']);
});

test('a type that no branch accepts gives one error that lists the types', () => {
  expect(listMessages(PAYMENT, 7)).toEqual(['must be an object or null']);
});

test('the branch that declares the most members is the closest', () => {
  const schema = {
    anyOf: [
      { required: ['url'] },
      { properties: { host: { type: 'string' }, port: { type: 'integer' } } },
    ],
  };

  expect(listMessages(schema, { host: 1, port: '80' })).toEqual([
    '/host must be a string',
    '/port must be an integer',
  ]);
});

test('equally distant branches give one error on the union', () => {
  const schema = { anyOf: [{ required: ['email'] }, { required: ['phone'] }] };

  expect(listMessages(schema, {})).toEqual(['must match one of the 2 branches of anyOf']);
});

test('a union of constants lists them', () => {
  expect(listMessages({ oneOf: [{ const: 'air' }, { const: 'sea' }] }, 'rail')).toEqual([
    'must be one of "air", "sea"',
  ]);
});

test('several matching branches of oneOf give one error on the union', () => {
  expect(listMessages({ oneOf: [{ minimum: 5 }, { maximum: 6 }] }, 6)).toEqual([
    'must match exactly one branch of oneOf, but matches several',
  ]);
});
