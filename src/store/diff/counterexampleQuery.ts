import { readContents } from '../../database/contentRepository';
import type { Counterexample } from '../../engine/counterexamples/types';
import type { DiffRow } from '../../engine/diff/formatDiffRow';
import { splitIntoChunks } from '../../models/chunks';
import { isValidJson, type Payload } from '../../models/payload';
import type { Evidence } from '../../models/replay';
import type { SchemaPairReference } from '../../models/schema';
import type { Workspace } from '../../models/workspace';
import { createTextContent } from '../content/createContent';
import type { ThunkContext } from '../core/createThunkContext';
import { defineQuery, fetchQuery } from '../core/queries';
import { runSchemaTask } from '../core/runSchemaTask';
import { selectLoadedWorkspace } from '../workspace/workspaceQuery';
import { createPayloadPreview } from './createPayloadPreview';
import { diffQuery } from './diffQuery';
import { findClosestError } from './findClosestError';
import type { ExplainedCounterexample } from './types';

type FindCounterexampleArguments = { reference: SchemaPairReference; entryIndex: number };

/** One chunk of small payloads. Stable ones are preferred, because they need only one edit. */
function listStartingPayloads({ payloads, replay }: Workspace): Payload[] {
  const stableShas = new Set(
    replay?.results.filter(result => result.verdict === 'stable').map(result => result.payloadSha),
  );
  const parsedPayloads = payloads.filter(isValidJson);
  const stablePayloads = parsedPayloads.filter(payload => stableShas.has(payload.sha256));
  const sortedPayloads = (stablePayloads.length > 0 ? stablePayloads : parsedPayloads).sort(
    (left, right) => left.sizeBytes - right.sizeBytes,
  );
  return splitIntoChunks(sortedPayloads, payload => payload.sizeBytes)[0] ?? [];
}

/** Replays the counterexample as a stored payload would be, to get the rejecting side's error. */
async function explainCounterexample(
  context: ThunkContext,
  reference: SchemaPairReference,
  row: DiffRow,
  { payloadText, validSide }: Counterexample,
): Promise<Omit<ExplainedCounterexample, 'sourceFileName'>> {
  const { bytes, sha256 } = createTextContent(context, payloadText);
  const [inspection] = await context.engineWorker.runTask('inspectDocuments', [bytes]);
  if (inspection === null) {
    throw new Error('The payloadText of a counterexample is not valid UTF-8');
  }

  const [{ evidenceJson }] = await runSchemaTask(context, reference, 'replayPayloads', {
    payloads: [{ bytes, inspection }],
  });
  const { errors, omittedErrorCounts }: Evidence = JSON.parse(evidenceJson);
  const error = findClosestError(row, errors);
  const [{ excerpt }] = await runSchemaTask(context, reference, 'describeErrors', {
    bytes,
    errors: [error],
  });
  const errorLineNumber = excerpt.find(line => line.mark === 'error')?.lineNumber ?? 0;
  return {
    payloadText,
    sha256,
    validSide,
    error,
    errorCount: errors.length + omittedErrorCounts[error.side],
    preview: createPayloadPreview(payloadText, errorLineNumber),
  };
}

/** Null means that the search found none, not that none exists. */
export const counterexampleQuery = defineQuery(
  'counterexample',
  async (
    { reference, entryIndex }: FindCounterexampleArguments,
    { dispatch, getState, extra },
  ): Promise<ExplainedCounterexample | null> => {
    const payloads = listStartingPayloads(selectLoadedWorkspace(getState()));
    const corpus = await readContents(
      extra.database,
      payloads.map(payload => payload.sha256),
    );
    const { rows } = await fetchQuery(dispatch, diffQuery, reference);
    const counterexample = await runSchemaTask(extra, reference, 'findEntryCounterexample', {
      entryIndex,
      corpus,
    });
    if (counterexample === null) {
      return null;
    }
    const { corpusIndex } = counterexample;
    return {
      ...(await explainCounterexample(extra, reference, rows[entryIndex], counterexample)),
      sourceFileName: corpusIndex === null ? null : payloads[corpusIndex].fileName,
    };
  },
);
