import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../Components/primitives/Text';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectCorpusFilter, setCorpusFilter } from '../../../store/state/corpusSlice';
import { spacing } from '../../../theme/metrics';
import { LinkedFilterCard } from '../../shared/payloadList/LinkedFilterCard';
import { SearchStatus } from '../../shared/payloadList/SearchStatus';
import type { PayloadSelection } from '../../shared/payloadList/usePayloadSelection';
import { usePayloadCount } from '../../shared/queries/workspaceHooks';
import { CorpusBanners } from './CorpusBanners';
import { CorpusFilterChips } from './CorpusFilterChips';
import {
  selectFilteredPayloads,
  selectListedPayloads,
  selectPayloadMatches,
} from './corpusSelectors';
import { SetupChecklist } from './SetupChecklist';
import type { SetupStep } from './useSetupSteps';

type CorpusListHeaderProps = { setupSteps: SetupStep[] | null; selection: PayloadSelection };

/** What scrolls with the rows: the filters, the state of the search, and the project's notices. */
export function CorpusListHeader({ setupSteps, selection }: CorpusListHeaderProps): ReactElement {
  const dispatch = useAppDispatch();
  const payloadCount = usePayloadCount();
  const filter = useAppSelector(selectCorpusFilter);
  const filteredCount = useAppSelector(state => selectFilteredPayloads(state).length);
  const listedCount = useAppSelector(state => selectListedPayloads(state).length);
  const isSearching = useAppSelector(state => selectPayloadMatches(state) !== null);
  return (
    <>
      {filter.kind === 'payloads' ? (
        <View style={!isSearching && styles.notice}>
          <LinkedFilterCard
            payloadCount={filteredCount}
            onClear={() => dispatch(setCorpusFilter({ kind: 'all' }))}
          >
            <Text variant="caption">{filter.label}</Text>
          </LinkedFilterCard>
        </View>
      ) : (
        <View style={!isSearching && styles.chips}>
          <CorpusFilterChips />
        </View>
      )}
      <SearchStatus
        list="corpus"
        listedCount={listedCount}
        totalCount={payloadCount}
        selection={selection}
      />
      {!isSearching && filter.kind === 'all' && (
        <>
          <CorpusBanners style={styles.notice} />
          {setupSteps && (
            <View style={styles.notice}>
              <SetupChecklist isCollapsed steps={setupSteps} />
            </View>
          )}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { marginBottom: spacing.xs },
  notice: { marginBottom: spacing.md },
});
