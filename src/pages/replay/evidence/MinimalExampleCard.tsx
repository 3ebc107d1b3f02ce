import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../Components/layout/Card';
import { ListRow } from '../../../Components/layout/ListRow';
import { findRefusal } from '../../../engine/minimalExample/findRefusal';
import type { Evidence } from '../../../models/replay';
import { useAppDispatch } from '../../../store/hooks';
import { pushDetail } from '../../../store/state/navigationSlice';
import { spacing } from '../../../theme/metrics';
import type { ReplayedPayload } from './useReplayedPayload';

type MinimalExampleCardProps = { payload: ReplayedPayload; evidence: Evidence };

export function MinimalExampleCard({
  payload: { run, result },
  evidence,
}: MinimalExampleCardProps): ReactElement | null {
  const dispatch = useAppDispatch();
  if (findRefusal(run.unsupported, result) !== null) {
    return null;
  }
  const { baselineSha, candidateSha, schemaOptions } = run;
  const source = {
    schemaPair: { baselineSha, candidateSha, schemaOptions },
    payloadSha: result.payloadSha,
    address: evidence.address ?? {},
  };
  return (
    <Card style={styles.card}>
      <ListRow
        icon="incognito"
        iconColor="accent"
        title="Share a minimal example"
        hasChevron
        onPress={() =>
          dispatch(pushDetail({ kind: 'minimalExample', source, subtitle: result.fileName }))
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: spacing.md } });
