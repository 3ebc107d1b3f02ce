import { screen } from '@testing-library/react-native';
import { saveReviewNote } from '../../src/store/acceptances/saveReviewNote';
import { savePayload } from '../../src/store/payloads/savePayload';
import { saveSchema } from '../../src/store/schemas/saveSchema';
import { unzipTexts } from '../store/packages/packageHarness';
import { AMOUNT_PROJECT } from '../support/orderFixtures';
import { pressControl, renderWorkspace, waitUntilSettled } from '../support/renderApp';
import {
  CARD_PROJECT,
  INFERRED_PROJECT,
  KEPT_CARD,
  OVERSIZED_EXAMPLE_PROJECT,
} from '../support/sharingFixtures';
import { getPayloadId } from '../support/startStore';

const EXAMPLE_TEXT = '{\n  "amount": 0\n}\n';
const REFUND_PROJECT = { ...AMOUNT_PROJECT, payloads: { 'refund.json': '{"amount":-81,"a":1}' } };

async function renderEvidence(fileName: string, seed = REFUND_PROJECT) {
  const app = await renderWorkspace({ ...seed, section: 'replay', isReplayed: true });
  await pressControl(new RegExp(`^${fileName}, `));
  await screen.findByText('Fingerprints (SHA-256)');
  return app;
}

async function renderExample(fileName = 'refund.json', seed = REFUND_PROJECT) {
  const app = await renderEvidence(fileName, seed);
  await pressControl('Share a minimal example');
  return app;
}

async function renderCopy(seed = REFUND_PROJECT) {
  const app = await renderWorkspace(seed);
  await pressControl('More actions');
  await pressControl('Share a copy');
  return app;
}

function listSharedPayloads({ shareService }) {
  const entries = Object.entries(unzipTexts(shareService.sharedFiles[0].bytes));
  return entries.filter(([name]) => name.startsWith('corpus/'));
}

describe('a minimal example', () => {
  test('shows its verdict and its size before it is shared', async () => {
    await renderExample();

    expect(await screen.findByText('No original value remains')).toBeOnTheScreen();
    expect(screen.getByText('Replayed: Regression, same cause')).toBeOnTheScreen();
    expect(screen.getByText('1 of 3 values removed')).toBeOnTheScreen();
  });

  test('lists and highlights an original that had to stay', async () => {
    await renderExample('card.json', CARD_PROJECT);

    expect(await screen.findByText('1 original value remains')).toBeOnTheScreen();
    expect(screen.getByText('No placeholder fails the same way')).toBeOnTheScreen();
    expect(
      screen.getByLabelText(`Line 3, original data: "card": "${KEPT_CARD}"`),
    ).toBeOnTheScreen();
  });

  test('warns of an address that a schema declares as a name', async () => {
    await renderExample('balances.json', INFERRED_PROJECT);

    expect(await screen.findByText('1 original name remains')).toBeOnTheScreen();
  });

  test('says so when it would be too large', async () => {
    await renderExample('codes.json', OVERSIZED_EXAMPLE_PROJECT);

    expect(await screen.findByText(/its example would exceed 5 MB/)).toBeOnTheScreen();
  });

  test('is copied', async () => {
    const { services } = await renderExample();

    await pressControl('Copy');

    expect(await services.clipboard.readText()).toBe(EXAMPLE_TEXT);
  });

  test.each([
    ['Share', services => services.shareService.sharedFiles],
    ['Save to files', services => services.fileService.savedFiles],
  ])('%s writes it under a neutral name', async (label, listFiles) => {
    const { services } = await renderExample();

    await pressControl(label);

    const [{ name, bytes }] = listFiles(services);
    expect([name, String(Buffer.from(bytes))]).toEqual(['minimal-example.json', EXAMPLE_TEXT]);
  });

  test('says so when the schemas have changed since its replay', async () => {
    const { store, projectId } = await renderExample();

    await waitUntilSettled(() =>
      store.dispatch(saveSchema({ projectId, side: 'candidate', text: '{}' })),
    );

    expect(await screen.findByText('The schemas have changed.')).toBeOnTheScreen();
  });

  test('is made again after a failure', async () => {
    const { services } = await renderEvidence('refund.json');
    services.engineWorker.failNextTask('continueReduction');
    await pressControl('Share a minimal example');

    await pressControl('Try again');

    expect(await screen.findByText('No original value remains')).toBeOnTheScreen();
  });

  test.each([
    ['a stable payload', { ...REFUND_PROJECT, candidate: '{"type":"object"}' }],
    ['a schema that fails closed', { ...REFUND_PROJECT, candidate: '{"unknown":1}' }],
  ])('is not offered for %s', async (_kind, seed) => {
    await renderEvidence('refund.json', seed);

    expect(screen.queryByText('Share a minimal example')).toBeNull();
  });
});

describe('Share a copy', () => {
  test('has only examples by default', async () => {
    const { services } = await renderCopy();
    await screen.findByText('example-1.json');

    await pressControl('Share');

    expect(listSharedPayloads(services)).toEqual([['corpus/0001-example-1.json', EXAMPLE_TEXT]]);
  });

  test('warns before it has all payloads', async () => {
    const { services } = await renderCopy();
    await pressControl('All payloads', 'radio');
    await screen.findByText('The copy holds the payloads’ data.');

    await pressControl('Share');

    expect(listSharedPayloads(services)).toEqual([
      ['corpus/0001-refund.json', '{"amount":-81,"a":1}'],
    ]);
  });

  test('lists an original that had to stay, with its example', async () => {
    await renderCopy(CARD_PROJECT);

    expect(await screen.findByText(/^example-\d\.json · No placeholder fails/)).toBeOnTheScreen();
  });

  test('warns of the addresses that the schemas declare as names', async () => {
    await renderCopy(INFERRED_PROJECT);

    expect(await screen.findByText(/Check "ada@acme.io" and "bob@acme.io"/)).toBeOnTheScreen();
  });

  test('warns that it can look better than the project when a cause has no example', async () => {
    await renderCopy(OVERSIZED_EXAMPLE_PROJECT);

    expect(await screen.findByText(/The copy can look better than/)).toBeOnTheScreen();
  });

  test('cannot be shared while the examples of an edited corpus are being made', async () => {
    const { store, services, projectId } = await renderCopy();
    await screen.findByText('example-1.json');
    services.engineWorker.pauseNextTask('listPayloadCauses');
    const payloadId = getPayloadId(store, 'refund.json');

    await waitUntilSettled(() => store.dispatch(savePayload({ projectId, payloadId, text: '1' })));

    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  });

  test('offers to include the note, which is off at first', async () => {
    const { store, projectId } = await renderCopy();

    await waitUntilSettled(() => store.dispatch(saveReviewNote({ projectId, note: 'For Ada' })));

    expect(screen.getByRole('switch', { name: 'Your reasons and note' })).not.toBeChecked();
  });
});
