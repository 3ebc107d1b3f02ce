import { FlashList } from '@shopify/flash-list';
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
import { Text } from '../../../Components/primitives/Text';
import { formatCount } from '../../../models/formatCount';
import type { PendingImport } from '../../../store/state/schemaImportTypes';
import { spacing } from '../../../theme/metrics';
import { filterByName } from '../../shared/search/filterByName';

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
    instruction: 'Choose the description of the API. The files it refers to are bundled in.',
    search: 'Search files',
    heading: 'Files',
    noMatch: 'No file matches',
  },
  openApi: {
    instruction: 'Take the whole API, or one component with the components it refers to.',
    search: 'Search components',
    heading: 'Components',
    noMatch: 'No component matches',
  },
};

export function ImportChoiceList({
  choices,
  selectedNames,
  onSelect,
  header,
}: ImportChoiceListProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const { kind, names } = choices;
  const apiNames = choices.kind === 'files' ? choices.apiNames : [];
  const labels = LABELS[apiNames.length > 0 ? 'apiFiles' : kind];
  const matches = useMemo(() => filterByName(names, searchText, name => name), [names, searchText]);
  const allowsSeveral = kind === 'files';
  const isSearchable = names.length >= (kind === 'openApi' ? 1 : MIN_SEARCHABLE_FILE_COUNT);

  function selectName(name: string): void {
    if (!allowsSeveral || apiNames.includes(name)) {
      onSelect([name]);
      return;
    }
    const otherNames = selectedNames.filter(other => other !== name && !apiNames.includes(other));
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
    <FlashList
      data={matches}
      extraData={selectedNames}
      keyExtractor={name => name}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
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
                  title="Whole API"
                  subtitle="Every operation, with its requests and responses"
                  isChecked={selectedNames.length === 0}
                  onPress={() => onSelect([])}
                />
              </Card>
            )}
          </View>
          {matches.length > 0 && (
            <SectionHeading
              title={`${labels.heading} · ${formatCount(matches.length)}`}
              action={allowsSeveral && apiNames.length === 0 && names.length > 1 && selectionLink}
            />
          )}
        </>
      }
      ListEmptyComponent={
        names.length === 0 ? null : (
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
            role={allowsSeveral && !apiNames.includes(name) ? 'checkbox' : 'radio'}
            title={name}
            subtitle={apiNames.includes(name) ? 'Whole API' : undefined}
            isChecked={selectedNames.includes(name)}
            onPress={() => selectName(name)}
          />
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
