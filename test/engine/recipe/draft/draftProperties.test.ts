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
const schemaArbitrary = fc
  .tuple(branchArbitrary, branchArbitrary)
  .chain(([book, fee]) =>
    fc.constantFrom(
      { oneOf: [tagBranch('book', book), tagBranch('fee', fee)] },
      { oneOf: [book, fee] },
      { if: { required: ['note'] }, then: book, else: fee },
      { ...book, properties: { kind: {}, ...book.properties } },
    ),
  )
  .map(items => ({ items }));

const payloadArbitrary = fc.array(
  fc
    .tuple(fc.constantFrom('book', 'fee'), createMembersArbitrary(valueArbitrary, 2))
    .map(([kind, members]) => ({ kind, ...members })),
  { minLength: 1, maxLength: 2 },
);

const scenarioArbitrary = fc.record({
  baseline: schemaArbitrary,
  candidate: schemaArbitrary,
  payloads: fc.array(payloadArbitrary, { minLength: 4, maxLength: 8 }),
});

/** Calls `checkResult` for each payload of each scenario. */
async function checkDrafts(checkResult: (context) => void) {
  const counts = { changed: 0, passingBesideSteps: 0 };
  const property = fc.asyncProperty(scenarioArbitrary, async scenario => {
    const { draftSteps, listResults, texts, isValid } = createDraftHarness(scenario);
    const steps = await draftSteps();
    listResults(steps).forEach((result, index) => {
      const text = texts[index];
      counts.changed += Number(result.resultText !== text);
      counts.passingBesideSteps += Number(steps.length > 0 && isValid(text));
      checkResult({ text, result, steps, isValid });
    });
  });
  await fc.assert(property, getPropertyParameters(100));
  expect(Math.min(counts.changed, counts.passingBesideSteps)).toBeGreaterThan(20);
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
