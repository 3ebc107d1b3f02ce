import { addPayload } from '../../src/store/payloads/addPayload';
import { assignPayloads } from '../../src/store/payloads/assignPayloads';
import { deletePayloads } from '../../src/store/payloads/deletePayloads';
import { renamePayload } from '../../src/store/payloads/renamePayload';
import { savePayload } from '../../src/store/payloads/savePayload';
import { runReplay } from '../../src/store/replay/runReplay';
import { swapSchemasAndDrafts } from '../../src/store/schemas/editSchemas';
import { saveSchema } from '../../src/store/schemas/saveSchema';
import { updateSchemaOptions } from '../../src/store/schemas/updateSchemaOptions';
import { promoteCandidate } from '../../src/store/snapshots/promoteCandidate';
import { createHar } from '../support/harFixtures';
import { AMOUNT_BASELINE, AMOUNT_PROJECT } from '../support/orderFixtures';
import { createCall, createDescriptionText, createOperation } from '../support/replayApiFixtures';
import { compareLastRuns } from '../support/runHistorySteps';
import { getWorkspace, startStoreWithProject } from '../support/startStore';

/** Replays, runs `actions` and replays again. Each action gets the address of the last payload. */
async function compareAfter(seed, ...actions) {
  const { store, projectId } = await startStoreWithProject(seed);
  const payloadId = getWorkspace(store).payloads.at(-1).id;
  await store.dispatch(updateSchemaOptions({ projectId, ...seed.options })).unwrap();
  await store.dispatch(runReplay({ projectId })).unwrap();
  for (const createAction of actions) {
    await store.dispatch(createAction({ projectId, payloadId })).unwrap();
  }
  await store.dispatch(runReplay({ projectId })).unwrap();
  return compareLastRuns(store);
}

const setSchema =
  (side, text) =>
  ({ projectId }) =>
    saveSchema({ projectId, side, text });
const setPayload = text => address => savePayload({ ...address, text });
const deletePayload = ({ projectId, payloadId }) =>
  deletePayloads({ projectId, payloadIds: [payloadId] });

/** A regression that passes the candidate once its member is renamed, and then fails the baseline. */
const RENAME_PROJECT = {
  baseline: '{"required":["mail"]}',
  candidate: '{"required":["email"]}',
  payloads: { 'a.json': '{"mail":1}' },
};

const createMinimumText = minimum => `{"properties":{"amount":{"minimum":${minimum}}}}`;

const MINIMUM_PROJECT = {
  ...AMOUNT_PROJECT,
  baseline: createMinimumText(0),
  candidate: createMinimumText(1),
};

function createApiText(schema, path = '/orders') {
  const paths = { [path]: { post: createOperation({ request: schema }) } };
  return createDescriptionText(paths, { Anything: { type: 'object' } });
}

const API_PROJECT = {
  baseline: createApiText({ type: 'object' }),
  candidate: createApiText({ type: 'object', required: ['id'] }),
  traffic: createHar([createCall('POST /orders', { request: {} })]),
};

test.each([
  ['the candidate accepts it', AMOUNT_PROJECT, [setSchema('candidate', AMOUNT_BASELINE)], false],
  ['it is edited to pass', AMOUNT_PROJECT, [setPayload('{"amount":1}')], true],
  ['it is migrated to the candidate', RENAME_PROJECT, [setPayload('{"email":1}')], true],
  [
    'it passes both of two new schemas',
    AMOUNT_PROJECT,
    [setSchema('baseline', '{"type":"object"}'), setSchema('candidate', AMOUNT_BASELINE)],
    false,
  ],
  ['its operation accepts it', API_PROJECT, [setSchema('candidate', API_PROJECT.baseline)], false],
])('a regression is fixed when %s', async (_title, seed, actions, isEdited) => {
  const comparison = await compareAfter(seed, ...actions);

  expect(comparison).toMatchObject({
    fixedRegressions: [{ isEdited }],
    unfixedRegressions: [],
    newRegressions: [],
  });
});

test.each([
  ['it is deleted', AMOUNT_PROJECT, [deletePayload], 'deleted'],
  ['it no longer parses', AMOUNT_PROJECT, [setPayload('{')], 'parseError'],
  ['it fails both sides', AMOUNT_PROJECT, [setPayload('{"amount":"0"}')], 'failsBaseline'],
  ['the candidate is promoted', AMOUNT_PROJECT, [promoteCandidate], 'baselineChanged'],
  ['the sides are swapped', AMOUNT_PROJECT, [swapSchemasAndDrafts], 'baselineChanged'],
  [
    'formats are no longer checked',
    {
      baseline: '{"type":"string"}',
      candidate: '{"type":"string","format":"date"}',
      payloads: { 'a.json': '"today"' },
      options: { profile: 'full' },
    },
    [({ projectId }) => updateSchemaOptions({ projectId, checksFormats: false })],
    'settingsChanged',
  ],
  [
    'old readers reject it',
    { ...RENAME_PROJECT, options: { role: 'outgoing' } },
    [setPayload('{"email":1}')],
    'rejectedByOldReaders',
  ],
  [
    'its operation fails closed',
    API_PROJECT,
    [setSchema('candidate', createApiText({ $ref: '#/components/schemas/Missing' }))],
    'notChecked',
  ],
  [
    'it matches no operation',
    API_PROJECT,
    ['baseline', 'candidate'].map(side => setSchema(side, createApiText({}, '/carts'))),
    'unmatched',
  ],
  [
    'it is assigned to another body',
    API_PROJECT,
    [
      ({ projectId, payloadId }) =>
        assignPayloads({
          projectId,
          payloadIds: [payloadId],
          assignment: { kind: 'component', name: 'Anything', messageKind: 'request' },
        }),
    ],
    'reassigned',
  ],
])('a regression is not fixed when %s', async (_title, seed, actions, reason) => {
  const comparison = await compareAfter(seed, ...actions);

  expect(comparison).toMatchObject({ fixedRegressions: [], unfixedRegressions: [{ reason }] });
});

test.each([
  [
    'the candidate now rejects a migrated payload',
    { ...RENAME_PROJECT, payloads: { 'a.json': '{"email":1}' } },
    setSchema('candidate', '{"required":["email","name"]}'),
    { before: { verdict: 'recovered' }, after: { verdict: 'still_failing' } },
  ],
  [
    'a stable payload no longer parses',
    { ...AMOUNT_PROJECT, payloads: { 'a.json': '{"amount":1}' } },
    setPayload('{'),
    { before: { verdict: 'stable' }, after: { verdict: 'parse_error' } },
  ],
  [
    'the operation of a stable payload now fails closed',
    { ...API_PROJECT, candidate: API_PROJECT.baseline },
    setSchema('candidate', createApiText({ $ref: '#/components/schemas/Missing' })),
    { before: { verdict: 'stable', isChecked: true }, after: { isChecked: false } },
  ],
])('the changed verdict is listed when %s', async (_title, seed, createAction, expectedChange) => {
  const comparison = await compareAfter(seed, createAction);

  expect(comparison.otherVerdictChanges).toMatchObject([expectedChange]);
});

test('a stable payload that the candidate now rejects is a new regression', async () => {
  const candidate = '{"properties":{"amount":{"type":"number","exclusiveMinimum":9}}}';

  const comparison = await compareAfter(AMOUNT_PROJECT, setSchema('candidate', candidate));

  expect(comparison.newRegressions).toMatchObject([{ before: { verdict: 'stable' } }]);
});

test('an added payload that is a regression is new', async () => {
  const comparison = await compareAfter(AMOUNT_PROJECT, ({ projectId }) =>
    addPayload({ projectId, fileName: 'refund.json', text: '{"amount":-1}' }),
  );

  expect(comparison).toMatchObject({
    newRegressions: [{ before: undefined }],
    corpus: { added: 1, deleted: 0, edited: 0, reassigned: 0 },
  });
});

test('renaming a payload changes nothing', async () => {
  const comparison = await compareAfter(AMOUNT_PROJECT, address =>
    renamePayload({ ...address, fileName: 'gift.json' }),
  );

  expect(comparison).toEqual({
    newRegressions: [],
    fixedRegressions: [],
    unfixedRegressions: [],
    otherVerdictChanges: [],
    breakingChanges: { added: [], modified: [], removed: [] },
    baseline: 'same',
    isCandidateChanged: false,
    isRoleChanged: false,
    areSettingsChanged: false,
    corpus: { added: 0, deleted: 0, edited: 0, reassigned: 0 },
  });
});

test('lists the breaking changes that are new and those that are gone', async () => {
  const candidate = '{"properties":{"amount":{"type":"number"}},"required":["id"]}';

  const comparison = await compareAfter(AMOUNT_PROJECT, setSchema('candidate', candidate));

  expect(comparison.breakingChanges).toMatchObject({
    added: [{ field: 'id' }],
    removed: [{ field: 'amount' }],
  });
});

test('a breaking change with another value is modified', async () => {
  const comparison = await compareAfter(
    MINIMUM_PROJECT,
    setSchema('candidate', createMinimumText(2)),
  );

  expect(comparison.breakingChanges).toMatchObject({
    added: [],
    modified: [{ field: 'amount' }],
    removed: [],
  });
});

test('after a promotion, a further change of the same keyword is a new breaking change', async () => {
  const comparison = await compareAfter(
    MINIMUM_PROJECT,
    promoteCandidate,
    setSchema('candidate', createMinimumText(2)),
  );

  expect(comparison).toMatchObject({
    baseline: 'promoted',
    breakingChanges: { added: [{ field: 'amount' }] },
  });
});

test('a swap is not a promotion', async () => {
  expect((await compareAfter(AMOUNT_PROJECT, swapSchemasAndDrafts)).baseline).toBe('changed');
});
