import {
  adaptCaptureOptions,
  DEFAULT_CAPTURE_OPTIONS,
} from '../../src/formats/capture/defaultCaptureOptions';
import { formatOutcomeSentence, getOutcomeLabel } from '../../src/models/outcome';
import { createActionThunk } from '../../src/store/core/createAppThunk';
import { runJob } from '../../src/store/jobs/runJob';
import { publishScan } from '../../src/store/scanResults/publishScan';
import { startScan } from '../../src/store/scans/startScan';
import { updateSchemaOptions } from '../../src/store/schemas/updateSchemaOptions';
import { readDiffRows } from './acceptanceSteps';
import { AMOUNT_BASELINE, AMOUNT_CANDIDATE } from './orderFixtures';
import { getWorkspace, startStoreWithProject } from './startStore';

/** Scans `content` in the app's project. A `name` that ends in `.har` scans requests and responses. */
export function scanText({ store, services, projectId }, content, name = 'orders.jsonl') {
  const file = services.fileService.copyFile({ name, content });
  const options = adaptCaptureOptions(DEFAULT_CAPTURE_OPTIONS, name.endsWith('.har'));
  return store.dispatch(startScan({ projectId, file, options, assignment: null })).unwrap();
}

/** A project with `lines` scanned. Its candidate requires a positive `amount`, unless `seed` has another. */
export async function startScannedApp(lines, { role = 'incoming', fileName, ...seed } = {}) {
  const schemas = { baseline: AMOUNT_BASELINE, candidate: AMOUNT_CANDIDATE };
  const app = await startStoreWithProject({ ...schemas, ...seed });
  await app.store.dispatch(updateSchemaOptions({ projectId: app.projectId, role })).unwrap();
  await scanText(app, lines, fileName);
  return app;
}

const republishScan = createActionThunk('test/republishScan', (scan, api) =>
  runJob(api, { kind: 'scan', projectId: scan.projectId }, job => publishScan(api, job, scan)),
);

/** Stores the open project's scan again, with `members` replaced in its summary. */
export async function editStoredScan({ store, projectId, diffRows }, members) {
  const summary = { ...getWorkspace(store).scan.summary, ...members };
  const rows = diffRows ?? (await readDiffRows(store));
  await store.dispatch(republishScan({ projectId, summary, rows })).unwrap();
}

/** The label and the sentence of the open project's outcome. */
export function describeOutcome({ store }) {
  const { outcome } = getWorkspace(store).project;
  return `${getOutcomeLabel(outcome)}: ${formatOutcomeSentence(outcome)}`;
}
