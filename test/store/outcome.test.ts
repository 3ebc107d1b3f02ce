import { formatOutcomeSentence } from '../../src/models/outcome';
import { runReplay } from '../../src/store/replay/runReplay';
import { updateSchemaOptions } from '../../src/store/schemas/updateSchemaOptions';
import { getProjects, startStoreWithProject } from '../support/startStore';

const INTEGER = '{"required":["a"],"properties":{"a":{"type":"integer"}}}';
const NUMBER = '{"required":["a"],"properties":{"a":{"type":"number"}}}';

async function readOutcome(baseline, candidate, payloadTexts, role = 'incoming') {
  const payloads = Object.fromEntries(payloadTexts.map((text, index) => [`${index}.json`, text]));
  const { store, projectId } = await startStoreWithProject({ baseline, candidate, payloads });
  await store.dispatch(updateSchemaOptions({ projectId, role })).unwrap();
  await store.dispatch(runReplay({ projectId })).unwrap();
  const { outcome } = getProjects(store)[0];
  return [outcome.kind, formatOutcomeSentence(outcome)];
}

test.each([
  '{}',
  ' true\n',
  '{"title":"Order"}',
  '{"properties":{}}',
  '{"allOf":[{}]}',
  '{"$defs":{"order":{"type":"object"}}}',
])('the candidate %s checks nothing', async candidate => {
  expect(await readOutcome(INTEGER, candidate, ['{"a":1}'])).toEqual([
    'not_checked',
    'Not checked: the candidate is empty. An empty schema accepts any JSON, so no payload can fail it.',
  ]);
});

test.each([
  ['{"vendor":1}', INTEGER, 'Not checked: the baseline fails closed.'],
  [INTEGER, '{"vendor":1}', 'Not checked: the candidate fails closed.'],
  ['{', '{"vendor":1}', 'Not checked: both schemas fail closed.'],
])('with %s and %s, the sentence has no count', async (baseline, candidate, sentence) => {
  expect(await readOutcome(baseline, candidate, ['{"a":1}'])).toEqual(['not_checked', sentence]);
});

test('descriptions without operations need review', async () => {
  const [baseline, candidate] = [NUMBER, INTEGER].map(
    schema => `{"openapi":"3.1.0","components":{"schemas":{"Order":${schema}}}}`,
  );

  expect(await readOutcome(baseline, candidate, [])).toEqual([
    'needs_review',
    '1 change needs review. Neither description has an operation to compare. No payloads were replayed.',
  ]);
});

test('a regression is breaking', async () => {
  expect(await readOutcome(NUMBER, INTEGER, ['{"a":1.5}', '{"a":1}'])).toEqual([
    'breaking',
    '1 payload would break.',
  ]);
});

test('the candidate false is not empty', async () => {
  expect(await readOutcome(NUMBER, 'false', ['{"a":1}'])).toEqual([
    'breaking',
    '1 payload would break.',
  ]);
});

test('a tightening that no payload violates is breaking', async () => {
  expect(await readOutcome(NUMBER, INTEGER, ['{"a":1}'])).toEqual([
    'breaking',
    '1 breaking change that no payload exercises.',
  ]);
});

test('a payload that fails both sides exercises the change that it violates', async () => {
  const candidate = '{"required":["a"],"properties":{"a":{"type":"number"},"b":{"type":"string"}}}';

  expect(await readOutcome(NUMBER, candidate, ['{"a":1}', '{"b":1}'])).toEqual([
    'breaking',
    '1 breaking change that payloads violate. 1 payload fails the baseline, so it could not show a regression. Of those, 1 has new errors.',
  ]);
});

test('a corpus that fails the baseline needs review', async () => {
  expect(await readOutcome(INTEGER, NUMBER, ['{}', '{"b":1}'])).toEqual([
    'needs_review',
    'No payload passes the baseline. 2 payloads fail the baseline, so they could not show a regression.',
  ]);
});

test('a corpus that does not parse needs review', async () => {
  expect(await readOutcome(INTEGER, NUMBER, ['{'])).toEqual([
    'needs_review',
    'No payload is valid JSON. 1 payload does not parse, so it could not show a regression.',
  ]);
});

test('a change without a proven direction needs review', async () => {
  expect(await readOutcome('{"pattern":"a"}', '{"pattern":"a+"}', ['"ab"'])).toEqual([
    'needs_review',
    '1 change needs review.',
  ]);
});

test('a compatible outcome still counts the payloads that could not show a regression', async () => {
  expect(await readOutcome(INTEGER, NUMBER, ['{"a":1}', '{}', '{', '['])).toEqual([
    'compatible',
    'No breaking changes. 1 payload fails the baseline and 2 payloads do not parse, so they could not show a regression.',
  ]);
});

test('an outcome without payloads says so', async () => {
  expect(await readOutcome(INTEGER, INTEGER, [])).toEqual([
    'compatible',
    'No changes to validation. No payloads were replayed.',
  ]);
});

describe('with a role', () => {
  test.each([
    ['incoming', 'breaking', '1 payload would break.'],
    ['outgoing', 'needs_review', '1 outgoing payload fails the candidate.'],
    ['both', 'breaking', '1 payload would break.'],
  ])('a regression with the role %s is %s', async (role, kind, sentence) => {
    expect(await readOutcome(NUMBER, INTEGER, ['{"a":1.5}'], role)).toEqual([kind, sentence]);
  });

  test.each([
    ['incoming', 'compatible', 'No breaking changes.'],
    ['outgoing', 'breaking', '1 breaking change affects 1 payload.'],
    ['both', 'breaking', '1 breaking change affects 1 payload.'],
  ])('a wider type with the role %s is %s', async (role, kind, sentence) => {
    expect(await readOutcome(INTEGER, NUMBER, ['{"a":1}'], role)).toEqual([kind, sentence]);
  });

  test('a tightening for both roles is not exercised by a payload that it accepts', async () => {
    expect(await readOutcome(NUMBER, INTEGER, ['{"a":1}'], 'both')).toEqual([
      'breaking',
      '1 breaking change that no payload exercises.',
    ]);
  });

  test('an outgoing change to a field that no payload has is not exercised', async () => {
    const [baseline, candidate] = ['integer', 'number'].map(type =>
      JSON.stringify({ properties: { a: { type } } }),
    );

    expect(await readOutcome(baseline, candidate, ['{}'], 'outgoing')).toEqual([
      'breaking',
      '1 breaking change that no payload exercises.',
    ]);
  });
});
