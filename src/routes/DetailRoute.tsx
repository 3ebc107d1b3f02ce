import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Screen } from '../Components/Screen';
import { DetailPage } from '../pages/Workspace/DetailPage';
import { WorkspaceGate } from '../pages/Workspace/WorkspaceGate';
import { useAppSelector } from '../store/hooks';
import { selectIsPageUnsaved } from '../store/navigation/navigationSlice';
import type { StackParams } from './stackRoutes';
import { useKeepRouteOnBack } from './useKeepRouteOnBack';

export function DetailRoute({
  route,
}: NativeStackScreenProps<StackParams, 'Detail'>): ReactElement {
  const { projectId, entry } = route.params;
  useKeepRouteOnBack(useAppSelector(state => selectIsPageUnsaved(state, entry.key)));
  return (
    <WorkspaceGate projectId={projectId}>
      <Screen>
        <DetailPage entry={entry} />
      </Screen>
    </WorkspaceGate>
  );
}
