import type { SchemaSide } from '../../engine/schema/types';
import type { RootState } from '../core/types';
import { selectHasDraft } from '../state/draftsSlice';
import { selectOpenProjectId } from '../state/openProjectSlice';
import { selectWorkspace } from '../workspace/workspaceQuery';

/** The SHA-256 of EMPTY_SCHEMA_TEXT. */
const EMPTY_SCHEMA_SHA = '44136fa355b3678a1146ad16f7e8649e94fb4fc21fe77e8310c060f61caaff8a';

/** True while the saved side of the open project is the `{}` that a new project starts with. */
export function selectIsSchemaEmpty(state: RootState, side: SchemaSide): boolean {
  return selectWorkspace(state)?.schemas[side].sha256 === EMPTY_SCHEMA_SHA;
}

export function selectHasSchemaDraft(state: RootState, side: SchemaSide): boolean {
  const projectId = selectOpenProjectId(state);
  return projectId !== null && selectHasDraft(state, { projectId, draftKey: `schema:${side}` });
}

/** True when the side is empty and has no draft, so that replacing it loses nothing. */
export function selectIsSchemaPristine(state: RootState, side: SchemaSide): boolean {
  return selectIsSchemaEmpty(state, side) && !selectHasSchemaDraft(state, side);
}
