import { screen } from '@testing-library/react-native';
import { selectLocation, selectSchemaReveal } from '../../src/store/state/navigationSlice';
import { createHar } from '../support/harFixtures';
import {
  pressControl,
  renderWorkspace,
  TABLET_LANDSCAPE,
  typeText,
  waitUntilSettled,
} from '../support/renderApp';
import {
  createCall,
  createDescriptionText,
  createOperation,
  SHOP_API,
} from '../support/replayApiFixtures';
import { scanText } from '../support/scanSteps';

const COVERAGE = /Traffic covers 5 of 7 operations/;

function renderReplay(options: Parameters<typeof renderWorkspace>[0] = {}) {
  return renderWorkspace({ ...SHOP_API, section: 'replay', isReplayed: true, ...options });
}

/** The verdict and the route of each row of the matrix. */
function listResults() {
  return screen
    .queryAllByLabelText(/, (Regression|Recovered|Stable|Not checked)\. /)
    .map(row => row.props.accessibilityLabel.replace(/^.*?, ([\w ]+)\. .*\. /, '$1: '));
}

async function openEvidence(searchText: string, verdictLabel: string, options = {}) {
  const app = await renderReplay(options);
  await typeText('Search results', searchText);
  await pressControl(new RegExp(`, ${verdictLabel}\\. `));
  await screen.findByText('Fingerprints (SHA-256)');
  return app;
}

describe('Replay', () => {
  test('filters the results to the body that is pressed', async () => {
    await renderReplay();

    await pressControl('POST /orders request: 2 regressions, 1 stable');

    expect(listResults()).toEqual([
      'Regression: POST /orders request',
      'Regression: POST /orders request',
      'Stable: POST /orders request',
    ]);
  });

  test('does not list the payload of an operation that fails closed as a regression', async () => {
    await renderReplay();

    await pressControl('Regression 3', 'radio');

    expect(listResults()).toEqual([
      'Regression: POST /orders request',
      'Regression: POST /orders request',
      'Regression: GET /coupons 200 response',
    ]);
  });

  test('marks a body whose stable responses carry a breaking change', async () => {
    await renderReplay();

    expect(
      screen.getByLabelText(
        'GET /customers/{id} 200 response: 1 stable. A breaking change affects 1',
      ),
    ).toBeVisible();
  });

  test('searches the results by operation', async () => {
    await renderReplay();

    await typeText('Search results', '{year}');

    expect(listResults()).toEqual(['Not checked: GET /reports/{year} 200 response']);
  });

  test('moves the results of a verdict to the top on a tablet', async () => {
    await renderReplay({ size: TABLET_LANDSCAPE });

    await pressControl('Stable 3', 'radio');

    expect(screen.queryByText('2 payloads would break')).toBeNull();
  });

  test('can be cancelled while the descriptions are compared', async () => {
    const { services } = await renderReplay({ isReplayed: false });
    const { resume } = services.engineWorker.pauseNextTask('runDiffStep');
    await pressControl('Replay 10 payloads');
    await screen.findByText('Comparing the two versions');

    await pressControl('Cancel');
    await waitUntilSettled(resume);

    expect(screen.getByText('Replay cancelled')).toBeVisible();
  });

  test('asks for a HAR file when there is no traffic', async () => {
    await renderReplay({ traffic: undefined });

    expect(screen.getByText(/^Add a HAR file/)).toBeVisible();
  });
});

describe('the operations', () => {
  test('without traffic start with those that changed', async () => {
    await renderReplay();

    await pressControl(COVERAGE);

    await pressControl('Without 2', 'radio');

    const headings = screen.getAllByRole('heading', { name: /· \d/ });
    expect(headings.map(heading => heading.props.children)).toEqual([
      'Changed, without traffic · 1',
      'Others without traffic · 1',
    ]);
  });

  test('that only a scan covers are not said to be without traffic', async () => {
    const app = await renderReplay({ traffic: undefined });
    await waitUntilSettled(() => scanText(app, SHOP_API.traffic, 'shop.har'));

    await pressControl(/The corpus covers 0 of 7 operations/);

    expect(await screen.findByText(/^Changed, not in the corpus · /)).toBeOnTheScreen();
  });

  test('lead to the changes of one that has no traffic', async () => {
    await renderReplay();
    await pressControl(COVERAGE);

    await pressControl('GET /customers: Breaking, 1 change');

    expect(await screen.findByText('Customer.email')).toBeVisible();
  });

  test('can be searched', async () => {
    await renderReplay();
    await pressControl(COVERAGE);

    await typeText('Search operations', 'health');

    expect(screen.getByLabelText('GET /health')).toBeVisible();
    expect(screen.queryByText(/^With traffic ·/)).toBeNull();
  });

  test('open the description at the fault of one that fails closed', async () => {
    const { store } = await renderReplay();
    await pressControl(/1 operation could not be checked/);

    await pressControl(/^GET \/reports\/\{year\}, Candidate: /);

    expect(selectSchemaReveal(store.getState())).toEqual({
      pointer: '/paths/~1reports~1{year}/get/responses/200/content/application~1json/schema/$ref',
      view: 'text',
    });
  });

  test('return to the filtered results on a phone', async () => {
    await renderReplay();
    await pressControl('Show all operations with traffic');

    await pressControl(/^GET \/reports\/\{year\} 200 response: /);

    expect(listResults()).toEqual(['Not checked: GET /reports/{year} 200 response']);
  });

  test('stay beside the filtered results on a tablet', async () => {
    const { store } = await renderReplay({ size: TABLET_LANDSCAPE });
    await pressControl('Show all operations with traffic');

    await pressControl(/^GET \/reports\/\{year\} 200 response: /);

    expect(selectLocation(store.getState()).details[0].detail.kind).toBe('replayOperations');
  });
});

test('the unmatched payloads of one call are assigned together', async () => {
  await renderReplay();

  await pressControl(/2 match no operation/);

  await pressControl('Assign 2 payloads: GET /carts/{id} 200 response');
  await typeText('Search the API', 'orders 200');
  await pressControl(/orders\/\{id\}/);

  expect(await screen.findAllByText('Assigned to GET /orders/{id} 200 response')).toHaveLength(2);
});

describe('Evidence', () => {
  test('says that old readers reject a recovered response', async () => {
    await openEvidence('/orders/{id}', 'Recovered');

    expect(screen.getByText(/old readers reject it/)).toBeVisible();
  });

  test('lists the breaking change whose field a stable response carries', async () => {
    await openEvidence('/customers/{id}', 'Stable');

    expect(await screen.findByText('Customer.email')).toBeVisible();
  });

  test('explains a payload that only the baseline describes', async () => {
    await openEvidence('/coupons', 'Regression');

    expect(screen.getByText(/^Only the baseline describes this call/)).toBeVisible();
  });

  test('offers no patch for a payload whose operation fails closed', async () => {
    await openEvidence('{year}', 'Not checked');

    expect(screen.queryByRole('button', { name: 'Draft a step' })).toBeNull();
  });
});

describe('a cause in several bodies', () => {
  function renderRepeatedCause() {
    const createText = schema =>
      createDescriptionText({
        '/orders': { post: createOperation({ request: schema, response: schema }) },
      });
    return renderReplay({
      baseline: createText({}),
      candidate: createText({ required: ['id'] }),
      traffic: createHar([createCall('POST /orders', { request: {}, response: {} })]),
    });
  }

  test('is one row', async () => {
    await renderRepeatedCause();

    expect(
      screen.getAllByRole('button', { name: /^\(root\) must have property "id"/ }),
    ).toHaveLength(1);
  });

  test('leads to the payloads of each body', async () => {
    await renderRepeatedCause();
    await pressControl(/In 2 bodies of the API: 2 payloads$/);

    await pressControl(/· POST \/orders request: 1 payload$/);

    expect(listResults()).toEqual(['Regression: POST /orders request']);
  });
});

test('the evidence of a removed operation leads to its changes', async () => {
  await openEvidence('/coupons', 'Regression');

  await pressControl('See changes');

  expect(await screen.findByText('Operation · 1 change')).toBeOnTheScreen();
});

test('a link into a minified description opens that part by itself', async () => {
  const baseline = JSON.stringify(JSON.parse(SHOP_API.baseline));
  const { store } = await openEvidence('/coupons', 'Regression', { baseline });

  await pressControl(/^Show .* in the baseline$/);

  expect(selectLocation(store.getState()).details.at(-1).detail.kind).toBe('document');
});
