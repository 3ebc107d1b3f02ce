import type { ReactElement } from 'react';
import { Button } from '../../../Components/controls/Button';
import { BottomActionBar } from '../../../Components/layout/BottomActionBar';
import { PageScrollView } from '../../../Components/layout/PageScrollView';
import type { DetailParams } from '../../../store/state/navigationTypes';
import { DetailFrame } from '../../shared/frames/DetailFrame';
import { useGoBack } from '../../shared/frames/useGoBack';

export function StepPage({ stepIndex }: DetailParams['recipeStep']): ReactElement {
  const closePage = useGoBack();
  return (
    <DetailFrame title={stepIndex === null ? 'New step' : `Step ${stepIndex + 1}`}>
      <PageScrollView />
      <BottomActionBar>
        <Button label="Done" onPress={closePage} />
      </BottomActionBar>
    </DetailFrame>
  );
}
