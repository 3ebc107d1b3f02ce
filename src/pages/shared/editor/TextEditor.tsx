import { type ComponentProps, type ReactElement, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { JsonEditor } from '../../../Components/JsonEditor/JsonEditor';
import { useAppSelector } from '../../../store/hooks';
import { selectEditorFontSize } from '../../../store/state/settingsSlice';
import { PAGE_PADDING, spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { useCopyText } from '../actions/useCopyText';
import { DetailContext } from '../frames/DetailContext';
import { useEditorSession } from './EditorSessionProvider';
import { useLineWrapping } from './useLineWrapping';

export type TextEditorProps = Omit<
  ComponentProps<typeof JsonEditor>,
  'fontSize' | 'session' | 'wrapsLines' | 'pointerBarActions'
>;

/** A JsonEditor with the user's settings. In a detail page it has the page's margins. */
export function TextEditor({ style, ...props }: TextEditorProps): ReactElement {
  const { isCompact } = useLayout();
  const isInDetail = useContext(DetailContext) !== null;
  const fontSize = useAppSelector(selectEditorFontSize);
  const session = useEditorSession();
  const { wrapsLines, toggleWrapping } = useLineWrapping();
  const copyPointer = useCopyText('Pointer');
  return (
    <JsonEditor
      {...props}
      session={session}
      fontSize={fontSize}
      wrapsLines={wrapsLines}
      pointerBarActions={{ onCopyPointer: copyPointer, onToggleWrapping: toggleWrapping }}
      style={[isInDetail && !isCompact && styles.card, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: PAGE_PADDING, marginBottom: spacing.md },
});
