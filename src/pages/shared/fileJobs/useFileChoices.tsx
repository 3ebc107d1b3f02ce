import { type ReactNode, useMemo, useState } from 'react';
import { Card } from '../../../Components/layout/Card';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import {
  adaptCaptureOptions,
  DEFAULT_CAPTURE_OPTIONS,
} from '../../../formats/capture/defaultCaptureOptions';
import { useAppDispatch } from '../../../store/hooks';
import { replaceDetail } from '../../../store/state/navigationSlice';
import type { Detail, FileChoices } from '../../../store/state/navigationTypes';
import { AssignmentRow } from '../assignment/AssignmentRow';
import { type FilePreviewState, useFilePreview } from './useFilePreview';

type SetupDetail = Extract<Detail, { kind: 'scanSetup' | 'migrationSetup' }>;

type FileChoiceState = FileChoices & {
  previewState: FilePreviewState;
  /** False while the file needs an assignment and has none. */
  isAssigned: boolean;
  /** Renders nothing unless the file needs an assignment. */
  assignmentSection: ReactNode;
  changeChoices(changes: Partial<FileChoices>): void;
};

/** How to read the file of a setup page. `detail` is that page, and gives the initial choices. */
export function useFileChoices(detail: SetupDetail, isApi: boolean): FileChoiceState {
  const dispatch = useAppDispatch();
  const [choices, setChoices] = useState<FileChoices>({
    options: detail.options ?? DEFAULT_CAPTURE_OPTIONS,
    assignment: detail.assignment ?? null,
  });
  const options = useMemo(
    () => adaptCaptureOptions(choices.options, isApi),
    [choices.options, isApi],
  );
  const { assignment } = choices;
  const previewState = useFilePreview(detail.file, options);
  const isAssignable = isApi && previewState.preview?.format !== 'har';

  function changeChoices(changes: Partial<FileChoices>): void {
    const changedChoices = { options, assignment, ...changes };
    setChoices(changedChoices);
    // A resize remounts the page, which then starts from these.
    dispatch(replaceDetail({ ...detail, ...changedChoices }));
  }

  return {
    options,
    assignment,
    previewState,
    isAssigned: !isAssignable || assignment !== null,
    assignmentSection: isAssignable && (
      <>
        <SectionHeading title="Check against" />
        <Card>
          <AssignmentRow
            assignment={assignment}
            onChange={changedAssignment => changeChoices({ assignment: changedAssignment })}
          />
        </Card>
      </>
    ),
    changeChoices,
  };
}
