import type { ReactElement } from 'react';
import { Button } from '../../../Components/controls/Button';
import { BottomActionBar } from '../../../Components/layout/BottomActionBar';
import { PageScrollView } from '../../../Components/layout/PageScrollView';
import type { SchemaSide } from '../../../engine/schema/types';
import { SIDE_LABELS } from '../../../models/labels';
import { SCHEMA_SIDES } from '../../../models/schema';
import { useAppDispatch } from '../../../store/hooks';
import { showSchema } from '../../../store/state/navigationSlice';
import { useLayout } from '../../../theme/useLayout';
import type { ChangeProps } from '../shared/ChangeGate';
import { ChangeCard } from './ChangeCard';
import { EvidenceSection } from './EvidenceSection';
import { ReachSection } from './ReachSection';

export function ChangeBody({ change, diff }: ChangeProps): ReactElement {
  const dispatch = useAppDispatch();
  const { isNarrow } = useLayout();

  function openSchema(side: SchemaSide): void {
    dispatch(showSchema({ side, pointer: change.row.sourcePointers[side] }));
  }

  return (
    <>
      <PageScrollView>
        <ChangeCard change={change} onOpenSchema={openSchema} />
        {change.row.operationIndexes.length > 0 && <ReachSection change={change} diff={diff} />}
        <EvidenceSection change={change} diff={diff} />
      </PageScrollView>
      <BottomActionBar>
        {SCHEMA_SIDES.map(side => (
          <Button
            key={side}
            variant="secondary"
            label={isNarrow ? SIDE_LABELS[side] : `Open ${side}`}
            accessibilityLabel={`Open ${side}`}
            onPress={() => openSchema(side)}
          />
        ))}
      </BottomActionBar>
    </>
  );
}
