import type { ReactElement } from 'react';
import type { StepFormProps } from '../types';
import { ConvertForm } from './ConvertForm';
import { DateForm } from './DateForm';
import { JoinForm } from './JoinForm';
import { MapForm } from './MapForm';
import { MoveForm } from './MoveForm';
import { RemoveForm } from './RemoveForm';
import { SetForm } from './SetForm';
import { SplitForm } from './SplitForm';

export function StepForm({ step, ...props }: StepFormProps): ReactElement {
  switch (step.kind) {
    case 'move':
      return <MoveForm step={step} {...props} />;
    case 'convert':
      return <ConvertForm step={step} {...props} />;
    case 'map':
      return <MapForm step={step} {...props} />;
    case 'split':
      return <SplitForm step={step} {...props} />;
    case 'join':
      return <JoinForm step={step} {...props} />;
    case 'date':
      return <DateForm step={step} {...props} />;
    case 'set':
      return <SetForm step={step} {...props} />;
    case 'remove':
      return <RemoveForm step={step} {...props} />;
  }
}
