import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SeverityTag } from '../../../Components/changes/SeverityTag';
import { formatWrappablePointer } from '../../../Components/formatters/formatLongPointer';
import { OperationRow } from '../../../Components/operations/OperationRow';
import { Text } from '../../../Components/primitives/Text';
import { SEVERITY_APPEARANCE } from '../../../Components/verdicts/outcomeAppearance';
import { formatCount } from '../../../models/formatCount';
import { SIDE_LABELS } from '../../../models/labels';
import type { ReplayRun, RunOperation } from '../../../models/replay';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { closeDetails, pushDetail } from '../../../store/state/navigationSlice';
import { selectReplayFilter, setReplayFilter } from '../../../store/state/replaySlice';
import { spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { BodyRow } from '../../shared/replay/BodyRow';
import { useShowRunSchema } from '../evidence/useShowRunSchema';
import type { BodyResults } from './groupResultsByBody';
import type { OperationItem } from './listOperationSections';

const PRESENCE_LABELS = { added: 'Added', removed: 'Removed' };

/** Beside the results, the list stays open so that the user can step through it. */
function CoveredRow({ body }: { body: BodyResults }): ReactElement {
  const dispatch = useAppDispatch();
  const { isSplit } = useLayout();
  const { label, payloadIds } = body;
  const isSelected = useAppSelector(state => {
    const filter = selectReplayFilter(state);
    return isSplit && filter.kind === 'payloads' && filter.label === label;
  });

  function showResults(): void {
    dispatch(setReplayFilter({ kind: 'payloads', label, payloadIds, cause: null }));
    if (!isSplit) {
      dispatch(closeDetails());
    }
  }

  return <BodyRow body={body} isSelected={isSelected} onPress={showResults} />;
}

function UncoveredRow({ operation }: { operation: RunOperation }): ReactElement {
  const dispatch = useAppDispatch();
  const { key, label, presence, severity, changeCount, fault } = operation;
  if (severity === null) {
    return <OperationRow operation={operation} subtitle={fault ? 'Fails closed' : undefined} />;
  }
  const countText = changeCount === 1 ? '1 change' : `Worst of ${formatCount(changeCount)} changes`;
  const summary = presence === 'both' ? countText : PRESENCE_LABELS[presence];
  return (
    <OperationRow
      operation={operation}
      accessibilityLabel={`${label}: ${SEVERITY_APPEARANCE[severity].label}, ${summary}`}
      onPress={() => dispatch(pushDetail({ kind: 'operationChanges', operationKey: key }))}
    >
      <View style={styles.changes}>
        <SeverityTag severity={severity} />
        <Text variant="caption" color="textSecondary">
          {summary}
        </Text>
      </View>
    </OperationRow>
  );
}

type FaultRowProps = Extract<OperationItem, { kind: 'fault' }> & { run: ReplayRun };

function FaultRow({ operation, fault, run }: FaultRowProps): ReactElement {
  const showRunSchema = useShowRunSchema(run);
  return (
    <OperationRow
      operation={operation}
      subtitle={`${SIDE_LABELS[fault.side]}: ${fault.reason}`}
      accessibilityHint={`Opens the ${fault.side} at the fault`}
      onPress={() => showRunSchema(fault.side, fault.pointer)}
    >
      <Text variant="code" color="textSecondary" style={styles.pointer}>
        {formatWrappablePointer(fault.pointer)}
      </Text>
    </OperationRow>
  );
}

export function OperationItemRow({
  item,
  run,
}: {
  item: OperationItem;
  run: ReplayRun;
}): ReactElement {
  switch (item.kind) {
    case 'body':
      return <CoveredRow body={item.body} />;
    case 'uncovered':
      return <UncoveredRow operation={item.operation} />;
    case 'fault':
      return <FaultRow {...item} run={run} />;
  }
}

const styles = StyleSheet.create({
  changes: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  pointer: { fontSize: 12, lineHeight: 18 },
});
