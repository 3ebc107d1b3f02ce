import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SplitOverrideContext, useLayout } from '../../theme/useLayout';
import {
  DialogContext,
  IsDialogOpenContext,
  type DialogContent,
  type DialogRegistry,
} from './DialogContext';
import { DialogOverlay } from './DialogOverlay';

type DialogEntry = { dialogId: string; content: DialogContent; isOpen: boolean };

type DialogProviderProps = {
  children: ReactNode;
  /** Drawn above every dialog. It may open dialogs too. */
  overlay?: ReactNode;
};

/**
 * A rotation that moves a detail between the stack and the second pane mounts it again. That would
 * close its dialog and lose the typed text, so the panes change only once no dialog is open.
 */
function useDeferredSplit(isDialogOpen: boolean): boolean {
  const { isSplit } = useLayout();
  const [deferredIsSplit, setDeferredIsSplit] = useState(isSplit);
  if (!isDialogOpen && deferredIsSplit !== isSplit) {
    setDeferredIsSplit(isSplit);
  }
  return deferredIsSplit;
}

/**
 * Draws dialogs above the app as ordinary views. React Native's Modal is not used because iOS
 * cannot present another Modal, a file picker or a share sheet while one is being dismissed.
 */
export function DialogProvider({ children, overlay }: DialogProviderProps): ReactElement {
  const [entries, setEntries] = useState<DialogEntry[]>([]);

  const registry = useMemo<DialogRegistry>(
    () => ({
      showDialog(dialogId, content) {
        const shownEntry = { dialogId, content, isOpen: true };
        setEntries(current =>
          current.some(entry => entry.dialogId === dialogId)
            ? current.map(entry => (entry.dialogId === dialogId ? shownEntry : entry))
            : [...current, shownEntry],
        );
      },
      closeDialog(dialogId) {
        setEntries(current =>
          current.map(entry => (entry.dialogId === dialogId ? { ...entry, isOpen: false } : entry)),
        );
      },
    }),
    [],
  );

  const removeDialog = useCallback((dialogId: string) => {
    setEntries(current => current.filter(entry => entry.dialogId !== dialogId));
  }, []);

  const topEntry = entries.filter(entry => entry.isOpen).pop();
  const isDialogOpen = topEntry !== undefined;
  const isSplit = useDeferredSplit(isDialogOpen);
  return (
    <DialogContext value={registry}>
      <View aria-hidden={isDialogOpen} collapsable={false} style={styles.app}>
        <IsDialogOpenContext value={isDialogOpen}>
          <SplitOverrideContext value={isSplit}>{children}</SplitOverrideContext>
        </IsDialogOpenContext>
      </View>
      {entries.map(entry => (
        <DialogOverlay
          key={entry.dialogId}
          {...entry}
          isTopmost={entry === topEntry}
          onClosed={removeDialog}
        />
      ))}
      {overlay}
    </DialogContext>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
