import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { JsonEditor } from '../../Components/JsonEditor/JsonEditor';
import { useAppSelector } from '../../store/hooks';
import { selectEditorFontSize } from '../../store/state/settingsSlice';
import { PAGE_PADDING, spacing } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { useEditorSession } from './EditorSessionProvider';

type DocumentEditorProps = Omit<
  ComponentProps<typeof JsonEditor>,
  'fontSize' | 'session' | 'style'
>;

/** An editor that fills a detail page, in the font size from Settings. */
export function DocumentEditor(props: DocumentEditorProps): ReactElement {
  const { isCompact } = useLayout();
  const fontSize = useAppSelector(selectEditorFontSize);
  const session = useEditorSession();
  return (
    <JsonEditor
      {...props}
      session={session}
      fontSize={fontSize}
      style={!isCompact && styles.card}
    />
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: PAGE_PADDING, marginBottom: spacing.md },
});
