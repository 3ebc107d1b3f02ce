import type { Database } from '../../database/createDatabase';
import { filterLatestRunCauses } from '../../database/replayCauseRepository';
import { listReplayResults } from '../../database/replayResultRepository';
import type { RunAddress } from '../../database/replayRunRepository';
import { isRouteRemoved } from '../../engine/replay/SchemaSelection';
import { formatRouteLabel } from '../../models/labels';
import type { TalliedCause } from '../../models/scanTally';

/** Resolves to the keys of those of `causes` that the corpus's latest run does not have. */
export type NewCauseFinder = (causes: TalliedCause[]) => Promise<Set<string>>;

export async function createNewCauseFinder(
  database: Database,
  run: RunAddress,
): Promise<NewCauseFinder> {
  // A run stores no cause for a removed route.
  const removedRouteLabels = new Set(
    (await listReplayResults(database, run)).flatMap(({ route }) =>
      route !== null && isRouteRemoved(route) ? [formatRouteLabel(route)] : [],
    ),
  );
  return async causes => {
    const causeKeys = causes
      .filter(
        ({ cause }) => !(cause.isRouteRemoved && removedRouteLabels.has(cause.routeLabel ?? '')),
      )
      .map(({ causeKey }) => causeKey);
    const newKeys = new Set(causeKeys);
    if (causeKeys.length > 0) {
      const storedKeys = await filterLatestRunCauses(database, run.projectId, causeKeys);
      storedKeys.forEach(causeKey => newKeys.delete(causeKey));
    }
    return newKeys;
  };
}
