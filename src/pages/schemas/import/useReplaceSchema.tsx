import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from '../../../Components/dialogs/ConfirmDialog';
import { showToast } from '../../../Components/feedback/Toast';
import { quoteName } from '../../../Components/formatters/quoteName';
import type { SchemaSide } from '../../../engine/schema/types';
import { getSourceFormat } from '../../../formats/conversion/sourceFormat';
import { useAppStore } from '../../../store/hooks';
import { replaceSchema } from '../../../store/schemas/editSchemas';
import {
  selectHasSchemaDraft,
  selectIsSchemaPristine,
} from '../../../store/schemas/schemaSelectors';
import { closeDetails } from '../../../store/state/navigationSlice';
import { useRunAction } from '../../shared/actions/useRunAction';

type Replacement = { projectId: string; side: SchemaSide; text: string; sourceName: string };

type SchemaReplacer = { requestReplacement(replacement: Replacement): void; dialog: ReactNode };

/** The last step of every import. It asks first, unless the side has nothing to lose. */
export function useReplaceSchema(): SchemaReplacer {
  const store = useAppStore();
  const runAction = useRunAction();
  const [request, setRequest] = useState<(Replacement & { hasDraft: boolean }) | null>(null);

  async function storeReplacement({
    projectId,
    side,
    text,
    sourceName,
  }: Replacement): Promise<void> {
    const result = await runAction(replaceSchema({ projectId, side, text }));
    if (result.ok) {
      store.dispatch(closeDetails());
      const sourceFormat = getSourceFormat(sourceName);
      const conversion = sourceFormat === null ? '' : `, converted from ${sourceFormat}`;
      showToast(`Imported ${quoteName(sourceName)} as the ${side}${conversion}`);
    }
  }

  function requestReplacement(replacement: Replacement): void {
    const state = store.getState();
    if (selectIsSchemaPristine(state, replacement.side)) {
      storeReplacement(replacement);
    } else {
      setRequest({ ...replacement, hasDraft: selectHasSchemaDraft(state, replacement.side) });
    }
  }

  const dialog = request && (
    <ConfirmDialog
      title={`Replace the ${request.side}?`}
      message={`${quoteName(request.sourceName)} replaces the saved ${request.side}${
        request.hasDraft ? ' and your unsaved changes to it' : ''
      }.`}
      confirmLabel="Replace"
      isDestructive
      onConfirm={() => storeReplacement(request)}
      onClose={() => setRequest(null)}
    />
  );
  return { requestReplacement, dialog };
}
