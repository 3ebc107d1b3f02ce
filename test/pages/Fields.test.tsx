import { screen } from '@testing-library/react-native';
import { addPayload } from '../../src/store/payloads/addPayload';
import { setFieldFilter } from '../../src/store/state/fieldsSlice';
import { pushDetail, selectLocation } from '../../src/store/state/navigationSlice';
import { createFieldProject } from '../support/fieldFixtures';
import { pressControl, renderWorkspace, typeText, waitUntilSettled } from '../support/renderApp';
import { SHOP_API } from '../support/replayApiFixtures';
import { getPayloadId } from '../support/startStore';

const PROJECT = createFieldProject(10);

async function renderFields(options: Parameters<typeof renderWorkspace>[0] = PROJECT) {
  const app = await renderWorkspace(options);
  await pressControl('Fields', 'tab');
  return app;
}

function createSeed(...instances: unknown[]) {
  const entries = instances.map((instance, index) => [`${index}.json`, JSON.stringify(instance)]);
  return { payloads: Object.fromEntries(entries) };
}

async function listRowLabels() {
  const rows = await screen.findAllByRole('button', { name: /of payloads/ });
  return rows.map(row => row.props.accessibilityLabel.replaceAll('\u00a0', ' '));
}

async function listRowPaths() {
  return (await listRowLabels()).map(label => label.split(',')[0]);
}

describe('the list', () => {
  test('a filter that needs a schema says when nothing was checked', async () => {
    const { store } = await renderFields(createSeed({ id: 1 }));

    await waitUntilSettled(() => store.dispatch(setFieldFilter('neverSeen')));

    expect(await screen.findByText(/^This was not checked/)).toBeOnTheScreen();
  });

  test('the headline counts the declared fields that payloads use', async () => {
    await renderFields();

    expect(await screen.findByText('Payloads use 9 of the schemas’ 12 fields')).toBeOnTheScreen();
  });

  test.each([
    ['amount', 'amount, in 100% of payloads, number · 0 to 418.5'],
    ['status', 'status, Changed, in 100% of payloads, paid 7 · new 2 · canceled 1'],
    ['quantity', 'items[].quantity, Mixed, in 100% of payloads, integer 79% · string 21%'],
    [
      'sku',
      'items[].sku, Changed, in 90% of payloads, string · 17 distinct values · in 89% of parent objects',
    ],
    ['placedAt', 'placedAt, in 100% of payloads, string · 2026-11-10 to 2026-11-19'],
    ['note', 'note, in 100% of payloads, string · always Leave at the door · null 70%'],
    ['labels.*', 'labels.*, in 50% of payloads, web 3 · app 2'],
    ['legacy', 'legacyId, Not in schema, in 40% of payloads, integer · 7,000 to 7,009'],
    ['channel', 'channel, Candidate only, in 0% of payloads, No payload has it'],
  ])('a search for %s finds its row', async (searchText, expectedLabel) => {
    await renderFields();

    await typeText('Find a field', searchText);

    expect(await listRowLabels()).toEqual([expectedLabel]);
  });

  test.each([
    ['Never seen 3', ['coupon', 'channel', 'coupon.code']],
    ['Not in schema 1', ['legacyId']],
    ['Mixed types 1', ['items[].quantity']],
    ['Changed 3', ['status', 'items[].sku', 'channel']],
  ])('the filter %s lists those fields', async (label, expectedPaths) => {
    await renderFields();

    await pressControl(label, 'radio');

    expect(await listRowPaths()).toEqual(expectedPaths);
  });

  test('one payload in 300 is not rounded away', async () => {
    await renderFields(createSeed({ list: [{}, ...Array(299).fill({ id: true })] }));

    expect(await screen.findByText(/in >99% of parent objects/)).toBeOnTheScreen();
  });

  test('a row shows no value of a credential', async () => {
    await renderFields(createSeed({ password: 'hunter2' }, { password: 'hunter2' }));

    expect(await listRowLabels()).toEqual([
      'password, in 100% of payloads, string · 1 distinct value',
    ]);
  });

  test('it says which payloads and which side are not counted', async () => {
    await renderFields({
      baseline: '{"properties":{"a":{},"b":{}}}',
      candidate: '{"type":"text"}',
      payloads: { 'a.json': '{"a":1}', 'cut.json': '{' },
    });

    expect(await screen.findByText('Payloads use 1 of the baseline’s 2 fields')).toBeOnTheScreen();
    expect(
      screen.getByText(/1 more does not parse\. The candidate fails closed/),
    ).toBeOnTheScreen();
  });

  test('without a schema, no field is called undeclared', async () => {
    await renderFields(createSeed({ a: true }));

    expect(await listRowLabels()).toEqual(['a, in 100% of payloads, boolean · true']);
    expect(screen.queryByRole('radio', { name: /^Not in schema/ })).toBeNull();
  });

  test('the items of a declared array are not called undeclared', async () => {
    const schema = '{"properties":{"tags":{"type":"array"}}}';
    await renderFields({ ...createSeed({ tags: ['a'] }), baseline: schema, candidate: schema });

    expect(await screen.findByRole('radio', { name: 'Not in schema 0' })).toBeOnTheScreen();
  });

  test('it counts again after a payload is added', async () => {
    const { store, projectId } = await renderFields(createSeed({ a: 1 }));
    await screen.findByText('Payloads have 1 field');

    await waitUntilSettled(() =>
      store.dispatch(addPayload({ projectId, fileName: 'b.json', text: '{"b":1}' })),
    );

    expect(await screen.findByText('Payloads have 2 fields')).toBeOnTheScreen();
  });

  test('a return to the tab does not count again', async () => {
    const { services } = await renderFields(createSeed({ a: 1 }));
    await screen.findByText('Payloads have 1 field');
    await pressControl('Payloads', 'tab');
    services.engineWorker.failNextTask('addChunkToSurvey');

    await pressControl('Fields', 'tab');

    expect(await screen.findByText('Payloads have 1 field')).toBeOnTheScreen();
  });

  test('a count can be cancelled while the worker is busy, and started again', async () => {
    const { services } = await renderWorkspace(createSeed({ a: 1 }));
    const task = services.engineWorker.pauseNextTask('addChunkToSurvey');
    await pressControl('Fields', 'tab');

    await pressControl('Cancel');
    await screen.findByText('Counting cancelled');
    await waitUntilSettled(task.resume);
    await pressControl('Count fields');

    expect(await screen.findByText('Payloads have 1 field')).toBeOnTheScreen();
  });

  test('a failed count says so', async () => {
    const { services } = await renderWorkspace(createSeed({ a: 1 }));
    services.engineWorker.failNextTask('addChunkToSurvey');

    await pressControl('Fields', 'tab');

    expect(await screen.findByText('The fields could not be counted')).toBeOnTheScreen();
  });

  test('it says that a used field may not reach each branch of a union', async () => {
    const createBranch = (kind: string) => ({ properties: { kind: { const: kind } } });
    const schema = JSON.stringify({ oneOf: [createBranch('card'), createBranch('bank')] });
    await renderFields({ ...createSeed({ kind: 'card' }), baseline: schema, candidate: schema });

    expect(await screen.findByText(/1 used field is in several branches/)).toBeOnTheScreen();
  });

  test('in an API, it counts the bodies that have no payload', async () => {
    await renderFields(SHOP_API);

    expect(await screen.findByText(/^1 request or response has no payload/)).toBeOnTheScreen();
  });

  test('in an API, each body has its own fields', async () => {
    await renderFields(SHOP_API);

    await pressControl(/^POST \/orders request/);
    await pressControl('GET /customers/{id} 200 response');

    expect(await listRowPaths()).toEqual(['id', 'email']);
  });
});

describe('one field', () => {
  async function openField(name: RegExp) {
    const app = await renderFields();
    await typeText('Find a field', name.source);
    await pressControl(name);
    return app;
  }

  test('it marks a value that the candidate rejects', async () => {
    await openField(/status/);

    expect(
      await screen.findByRole('button', { name: '"canceled", Fails candidate, 1 of 10, 10%' }),
    ).toBeOnTheScreen();
  });

  test('it lists the allowed values that no payload has', async () => {
    await openField(/status/);

    expect(await screen.findByLabelText('"refunded", never seen')).toBeOnTheScreen();
  });

  test('its schemas stay when the reading of its values is cancelled', async () => {
    const { services } = await renderFields();
    const task = services.engineWorker.pauseNextTask('addChunkToFieldValues');
    await pressControl(/^amount/);

    await pressControl('Cancel');
    await waitUntilSettled(task.resume);

    expect(await screen.findByText('Reading cancelled')).toBeOnTheScreen();
    expect(
      await screen.findByRole('button', { name: /^Baseline and candidate/ }),
    ).toBeOnTheScreen();
  });

  test('its values can be searched', async () => {
    await openField(/sku/);

    await pressControl('Find a value');
    await typeText('Find a value', 'ktl-116');

    const rows = await screen.findAllByRole('button', { name: /^"KTL/ });
    expect(rows.map(row => row.props.accessibilityLabel)).toEqual(['"KTL-116", 1 of 17, 6%']);
  });

  test('a value leads to its payloads, and each opens at the value', async () => {
    const { store } = await openField(/status/);

    await pressControl(/^"canceled", Fails/);
    await pressControl(/^order-10485.json, \/status/);

    expect(selectLocation(store.getState()).details.at(-1).detail).toEqual({
      kind: 'payloadEditor',
      payloadId: getPayloadId(store, 'order-10485.json'),
      reveal: { pointer: '/status' },
    });
  });

  test('the objects that lack it lead to their payloads', async () => {
    await openField(/sku/);

    await pressControl('Parent objects without it, 2 of 19, 11%');

    const rows = await screen.findAllByRole('button', { name: /^order-/ });
    expect(rows.map(row => row.props.accessibilityLabel)).toEqual([
      'order-10480.json, /items/0',
      'order-10485.json, /items/0',
    ]);
  });

  test('what a side says leads to the field in that side’s outline', async () => {
    const { store } = await openField(/sku/);

    await pressControl('Candidate, string · required');

    expect(await screen.findByRole('treeitem', { name: /^sku/ })).toBeSelected();
    expect(store.getState().navigation.schemaSide).toBe('candidate');
  });

  test.each([
    ['/labels/source-0', /^labels\.\*, in 50% of payloads/],
    ['/items/0/quantity', /^items\[\]\.quantity, Mixed/],
  ])('the location %s in a payload opens its field', async (pointer, expectedLabel) => {
    const { store } = await renderWorkspace(PROJECT);
    const target = { payloadId: getPayloadId(store, 'order-10480.json'), pointer };

    await waitUntilSettled(() => store.dispatch(pushDetail({ kind: 'field', target })));

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('a location that only a draft has asks for it to be saved', async () => {
    const { store } = await renderWorkspace(PROJECT);
    const target = { payloadId: getPayloadId(store, 'order-10480.json'), pointer: '/added' };

    await waitUntilSettled(() => store.dispatch(pushDetail({ kind: 'field', target })));

    expect(await screen.findByText(/Save this payload to include it/)).toBeOnTheScreen();
  });
});
