import type { Database } from '../../database/createDatabase';
import { readScan } from '../../database/scanRepository';
import { FailureError } from '../../models/failure';
import { formatCount } from '../../models/formatCount';
import { getOutcome } from '../../models/outcome';
import { hasParsedPayloads, type ScanCompleteness, type ScanSummary } from '../../models/scan';
import type { SchemaPairReference } from '../../models/schema';
import { countSkippedItems } from '../../models/skippedItems';
import type { ThunkApi } from '../core/types';
import { prepareDiff } from '../diff/prepareDiff';
import type { Job } from '../jobs/runJob';
import { publishScan } from '../scanResults/publishScan';
import { selectRunningScan, setRunningSummary, setScanExamples } from '../state/scanSlice';
import { consumeChunks } from './consumeChunks';
import { createNewCauseFinder, type NewCauseFinder } from './createNewCauseFinder';
import { ensureCurrentRun } from './ensureCurrentRun';
import { ExampleWriter } from './ExampleWriter';
import { ScanCollector } from './ScanCollector';
import { type ScanSource, type TalliedChunk, tallyChunks } from './tallyChunks';

export type ScanRequest = ScanSource & { projectId: string };

type PreparedScan = {
  schemaPair: SchemaPairReference;
  collector: ScanCollector;
  exampleWriter: ExampleWriter;
  findNewCauses: NewCauseFinder;
};

function countRecords(
  api: ThunkApi,
  source: ScanSource,
  { schemaPair, collector, exampleWriter, findNewCauses }: PreparedScan,
): Promise<ScanCompleteness> {
  const { causeList } = collector;
  return consumeChunks(api, {
    fileName: source.file.name,
    isStopping: state => selectRunningScan(state)?.isStopping ?? true,
    mapChunks: signal => tallyChunks(api.extra, source, { schemaPair, causeList, signal }),
    async addOutput({ chunk, tally }: TalliedChunk) {
      const newKeys = await findNewCauses(causeList.listUnknownCauses(tally));
      await exampleWriter.appendExamples(collector.addTally(tally, chunk.readBytes, newKeys));
    },
    reportProgress() {
      const timestamp = api.extra.clock.getIsoTimestamp();
      api.dispatch(setRunningSummary(collector.createSummary({ status: 'running' }, timestamp)));
    },
  });
}

/** A scan that checked no payload is stored only when it is complete and replaces no other. */
async function assertIsStorable(
  database: Database,
  projectId: string,
  summary: ScanSummary,
): Promise<void> {
  if (hasParsedPayloads(summary)) {
    return;
  }
  const { completeness, counts, fileName, skipGroups } = summary;
  if (completeness.status !== 'complete') {
    throw new FailureError(
      completeness.status === 'failed' ? completeness.failure : { code: 'cancelled' },
    );
  }
  if ((await readScan(database, projectId)) !== null) {
    const causes = `${formatCount(countSkippedItems(skipGroups))} skipped, ${formatCount(counts.parseError)} not parsed`;
    const reason = `It gave no payload to check (${causes}), so the earlier scan is kept.`;
    throw new FailureError({ code: 'invalidFile', fileName, reason });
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
    await assertIsStorable(database, projectId, summary);
    await publishScan(api, job, { projectId, summary, rows });
    const examples = exampleWriter.takeExamples(collector.causeList.listExamplePositions());
    api.dispatch(setScanExamples({ projectId, examples }));
    return summary;
  } finally {
    await exampleWriter.deleteFile();
  }
}
