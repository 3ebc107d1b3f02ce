import { findCauses } from '../../../src/engine/causes/findCauses';
import { applyConditionalPatch } from '../../../src/engine/draftPatch/applyConditionalPatch';
import { draftPatch } from '../../../src/engine/draftPatch/draftPatch';
import { parseConditionalPatch } from '../../../src/engine/draftPatch/parseConditionalPatch';
import { parsePatch } from '../../../src/engine/patch/parsePatch';
import { createReplayer } from '../../../src/engine/replay/createReplayer';
import { replayText } from '../../support/replayText';

type Scenario = { baseline?: unknown; candidate: unknown; payload: unknown };

function createDraft(kind: 'cause' | 'error', { baseline = {}, candidate, payload }: Scenario) {
  const schemas = {
    baselineText: JSON.stringify(baseline),
    candidateText: JSON.stringify(candidate),
    profile: 'full' as const,
  };
  const text = JSON.stringify(payload);
  const { errors } = replayText(createReplayer(schemas), text);
  const subject =
    kind === 'cause' ? { kind, cause: findCauses(text, errors)[0] } : { kind, error: errors[0] };
  return draftPatch(schemas, text, subject).draft.patchText;
}

function draftOperations(kind: 'cause' | 'error', scenario: Scenario) {
  return JSON.parse(createDraft(kind, scenario).replace('FILL_IN', '"FILL_IN"'));
}

describe('a missing member', () => {
  test.each([
    ['its default', { properties: { a: { default: 7 } } }, 7],
    ['its const', { properties: { a: { const: 'v2' } } }, 'v2'],
    [
      'the default behind a $ref',
      { properties: { a: { $ref: '#/$defs/a' } }, $defs: { a: { default: null } } },
      null,
    ],
    ['a placeholder without a default', {}, 'FILL_IN'],
    [
      'a placeholder when the default is invalid',
      { properties: { a: { type: 'string', default: 1 } } },
      'FILL_IN',
    ],
  ])('is added with %s', (_title, schema, value) => {
    const operations = draftOperations('cause', {
      candidate: { required: ['a'], ...schema },
      payload: {},
    });

    expect(operations).toEqual([{ op: 'add', path: '/a', value }]);
  });

  test('takes its default from beside the allOf that requires it', () => {
    const candidate = { properties: { a: { default: 1 } }, allOf: [{ required: ['a'] }] };

    expect(draftOperations('cause', { candidate, payload: {} })).toEqual([
      { op: 'add', path: '/a', value: 1 },
    ]);
  });

  test('is found through dependentRequired, and its name is escaped', () => {
    const candidate = { dependentRequired: { card: ['a/b'] } };

    expect(draftOperations('cause', { candidate, payload: { card: 1 } })[0].path).toBe('/a~1b');
  });

  test('with a placeholder is not a patch that could be applied', () => {
    const patchText = createDraft('cause', { candidate: { required: ['a'] }, payload: {} });

    expect(parsePatch(patchText).ok).toBe(false);
  });
});

test.each([
  { additionalProperties: false },
  { properties: { debug: false } },
  { propertyNames: { maxLength: 2 } },
])('a member that %j forbids is removed', candidate => {
  expect(draftOperations('cause', { candidate, payload: { debug: true } })).toEqual([
    { op: 'remove', path: '/debug' },
  ]);
});

describe('a bad value', () => {
  test.each([
    [{ minimum: 1 }, 0, 1],
    [{ maximum: 9 }, 10, 9],
    [{ type: 'integer', exclusiveMinimum: 0 }, 0, 1],
    [{ type: 'number', exclusiveMinimum: 0 }, 0, 'FILL_IN'],
    [{ const: false }, true, false],
    [{ enum: ['a', 'b'], default: 'b' }, 'c', 'b'],
    [{ enum: ['a', 'b'] }, 'c', 'FILL_IN'],
    [{ minimum: 1, multipleOf: 5 }, 0, 'FILL_IN'],
    [{ maxItems: 1, default: [] }, [1, 2], 'FILL_IN'],
    [{ type: 'number' }, '33.4', 'FILL_IN'],
  ])('of a cause under %j, such as %j, becomes %j', (schema, current, value) => {
    const operations = draftOperations('cause', {
      candidate: { properties: { a: schema } },
      payload: { a: current },
    });

    expect(operations).toEqual([{ op: 'replace', path: '/a', value }]);
  });

  test.each([
    [{ type: 'number' }, '33.4', 33.4],
    [{ type: 'string' }, 42, '42'],
    [{ enum: ['EUR', 'USD'] }, 'usd', 'USD'],
    [{ exclusiveMinimum: 0 }, 0, 'FILL_IN'],
  ])('of one payload under %j is tested to be %j and becomes %j', (schema, current, value) => {
    const operations = draftOperations('error', {
      candidate: { properties: { a: schema } },
      payload: { a: current },
    });

    expect(operations).toEqual([
      { op: 'test', path: '/a', value: current },
      { op: 'replace', path: '/a', value },
    ]);
  });
});

describe('a rename', () => {
  const TEXT = { type: 'string' };

  function createRenameScenario(keywords: object): Scenario {
    return {
      baseline: { properties: { name: TEXT } },
      candidate: { properties: { fullName: TEXT }, ...keywords },
      payload: { name: 'Ada' },
    };
  }

  test('whose new name is required is a move', () => {
    const operations = draftOperations('cause', createRenameScenario({ required: ['fullName'] }));

    expect(operations).toEqual([{ op: 'move', from: '/name', path: '/fullName' }]);
  });

  test.each([
    ['{"name":"Ada"}', '{"fullName":"Ada"}'],
    ['{"name":"Ada","fullName":"Ada King"}', '{"name":"Ada","fullName":"Ada King"}'],
  ])('whose old name is forbidden turns %s into %s', (payloadText, expectedText) => {
    const scenario = createRenameScenario({ additionalProperties: false });
    const { patch } = parseConditionalPatch(createDraft('cause', scenario));
    const replayer = createReplayer({
      baselineText: '{}',
      candidateText: JSON.stringify(scenario.candidate),
      profile: 'full',
    });

    expect(applyConditionalPatch(payloadText, patch, replayer).resultText).toBe(expectedText);
  });

  test('among several is paired by spelling', () => {
    const operations = draftOperations('cause', {
      baseline: { properties: { shop_id: TEXT, user_id: TEXT } },
      candidate: { properties: { shopId: TEXT, userId: TEXT }, required: ['userId'] },
      payload: { shop_id: 's', user_id: 'u' },
    });

    expect(operations).toEqual([{ op: 'move', from: '/user_id', path: '/userId' }]);
  });

  test.each([
    ['two new properties fit', { first: TEXT, last: TEXT }],
    ['the type differs', { first: { type: 'number' } }],
  ])('is not assumed when %s', (_title, properties) => {
    const operations = draftOperations('cause', {
      baseline: { properties: { name: TEXT } },
      candidate: { properties, required: ['first'] },
      payload: { name: 'Ada' },
    });

    expect(operations[0].op).toBe('add');
  });
});

describe('an error in an array item', () => {
  const scenario = {
    candidate: { items: { required: ['sku'], properties: { sku: { default: '-' } } } },
    payload: [{ sku: 'A' }, {}],
  };

  test('as a cause gives a wildcard that is limited to the failing items', () => {
    expect(draftOperations('cause', scenario)).toEqual([
      { op: 'add', path: '/*/sku', value: '-', onlyIfFails: 'required' },
    ]);
  });

  test('in one payload gives the index of that item', () => {
    expect(draftOperations('error', scenario)).toEqual([{ op: 'add', path: '/1/sku', value: '-' }]);
  });
});

test.each([
  ['{"minimum":0}', 'This error no longer occurs. Replay to update the results.'],
  ['{"unknown":1}', 'The candidate schema fails closed, which no patch can fix.'],
])('with the candidate %s there is no draft', (candidateText, reason) => {
  const cause = { instancePattern: '', keyword: 'minimum', message: 'must be >= 9' };

  const result = draftPatch({ baselineText: '{}', candidateText, profile: 'subset' }, '1', {
    kind: 'cause',
    cause,
  });

  expect(result).toEqual({ ok: false, reason });
});
