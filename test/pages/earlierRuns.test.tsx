import { screen } from '@testing-library/react-native';
import { showProject } from '../../src/store/state/navigationSlice';
import { createFakeServices } from '../fakes/createFakeServices';
import { readFixture } from '../reliability/openFixture';
import { pressControl, renderApp, waitUntilSettled } from '../support/renderApp';
import { getProjects } from '../support/startStore';

async function renderStoredReplay(fileName: string) {
  const databaseBytes = readFixture(fileName);
  const { store } = await renderApp({ services: await createFakeServices({ databaseBytes }) });
  const [{ id: projectId }] = getProjects(store);
  await waitUntilSettled(() => store.dispatch(showProject({ projectId, section: 'replay' })));
}

describe.each([
  ['version1.sqlite', /^refund\.json/],
  ['version2.sqlite', /^free\.json/],
])('the run in %s', (fileName, regressionName) => {
  test('shows its outcome, marked as stale', async () => {
    await renderStoredReplay(fileName);

    expect(await screen.findByText('1 payload would break')).toBeOnTheScreen();
    expect(screen.getByText(/the last replay/)).toBeOnTheScreen();
  });

  test('shows the evidence of its regression', async () => {
    await renderStoredReplay(fileName);

    await pressControl(regressionName);

    expect((await screen.findAllByText(/must be >/)).length).toBeGreaterThan(0);
  });
});
