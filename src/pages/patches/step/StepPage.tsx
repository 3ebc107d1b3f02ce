import type { ReactElement } from 'react';
import { EmptyState } from '../../../Components/feedback/EmptyState';
import { LoadingState } from '../../../Components/feedback/LoadingState';
import { ISO_DATE } from '../../../engine/recipe/dates/dateFormats';
import type { RecipeStep } from '../../../engine/recipe/types';
import { recipeListQuery } from '../../../store/recipes/recipeListQuery';
import type { DetailParams } from '../../../store/state/navigationTypes';
import { DetailFrame } from '../../shared/frames/DetailFrame';
import { QueryErrorState } from '../../shared/queries/QueryErrorState';
import { useQuery } from '../../shared/queries/useQuery';
import { useProjectId } from '../../shared/queries/workspaceHooks';
import type { StepKind } from '../recipe/describeStep';
import { StepEditor } from './StepEditor';
import type { StepOfKind } from './types';

const NO_STEPS: RecipeStep[] = [];

const BLANK_STEPS: { [Kind in StepKind]: StepOfKind<Kind> } = {
  move: { kind: 'move', field: '', to: null },
  convert: { kind: 'convert', field: '', to: 'string' },
  map: { kind: 'map', field: '', mappings: [] },
  split: { kind: 'split', field: '', separator: ' ', into: [] },
  join: { kind: 'join', field: '', separator: ' ', from: [] },
  date: { kind: 'date', field: '', from: null, to: ISO_DATE },
  set: { kind: 'set', field: '', value: null },
  remove: { kind: 'remove', field: '' },
};

export function StepPage(params: DetailParams['recipeStep']): ReactElement {
  const query = useQuery(recipeListQuery, useProjectId());

  if (query.status !== 'ready') {
    return (
      <DetailFrame title="Step">
        {query.status === 'loading' ? (
          <LoadingState label="Loading the step" />
        ) : (
          <QueryErrorState title="This step could not be loaded" query={query} />
        )}
      </DetailFrame>
    );
  }

  const steps = query.value.current?.steps ?? NO_STEPS;
  const baseStep: RecipeStep | undefined =
    params.stepIndex === null ? BLANK_STEPS[params.stepKind] : steps[params.stepIndex];
  return baseStep ? (
    <StepEditor steps={steps} stepIndex={params.stepIndex} baseStep={baseStep} />
  ) : (
    <DetailFrame title="Step">
      <EmptyState icon="playlist-remove" tone="neutral" title="This step was deleted" />
    </DetailFrame>
  );
}
