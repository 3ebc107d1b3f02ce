import type { SchemaSide } from '../../../engine/schema/types';
import { useAppSelector } from '../../../store/hooks';
import type { OutlineSource } from '../../../store/schemas/outlineQueries';
import { selectDraftText } from '../../../store/state/draftsSlice';
import { useKeyedText } from '../../shared/queries/useKeyedText';
import { useProjectId, useSchemaPairReference } from '../../shared/queries/workspaceHooks';

/** The worker holds the saved text, so the outline does not wait for the main thread to read it. */
export function useOutlineSource(side: SchemaSide): OutlineSource {
  const projectId = useProjectId();
  const draftText = useAppSelector(state =>
    selectDraftText(state, { projectId, draftKey: `schema:${side}` }),
  );
  const draft = useKeyedText(draftText ?? '');
  return {
    reference: useSchemaPairReference(),
    side,
    draft: draftText === undefined ? null : draft,
  };
}
