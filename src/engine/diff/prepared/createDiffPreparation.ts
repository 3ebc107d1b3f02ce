import { compareOperations } from '../../api/diff/compareOperations';
import { MESSAGE_KINDS, type LoadedDescription } from '../../api/loadDescription';
import { findDescriptions, getPlainSchema, type LoadedSide } from '../../api/loadSide';
import { memoize } from '../../memoize';
import { mapSides, SIDES, type Sides } from '../../schema/comparison/sides';
import { DEFAULT_DRAFT, isOpenApiDraft } from '../../schema/document/drafts';
import type { Role, SchemaPair, SchemaSide } from '../../schema/types';
import type { SchemaComparison } from '../compareRoots';
import { compareLoadedSchemas, compareSchemas } from '../compareSchemas';
import {
  compareComponents,
  compareSites,
  COMPONENT_CLASSES,
  MESSAGE_CLASSES,
} from './compareSites';
import { findUnusedComponents } from './findUnusedComponents';
import { prepareApiDiff } from './prepareApiDiff';
import { preparePlainDiff } from './preparePlainDiff';
import type { PreparedDiff } from './types';

export type DiffPreparation = {
  /** Does one part of the work of `getDiff` in advance, and returns the number of parts. */
  runDiffStep(stepIndex: number): number;
  getDiff(): PreparedDiff;
};

/** Each step keeps its result, and runs the earlier steps that it needs. */
type ApiPreparation = { steps: (() => unknown)[]; prepareDiff(): PreparedDiff };

function createApiPreparation(getDescriptions: () => Sides<LoadedDescription>): ApiPreparation {
  const loadingSteps = SIDES.flatMap(side =>
    MESSAGE_KINDS.map(messageKind => () => getDescriptions()[side].getSchemas(messageKind)),
  );
  const getOperations = memoize(() =>
    compareOperations(
      mapSides(getDescriptions(), loaded => loaded.description),
      (operation, side) => getDescriptions()[side].listFaults(operation),
    ),
  );
  const getUnusedComponents = memoize(() => findUnusedComponents(getDescriptions()));
  const comparingSteps = [
    ...MESSAGE_CLASSES.map(messageClass =>
      memoize(() => compareSites(getDescriptions(), getOperations(), messageClass)),
    ),
    ...COMPONENT_CLASSES.map(messageClass =>
      memoize(() =>
        compareComponents(getDescriptions(), getUnusedComponents().comparable, messageClass),
      ),
    ),
  ];
  return {
    steps: [...loadingSteps, getOperations, getUnusedComponents, ...comparingSteps],
    prepareDiff: () =>
      prepareApiDiff(
        getDescriptions(),
        getOperations(),
        getUnusedComponents(),
        comparingSteps.flatMap(getGroup => getGroup() ?? []),
      ),
  };
}

/** In OpenAPI's dialects `readOnly` and `writeOnly` follow the role, so each role has its own load. */
function prepareSchemaDiff(schemas: SchemaPair, sides: Sides<LoadedSide>): PreparedDiff {
  const loaded = mapSides(sides, getPlainSchema);
  const isOpenApi = SIDES.some(side => isOpenApiDraft(loaded[side].status.draft ?? DEFAULT_DRAFT));
  if (schemas.role === 'both' && isOpenApi) {
    const compareAs = (role: Role): SchemaComparison => compareSchemas({ ...schemas, role });
    return preparePlainDiff(compareAs('incoming'), 'both', compareAs('outgoing'));
  }
  return preparePlainDiff(compareLoadedSchemas(schemas, loaded), schemas.role);
}

/** `getSide` must keep its results. */
export function createDiffPreparation(
  schemas: SchemaPair,
  getSide: (side: SchemaSide) => LoadedSide,
): DiffPreparation {
  const getSides = (): Sides<LoadedSide> => ({
    baseline: getSide('baseline'),
    candidate: getSide('candidate'),
  });
  const isApi = (): boolean => findDescriptions(getSides()) !== null;
  const api = createApiPreparation(() => getSides() as Sides<LoadedDescription>);
  let diff: PreparedDiff | null = null;

  function runDiffStep(stepIndex: number): number {
    if (diff !== null) {
      return stepIndex + 1;
    }
    if (stepIndex < SIDES.length) {
      const { kind } = getSide(SIDES[stepIndex]);
      return SIDES.length + (kind === 'description' ? api.steps.length : 0);
    }
    if (isApi()) {
      api.steps[stepIndex - SIDES.length]();
    }
    return SIDES.length + api.steps.length;
  }

  return {
    runDiffStep,
    getDiff: () => (diff ??= isApi() ? api.prepareDiff() : prepareSchemaDiff(schemas, getSides())),
  };
}
