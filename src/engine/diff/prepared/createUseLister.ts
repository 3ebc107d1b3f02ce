import type { SchemaSite } from '../../api/diff/types';
import type { SchemaPairNode } from '../../schema/comparison/types';
import type { SchemaRows } from '../rows/listSchemaRows';
import type { ChangeUse } from '../rows/types';
import type { SiteGroup } from './compareSites';
import { findFieldPaths, type FieldPath } from './findFieldPaths';
import { listRowAnchors } from './rowAnchors';

/** A site that reaches a row, in the group at `groupIndex`. */
export type SiteUse = {
  groupIndex: number;
  rootPair: SchemaPairNode;
  site: SchemaSite;
  path: FieldPath;
};

/** The lister takes an index of `schemaRows`, and returns the shortest paths first. */
export function createUseLister(
  groups: SiteGroup[],
  schemaRows: SchemaRows,
): (rowIndex: number) => SiteUse[] {
  function listGroupUses(rowIndex: number, groupIndex: number): SiteUse[] {
    const anchors = listRowAnchors(schemaRows, rowIndex, groupIndex);
    if (anchors.length === 0) {
      return [];
    }
    return Array.from(findFieldPaths(groups[groupIndex].getIncomingEdges(), anchors)).flatMap(
      ([rootPair, path]) =>
        groups[groupIndex].sitesByRoot
          .get(rootPair)
          ?.map(site => ({ groupIndex, rootPair, site, path })) ?? [],
    );
  }

  return rowIndex =>
    groups
      .flatMap((_, groupIndex) => listGroupUses(rowIndex, groupIndex))
      .sort((left, right) => left.path.depth - right.path.depth);
}

/** Keeps the first of `uses` for each operation, location and parameter, in operation order. */
export function formatChangeUses(uses: SiteUse[]): ChangeUse[] {
  const usesByKey = new Map<string, ChangeUse>();
  for (const { site, path } of uses) {
    const { operationIndex, location, parameterName } = site;
    const key = `${operationIndex} ${location} ${parameterName}`;
    const field = parameterName === null ? path.text.replace(/^\./, '') : parameterName + path.text;
    if (!usesByKey.has(key)) {
      usesByKey.set(key, { operationIndex, location, field });
    }
  }
  return Array.from(usesByKey.values()).sort(
    (left, right) => left.operationIndex - right.operationIndex,
  );
}
