import { matchAcceptances } from '../../src/models/acceptance';
import { getSchemaPairReference } from '../../src/models/schema';
import { acceptChanges } from '../../src/store/acceptances/acceptChanges';
import { fetchQuery } from '../../src/store/core/queries';
import type { AppStore } from '../../src/store/createAppStore';
import { diffQuery } from '../../src/store/diff/diffQuery';
import { getWorkspace } from './startStore';

export async function readDiffRows(store: AppStore) {
  const { schemas, project } = getWorkspace(store);
  const reference = getSchemaPairReference(schemas, project.schemaOptions);
  return (await fetchQuery(store.dispatch, diffQuery, reference)).rows;
}

/** Accepts the open project's changes to `fields`, or all of its changes. */
export async function acceptFields(store: AppStore, fields?: string[], reason = '') {
  const changes = (await readDiffRows(store))
    .filter(row => fields?.includes(row.field) ?? true)
    .map(row => ({ row, severity: row.severity, reason }));
  const projectId = getWorkspace(store).project.id;
  return store.dispatch(acceptChanges({ projectId, changes })).unwrap();
}

/** The status of each of the open project's changes, by its field. */
export async function readChangeStatuses(store: AppStore) {
  const rows = await readDiffRows(store);
  const states = matchAcceptances(rows, getWorkspace(store).review);
  return Object.fromEntries(rows.map(({ field }, index) => [field, states[index].status]));
}
