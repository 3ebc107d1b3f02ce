import type { SchemaSide } from '../../../engine/schema/types';
import { useAppSelector } from '../../../store/hooks';
import {
  readSchemaStatus,
  type SchemaStatusSummary,
} from '../../../store/schemas/readSchemaStatus';
import {
  selectHasSchemaDraft,
  selectIsSchemaPristine,
} from '../../../store/schemas/schemaSelectors';
import { useQuery, type Query } from '../../shared/queries/useQuery';
import { useWorkspace } from '../../shared/queries/useWorkspace';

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
  const { project, schemas } = useWorkspace();
  const { sha256 } = schemas[side];
  return {
    side,
    sha256,
    isUnsaved: useAppSelector(state => selectHasSchemaDraft(state, side)),
    isPristine: useAppSelector(state => selectIsSchemaPristine(state, side)),
    compilation: useQuery(readSchemaStatus, { sha256, schemaOptions: project.schemaOptions }),
  };
}
