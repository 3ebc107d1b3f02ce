import type { ReactElement } from 'react';
import { SegmentedControl } from '../../Components/controls/SegmentedControl';
import { formatRelativeTime } from '../../Components/formatters/formatTime';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { type ReportTab, selectReportTab, setReportTab } from '../../store/state/reportsSlice';
import { SectionFrame } from '../shared/frames/SectionFrame';
import { useLatestReplay } from '../shared/queries/workspaceHooks';
import { FullReportView } from './full/FullReportView';
import { NoReportState } from './NoReportState';
import { SummaryView } from './summary/SummaryView';

const TABS: { value: ReportTab; label: string }[] = [
  { value: 'summary', label: 'Summary' },
  { value: 'markdown', label: 'Markdown' },
  { value: 'json', label: 'JSON' },
];

export function ReportPage(): ReactElement {
  const dispatch = useAppDispatch();
  const replay = useLatestReplay();
  const tab = useAppSelector(selectReportTab);
  if (replay === null) {
    return (
      <SectionFrame title="Reports">
        <NoReportState />
      </SectionFrame>
    );
  }
  return (
    <SectionFrame
      title="Reports"
      subtitle={`replayed ${formatRelativeTime(replay.run.finishedAt)}`}
      top={
        <SegmentedControl
          label="Report"
          segments={TABS}
          selectedValue={tab}
          onSelect={value => dispatch(setReportTab(value))}
        />
      }
    >
      {tab === 'summary' ? <SummaryView /> : <FullReportView />}
    </SectionFrame>
  );
}
