import { screen } from '@testing-library/react-native';
import { ASSIGNMENT_API, ASSIGNMENT_HAR } from '../support/assignmentFixtures';
import { findToast, pressControl, renderWorkspace, typeText } from '../support/renderApp';
import { getWorkspace } from '../support/startStore';

const PAYLOADS = { 'a.json': '{"id":1}', 'b.json': '{"id":2}' };

function getAssignments(store) {
  return getWorkspace(store).payloads.map(payload => payload.assignment);
}

async function previewCapture(file = { name: 'traffic.har', content: ASSIGNMENT_HAR }) {
  const app = await renderWorkspace(ASSIGNMENT_API);
  app.services.fileService.pickNext([file]);
  await pressControl('Add payloads');
  await pressControl('Import a capture');
  return app;
}

async function importTraffic() {
  await previewCapture();
  await pressControl('Import 5 payloads');
}

async function openPicker(fileName = 'a.json') {
  await pressControl(`Actions for ${fileName}`);
  await pressControl('Assign');
}

async function renderPicker() {
  const app = await renderWorkspace({ ...ASSIGNMENT_API, payloads: PAYLOADS });
  await openPicker();
  return app;
}

describe('a capture', () => {
  test('preselects requests and responses', async () => {
    await previewCapture();

    expect(await screen.findByRole('tab', { name: 'Both' })).toBeSelected();
    expect(screen.getByText('5 payloads to add')).toBeOnTheScreen();
  });

  test('can be limited to its requests', async () => {
    await previewCapture();

    await pressControl('Requests', 'tab');

    expect(await screen.findByText('2 payloads to add')).toBeOnTheScreen();
  });

  test('lists a form as skipped', async () => {
    await previewCapture();

    expect(await screen.findByText('Form-encoded body')).toBeOnTheScreen();
  });

  test('without calls says that its payloads need an assignment', async () => {
    await previewCapture({ name: 'events.jsonl', content: '{}\n[]' });

    expect(await screen.findByText('2 payloads need an assignment.')).toBeOnTheScreen();
  });
});

test('a renamed payload shows its call', async () => {
  await importTraffic();

  await pressControl('Actions for POST /orders (response 2)');
  await pressControl('Rename');
  await typeText('File name', 'rejected.json');
  await pressControl('Rename');

  expect(await screen.findByText('POST /orders 422 response')).toBeOnTheScreen();
});

test('the search finds a call by its words', async () => {
  await importTraffic();

  await typeText('Search payloads', '422 post');

  expect(await screen.findByText('1 of 5 payloads')).toBeOnTheScreen();
});

test('a payload without a call says that it needs an assignment', async () => {
  await renderWorkspace({ ...ASSIGNMENT_API, payloads: { 'a.json': '{}' } });

  expect(await screen.findByText('Needs an assignment')).toBeOnTheScreen();
});

test('a plain project offers no assignment', async () => {
  await renderWorkspace({ baseline: ASSIGNMENT_API.baseline, payloads: PAYLOADS });

  await pressControl('Actions for a.json');

  expect(await screen.findByRole('button', { name: 'Rename' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Assign' })).toBeNull();
});

test('a selection is assigned to a response', async () => {
  const { store } = await renderWorkspace({ ...ASSIGNMENT_API, payloads: PAYLOADS });
  await pressControl('Select');
  await pressControl('Select all');

  await pressControl('Assign 2');
  await pressControl('POST /orders 4XX response');

  const operation = { kind: 'operation', operationKey: 'POST /orders', status: '4XX' };
  expect(getAssignments(store)).toMatchObject([operation, operation]);
  expect(
    (await findToast()).getByText('Assigned 2 payloads to POST /orders 4XX response'),
  ).toBeOnTheScreen();
});

describe('the picker', () => {
  test('assigns one payload to a webhook', async () => {
    await renderPicker();

    await pressControl('Webhooks 1', 'radio');
    await pressControl('POST orderPaid (webhook) request');

    expect(
      await screen.findByText('Assigned to POST orderPaid (webhook) request'),
    ).toBeOnTheScreen();
  });

  test('finds a component while the operations are shown', async () => {
    const { store } = await renderPicker();

    await typeText('Search the API', 'problem');
    await pressControl('Problem response');

    expect(getAssignments(store)).toEqual([
      { kind: 'component', name: 'Problem', messageKind: 'response' },
      undefined,
    ]);
  });

  test('lists each body of both versions once', async () => {
    await renderPicker();

    const rows = await screen.findAllByRole('button', { name: /^[A-Z]+ \/(orders|refunds)/ });

    expect(rows.map(row => row.props.accessibilityLabel ?? row.props['aria-label'])).toEqual([
      'POST /orders request',
      'POST /orders 201 response',
      'POST /orders 4XX response',
      'GET /orders/{orderId} 200 response',
      'POST /refunds request, Only in the candidate',
    ]);
  });

  test('marks the current assignment', async () => {
    await renderPicker();
    await pressControl('Components 2', 'radio');
    await pressControl('Order request');

    await openPicker();

    expect(
      await screen.findByRole('button', { name: 'Order request, Current assignment' }),
    ).toBeSelected();
  });

  test('clears an assignment', async () => {
    const { store } = await renderPicker();
    await pressControl('POST /orders request');
    await openPicker();

    await pressControl('Clear assignment');

    expect(getAssignments(store)).toEqual([undefined, undefined]);
  });

  test('says when nothing matches', async () => {
    await renderPicker();

    await typeText('Search the API', 'invoices');

    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });
});

test('an assigned payload is replayed against its body', async () => {
  const { store } = await renderPicker();
  await pressControl('POST /orders 4XX response');

  await pressControl(/^Step 3: Replay the API/);

  expect(getWorkspace(store).replay.run.counts).toMatchObject({ stillFailing: 1, unmatched: 1 });
});
