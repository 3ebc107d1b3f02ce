import type { ReactElement } from 'react';
import { EmptyState } from '../../../Components/feedback/EmptyState';
import { PageScrollView } from '../../../Components/layout/PageScrollView';
import { SetupChecklist } from './SetupChecklist';
import type { SetupStep } from './useSetupSteps';

/** The second pane, while no payload is open. */
export function CorpusAside({ setupSteps }: { setupSteps: SetupStep[] | null }): ReactElement {
  if (setupSteps === null) {
    return (
      <EmptyState
        icon="code-json"
        tone="neutral"
        title="No payload open"
        message="Choose a payload to read or edit it."
      />
    );
  }
  return (
    <PageScrollView>
      <SetupChecklist steps={setupSteps} />
    </PageScrollView>
  );
}
