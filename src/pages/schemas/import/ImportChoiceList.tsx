import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '../../../Components/controls/LinkButton';
import { SearchField } from '../../../Components/controls/SearchField';
import { EmptyState } from '../../../Components/feedback/EmptyState';
import { Card } from '../../../Components/layout/Card';
import { CardSegment } from '../../../Components/layout/CardSegment';
import { ChoiceRow } from '../../../Components/layout/ChoiceRow';
import { PAGE_CONTENT_STYLE } from '../../../Components/layout/PageScrollView';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import { VirtualList } from '../../../Components/list/VirtualList';
import { Text } from '../../../Components/primitives/Text';
import { formatCount } from '../../../models/formatCount';
import { getRootKind } from '../../../store/schemaImport/rootSelection';
import type { PendingImport } from '../../../store/state/schemaImportTypes';
import { spacing } from '../../../theme/metrics';
import { filterByName } from '../../shared/search/filterByName';
import { ROOT_KIND_LABELS } from './describeRoots';

type ImportChoiceListProps = {
  choices: PendingImport;
  selectedNames: string[];
  onSelect(names: string[]): void;
  header: ReactNode;
};

const MIN_SEARCHABLE_FILE_COUNT = 8;

const LABELS = {
  files: {
    instruction:
      'Choose the root schema, or several to make one union. The files they refer to are bundled in.',
    search: 'Search files',
    heading: 'Files',
    noMatch: 'No file matches',
  },
  apiFiles: {
    instruction:
      'Choose the API to take whole, or one schema. The files it refers to are bundled in.',
    search: 'Search names',
    heading: 'Contents',
    noMatch: 'No name matches',
  },
  openApi: {
    instruction: 'Take the whole API, or one component with the components it refers to.',
    search: 'Search components',
    heading: 'Components',
    noMatch: 'No component matches',
  },
};

/** The components of an API follow its file, which is first. */
function listChoiceNames(choices: PendingImport): string[] {
  return choices.kind === 'files'
    ? [choices.names[0], ...choices.componentNames, ...choices.names.slice(1)]
    : choices.names;
}

export function ImportChoiceList({
  choices,
  selectedNames,
  onSelect,
  header,
}: ImportChoiceListProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const { kind } = choices;
  const names = useMemo(() => listChoiceNames(choices), [choices]);
  const hasApiFile = choices.kind === 'files' && choices.apiNames.length > 0;
  const labels = LABELS[hasApiFile ? 'apiFiles' : kind];
  const matches = useMemo(() => filterByName(names, searchText, name => name), [names, searchText]);
  const isSearchable = names.length >= (kind === 'openApi' ? 1 : MIN_SEARCHABLE_FILE_COUNT);
  const isSchema = (name: string): boolean => getRootKind(choices, name) === 'schema';

  function selectName(name: string): void {
    if (!isSchema(name)) {
      onSelect([name]);
      return;
    }
    const otherNames = selectedNames.filter(other => other !== name && isSchema(other));
    onSelect(selectedNames.includes(name) ? otherNames : [...otherNames, name]);
  }

  const selectionLink =
    matches.length < names.length || selectedNames.length === 0 ? (
      <LinkButton
        label={matches.length < names.length ? 'Select only these' : 'Select all'}
        onPress={() => onSelect(matches)}
      />
    ) : (
      <LinkButton label="Clear selection" onPress={() => onSelect([])} />
    );

  return (
    <VirtualList
      data={matches}
      keyExtractor={name => name}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={PAGE_CONTENT_STYLE}
      ListHeaderComponent={
        <>
          <View style={styles.header}>
            <Text color="textSecondary">{labels.instruction}</Text>
            {header}
            {isSearchable && (
              <SearchField label={labels.search} value={searchText} onChangeText={setSearchText} />
            )}
            {kind === 'openApi' && searchText === '' && (
              <Card>
                <ChoiceRow
                  role="radio"
                  title={ROOT_KIND_LABELS.api}
                  subtitle="Every request and response"
                  isChecked={selectedNames.length === 0}
                  onPress={() => onSelect([])}
                />
              </Card>
            )}
          </View>
          {matches.length > 0 && (
            <SectionHeading
              title={`${labels.heading} · ${formatCount(matches.length)}`}
              action={kind === 'files' && !hasApiFile && names.length > 1 && selectionLink}
            />
          )}
        </>
      }
      ListEmptyComponent={
        names.length === 0 ? undefined : (
          <EmptyState
            isInline
            icon="magnify"
            tone="neutral"
            title={labels.noMatch}
            message="Try a shorter part of the name."
          />
        )
      }
      renderItem={({ item: name, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === matches.length - 1}>
          <ChoiceRow
            role={isSchema(name) ? 'checkbox' : 'radio'}
            title={name}
            subtitle={
              hasApiFile && !isSchema(name)
                ? ROOT_KIND_LABELS[getRootKind(choices, name)]
                : undefined
            }
            isChecked={selectedNames.includes(name)}
            onPress={() => selectName(name)}
          />
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
