import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../../Components/controls/IconButton';
import { LinkButton } from '../../../../Components/controls/LinkButton';
import { SearchField } from '../../../../Components/controls/SearchField';
import { EmptyState } from '../../../../Components/feedback/EmptyState';
import { CardSectionList } from '../../../../Components/layout/CardSectionList';
import { Note } from '../../../../Components/layout/Note';
import { SectionHeading } from '../../../../Components/layout/SectionHeading';
import type { OccurrenceFilter } from '../../../../engine/fields/types';
import { EMPTY_VALUE_LIST } from '../../../../engine/fields/ValueCounter';
import { formatCount, formatQuantity } from '../../../../models/formatCount';
import {
  fieldSchemasQuery,
  distinctValuesQuery,
} from '../../../../store/fields/fieldDetailQueries';
import { useAppDispatch } from '../../../../store/hooks';
import { pushDetail } from '../../../../store/state/navigationSlice';
import type { DetailParams } from '../../../../store/state/navigationTypes';
import { PAGE_PADDING, spacing } from '../../../../theme/metrics';
import { DetailFrame } from '../../../shared/frames/DetailFrame';
import { PendingQueryState, type PendingTexts } from '../../../shared/queries/PendingQueryState';
import { useQuery } from '../../../shared/queries/useQuery';
import { useTrackedQuery } from '../../../shared/queries/useTrackedQuery';
import { filterByName } from '../../../shared/search/filterByName';
import { formatBodyName } from '../words/formatBodyName';
import { formatFieldPath } from '../words/formatFieldPath';
import { FieldGate, type OpenField } from './FieldGate';
import { FieldOverview } from './FieldOverview';
import { describeUnlistedValues, listValueSections } from './listValueSections';
import { ValueRow } from './ValueRow';

const MAX_UNSEARCHABLE_VALUE_COUNT = 12;
const SEARCH_LABEL = 'Find a value';

const READING_TEXTS: PendingTexts = {
  loading: 'Reading the values',
  cancelledTitle: 'Reading cancelled',
  restart: 'Read the values',
  errorTitle: 'The values could not be read',
};

function FieldContent({ field }: { field: OpenField }): ReactElement {
  const dispatch = useAppDispatch();
  const { version, body, fields, entry } = field;
  const { path, steps, statistics } = entry;
  // Null while the search is closed. An open one replaces the overview, to stay above the keyboard.
  const [searchText, setSearchText] = useState<string | null>(null);
  const fieldVersion = { ...version, layout: fields.layout, steps };
  const hasScalars = statistics !== null && statistics.distinctCount !== 0;
  const schemasQuery = useQuery(fieldSchemasQuery, fieldVersion);
  const valuesQuery = useTrackedQuery(distinctValuesQuery, hasScalars ? fieldVersion : null);
  const schemas = schemasQuery.status === 'ready' ? schemasQuery.value : null;
  const readValueList = valuesQuery.status === 'ready' ? valuesQuery.value : null;
  const valueList = hasScalars ? readValueList : EMPTY_VALUE_LIST;
  const allSections = useMemo(
    () => (valueList ? listValueSections(valueList, schemas ?? []) : []),
    [valueList, schemas],
  );
  const sections = useMemo(
    () =>
      allSections.map(section => {
        if (!searchText) {
          return section;
        }
        const items = filterByName(section.items, searchText, value => value.valueText);
        return { title: `${section.title} · ${formatCount(items.length)} found`, items };
      }),
    [allSections, searchText],
  );
  const isSearching = searchText !== null;
  const isSearchable = allSections.some(({ items }) => items.length > MAX_UNSEARCHABLE_VALUE_COUNT);
  const hasRepeatedValues = (valueList?.values[0]?.count ?? 0) > 1;

  function showPayloads(filter: OccurrenceFilter): void {
    dispatch(pushDetail({ kind: 'fieldPayloads', target: { bodyKey: body.key, path }, filter }));
  }

  const overview = (
    <FieldOverview field={field} schemasQuery={schemasQuery} onShowPayloads={showPayloads} />
  );
  return (
    <DetailFrame
      title={formatFieldPath(path)}
      subtitle={
        formatBodyName(body) ?? `Across ${formatQuantity(body.payloadIds.length, 'payload')}`
      }
      iconButtons={
        isSearchable &&
        !isSearching && (
          <IconButton
            icon="magnify"
            color="accent"
            label={SEARCH_LABEL}
            onPress={() => setSearchText('')}
          />
        )
      }
    >
      {isSearching && (
        <View style={styles.toolbar}>
          <View style={styles.search}>
            <SearchField
              autoFocus
              label={SEARCH_LABEL}
              value={searchText}
              onChangeText={setSearchText}
            />
          </View>
          <LinkButton size="regular" label="Done" onPress={() => setSearchText(null)} />
        </View>
      )}
      <CardSectionList
        key={String(isSearching)}
        hasTallRows
        sections={sections}
        header={isSearching ? undefined : overview}
        emptyState={
          isSearching ? (
            <EmptyState isInline icon="magnify" tone="neutral" title="No matches" />
          ) : undefined
        }
        footer={
          valueList ? (
            <Note text={describeUnlistedValues(valueList)} />
          ) : (
            <PendingQueryState query={valuesQuery} texts={READING_TEXTS} />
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
  toolbar: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: PAGE_PADDING,
    paddingTop: spacing.xs,
  },
  search: { flex: 1 },
});
