import type { EditOperation } from '../../../../engine/patch/applyEdit';
import { FailureError } from '../../../../models/failure';
import type { ActionResult } from '../../actions/settleAction';
import type { ParsedSubject } from '../types';

/**
 * Fails unless the draft still equals `source`, because in another text the pointers of
 * `operations` can refer to other values. Resolves to undefined for a read-only payload.
 */
export async function applyTreeEdit(
  { source, draft }: ParsedSubject,
  operations: EditOperation[],
): Promise<ActionResult<void> | undefined> {
  return draft?.applyEdit(text => {
    if (text !== source.text) {
      const reason = 'The payload changed in the meantime. Choose the value again.';
      throw new FailureError({ code: 'invalidInput', reason });
    }
    return operations;
  });
}
