import type { ReactElement, ReactNode } from 'react';
import { Card } from '../../../Components/layout/Card';
import { ChoiceRow } from '../../../Components/layout/ChoiceRow';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import { formatQuantity } from '../../../models/formatCount';
import { recipeListQuery } from '../../../store/recipes/recipeListQuery';
import { useQuery } from '../../shared/queries/useQuery';
import { usePayloadCount, useProjectId, useReview } from '../../shared/queries/workspaceHooks';

export type CopyOptions = {
  hasOnlyExamples: boolean;
  includesRecipes: boolean;
  includesReviewTexts: boolean;
};

/** What can hold customer data is left out until the user adds it. */
export const DEFAULT_COPY_OPTIONS: CopyOptions = {
  hasOnlyExamples: true,
  includesRecipes: false,
  includesReviewTexts: false,
};

type CopyChoicesProps = {
  options: CopyOptions;
  onChange(options: CopyOptions): void;
  /** What the chosen payloads hold. It follows that choice, so that a warning is in view. */
  children: ReactNode;
};

export function CopyChoices({ options, onChange, children }: CopyChoicesProps): ReactElement {
  const payloadCount = usePayloadCount();
  const { acceptances, note } = useReview();
  const recipeList = useQuery(recipeListQuery, useProjectId());
  const recipeCount = recipeList.status === 'ready' ? recipeList.value.recipes.length : 0;
  const hasReviewTexts = note !== '' || acceptances.some(({ reason }) => reason !== '');
  const { hasOnlyExamples, includesRecipes, includesReviewTexts } = options;
  return (
    <>
      <SectionHeading title="Payloads" isFirst />
      <Card>
        <ChoiceRow
          role="radio"
          title="Only minimal examples"
          subtitle="A few for each cause, with placeholders. The copy’s counts and outcome can differ from this project’s"
          isChecked={hasOnlyExamples}
          onPress={() => onChange({ ...options, hasOnlyExamples: true })}
        />
        <ChoiceRow
          role="radio"
          title="All payloads"
          subtitle={`${formatQuantity(payloadCount, 'payload')}, with every value`}
          isChecked={!hasOnlyExamples}
          onPress={() => onChange({ ...options, hasOnlyExamples: false })}
        />
      </Card>
      {children}
      {(recipeCount > 0 || hasReviewTexts) && (
        <>
          <SectionHeading title="Also include" />
          <Card>
            {recipeCount > 0 && (
              <ChoiceRow
                role="switch"
                title={formatQuantity(recipeCount, 'recipe')}
                subtitle="Steps can hold values and names from payloads"
                isChecked={includesRecipes}
                onPress={() => onChange({ ...options, includesRecipes: !includesRecipes })}
              />
            )}
            {hasReviewTexts && (
              <ChoiceRow
                role="switch"
                title="Your reasons and note"
                subtitle="As you wrote them"
                isChecked={includesReviewTexts}
                onPress={() => onChange({ ...options, includesReviewTexts: !includesReviewTexts })}
              />
            )}
          </Card>
        </>
      )}
    </>
  );
}
