import type { ReactElement } from 'react';
import { Card } from '../../../Components/layout/Card';
import { ListRow } from '../../../Components/layout/ListRow';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import { SourceExcerpt } from '../../../Components/source/SourceExcerpt';
import type { ParseError } from '../../../engine/json/types';
import { formatCount } from '../../../models/formatCount';
import { payloadExcerptQuery } from '../../../store/evidence/evidenceQueries';
import { useQuery } from '../../shared/queries/useQuery';
import { QueryErrorBanner } from './QueryErrorBanner';
import type { ReplayedPayload } from './useReplayedPayload';
import { useShowReplayedText } from './useShowReplayedText';

type ParseErrorSectionProps = { payload: ReplayedPayload; parseError: ParseError };

export function ParseErrorSection({ payload, parseError }: ParseErrorSectionProps): ReactElement {
  const showReplayedText = useShowReplayedText(payload);
  const { line, column, message, startOffset, endOffset } = parseError;
  const range = { startOffset, endOffset };
  const excerpt = useQuery(payloadExcerptQuery, { payloadSha: payload.result.payloadSha, range });
  return (
    <>
      <QueryErrorBanner title="The source lines could not be loaded." query={excerpt} />
      <SectionHeading title="Syntax" />
      <Card>
        <ListRow
          title={message}
          titleVariant="body"
          subtitle={`Line ${formatCount(line)}, column ${formatCount(column)}`}
          hasChevron
          onPress={() => showReplayedText({ range })}
        />
        {excerpt.status === 'ready' && <SourceExcerpt lines={excerpt.value} />}
      </Card>
    </>
  );
}
