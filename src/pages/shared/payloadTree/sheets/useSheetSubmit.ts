import { useRef, useState } from 'react';
import type { EditOperation } from '../../../../engine/patch/applyEdit';
import type { ValueRow } from '../../../../engine/payloadTree/types';
import type { Failure } from '../../../../models/failure';
import { useAppDispatch } from '../../../../store/hooks';
import { hasTreeValue } from '../../../../store/payloadTree/hasTreeValue';
import { settleAction } from '../../actions/settleAction';
import type { ParsedSubject } from '../types';
import { applyTreeEdit } from './applyTreeEdit';

export type SheetProps = {
  row: ValueRow;
  subject: ParsedSubject;
  /** Called with the pointer of the changed or new value. */
  onEdited(pointer: string): void;
  onClose(): void;
};

/** With `isNewMember`, the edit is refused if `pointer` refers to a value, which it would replace. */
type SheetEdit = { operations: EditOperation[]; pointer: string; isNewMember: boolean };

type SheetSubmit = {
  isSubmitting: boolean;
  nameError: string | null;
  failure: Failure | null;
  clearNameError(): void;
  /** Closes the sheet once the edit has been applied. */
  submit(edit: SheetEdit): Promise<void>;
};

export function useSheetSubmit({ subject, onEdited, onClose }: SheetProps): SheetSubmit {
  const dispatch = useAppDispatch();
  const isRunningRef = useRef(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [nameError, setNameError] = useState<string | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);

  async function checkName(pointer: string): Promise<boolean> {
    if (pointer.endsWith('/')) {
      setNameError('Enter a name.');
      return false;
    }
    const result = await settleAction(dispatch, hasTreeValue({ source: subject.source, pointer }));
    if (!result.ok) {
      setFailure(result.failure);
    } else if (result.value) {
      setNameError('This object already has a field with that name.');
    }
    return result.ok && !result.value;
  }

  async function submit({ operations, pointer, isNewMember }: SheetEdit): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsSubmitting(true);
    setFailure(null);
    const canApply = !isNewMember || (await checkName(pointer));
    const result = canApply ? await applyTreeEdit(subject, operations) : undefined;
    if (result?.ok) {
      onClose();
      onEdited(pointer);
      return;
    }
    if (result) {
      setFailure(result.failure);
    }
    isRunningRef.current = false;
    setIsSubmitting(false);
  }

  return { isSubmitting, nameError, failure, clearNameError: () => setNameError(null), submit };
}
