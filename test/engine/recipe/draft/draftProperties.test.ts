import fc from 'fast-check';
import { applyPatch } from '../../../../src/engine/patch/applyPatch';
import { getPropertyParameters } from '../../../support/getPropertyParameters';
import { createDraftHarness } from './draftHarness';

// Few distinct names and values make the schemas and the payloads overlap.
const NAMES = ['user_id', 'userId', 'first', 'note'];
const VALUES = ['19.99', '007', '12', 'canceled', 'cancelled', '31/01/2024', 0, 12, true, null];

/** The names and values that mean the same, by the form that stands for them. */
const CANONICAL_FORMS = { user_id: 'userId', canceled: 'cancelled', '31/01/2024': '2024-01-31' };

const valueArbitrary = fc.constantFrom(...VALUES);
const createMembersArbitrary = (arbitrary: fc.Arbitrary<unknown>, maxKeys: number) =>
  fc.dictionary(fc.constantFrom(...NAMES), arbitrary, { maxKeys, noNullPrototype: true });

const propertyArbitrary = fc
  .tuple(
    fc.constantFrom(
      {},
      { type: 'string' },
      { type: 'number' },
      { type: 'array' },
      { type: 'integer', minimum: 1 },
      { format: 'date' },
      { enum: ['cancelled', 0] },
    ),
    fc.option(valueArbitrary, { nil: undefined }),
  )
  .map(([schema, defaultValue]) => ({ ...schema, default: defaultValue }));

const branchArbitrary = fc.record({
  properties: createMembersArbitrary(propertyArbitrary, 4),
  required: fc.subarray(NAMES, { maxLength: 1 }),
  additionalProperties: fc.constantFrom(true, true, false),
});

function tagBranch(kind: string, branch) {
  const properties = { kind: { const: kind }, ...branch.properties };
  return { ...branch, properties, required: ['kind', ...branch.required] };
}

// Only the first form has a tag that a condition could name.
const createSchemaArbitrary = (branches: fc.Arbitrary<{ properties: object }>) =>
  fc
    .tuple(branches, branches)
    .chain(([book, fee]) =>
      fc.constantFrom(
        { oneOf: [tagBranch('book', book), tagBranch('fee', fee)] },
        { oneOf: [book, fee] },
        { if: { required: ['note'] }, then: book, else: fee },
        { ...book, properties: { kind: {}, ...book.properties } },
      ),
    )
    .map(items => ({ items }));

const createPayloadsArbitrary = (membersArbitrary: fc.Arbitrary<object>) =>
  fc.array(
    fc.array(
      fc
        .tuple(fc.constantFrom('book', 'fee'), membersArbitrary)
        .map(([kind, members]) => ({ kind, ...members })),
      { minLength: 1, maxLength: 2 },
    ),
    { minLength: 4, maxLength: 8 },
  );

const unrelatedScenarioArbitrary = fc.record({
  baseline: createSchemaArbitrary(branchArbitrary),
  candidate: createSchemaArbitrary(branchArbitrary),
  payloads: createPayloadsArbitrary(createMembersArbitrary(valueArbitrary, 2)),
});

// Unrelated schemas and payloads rarely call for a rename, a mapping or a date.
const migrationScenarioArbitrary = fc.record({
  candidate: createSchemaArbitrary(
    fc.record({
      properties: fc.record({
        userId: fc.constantFrom({ type: 'integer', default: 0 }, { default: 0 }),
        first: fc.constantFrom({ enum: ['cancelled'] }, {}),
        note: fc.constantFrom({ format: 'date' }, {}),
      }),
      required: fc.subarray(['userId']),
      additionalProperties: fc.boolean(),
    }),
  ),
  payloads: createPayloadsArbitrary(
    fc.record(
      {
        user_id: fc.constantFrom(12, '12', '007'),
        first: fc.constantFrom('canceled', 'cancelled'),
        note: fc.constantFrom('31/01/2024', '2024-01-31'),
      },
      { requiredKeys: [] },
    ),
  ),
});

const scenarioArbitrary = fc.oneof(unrelatedScenarioArbitrary, migrationScenarioArbitrary);

const MIN_CASE_COUNT = 10;

/** Calls `checkResult` for each payload of each scenario. Each kind of step has to change some. */
async function checkDrafts(checkResult: (context) => void) {
  const counts = { passingBesideSteps: 0, move: 0, convert: 0, map: 0, date: 0, set: 0 };
  const property = fc.asyncProperty(scenarioArbitrary, async scenario => {
    const { draftSteps, listResults, texts, isValid } = createDraftHarness(scenario);
    const steps = await draftSteps();
    listResults(steps).forEach((result, index) => {
      const text = texts[index];
      steps.forEach(({ kind }, stepIndex) => {
        counts[kind] += Number(
          result.resultText !== text && result.steps[stepIndex].changedCount > 0,
        );
      });
      counts.passingBesideSteps += Number(steps.length > 0 && isValid(text));
      checkResult({ text, result, steps, isValid });
    });
  });
  await fc.assert(property, getPropertyParameters(150));
  expect(Object.entries(counts).filter(([, count]) => count < MIN_CASE_COUNT)).toEqual([]);
}

function listItemPairs({ text, result }) {
  const newItems = JSON.parse(result.resultText);
  return JSON.parse(text).map((item, index) => [item, newItems[index]]);
}

test('a drafted recipe leaves a passing payload as it is', () =>
  checkDrafts(({ text, result, isValid }) => {
    if (isValid(text)) {
      expect(result.resultText).toBe(text);
    }
  }));

test('a drafted recipe changes no value that no step names', () =>
  checkDrafts(context => {
    for (const [item, newItem] of listItemPairs(context)) {
      const fields = context.steps
        .filter(({ where }) => where?.field !== '/*/kind' || where.equals === `"${item.kind}"`)
        .flatMap(step => (step.kind === 'move' ? [step.field, step.to] : [step.field]));
      const listOtherMembers = (object: object) =>
        Object.entries(object).filter(([name]) => !fields.includes(`/*/${name}`));

      expect(listOtherMembers(newItem)).toEqual(listOtherMembers(item));
    }
  }));

test('a drafted recipe never discards or overwrites a value', () => {
  const getCanonicalForm = (value: unknown) => CANONICAL_FORMS[String(value)] ?? String(value);
  const listFacts = (item: object) =>
    Object.entries(item).map(entry => entry.map(getCanonicalForm).join('='));

  return checkDrafts(context => {
    for (const [item, newItem] of listItemPairs(context)) {
      expect(listFacts(newItem)).toEqual(expect.arrayContaining(listFacts(item)));
    }
  });
});

test('the inverse of a drafted recipe restores the same bytes', () =>
  checkDrafts(({ text, result }) => {
    expect(applyPatch(result.resultText, result.inversePatchText).resultText).toBe(text);
  }));
