import type { ReactElement } from 'react';
import { IconButton } from '../../../Components/controls/IconButton';
import { LoadingState } from '../../../Components/feedback/LoadingState';
import { contentTextQuery } from '../../../store/content/contentTextQuery';
import type { DetailParams } from '../../../store/state/navigationTypes';
import { useCopyText } from '../../shared/actions/useCopyText';
import { DetailFrame } from '../../shared/frames/DetailFrame';
import { PayloadViews } from '../../shared/payloadTree/PayloadViews';
import { QueryErrorState } from '../../shared/queries/QueryErrorState';
import { useQuery } from '../../shared/queries/useQuery';

/** A payload's text of an earlier replay, read-only, checked against that replay's candidate. */
export function ReplayedPayloadPage(props: DetailParams['replayedPayload']): ReactElement {
  const { fileName, sha256, schemas, address, isValidJson, reveal } = props;
  const query = useQuery(contentTextQuery, { sha256 });
  const copyText = useCopyText('Text');
  return (
    <DetailFrame
      title={fileName}
      subtitle="As it was replayed"
      iconButtons={
        query.status === 'ready' && (
          <IconButton icon="content-copy" label="Copy text" onPress={() => copyText(query.value)} />
        )
      }
    >
      {query.status === 'loading' && <LoadingState label="Opening the payload" />}
      {query.status === 'error' && (
        <QueryErrorState title="This payload could not be opened" query={query} />
      )}
      {query.status === 'ready' && (
        <PayloadViews
          text={query.value}
          schema={{ schemas, address }}
          candidateLabel="that replay’s candidate"
          isValidJson={isValidJson}
          reveal={reveal}
        />
      )}
    </DetailFrame>
  );
}
