import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../Components/controls/Button';
import { EmptyState } from '../../../../Components/feedback/EmptyState';
import { formatLongPointer } from '../../../../Components/formatters/formatLongPointer';
import { BottomActionBar } from '../../../../Components/layout/BottomActionBar';
import { CardSectionList } from '../../../../Components/layout/CardSectionList';
import { Row } from '../../../../Components/layout/Row';
import { SectionHeading } from '../../../../Components/layout/SectionHeading';
import { Text } from '../../../../Components/primitives/Text';
import { JsonText } from '../../../../Components/source/JsonText';
import type { OccurrenceFilter } from '../../../../engine/fields/types';
import { formatCount, formatQuantity } from '../../../../models/formatCount';
import {
  fieldOccurrencesQuery,
  type PayloadOccurrence,
} from '../../../../store/fields/fieldDetailQueries';
import { useAppDispatch } from '../../../../store/hooks';
import { showCorpusPayloads } from '../../../../store/search/showCorpusPayloads';
import { pushDetail } from '../../../../store/state/navigationSlice';
import type { DetailParams } from '../../../../store/state/navigationTypes';
import { spacing } from '../../../../theme/metrics';
import { DetailFrame } from '../../../shared/frames/DetailFrame';
import { PendingQueryState, type PendingTexts } from '../../../shared/queries/PendingQueryState';
import { useTrackedQuery } from '../../../shared/queries/useTrackedQuery';
import { usePayloads } from '../../../shared/queries/workspaceHooks';
import { formatBodyName } from '../words/formatBodyName';
import { describeFilter } from './describeFilter';
import { FieldGate, type OpenField } from './FieldGate';

const FINDING_TEXTS: PendingTexts = {
  loading: 'Finding the payloads',
  cancelledTitle: 'Search cancelled',
  restart: 'Find the payloads',
  errorTitle: 'The payloads could not be read',
};

type OccurrenceRowProps = { occurrence: PayloadOccurrence; fileName: string };

function OccurrenceRow({ occurrence, fileName }: OccurrenceRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const { payloadId, pointer, count, valuePreview } = occurrence;
  const location = `${formatLongPointer(pointer)}${count > 1 ? ` and ${formatCount(count - 1)} more` : ''}`;
  return (
    <Row
      hasChevron
      accessibilityLabel={[fileName, location, valuePreview].filter(Boolean).join(', ')}
      onPress={() =>
        dispatch(pushDetail({ kind: 'payloadEditor', payloadId, reveal: { pointer } }))
      }
    >
      <View style={styles.texts}>
        <Text variant="bodyMedium" truncate="middle">
          {fileName}
        </Text>
        <View style={styles.location}>
          <Text variant="code" color="textSecondary">
            {location}
          </Text>
          {valuePreview !== null && <JsonText text={valuePreview} truncate="tail" />}
        </View>
      </View>
    </Row>
  );
}

type OccurrenceListProps = { occurrences: PayloadOccurrence[]; label: string };

function OccurrenceList({ occurrences, label }: OccurrenceListProps): ReactElement {
  const dispatch = useAppDispatch();
  const payloads = usePayloads();
  const fileNames = useMemo(
    () => new Map(payloads.map(({ id, fileName }) => [id, fileName])),
    [payloads],
  );
  const sections = useMemo(() => [{ items: occurrences }], [occurrences]);
  if (occurrences.length === 0) {
    return (
      <EmptyState
        icon="file-search-outline"
        tone="neutral"
        title="No payloads"
        message="No payload matches this any longer."
      />
    );
  }
  const payloadIds = occurrences.map(({ payloadId }) => payloadId);
  return (
    <>
      <CardSectionList
        sections={sections}
        renderHeading={({ items }) => (
          <SectionHeading isFirst title={formatQuantity(items.length, 'payload')} />
        )}
        renderRow={occurrence => (
          <OccurrenceRow
            occurrence={occurrence}
            fileName={fileNames.get(occurrence.payloadId) ?? ''}
          />
        )}
      />
      <BottomActionBar>
        <Button
          variant="secondary"
          icon="file-multiple-outline"
          label="Show in Payloads"
          onPress={() => dispatch(showCorpusPayloads({ label, payloadIds }))}
        />
      </BottomActionBar>
    </>
  );
}

type FieldPayloadsProps = { field: OpenField; filter: OccurrenceFilter };

function FieldPayloads({ field, filter }: FieldPayloadsProps): ReactElement {
  const { version, body, fields, entry } = field;
  const query = useTrackedQuery(fieldOccurrencesQuery, {
    ...version,
    layout: fields.layout,
    steps: entry.steps,
    filter,
  });
  const label = describeFilter(entry.path, filter);
  return (
    <DetailFrame title={label} subtitle={formatBodyName(body) ?? undefined}>
      {query.status === 'ready' ? (
        <OccurrenceList occurrences={query.value} label={label} />
      ) : (
        <PendingQueryState query={query} texts={FINDING_TEXTS} />
      )}
    </DetailFrame>
  );
}

/** The payloads behind one of a field's counts. Each opens at the location. */
export function FieldPayloadsPage({ target, filter }: DetailParams['fieldPayloads']): ReactElement {
  return (
    <FieldGate target={target}>
      {field => <FieldPayloads field={field} filter={filter} />}
    </FieldGate>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: spacing.xxs },
  location: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
