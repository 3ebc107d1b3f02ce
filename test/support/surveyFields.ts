import { addPayloadsToSurvey } from '../../src/engine/fields/addPayloadsToSurvey';
import { createBodyRoot } from '../../src/engine/fields/fieldLayout';
import { listFieldEntries } from '../../src/engine/fields/listFieldEntries';
import { createReplayer } from '../../src/engine/replay/createReplayer';

export function createRoot(baseline: object, candidate = baseline) {
  const replayer = createReplayer({
    baselineText: JSON.stringify(baseline),
    candidateText: JSON.stringify(candidate),
    profile: 'full',
  });
  return createBodyRoot(replayer, { addresses: [{}], mapPaths: [] });
}

/** Each chunk gets a new root and a copy of the survey, as in the worker. */
export function surveyFields(schema: object, ...chunks: unknown[][]) {
  const survey = chunks.reduce(
    (survey, chunk) =>
      JSON.parse(JSON.stringify(addPayloadsToSurvey(survey, createRoot(schema), chunk))),
    [],
  );
  return listFieldEntries(createRoot(schema), survey);
}
