import type { SchemaComparison } from '../diff/compareRoots';
import { createImpactAnalyzer } from '../impact/createImpactAnalyzer';
import type { JsonValue } from '../json/types';
import { createRootConstraint } from '../schema/comparison/conjunctions';
import { getOtherSide, mapSides, SIDES } from '../schema/comparison/sides';
import type { Validity } from '../schema/evaluation/runPasses';
import type { SchemaSide } from '../schema/types';
import { createTargetLister, type RouteStarts } from './createTargetLister';
import { formatPayload } from './formatPayload';
import { Search } from './instances/Search';
import { searchInstances } from './instances/searchInstances';
import { countGoalLevels, listAttempts, type Attempt, type CorpusPayload } from './listAttempts';
import type { Counterexample } from './types';

const MAX_STEPS_PER_ENTRY = 48_000;
const MIN_ATTEMPT_COUNT = 3;
const STEPS_PER_CONFIRMED_LEVEL = 25;

type FinderResult = { counterexample: Counterexample | null; stepCount: number };

export type FinderOptions = {
  /** In order of preference. By default the baseline is first, as a regression is more useful. */
  validSides?: readonly SchemaSide[];
  /** The pairs of which the nearest describes the example. By default they are the roots. */
  starts?: RouteStarts;
  maxStepCount?: number;
};

/** A null counterexample means that none was found, not that none exists. */
export type CounterexampleFinder = (
  entryIndex: number,
  corpus: CorpusPayload[],
  options?: FinderOptions,
) => FinderResult;

export function createCounterexampleFinder(comparison: SchemaComparison): CounterexampleFinder {
  const { diff, graph } = comparison;
  if (graph === null || diff.failClosedSides.length > 0) {
    return () => ({ counterexample: null, stepCount: 0 });
  }
  const analyzeImpact = createImpactAnalyzer(comparison);
  const listTargets = createTargetLister(graph);
  const roots = mapSides(graph.schemas, createRootConstraint);

  function runAttempt(
    search: Search,
    { goal, rootPair }: Attempt,
    entryIndex: number,
    validSide: SchemaSide,
  ): string | null {
    const checkInstance = (instance: JsonValue, side: SchemaSide): Validity =>
      roots[side].evaluator.validator.checkInstance(instance, rootPair.nodes[side]);
    let payloadText: string | null = null;
    searchInstances(search, goal, instance => {
      search.spendSteps(STEPS_PER_CONFIRMED_LEVEL * countGoalLevels(goal));
      const isConfirmed =
        checkInstance(instance, validSide) === 'valid' &&
        checkInstance(instance, getOtherSide(validSide)) === 'invalid' &&
        analyzeImpact(instance, rootPair).includes(entryIndex);
      // Later values are larger, so a value that breaks a limit ends the attempt too.
      payloadText = isConfirmed ? formatPayload(instance) : null;
      return isConfirmed;
    });
    return payloadText;
  }

  return (entryIndex, corpus, options = {}) => {
    const {
      validSides = SIDES,
      starts = graph.rootPairs,
      maxStepCount = MAX_STEPS_PER_ENTRY,
    } = options;
    const { pointer, keyword, direction } = diff.entries[entryIndex];
    const possibleSides = validSides.filter(
      side => direction !== (side === 'baseline' ? 'loosen' : 'tighten'),
    );
    let stepCount = 0;
    for (const validSide of possibleSides) {
      const targets = listTargets(entryIndex, getOtherSide(validSide), starts);
      for (const attempt of listAttempts(roots, targets, corpus)) {
        const { payload } = attempt;
        // An attempt from a payload gets less, so that it leaves steps for those without one.
        const search = new Search(maxStepCount / MIN_ATTEMPT_COUNT / (payload === null ? 1 : 2));
        search.recordContainerSize(payload?.textLength ?? 0);
        const payloadText = runAttempt(search, attempt, entryIndex, validSide);
        stepCount += search.stepCount;
        if (payloadText !== null) {
          const corpusIndex = payload?.index ?? null;
          return {
            counterexample: { pointer, keyword, entryIndex, payloadText, validSide, corpusIndex },
            stepCount,
          };
        }
        if (stepCount >= maxStepCount) {
          return { counterexample: null, stepCount };
        }
      }
    }
    return { counterexample: null, stepCount };
  };
}
