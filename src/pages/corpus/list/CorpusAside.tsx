import type { ReactElement } from 'react';
import { EmptyState } from '../../../Components/feedback/EmptyState';
import { PageScrollView } from '../../../Components/layout/PageScrollView';
import type { CorpusTab } from '../../../store/state/corpusSlice';
import { SetupChecklist } from './SetupChecklist';
import type { SetupStep } from './useSetupSteps';

type CorpusAsideProps = { tab: CorpusTab; setupSteps: SetupStep[] | null };

/** The second pane, while no payload or field is open. */
export function CorpusAside({ tab, setupSteps }: CorpusAsideProps): ReactElement {
  if (tab === 'fields') {
    return (
      <EmptyState
        icon="format-list-bulleted-type"
        tone="neutral"
        title="No field open"
        message="Choose a field to see its values and payloads."
      />
    );
  }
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
