import type { ReactElement } from 'react';
import { LinkButton } from '../../../Components/controls/LinkButton';
import { Card } from '../../../Components/layout/Card';
import { ListRow } from '../../../Components/layout/ListRow';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import { SchemaErrorCard } from '../../../Components/source/SchemaErrorCard';
import { SourceExcerpt } from '../../../Components/source/SourceExcerpt';
import type { DiffRow } from '../../../engine/diff/rows/types';
import { formatCount, formatQuantity } from '../../../models/formatCount';
import { SIDE_LABELS } from '../../../models/labels';
import type { ExplainedCounterexample } from '../../../store/diff/types';
import { useAppDispatch } from '../../../store/hooks';
import { pushDetail, showSchema } from '../../../store/state/navigationSlice';
import { useCopyText } from '../../shared/actions/useCopyText';
import { ConsequenceCard } from './ConsequenceCard';

type CounterexampleResultProps = { counterexample: ExplainedCounterexample; row: DiffRow };

export function CounterexampleResult({
  counterexample,
  row,
}: CounterexampleResultProps): ReactElement {
  const dispatch = useAppDispatch();
  const copyText = useCopyText('Payload');
  const { payloadText, sourceFileName, error, errorCount, preview } = counterexample;
  const origin =
    sourceFileName === null ? 'Built from the schemas alone' : `Started from ${sourceFileName}`;
  const errorPosition = errorCount > 1 ? ` · 1 of ${formatCount(errorCount)}` : '';

  function showPayload(): void {
    dispatch(
      pushDetail({
        kind: 'document',
        title: 'Generated payload',
        subtitle: origin,
        source: { text: payloadText },
        reveal: { pointer: error.instancePointer },
      }),
    );
  }

  return (
    <>
      <ConsequenceCard counterexample={counterexample} row={row} />
      <SectionHeading title={`${SIDE_LABELS[error.side]} error${errorPosition}`} />
      <SchemaErrorCard
        error={error}
        onShowSchema={() =>
          dispatch(showSchema({ side: error.side, pointer: error.schemaPointer }))
        }
      />
      <SectionHeading
        title="Generated payload"
        action={
          <LinkButton icon="content-copy" label="Copy" onPress={() => copyText(payloadText)} />
        }
      />
      <Card>
        <ListRow
          title={origin}
          titleVariant="captionMedium"
          subtitle={
            preview.lines.length < preview.lineCount
              ? `Open all ${formatQuantity(preview.lineCount, 'line')}`
              : undefined
          }
          hasChevron
          onPress={showPayload}
        />
        <SourceExcerpt lines={preview.lines} />
      </Card>
    </>
  );
}
