import { type ReactElement, useState } from 'react';
import { LazyView } from '../../../Components/layout/LazyView';
import type { Draft } from '../drafts/useDraft';
import { TextEditor, type TextEditorProps } from './TextEditor';

type DraftEditorProps = Omit<
  TextEditorProps,
  'text' | 'onChangeText' | 'isInputDisabled' | 'history'
> & {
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
  const pageText = hiddenText ?? draft.text;

  /** An edit can arrive once the page is hidden, such as the result of Format on a large text. */
  function changeText(text: string, continuesStep: boolean): void {
    setHiddenText(isVisible ? null : text);
    draft.setText(text, continuesStep);
  }

  return (
    <LazyView isVisible={isVisible}>
      <TextEditor
        {...props}
        text={pageText}
        history={draft.history}
        // An edit of an outdated text would overwrite the edits that were made in a tree since.
        onChangeText={pageText === draft.text ? changeText : undefined}
        // The editor then gives up the focus, so keystrokes cannot reach a hidden text.
        isInputDisabled={!isVisible || draft.isEditing}
        revealRequest={isVisible ? revealRequest : null}
      />
    </LazyView>
  );
}
