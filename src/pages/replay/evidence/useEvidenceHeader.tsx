import type { ReactElement } from 'react';
import { StepButtons } from '../../../Components/controls/StepButtons';
import { formatCount } from '../../../models/formatCount';
import { useAppSelector } from '../../../store/hooks';
import { selectIsSearchIncomplete } from '../../../store/search/selectSearchProgress';
import { useLatestReplay } from '../../shared/queries/workspaceHooks';
import { selectListedResults } from '../../shared/replay/selectListedResults';

type EvidenceHeader = { title: string; subtitle?: string; iconButtons?: ReactElement };

/** The payload's name, its position in the filtered matrix, and the buttons that step through it. */
export function useEvidenceHeader(
  payloadId: string,
  showPayload: (payloadId: string) => void,
): EvidenceHeader {
  const replay = useLatestReplay();
  const filteredResults = useAppSelector(selectListedResults);
  const isIncomplete = useAppSelector(state => selectIsSearchIncomplete(state, 'replay'));
  const result = replay?.results.find(candidate => candidate.payloadId === payloadId);
  if (result === undefined) {
    return { title: 'Evidence' };
  }

  // A new verdict can take the payload out of the filter. Next then leads to the first row.
  const index = filteredResults.indexOf(result);
  const position = `${formatCount(index + 1)} of ${formatCount(filteredResults.length)}${isIncomplete ? ' so far' : ''}`;
  return {
    title: result.fileName,
    subtitle: index === -1 ? 'Evidence' : `Evidence · ${position}`,
    iconButtons: (
      <StepButtons
        noun="payload"
        items={filteredResults}
        index={index}
        onStep={target => showPayload(target.payloadId)}
      />
    ),
  };
}
