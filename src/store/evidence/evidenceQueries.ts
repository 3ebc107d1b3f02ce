import { readContent } from '../../database/contentRepository';
import { readEvidence } from '../../database/replayResultRepository';
import type { RunAddress } from '../../database/replayRunRepository';
import type { SourceRange } from '../../engine/json/types';
import type { EvidenceError } from '../../engine/replay/types';
import type { SchemaPairReference } from '../../models/schema';
import { defineQuery } from '../core/queries';
import { runSchemaTask } from '../core/runSchemaTask';
import { runInPool } from '../jobs/runInPool';

export type { ErrorDetails } from '../../worker/evidenceTasks';

/** One result of a run. The fingerprints name the texts that were replayed, not the current ones. */
export type ResultReference = RunAddress &
  SchemaPairReference & { payloadId: string; payloadSha: string };

/** Needs no worker, so the errors appear at once even for a 5 MB payload. */
export const evidenceQuery = defineQuery('evidence', (reference: ResultReference, { extra }) =>
  readEvidence(extra.database, reference, reference.payloadId),
);

/** Returns one entry for each error of the result's evidence, in the same order. */
export const errorDetailsQuery = defineQuery(
  'errorDetails',
  async (reference: ResultReference, { extra, signal }) => {
    const { errors, address } = await readEvidence(extra.database, reference, reference.payloadId);
    const bytes = await readContent(extra.database, reference.payloadSha);
    return runInPool(
      extra,
      context => runSchemaTask(context, reference, 'describeErrors', { bytes, errors, address }),
      { signal, schemaPair: reference, documentBytes: bytes.length },
    );
  },
);

export const otherBranchesQuery = defineQuery(
  'otherBranches',
  async (
    { reference, error }: { reference: ResultReference; error: EvidenceError },
    { extra, signal },
  ) => {
    const { address } = await readEvidence(extra.database, reference, reference.payloadId);
    const bytes = await readContent(extra.database, reference.payloadSha);
    return runInPool(
      extra,
      context => runSchemaTask(context, reference, 'listOtherBranches', { bytes, error, address }),
      { signal, schemaPair: reference, documentBytes: bytes.length },
    );
  },
);

export const payloadExcerptQuery = defineQuery(
  'payloadExcerpt',
  async ({ payloadSha, range }: { payloadSha: string; range: SourceRange }, { extra }) => {
    const bytes = await readContent(extra.database, payloadSha);
    return extra.engineWorker.runTask('createPayloadExcerpt', { bytes, range });
  },
);
