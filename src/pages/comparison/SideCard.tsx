import { useState, type ReactElement } from 'react';
import { useAnnouncement } from '../../Components/accessibility/useAnnouncement';
import { AddRow } from '../../Components/layout/AddRow';
import { Card } from '../../Components/layout/Card';
import { ListRow } from '../../Components/layout/ListRow';
import type { SchemaSide } from '../../engine/schema/types';
import { chooseSideFiles } from '../../store/comparison/chooseSide';
import { isSideReady } from '../../store/comparison/comparisonSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectComparison } from '../../store/state/comparisonSlice';
import { showComparisonStep } from '../../store/state/navigationSlice';
import type { PendingImport, RootChoice } from '../../store/state/schemaImportTypes';
import { describeRoots } from '../schemas/import/describeRoots';
import { describeFailure } from '../shared/actions/describeFailure';
import { settleAction } from '../shared/actions/settleAction';
import { ProblemRow, RowLink } from './CardRows';
import { describeSide, listSideProblems } from './describeSide';
import { FaultsDialog } from './FaultsDialog';

type RootsRowProps = { choice: RootChoice; names: string[]; onPress(): void };

/** The whole API of one description is the usual choice, so its row takes one line. */
function RootsRow({ choice, names, onPress }: RootsRowProps): ReactElement {
  const { title, subtitle } = describeRoots(choice, names);
  const isWholeApi = choice.pendingImport.kind === 'openApi' && names.length === 0;
  return (
    <ListRow
      icon="file-tree-outline"
      title={isWholeApi ? `${title}, or choose one component` : title}
      titleVariant={isWholeApi ? 'caption' : undefined}
      subtitle={isWholeApi ? undefined : subtitle}
      truncate={isWholeApi ? undefined : 'middle'}
      hasChevron
      onPress={onPress}
    />
  );
}

export function SideCard({ side }: { side: SchemaSide }): ReactElement {
  const dispatch = useAppDispatch();
  const comparedSide = useAppSelector(state => selectComparison(state).sides[side]);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const [areFaultsShown, setAreFaultsShown] = useState(false);
  useAnnouncement(failureMessage);
  const showRoots = (): void => void dispatch(showComparisonStep(side));

  async function chooseFiles(baseImport?: PendingImport): Promise<void> {
    setAreFaultsShown(false);
    const result = await settleAction(dispatch, chooseSideFiles({ side, baseImport }));
    if (result.ok) {
      setFailureMessage(null);
      if (result.value.content.status === 'needsChoice') {
        showRoots();
      }
    } else if (result.failure.code !== 'cancelled') {
      setFailureMessage(describeFailure(result.failure));
    }
  }

  const failureRow = failureMessage !== null && (
    <ProblemRow title="That file could not be used" message={failureMessage} />
  );
  if (comparedSide === null) {
    return (
      <Card>
        {failureRow}
        <AddRow
          title={`Choose the ${side}`}
          subtitle="An API description, a schema or a zip"
          onPress={() => chooseFiles()}
        />
      </Card>
    );
  }

  const { origin, rootChoice, content } = comparedSide;
  const problems = listSideProblems(comparedSide);
  const isUsable = isSideReady(comparedSide) && problems.length === 0;
  const apiSummary = content.status === 'wholeApi' ? content.description.summary : null;
  const hasFaults = apiSummary !== null && apiSummary.faultCount > 0;
  const showChoices = rootChoice?.pendingImport.names.length ? showRoots : undefined;
  return (
    <>
      <Card>
        <ListRow
          icon={isUsable ? 'check-circle' : 'file-outline'}
          iconColor={isUsable ? 'stable' : 'textSecondary'}
          title={origin.fileName}
          truncate="middle"
          subtitle={describeSide(comparedSide)}
          accessory={
            <RowLink
              label="Change"
              accessibilityLabel={`Change the ${side}`}
              onPress={() => chooseFiles()}
            />
          }
        />
        {rootChoice !== null && showChoices !== undefined && (
          <RootsRow choice={rootChoice} names={origin.rootNames} onPress={showChoices} />
        )}
        {problems.map(problem => (
          <ProblemRow
            key={problem.title}
            {...problem}
            onPress={problem.isAboutFaults ? () => setAreFaultsShown(true) : showChoices}
          />
        ))}
        {failureRow}
      </Card>
      {hasFaults && areFaultsShown && (
        <FaultsDialog
          summary={apiSummary}
          onAddFiles={() => chooseFiles(rootChoice?.pendingImport)}
          onClose={() => setAreFaultsShown(false)}
        />
      )}
    </>
  );
}
