import type { ReactElement } from 'react';
import { LoadingState } from '../../../Components/feedback/LoadingState';
import { quoteName } from '../../../Components/formatters/quoteName';
import type { Recipe } from '../../../engine/recipe/types';
import { formatQuantity } from '../../../models/formatCount';
import { recipeListQuery } from '../../../store/recipes/recipeListQuery';
import type { DetailParams } from '../../../store/state/navigationTypes';
import { FileSetup } from '../../shared/fileJobs/FileSetup';
import { formatFileLabel } from '../../shared/fileJobs/formatFileLabel';
import { useFileChoices } from '../../shared/fileJobs/useFileChoices';
import { usePickFile } from '../../shared/fileJobs/usePickFile';
import { DetailFrame } from '../../shared/frames/DetailFrame';
import { QueryErrorState } from '../../shared/queries/QueryErrorState';
import { useIsApiProject } from '../../shared/queries/useIsApiProject';
import { useQuery } from '../../shared/queries/useQuery';
import { useProjectId } from '../../shared/queries/workspaceHooks';
import { useStartMigration } from './useStartMigration';

type SetupParams = DetailParams['migrationSetup'];

type MigrationSetupProps = { params: SetupParams; recipe: Recipe | null; isApi: boolean };

function describeSetup(recipe: Recipe | null): string {
  if (recipe === null || recipe.steps.length === 0) {
    return 'The recipe has no steps. Add one in Patch Lab first.';
  }
  return `Runs ${quoteName(recipe.name)} (${formatQuantity(recipe.steps.length, 'step')}), and writes the results and their proven inverses to new files. This file does not change.`;
}

function MigrationSetup({ params, recipe, isApi }: MigrationSetupProps): ReactElement {
  const pickFile = usePickFile('migrationSetup');
  const startMigration = useStartMigration();
  const choices = useFileChoices({ ...params, kind: 'migrationSetup' }, isApi);
  const { options, assignment } = choices;
  return (
    <FileSetup
      title="Migrate every payload"
      message={describeSetup(recipe)}
      previewState={choices.previewState}
      options={options}
      startLabel="Migrate"
      canStart={choices.isAssigned && recipe !== null && recipe.steps.length > 0}
      onChange={changedOptions => choices.changeChoices({ options: changedOptions })}
      onStart={() => recipe && startMigration({ file: params.file, recipe, options, assignment })}
      onPickFile={pickFile}
    >
      {choices.assignmentSection}
    </FileSetup>
  );
}

export function MigrationSetupPage(params: SetupParams): ReactElement {
  const isApi = useIsApiProject();
  const query = useQuery(recipeListQuery, useProjectId());

  function renderBody(): ReactElement {
    if (query.status === 'error') {
      return <QueryErrorState title="The recipe could not be loaded" query={query} />;
    }
    if (query.status === 'loading' || isApi === null) {
      return <LoadingState label="Loading the recipe" />;
    }
    return <MigrationSetup params={params} recipe={query.value.current} isApi={isApi} />;
  }

  return (
    <DetailFrame title="Migrate a file" subtitle={formatFileLabel(params.file)}>
      {renderBody()}
    </DetailFrame>
  );
}
