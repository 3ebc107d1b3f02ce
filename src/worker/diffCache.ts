import type { CounterexampleFinder } from '../engine/counterexamples/createCounterexampleFinder';
import { compareSchemas, type SchemaComparison } from '../engine/diff/compareSchemas';
import type { ImpactAnalyzer } from '../engine/impact/createImpactAnalyzer';
import { createBoundedCache } from './createBoundedCache';
import { decodeSchemaPair, type EncodedSchemaPair } from './decodeSchemaPair';

/** The two functions are created on first use. */
type PreparedDiff = {
  comparison: SchemaComparison;
  analyzeImpact?: ImpactAnalyzer;
  findCounterexample?: CounterexampleFinder;
};

/** By `getSchemaPairKey`. The current schemas and those of a stale run can both be in use. */
export const diffCache = createBoundedCache<PreparedDiff>(2);

export function prepareComparison(diffKey: string, schemas: EncodedSchemaPair): PreparedDiff {
  return diffCache.prepareValue(diffKey, () => ({
    comparison: compareSchemas(decodeSchemaPair(schemas)),
  }));
}
