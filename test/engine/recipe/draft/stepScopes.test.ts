import { createDraftHarness, draftScenario, migrateScenario } from './draftHarness';

const createBranch = (kind: string, name: string, defaultValue: string) => ({
  properties: { kind: { const: kind }, [name]: { default: defaultValue } },
  required: ['kind', name],
});

describe('in a union', () => {
  const payloads = [[{ kind: 'book' }, { kind: 'fee' }]];

  test.each(['code', 'isbn'])('each branch gets its own default for isbn and %s', async name => {
    const oneOf = [createBranch('book', 'isbn', 'UNKNOWN'), createBranch('fee', name, 'F0')];

    expect(await migrateScenario({ candidate: { items: { oneOf } }, payloads })).toEqual([
      [
        { kind: 'book', isbn: 'UNKNOWN' },
        { kind: 'fee', [name]: 'F0' },
      ],
    ]);
  });

  test('branches that need the same step share one', async () => {
    const oneOf = [createBranch('book', 'code', 'X'), createBranch('fee', 'code', 'X')];

    expect(await draftScenario({ candidate: { items: { oneOf } }, payloads })).toEqual([
      { kind: 'set', field: '/*/code', value: '"X"' },
    ]);
  });

  test('a shared step is narrowed when it would touch a third branch', async () => {
    const oneOf = [
      createBranch('book', 'code', 'X'),
      createBranch('fee', 'code', 'X'),
      { properties: { kind: { const: 'note' } } },
    ];

    const steps = await draftScenario({
      candidate: { items: { oneOf } },
      payloads: [...payloads, [{ kind: 'note' }]],
    });

    expect(steps.map(step => step.where.equals)).toEqual(['"book"', '"fee"']);
  });

  test('a missing tag is not invented', async () => {
    const oneOf = [createBranch('book', 'isbn', 'UNKNOWN'), createBranch('fee', 'code', 'F0')];

    expect(await draftScenario({ candidate: { oneOf }, payloads: [{ isbn: '1' }] })).toEqual([
      { kind: 'set', field: '/kind', value: null },
    ]);
  });

  test('a respelled tag is mapped, and its branch is then completed', async () => {
    const oneOf = [createBranch('BOOK', 'isbn', 'UNKNOWN'), createBranch('FEE', 'code', 'F0')];

    expect(await migrateScenario({ candidate: { oneOf }, payloads: [{ kind: 'book' }] })).toEqual([
      { kind: 'BOOK', isbn: 'UNKNOWN' },
    ]);
  });
});

test('a step for a then is limited by the member that its if tests', async () => {
  const candidate = {
    if: { properties: { country: { const: 'US' } } },
    then: { $ref: '#/$defs/us' },
    $defs: { us: { properties: { zip: { type: 'string' } } } },
  };
  const payloads = ['US', 'DE'].map(country => ({ country, zip: 10115 }));

  expect(await migrateScenario({ candidate, payloads })).toEqual([
    { country: 'US', zip: '10115' },
    { country: 'DE', zip: 10115 },
  ]);
});

test('a step that no condition keeps from a passing payload is dropped', async () => {
  const candidate = { dependentRequired: { card: ['cvv'] }, properties: { cvv: { default: '0' } } };

  expect(await draftScenario({ candidate, payloads: [{ card: 1 }, {}] })).toEqual([]);
});

test('an object that is used as a map gives a bounded number of steps', async () => {
  const payload = Object.fromEntries(Array.from({ length: 500 }, (_, index) => [`k${index}`, '1']));
  const candidate = { additionalProperties: { type: 'integer' } };

  expect(await draftScenario({ candidate, payloads: [payload] })).toHaveLength(12);
});

test('a recursive schema gives a step for each of the first levels', async () => {
  const payload = Array(40)
    .fill(null)
    .reduce(child => ({ id: '1', children: [child] }), {});
  const candidate = { properties: { id: { type: 'integer' }, children: { items: { $ref: '#' } } } };

  const steps = await draftScenario({ candidate, payloads: [payload] });

  expect(steps).toHaveLength(12);
  expect(steps.at(-1).field).toBe('/id');
});

test('a second draft adds nothing, although undecided values still fail', async () => {
  const harness = createDraftHarness({
    candidate: { properties: { a: { enum: ['x'] } }, required: ['b'], additionalProperties: false },
    payloads: [{ a: 'y', c: 1 }],
  });
  const steps = await harness.draftSteps();

  expect(await harness.draftSteps(steps)).toEqual(steps);
});
