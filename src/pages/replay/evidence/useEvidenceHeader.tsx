import type { ReactElement } from 'react';
import { IconButton } from '../../../Components/controls/IconButton';
import type { IconName } from '../../../Components/primitives/Icon';
import { formatCount } from '../../../models/formatCount';
import type { ReplayResult } from '../../../models/replay';
import { useAppSelector } from '../../../store/hooks';
import { selectFilteredResults } from '../../../store/replay/replaySelectors';
import { useLatestReplay } from '../../shared/queries/workspaceHooks';

type EvidenceHeader = { title: string; subtitle?: string; iconButtons?: ReactElement };

/** The payload's name, its position in the filtered matrix, and the buttons that step through it. */
export function useEvidenceHeader(
  payloadId: string,
  showPayload: (payloadId: string) => void,
): EvidenceHeader {
  const replay = useLatestReplay();
  const filteredResults = useAppSelector(selectFilteredResults);
  const result = replay?.results.find(candidate => candidate.payloadId === payloadId);
  if (result === undefined) {
    return { title: 'Evidence' };
  }

  function renderStepButton(
    icon: IconName,
    label: string,
    target: ReplayResult | undefined,
  ): ReactElement {
    return (
      <IconButton
        icon={icon}
        size={26}
        color={target ? 'accent' : 'textSecondary'}
        label={label}
        isDisabled={target === undefined}
        onPress={() => target && showPayload(target.payloadId)}
      />
    );
  }

  // A new verdict can take the payload out of the filter. Next then leads to the first row.
  const index = filteredResults.indexOf(result);
  const position = `${formatCount(index + 1)} of ${formatCount(filteredResults.length)}`;
  return {
    title: result.fileName,
    subtitle: index === -1 ? 'Evidence' : `Evidence · ${position}`,
    iconButtons: (
      <>
        {renderStepButton('chevron-up', 'Previous payload', filteredResults[index - 1])}
        {renderStepButton('chevron-down', 'Next payload', filteredResults[index + 1])}
      </>
    ),
  };
}
