import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../Components/controls/Button';
import { SearchField } from '../../../Components/controls/SearchField';
import { Dialog } from '../../../Components/dialogs/Dialog';
import { DialogButtons } from '../../../Components/dialogs/DialogButtons';
import { useCloseThenRun } from '../../../Components/dialogs/useCloseThenRun';
import { EmptyState } from '../../../Components/feedback/EmptyState';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import { VirtualList } from '../../../Components/list/VirtualList';
import { spacing } from '../../../theme/metrics';
import type { Query } from '../queries/useQuery';
import { createWordMatcher } from '../search/createWordMatcher';
import type { LabelStyle } from './OptionLabel';
import { PendingCard } from './PendingCard';
import { OptionRow, type PickerOption } from './OptionRow';

export type PickerSection = { title: string; options: PickerOption[] };

type PickerDialogProps = {
  title: string;
  message?: string;
  /** The query that `sections` come from. They are shown once it is ready. */
  source?: Query<unknown>;
  sections: PickerSection[];
  labelStyle?: LabelStyle;
  selectedValue?: string | null;
  searchLabel?: string;
  /** Makes options of the search text itself. They follow the matches. */
  listTypedOptions?(searchText: string, matches: PickerOption[]): PickerOption[];
  /** A button that replaces the picker with a dialog in which the user types a value. */
  entry?: { label: string; dialog: ReactElement };
  /** For a choice that leads to another. Otherwise `onClose` is called before `onSelect`. */
  staysOpen?: boolean;
  onSelect(value: string): void;
  onClose(): void;
};

/** A string is the heading of a section. */
type PickerItem = string | PickerOption;

const MAX_UNSEARCHABLE_OPTION_COUNT = 8;

function listItems({ title, options }: PickerSection): PickerItem[] {
  return options.length === 0 ? [] : [title, ...options];
}

/** Chooses one of a few options, or one of many from a virtualized list with a search field. */
export function PickerDialog(props: PickerDialogProps): ReactElement {
  const { source, sections, labelStyle = 'code', listTypedOptions, entry, onClose } = props;
  const [searchText, setSearchText] = useState('');
  const [isEntering, setIsEntering] = useState(false);
  const closeThenRun = useCloseThenRun(onClose);
  if (entry && isEntering) {
    return entry.dialog;
  }

  const isMatch = createWordMatcher(searchText);
  const isSearchable =
    listTypedOptions !== undefined ||
    sections.flatMap(section => section.options).length > MAX_UNSEARCHABLE_OPTION_COUNT;
  const matchingSections = sections.map(({ title, options }) => ({
    title,
    options: options.filter(option => isMatch(option.title)),
  }));
  const matches = matchingSections.flatMap(section => section.options);
  const typedSection = {
    title: 'As typed',
    options: listTypedOptions?.(searchText, matches) ?? [],
  };
  const items = matchingSections.concat(typedSection).flatMap(listItems);
  const emptyState = (
    <EmptyState
      isInline
      icon="magnify"
      title={searchText ? 'No matches' : 'Nothing to suggest'}
      message={listTypedOptions ? 'Type a name above.' : undefined}
    />
  );

  function selectOption({ value }: PickerOption): void {
    if (props.staysOpen) {
      props.onSelect(value);
    } else {
      closeThenRun(() => props.onSelect(value));
    }
  }

  function renderItem(item: PickerItem): ReactElement {
    return typeof item === 'string' ? (
      <View style={styles.heading}>
        <SectionHeading title={item} isFirst={item === items[0] && !isSearchable} />
      </View>
    ) : (
      <OptionRow
        option={item}
        labelStyle={item.labelStyle ?? labelStyle}
        isSelected={item.value === props.selectedValue}
        onPress={() => selectOption(item)}
      />
    );
  }

  function renderContent(): ReactElement | ReactElement[] {
    if (source && source.status !== 'ready') {
      return (
        <View style={styles.padded}>
          <PendingCard query={source} label="Reading the payloads" />
        </View>
      );
    }
    if (!isSearchable) {
      const rows = items.map((item, index) => <Fragment key={index}>{renderItem(item)}</Fragment>);
      return rows.length === 0 ? emptyState : rows;
    }
    return (
      <>
        <View style={styles.padded}>
          <SearchField
            label={props.searchLabel ?? 'Search'}
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
        <VirtualList
          data={items}
          renderItem={({ item }) => renderItem(item)}
          ListEmptyComponent={emptyState}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
        />
      </>
    );
  }

  return (
    <Dialog
      title={props.title}
      message={props.message}
      contentLayout={isSearchable ? 'list' : 'rows'}
      onClose={onClose}
      footer={
        entry ? (
          <DialogButtons
            onCancel={onClose}
            confirm={{
              label: entry.label,
              variant: 'secondary',
              onPress: () => setIsEntering(true),
            }}
          />
        ) : (
          <Button variant="secondary" label="Cancel" onPress={onClose} />
        )
      }
    >
      {renderContent()}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.md },
  padded: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
