import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PAGE_CONTENT_STYLE } from '../../../Components/layout/PageScrollView';
import { VirtualList } from '../../../Components/list/VirtualList';
import type { ReplayResult } from '../../../models/replay';
import { useAppSelector } from '../../../store/hooks';
import { selectHasOpenDetail } from '../../../store/state/navigationSlice';
import { selectReplayFilter } from '../../../store/state/replaySlice';
import { spacing } from '../../../theme/metrics';
import { useDefaultDetail } from '../../shared/frames/useDefaultDetail';
import { NoMatchesState } from '../../shared/payloadList/NoMatchesState';
import { SearchStatus } from '../../shared/payloadList/SearchStatus';
import { SearchToolbar } from '../../shared/payloadList/SearchToolbar';
import { SelectionBar } from '../../shared/payloadList/SelectionBar';
import { useDefaultPayloadId } from '../../shared/payloadList/useDefaultPayloadId';
import { selectListedResults, selectResultMatches } from '../../shared/replay/selectListedResults';
import { MatrixHeading } from './MatrixHeading';
import { getMatrixLayout } from './matrixLayout';
import { MatrixRow } from './MatrixRow';
import { useMatrixScrolling } from './useMatrixScrolling';
import { useResultSelection } from './useResultSelection';
import { useSetFilter } from './useSetFilter';

type ImpactMatrixProps = { allResults: ReplayResult[]; header: ReactNode };

/** The page's header, the tab bar or the summary, the chips, the search and the column heading. */
const RESERVED_HEIGHT = 240;

export function ImpactMatrix({ allResults, header }: ImpactMatrixProps): ReactElement {
  const results = useAppSelector(selectListedResults);
  const matches = useAppSelector(selectResultMatches);
  const isFiltered = useAppSelector(state => selectReplayFilter(state).kind !== 'all');
  const setFilter = useSetFilter();
  const selection = useResultSelection();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [listWidth, setListWidth] = useState(windowWidth);
  const layout = useMemo(
    () => getMatrixLayout(allResults, listWidth, fontScale),
    [allResults, listWidth, fontScale],
  );

  const defaultId = useDefaultPayloadId('replay', results.at(0)?.payloadId);
  const detail = useDefaultDetail(
    defaultId === undefined ? undefined : { kind: 'evidence', payloadId: defaultId },
  );
  const selectedIndex =
    detail?.kind === 'evidence'
      ? results.findIndex(result => result.payloadId === detail.payloadId)
      : -1;
  // Only a row that the user opened is scrolled into view.
  const isOpened = useAppSelector(selectHasOpenDetail);
  const listRef = useMatrixScrolling(isOpened ? selectedIndex : -1);

  return (
    <View style={styles.container} onLayout={event => setListWidth(event.nativeEvent.layout.width)}>
      <VirtualList
        ref={listRef}
        data={results}
        reservedHeight={RESERVED_HEIGHT}
        renderItem={({ item, index }) => (
          <MatrixRow
            result={item}
            layout={layout}
            isLast={index === results.length - 1}
            isOpen={index === selectedIndex}
            match={matches?.get(item.payloadId) ?? null}
            isChecked={selection.isActive ? selection.isSelected(item.payloadId) : null}
            onToggle={selection.isSelectable(item.payloadId) ? selection.togglePayload : null}
          />
        )}
        ListHeaderComponent={
          <>
            {header}
            <View style={matches === null && styles.toolbar}>
              <SearchToolbar list="replay" selection={selection} />
            </View>
            <SearchStatus
              list="replay"
              listedCount={results.length}
              totalCount={allResults.length}
              selection={selection}
            />
            {results.length > 0 && (
              <MatrixHeading layout={layout} isSelecting={selection.isActive} />
            )}
          </>
        }
        ListEmptyComponent={
          <NoMatchesState
            list="replay"
            isFiltered={isFiltered}
            onClearFilter={() => setFilter({ kind: 'all' })}
          />
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={PAGE_CONTENT_STYLE}
      />
      {selection.isActive && (
        <SelectionBar
          selection={selection}
          isFiltered={isFiltered}
          editedCount={selection.editedCount}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 }, toolbar: { marginBottom: spacing.md } });
