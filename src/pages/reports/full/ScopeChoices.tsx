import type { ReactElement } from 'react';
import { Card } from '../../../Components/layout/Card';
import { ChoiceRow } from '../../../Components/layout/ChoiceRow';
import { Text } from '../../../Components/primitives/Text';
import { formatCount } from '../../../models/formatCount';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { setReportScope } from '../../../store/state/reportsSlice';
import { useLatestReplay } from '../../shared/queries/workspaceHooks';
import { selectReplayScope } from '../../shared/replay/selectListedResults';
import { listScopeOptions } from './listScopeOptions';
import { useReportRequest } from '../useReportRequest';

export function ScopeChoices({ onChosen }: { onChosen?(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const results = useLatestReplay()?.results ?? [];
  const replayFilter = useAppSelector(selectReplayScope);
  const options = listScopeOptions(results, useReportRequest().filter, replayFilter);
  return (
    <Card>
      {options.map(({ filter, label, resultCount, isSelected, isCurrentFilter }, index) => (
        <ChoiceRow
          key={index}
          role="radio"
          title={label}
          subtitle={isCurrentFilter ? 'The current filter in Replay' : undefined}
          trailing={
            <Text variant="caption" color="textSecondary" hasTabularFigures>
              {formatCount(resultCount)}
            </Text>
          }
          isChecked={isSelected}
          onPress={() => {
            dispatch(setReportScope(filter));
            onChosen?.();
          }}
        />
      ))}
    </Card>
  );
}
