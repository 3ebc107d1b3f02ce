import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FilterChips } from '../../../Components/controls/FilterChips';
import { PAGE_CONTENT_STYLE } from '../../../Components/layout/PageScrollView';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import { Text } from '../../../Components/primitives/Text';
import type { FormattedDiff } from '../../../store/diff/types';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { setDiffFilter } from '../../../store/state/diffSlice';
import { selectFirstDetail } from '../../../store/state/navigationSlice';
import { spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { DiffBanner } from './DiffBanner';
import { DiffEntryRow } from './DiffEntryRow';
import { filterEntries, listDiffItems, type DiffItem } from './listDiffItems';
import { useDiffFilter } from './useDiffFilter';
import { useImpact } from './useImpact';
import { useScrollRestoration } from './useScrollRestoration';

const SEVERITY_NOTE =
  'Severities are for payloads that you receive, such as requests. In a response, a change that loosens can break its readers.';

export function DiffList({
  diff,
  diffKey,
}: {
  diff: FormattedDiff;
  diffKey: string;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { isSplit, hasLargeText } = useLayout();
  const { rows, failClosedSides } = diff;
  const impact = useImpact(diff);
  const measuredImpact = impact.status === 'ready' ? impact.value : null;
  const { filter, chips } = useDiffFilter(rows, measuredImpact);
  const items = useMemo(
    () => listDiffItems(rows, filterEntries(rows, filter, measuredImpact)),
    [rows, filter, measuredImpact],
  );
  const { listRef, initialScrollProps } = useScrollRestoration(`${diffKey} ${filter}`);
  const detail = useAppSelector(selectFirstDetail);
  const selectedIndex = isSplit && detail?.kind === 'counterexample' ? detail.entryIndex : null;
  const isWide = isSplit && detail === undefined && !hasLargeText;

  function renderItem({ item, index }: { item: DiffItem; index: number }): ReactElement {
    if (item.kind === 'heading') {
      return <SectionHeading title={item.title} isFirst={index === 0 && chips.length === 0} />;
    }
    const isSelected = item.entryIndex === selectedIndex;
    return <DiffEntryRow item={item} impact={impact} isWide={isWide} isSelected={isSelected} />;
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={item => (item.kind === 'heading' ? item.title : String(item.entryIndex))}
      getItemType={item => item.kind}
      {...initialScrollProps}
      contentContainerStyle={PAGE_CONTENT_STYLE}
      ListFooterComponent={
        <Text variant="caption" color="textSecondary" style={styles.note}>
          {SEVERITY_NOTE}
        </Text>
      }
      ListHeaderComponent={
        <>
          <DiffBanner failClosedSides={failClosedSides} impact={impact} />
          {chips.length > 0 && (
            <FilterChips
              label="Filter changes"
              chips={chips}
              selectedValue={filter}
              onSelect={value => dispatch(setDiffFilter(value))}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ note: { marginTop: spacing.md } });
