import { getOtherSide } from '../../engine/schema/comparison/sides';
import type { SchemaSide } from '../../engine/schema/types';
import type { LocalFile } from '../../services/FileService';
import { createActionThunk, rethrowFailure } from '../core/createAppThunk';
import type { ThunkApi } from '../core/types';
import { runJob } from '../jobs/runJob';
import { readSchemaFiles } from '../schemaImport/readSchemaFiles';
import {
  createSchemaOrigin,
  hasSelection,
  listComponentNames,
  preselectRoots,
} from '../schemaImport/rootSelection';
import {
  type ComparedSide,
  type ComparisonState,
  selectComparison,
  setComparedSide,
  type SideContent,
} from '../state/comparisonSlice';
import type { PendingImport, RootChoice } from '../state/schemaImportTypes';

async function createContent(
  { extra }: ThunkApi,
  text: string,
  unusedNames: string[],
): Promise<SideContent> {
  const summary = await extra.engineWorker.runTask('summarizeImportedSchema', { text });
  return { status: 'ready', text, summary, unusedNames };
}

async function buildContent(api: ThunkApi, rootChoice: RootChoice): Promise<SideContent> {
  const { pendingImport, selectedNames: names } = rootChoice;
  if (!hasSelection(rootChoice)) {
    return { status: 'needsChoice' };
  }
  const { importId } = pendingImport;
  const schema = await api.extra.engineWorker.runTask('buildSchemaImport', { importId, names });
  if (!schema.ok) {
    return { status: 'failed', failure: schema };
  }
  return 'text' in schema
    ? createContent(api, schema.text, schema.unusedNames)
    : { status: 'wholeApi', description: schema.description };
}

async function buildSide(
  api: ThunkApi,
  rootChoice: RootChoice,
  hasConfirmedRoots: boolean,
): Promise<ComparedSide> {
  const { pendingImport, selectedNames } = rootChoice;
  return {
    origin: createSchemaOrigin(pendingImport, selectedNames),
    rootChoice,
    hasConfirmedRoots,
    content: await buildContent(api, rootChoice),
  };
}

/** Selects the roots of `earlierSide` in `pendingImport`, or else the likeliest root. */
function buildMatchingSide(
  api: ThunkApi,
  pendingImport: PendingImport,
  earlierSide: ComparedSide | null,
): Promise<ComparedSide> {
  const rootChoice = preselectRoots(pendingImport, earlierSide?.origin ?? null);
  const hasConfirmedRoots =
    earlierSide?.hasConfirmedRoots === true &&
    rootChoice.missingNames.length < earlierSide.origin.rootNames.length;
  return buildSide(api, rootChoice, hasConfirmedRoots);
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

/** The other side if it has roots, or else this side if it had roots. */
function findEarlierSide(sides: ComparisonState['sides'], side: SchemaSide): ComparedSide | null {
  return (
    [sides[getOtherSide(side)], sides[side]].find(value => value?.origin.rootNames.length) ?? null
  );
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
        hasConfirmedRoots: false,
        content: await createContent(api, outcome.text, []),
      }));
    }
    return replaceSide(api, side, () =>
      buildMatchingSide(api, outcome, findEarlierSide(sides, side)),
    );
  },
);

/** A whole API cannot be compared with one component, so a description follows that choice too. */
function followsChoice(otherSide: ComparedSide, chosenSide: ComparedSide): boolean {
  const isWholeApi = ({ content }: ComparedSide): boolean => content.status === 'wholeApi';
  const hasComponents =
    otherSide.rootChoice !== null &&
    listComponentNames(otherSide.rootChoice.pendingImport).length > 0;
  return (
    !otherSide.hasConfirmedRoots ||
    (hasComponents && isWholeApi(otherSide) !== isWholeApi(chosenSide))
  );
}

/** The other side takes the same roots, while its own are only preselected. */
export const chooseSideRoots = createActionThunk(
  'comparison/chooseSideRoots',
  async ({ side, rootChoice }: { side: SchemaSide; rootChoice: RootChoice }, api) => {
    const chosenSide = await replaceSide(api, side, () =>
      buildSide(api, { ...rootChoice, missingNames: [] }, true),
    );
    const otherSide = selectComparison(api.getState()).sides[getOtherSide(side)];
    if (otherSide?.rootChoice && followsChoice(otherSide, chosenSide)) {
      const { pendingImport } = otherSide.rootChoice;
      await replaceSide(api, getOtherSide(side), () =>
        buildMatchingSide(api, pendingImport, chosenSide),
      );
    }
    return chosenSide;
  },
);
