import type { ReactElement } from 'react';
import { Button } from '../../../Components/controls/Button';
import { BottomActionBar } from '../../../Components/layout/BottomActionBar';
import { exportExample } from '../../../store/sharing/exportExample';
import { useCopyText } from '../../shared/actions/useCopyText';
import { useExportAction } from '../../shared/actions/useExportAction';
import { useProjectId } from '../../shared/queries/workspaceHooks';

export function ExampleActionBar({ text }: { text: string }): ReactElement {
  const projectId = useProjectId();
  const copyText = useCopyText('Example');
  const runExport = useExportAction();
  return (
    <BottomActionBar>
      <Button variant="secondary" label="Copy" onPress={() => copyText(text)} />
      <Button
        variant="secondary"
        label="Save to files"
        onPress={() => runExport(exportExample({ projectId, text, kind: 'save' }))}
      />
      <Button
        label="Share"
        icon="export-variant"
        onPress={() => runExport(exportExample({ projectId, text, kind: 'share' }))}
      />
    </BottomActionBar>
  );
}
