import type { ReactElement, ReactNode } from 'react';
import { IconButton } from '../../Components/controls/IconButton';
import type { DetailParams } from '../../store/state/navigationTypes';
import { useCopyText } from '../shared/actions/useCopyText';
import { DetailFrame } from '../shared/frames/DetailFrame';
import { DocumentEditor } from './DocumentEditor';

type ReadOnlyDocumentProps = Omit<DetailParams['document'], 'source'> & {
  text: string;
  /** Before the button that copies the text. */
  iconButtons?: ReactNode;
};

export function ReadOnlyDocument({
  text,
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
      <DocumentEditor
        accessibilityLabel="Document text"
        text={text}
        revealRequest={reveal}
        statusContent="Read-only"
      />
    </DetailFrame>
  );
}
