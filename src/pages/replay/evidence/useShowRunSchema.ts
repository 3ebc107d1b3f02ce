import type { SchemaSide } from '../../../engine/schema/types';
import { SIDE_LABELS } from '../../../models/labels';
import type { ReplayRun } from '../../../models/replay';
import { useAppDispatch } from '../../../store/hooks';
import { pushDetail, showSchema } from '../../../store/state/navigationSlice';
import { useSchemas } from '../../shared/queries/workspaceHooks';

/** Opens Schema Bay at `pointer`, or the replayed text when that side has changed since `run`. */
export function useShowRunSchema(run: ReplayRun): (side: SchemaSide, pointer: string) => void {
  const dispatch = useAppDispatch();
  const schemas = useSchemas();
  return (side, pointer) => {
    const sha256 = side === 'baseline' ? run.baselineSha : run.candidateSha;
    if (sha256 === schemas[side].sha256) {
      dispatch(showSchema({ side, pointer }));
      return;
    }
    dispatch(
      pushDetail({
        kind: 'document',
        title: SIDE_LABELS[side],
        subtitle: 'As it was replayed',
        source: { sha256, isSchema: true },
        reveal: { pointer },
      }),
    );
  };
}
