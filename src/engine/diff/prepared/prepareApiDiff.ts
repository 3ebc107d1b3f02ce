import type { OperationComparison } from '../../api/diff/OperationComparison';
import type { SchemaSite } from '../../api/diff/types';
import { findRoutes } from '../../api/findRoutes';
import type { LoadedDescription } from '../../api/loadDescription';
import { isJsonMediaType, JSON_MEDIA_TYPE, matchesRange } from '../../api/mediaTypes';
import type { PayloadAddress, RouteResult } from '../../api/types';
import { listSortedIndexes } from '../../collections';
import { areValuesEqual } from '../../json/values/areValuesEqual';
import { memoize } from '../../memoize';
import type { Sides } from '../../schema/comparison/sides';
import { describeOperationRows } from '../identity/describeOperationRows';
import { describeSchemaRows } from '../identity/describeSchemaRows';
import { identifyRows } from '../identity/identifyRows';
import { listSchemaRows, type SchemaRows } from '../rows/listSchemaRows';
import { markUnchecked } from '../rows/markUnchecked';
import type { DiffRow, PayloadImpact } from '../rows/types';
import type { DiffOutcome } from '../types';
import type { SiteGroup } from './compareSites';
import { listComponentRows, rateUnusedRow } from './componentRows';
import { createRootFinder } from './createRootFinder';
import { createRowImpactAnalyzer, NO_IMPACT } from './createRowImpactAnalyzer';
import { createUncheckedUseTest } from './createUncheckedUseTest';
import { createUseLister, formatChangeUses, type SiteUse } from './createUseLister';
import { findApiExample } from './findApiExample';
import type { UnusedComponents } from './findUnusedComponents';
import { rateTextValues } from './rateTextValues';
import type { PreparedDiff } from './types';

function allowsJson(mediaType: string): boolean {
  return isJsonMediaType(mediaType) || matchesRange(mediaType, JSON_MEDIA_TYPE);
}

function classifyBodies(sites: SchemaSite[]): DiffRow['nonJsonBodies'] {
  const bodies = sites.flatMap(site => site.mediaTypes ?? []);
  const jsonCount = bodies.filter(({ baseline }) => allowsJson(baseline)).length;
  if (jsonCount === bodies.length) {
    return undefined;
  }
  return jsonCount === 0 ? 'all' : 'some';
}

/** Gives each row its operations, and the category `parameters` if no body reaches it. */
function locateRows(
  groups: SiteGroup[],
  { rows, rowSources }: SchemaRows,
  listUses: (rowIndex: number) => SiteUse[],
): DiffRow[] {
  return rows.map((row, rowIndex) => {
    const sources = rowSources[rowIndex]
      .map(source => ({ ...source, group: groups[source.useIndex] }))
      .filter(({ group }) => !group.isRoleAssumed);
    if (sources.length === 0) {
      return rateUnusedRow(row);
    }
    const sites = sources.flatMap(({ group, pairs }) =>
      group.listRoots(pairs).flatMap(root => group.sitesByRoot.get(root) ?? []),
    );
    return {
      ...rateTextValues(row, sources, () => listUses(rowIndex)),
      category: sites.some(site => site.parameterName === null) ? row.category : 'parameters',
      operationIndexes: listSortedIndexes(sites.map(site => site.operationIndex)),
      nonJsonBodies: classifyBodies(sites),
    };
  });
}

function getEmptyOutcome(
  { baseline, candidate }: Sides<LoadedDescription>,
  groups: SiteGroup[],
): DiffOutcome {
  if (groups.some(({ comparison }) => comparison.diff.outcome.kind === 'equivalent')) {
    return { kind: 'equivalent' };
  }
  const isEqual = areValuesEqual(baseline.description.root, candidate.description.root);
  return { kind: isEqual ? 'identical' : 'annotationsOnly' };
}

/** The rows of `operationComparison` come first, then those of whole components, then of `groups`. */
export function prepareApiDiff(
  descriptions: Sides<LoadedDescription>,
  operationComparison: OperationComparison,
  unusedComponents: UnusedComponents,
  groups: SiteGroup[],
): PreparedDiff {
  const { operations, rows: operationRows, rowUses, findImpact } = operationComparison;
  const componentRows = listComponentRows(unusedComponents);
  const offset = operationRows.length + componentRows.length;
  const schemaRows = listSchemaRows(groups);
  const listUses = createUseLister(groups, schemaRows);
  const hasUncheckedUse = createUncheckedUseTest(descriptions);
  const locatedRows = locateRows(groups, schemaRows, listUses).map(row =>
    hasUncheckedUse(row) ? markUnchecked(row, 'an operation that it reaches fails closed') : row,
  );
  const rows = identifyRows(operationRows.concat(componentRows, locatedRows), [
    ...describeOperationRows(descriptions, operationComparison.rowChanges),
    ...componentRows.map(row => ({ locations: [`component ${row.key}`], values: [] })),
    ...describeSchemaRows(schemaRows),
  ]);
  const getRootFinder = memoize(() => createRootFinder(descriptions, groups));
  const analyzers = groups.map(({ comparison }, groupIndex) =>
    memoize(() => createRowImpactAnalyzer(comparison, schemaRows, groupIndex)),
  );
  const mergeIndexes = (operationIndexes: number[], schemaIndexes: number[]): number[] =>
    listSortedIndexes(operationIndexes.concat(schemaIndexes.map(index => offset + index)));
  const removalIndexesByName = new Map(
    unusedComponents.removed.map(({ name }, index) => [name, operationRows.length + index]),
  );

  /** A payload that is assigned to a removed component has the row of that removal. */
  function findRoutingImpact(
    address: PayloadAddress,
    routes: Sides<RouteResult>,
    isUnexplained: boolean,
  ): PayloadImpact {
    const { assignment } = address;
    const index =
      assignment?.kind === 'component' ? removalIndexesByName.get(assignment.name) : undefined;
    return index === undefined
      ? findImpact(address, routes, isUnexplained)
      : { entryIndexes: [index], carriedIndexes: [index] };
  }

  return {
    formatted: {
      outcome: rows.length > 0 ? { kind: 'different' } : getEmptyOutcome(descriptions, groups),
      failClosedSides: [],
      rows,
      isCandidateEmpty: false,
      operations,
    },
    analyzeImpact: (instance, address, isAffected = true) => {
      const routes = findRoutes(descriptions, address);
      const root = getRootFinder()(routes);
      const isUnexplained =
        isAffected && root === null && routes.baseline.ok && routes.candidate.ok;
      const ofOperation = findRoutingImpact(address, routes, isUnexplained);
      const ofSchema = root
        ? analyzers[root.groupIndex]()(instance, isAffected, root.rootPair)
        : NO_IMPACT;
      return {
        entryIndexes: mergeIndexes(ofOperation.entryIndexes, ofSchema.entryIndexes),
        carriedIndexes: mergeIndexes(ofOperation.carriedIndexes, ofSchema.carriedIndexes),
      };
    },
    listChangeUses: rowIndex =>
      rowIndex < offset ? (rowUses[rowIndex] ?? []) : formatChangeUses(listUses(rowIndex - offset)),
    findExample: (rowIndex, texts) =>
      rowIndex < offset
        ? null
        : findApiExample(
            {
              operations,
              groups,
              findRoot: address => getRootFinder()(findRoutes(descriptions, address)),
            },
            {
              sources: schemaRows.rowSources[rowIndex - offset],
              uses: listUses(rowIndex - offset),
            },
            texts,
          ),
  };
}
