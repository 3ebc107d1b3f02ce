import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '../../../Components/controls/LinkButton';
import { SearchField } from '../../../Components/controls/SearchField';
import { Card } from '../../../Components/layout/Card';
import { ChoiceRow } from '../../../Components/layout/ChoiceRow';
import { Note } from '../../../Components/layout/Note';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import { Text } from '../../../Components/primitives/Text';
import {
  ALL_ENDPOINTS,
  createEndpointMatcher,
  getEndpointKey,
  NO_ENDPOINTS,
  selectEndpoints,
} from '../../../formats/capture/endpointFilter';
import type {
  EndpointCount,
  EndpointFilter,
  CallCounts,
  HarOptions,
} from '../../../formats/capture/types';
import { formatCount, formatQuantity } from '../../../models/formatCount';
import { spacing } from '../../../theme/metrics';
import { filterByName } from '../search/filterByName';

const INITIAL_ROW_COUNT = 6;
/** The list is not virtualized, so the search reaches the rows beyond these. */
const MAX_ROW_COUNT = 60;

type EndpointListProps = {
  summary: CallCounts;
  bodySide: HarOptions['bodySide'];
  filter: EndpointFilter;
  onChange(filter: EndpointFilter): void;
};

function compareEndpoints(first: EndpointCount, second: EndpointCount): number {
  return second.count - first.count || (getEndpointKey(first) < getEndpointKey(second) ? -1 : 1);
}

function getTitle({ method, pathTemplate }: EndpointCount): string {
  return `${method} ${pathTemplate}`;
}

function formatBodyCount(bodyCount: number, bodySide: HarOptions['bodySide']): string {
  return bodySide === 'both'
    ? formatQuantity(bodyCount, 'body', 'bodies')
    : formatQuantity(bodyCount, bodySide);
}

/** The endpoints of a HAR file that have JSON bodies, the most frequent first. */
export function EndpointList({
  summary,
  bodySide,
  filter,
  onChange,
}: EndpointListProps): ReactElement {
  const [query, setQuery] = useState('');
  const [isExpanded, setIsExpanded] = useState(false);
  const endpoints = useMemo(() => [...summary.endpoints].sort(compareEndpoints), [summary]);
  if (endpoints.length === 0) {
    return (
      <Note
        text={`No ${bodySide === 'both' ? 'call' : bodySide} with a JSON body matches these filters.`}
      />
    );
  }
  const matches = filterByName(endpoints, query, match => `${getTitle(match)} ${match.host}`);
  const rows = matches.slice(0, isExpanded ? MAX_ROW_COUNT : INITIAL_ROW_COUNT);
  const hiddenCount = matches.length - rows.length;
  const isSelected = createEndpointMatcher(filter);
  const selectedCount = endpoints.filter(isSelected).length;
  const isAllSelected = matches.every(isSelected);

  function toggleMatches(): void {
    if (query.trim() === '') {
      onChange(isAllSelected ? NO_ENDPOINTS : ALL_ENDPOINTS);
    } else {
      onChange(selectEndpoints(filter, matches.map(getEndpointKey), !isAllSelected));
    }
  }

  return (
    <>
      <SectionHeading
        title={`${formatCount(selectedCount)} of ${formatQuantity(endpoints.length, 'endpoint')}`}
        action={
          <LinkButton
            label={isAllSelected ? 'Deselect all' : 'Select all'}
            isDisabled={matches.length === 0}
            onPress={toggleMatches}
          />
        }
      />
      {(endpoints.length > INITIAL_ROW_COUNT || query !== '') && (
        <View style={styles.search}>
          <SearchField label="Search endpoints" value={query} onChangeText={setQuery} />
        </View>
      )}
      <Card>
        {rows.map(endpoint => (
          <ChoiceRow
            key={getEndpointKey(endpoint)}
            role="checkbox"
            title={getTitle(endpoint)}
            titleVariant="code"
            subtitle={[endpoint.host, formatBodyCount(endpoint.count, bodySide)]
              .filter(Boolean)
              .join(' · ')}
            isChecked={isSelected(endpoint)}
            onPress={() =>
              onChange(selectEndpoints(filter, [getEndpointKey(endpoint)], !isSelected(endpoint)))
            }
          />
        ))}
        {matches.length === 0 && (
          <Text color="textSecondary" style={styles.messageRow}>
            No endpoint matches. Search by method, path or host.
          </Text>
        )}
        {hiddenCount > 0 && !isExpanded && (
          <LinkButton label="Show more" onPress={() => setIsExpanded(true)} style={styles.link} />
        )}
        {hiddenCount > 0 && isExpanded && (
          <Text color="textSecondary" style={styles.messageRow}>
            {`Search to find the other ${formatCount(hiddenCount)}.`}
          </Text>
        )}
      </Card>
      {summary.unlistedBodyCount > 0 && (
        <Note
          text={`Further endpoints, with ${formatBodyCount(summary.unlistedBodyCount, bodySide)}, are not listed and are ${filter.mode === 'exclude' ? 'included' : 'left out'}.`}
        />
      )}
      <Note text="Headers, cookies and query values are never stored." />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginBottom: spacing.sm },
  link: { paddingHorizontal: spacing.lg },
  messageRow: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
