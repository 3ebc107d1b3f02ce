import type { ReactElement } from 'react';
import { LoadingState } from '../../Components/feedback/LoadingState';
import { documentTextQuery } from '../../store/schemas/documentQueries';
import type { DetailParams } from '../../store/state/navigationTypes';
import { DetailFrame } from '../shared/frames/DetailFrame';
import { QueryErrorState } from '../shared/queries/QueryErrorState';
import { useQuery } from '../shared/queries/useQuery';
import { DescriptionPartPage } from './DescriptionPartPage';
import { ReadOnlyDocument } from './ReadOnlyDocument';

export function DocumentPage({
  title,
  subtitle,
  source,
  reveal,
}: DetailParams['document']): ReactElement {
  const query = useQuery(documentTextQuery, 'sha256' in source ? source : null);
  const document = { title, subtitle, reveal };
  if ('text' in source) {
    return <ReadOnlyDocument {...document} text={source.text} />;
  }
  if (query.status === 'ready' && query.value !== null) {
    return <ReadOnlyDocument {...document} text={query.value} />;
  }
  if (query.status === 'ready') {
    return <DescriptionPartPage {...document} sha256={source.sha256} />;
  }
  return (
    <DetailFrame title={title} subtitle={subtitle}>
      {query.status === 'loading' ? (
        <LoadingState label="Opening the document" />
      ) : (
        <QueryErrorState title="This document could not be opened" query={query} />
      )}
    </DetailFrame>
  );
}
