import { useLayoutEffect } from 'react';
import { shallowEqual } from 'react-redux';
import type { DraftKey } from '../../models/draft';
import { selectHasDraft } from '../../store/drafts/draftsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { setUnsavedDrafts } from '../../store/navigation/navigationSlice';
import { useWorkspace } from '../hooks/useWorkspace';

/**
 * Makes navigation ask before it closes the page while one of `draftKeys` has a draft.
 * There is no cleanup, because a resize remounts a page that stays open.
 */
export function useUnsavedTextGuard(pageKey: string, draftKeys: DraftKey[] = []): void {
  const dispatch = useAppDispatch();
  const projectId = useWorkspace().project.id;
  const unsavedKeys = useAppSelector(
    state => draftKeys.filter(draftKey => selectHasDraft(state, { projectId, draftKey })),
    shallowEqual,
  );
  useLayoutEffect(() => {
    dispatch(setUnsavedDrafts({ pageKey, draftKeys: unsavedKeys }));
  }, [dispatch, pageKey, unsavedKeys]);
}
