import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../../Components/controls/Button';
import { useIsKeyboardVisible } from '../../../Components/hooks/useIsKeyboardVisible';
import { BottomActionBar } from '../../../Components/layout/BottomActionBar';
import { formatQuantity } from '../../../models/formatCount';
import { useAppDispatch } from '../../../store/hooks';
import { importedSchemaQuery } from '../../../store/schemaImport/importedSchemaQuery';
import { readSchemaFiles } from '../../../store/schemaImport/readSchemaFiles';
import { replaceDetail } from '../../../store/state/navigationSlice';
import type { DetailParams } from '../../../store/state/navigationTypes';
import type { PendingImport } from '../../../store/state/schemaImportTypes';
import { useRunAction } from '../../shared/actions/useRunAction';
import { DetailFrame } from '../../shared/frames/DetailFrame';
import { useQuery } from '../../shared/queries/useQuery';
import { useProjectId } from '../../shared/queries/workspaceHooks';
import { BuildProblems } from './BuildProblems';
import { BuildSummary } from './BuildSummary';
import { ConversionBanner } from './ConversionBanner';
import { ImportChoiceList } from './ImportChoiceList';
import { SkippedFilesBanner } from './SkippedFilesBanner';
import { useReplaceSchema } from './useReplaceSchema';

function describeSource(pendingImport: PendingImport): string {
  return pendingImport.kind === 'openApi'
    ? `OpenAPI ${pendingImport.version} · ${pendingImport.fileName}`
    : formatQuantity(pendingImport.names.length, 'file');
}

export function SchemaImportPage(params: DetailParams['schemaImport']): ReactElement {
  const { side, pendingImport, selectedName } = params;
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const projectId = useProjectId();
  // While the user searches, the list takes all the height above the keyboard.
  const isKeyboardVisible = useIsKeyboardVisible();
  const { requestReplacement, dialog } = useReplaceSchema();
  const build = useQuery(
    importedSchemaQuery,
    selectedName === null ? null : { importId: pendingImport.importId, name: selectedName },
  );
  const schema = build.status === 'ready' ? build.value : null;

  function updateParams(changes: Partial<DetailParams['schemaImport']>): void {
    dispatch(replaceDetail({ ...params, ...changes, kind: 'schemaImport' }));
  }

  function selectName(name: string): void {
    Keyboard.dismiss();
    updateParams({ selectedName: name });
  }

  function importText(text: string, sourceName = selectedName ?? ''): void {
    requestReplacement({ projectId, side, text, sourceName });
  }

  async function addFiles(): Promise<void> {
    const result = await runAction(readSchemaFiles({ projectId, baseImport: pendingImport }));
    if (!result.ok) {
      return;
    }
    const outcome = result.value;
    if (outcome.kind === 'document') {
      importText(outcome.text, outcome.fileName);
    } else {
      const keptName = outcome.names.find(name => name === selectedName) ?? null;
      updateParams({ pendingImport: outcome, selectedName: keptName });
    }
  }

  return (
    <DetailFrame
      title="Import schema"
      subtitle={describeSource(pendingImport)}
      buttons={
        pendingImport.kind === 'files' && (
          <Button size="small" variant="secondary" label="Add files" onPress={addFiles} />
        )
      }
    >
      <ImportChoiceList
        choices={pendingImport}
        selectedName={selectedName}
        onSelect={selectName}
        header={
          <>
            <ConversionBanner
              fileNames={
                pendingImport.kind === 'files' ? pendingImport.names : [pendingImport.fileName]
              }
            />
            <SkippedFilesBanner failures={pendingImport.skippedFiles} />
          </>
        }
      />
      {selectedName !== null &&
        !isKeyboardVisible &&
        (schema?.ok === false ? (
          <BuildProblems failure={schema} onImportRoot={importText} />
        ) : (
          <BuildSummary name={selectedName} build={build} />
        ))}
      {!isKeyboardVisible && (
        <BottomActionBar>
          <Button
            label={`Import as ${side}`}
            isDisabled={schema?.ok !== true}
            onPress={() => schema?.ok && importText(schema.text)}
          />
        </BottomActionBar>
      )}
      {dialog}
    </DetailFrame>
  );
}
