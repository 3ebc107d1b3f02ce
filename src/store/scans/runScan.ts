import type { ScanEnding } from '../../formats/scan/types';
import { convertToFailure, FailureError } from '../../models/failure';
import { getOutcome } from '../../models/outcome';
import { sumVerdictCounts } from '../../models/replay';
import type { ScanCompleteness, ScanSummary } from '../../models/scan';
import type { SchemaPairReference } from '../../models/schema';
import { throwIfAborted } from '../core/throwIfAborted';
import type { ThunkApi } from '../core/types';
import { waitUntil } from '../core/waitUntil';
import { prepareDiff } from '../diff/prepareDiff';
import type { Job } from '../jobs/runJob';
import { publishScan } from '../scanResults/publishScan';
import { selectRunningScan, setRunningSummary, setScanExamples } from '../state/scanSlice';
import { createNewCauseFinder, type NewCauseFinder } from './createNewCauseFinder';
import { ensureCurrentRun } from './ensureCurrentRun';
import { ExampleWriter } from './ExampleWriter';
import { ScanCollector } from './ScanCollector';
import { type ScanSource, tallyChunks } from './tallyChunks';

export type ScanRequest = ScanSource & { projectId: string };

type PreparedScan = {
  schemaPair: SchemaPairReference;
  collector: ScanCollector;
  exampleWriter: ExampleWriter;
  findNewCauses: NewCauseFinder;
};

const UPDATE_INTERVAL_MS = 250;

/** Aborted by Stop, and when the scan ends in any other way, such as by its project's deletion. */
function createStopSignal(api: ThunkApi): AbortSignal {
  const controller = new AbortController();
  waitUntil(api, state => selectRunningScan(state)?.isStopping ?? true).then(() =>
    controller.abort(),
  );
  return controller.signal;
}

function convertEnding(ending: ScanEnding, fileName: string): ScanCompleteness {
  return ending.kind === 'complete'
    ? { status: 'complete' }
    : { status: 'failed', failure: { code: 'invalidFile', fileName, reason: ending.reason } };
}

/** Never rejects: whatever ends the reading early leaves the chunks before it counted. */
async function countRecords(
  api: ThunkApi,
  source: ScanSource,
  { schemaPair, collector, exampleWriter, findNewCauses }: PreparedScan,
): Promise<ScanCompleteness> {
  const { causeList } = collector;
  const signal = createStopSignal(api);
  let nextUpdateTime = 0;
  try {
    const chunks = tallyChunks(api.extra, source, { schemaPair, causeList, signal });
    for await (const { chunk, tally } of chunks) {
      const newKeys = await findNewCauses(causeList.listUnknownCauses(tally));
      await exampleWriter.appendExamples(collector.addTally(tally, chunk.readBytes, newKeys));
      if (chunk.ending !== null) {
        return convertEnding(chunk.ending, source.file.name);
      }
      throwIfAborted(signal);
      if (Date.now() >= nextUpdateTime) {
        nextUpdateTime = Date.now() + UPDATE_INTERVAL_MS;
        const timestamp = api.extra.clock.getIsoTimestamp();
        api.dispatch(setRunningSummary(collector.createSummary({ status: 'running' }, timestamp)));
      }
    }
    throw new Error(`The last chunk of ${source.file.name} has no ending`);
  } catch (error) {
    return signal.aborted
      ? { status: 'stopped' }
      : { status: 'failed', failure: convertToFailure(error) };
  }
}

/** A partial result without a payload must not replace the stored one. */
function assertHasResult({ completeness, counts }: ScanSummary): void {
  if (completeness.status !== 'complete' && sumVerdictCounts(counts) === 0) {
    throw new FailureError(
      completeness.status === 'failed' ? completeness.failure : { code: 'cancelled' },
    );
  }
}

/** Scans against the schemas of the corpus's run, so that an outcome is a run and its scan. */
export async function runScan(api: ThunkApi, job: Job, request: ScanRequest): Promise<ScanSummary> {
  const { clock, database, idGenerator } = api.extra;
  const { projectId, file } = request;
  const startedAt = clock.getIsoTimestamp();
  const run = await ensureCurrentRun(api, projectId, job);
  const outcome = getOutcome(run);
  if (outcome.kind === 'not_checked') {
    const reason = `${outcome.headline}, so a scan could not show a regression.`;
    throw new FailureError({ code: 'invalidInput', reason });
  }
  const { baselineSha, candidateSha, schemaOptions } = run;
  const schemaPair = { baselineSha, candidateSha, schemaOptions };
  const { rows } = await prepareDiff(api.extra, schemaPair, job);
  const findNewCauses = await createNewCauseFinder(database, { projectId, runId: run.id });
  job.throwIfCancelled();

  const collector = new ScanCollector({
    ...schemaPair,
    id: idGenerator.generateId(),
    fileName: file.name,
    sizeBytes: file.sizeBytes,
    startedAt,
  });
  const exampleWriter = new ExampleWriter(api.extra);
  try {
    const scan = { schemaPair, collector, exampleWriter, findNewCauses };
    const completeness = await countRecords(api, request, scan);
    const summary = collector.createSummary(completeness, clock.getIsoTimestamp());
    assertHasResult(summary);
    await publishScan(api, job, { projectId, summary, rows });
    const examples = exampleWriter.takeExamples(collector.causeList.listExamplePositions());
    api.dispatch(setScanExamples({ projectId, examples }));
    return summary;
  } finally {
    await exampleWriter.deleteFile();
  }
}
