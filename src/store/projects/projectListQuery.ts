import { listProjects, PROJECT_SUMMARY_TABLES } from '../../database/projectRepository';
import type { Outcome } from '../../models/outcome';
import { defineQuery, getLoadState } from '../core/queries';
import type { RootState } from '../core/types';

export const projectListQuery = defineQuery(
  'projectList',
  (_argument: void, { extra }) => listProjects(extra.database),
  { tags: PROJECT_SUMMARY_TABLES },
);

export function selectProjectOutcome(state: RootState, projectId: string): Outcome | null {
  const listState = getLoadState(projectListQuery.select()(state));
  const projects = listState.status === 'ready' ? listState.value : [];
  return projects.find(({ id }) => id === projectId)?.outcome ?? null;
}
