import { getOrInsert } from '../../collections';
import { getCanonicalKey } from '../../json/values/getCanonicalKey';
import { mapSides, type Sides } from '../../schema/comparison/sides';
import type { BranchMatch, PairBuilder } from '../../schema/comparison/types';
import { getNodePointer, type SchemaNode } from '../../schema/document/SchemaNode';
import { describeSchemas, findPropertyValues } from '../../schema/query/describeSchemas';
import { listNames } from '../../schema/query/keywordValues';
import type { SchemaSide } from '../../schema/types';
import { listFeatures } from './createFingerprinter';

const FINGERPRINT_DEPTH = 8;
/** Scoring is quadratic. With more combinations than this, the remaining branches pair in order. */
const MAX_SCORED_PAIR_COUNT = 2500;

/** A branch with a null key takes no part in the round. */
type KeyFunction = (node: SchemaNode, side: SchemaSide) => string | number | null;

function measureSimilarity(left: Set<string>, right: Set<string>): number {
  const sharedCount = Array.from(left).filter(feature => right.has(feature)).length;
  return (sharedCount + 1) / (left.size + right.size - sharedCount + 1);
}

function createKeyFunctions({ views, branchContext }: PairBuilder): KeyFunction[] {
  const getDefinitionPointer: KeyFunction = (node, side) => {
    const target = views[side].schema.resolveAlias(node);
    return target === node ? null : getNodePointer(target);
  };
  const getText: KeyFunction = (node, side) =>
    getCanonicalKey(views[side].schema.resolveAlias(node).schema);
  const getFingerprint: KeyFunction = (node, side) =>
    branchContext.getFingerprint(side, node, FINGERPRINT_DEPTH);
  const getDiscriminatorValues: KeyFunction = (node, side) => {
    const { document } = views[side].schema;
    const branch = describeSchemas(document, [node]);
    const constants = listNames(branch.conjuncts, 'properties').flatMap(name => {
      const values = findPropertyValues(document, branch, name);
      return values?.length === 1 ? [getCanonicalKey([name, values[0]])] : [];
    });
    return constants.length === 0 ? null : constants.sort().join();
  };
  return [getDefinitionPointer, getText, getFingerprint, getDiscriminatorValues];
}

/**
 * Pairs the branches that correspond, by the most specific key first. Any pairing gives
 * true directions; a better one gives fewer entries.
 */
export function matchBranches(builder: PairBuilder, nodes: Sides<SchemaNode[]>): BranchMatch[] {
  const unmatched = mapSides(nodes, list => new Set(list.keys()));
  const baselineIndexes = new Map<number, number>();

  function addMatch(baselineIndex: number, candidateIndex: number): void {
    if (unmatched.baseline.has(baselineIndex) && unmatched.candidate.delete(candidateIndex)) {
      unmatched.baseline.delete(baselineIndex);
      baselineIndexes.set(candidateIndex, baselineIndex);
    }
  }

  function matchByKey(getKey: KeyFunction): void {
    const indexesByKey = new Map<ReturnType<KeyFunction>, number[]>();
    for (const index of Array.from(unmatched.baseline).reverse()) {
      getOrInsert(indexesByKey, getKey(nodes.baseline[index], 'baseline'), () => []).push(index);
    }
    indexesByKey.delete(null);
    unmatched.candidate.forEach(index => {
      addMatch(indexesByKey.get(getKey(nodes.candidate[index], 'candidate'))?.pop() ?? -1, index);
    });
  }

  function matchBySimilarity(): void {
    const { baseline, candidate } = mapSides(unmatched, (indexes, side) =>
      Array.from(indexes, index => {
        const listAtDepth = (depth: number): string[] =>
          listFeatures(builder.views[side].schema, nodes[side][index], child =>
            builder.branchContext.getFingerprint(side, child, depth),
          );
        return {
          index,
          features: new Set(listAtDepth(0).concat(listAtDepth(FINGERPRINT_DEPTH - 1))),
        };
      }),
    );
    baseline
      .flatMap(left =>
        candidate.map(right => ({
          left: left.index,
          right: right.index,
          score: measureSimilarity(left.features, right.features),
        })),
      )
      .sort((a, b) => b.score - a.score || a.left - b.left || a.right - b.right)
      .forEach(({ left, right }) => addMatch(left, right));
  }

  const countCombinations = (): number => unmatched.baseline.size * unmatched.candidate.size;
  for (const getKey of createKeyFunctions(builder)) {
    if (countCombinations() > 1) {
      matchByKey(getKey);
    }
  }
  if (countCombinations() > 1 && countCombinations() <= MAX_SCORED_PAIR_COUNT) {
    matchBySimilarity();
  }
  matchByKey(() => 0);

  const matches = nodes.candidate.map((_, index): BranchMatch => ({
    baseline: baselineIndexes.get(index) ?? null,
    candidate: index,
  }));
  return matches.concat(
    Array.from(unmatched.baseline, baseline => ({ baseline, candidate: null })),
  );
}
