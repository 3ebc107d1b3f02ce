import type { ReactElement } from 'react';
import { SegmentedControl } from '../../../Components/controls/SegmentedControl';
import { useAppDispatch } from '../../../store/hooks';
import { closeDetails } from '../../../store/state/navigationSlice';
import { type PatchTab, setPatchTab } from '../../../store/state/patchesSlice';
import { DraftDot } from '../../shared/drafts/DraftDot';

const DRAFT_MARK = {
  badge: <DraftDot />,
  accessibilityLabel: 'JSON Patch, has a draft',
};

type PatchTabsProps = { tab: PatchTab; hasPatchDraft: boolean };

export function PatchTabs({ tab, hasPatchDraft }: PatchTabsProps): ReactElement {
  const dispatch = useAppDispatch();

  function selectTab(value: PatchTab): void {
    if (value !== tab) {
      dispatch(closeDetails());
      dispatch(setPatchTab(value));
    }
  }

  return (
    <SegmentedControl<PatchTab>
      label="Patch Lab"
      segments={[
        { value: 'steps', label: 'Steps' },
        {
          value: 'editor',
          label: 'JSON Patch',
          ...(hasPatchDraft && tab !== 'editor' && DRAFT_MARK),
        },
        { value: 'history', label: 'History' },
      ]}
      selectedValue={tab}
      onSelect={selectTab}
    />
  );
}
