import type { ReactElement } from 'react';
import type { Role } from '../../../engine/schema/types';
import { useAppDispatch } from '../../../store/hooks';
import { readSchemaFiles } from '../../../store/schemaImport/readSchemaFiles';
import {
  createSchemaOrigin,
  hasRoot,
  preselectRoots,
} from '../../../store/schemaImport/rootSelection';
import { replaceDetail } from '../../../store/state/navigationSlice';
import type { DetailParams } from '../../../store/state/navigationTypes';
import type { RootChoice, SideSource } from '../../../store/state/schemaImportTypes';
import { useRunAction } from '../../shared/actions/useRunAction';
import { DetailFrame } from '../../shared/frames/DetailFrame';
import { useProject } from '../../shared/queries/workspaceHooks';
import { describeImportSource } from './describeRoots';
import { RootPicker } from './RootPicker';
import { useReplaceSchema } from './useReplaceSchema';

export function SchemaImportPage(params: DetailParams['schemaImport']): ReactElement {
  const { side, pendingImport, selectedNames } = params;
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const { id: projectId, schemaOptions } = useProject();
  const { requestReplacement, dialog } = useReplaceSchema();

  function updateChoice(changes: Partial<RootChoice>): void {
    dispatch(replaceDetail({ ...params, ...changes, kind: 'schemaImport' }));
  }

  function importSource(source: SideSource, role?: Role): void {
    const origin = createSchemaOrigin(pendingImport, selectedNames);
    requestReplacement({ ...source, projectId, side, origin, role });
  }

  async function addFiles(): Promise<void> {
    const result = await runAction(readSchemaFiles({ projectId, baseImport: pendingImport }));
    if (!result.ok) {
      return;
    }
    const outcome = result.value;
    if (outcome.kind === 'document') {
      const origin = { fileName: outcome.fileName, rootNames: [] };
      await requestReplacement({ projectId, side, text: outcome.text, origin });
    } else if (selectedNames.length === 0) {
      updateChoice(preselectRoots(outcome, null));
    } else {
      const keptNames = selectedNames.filter(name => hasRoot(outcome, name));
      updateChoice({ pendingImport: outcome, selectedNames: keptNames });
    }
  }

  return (
    <DetailFrame
      title={pendingImport.kind === 'openApi' ? 'Import description' : 'Import schema'}
      subtitle={[describeImportSource(pendingImport), pendingImport.sourceName]
        .filter(Boolean)
        .join(' · ')}
    >
      <RootPicker
        choice={params}
        initialRole={schemaOptions.role}
        confirmLabel={`Import as ${side}`}
        onSelect={names => updateChoice({ selectedNames: names })}
        onConfirm={importSource}
        onAddFiles={addFiles}
        onUseRootAlone={text => importSource({ text })}
      />
      {dialog}
    </DetailFrame>
  );
}
