import type { ReactElement, ReactNode } from 'react';
import { IconButton } from '../../Components/controls/IconButton';
import type { DetailParams } from '../../store/state/navigationTypes';
import { useCopyText } from '../shared/actions/useCopyText';
import { TextEditor } from '../shared/editor/TextEditor';
import { DetailFrame } from '../shared/frames/DetailFrame';

type ReadOnlyDocumentProps = Omit<DetailParams['document'], 'source'> & {
  text: string;
  /** The pointer of `text` in its document, when it is only a part of one. */
  rootPointer?: string;
  /** Before the button that copies the text. */
  iconButtons?: ReactNode;
};

export function ReadOnlyDocument({
  text,
  rootPointer,
  reveal,
  iconButtons,
  ...header
}: ReadOnlyDocumentProps): ReactElement {
  const copyText = useCopyText('Text');
  return (
    <DetailFrame
      {...header}
      iconButtons={
        <>
          {iconButtons}
          <IconButton icon="content-copy" label="Copy text" onPress={() => copyText(text)} />
        </>
      }
    >
      <TextEditor
        accessibilityLabel="Document text"
        text={text}
        rootPointer={rootPointer}
        revealRequest={reveal}
        statusContent="Read-only"
      />
    </DetailFrame>
  );
}
