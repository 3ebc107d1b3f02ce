import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { Provider } from 'react-redux';
import { MAX_CHUNK_ITEMS } from '../../src/models/chunks';
import { importFiles } from '../../src/store/imports/importFiles';
import { showProject } from '../../src/store/state/navigationSlice';
import { FakeEditorHost } from '../fakes/FakeEditorHost';
import { waitUntilSettled } from '../support/renderApp';
import { getProjects, startStoreWithProject } from '../support/startStore';

const mockServices = { EditorHost: FakeEditorHost };

jest.mock('../../src/device/createDeviceServices', () => ({
  createDeviceServices: () => mockServices,
}));

let services;
let projectId;
let provideRoot;

beforeAll(async () => {
  ({ services, projectId } = await startStoreWithProject());
  Object.assign(mockServices, services, { EditorHost: FakeEditorHost });
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
  [[, provideRoot]] = registerComponent.mock.calls;
});

/** AppRegistry calls the provider for each activity, and the JavaScript runtime outlives them. */
async function createActivity() {
  const Root = provideRoot();
  render(<Root />);
  await waitUntilSettled();
  return screen.UNSAFE_getByType(Provider).props.store;
}

async function recreateActivity() {
  await screen.unmountAsync();
  return createActivity();
}

/** Suspends the first read that follows a staged chunk. Returns the function that resumes it. */
function pauseReadsAfterStaging() {
  const { readFile } = services.fileService;
  let resume;
  const resumed = new Promise(resolve => (resume = resolve));
  const initialRowCount = services.sqlDriver.countRows('Content');
  jest.spyOn(services.fileService, 'readFile').mockImplementation(async (path, range) => {
    if (services.sqlDriver.countRows('Content') > initialRowCount) {
      await resumed;
    }
    return readFile(path, range);
  });
  return resume;
}

test('an import that runs while the activity is recreated stores every payload', async () => {
  const firstStore = await createActivity();
  const files = Array.from({ length: MAX_CHUNK_ITEMS + 1 }, (_, index) =>
    services.fileService.copyFile({ name: `${index}.json`, content: String(index) }),
  );
  const resumeReads = pauseReadsAfterStaging();
  await waitUntilSettled(() => firstStore.dispatch(importFiles({ projectId, files })));

  const secondStore = await recreateActivity();
  await waitUntilSettled(resumeReads);

  expect(getProjects(secondStore)).toMatchObject([{ payloadCount: 251 }]);
});

test('a recreated activity keeps a shared file for its receiver', async () => {
  await createActivity();
  const path = await services.fileService.createTemporaryFile('report.md');

  await recreateActivity();

  expect(services.fileService.exportFile(path).name).toBe('report.md');
});

test('a recreated activity shows the page that was open', async () => {
  const store = await createActivity();
  await waitUntilSettled(() => store.dispatch(showProject({ projectId, section: 'reports' })));

  await recreateActivity();

  expect(await screen.findByText('Nothing to report yet')).toBeOnTheScreen();
});
