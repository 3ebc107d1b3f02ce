import { getOtherSide } from '../../../engine/schema/comparison/sides';
import type { SchemaSide } from '../../../engine/schema/types';
import { isLargeDescription } from '../../../models/schema';
import { useAppSelector } from '../../../store/hooks';
import {
  selectHasSchemaDraft,
  selectIsSchemaEmpty,
  selectIsSchemaPristine,
} from '../../../store/schemas/schemaSelectors';
import {
  schemaStatusQuery,
  type SchemaStatusSummary,
} from '../../../store/schemas/schemaStatusQuery';
import { useIsApiProject } from '../../shared/queries/useIsApiProject';
import { useLastValue } from '../../shared/queries/useLastValue';
import { type Query, useQuery } from '../../shared/queries/useQuery';
import { useSchemaPairReference, useSchemas } from '../../shared/queries/workspaceHooks';

export type SideState = {
  side: SchemaSide;
  sha256: string;
  isUnsaved: boolean;
  isPristine: boolean;
  isDescription: boolean;
  /** True when the saved text has something to outline, or is still being read. */
  hasOutline: boolean;
  /** True for a description that is too large for the editor. */
  isLarge: boolean;
  /** True for a description against a plain schema, on both sides. */
  isMismatched: boolean;
  /** Of the saved text, which is what a replay uses. */
  compilation: Query<SchemaStatusSummary>;
};

export type SideStates = Record<SchemaSide, SideState>;

/** Everything about a side except its text, so that a keystroke renders only the editor. */
export function useSideState(side: SchemaSide): SideState {
  const schema = useSchemas()[side];
  const isApiProject = useIsApiProject();
  const query = useQuery(schemaStatusQuery, useSchemaPairReference());
  const statuses = query.status === 'ready' ? query.value : null;
  const otherSide = getOtherSide(side);
  const hasEmptySide = useAppSelector(
    state => selectIsSchemaEmpty(state, side) || selectIsSchemaEmpty(state, otherSide),
  );

  // The last known kind stays while a saved text compiles, so that the page keeps its layout.
  const lastStatus = useLastValue(query)?.[side];
  const isEmpty = useAppSelector(state => selectIsSchemaEmpty(state, side));

  const isLarge = isLargeDescription(schema);
  const plainStatuses = Object.values(statuses ?? {}).filter(status => !status.operationCounts);
  return {
    side,
    sha256: schema.sha256,
    isUnsaved: useAppSelector(state => selectHasSchemaDraft(state, side)),
    isPristine: useAppSelector(state => selectIsSchemaPristine(state, side)),
    isDescription:
      isLarge || (lastStatus ? lastStatus.operationCounts !== null : isApiProject === true),
    hasOutline: !isEmpty && (lastStatus?.hasOutline ?? query.status === 'loading'),
    isLarge,
    isMismatched: !hasEmptySide && plainStatuses.length === 1 && plainStatuses[0].draft !== null,
    compilation: query.status === 'ready' ? { ...query, value: query.value[side] } : query,
  };
}
