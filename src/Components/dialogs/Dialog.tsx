import { useContext, useId, useLayoutEffect } from 'react';
import { dismissKeyboard } from '../JsonEditor/dismissKeyboard';
import { DialogContext, type DialogContent } from './DialogContext';

/**
 * Open while it is mounted: a bottom sheet on a phone, a centered dialog on a tablet.
 * Its content renders in DialogProvider, so it sees only the contexts above that.
 */
export function Dialog(content: DialogContent): null {
  const registry = useContext(DialogContext);
  const dialogId = useId();
  if (!registry) {
    throw new Error('Dialog must be rendered inside DialogProvider.');
  }

  useLayoutEffect(() => {
    dismissKeyboard();
    return () => registry.closeDialog(dialogId);
  }, [registry, dialogId]);

  useLayoutEffect(() => registry.showDialog(dialogId, content), [registry, dialogId, content]);

  return null;
}
