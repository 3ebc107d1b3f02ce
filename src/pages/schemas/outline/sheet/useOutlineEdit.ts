import type { OutlineEdit } from '../../../../engine/outline/editing/types';
import type { OutlineReveal } from '../../../../engine/outline/rows/createReveal';
import { useAppDispatch } from '../../../../store/hooks';
import { type OutlineSource, planOutlineEdit } from '../../../../store/schemas/outlineQueries';
import { revealOutlineRow, setSchemaView } from '../../../../store/state/schemaOutlineSlice';
import { describeFailure } from '../../../shared/actions/describeFailure';
import type { Draft } from '../../../shared/drafts/useDraft';

/** Resolves to the reason why the edit was not made, or to null. */
export type ApplyOutlineEdit = (edit: OutlineEdit) => Promise<string | null>;

export function useOutlineEdit(source: OutlineSource, draft: Draft): ApplyOutlineEdit {
  const dispatch = useAppDispatch();
  return async edit => {
    // Without a choice, a draft opens as text.
    dispatch(setSchemaView('outline'));
    let reveal: OutlineReveal | null = null;
    const result = await draft.applyEdit(async text => {
      const plan = await dispatch(planOutlineEdit(source, text, edit));
      reveal = plan.reveal;
      return plan.operations;
    });
    if (!result.ok) {
      return describeFailure(result.failure);
    }
    if (reveal !== null) {
      dispatch(revealOutlineRow(reveal));
    }
    return null;
  };
}
