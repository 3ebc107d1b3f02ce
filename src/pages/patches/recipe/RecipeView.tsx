import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AddRow } from '../../../Components/layout/AddRow';
import { Card } from '../../../Components/layout/Card';
import { CardSegment } from '../../../Components/layout/CardSegment';
import { PAGE_CONTENT_STYLE } from '../../../Components/layout/PageScrollView';
import type { ListHandle } from '../../../Components/list/useListScrolling';
import { useRevealRow } from '../../../Components/list/useRevealRow';
import { VirtualList } from '../../../Components/list/VirtualList';
import type { RecipeStep } from '../../../engine/recipe/types';
import type { RecipeList } from '../../../models/recipe';
import { useAppSelector } from '../../../store/hooks';
import { selectFirstDetail } from '../../../store/state/navigationSlice';
import { selectHighlightedStepIndex } from '../../../store/state/patchesSlice';
import { spacing } from '../../../theme/metrics';
import { MigrationCard } from '../file/MigrationCard';
import { RecipeHeading } from './manage/RecipeHeading';
import { NoStepsState } from './NoStepsState';
import { ResultCard } from './result/ResultCard';
import { useLiveResult } from './result/useLiveResult';
import { AddStepMenu } from './steps/AddStepMenu';
import { listStepItems } from './steps/listStepItems';
import { StepRow } from './steps/StepRow';
import { useStepActions } from './steps/useStepActions';

const NO_STEPS: RecipeStep[] = [];

type RecipeViewProps = { list: RecipeList; targetsRow: ReactNode };

/** The live result of the current recipe, its steps and its targets. */
export function RecipeView({ list, targetsRow }: RecipeViewProps): ReactElement {
  const steps = list.current?.steps ?? NO_STEPS;
  const result = useLiveResult(steps);
  const items = useMemo(() => listStepItems(steps, result.outcome), [steps, result.outcome]);
  const { editStep, openMenu, dialog } = useStepActions(steps);
  const [isAddingStep, setIsAddingStep] = useState(false);
  const detail = useAppSelector(selectFirstDetail);
  const highlightedIndex = useAppSelector(selectHighlightedStepIndex);
  const selectedIndex = detail?.kind === 'recipeStep' ? detail.stepIndex : highlightedIndex;
  const listRef = useRef<ListHandle>(null);
  useRevealRow(listRef, highlightedIndex ?? -1);

  return (
    <>
      <VirtualList
        ref={listRef}
        data={items}
        contentContainerStyle={PAGE_CONTENT_STYLE}
        ListHeaderComponent={
          <>
            <ResultCard result={result} />
            {list.current && <RecipeHeading recipe={list.current} recipes={list.recipes} />}
          </>
        }
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={false}>
            <StepRow
              item={item}
              isSelected={index === selectedIndex}
              onEdit={() => editStep(index)}
              onOpenMenu={() => openMenu(index)}
            />
          </CardSegment>
        )}
        ListFooterComponent={
          <>
            {steps.length === 0 ? (
              <NoStepsState
                preview={result.query.status === 'ready' ? result.query.value : null}
                onAddStep={() => setIsAddingStep(true)}
              />
            ) : (
              <CardSegment isFirst={false} isLast>
                <AddRow title="Add a step" onPress={() => setIsAddingStep(true)} />
              </CardSegment>
            )}
            <Card style={styles.targets}>{targetsRow}</Card>
            <MigrationCard hasSteps={steps.length > 0} />
          </>
        }
      />
      {dialog}
      {isAddingStep && <AddStepMenu onClose={() => setIsAddingStep(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ targets: { marginTop: spacing.md } });
