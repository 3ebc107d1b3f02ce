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

test('several matching branches of oneOf are named by index, and by title or definition', () => {
  const schema = {
    oneOf: [{ title: 'Large', minimum: 5 }, { type: 'null' }, { $ref: '#/$defs/small' }, {}],
    $defs: { small: { maximum: 6 } },
  };

  expect(listMessages(schema, 6)).toEqual([
    'must match exactly one branch of oneOf, but matches branches 0 ("Large"), 2 ("small") and 3',
  ]);
});

test('matching branches after the fifth are counted', () => {
  expect(listMessages({ oneOf: Array(7).fill(true) }, 6)).toEqual([
    'must match exactly one branch of oneOf, but matches branches 0, 1, 2, 3, 4 and 2 more',
  ]);
});

describe('a tag selects the branch that has more errors', () => {
  const createBranches = createTagSchema => [
    { allOf: [createTagSchema({ const: 'a' })] },
    { allOf: [createTagSchema({ const: 'b' }), { not: {} }, { enum: [] }] },
  ];
  const createNestedTag = tag => ({ properties: { meta: { properties: { type: tag } } } });
  const createMemberTag = tag => ({ properties: { type: tag } });

  test.each([
    ['one level down', createNestedTag, { meta: { type: 'b' } }],
    [
      'two levels down',
      tag => ({ properties: { event: createNestedTag(tag) } }),
      { event: { meta: { type: 'b' } } },
    ],
    [
      'in a nullable object',
      tag => ({ properties: { meta: { anyOf: [{ type: 'null' }, createMemberTag(tag)] } } }),
      { meta: { type: 'b' } },
    ],
    ["as a tuple's first item", tag => ({ prefixItems: [tag] }), ['b']],
    [
      "inside a tuple's item",
      tag => ({ prefixItems: [{}, createMemberTag(tag)] }),
      [0, { type: 'b' }],
    ],
    ['in the items of an array', tag => ({ items: createMemberTag(tag) }), [{ type: 'b' }]],
    [
      'in the values of a map',
      tag => ({ additionalProperties: createMemberTag(tag) }),
      { first: { type: 'b' } },
    ],
    ['as a union of constants', tag => createMemberTag({ anyOf: [tag] }), { type: 'b' }],
    [
      'when it narrows an inherited enum',
      tag => ({ allOf: [createMemberTag({ enum: ['a', 'b'] }), createMemberTag(tag)] }),
      { type: 'b' },
    ],
  ])('%s', (_, createTagSchema, payload) => {
    expect(listMessages({ oneOf: createBranches(createTagSchema) }, payload)).toEqual([
      'must not match {}',
      'is not allowed',
    ]);
  });

  test('in a tuple of draft-07', () => {
    const schema = {
      $schema: 'http://json-schema.org/draft-07/schema#',
      oneOf: createBranches(tag => ({ items: [tag] })),
    };

    expect(listMessages(schema, ['b'])).toEqual(['must not match {}', 'is not allowed']);
  });

  test('in a union inside a union', () => {
    const [first, second] = createBranches(createMemberTag);
    const schema = { oneOf: [first, { anyOf: [createMemberTag({ const: 'c' }), second] }] };

    expect(listMessages(schema, { type: 'b' })).toEqual(['must not match {}', 'is not allowed']);
  });
});

test('an unknown value of a nested tag gives one error that names its location', () => {
  const createBranch = type => ({
    properties: { meta: { properties: { type: { const: type } } } },
  });

  expect(listMessages({ oneOf: ['a', 'b'].map(createBranch) }, { meta: { type: 'z' } })).toEqual([
    'must have "/meta/type" set to one of "a", "b"',
  ]);
});

test('in a union of arrays, the tag of the items is not blamed for another member', () => {
  const createBranch = (tag, type) => ({
    type: 'array',
    items: { properties: { t: { const: tag }, v: { type } } },
  });
  const schema = { oneOf: [createBranch('a', 'string'), createBranch('b', 'number')] };

  expect(listMessages(schema, [{ t: 'b', v: 'x' }])).toEqual(['/0/v must be a number']);
});

test('a first item that no branch allows is reported against the branch of the other items', () => {
  const schema = { oneOf: [{ items: { const: 'a' } }, { items: { const: 'b' } }] };

  expect(listMessages(schema, ['z', 'b'])).toEqual(['/0 must be "b"']);
});

test('an enum that one branch narrows is not taken for the tag', () => {
  const createBranch = (type, states) => ({
    properties: { state: { enum: states }, meta: { properties: { type: { const: type } } } },
  });
  const schema = { oneOf: [createBranch('a', ['open', 'held']), createBranch('b', ['open'])] };

  expect(listMessages(schema, { state: 'held', meta: { type: 'b' } })).toEqual([
    '/state must be "open"',
  ]);
});

test('a second tag decides between branches that share the first', () => {
  const createBranch = (kind, version, required = []) => ({
    required,
    properties: { kind: { const: kind }, version: { const: version } },
  });
  const schema = {
    oneOf: [
      createBranch('a', 1),
      createBranch('a', 2, ['x', 'y']),
      createBranch('b', 1),
      createBranch('b', 2),
    ],
  };

  expect(listMessages(schema, { kind: 'a', version: 2 })).toEqual([
    'must have property "x"',
    'must have property "y"',
  ]);
});

test('the constants of nested unions are listed together', () => {
  const schema = { anyOf: [{ oneOf: [{ const: 'air' }, { const: 'sea' }] }, { const: 'road' }] };

  expect(listMessages(schema, 'rail')).toEqual(['must be one of "air", "sea", "road"']);
});

describe('among events whose actions repeat', () => {
  function createEvent(subject, actions) {
    return {
      oneOf: actions.map(action => ({
        required: ['action', subject, 'sender'],
        properties: {
          action: { const: action },
          [subject]: { properties: { id: { type: 'string' }, title: { type: 'string' } } },
          sender: {},
        },
      })),
    };
  }

  const schema = {
    oneOf: [
      createEvent('milestone', ['created', 'closed']),
      createEvent('issue', ['created', 'edited']),
      { required: ['commits'], properties: { commits: {}, sender: {} } },
    ],
  };

  test('the members select the event', () => {
    expect(
      listMessages(schema, { action: 'created', issue: { id: 1, title: 2 }, sender: 0 }),
    ).toEqual(['/issue/id must be a string', '/issue/title must be a string']);
  });

  test.each(['closed', 'pinned'])('the action %s is reported against its own event', action => {
    expect(listMessages(schema, { action, issue: {}, sender: 0 })).toEqual([
      'must have "action" set to one of "created", "edited"',
    ]);
  });
});

test('the discriminator is found behind a $dynamicRef', () => {
  const schema = {
    oneOf: [{ $dynamicRef: '#card' }, { properties: { kind: { const: 'cash' } } }],
    $defs: { card: { $dynamicAnchor: 'card', properties: { kind: { const: 'card' } } } },
  };

  expect(listMessages(schema, { kind: 'check' })).toEqual([
    'must have "kind" set to one of "card", "cash"',
  ]);
});
