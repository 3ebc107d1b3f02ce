import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '../../../Components/controls/LinkButton';
import { SearchField } from '../../../Components/controls/SearchField';
import { EmptyState } from '../../../Components/feedback/EmptyState';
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
  openApi: {
    instruction: 'Choose a component. It is imported with the components it refers to.',
    search: 'Search components',
    heading: 'Components',
    noMatch: 'No component matches',
  },
};

export function ImportChoiceList({
  choices: { kind, names },
  selectedNames,
  onSelect,
  header,
}: ImportChoiceListProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const labels = LABELS[kind];
  const matches = useMemo(() => filterByName(names, searchText, name => name), [names, searchText]);
  const allowsSeveral = kind === 'files';

  function selectName(name: string): void {
    const otherNames = allowsSeveral ? selectedNames.filter(other => other !== name) : [];
    const isDeselected = allowsSeveral && selectedNames.includes(name);
    onSelect(isDeselected ? otherNames : [...otherNames, name]);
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
            {(kind === 'openApi' || names.length >= MIN_SEARCHABLE_FILE_COUNT) && (
              <SearchField label={labels.search} value={searchText} onChangeText={setSearchText} />
            )}
          </View>
          {matches.length > 0 && (
            <SectionHeading
              title={`${labels.heading} · ${formatCount(matches.length)}`}
              action={allowsSeveral && names.length > 1 && selectionLink}
            />
          )}
        </>
      }
      ListEmptyComponent={
        <EmptyState
          isInline
          icon="magnify"
          tone="neutral"
          title={labels.noMatch}
          message="Try a shorter part of the name."
        />
      }
      renderItem={({ item: name, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === matches.length - 1}>
          <ChoiceRow
            role={allowsSeveral ? 'checkbox' : 'radio'}
            title={name}
            isChecked={selectedNames.includes(name)}
            onPress={() => selectName(name)}
          />
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
