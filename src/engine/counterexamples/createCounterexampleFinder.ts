import type { SchemaComparison } from '../diff/compareSchemas';
import { createImpactAnalyzer } from '../impact/createImpactAnalyzer';
import { inspectPayload } from '../json/parsing/inspectPayload';
import type { JsonValue } from '../json/types';
import { stringifyJson } from '../json/values/stringifyJson';
import { MAX_DOCUMENT_BYTES } from '../limits';
import { createRootConstraint } from '../schema/comparison/conjunctions';
import { getOtherSide, mapSides } from '../schema/comparison/sides';
import { getUtf8Length } from '../text/textLength';
import { findTargets, type ViolationTarget } from './findTargets';
import { BudgetExceededError, Search } from './instances/Search';
import { visitInstances } from './instances/visitInstances';
import { countGoalLevels, listAttempts, type Attempt, type CorpusPayload } from './listAttempts';
import type { Counterexample } from './types';

const MAX_STEPS_PER_ATTEMPT = 16_000;
const MAX_STEPS_PER_ENTRY = 48_000;
const STEPS_PER_CONFIRMED_LEVEL = 25;

type FinderResult = { counterexample: Counterexample | null; stepCount: number };

/** A null counterexample means that none was found, not that none exists. */
export type CounterexampleFinder = (entryIndex: number, corpus: CorpusPayload[]) => FinderResult;

/** Returns null when the text breaks a limit of payloads. */
function formatPayload(instance: JsonValue): string | null {
  const isWithinLimit = (text: string): boolean => getUtf8Length(text) <= MAX_DOCUMENT_BYTES;
  const indentedText = stringifyJson(instance, 2) + '\n';
  const text = isWithinLimit(indentedText) ? indentedText : stringifyJson(instance);
  return isWithinLimit(text) && inspectPayload(text).parseError === null ? text : null;
}

export function createCounterexampleFinder(comparison: SchemaComparison): CounterexampleFinder {
  const { diff, graph } = comparison;
  if (graph === null || diff.failClosedSides.length > 0) {
    return () => ({ counterexample: null, stepCount: 0 });
  }
  const analyzeImpact = createImpactAnalyzer(comparison);

  const roots = mapSides(graph.schemas, createRootConstraint);
  const validators = mapSides(roots, root => root.evaluator.validator);
  const targetsByEntry = diff.entries.map((): ViolationTarget[] => []);
  findTargets(graph.pairs[0]).forEach((targets, change) => {
    targets.forEach(target => targetsByEntry[graph.entryIndexes.get(change) ?? -1]?.push(target));
  });

  function runAttempt(
    search: Search,
    { goal, validSide }: Attempt,
    entryIndex: number,
  ): string | null {
    let payloadText: string | null = null;
    try {
      visitInstances(search, goal, instance => {
        search.spendSteps(STEPS_PER_CONFIRMED_LEVEL * countGoalLevels(goal));
        const isConfirmed =
          validators[validSide].checkInstance(instance) === 'valid' &&
          validators[getOtherSide(validSide)].checkInstance(instance) === 'invalid' &&
          analyzeImpact(instance).includes(entryIndex);
        // Later values are larger, so a value that breaks a limit ends the attempt too.
        payloadText = isConfirmed ? formatPayload(instance) : null;
        return isConfirmed;
      });
    } catch (error) {
      // A RangeError is a stack overflow, which a very long route can cause.
      if (!(error instanceof BudgetExceededError || error instanceof RangeError)) {
        throw error;
      }
    }
    return payloadText;
  }

  return (entryIndex, corpus) => {
    const { pointer, keyword, direction } = diff.entries[entryIndex];
    const attempts = listAttempts(roots, targetsByEntry[entryIndex], corpus).filter(
      ({ validSide }) => direction !== (validSide === 'baseline' ? 'loosen' : 'tighten'),
    );
    let stepCount = 0;
    for (const attempt of attempts) {
      const { validSide, payload } = attempt;
      // An attempt from a payload gets less, so that it leaves steps for those without one.
      const maxStepCount = MAX_STEPS_PER_ATTEMPT / (payload === null ? 1 : 2);
      const search = new Search(maxStepCount);
      search.recordContainerSize(payload?.textLength ?? 0);
      const payloadText = runAttempt(search, attempt, entryIndex);
      stepCount += search.stepCount;
      if (payloadText !== null) {
        const corpusIndex = payload?.index ?? null;
        const counterexample = {
          pointer,
          keyword,
          entryIndex,
          payloadText,
          validSide,
          corpusIndex,
        };
        return { counterexample, stepCount };
      }
      if (stepCount >= MAX_STEPS_PER_ENTRY) {
        break;
      }
    }
    return { counterexample: null, stepCount };
  };
}
