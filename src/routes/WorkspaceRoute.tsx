import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { WorkspacePage } from '../pages/workspace/WorkspacePage';
import { useAppSelector } from '../store/hooks';
import { selectLocation } from '../store/state/navigationSlice';
import type { StackParams } from './stackRoutes';
import { useKeepRouteOnBack } from './useKeepRouteOnBack';

export function WorkspaceRoute({
  route,
}: NativeStackScreenProps<StackParams, 'Workspace'>): ReactElement {
  const staysOpenOnBack = useAppSelector(state => {
    const { details, returnLocation } = selectLocation(state);
    return details.length > 0 || returnLocation !== null;
  });
  useKeepRouteOnBack(staysOpenOnBack);
  return <WorkspacePage projectId={route.params.projectId} />;
}
