import { screen } from '@testing-library/react-native';
import { listFields, renderDiff, renderSampleApiDiff } from '../support/diffSteps';
import { createHar } from '../support/harFixtures';
import { pressControl, typeText } from '../support/renderApp';
import {
  createCall,
  createDescriptionText,
  createOperation,
  SHOP_API,
} from '../support/replayApiFixtures';
import { getWorkspace } from '../support/startStore';

function formatDescription(response) {
  return createDescriptionText({ '/notes': { get: createOperation({ response }) } });
}

const FAULTY_DESCRIPTIONS = {
  baseline: formatDescription({ type: 'string' }),
  candidate: formatDescription({ $ref: '#/components/schemas/Missing' }),
};

describe('the list', () => {
  test('starts with the groups that have the most severe changes', async () => {
    await renderSampleApiDiff();

    const headings = screen.getAllByRole('heading').map(heading => heading.props.children);

    expect(headings.slice(0, 4)).toEqual(['Diff', 'Required', 'Parameters', 'Constraint']);
  });

  test.each([
    ['Customer.email', /^\d+ operations · \d+ responses carry it$/],
    ['items[].sku', /^POST \/orders · breaks \d+ requests$/],
    ['giftNote', /^POST \/orders · no payload has it$/],
  ])('shows the reach and the traffic of %s', async (field, text) => {
    await renderSampleApiDiff();

    await typeText('Search changes', field);

    expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
  });

  test('says that no operation uses a component', async () => {
    await renderDiff({
      baseline: createDescriptionText({}, { Price: { type: 'number' } }),
      candidate: createDescriptionText({}, { Price: { type: 'integer' } }),
    });

    expect(screen.getByText('No operation uses it')).toBeOnTheScreen();
  });

  test('counts the responses of a removed operation as broken', async () => {
    await renderDiff({
      baseline: formatDescription({ type: 'object' }),
      candidate: createDescriptionText({}),
      traffic: createHar([createCall('GET /notes', { response: {} })]),
      isReplayed: true,
    });

    expect(screen.getByText('Breaks 1 response')).toBeOnTheScreen();
  });

  test.each([
    [['application/x-www-form-urlencoded'], 'not replayed: the body is not JSON'],
    [
      ['application/json', 'multipart/form-data'],
      'no JSON payload has it, and other bodies are not replayed',
    ],
  ])('says that a body of %j is not replayed', async (mediaTypes, text) => {
    const formatBody = maxLength => {
      const body = { schema: { $ref: '#/components/schemas/Note' } };
      const content = Object.fromEntries(mediaTypes.map(mediaType => [mediaType, body]));
      const post = { ...createOperation({ response: {} }), requestBody: { content } };
      const Note = { properties: { text: { maxLength } } };
      return createDescriptionText({ '/notes': { post } }, { Note });
    };

    await renderDiff({
      baseline: formatBody(9),
      candidate: formatBody(5),
      traffic: createHar([createCall('POST /notes', { response: {} })]),
      isReplayed: true,
    });

    expect(screen.getByText(`POST /notes · ${text}`)).toBeOnTheScreen();
  });

  test('says nothing of payloads for an added operation', async () => {
    await renderDiff({
      baseline: createDescriptionText({}),
      candidate: formatDescription({}),
      traffic: createHar([createCall('GET /carts', { response: {} })]),
      isReplayed: true,
    });

    expect(
      screen.getByRole('button', { name: /New operation\. Safe\. operation at/ }),
    ).toBeOnTheScreen();
  });

  test('can be searched by operation', async () => {
    await renderSampleApiDiff();

    await typeText('Search changes', 'get /orders/');

    expect(listFields()).toEqual(['Customer.email', 'Order.status']);
  });

  test('announces the operations that fail closed', async () => {
    await renderDiff(FAULTY_DESCRIPTIONS);

    expect(screen.getByText('1 operation fails closed.')).toBeOnTheScreen();
  });

  test('announces a fault of both versions although nothing changed', async () => {
    const { candidate } = FAULTY_DESCRIPTIONS;
    await renderDiff({ baseline: candidate, candidate });

    expect(screen.getByText('1 operation fails closed.')).toBeOnTheScreen();
  });
});

describe('the view by operation', () => {
  test('counts the changes of an operation by severity', async () => {
    await renderSampleApiDiff();

    await pressControl('Operations', 'tab');

    expect(
      screen.getByRole('button', { name: 'GET /orders/{id}, 1 breaking, 1 review' }),
    ).toBeOnTheScreen();
  });

  test('leads to the changes of an operation', async () => {
    await renderSampleApiDiff();
    await pressControl('Operations', 'tab');

    await pressControl(/^GET \/orders\/\{id\}/);

    expect(listFields()).toEqual(['Customer.email', 'Order.status']);
  });

  test('steps through the changes of that operation alone', async () => {
    await renderSampleApiDiff();
    await pressControl('Operations', 'tab');
    await pressControl(/^GET \/orders\/\{id\}/);

    await pressControl(/Order\.status/);

    expect(screen.getByText('Change · 2 of 2')).toBeOnTheScreen();
  });

  test('says why an operation fails closed', async () => {
    await renderDiff(FAULTY_DESCRIPTIONS);

    await pressControl('Show');

    expect(screen.getByRole('button', { name: /^GET \/notes, .*Missing/ })).toBeOnTheScreen();
  });
});

describe('a change', () => {
  async function renderSampleChange(field) {
    const app = await renderSampleApiDiff();
    await typeText('Search changes', field);
    await pressControl(/\. (Breaking|Review|Safe)\. /);
    return app;
  }

  test('shows where each operation has it, with its payloads', async () => {
    await renderSampleChange('Customer.email');

    await pressControl(/^Show all \d+ operations/);

    expect(
      screen.getByRole('button', {
        name: /^GET \/orders, 200 response · data\[\].*customer.*email, \d+ payloads?$/,
      }),
    ).toBeOnTheScreen();
  });

  test('counts the broken payloads among those of an operation', async () => {
    await renderDiff({ ...SHOP_API, isReplayed: true });

    await pressControl(/^Tighten: items/);

    expect(await screen.findByText('2 of 3')).toBeOnTheScreen();
  });

  test('shows the line that made a type nullable', async () => {
    const formatVersion = response => formatDescription(response).replace('3.1.0', '3.0.3');
    await renderDiff({
      baseline: formatVersion({ type: 'string', format: 'date-time' }),
      candidate: formatVersion({ type: 'string', format: 'date-time', nullable: true }),
    });

    await pressControl(/Can now be null/);

    expect(await screen.findByLabelText('Line, added: "nullable": true')).toBeOnTheScreen();
  });

  test('of a response has an example that old clients reject', async () => {
    await renderSampleChange('Order.status');

    expect(await screen.findByText('A response that old clients reject')).toBeOnTheScreen();
    expect(screen.getByText('Built from your traffic')).toBeOnTheScreen();
  });

  test('adds its example with the operation that it belongs to', async () => {
    const { store } = await renderSampleChange('items[].sku');
    await pressControl(/^A request that would break/);

    await pressControl('Add to corpus');

    expect(getWorkspace(store).payloads.at(-1).assignment).toMatchObject({ label: 'POST /orders' });
  });
});
