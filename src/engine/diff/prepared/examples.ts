import type {
  CounterexampleFinder,
  FinderOptions,
} from '../../counterexamples/createCounterexampleFinder';
import type { CorpusPayload } from '../../counterexamples/listAttempts';
import type { Role, SchemaSide } from '../../schema/types';
import type { RowExample } from './types';

/** Lists the sides that can accept an example, first the one with which it shows a break. */
export function listValidSides(role: Role | undefined): SchemaSide[] {
  return role === 'outgoing' ? ['candidate', 'baseline'] : ['baseline', 'candidate'];
}

/** Returns an example, without an assignment, of the first of `entryIndexes` that has one. */
export function findFirstExample(
  findCounterexample: CounterexampleFinder,
  entryIndexes: number[],
  corpus: CorpusPayload[],
  options: FinderOptions,
): RowExample | null {
  for (const entryIndex of new Set(entryIndexes)) {
    const { counterexample } = findCounterexample(entryIndex, corpus, options);
    if (counterexample !== null) {
      const { payloadText, validSide, corpusIndex } = counterexample;
      return { payloadText, validSide, corpusIndex, assignment: null };
    }
  }
  return null;
}
