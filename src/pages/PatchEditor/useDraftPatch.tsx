import type { ReactNode } from 'react';
import type { Cause } from '../../engine/causes/types';
import type { EvidenceError } from '../../engine/replay/types';
import { useAppDispatch } from '../../store/hooks';
import { showLinkedSection } from '../../store/navigation/navigationSlice';

type PatchDrafter = {
  draftFromCause(cause: Cause): void;
  draftFromError(payloadId: string, error: EvidenceError): void;
  /** The caller renders it. */
  dialog: ReactNode;
};

export function useDraftPatch(): PatchDrafter {
  const dispatch = useAppDispatch();
  const showPatchEditor = (): void => {
    dispatch(showLinkedSection('patch'));
  };
  return { draftFromCause: showPatchEditor, draftFromError: showPatchEditor, dialog: null };
}
