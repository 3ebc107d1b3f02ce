import { getOrInsert } from '../../collections';
import type { ComparisonGraph } from '../compareRoots';
import type { SchemaRows } from '../rows/listSchemaRows';
import { type ChangeDescription, createChangeDescriber } from './createChangeDescriber';

/** Returns one description for each row, which covers all of the row's uses. */
export function describeSchemaRows({ rowOccurrences }: SchemaRows): ChangeDescription[] {
  const describers = new Map<ComparisonGraph, ReturnType<typeof createChangeDescriber>>();
  return rowOccurrences.map(occurrences => {
    const descriptions = occurrences.map(({ change, use }) => {
      // A use without a graph has no changes.
      const graph = use.comparison.graph as ComparisonGraph;
      return getOrInsert(describers, graph, () => createChangeDescriber(graph))(change);
    });
    return {
      locations: descriptions.flatMap(({ locations }) => locations),
      values: descriptions.flatMap(({ values }) => values),
      exemptions: descriptions.flatMap(({ exemptions = [] }) => exemptions),
    };
  });
}
