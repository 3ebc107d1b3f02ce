import { screen } from '@testing-library/react-native';
import { runReplay } from '../../src/store/replay/runReplay';
import { renderDiff, saveCandidate } from '../support/diffSteps';
import { AMOUNT_PROJECT } from '../support/orderFixtures';
import { pressControl, waitUntilSettled } from '../support/renderApp';
import { NOTE_LINES, NOTE_SCHEMAS } from '../support/noteFixtures';
import { scanText } from '../support/scanSteps';

async function renderScannedDiff(lines, seed) {
  const app = await renderDiff(seed);
  await waitUntilSettled(() => scanText(app, lines));
  return app;
}

test('a safe change that scanned payloads break is Breaking', async () => {
  await renderScannedDiff(NOTE_LINES, NOTE_SCHEMAS);

  expect(
    await screen.findByRole('button', { name: /\. Breaking\. .*Breaks 2 scanned payloads/ }),
  ).toBeOnTheScreen();
});

test("a change's page has the counts of the corpus and of the scan", async () => {
  await renderScannedDiff(NOTE_LINES, { ...NOTE_SCHEMAS, payloads: { 'a.json': '{"note":1}' } });

  await pressControl(/Breaks 2 scanned payloads/);

  expect(await screen.findByText('Breaks 1 payload')).toBeOnTheScreen();
  expect(screen.getByText('Breaks 2 scanned payloads')).toBeOnTheScreen();
});

test('a row does not claim that no scanned payload has its field', async () => {
  await renderScannedDiff('{"amount":5}\n{}\n', {
    ...AMOUNT_PROJECT,
    payloads: { 'a.json': '{}' },
  });

  expect(
    await screen.findByText('Not in the corpus, and breaks no scanned payload'),
  ).toBeOnTheScreen();
});

test('an outdated scan rates no change', async () => {
  const app = await renderScannedDiff(NOTE_LINES, NOTE_SCHEMAS);
  await screen.findByText('Breaks 2 scanned payloads');

  await saveCandidate(app, `${NOTE_SCHEMAS.candidate}\n`);

  expect(await screen.findByRole('button', { name: /\. Safe\. / })).toBeOnTheScreen();
});

test('a row does not claim that no payload of an outdated scan has its field', async () => {
  const seed = { ...AMOUNT_PROJECT, payloads: { 'a.json': '{}' } };
  const app = await renderScannedDiff('{"amount":0}\n{}\n', seed);

  await saveCandidate(app, `${seed.candidate}\n`);
  await waitUntilSettled(() => app.store.dispatch(runReplay({ projectId: app.projectId })));

  expect(await screen.findByText('Not in the corpus')).toBeOnTheScreen();
});

test("a change's scanned payloads lead to the scan", async () => {
  await renderScannedDiff(NOTE_LINES, NOTE_SCHEMAS);
  await pressControl(/Breaks 2 scanned payloads/);

  await pressControl('Breaks 2 scanned payloads');

  expect(await screen.findByRole('button', { name: 'Scan actions' })).toBeOnTheScreen();
});
