import fc from 'fast-check';
import { inspectPayload } from '../../../src/engine/json/parsing/inspectPayload';
import { createReplayer } from '../../../src/engine/replay/createReplayer';
import { sampleCandidateErrors } from '../../../src/engine/replay/compareErrors';
import { getPropertyParameters } from '../../support/getPropertyParameters';
import { loadValidators } from '../../support/loadValidators';
import { replayText } from '../../support/replayText';
import {
  createInstanceArbitrary,
  createSchemaPairArbitrary,
} from '../../support/schemaArbitraries';

function createFullReplayer(baseline, candidate) {
  return createReplayer({
    baselineText: JSON.stringify(baseline),
    candidateText: JSON.stringify(candidate),
    profile: 'full',
  });
}

function replayValue(baseline, candidate, payload) {
  return replayText(createFullReplayer(baseline, candidate), JSON.stringify(payload));
}

function formatError({ instancePointer, message }) {
  return `${instancePointer} ${message}`.trim();
}

function listNewMessages(baseline, candidate, payload) {
  const { errors } = replayValue(baseline, candidate, payload);
  return errors.filter(error => error.isNew).map(formatError);
}

function createMap(keyCount) {
  return Object.fromEntries(Array.from({ length: keyCount }, (_, index) => [`k${index}`, 0]));
}

test.each([
  [
    'a property is required',
    { required: ['a'] },
    { required: ['a', 'b'] },
    {},
    'must have property "b"',
  ],
  [
    'a required property is renamed',
    { required: ['a'] },
    { required: ['b'] },
    {},
    'must have property "b"',
  ],
  [
    'another keyword replaces one',
    { pattern: 'x' },
    { minLength: 2 },
    'a',
    'must have at least 2 characters',
  ],
  [
    'a second pattern is added',
    { pattern: 'x' },
    { pattern: 'x', allOf: [{ pattern: 'y' }] },
    'a',
    'must match the pattern y',
  ],
  [
    'a bound reaches another item',
    { items: { minimum: 1 } },
    { items: { minimum: 5 } },
    [0, 3],
    '/1 must be >= 5',
  ],
])('an error is new when %s', (_, baseline, candidate, payload, message) => {
  expect(listNewMessages(baseline, candidate, payload)).toEqual([message]);
});

test.each([
  [
    'its subschema moves into $defs',
    { items: { minimum: 1 } },
    { items: { $ref: '#/$defs/a' }, $defs: { a: { minimum: 1 } } },
    [0],
  ],
  ['its keyword moves into allOf', { required: ['a'] }, { allOf: [{ required: ['a'] }] }, {}],
  ['its enum gains another value', { enum: ['a'] }, { enum: ['a', 'b'] }, 'z'],
  ['its const becomes a union', { const: 'a' }, { anyOf: [{ const: 'a' }, { const: 'b' }] }, 'z'],
  ['its type becomes nullable', { type: 'string' }, { type: ['null', 'string'] }, 1],
  ['the value fails both versions of a bound', { minimum: 5 }, { exclusiveMinimum: 2 }, 1],
  [
    'another keyword forbids the member',
    { additionalProperties: false },
    { unevaluatedProperties: false },
    { a: 1 },
  ],
])('an error is not new when %s', (_, baseline, candidate, payload) => {
  expect(replayValue(baseline, candidate, payload)).toMatchObject({
    verdict: 'still_failing',
    newErrorCount: 0,
  });
});

test.each([
  ['baseline', { unknown: 1 }, { type: 'string' }],
  ['candidate', {}, { unknown: 1 }],
])('no error is new when the %s fails closed', (_, baseline, candidate) => {
  expect(listNewMessages(baseline, candidate, 1)).toEqual([]);
});

describe('past the 200th error', () => {
  const baseline = { properties: { list: { items: { type: 'string' } } } };
  const payload = { list: Array(300).fill(0), total: 0 };

  test('a new error is kept ahead of the old ones', () => {
    const candidate = { properties: { ...baseline.properties, total: { minimum: 1 } } };

    const replay = replayValue(baseline, candidate, payload);

    expect(replay).toMatchObject({ newErrorCount: 1, omittedErrorCounts: { candidate: 101 } });
    expect(replay.errors[200]).toMatchObject({ instancePointer: '/total', isNew: true });
  });

  test('an error that the baseline omits is not new', () => {
    const candidate = { properties: { total: { minimum: 1 } } };
    const strictBaseline = { properties: { ...baseline.properties, ...candidate.properties } };

    expect(replayValue(strictBaseline, candidate, payload).newErrorCount).toBe(0);
  });

  test('the omitted errors are all counted when the baseline fails closed', () => {
    const replay = replayValue({ unknown: 1 }, { items: false }, Array(300).fill(0));

    expect(replay.omittedErrorCounts.candidate).toBe(100);
  });

  test('a limit that is exceeded after the first omitted error ends the evaluation', () => {
    const items = [...Array(300).fill('b'), `${'a'.repeat(60)}!`];

    const replay = replayValue({}, { items: { pattern: '^(a+)+\\1$' } }, items);

    expect(replay).toMatchObject({ isAborted: true, omittedErrorCounts: { candidate: 101 } });
  });

  test('items of one array are told apart', () => {
    const items = [...Array(300).fill(0), 3];

    expect(listNewMessages({ items: { minimum: 1 } }, { items: { minimum: 5 } }, items)).toEqual([
      '/300 must be >= 5',
    ]);
  });

  test('a new error still has the other branches of its union', () => {
    const total = { anyOf: [{ type: 'null' }, { minimum: 1 }] };
    const replayer = createFullReplayer(baseline, {
      properties: { ...baseline.properties, total },
    });
    const text = JSON.stringify(payload);
    const error = replayText(replayer, text).errors.find(({ isNew }) => isNew);

    expect(replayer.listOtherBranches(text, inspectPayload(text), error)).toMatchObject([
      { errors: [{ instancePointer: '/total', message: 'must be null' }] },
    ]);
  });

  test.each([
    [1000, false],
    [1001, true],
  ])('a map with %i failing keys sets exceedsCauseLimit to %s', (keyCount, exceedsCauseLimit) => {
    const replay = replayValue({}, { additionalProperties: false }, createMap(keyCount));

    expect(replay).toMatchObject({ newErrorCount: keyCount, exceedsCauseLimit });
    expect(replay.causeExamples).toHaveLength(1000);
  });

  test('the keys of a map do not displace another cause', () => {
    const candidate = {
      properties: { map: { additionalProperties: false }, total: { minimum: 1 } },
    };

    const { causeExamples } = replayValue({}, candidate, { map: createMap(3000), total: 0 });

    expect(causeExamples.map(formatError)).toContain('/total must be >= 1');
  });
});

function loadValidator(schema) {
  return loadValidators(schema).validator;
}

test('comparing value by value agrees with comparing whole error lists', () => {
  const instanceLists = fc.array(createInstanceArbitrary(), { minLength: 20, maxLength: 20 });
  const property = fc.property(
    createSchemaPairArbitrary({ dialect: '2020-12' }),
    instanceLists,
    ({ baseline, candidate }, instances) => {
      const replayer = createFullReplayer(baseline, candidate);
      const [baselineValidator, candidateValidator] = [baseline, candidate].map(loadValidator);
      for (const instance of instances) {
        const replay = replayText(replayer, JSON.stringify(instance));
        if (!replay.candidateValid) {
          const { errors, newErrorCount } = sampleCandidateErrors(
            replay.baselineValid ? [] : baselineValidator,
            candidateValidator,
            instance,
          );

          expect(new Set(errors.slice(0, newErrorCount).map(formatError))).toEqual(
            new Set(replay.errors.filter(error => error.isNew).map(formatError)),
          );
        }
      }
    },
  );
  fc.assert(property, getPropertyParameters(150));
});

test("reusing the baseline's errors agrees with evaluating it again", () => {
  const instanceLists = fc.array(createInstanceArbitrary(), { minLength: 20, maxLength: 20 });
  const property = fc.property(
    createSchemaPairArbitrary({ dialect: '2020-12' }),
    instanceLists,
    (schemas, instances) => {
      const [baseline, candidate] = [schemas.baseline, schemas.candidate].map(loadValidator);
      const failsBoth = instance =>
        [baseline, candidate].every(validator => validator.checkInstance(instance) === 'invalid');
      for (const instance of instances.filter(failsBoth)) {
        const { errors } = baseline.findErrors(instance);

        expect(sampleCandidateErrors(errors, candidate, instance)).toEqual(
          sampleCandidateErrors(baseline, candidate, instance),
        );
      }
    },
  );
  fc.assert(property, getPropertyParameters(150));
});

test("reusing a pass's branch selections agrees with running the trials again", () => {
  const candidate = loadValidator({
    items: { anyOf: [{ items: { minimum: 1 } }, { items: { maximum: 1 } }] },
  });
  const items = fc.array(fc.constantFrom(0, 2), { maxLength: 4 }).map(rest => [0, 2, ...rest]);
  const property = fc.property(fc.array(items, { minLength: 1 }), instance => {
    const { branchSelections } = candidate.findErrors(instance);

    expect(sampleCandidateErrors([], candidate, instance, branchSelections)).toEqual(
      sampleCandidateErrors([], candidate, instance),
    );
  });
  fc.assert(property, getPropertyParameters(50));
});
