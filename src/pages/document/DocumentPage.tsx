import type { ReactElement } from 'react';
import { IconButton } from '../../Components/controls/IconButton';
import { LoadingState } from '../../Components/feedback/LoadingState';
import { contentTextQuery } from '../../store/content/contentTextQuery';
import type { DetailParams } from '../../store/state/navigationTypes';
import { useCopyText } from '../shared/actions/useCopyText';
import { DetailFrame } from '../shared/frames/DetailFrame';
import { QueryErrorState } from '../shared/queries/QueryErrorState';
import { useQuery } from '../shared/queries/useQuery';
import { DocumentEditor } from './DocumentEditor';

export function DocumentPage({
  title,
  subtitle,
  source,
  reveal,
}: DetailParams['document']): ReactElement {
  const copyText = useCopyText('Text');
  const query = useQuery(contentTextQuery, 'sha256' in source ? source : null);
  const state = 'text' in source ? ({ status: 'ready', value: source.text } as const) : query;
  return (
    <DetailFrame
      title={title}
      subtitle={subtitle}
      iconButtons={
        state.status === 'ready' && (
          <IconButton icon="content-copy" label="Copy text" onPress={() => copyText(state.value)} />
        )
      }
    >
      {state.status === 'loading' && <LoadingState label="Opening the document" />}
      {state.status === 'error' && (
        <QueryErrorState title="This document could not be opened" query={state} />
      )}
      {state.status === 'ready' && (
        <DocumentEditor
          accessibilityLabel="Document text"
          text={state.value}
          revealRequest={reveal}
          statusContent="Read-only"
        />
      )}
    </DetailFrame>
  );
}
