import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChangeTag } from '../../../Components/changes/ChangeTag';
import { formatWrappablePointer } from '../../../Components/formatters/formatLongPointer';
import { Card } from '../../../Components/layout/Card';
import { Row } from '../../../Components/layout/Row';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import { Text } from '../../../Components/primitives/Text';
import { concernsOnlySenders, listAffectingIndexes } from '../../../models/diffImpact';
import { formatCount } from '../../../models/formatCount';
import type { IndexedChange } from '../../../models/replay';
import { SEVERITIES } from '../../../models/severities';
import { getScannedSeverity, indexScannedChanges } from '../../../models/storedScan';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectedChangesQuery } from '../../../store/replay/runQueries';
import { selectRunScan } from '../../../store/scanResults/scanSelectors';
import { pushDetail } from '../../../store/state/navigationSlice';
import { spacing } from '../../../theme/metrics';
import { useQuery } from '../../shared/queries/useQuery';
import { useLatestReplay, useProject } from '../../shared/queries/workspaceHooks';
import { QueryErrorBanner } from './QueryErrorBanner';
import type { ReplayedPayload } from './useReplayedPayload';

const MAX_LISTED_CHANGES = 5;

type ChangeRowProps = { change: IndexedChange; isAccepted: boolean };

function ChangeRow({ change, isAccepted }: ChangeRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const { replayStale } = useProject();
  const { entryIndex: rowIndex, field, message, severity, keyword, key } = change;
  const showChange = (): void => {
    dispatch(pushDetail({ kind: 'change', target: { rowIndex, field, keyword, key } }));
  };
  // The Change page shows the current diff, which can lack the rows of a stale run.
  return (
    <Row hasChevron onPress={replayStale ? undefined : showChange}>
      <View style={styles.texts}>
        <Text variant="code">{formatWrappablePointer(field)}</Text>
        <View style={styles.summary}>
          <ChangeTag severity={severity} isAccepted={isAccepted} />
          <Text variant="caption" color="textSecondary" style={styles.message}>
            {message}
          </Text>
        </View>
      </View>
    </Row>
  );
}

/** A payload can pass both sides and still carry a field that its readers are about to lose. */
export function PayloadChangeSection({ payload }: { payload: ReplayedPayload }): ReactElement {
  const { projectId, runId } = payload.reference;
  const entryIndexes = listAffectingIndexes(payload.result);
  const query = useQuery(
    selectedChangesQuery,
    entryIndexes.length === 0 ? null : { projectId, runId, entryIndexes },
  );
  const scannedChanges = indexScannedChanges(useAppSelector(selectRunScan));
  const affectingChanges = (query.status === 'ready' ? query.value : [])
    .filter(
      change =>
        !concernsOnlySenders(change) || payload.result.entryIndexes.includes(change.entryIndex),
    )
    .map(change => ({
      ...change,
      severity: getScannedSeverity(change.severity, scannedChanges.get(change.entryIndex)),
    }));
  const acceptedIndexes = new Set(useLatestReplay()?.run.findings.accepted?.entryIndexes);
  const isAccepted = ({ entryIndex }: IndexedChange): boolean => acceptedIndexes.has(entryIndex);
  // A regression of an outgoing payload is accepted through the safe changes that cause it.
  const causesRegression = ({ entryIndex }: IndexedChange): boolean =>
    payload.result.verdict === 'regression' && payload.result.entryIndexes.includes(entryIndex);
  const changesBySeverity = SEVERITIES.flatMap(severity =>
    affectingChanges.filter(
      change => change.severity === severity && (severity !== 'safe' || causesRegression(change)),
    ),
  );
  const changes = changesBySeverity
    .filter(change => !isAccepted(change))
    .concat(changesBySeverity.filter(isAccepted));
  const { verdict, isAttributed } = payload.result;
  const note = verdict === 'regression' && !isAttributed && acceptedIndexes.size > 0 && (
    <Text variant="caption" color="textSecondary" style={styles.note}>
      No listed change is known to explain all of this regression, so accepting changes does not
      cover it.
    </Text>
  );
  if (changes.length === 0) {
    return (
      <>
        <QueryErrorBanner title="Its changes could not be loaded." query={query} />
        {note}
      </>
    );
  }
  const title =
    changes.length > MAX_LISTED_CHANGES
      ? `Changes that affect it · top ${MAX_LISTED_CHANGES} of ${formatCount(changes.length)}`
      : 'Changes that affect it';
  return (
    <>
      <SectionHeading title={title} />
      <Card>
        {changes.slice(0, MAX_LISTED_CHANGES).map(change => (
          <ChangeRow key={change.entryIndex} change={change} isAccepted={isAccepted(change)} />
        ))}
      </Card>
      {note}
    </>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: spacing.xs },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  note: { marginTop: spacing.sm, paddingHorizontal: spacing.xs },
  message: { flexShrink: 1 },
});
