import { getMessageRole } from '../../api/createRouter';
import type { LoadedDescription } from '../../api/loadDescription';
import type { RouteResult } from '../../api/types';
import { getOrInsert } from '../../collections';
import { mapSides, SIDES, type Sides } from '../../schema/comparison/sides';
import type { SchemaPairNode } from '../../schema/comparison/types';
import type { MessageKind } from '../../schema/types';
import type { MessageClass, SiteGroup } from './compareSites';

/** The pair that describes a payload, in the group at `groupIndex`. */
export type PayloadRoot = { groupIndex: number; rootPair: SchemaPairNode };

/** Returns null unless both routes lead to a schema that was compared. */
export type RootFinder = (routes: Sides<RouteResult>) => PayloadRoot | null;

function formatKey({ messageKind, role }: MessageClass, pointers: Sides<string | null>): string {
  return JSON.stringify([messageKind, role, pointers.baseline, pointers.candidate]);
}

export function createRootFinder(
  descriptions: Sides<LoadedDescription>,
  groups: SiteGroup[],
): RootFinder {
  const rootsByKey = new Map<string, PayloadRoot | null>();
  groups.forEach(({ sitesByRoot }, groupIndex) =>
    sitesByRoot.forEach((sites, rootPair) =>
      sites.forEach(site =>
        rootsByKey.set(formatKey(site, site.schemaPointers), { groupIndex, rootPair }),
      ),
    ),
  );

  /** A component that an operation uses is compared only in the kinds of message that reach it. */
  function findComponentRoot(
    messageKind: MessageKind,
    pointers: Sides<string | null>,
  ): PayloadRoot | null {
    const entries = mapSides(pointers, (pointer, side) =>
      pointer === null ? null : descriptions[side].getSchemas(messageKind).findEntry(pointer),
    );
    const roots = groups.flatMap(({ comparison: { graph } }, groupIndex) => {
      const nodes = mapSides(
        entries,
        (node, side) => node && graph.schemas[side].resolveAlias(node),
      );
      return graph.pairs
        .filter(pair => SIDES.every(side => pair.nodes[side] === nodes[side]))
        .map(rootPair => ({ groupIndex, rootPair }));
    });
    return roots[0] ?? null;
  }

  return ({ baseline, candidate }) => {
    if (!baseline.ok || !candidate.ok) {
      return null;
    }
    const { operation, messageKind } = baseline.route;
    const pointers = mapSides({ baseline, candidate }, ({ route }) => route.schemaPointer);
    const key = formatKey({ messageKind, role: getMessageRole(operation, messageKind) }, pointers);
    return getOrInsert(rootsByKey, key, () =>
      operation === null ? findComponentRoot(messageKind, pointers) : null,
    );
  };
}
