import { useRef, useState } from 'react';
import type { OutlineEdit } from '../../../../engine/outline/editing/types';
import type { ApplyOutlineEdit } from './useOutlineEdit';

type EditSubmission = {
  /** Why the last edit was refused. */
  refusal: string | null;
  clearRefusal(): void;
  /** Closes the dialog once the edit is made, and resolves to whether it was. */
  submitEdit(edit: OutlineEdit): Promise<boolean>;
};

export function useSubmitEdit(onEdit: ApplyOutlineEdit, onClose: () => void): EditSubmission {
  const [refusal, setRefusal] = useState<string | null>(null);
  const isSubmittingRef = useRef(false);

  async function submitEdit(edit: OutlineEdit): Promise<boolean> {
    if (isSubmittingRef.current) {
      return false;
    }
    isSubmittingRef.current = true;
    const reason = await onEdit(edit);
    if (reason === null) {
      onClose();
      return true;
    }
    isSubmittingRef.current = false;
    setRefusal(reason);
    return false;
  }

  return { refusal, clearRefusal: () => setRefusal(null), submitEdit };
}
