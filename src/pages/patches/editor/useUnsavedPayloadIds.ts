import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../../store/hooks';
import { selectDrafts } from '../../../store/state/draftsSlice';
import { useProjectId } from '../../shared/queries/workspaceHooks';

const KEY_PREFIX = 'payload:';

/** The payloads whose editor holds unsaved text. A patch changes only their saved text. */
export function useUnsavedPayloadIds(): Set<string> {
  const projectId = useProjectId();
  const payloadIds = useAppSelector(
    state =>
      selectDrafts(state)
        .filter(draft => draft.projectId === projectId && draft.draftKey.startsWith(KEY_PREFIX))
        .map(draft => draft.draftKey.slice(KEY_PREFIX.length)),
    shallowEqual,
  );
  return useMemo(() => new Set(payloadIds), [payloadIds]);
}
