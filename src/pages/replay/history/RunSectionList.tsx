import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilterChips } from '../../../Components/controls/FilterChips';
import { formatWrappablePointer } from '../../../Components/formatters/formatLongPointer';
import { CardSectionList } from '../../../Components/layout/CardSectionList';
import { ListRow } from '../../../Components/layout/ListRow';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import { formatCount, formatQuantity } from '../../../models/formatCount';
import { spacing } from '../../../theme/metrics';
import type { RunItem, RunSection } from './listRunSections';

const ALL_LABEL = 'All';

type RunItemRowProps = { item: RunItem; onOpenPayload(payloadId: string): void };

function RunItemRow({ item, onOpenPayload }: RunItemRowProps): ReactElement {
  switch (item.kind) {
    case 'payload':
      return (
        <ListRow
          title={item.fileName}
          titleVariant="body"
          truncate="middle"
          subtitle={item.note}
          hasChevron
          onPress={() => onOpenPayload(item.payloadId)}
        />
      );
    case 'deleted':
      return (
        <ListRow
          icon="trash-can-outline"
          title={formatQuantity(item.payloadCount, 'deleted payload')}
          titleVariant="body"
          titleColor="textSecondary"
        />
      );
    case 'change':
      return (
        <ListRow
          title={formatWrappablePointer(item.field)}
          titleVariant="code"
          subtitle={item.message}
        />
      );
  }
}

type RunSectionListProps = Pick<RunItemRowProps, 'onOpenPayload'> & {
  sections: RunSection[];
  header: ReactElement;
  footer?: ReactElement;
  emptyState: ReactElement;
};

/** Chips narrow the list to one section. A chosen one that is absent falls back to all. */
export function RunSectionList({
  sections,
  header,
  onOpenPayload,
  ...listProps
}: RunSectionListProps): ReactElement {
  const [chosenLabel, setChosenLabel] = useState(ALL_LABEL);
  const chosenSection = sections.find(({ label }) => label === chosenLabel);
  const listedSections = useMemo(
    () => (chosenSection ? [chosenSection] : sections),
    [chosenSection, sections],
  );
  const chips = sections.map(({ label, tone, count }) => ({ value: label, label, tone, count }));
  return (
    <CardSectionList
      sections={listedSections}
      renderHeading={({ title, count }) => (
        <SectionHeading title={`${title} · ${formatCount(count)}`} />
      )}
      renderRow={item => <RunItemRow item={item} onOpenPayload={onOpenPayload} />}
      header={
        <>
          {header}
          {sections.length > 1 && (
            <View style={styles.chips}>
              <FilterChips
                label="Filter the list"
                chips={[{ value: ALL_LABEL, label: ALL_LABEL }, ...chips]}
                selectedValue={chosenSection?.label ?? ALL_LABEL}
                onSelect={setChosenLabel}
              />
            </View>
          )}
        </>
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ chips: { marginTop: spacing.sm, marginBottom: -spacing.sm } });
