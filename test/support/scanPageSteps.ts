import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../fakes/createFakeServices';
import type { FakeFile } from '../fakes/createFakeFileService';
import { formatOrder, ORDER_SCHEMAS } from './orderLogFixtures';
import { pressControl, renderWorkspace, waitUntilSettled } from './renderApp';

type Seed = Parameters<typeof renderWorkspace>[0];

export const ORDER_PROJECT = { ...ORDER_SCHEMAS, payloads: { 'paid.json': formatOrder(1) } };

export async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

/** Opens the project in Replay, and picks `file` for a scan. */
export async function renderScanSetup(file: FakeFile, seed: Seed = ORDER_PROJECT) {
  const app = await renderWorkspace({ ...seed, section: 'replay' });
  app.services.fileService.pickNext([file]);
  await pressControl(/Scan a large capture/);
  return app;
}

export async function pressStart() {
  await screen.findByRole('button', { name: 'Start the scan', disabled: false });
  await pressControl('Start the scan');
}

export async function renderFinishedScan(file: FakeFile, seed?: Seed) {
  const app = await renderScanSetup(file, seed);
  await pressStart();
  await screen.findByRole('button', { name: 'Scan actions' });
  return app;
}

/** Starts the prepared scan, which waits after its first chunk. Returns the function that resumes. */
export async function startSuspendedScan({ engineWorker }: FakeServices) {
  const firstChunk = engineWorker.pauseNextTask('tallyScanChunk');
  await pressStart();
  await firstChunk.started;
  const secondChunk = engineWorker.pauseNextTask('tallyScanChunk');
  await waitUntilSettled(firstChunk.resume);
  await screen.findByText(/ so far$/);
  return () => waitUntilSettled(secondChunk.resume);
}
