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
type Preparation = { steps: (() => unknown)[]; prepareDiff(): PreparedDiff };

function createApiPreparation(getDescriptions: () => Sides<LoadedDescription>): Preparation {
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
function compareByRole(schemas: SchemaPair, sides: Sides<LoadedSide>): SchemaComparison[] {
  const loaded = mapSides(sides, getPlainSchema);
  const isOpenApi = SIDES.some(side => isOpenApiDraft(loaded[side].status.draft ?? DEFAULT_DRAFT));
  const compareAs = (role: Role): SchemaComparison => compareSchemas({ ...schemas, role });
  return schemas.role === 'both' && isOpenApi
    ? [compareAs('incoming'), compareAs('outgoing')]
    : [compareLoadedSchemas(schemas, loaded)];
}

function createPlainPreparation(
  schemas: SchemaPair,
  getSides: () => Sides<LoadedSide>,
): Preparation {
  const getComparisons = memoize(() => compareByRole(schemas, getSides()));
  return {
    steps: [getComparisons],
    prepareDiff() {
      const [comparison, outgoingComparison] = getComparisons();
      return preparePlainDiff(comparison, schemas.role, outgoingComparison);
    },
  };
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
  const api = createApiPreparation(() => getSides() as Sides<LoadedDescription>);
  const plain = createPlainPreparation(schemas, getSides);
  const getPreparation = (): Preparation => (findDescriptions(getSides()) === null ? plain : api);
  let diff: PreparedDiff | null = null;

  function runDiffStep(stepIndex: number): number {
    if (diff !== null) {
      return stepIndex + 1;
    }
    if (stepIndex < SIDES.length) {
      const { kind } = getSide(SIDES[stepIndex]);
      return SIDES.length + (kind === 'description' ? api : plain).steps.length;
    }
    const { steps } = getPreparation();
    steps[stepIndex - SIDES.length]();
    return SIDES.length + steps.length;
  }

  return { runDiffStep, getDiff: () => (diff ??= getPreparation().prepareDiff()) };
}
