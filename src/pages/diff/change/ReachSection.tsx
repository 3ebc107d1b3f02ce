import type { ReactElement } from 'react';
import { LinkButton } from '../../../Components/controls/LinkButton';
import { Card } from '../../../Components/layout/Card';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import { formatQuantity } from '../../../models/formatCount';
import { useAppDispatch } from '../../../store/hooks';
import { pushDetail } from '../../../store/state/navigationSlice';
import type { ChangeProps } from '../shared/ChangeGate';
import { createChangeTarget } from '../shared/changeTargets';
import { ReachedOperationRow } from './ReachedOperationRow';
import { useReachedOperations } from './useReachedOperations';

const MAX_SHOWN_OPERATION_COUNT = 3;

export function ReachSection(props: ChangeProps): ReactElement {
  const dispatch = useAppDispatch();
  const operations = useReachedOperations(props);
  const quantity = formatQuantity(operations.length, 'operation');
  const target = createChangeTarget(props.change);
  const isShortened =
    operations.length > MAX_SHOWN_OPERATION_COUNT || operations.some(({ uses }) => uses.length > 1);
  const showAllLink = isShortened && (
    <LinkButton
      label="Show all"
      accessibilityLabel={`Show all ${quantity}`}
      onPress={() => dispatch(pushDetail({ kind: 'changeOperations', target }))}
    />
  );
  return (
    <>
      <SectionHeading title={`Reaches ${quantity}`} action={showAllLink} />
      <Card>
        {operations.slice(0, MAX_SHOWN_OPERATION_COUNT).map(reached => (
          <ReachedOperationRow key={reached.operation.key} reached={reached} maxUseCount={1} />
        ))}
      </Card>
    </>
  );
}
