import { readContents } from '../../database/contentRepository';
import type { DiffRow } from '../../engine/diff/rows/types';
import { getLargestSize } from '../../models/payload';
import type { Evidence } from '../../models/replay';
import type { SchemaPairReference } from '../../models/schema';
import { createTextContent } from '../content/createContent';
import type { ThunkContext } from '../core/createThunkContext';
import { defineQuery, fetchQuery } from '../core/queries';
import { runSchemaTask } from '../core/runSchemaTask';
import { runInPool } from '../jobs/runInPool';
import { selectLoadedWorkspace } from '../workspace/workspaceQuery';
import { createPayloadPreview } from './createPayloadPreview';
import { diffQuery } from './diffQuery';
import { findClosestError } from './findClosestError';
import { listStartingPayloads } from './listStartingPayloads';
import type { ExplainedCounterexample, RowArguments } from './types';

type FoundExample = Pick<ExplainedCounterexample, 'payloadText' | 'validSide' | 'assignment'>;

/** Replays the counterexample as a stored payload would be, to get the rejecting side's error. */
async function explainCounterexample(
  context: ThunkContext,
  reference: SchemaPairReference,
  row: DiffRow,
  { payloadText, validSide, assignment }: FoundExample,
): Promise<Omit<ExplainedCounterexample, 'sourceFileName'>> {
  const { bytes, sha256 } = createTextContent(context, payloadText);
  const [inspection] = await context.engineWorker.runTask('inspectDocuments', [bytes]);
  if (inspection === null) {
    throw new Error('The payloadText of a counterexample is not valid UTF-8');
  }

  const [{ evidenceJson, route }] = await runSchemaTask(context, reference, 'replayPayloads', {
    payloads: [{ bytes, inspection, assignment: assignment ?? undefined }],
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
    assignment,
    route,
    error,
    errorCount: errors.length + omittedErrorCounts[error.side],
    preview: createPayloadPreview(payloadText, errorLineNumber),
  };
}

/** Null means that the search found none, not that none exists. */
export const counterexampleQuery = defineQuery(
  'counterexample',
  async (
    { reference, rowIndex }: RowArguments,
    { dispatch, getState, extra, signal },
  ): Promise<ExplainedCounterexample | null> => {
    const diff = await fetchQuery(dispatch, diffQuery, reference);
    const payloads = listStartingPayloads(selectLoadedWorkspace(getState()), diff, rowIndex);
    const contents = await readContents(
      extra.database,
      payloads.map(payload => payload.sha256),
    );
    // Stepping through changes must not queue a search for each one that was passed.
    if (signal.aborted) {
      return null;
    }
    const corpus = payloads.map(({ exchange, assignment }, index) => ({
      bytes: contents[index],
      exchange,
      assignment,
    }));

    async function findExample(context: ThunkContext): Promise<ExplainedCounterexample | null> {
      const example = await runSchemaTask(context, reference, 'findRowExample', {
        rowIndex,
        corpus,
      });
      if (example === null) {
        return null;
      }
      const { corpusIndex } = example;
      return {
        ...(await explainCounterexample(context, reference, diff.rows[rowIndex], example)),
        sourceFileName: corpusIndex === null ? null : payloads[corpusIndex].fileName,
      };
    }

    const documentBytes = getLargestSize(payloads);
    return runInPool(extra, findExample, {
      signal,
      schemaPair: reference,
      needsDiff: true,
      documentBytes,
    });
  },
);
