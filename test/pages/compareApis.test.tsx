import { screen } from '@testing-library/react-native';
import {
  API_BASELINE,
  API_CANDIDATE,
  INCOMPLETE_API,
  MONEY_FILE,
  ORDER_TRAFFIC,
  TWO_API_ZIP,
} from '../support/descriptionFileFixtures';
import {
  pressControl,
  renderApp,
  renderWorkspace,
  TABLET_LANDSCAPE,
  waitUntilSettled,
} from '../support/renderApp';
import { ORDER_CAPTURE, PUBLISHED_CANDIDATE } from '../support/schemaFileFixtures';
import { getProjects, getWorkspace, readText } from '../support/startStore';

async function renderSides(baseline = API_BASELINE, candidate = API_CANDIDATE) {
  const { store, services } = await renderApp();
  function pickFile(buttonName, file) {
    services.fileService.pickNext([file]);
    return pressControl(buttonName);
  }
  await pressControl('Compare two versions');
  await pickFile('Choose the baseline', baseline);
  await pickFile('Choose the candidate', candidate);
  return { store, pickFile };
}

async function expectText(text) {
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
}

function getCompareButton() {
  return screen.getByRole('button', { name: 'Compare' });
}

describe('Compare two versions', () => {
  test('summarizes each API, and needs no traffic', async () => {
    await renderSides();

    await expectText(/^OpenAPI 3\.0 · 2 operations · \d+ B/);
    await expectText('Traffic · optional');
    expect(getCompareButton()).toBeEnabled();
  });

  test('says how much of the traffic matches before anything is stored', async () => {
    const { store, pickFile } = await renderSides();

    await pickFile('Add traffic', ORDER_TRAFFIC);

    await expectText('6 JSON bodies · 2 hosts');
    await expectText('3 match 2 operations. 3 match none.');
    expect(getProjects(store)).toEqual([]);
  });

  test('does not warn of a 204 response without a body', async () => {
    const { pickFile } = await renderSides();

    await pickFile('Add traffic', ORDER_TRAFFIC);

    await expectText('6 JSON bodies · 2 hosts');
    expect(screen.queryByText(/skipped/)).toBeNull();
  });

  test('lists what matches nothing, and why', async () => {
    const { pickFile } = await renderSides();
    await pickFile('Add traffic', ORDER_TRAFFIC);

    await pressControl(/3 match none/);

    await expectText('Belongs to no operation of the description');
    expect(screen.getByLabelText('GET /events/{id} 200, metrics.example.com, 2')).toBeOnTheScreen();
    await expectText(/Has the status 418, which is not described/);
  });

  test('returns from the options to the traffic that opened them', async () => {
    const { pickFile } = await renderSides();
    await pickFile('Add traffic', ORDER_TRAFFIC);
    await pressControl(/3 match none/);
    await pressControl('Preview and options');

    await pressControl('Done');

    await expectText('Belongs to no operation of the description');
  });

  test('accepts payloads without a call, and says that they need assigning', async () => {
    const { pickFile } = await renderSides();

    await pickFile('Add traffic', ORDER_CAPTURE);

    await expectText('2 payloads need assigning');
    expect(getCompareButton()).toBeEnabled();
  });

  test('is blocked by a schema against a description', async () => {
    await renderSides(API_BASELINE, PUBLISHED_CANDIDATE);

    await expectText(/the candidate “order-2027-01.json” is one schema/);
    expect(getCompareButton()).toBeDisabled();
  });

  test('names an operation that fails closed, and stays possible', async () => {
    await renderSides(API_BASELINE, INCOMPLETE_API);

    await expectText('1 operation fails closed');
    await expectText(/^GET \/orders\/\{id\}: orders-next.json refers to .\/money.yaml/);
    expect(getCompareButton()).toBeEnabled();
  });

  test('takes the missing file of a description', async () => {
    const { pickFile } = await renderSides(API_BASELINE, INCOMPLETE_API);
    await pressControl(/1 operation fails closed/);

    await pickFile('Add files', MONEY_FILE);

    expect(screen.queryByText(/fails closed/)).toBeNull();
  });

  test('asks which of several descriptions is meant', async () => {
    await renderSides(API_BASELINE, TWO_API_ZIP);

    await pressControl('apis/public/openapi.json', 'radio');
    await pressControl('Use as candidate');

    await expectText('public/openapi.json');
    expect(getCompareButton()).toBeEnabled();
  });

  test('asks for the role of one component', async () => {
    const { store } = await renderSides(API_BASELINE, PUBLISHED_CANDIDATE);
    await pressControl(/^Whole API/);
    await pressControl('Order', 'radio');

    await pressControl('Outgoing', 'tab');
    await pressControl('Use as baseline');
    await pressControl('Compare');

    expect(getProjects(store)[0].schemaOptions.role).toBe('outgoing');
  });

  test('offers the role of plain schemas under How it is read', async () => {
    await renderSides(PUBLISHED_CANDIDATE, PUBLISHED_CANDIDATE);

    await pressControl(/Role: Incoming/);
    await pressControl('Both', 'radio');
    await pressControl('Done');

    await expectText('Role: Both');
  });
});

describe("Schema Bay's import", () => {
  async function renderImport() {
    const { store, services } = await renderWorkspace({
      section: 'schemas',
      size: TABLET_LANDSCAPE,
    });
    services.fileService.pickNext([API_BASELINE]);
    await pressControl('Import from file');
    return store;
  }

  test('replaces a side with the whole description', async () => {
    const store = await renderImport();

    await pressControl('Import as baseline');

    const { schemas, project } = getWorkspace(store);
    expect(await readText(store, schemas.baseline.sha256)).toBe(API_BASELINE.content);
    expect(project.schemaOptions.profile).toBe('full');
  });

  test('stores the role of one component', async () => {
    const store = await renderImport();
    await pressControl('Order', 'radio');

    await pressControl('Outgoing', 'tab');
    await pressControl('Import as baseline');
    await pressControl('Import');

    expect(getWorkspace(store).project.schemaOptions.role).toBe('outgoing');
  });
});

test('two descriptions from another app fill the sides of a comparison', async () => {
  const { services } = await renderApp();
  await waitUntilSettled(() => services.fileService.openFromAnotherApp(API_BASELINE));
  await pressControl('Continue');

  await waitUntilSettled(() => services.fileService.openFromAnotherApp(API_CANDIDATE));
  await pressControl('Use');

  await expectText(API_BASELINE.name);
  expect(getCompareButton()).toBeEnabled();
});
