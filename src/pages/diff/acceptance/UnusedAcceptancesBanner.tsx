import { type ReactElement, useMemo, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Dialog } from '../../../Components/dialogs/Dialog';
import { DialogButtons } from '../../../Components/dialogs/DialogButtons';
import { Banner } from '../../../Components/feedback/Banner';
import { ListRow } from '../../../Components/layout/ListRow';
import type { FormattedDiff } from '../../../engine/diff/rows/types';
import { type Acceptance, isDiffChecked } from '../../../models/acceptance';
import { formatCount, formatQuantity } from '../../../models/formatCount';
import { useReview } from '../../shared/queries/workspaceHooks';
import { formatWrappableField } from '../shared/describeChange';
import { AcceptedChangeRow } from './AcceptedChangeRow';
import { useWithdrawAcceptances } from './useWithdrawAcceptances';

/** The dialog's content is not virtualized. */
const MAX_LISTED_COUNT = 50;

type UnusedAcceptancesDialogProps = { acceptances: Acceptance[]; onClose(): void };

function UnusedAcceptancesDialog(props: UnusedAcceptancesDialogProps): ReactElement {
  const { acceptances, onClose } = props;
  const withdrawAcceptances = useWithdrawAcceptances(onClose);
  const unlistedCount = acceptances.length - MAX_LISTED_COUNT;
  return (
    <Dialog
      title="No longer in the diff"
      message="These acceptances cover nothing now. One applies again if its change comes back, unless you withdraw it."
      contentLayout="rows"
      onClose={onClose}
      footer={
        <DialogButtons
          cancelLabel="Keep"
          onCancel={onClose}
          confirm={{
            label: acceptances.length === 1 ? 'Withdraw' : 'Withdraw all',
            variant: 'destructive',
            onPress: () => withdrawAcceptances(acceptances.map(({ identity }) => identity)),
          }}
        />
      }
    >
      {acceptances.slice(0, MAX_LISTED_COUNT).map(({ identity, change, reason }) => (
        <AcceptedChangeRow
          key={identity}
          heading={formatWrappableField(change)}
          change={change}
          reason={reason}
        />
      ))}
      {unlistedCount > 0 && (
        <ListRow title={`And ${formatCount(unlistedCount)} more`} titleColor="textSecondary" />
      )}
    </Dialog>
  );
}

/** In a diff that could not be checked, a missing row does not mean that its change is gone. */
function listUnusedAcceptances(acceptances: Acceptance[], diff: FormattedDiff): Acceptance[] {
  if (acceptances.length === 0 || !isDiffChecked(diff)) {
    return [];
  }
  const identities = new Set(diff.rows.map(({ identity }) => identity));
  return acceptances.filter(({ identity }) => !identities.has(identity));
}

type UnusedAcceptancesBannerProps = { diff: FormattedDiff; style?: StyleProp<ViewStyle> };

/** Renders nothing unless an accepted change is no longer in `diff`. */
export function UnusedAcceptancesBanner(props: UnusedAcceptancesBannerProps): ReactElement | null {
  const { diff, style } = props;
  const { acceptances } = useReview();
  const unused = useMemo(() => listUnusedAcceptances(acceptances, diff), [acceptances, diff]);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (unused.length === 0) {
    return null;
  }
  return (
    <>
      <Banner
        tone="neutral"
        icon="compare-remove"
        title={`${formatQuantity(unused.length, 'accepted change is', 'accepted changes are')} no longer in the diff.`}
        action={{ label: 'Details', onPress: () => setIsDialogOpen(true) }}
        style={style}
      />
      {isDialogOpen && (
        <UnusedAcceptancesDialog acceptances={unused} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
