import type { SchemaSide } from '../../engine/schema/types';
import type { SchemaOrigin } from '../../models/schema';
import type { LocalFile } from '../../services/FileService';
import { createActionThunk, rethrowFailure } from '../core/createAppThunk';
import type { ThunkApi } from '../core/types';
import { runJob } from '../jobs/runJob';
import { readSchemaFiles } from '../schemaImport/readSchemaFiles';
import { createSchemaOrigin, preselectRoots } from '../schemaImport/rootSelection';
import {
  type ComparedSide,
  type ComparisonState,
  selectComparison,
  setComparedSide,
  type SideContent,
} from '../state/comparisonSlice';
import type { PendingImport, RootChoice } from '../state/schemaImportTypes';

async function createContent({ extra }: ThunkApi, text: string): Promise<SideContent> {
  const summary = await extra.engineWorker.runTask('summarizeImportedSchema', { text });
  return { status: 'ready', text, summary };
}

async function buildContent(api: ThunkApi, rootChoice: RootChoice): Promise<SideContent> {
  const { pendingImport, selectedNames: names } = rootChoice;
  if (names.length === 0) {
    return { status: 'needsChoice' };
  }
  const { importId } = pendingImport;
  const schema = await api.extra.engineWorker.runTask('buildSchemaImport', { importId, names });
  return schema.ok ? createContent(api, schema.text) : { status: 'failed', failure: schema };
}

async function buildSide(api: ThunkApi, rootChoice: RootChoice): Promise<ComparedSide> {
  const { pendingImport, selectedNames } = rootChoice;
  return {
    origin: createSchemaOrigin(pendingImport, selectedNames),
    rootChoice,
    content: await buildContent(api, rootChoice),
  };
}

/** A failure or Cancel leaves the side as it was. */
async function replaceSide(
  api: ThunkApi,
  side: SchemaSide,
  createSide: () => Promise<ComparedSide>,
): Promise<ComparedSide> {
  const value = await runJob(api, { kind: 'readFiles', projectId: null }, createSide);
  api.dispatch(setComparedSide({ side, value }));
  return value;
}

/** The other side's roots, or else those that this side had. */
function findEarlierOrigin(sides: ComparisonState['sides'], side: SchemaSide): SchemaOrigin | null {
  const otherSide = sides[side === 'baseline' ? 'candidate' : 'baseline'];
  return [otherSide, sides[side]].find(value => value?.origin.rootNames.length)?.origin ?? null;
}

type ChooseSideFilesArguments = {
  side: SchemaSide;
  /** Without them, the user picks files. */
  files?: LocalFile[];
  /** The import that the files are added to. */
  baseImport?: PendingImport;
};

/** Reads one side, and selects the roots that were chosen before. */
export const chooseSideFiles = createActionThunk(
  'comparison/chooseSideFiles',
  async ({ side, files, baseImport }: ChooseSideFilesArguments, api) => {
    const { sides } = selectComparison(api.getState());
    const importIds = Object.values(sides).flatMap(
      value => value?.rootChoice?.pendingImport.importId ?? [],
    );
    await api.extra.engineWorker.runTask('retainSchemaImports', { importIds });
    const outcome = await api
      .dispatch(readSchemaFiles({ projectId: null, files, baseImport }))
      .unwrap()
      .catch(rethrowFailure);
    if (outcome.kind === 'document') {
      return replaceSide(api, side, async () => ({
        origin: { fileName: outcome.fileName, rootNames: [] },
        rootChoice: null,
        content: await createContent(api, outcome.text),
      }));
    }
    const rootChoice = preselectRoots(outcome, findEarlierOrigin(sides, side));
    return replaceSide(api, side, () => buildSide(api, rootChoice));
  },
);

export const chooseSideRoots = createActionThunk(
  'comparison/chooseSideRoots',
  ({ side, rootChoice }: { side: SchemaSide; rootChoice: RootChoice }, api) =>
    replaceSide(api, side, () => buildSide(api, { ...rootChoice, missingNames: [] })),
);
