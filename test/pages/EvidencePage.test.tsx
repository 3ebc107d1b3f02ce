import { screen } from '@testing-library/react-native';
import { listEvidenceItems } from '../../src/pages/replay/evidence/listEvidenceItems';
import { deletePayloads } from '../../src/store/payloads/deletePayloads';
import { savePayload } from '../../src/store/payloads/savePayload';
import { runReplay } from '../../src/store/replay/runReplay';
import { saveSchema } from '../../src/store/schemas/saveSchema';
import { updateSchemaOptions } from '../../src/store/schemas/updateSchemaOptions';
import { selectLocation, selectSchemaReveal } from '../../src/store/state/navigationSlice';
import { computeSha256 } from '../fakes/createFakeServices';
import { AMOUNT_CANDIDATE, AMOUNT_PROJECT } from '../support/orderFixtures';
import { pressControl, renderWorkspace, waitUntilSettled } from '../support/renderApp';
import { getPayloadId, type ProjectSeed } from '../support/startStore';

const SCHEMA_LINK = 'Show /properties/amount/exclusiveMinimum in the candidate';

function renderReplay(seed: ProjectSeed = {}) {
  return renderWorkspace({ ...AMOUNT_PROJECT, section: 'replay', isReplayed: true, ...seed });
}

/** Opens the evidence of `free.json`. */
async function renderEvidence(seed: ProjectSeed = {}) {
  const { store, services, projectId } = await renderReplay(seed);
  await pressControl(/^free\.json, /);
  await screen.findByText('Fingerprints (SHA-256)');
  return {
    store,
    services,
    projectId,
    payloadId: getPayloadId(store, 'free.json'),
    getTopDetail: () => selectLocation(store.getState()).details.at(-1)?.detail,
  };
}

describe('an error', () => {
  test('opens the payload at its pointer', async () => {
    const { getTopDetail } = await renderEvidence();

    await pressControl(/must be > 0/);

    expect(getTopDetail()).toMatchObject({ kind: 'payloadEditor', reveal: { pointer: '/amount' } });
  });

  test('opens Schema Bay at its keyword', async () => {
    const { store } = await renderEvidence();

    await pressControl(SCHEMA_LINK);

    expect(selectSchemaReveal(store.getState())).toEqual({
      pointer: '/properties/amount/exclusiveMinimum',
      view: 'text',
    });
  });

  test('opens the replayed schema once that side has changed', async () => {
    const { store, projectId, getTopDetail } = await renderEvidence();
    await waitUntilSettled(() =>
      store.dispatch(saveSchema({ projectId, side: 'candidate', text: '{}' })),
    );

    await pressControl(SCHEMA_LINK);

    expect(getTopDetail()).toMatchObject({
      kind: 'document',
      source: { sha256: computeSha256(AMOUNT_CANDIDATE) },
    });
  });

  test('drafts a step', async () => {
    const { store } = await renderEvidence();

    await pressControl('Draft a step');

    expect(selectLocation(store.getState()).section).toBe('patch');
  });

  test('in a union expands to the errors of the other branches', async () => {
    const oneOf = ['card', 'iban'].map(kind => ({
      properties: { kind: { const: kind } },
      required: [kind],
    }));
    await renderEvidence({
      candidate: JSON.stringify({ oneOf }),
      payloads: { 'free.json': '{"kind":"card"}' },
    });
    expect(screen.queryByText(/must have property "iban"/)).toBeNull();

    await pressControl('Show other branches');

    expect(await screen.findByText('(root) must have property "iban"')).toBeVisible();
  });

  test('stays readable when its source lines fail, and they can be retried', async () => {
    const { services } = await renderReplay();
    services.engineWorker.failNextTask('describeErrors');
    await pressControl(/^free\.json, /);
    expect(await screen.findByText('exclusiveMinimum')).toBeVisible();

    await pressControl('Try again');

    expect(await screen.findByLabelText('Line 1, error: {"amount":0}')).toBeVisible();
  });
});

test('a parse error has its position and its source line', async () => {
  await renderEvidence({ payloads: { 'free.json': '[1,2,]' } });

  expect(screen.getByText('Line 1, column 5')).toBeVisible();
  expect(await screen.findByLabelText('Line 1, error: [1,2,]')).toBeVisible();
});

test('a side that fails closed offers no patch', async () => {
  await renderEvidence({ candidate: '{"dependentSchemas":{}}' });

  expect(screen.getByText('Candidate · fails closed')).toBeVisible();
  expect(screen.queryByText('Draft a step')).toBeNull();
});

test('omitted errors are counted in the heading and after the last error', () => {
  const error = {
    side: 'candidate',
    instancePointer: '',
    schemaPointer: '',
    keyword: '',
    message: '',
  };
  const evidence = {
    errors: Array(200).fill(error),
    omittedErrorCounts: { baseline: 0, candidate: 60 },
  };

  const items = listEvidenceItems(evidence, { unsupported: { baseline: [], candidate: [] } }, null);

  expect(items[0].title).toBe('Candidate · 260 errors');
  expect(items[201].message).toBe('60 more errors omitted. A replay keeps up to 200 on each side.');
});

describe('a payload that fails both sides', () => {
  const baseline = '{"required":["id"]}';

  test('has a mark on its new error alone', async () => {
    await renderEvidence({
      baseline,
      candidate: '{"required":["id"],"properties":{"amount":{"minimum":1}}}',
    });

    expect(screen.getByText('Candidate · 2 errors, 1 new')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New' })).toHaveTextContent(/must be >= 1/);
  });

  test('says when no error is new', async () => {
    await renderEvidence({ baseline, candidate: baseline });

    expect(screen.getByText('Candidate · 1 error, none new')).toBeOnTheScreen();
  });

  test('claims nothing about new errors in evidence from database version 1', () => {
    const error = { instancePointer: '', schemaPointer: '/type', keyword: 'type', message: '' };
    const evidence = {
      errors: ['baseline', 'candidate'].map(side => ({ side, ...error })),
      omittedErrorCounts: { baseline: 0, candidate: 0 },
    };
    const run = { unsupported: { baseline: [], candidate: [] } };

    expect(listEvidenceItems(evidence, run, null).slice(0, 2)).toMatchObject([
      { title: 'Candidate · 1 error' },
      { kind: 'error', isMarkedNew: false },
    ]);
  });
});

test("an error of a cause after the payload's 200th error is shown", async () => {
  await renderEvidence({
    candidate: '{"properties":{"list":{"items":false},"amount":{"minimum":1}}}',
    payloads: { 'free.json': JSON.stringify({ list: Array(300).fill(0), amount: 0 }) },
  });

  expect(screen.getByRole('button', { name: /must be >= 1/ })).toBeOnTheScreen();
});

test('a fingerprint is copied in full', async () => {
  const { services } = await renderEvidence();

  await pressControl(/^Copy Payload fingerprint/);

  expect(await services.clipboard.readText()).toBe(computeSha256('{"amount":0}'));
});

test('Next stays within the filter', async () => {
  await renderReplay({ payloads: { ...AMOUNT_PROJECT.payloads, 'refund.json': '{"amount":-1}' } });
  await pressControl('Regression 2', 'radio');
  await pressControl(/^free\.json, /);

  await pressControl('Next payload');

  expect(screen.getByText('Evidence · 2 of 2')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Next payload' })).toBeDisabled();
});

describe('after the payload has changed', () => {
  test('the source lines are those that were replayed', async () => {
    const { store, projectId } = await renderReplay();
    const payloadId = getPayloadId(store, 'free.json');
    await waitUntilSettled(() =>
      store.dispatch(savePayload({ projectId, payloadId, text: '{"amount":9}' })),
    );

    await pressControl(/^free\.json, /);

    expect(await screen.findByLabelText('Line 1, error: {"amount":0}')).toBeVisible();
    expect(screen.getByText('Edited since this replay.')).toBeVisible();
  });

  test('Replay now shows the new verdict', async () => {
    const { store, projectId, payloadId } = await renderEvidence();
    await waitUntilSettled(() =>
      store.dispatch(savePayload({ projectId, payloadId, text: '{"amount":9}' })),
    );

    await pressControl('Replay now');

    expect(await screen.findByText('Passes baseline and candidate')).toBeVisible();
  });

  test('a deleted payload can be viewed but not edited', async () => {
    const { store, projectId, payloadId, getTopDetail } = await renderEvidence();
    await waitUntilSettled(() =>
      store.dispatch(deletePayloads({ projectId, payloadIds: [payloadId] })),
    );
    expect(screen.queryByText('Edit payload')).toBeNull();

    await pressControl('View payload');

    expect(getTopDetail()).toMatchObject({
      kind: 'replayedPayload',
      sha256: computeSha256('{"amount":0}'),
    });
  });

  test('a deleted payload has no evidence in the next run', async () => {
    const { store, projectId, payloadId } = await renderEvidence();
    await waitUntilSettled(() =>
      store.dispatch(deletePayloads({ projectId, payloadIds: [payloadId] })),
    );

    await waitUntilSettled(() => store.dispatch(runReplay({ projectId })));

    expect(await screen.findByText('Not in the latest replay')).toBeVisible();
  });
});

test('a regression of an outgoing schema says that its sender must change it', async () => {
  const { store, projectId } = await renderEvidence();

  await waitUntilSettled(() =>
    store.dispatch(updateSchemaOptions({ projectId, role: 'outgoing' })),
  );
  await waitUntilSettled(() => store.dispatch(runReplay({ projectId })));

  expect(await screen.findByText(/its sender must change it/)).toBeVisible();
});

test('a tightening for both roles is not listed for a payload that it accepts', async () => {
  const { store, projectId } = await renderEvidence({ payloads: { 'free.json': '{"amount":5}' } });

  await waitUntilSettled(() => store.dispatch(updateSchemaOptions({ projectId, role: 'both' })));
  await waitUntilSettled(() => store.dispatch(runReplay({ projectId })));
  await waitUntilSettled();

  expect(screen.queryByText('Changes that affect it')).toBeNull();
});
