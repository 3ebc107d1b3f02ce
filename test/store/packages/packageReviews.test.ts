import { saveReviewNote } from '../../../src/store/acceptances/saveReviewNote';
import { runReplay } from '../../../src/store/replay/runReplay';
import { createSnapshot } from '../../../src/store/snapshots/createSnapshot';
import { promoteCandidate } from '../../../src/store/snapshots/promoteCandidate';
import { acceptFields } from '../../support/acceptanceSteps';
import { AMOUNT_PROJECT } from '../../support/orderFixtures';
import { startStore, startStoreWithProject } from '../../support/startStore';
import {
  MINIMAL_FILES,
  openPackageBytes,
  readPackagedState,
  savePackageBytes,
  unzipTexts,
  zipFiles,
} from './packageHarness';

const replay = ({ store, projectId }) => store.dispatch(runReplay({ projectId })).unwrap();
const accept = ({ store }) => acceptFields(store, undefined, '😀'.repeat(500));
const addNote = ({ store, projectId }) =>
  store.dispatch(saveReviewNote({ projectId, note: 'Line 1\r\n\u0000 <b>“2”</b>' })).unwrap();
const addSnapshot = ({ store, projectId }) =>
  store.dispatch(createSnapshot({ projectId, label: 'v1' })).unwrap();
const promote = ({ store, projectId }) => store.dispatch(promoteCandidate({ projectId })).unwrap();

describe.each([
  ["a snapshot's outcome", [replay, addSnapshot], 1],
  ['an acceptance', [accept], 5],
  ['a note', [addNote], 5],
  ['an acceptance in a snapshot only', [replay, accept, promote], 5],
  ['a note in a snapshot only', [addNote, promote], 5],
])('a project with %s', (_title, steps, expectedVersion) => {
  async function saveProject() {
    const app = await startStoreWithProject(AMOUNT_PROJECT);
    for (const runStep of steps) {
      await runStep(app);
    }
    return { ...app, bytes: await savePackageBytes(app) };
  }

  test(`is saved as version ${expectedVersion}`, async () => {
    const { bytes } = await saveProject();

    expect(JSON.parse(unzipTexts(bytes)['manifest.json']).formatVersion).toBe(expectedVersion);
  });

  test('is the same after a round trip', async () => {
    const app = await saveProject();

    const copy = await openPackageBytes(app, app.bytes);

    expect(await readPackagedState(app.store, copy.projectId)).toEqual(
      await readPackagedState(app.store, app.projectId),
    );
  });
});

const ACCEPTANCE = {
  identity: '0123456789abcdef',
  fingerprint: 'fedcba9876543210',
  scope: { operationCount: 0, exemptions: [] },
  reason: '',
  acceptedAt: '2027-01-01T09:00:00Z',
  change: {
    field: 'amount',
    message: 'Now required',
    severity: 'breaking',
    role: 'incoming',
    beforeText: null,
    afterText: '"amount"',
  },
};

test.each([
  [{ acceptances: [ACCEPTANCE, ACCEPTANCE] }, '/review/acceptances'],
  [{ acceptances: [{ ...ACCEPTANCE, identity: 7 }] }, '/review/acceptances/0/identity'],
  [{ acceptances: [{ ...ACCEPTANCE, reason: 'r'.repeat(501) }] }, '/review/acceptances/0/reason'],
  [{ acceptances: [{ ...ACCEPTANCE, acceptedAt: 'today' }] }, '/review/acceptances/0/acceptedAt'],
  [{ acceptances: [], note: 'n'.repeat(4001) }, '/review/note'],
  [{ acceptances: [], note: '\ud800' }, '/review/note'],
])('an invalid review %# is refused at %s', async (review, pointer) => {
  const manifest = JSON.stringify({ ...JSON.parse(MINIMAL_FILES['manifest.json']), review });
  const bytes = zipFiles({ ...MINIMAL_FILES, 'manifest.json': manifest });

  await expect(openPackageBytes(await startStore(), bytes)).rejects.toEqual({
    code: 'invalidPackage',
    reason: `“manifest.json” has an unexpected value at ${pointer}.`,
  });
});

test('an invalid outcome of a snapshot is refused', async () => {
  const snapshot = {
    label: 'v1',
    createdAt: '2027-01-01T09:00:00Z',
    baselineText: '{}',
    candidateText: '{}',
    corpus: [],
    outcome: { kind: 'safe' },
  };
  const bytes = zipFiles({ ...MINIMAL_FILES, 'snapshots.json': JSON.stringify([snapshot]) });

  await expect(openPackageBytes(await startStore(), bytes)).rejects.toMatchObject({
    reason: '“snapshots.json” has an unexpected value at /0/outcome/kind.',
  });
});
