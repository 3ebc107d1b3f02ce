import type { SchemaSide } from '../../../engine/schema/types';
import { useAppSelector } from '../../../store/hooks';
import {
  selectHasSchemaDraft,
  selectIsSchemaPristine,
} from '../../../store/schemas/schemaSelectors';
import {
  schemaStatusQuery,
  type SchemaStatusSummary,
} from '../../../store/schemas/schemaStatusQuery';
import { type Query, useQuery } from '../../shared/queries/useQuery';
import { useProject, useSchemas } from '../../shared/queries/workspaceHooks';

export type SideState = {
  side: SchemaSide;
  sha256: string;
  isUnsaved: boolean;
  isPristine: boolean;
  /** Of the saved text, which is what a replay uses. */
  compilation: Query<SchemaStatusSummary>;
};

export type SideStates = Record<SchemaSide, SideState>;

/** Everything about a side except its text, so that a keystroke renders only the editor. */
export function useSideState(side: SchemaSide): SideState {
  const project = useProject();
  const schemas = useSchemas();
  const { sha256 } = schemas[side];
  return {
    side,
    sha256,
    isUnsaved: useAppSelector(state => selectHasSchemaDraft(state, side)),
    isPristine: useAppSelector(state => selectIsSchemaPristine(state, side)),
    compilation: useQuery(schemaStatusQuery, { sha256, schemaOptions: project.schemaOptions }),
  };
}
