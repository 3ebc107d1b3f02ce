import type { ReactElement } from 'react';
import type { DetailParams } from '../../store/navigation/types';
import { DetailFrame } from '../frames/DetailFrame';

export function CounterexamplePage({ pointer }: DetailParams['counterexample']): ReactElement {
  return <DetailFrame title="Example" subtitle={pointer} />;
}
