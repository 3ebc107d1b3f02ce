import { type ReactElement, useState } from 'react';
import { LazyView } from '../../../Components/layout/LazyView';
import type { Draft } from '../drafts/useDraft';
import { TextEditor, type TextEditorProps } from './TextEditor';

type DraftEditorProps = Omit<TextEditorProps, 'text' | 'onChangeText' | 'history'> & {
  /** It is loaded. */
  draft: Draft;
  isVisible?: boolean;
};

/** Edits a draft as text. The editor's page starts when it is first visible, and then stays. */
export function DraftEditor({
  draft,
  isVisible = true,
  revealRequest,
  ...props
}: DraftEditorProps): ReactElement {
  // A hidden page is not sent the whole text after each edit in a tree.
  const [hiddenText, setHiddenText] = useState<string | null>(null);
  if (isVisible !== (hiddenText === null)) {
    setHiddenText(isVisible ? null : draft.text);
  }
  return (
    <LazyView isVisible={isVisible}>
      <TextEditor
        {...props}
        text={hiddenText ?? draft.text}
        history={draft.history}
        // A read-only editor gives up the focus, so keystrokes cannot reach a hidden text. One
        // that was in transit from the page would be dropped when an edit replaces the text.
        onChangeText={isVisible && !draft.isEditing ? draft.setText : undefined}
        revealRequest={isVisible ? revealRequest : null}
      />
    </LazyView>
  );
}
