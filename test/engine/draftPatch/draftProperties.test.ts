import fc from 'fast-check';
import { getPropertyParameters } from '../../support/getPropertyParameters';
import { listProposals, patchPayload } from './draftHarness';

// Few distinct names and values make the schemas and the payloads overlap.
const NAMES = ['user_id', 'userId', 'first', 'firstName', 'note'];
const VALUES = ['19.99', '7.5', '007', 'canceled', 'cancelled', 'refunded', 0, 12, true, null];

/** The names and values that mean the same, by the form that stands for them. */
const CANONICAL_FORMS = { user_id: 'userId', canceled: 'cancelled' };

const valueArbitrary = fc.constantFrom(...VALUES);
const createMembersArbitrary = (arbitrary: fc.Arbitrary<unknown>) =>
  fc.dictionary(fc.constantFrom(...NAMES), arbitrary, { maxKeys: 4, noNullPrototype: true });

const propertyArbitrary = fc
  .tuple(
    fc.constantFrom(
      {},
      { type: 'string' },
      { type: 'number' },
      { type: 'integer', minimum: 1 },
      { const: 12 },
      { enum: ['cancelled', 0] },
    ),
    fc.option(valueArbitrary, { nil: undefined }),
  )
  .map(([schema, defaultValue]) => ({ ...schema, default: defaultValue }));

const branchArbitrary = fc.record({
  properties: createMembersArbitrary(propertyArbitrary),
  required: fc.subarray(NAMES, { maxLength: 2 }),
  additionalProperties: fc.boolean(),
});

function tagBranch(kind: string, branch) {
  return { ...branch, properties: { kind: { const: kind }, ...branch.properties } };
}

// Branches that differ only in their tag give their items the same causes.
const schemaArbitrary = fc
  .tuple(branchArbitrary, fc.option(branchArbitrary, { freq: 2 }))
  .map(([book, fee]) => ({
    items: { oneOf: [tagBranch('book', book), tagBranch('fee', fee ?? book)] },
  }));

const payloadArbitrary = fc.array(
  fc
    .tuple(fc.constantFrom('book', 'fee'), createMembersArbitrary(valueArbitrary))
    .map(([kind, members]) => ({ kind, ...members })),
  { minLength: 1, maxLength: 3 },
);

function listFacts(item: object) {
  const getCanonicalForm = (value: unknown) => CANONICAL_FORMS[String(value)] ?? String(value);
  return Object.entries(item).map(entry => entry.map(getCanonicalForm).join('='));
}

/** Checks each decided draft on the payload that it was drafted from, and on another one. */
function checkDecidedDrafts(checkResult: (before: object[], after: object[]) => void) {
  let changedCount = 0;
  const property = fc.property(
    fc.record({ baseline: schemaArbitrary, candidate: schemaArbitrary, payload: payloadArbitrary }),
    payloadArbitrary,
    fc.constantFrom('cause', 'error'),
    (scenario, otherPayload, kind) => {
      for (const { draft } of listProposals(kind, scenario).filter(proposal => proposal.draft)) {
        for (const before of [scenario.payload, otherPayload]) {
          const after = patchPayload(scenario.candidate, before, draft.patchText);
          changedCount += Number(JSON.stringify(after) !== JSON.stringify(before));
          checkResult(before, after);
        }
      }
    },
  );
  fc.assert(property, getPropertyParameters(300));
  expect(changedCount).toBeGreaterThan(50);
}

test('an unedited draft never discards or overwrites a value', () => {
  checkDecidedDrafts((before, after) =>
    before.forEach((item, index) =>
      expect(listFacts(after[index])).toEqual(expect.arrayContaining(listFacts(item))),
    ),
  );
});

test('an unedited draft changes the items of at most one union branch', () => {
  checkDecidedDrafts((before, after) => {
    const changedItems = before.filter(
      (item, index) => JSON.stringify(item) !== JSON.stringify(after[index]),
    );

    expect(new Set(changedItems.map(item => item.kind)).size).toBeLessThanOrEqual(1);
  });
});
