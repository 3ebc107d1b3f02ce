import { useState } from 'react';
import type { IconName } from '../../../Components/primitives/Icon';
import { useAppDispatch } from '../../../store/hooks';
import {
  createSampleApiProject,
  createSampleProject,
} from '../../../store/sample/createSampleProject';
import { showProject } from '../../../store/state/navigationSlice';
import { useRunAction } from '../actions/useRunAction';

/** `open` stores the sample as a new project and shows its results. */
type SampleChoice = { icon: IconName; label: string; description: string; open(): void };

export function useSamples(): { samples: SampleChoice[]; isCreating: boolean } {
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const [isCreating, setIsCreating] = useState(false);

  async function openSample(createSample: typeof createSampleProject): Promise<void> {
    setIsCreating(true);
    const result = await runAction(createSample());
    setIsCreating(false);
    if (result.ok) {
      dispatch(showProject({ projectId: result.value.projectId, section: 'replay' }));
    }
  }

  const samples: SampleChoice[] = [
    {
      icon: 'api',
      label: 'Try a sample API',
      description: 'Two versions of a small shop API, with traffic',
      open: () => openSample(createSampleApiProject),
    },
    {
      icon: 'flask-outline',
      label: 'Try a sample project',
      description: 'Two versions of an order schema, with payloads',
      open: () => openSample(createSampleProject),
    },
  ];
  return { samples, isCreating };
}
