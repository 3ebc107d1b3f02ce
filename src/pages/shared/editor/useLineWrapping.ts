import { useAppSelector } from '../../../store/hooks';
import { saveSettings } from '../../../store/settings/saveSettings';
import { selectEditorWrapsLines } from '../../../store/state/settingsSlice';
import { useLayout } from '../../../theme/useLayout';
import { useRunAction } from '../actions/useRunAction';

/** Until the user chooses, editors wrap lines on a phone, in either orientation. */
export function useLineWrapping(): { wrapsLines: boolean; toggleWrapping(): void } {
  const runAction = useRunAction();
  const { isCompact, isShort } = useLayout();
  const wrapsLines = useAppSelector(selectEditorWrapsLines) ?? (isCompact || isShort);
  return {
    wrapsLines,
    toggleWrapping: () => runAction(saveSettings({ editorWrapsLines: !wrapsLines })),
  };
}
