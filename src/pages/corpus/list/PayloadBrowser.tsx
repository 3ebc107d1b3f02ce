import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../Components/controls/Button';
import { useIsKeyboardVisible } from '../../../Components/hooks/useIsKeyboardVisible';
import { BottomActionBar } from '../../../Components/layout/BottomActionBar';
import { DeferredMount } from '../../../Components/layout/DeferredMount';
import { LIMITS } from '../../../models/limits';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectCorpusFilter, setCorpusFilter } from '../../../store/state/corpusSlice';
import { PAGE_PADDING, spacing } from '../../../theme/metrics';
import { NoMatchesState } from '../../shared/payloadList/NoMatchesState';
import { SearchToolbar } from '../../shared/payloadList/SearchToolbar';
import { SelectionBar } from '../../shared/payloadList/SelectionBar';
import { usePayloadSelection } from '../../shared/payloadList/usePayloadSelection';
import { usePayloadCount } from '../../shared/queries/workspaceHooks';
import { CorpusListHeader } from './CorpusListHeader';
import { selectListedPayloads } from './corpusSelectors';
import { PayloadList } from './PayloadList';
import { RepairOffer } from './RepairOffer';
import { usePayloadDialogs } from './usePayloadDialogs';
import type { SetupStep } from './useSetupSteps';

type PayloadBrowserProps = { setupSteps: SetupStep[] | null; onAdd(): void };

/** The list of payloads with its search, filters and selection. */
export function PayloadBrowser({ setupSteps, onAdd }: PayloadBrowserProps): ReactElement {
  const dispatch = useAppDispatch();
  const isFull = usePayloadCount() >= LIMITS.payloadCount;
  const isKeyboardVisible = useIsKeyboardVisible();
  const isFiltered = useAppSelector(state => selectCorpusFilter(state).kind !== 'all');
  const payloads = useAppSelector(selectListedPayloads);
  const payloadIds = useMemo(() => payloads.map(payload => payload.id), [payloads]);
  const selection = usePayloadSelection('corpus', payloadIds);
  const { openMenu, dialog } = usePayloadDialogs();

  return (
    <>
      <View style={styles.toolbar}>
        <SearchToolbar list="corpus" selection={selection} />
      </View>
      <View style={styles.list}>
        <DeferredMount>
          <PayloadList
            payloads={payloads}
            selection={selection}
            header={<CorpusListHeader setupSteps={setupSteps} selection={selection} />}
            emptyState={
              <NoMatchesState
                list="corpus"
                isFiltered={isFiltered}
                onClearFilter={() => dispatch(setCorpusFilter({ kind: 'all' }))}
              />
            }
            onOpenMenu={openMenu}
          />
        </DeferredMount>
      </View>
      {selection.isActive && !isKeyboardVisible && (
        <RepairOffer
          selectedPayloads={selection.selectedPayloads}
          onRepaired={selection.endSelection}
        />
      )}
      {selection.isActive && <SelectionBar selection={selection} isFiltered={isFiltered} />}
      {!selection.isActive && !isKeyboardVisible && (
        <BottomActionBar>
          <Button icon="plus" label="Add payloads" isDisabled={isFull} onPress={onAdd} />
        </BottomActionBar>
      )}
      {dialog}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: PAGE_PADDING, paddingTop: spacing.xs },
  list: { flex: 1 },
});
