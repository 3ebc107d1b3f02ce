import { memo, type ReactElement } from 'react';
import { CardSegment } from '../../../../Components/layout/CardSegment';
import { Row } from '../../../../Components/layout/Row';
import type { FieldBody } from '../../../../store/fields/fieldBodiesQuery';
import { useAppDispatch } from '../../../../store/hooks';
import { showDetail } from '../../../../store/state/navigationSlice';
import { listUsableSides } from '../classifyEntries';
import { EntrySummary, getEntryLabel } from '../EntrySummary';
import { listEntryTags } from '../words/listEntryTags';
import type { ListedField } from './useFieldList';

type FieldRowProps = ListedField & {
  body: FieldBody;
  isFirst: boolean;
  isLast: boolean;
  isOpen: boolean;
};

export const FieldRow = memo(function FieldRow({
  entry,
  isChanged,
  body,
  isFirst,
  isLast,
  isOpen,
}: FieldRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const tags = listEntryTags(entry, listUsableSides(body), isChanged);
  const summary = { entry, tags, payloadCount: body.payloadIds.length };
  const target = { bodyKey: body.key, path: entry.path };
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <Row
        accessibilityLabel={getEntryLabel(summary)}
        isSelected={isOpen}
        onPress={() => dispatch(showDetail({ kind: 'field', target }))}
      >
        <EntrySummary {...summary} />
      </Row>
    </CardSegment>
  );
});
