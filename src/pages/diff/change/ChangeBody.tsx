import { type ReactElement, useState } from 'react';
import { Button } from '../../../Components/controls/Button';
import { ActionMenu } from '../../../Components/dialogs/ActionMenu';
import { BottomActionBar } from '../../../Components/layout/BottomActionBar';
import { PageScrollView } from '../../../Components/layout/PageScrollView';
import type { SchemaSide } from '../../../engine/schema/types';
import { SCHEMA_SIDES } from '../../../models/schema';
import { useAppDispatch } from '../../../store/hooks';
import { showSchema } from '../../../store/state/navigationSlice';
import { useLayout } from '../../../theme/useLayout';
import { AcceptanceCard } from '../acceptance/AcceptanceCard';
import { useAcceptanceDialogs } from '../acceptance/useAcceptanceDialogs';
import type { ChangeProps } from '../shared/ChangeGate';
import { ChangeCard } from './ChangeCard';
import { EvidenceSection } from './EvidenceSection';
import { ReachSection } from './ReachSection';

const SIDE_DESCRIPTIONS: Record<SchemaSide, string> = {
  baseline: 'As it was',
  candidate: 'As it will be',
};

export function ChangeBody({ change, diff }: ChangeProps): ReactElement {
  const dispatch = useAppDispatch();
  const { isNarrow } = useLayout();
  const dialogs = useAcceptanceDialogs();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function openSchema(side: SchemaSide): void {
    dispatch(showSchema({ side, pointer: change.row.sourcePointers[side] }));
  }

  return (
    <>
      <PageScrollView>
        <AcceptanceCard change={change} dialogs={dialogs} />
        <ChangeCard change={change} onOpenSchema={openSchema} />
        {change.row.operationIndexes.length > 0 && <ReachSection change={change} diff={diff} />}
        <EvidenceSection change={change} diff={diff} />
      </PageScrollView>
      <BottomActionBar>
        <Button
          variant="secondary"
          label={isNarrow ? 'Schema' : 'Open in schema'}
          accessibilityLabel="Open in schema"
          onPress={() => setIsMenuOpen(true)}
        />
        {change.canAccept && (
          <Button
            label={isNarrow ? 'Accept' : 'Accept this change'}
            accessibilityLabel="Accept this change"
            onPress={() => dialogs.askToAccept([change])}
          />
        )}
        {change.state.status === 'accepted' && (
          <Button
            variant="secondary"
            label="Withdraw"
            accessibilityLabel="Withdraw the acceptance"
            onPress={() => dialogs.askToWithdraw([change])}
          />
        )}
      </BottomActionBar>
      {dialogs.dialog}
      {isMenuOpen && (
        <ActionMenu
          title="Open in schema"
          items={SCHEMA_SIDES.map(side => ({
            label: `Open ${side}`,
            description: SIDE_DESCRIPTIONS[side],
            icon: 'code-json',
            onPress: () => openSchema(side),
          }))}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
