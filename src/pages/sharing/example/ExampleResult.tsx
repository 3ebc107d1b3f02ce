import type { ReactElement } from 'react';
import { Card } from '../../../Components/layout/Card';
import { DeferredMount } from '../../../Components/layout/DeferredMount';
import { ListRow } from '../../../Components/layout/ListRow';
import { Row } from '../../../Components/layout/Row';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import { ErrorTitle } from '../../../Components/source/ErrorTitle';
import { SourceExcerpt } from '../../../Components/source/SourceExcerpt';
import { formatQuantity } from '../../../models/formatCount';
import { EXAMPLE_FILE_NAME, type ShownExample } from '../../../models/sharing';
import { useAppDispatch } from '../../../store/hooks';
import { pushDetail } from '../../../store/state/navigationSlice';
import { ExpandableCard } from '../common/ExpandableCard';
import { MarkSections } from '../common/MarkSections';
import { ExampleSummaryCard } from './ExampleSummaryCard';

export function ExampleResult({ example }: { example: ShownExample }): ReactElement {
  const dispatch = useAppDispatch();
  const { text, marks, errors, preview } = example;
  const isClipped = preview.lines.length < preview.lineCount;
  return (
    <>
      <ExampleSummaryCard example={example} />
      <MarkSections
        marks={marks.map(mark => ({ mark, fileName: EXAMPLE_FILE_NAME, exampleText: text }))}
      />
      <SectionHeading title={`Rejected by the ${errors[0].side}`} />
      <ExpandableCard
        items={errors}
        renderRow={(error, index) => (
          <Row key={index}>
            <ErrorTitle error={error} />
          </Row>
        )}
      />
      <SectionHeading title="What is shared" />
      <Card>
        <ListRow
          title={EXAMPLE_FILE_NAME}
          titleVariant="captionMedium"
          subtitle={isClipped ? `Open all ${formatQuantity(preview.lineCount, 'line')}` : undefined}
          hasChevron
          onPress={() =>
            dispatch(pushDetail({ kind: 'document', title: EXAMPLE_FILE_NAME, source: { text } }))
          }
        />
        <DeferredMount>
          <SourceExcerpt lines={preview.lines} />
        </DeferredMount>
      </Card>
    </>
  );
}
