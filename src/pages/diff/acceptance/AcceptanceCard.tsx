import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatRelativeTime } from '../../../Components/formatters/formatTime';
import { Card } from '../../../Components/layout/Card';
import { ListRow } from '../../../Components/layout/ListRow';
import { Icon } from '../../../Components/primitives/Icon';
import type { IdentifiedRow } from '../../../engine/diff/rows/types';
import type { Acceptance, AcceptedChange } from '../../../models/acceptance';
import { formatCount, formatQuantity } from '../../../models/formatCount';
import { ROLE_LABELS } from '../../../models/roles';
import { spacing } from '../../../theme/metrics';
import { useReview } from '../../shared/queries/workspaceHooks';
import { formatReason, formatValueChange } from '../shared/describeChange';
import type { Change } from '../shared/listChanges';
import { AcceptedChangeRow } from './AcceptedChangeRow';
import type { AcceptanceDialogs } from './useAcceptanceDialogs';

type AcceptanceCardProps = { change: Change; dialogs: AcceptanceDialogs };

type StateCardProps = AcceptanceCardProps & { acceptance: Acceptance };

function haveSameWords(accepted: AcceptedChange, current: AcceptedChange): boolean {
  return (
    accepted.message === current.message &&
    formatValueChange(accepted) === formatValueChange(current)
  );
}

function explainLapse(acceptance: Acceptance, current: IdentifiedRow): string {
  const { change: accepted, fingerprint, scope } = acceptance;
  if (accepted.role !== current.role) {
    return `You accepted it for the role ${ROLE_LABELS[accepted.role]}. Its role is now ${ROLE_LABELS[current.role]}.`;
  }
  if (fingerprint === current.fingerprint) {
    return current.scope.operationCount > scope.operationCount
      ? `You accepted it for ${formatQuantity(scope.operationCount, 'operation')}. It now reaches ${formatCount(current.scope.operationCount)}.`
      : 'The candidate no longer declares a field that was exempt from it, so it now applies to that field too.';
  }
  return haveSameWords(accepted, current)
    ? 'The change differs from the one you accepted in a detail that its summary leaves out. Check the lines below.'
    : 'The change differs from the one you accepted, so it is open again.';
}

function LapsedCard({ change, acceptance, dialogs }: StateCardProps): ReactElement {
  const { row } = change;
  return (
    <Card>
      <ListRow
        icon="history"
        iconColor="stillFailing"
        title="Your acceptance has lapsed"
        subtitle={explainLapse(acceptance, row)}
      />
      <AcceptedChangeRow
        heading={`Accepted ${formatRelativeTime(acceptance.acceptedAt)}`}
        change={acceptance.change}
        reason={acceptance.reason}
      />
      {!haveSameWords(acceptance.change, row) && <AcceptedChangeRow heading="Now" change={row} />}
      <ListRow
        title="Withdraw the acceptance"
        titleVariant="captionStrong"
        titleColor="accent"
        onPress={() => dialogs.askToWithdraw([change])}
      />
    </Card>
  );
}

function AcceptedCard({ change, acceptance, dialogs }: StateCardProps): ReactElement {
  const { reason, acceptedAt } = acceptance;
  return (
    <Card>
      <ListRow
        icon="check-circle-outline"
        title={`Accepted ${formatRelativeTime(acceptedAt)}`}
        subtitle={reason === '' ? 'Add a reason' : formatReason(reason)}
        subtitleVariant={reason === '' ? 'caption' : 'body'}
        accessibilityHint="Edits the reason"
        trailing={<Icon name="pencil-outline" color="accent" />}
        onPress={() => dialogs.askToAccept([change])}
      />
    </Card>
  );
}

/** What the user decided about a change. It renders nothing for one that was never accepted. */
export function AcceptanceCard({ change, dialogs }: AcceptanceCardProps): ReactElement | null {
  const acceptance = useReview().acceptances.find(item => item.identity === change.row.identity);
  if (acceptance === undefined) {
    return null;
  }
  const StateCard = change.state.status === 'lapsed' ? LapsedCard : AcceptedCard;
  return (
    <View style={styles.card}>
      <StateCard change={change} acceptance={acceptance} dialogs={dialogs} />
    </View>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.md } });
