import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '../../../../Components/controls/SearchField';
import { Card } from '../../../../Components/layout/Card';
import { CardSectionList } from '../../../../Components/layout/CardSectionList';
import { Row } from '../../../../Components/layout/Row';
import { SectionHeading } from '../../../../Components/layout/SectionHeading';
import { Text } from '../../../../Components/primitives/Text';
import type { OccurrenceFilter } from '../../../../engine/fields/types';
import { formatQuantity } from '../../../../models/formatCount';
import { fieldDetailsQuery } from '../../../../store/fields/fieldDetailQueries';
import { fieldChangesQuery } from '../../../../store/fields/fieldListQuery';
import { useAppDispatch } from '../../../../store/hooks';
import { pushDetail } from '../../../../store/state/navigationSlice';
import type { DetailParams } from '../../../../store/state/navigationTypes';
import { spacing } from '../../../../theme/metrics';
import { DetailFrame } from '../../../shared/frames/DetailFrame';
import { PendingQueryState, type PendingTexts } from '../../../shared/queries/PendingQueryState';
import { useQuery } from '../../../shared/queries/useQuery';
import { useTrackedQuery } from '../../../shared/queries/useTrackedQuery';
import { filterByName } from '../../../shared/search/filterByName';
import { listUsableSides } from '../classifyEntries';
import { EntrySummary, getEntryLabel } from '../EntrySummary';
import { formatBodyName } from '../words/formatBodyName';
import { formatFieldPath } from '../words/formatFieldPath';
import { listEntryTags } from '../words/listEntryTags';
import { ChangeSection } from './ChangeSection';
import { describeScope } from './describeScope';
import { FieldGate, type OpenField } from './FieldGate';
import { describeUnlistedValues, listValueSections } from './listValueSections';
import { PresenceSection } from './PresenceSection';
import { SchemaSection } from './SchemaSection';
import { ValueRow } from './ValueRow';

const MAX_UNSEARCHABLE_VALUE_COUNT = 20;

const READING_TEXTS: PendingTexts = {
  loading: 'Reading the values',
  cancelledTitle: 'Reading cancelled',
  restart: 'Read the values',
  errorTitle: 'The values could not be read',
};

function Note({ text }: { text: string | null }): ReactElement | null {
  return text === null ? null : (
    <Text variant="caption" color="textSecondary" style={styles.note}>
      {text}
    </Text>
  );
}

function FieldContent({ field }: { field: OpenField }): ReactElement {
  const dispatch = useAppDispatch();
  const { version, body, fields, entry, entryIndex } = field;
  const { path, steps, statistics } = entry;
  const [searchText, setSearchText] = useState('');
  const detailsQuery = useTrackedQuery(fieldDetailsQuery, {
    ...version,
    layout: fields.layout,
    steps,
    hasScalars: statistics !== null && statistics.distinctCount !== 0,
  });
  const details = detailsQuery.status === 'ready' ? detailsQuery.value : null;
  const changes = useQuery(fieldChangesQuery, version);
  const rowIndexes = changes.status === 'ready' ? changes.value[entryIndex] : [];
  const isChanged = rowIndexes.length > 0;
  const tags = listEntryTags(entry, listUsableSides(body), isChanged);
  const summary = { entry, tags, payloadCount: body.payloadIds.length };
  const allSections = useMemo(() => (details ? listValueSections(details) : []), [details]);
  const sections = useMemo(
    () =>
      allSections.map(({ title, items }) => ({
        title,
        items:
          searchText === '' ? items : filterByName(items, searchText, value => value.valueText),
      })),
    [allSections, searchText],
  );
  const isSearchable = allSections.some(({ items }) => items.length > MAX_UNSEARCHABLE_VALUE_COUNT);
  const hasRepeatedValues = (details?.values[0]?.count ?? 0) > 1;

  function showPayloads(filter: OccurrenceFilter): void {
    dispatch(pushDetail({ kind: 'fieldPayloads', target: { bodyKey: body.key, path }, filter }));
  }

  const header = (
    <>
      <Card>
        <Row accessibilityLabel={getEntryLabel(summary)}>
          <EntrySummary {...summary} />
        </Row>
      </Card>
      <Note text={describeScope(field)} />
      {statistics && (
        <PresenceSection field={field} statistics={statistics} onShowPayloads={showPayloads} />
      )}
      {details && <SchemaSection body={body} schemas={details.schemas} isChanged={isChanged} />}
      {details && isChanged && <ChangeSection rowIndexes={rowIndexes} />}
      {isSearchable && (
        <View style={styles.search}>
          <SearchField label="Find a value" value={searchText} onChangeText={setSearchText} />
        </View>
      )}
    </>
  );
  return (
    <DetailFrame
      title={formatFieldPath(path)}
      subtitle={formatBodyName(body) ?? `Across ${formatQuantity(summary.payloadCount, 'payload')}`}
    >
      <CardSectionList
        hasTallRows
        sections={sections}
        header={header}
        emptyState={<Note text={searchText === '' ? null : 'No value matches.'} />}
        footer={
          details ? (
            <Note text={describeUnlistedValues(details)} />
          ) : (
            <PendingQueryState query={detailsQuery} texts={READING_TEXTS} />
          )
        }
        renderHeading={({ title }) => <SectionHeading title={title} />}
        renderRow={value => (
          <ValueRow
            value={value}
            totalCount={statistics?.valueCount ?? 0}
            hasBar={hasRepeatedValues}
            onPress={() => showPayloads({ kind: 'value', valueText: value.valueText })}
          />
        )}
      />
    </DetailFrame>
  );
}

/** One field across the payloads: its presence, types, schemas, changes and values. */
export function FieldPage({ target }: DetailParams['field']): ReactElement {
  return (
    <FieldGate target={target}>
      {field => <FieldContent key={field.entry.path} field={field} />}
    </FieldGate>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
  search: { paddingTop: spacing.lg },
});
