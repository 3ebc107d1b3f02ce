import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Screen } from '../Components/layout/Screen';
import { DetailPage } from '../pages/workspace/DetailPage';
import { WorkspaceGate } from '../pages/workspace/WorkspaceGate';
import type { StackParams } from './stackRoutes';

export function DetailRoute({
  route,
}: NativeStackScreenProps<StackParams, 'Detail'>): ReactElement {
  const { projectId, entry } = route.params;
  return (
    <WorkspaceGate projectId={projectId}>
      <Screen>
        <DetailPage entry={entry} />
      </Screen>
    </WorkspaceGate>
  );
}
