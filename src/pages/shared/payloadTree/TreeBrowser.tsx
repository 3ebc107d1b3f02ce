import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../Components/controls/IconButton';
import { LinkButton } from '../../../Components/controls/LinkButton';
import { useStableCallback } from '../../../Components/hooks/useStableCallback';
import { TreeList } from '../../../Components/tree/TreeList';
import type { PayloadRow, PayloadRowList, ValueRow } from '../../../engine/payloadTree/types';
import { treeCheckQuery } from '../../../store/payloadTree/payloadTreeQueries';
import type { RevealTarget } from '../../../store/state/navigationTypes';
import type { TreeState } from '../../../store/state/payloadViewsSlice';
import { spacing } from '../../../theme/metrics';
import { useLastValue } from '../queries/useLastValue';
import { useQuery } from '../queries/useQuery';
import { Breadcrumb, type BreadcrumbHandle } from './Breadcrumb';
import { CheckStatus } from './CheckStatus';
import { groupRowErrors, NO_ROW_ERRORS } from './rows/groupRowErrors';
import { PayloadTreeRow } from './rows/PayloadTreeRow';
import { RootErrorBanner } from './rows/RootErrorBanner';
import { getAddLabel } from './rows/rowTexts';
import { useRowSheets } from './sheets/useRowSheets';
import { TreeSearchBar } from './TreeSearchBar';
import { keepExpansion, revealValue, selectRow, setAllExpanded, toggleRow } from './treeState';
import { TreeStatusBar } from './TreeStatusBar';
import type { ParsedSubject } from './types';
import { useTreeSearch } from './useTreeSearch';

type TreeBrowserProps = {
  subject: ParsedSubject;
  list: PayloadRowList & { revealId: number };
  /** False while the rows are those of an earlier text, whose pointers may have shifted since. */
  isCurrent: boolean;
  state: TreeState;
  onChangeState(state: TreeState): void;
  onShowText(target: RevealTarget): void;
};

/** The rows of a payload, between its breadcrumb or search and its status. */
export function TreeBrowser(props: TreeBrowserProps): ReactElement {
  const { subject, list, isCurrent, state, onChangeState, onShowText } = props;
  const { source, schema, draft } = subject;
  const { rows, rootRow, revealedKey, revealId } = list;
  const breadcrumbRef = useRef<BreadcrumbHandle>(null);
  const [isSearching, setIsSearching] = useState(false);

  const checkQuery = useQuery(treeCheckQuery, { source, ...schema });
  const check = useLastValue(checkQuery);
  const rowErrors = useMemo(() => groupRowErrors(check?.isChecked ? check.errors : []), [check]);

  const showMatch = (pointer: string): void => onChangeState(revealValue(state, pointer));
  const showValue = (pointer: string): void =>
    onChangeState(revealValue(keepExpansion(state, rows), pointer));
  const search = useTreeSearch(source, showMatch);
  const sheets = useRowSheets({ subject, list, rowErrors, isCurrent, showValue, onShowText });

  // The root has no row while it has children.
  const scrollKey = revealedKey === '' ? rows[0].key : revealedKey;
  const reveal = useMemo(
    () => (scrollKey === null ? null : { key: scrollKey, revealId }),
    [scrollKey, revealId],
  );
  const selectedKey = state.revealedPointer === null ? state.selection?.key : revealedKey;
  const selectedPointer = state.selection?.pointer ?? null;
  const hasRootRow = rows[0].key === '';
  const addLabel = draft && getAddLabel(rootRow);

  const openSheet = useStableCallback((row: ValueRow) => {
    onChangeState(selectRow(state, rows, row));
    sheets.openValueSheet(row);
  });
  const toggleExpansion = useStableCallback((row: PayloadRow) =>
    onChangeState(toggleRow(state, rows, row)),
  );
  const runAction = useStableCallback(sheets.runAction);

  function renderRow(row: PayloadRow): ReactElement {
    return (
      <PayloadTreeRow
        row={row}
        errors={rowErrors.get(row.key) ?? NO_ROW_ERRORS}
        isSelected={row.key === selectedKey}
        matchedQuery={search.matchedPointers.has(row.key) ? search.query : null}
        hasFields={subject.payloadId !== undefined}
        isReadOnly={draft === undefined}
        onOpen={openSheet}
        onToggle={toggleExpansion}
        onAction={runAction}
      />
    );
  }

  function closeSearch(): void {
    setIsSearching(false);
    search.setSearchText('');
  }

  return (
    <View style={styles.browser}>
      {isSearching && (
        <TreeSearchBar
          search={search}
          selectedPointer={selectedPointer}
          onShowMatch={showMatch}
          onClose={closeSearch}
        />
      )}
      <Breadcrumb
        ref={breadcrumbRef}
        selectedKey={selectedKey ?? null}
        rows={rows}
        onShowValue={showValue}
      >
        {!isSearching && (
          <>
            <IconButton
              icon="unfold-more-horizontal"
              label="Expand all"
              isDisabled={!rows.some(row => row.isExpanded === false)}
              onPress={() => onChangeState(setAllExpanded(state, true))}
            />
            <IconButton
              icon="unfold-less-horizontal"
              label="Collapse all"
              isDisabled={!rows.some(row => row.isExpanded)}
              onPress={() => onChangeState(setAllExpanded(state, false))}
            />
            <IconButton
              icon="magnify"
              color="accent"
              label="Search"
              onPress={() => setIsSearching(true)}
            />
          </>
        )}
      </Breadcrumb>
      <TreeList
        label="Payload tree"
        items={rows}
        renderRow={renderRow}
        reveal={reveal}
        onVisibleIndexesChange={indexes => breadcrumbRef.current?.setVisibleIndexes(indexes)}
        header={
          <RootErrorBanner
            messages={hasRootRow ? [] : (rowErrors.get('')?.messages ?? [])}
            onAdd={draft && (() => runAction(rootRow, 'add'))}
          />
        }
        footer={
          addLabel ? (
            <LinkButton
              icon="plus"
              size="regular"
              label={addLabel}
              onPress={() => runAction(rootRow, 'add')}
              style={styles.add}
            />
          ) : undefined
        }
      />
      <TreeStatusBar history={draft?.history}>
        <CheckStatus
          query={isCurrent ? checkQuery : { ...checkQuery, status: 'loading' }}
          candidateLabel={subject.candidateLabel}
          selectedPointer={selectedPointer}
          onShowValue={showValue}
        />
      </TreeStatusBar>
      {sheets.dialog}
    </View>
  );
}

const styles = StyleSheet.create({
  browser: { flex: 1 },
  add: { alignSelf: 'flex-start', paddingHorizontal: spacing.sm },
});
