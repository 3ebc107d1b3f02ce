import { useContext, type ReactElement } from 'react';
import { StepButtons } from '../../../Components/controls/StepButtons';
import { Header } from '../../../Components/layout/Header';
import { formatCount } from '../../../models/formatCount';
import { DetailContext } from '../../shared/frames/DetailContext';
import { DetailFrame } from '../../shared/frames/DetailFrame';
import type { ChangeProps } from '../shared/ChangeGate';
import { formatField } from '../shared/describeChange';
import type { Change } from '../shared/listChanges';
import { ChangeBody } from './ChangeBody';

type ChangePaneProps = ChangeProps & {
  /** What Previous and Next step through. */
  listedChanges: Change[];
  onStep(change: Change): void;
};

/** Beside the list one change is always shown, so there it has neither Back nor Close. */
export function ChangePane({ change, diff, listedChanges, onStep }: ChangePaneProps): ReactElement {
  const placement = useContext(DetailContext);
  // A replay or a search can take the change out of the list.
  const index = listedChanges.indexOf(change);
  const position = `${formatCount(index + 1)} of ${formatCount(listedChanges.length)}`;
  const header = {
    title: formatField(change.row),
    subtitle: index === -1 ? 'Change' : `Change · ${position}`,
    iconButtons: <StepButtons noun="change" items={listedChanges} index={index} onStep={onStep} />,
  };
  const body = <ChangeBody key={change.rowIndex} change={change} diff={diff} />;

  if (placement?.isFirstInPane) {
    return (
      <>
        <Header {...header} />
        {body}
      </>
    );
  }
  return <DetailFrame {...header}>{body}</DetailFrame>;
}
