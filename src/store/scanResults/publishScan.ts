import type { DiffRow } from '../../engine/diff/rows/types';
import type { ScanSummary } from '../../models/scan';
import { createFullScan } from '../../models/storedScan';
import { runWrite } from '../core/runWrite';
import type { ThunkApi } from '../core/types';
import type { Job } from '../jobs/runJob';
import { buildReplaceScan } from './buildReplaceScan';

/** `rows` are those of the diff of the scanned schemas. */
type FinishedScan = { projectId: string; summary: ScanSummary; rows: DiffRow[] };

/** Replaces the project's scan and updates its outcome, in one batch. */
export function publishScan(
  api: ThunkApi,
  job: Pick<Job, 'commit'>,
  { projectId, summary, rows }: FinishedScan,
): Promise<void> {
  return runWrite(api, async () =>
    job.commit(await buildReplaceScan(api.extra, projectId, createFullScan(summary, rows))),
  );
}
