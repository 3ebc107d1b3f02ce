import { createQuestion } from '../../../../src/engine/recipe/draft/choices/createQuestion';
import { createDraftHarness, type Scenario } from './draftHarness';

const TEXT = { type: 'string' };

async function startDraft(scenario: Scenario) {
  const harness = createDraftHarness(scenario);
  return { ...harness, steps: await harness.draftSteps() };
}

function createObject(properties: object, additionalProperties = false) {
  return { properties, required: Object.keys(properties), additionalProperties };
}

describe.each([false, true])('with additionalProperties %s', isOpen => {
  const NAMES = {
    baseline: createObject({ name: TEXT }, isOpen),
    candidate: createObject({ lastName: TEXT, firstName: TEXT }, isOpen),
    payloads: [{ name: 'Ada Lovelace' }, { name: 'Grace Hopper' }, { name: 'Euclid' }],
  };

  test('a name to split is one question, whose first choice is the split', async () => {
    const { corpus, steps } = await startDraft(NAMES);

    const question = await createQuestion(corpus, steps, 0);

    expect(steps).toEqual([{ kind: 'move', field: '/name', to: null }]);
    expect(question.choices[0]).toEqual({
      label: 'Split into firstName and lastName',
      detail: '"Ada Lovelace" → "Ada" and "Lovelace"',
      step: { kind: 'split', field: '/name', separator: ' ', into: ['/firstName', '/lastName'] },
    });
  });

  test('a name that the chosen split cannot handle raises no further question', async () => {
    const { chooseLabel, steps } = await startDraft(NAMES);

    expect(await chooseLabel(steps, 'Split into firstName and lastName')).toHaveLength(1);
  });

  test('after its removal, each missing member is a question', async () => {
    const { chooseLabel, steps } = await startDraft(NAMES);

    expect(await chooseLabel(steps, 'Remove it')).toEqual([
      { kind: 'remove', field: '/name' },
      { kind: 'set', field: '/lastName', value: null },
      { kind: 'set', field: '/firstName', value: null },
    ]);
  });

  test('two names to join are one question', async () => {
    const { chooseLabel, migratePayloads, steps } = await startDraft({
      baseline: NAMES.candidate,
      candidate: NAMES.baseline,
      payloads: [{ lastName: 'Lovelace', firstName: 'Ada' }],
    });

    const newSteps = await chooseLabel(steps, 'Join firstName and lastName into name');

    expect(steps).toHaveLength(1);
    expect(migratePayloads(newSteps)).toEqual([{ name: 'Ada Lovelace' }]);
  });
});

test('a forbidden member can be renamed to each new name, the most similar first, or removed', async () => {
  const { listLabels, steps } = await startDraft({
    baseline: { properties: { mail: TEXT } },
    candidate: { properties: { phone: TEXT, email: TEXT }, additionalProperties: false },
    payloads: [{ mail: 'ada@example.com' }],
  });

  expect(await listLabels(steps)).toEqual(['Rename to email', 'Rename to phone', 'Remove it']);
});

test('a missing member can take the value of a dropped one, or an allowed value', async () => {
  const { listLabels, steps } = await startDraft({
    baseline: { properties: { note: TEXT } },
    candidate: { properties: { currency: { enum: ['EUR'] } }, required: ['currency'] },
    payloads: [{ note: 'EUR' }],
  });

  expect(await listLabels(steps)).toEqual(['Rename note to currency', 'Set it to "EUR"']);
});

test('a forbidden member can move into a new object that declares its name', async () => {
  const { chooseLabel, migratePayloads, steps } = await startDraft({
    baseline: createObject({ city: TEXT }),
    candidate: createObject({ address: { type: 'object', ...createObject({ city: TEXT }) } }),
    payloads: [{ city: 'Oslo' }],
  });

  expect(migratePayloads(await chooseLabel(steps, 'Move to address/city'))).toEqual([
    { address: { city: 'Oslo' } },
  ]);
});

test('a chosen rename is followed by the conversion of its values', async () => {
  const { chooseLabel, migratePayloads, steps } = await startDraft({
    baseline: createObject({ qty: TEXT }),
    candidate: createObject({ quantity: { type: 'integer' } }),
    payloads: [{ qty: '3' }],
  });

  expect(migratePayloads(await chooseLabel(steps, 'Rename to quantity'))).toEqual([
    { quantity: 3 },
  ]);
});

describe('a respelled member beside a default', () => {
  const scenario = {
    candidate: {
      properties: { currency: { default: 'USD' }, Currency: {} },
      required: ['currency'],
    },
    payloads: [{ Currency: 'EUR' }, {}],
  };

  test.each([
    ['Rename to currency', { currency: 'EUR' }],
    ['Keep it, and set currency', { Currency: 'EUR', currency: 'USD' }],
  ])('after "%s" gives %j', async (label, expected) => {
    const { chooseLabel, migratePayloads, steps } = await startDraft(scenario);

    expect(migratePayloads(await chooseLabel(steps, label))).toEqual([
      expected,
      { currency: 'USD' },
    ]);
  });
});

test('an ambiguous date has both readings as choices', async () => {
  const { corpus, steps } = await startDraft({
    candidate: { items: { format: 'date' } },
    payloads: [['02/03/2024']],
  });

  expect((await createQuestion(corpus, steps, 0)).choices).toMatchObject([
    { label: 'Day first: DD/MM/YYYY', detail: '"02/03/2024" → "2024-03-02"' },
    { label: 'Month first: MM/DD/YYYY', detail: '"02/03/2024" → "2024-02-03"' },
  ]);
});

test('no rename is offered to an unrelated name of another type', async () => {
  const { listLabels, steps } = await startDraft({
    candidate: createObject({ topics: { type: 'array' } }),
    payloads: [{ isSigned: true }],
  });

  expect(await listLabels(steps)).toEqual(['Remove it']);
});

test('members that have likelier counterparts are not offered as a join', async () => {
  const { listLabels, steps } = await startDraft({
    baseline: createObject({ mail: TEXT, name: TEXT }),
    candidate: createObject({ email: TEXT, fullName: TEXT }),
    payloads: [{ mail: 'ada@example.com', name: 'Ada' }],
  });

  expect(await listLabels(steps)).toEqual(['Rename to email', 'Rename to fullName', 'Remove it']);
});

test('the members of a forbidden object move out of it one by one', async () => {
  const { chooseLabel, migratePayloads, steps } = await startDraft({
    baseline: createObject({ address: { type: 'object' } }),
    candidate: createObject({ city: TEXT, zip: TEXT }),
    payloads: [{ address: { city: 'Oslo', zip: '0150' } }],
  });

  let newSteps = steps;
  for (const label of ['Move address/city to city', 'Move address/zip to zip', 'Remove it']) {
    newSteps = await chooseLabel(
      newSteps,
      label,
      newSteps.findIndex(step => step.to === null),
    );
  }

  expect(migratePayloads(newSteps)).toEqual([{ city: 'Oslo', zip: '0150' }]);
});

test.each([
  ['neither schema declares', {}],
  ['the candidate keeps as optional', { name: TEXT }],
])('a name that %s can be split', async (_title, properties) => {
  const { listLabels, steps } = await startDraft({
    baseline: { properties },
    candidate: {
      properties: { ...properties, firstName: TEXT, lastName: TEXT },
      required: ['firstName', 'lastName'],
    },
    payloads: [{ name: 'Ada Lovelace' }],
  });

  expect((await listLabels(steps))[0]).toBe('Split into firstName and lastName');
});

test('no rename is offered to a name that every payload already has', async () => {
  const { listLabels, steps } = await startDraft({
    candidate: createObject({ email: TEXT, status: TEXT }),
    payloads: [{ mail: 'ada@example.com', status: 'new' }],
  });

  expect(await listLabels(steps)).toEqual(['Rename to email', 'Remove it']);
});

test('a member can move into an object that every payload has, but cannot replace it', async () => {
  const { draftSteps, listLabels } = createDraftHarness({
    candidate: {
      properties: { address: { properties: { city: {} } } },
      additionalProperties: false,
    },
    payloads: [{ city: 'Oslo', address: {} }],
  });

  expect(await listLabels(await draftSteps())).toEqual(['Move to address/city', 'Remove it']);
});
