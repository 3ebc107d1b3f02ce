import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../../Components/controls/Button';
import { Banner } from '../../../Components/feedback/Banner';
import { useIsKeyboardVisible } from '../../../Components/hooks/useIsKeyboardVisible';
import { BottomActionBar } from '../../../Components/layout/BottomActionBar';
import type { Role } from '../../../engine/schema/types';
import { importedSchemaQuery } from '../../../store/schemaImport/importedSchemaQuery';
import { getRootKind, hasSelection } from '../../../store/schemaImport/rootSelection';
import type { RootChoice, SideSource } from '../../../store/state/schemaImportTypes';
import { useQuery } from '../../shared/queries/useQuery';
import { BuildProblems } from './BuildProblems';
import { BuildSummary } from './BuildSummary';
import { ConversionBanner } from './ConversionBanner';
import { describeMissingRoots, describeRoots } from './describeRoots';
import { ImportChoiceList } from './ImportChoiceList';
import { RoleQuestion } from './RoleQuestion';
import { SkippedFilesBanner } from './SkippedFilesBanner';

type RootPickerProps = {
  choice: RootChoice;
  initialRole: Role;
  confirmLabel: string;
  onSelect(names: string[]): void;
  /** `role` is the user's answer for a component, and undefined for any other choice. */
  onConfirm(source: SideSource, role: Role | undefined): void;
  onAddFiles(): void;
  /** Without it, a root cannot be used without the files that it refers to. */
  onUseRootAlone?(rootText: string): void;
};

function MissingRootsBanner({ names }: { names: string[] }): ReactElement {
  const { title, message } = describeMissingRoots(names);
  return (
    <Banner tone="warning" icon="file-question-outline" title={`${title}.`} message={message} />
  );
}

/** The body of a page on which the user chooses root files, a whole API or one of its components. */
export function RootPicker({
  choice,
  initialRole,
  confirmLabel,
  onSelect,
  onConfirm,
  onAddFiles,
  onUseRootAlone,
}: RootPickerProps): ReactElement {
  const { pendingImport, selectedNames, missingNames } = choice;
  // While the user searches, the list takes all the height above the keyboard.
  const isKeyboardVisible = useIsKeyboardVisible();
  const isSelected = hasSelection(choice);
  const build = useQuery(
    importedSchemaQuery,
    isSelected ? { importId: pendingImport.importId, names: selectedNames } : null,
  );
  const schema = build.status === 'ready' ? build.value : null;
  const [role, setRole] = useState(initialRole);
  const isComponent = selectedNames.some(name => getRootKind(pendingImport, name) === 'component');
  const lacksFiles = schema?.ok && 'description' in schema && schema.description.summary.lacksFiles;

  function renderResult(): ReactElement {
    if (schema?.ok === false) {
      return <BuildProblems failure={schema} onImportRoot={onUseRootAlone} />;
    }
    return isComponent && build.status !== 'error' ? (
      <RoleQuestion componentName={selectedNames[0]} role={role} onSelect={setRole} />
    ) : (
      <BuildSummary name={describeRoots(choice).title} build={build} />
    );
  }

  function selectNames(names: string[]): void {
    Keyboard.dismiss();
    onSelect(names);
  }

  return (
    <>
      <ImportChoiceList
        choices={pendingImport}
        selectedNames={selectedNames}
        onSelect={selectNames}
        header={
          <>
            <ConversionBanner
              fileNames={
                pendingImport.kind === 'files' ? pendingImport.names : [pendingImport.fileName]
              }
            />
            {missingNames.length > 0 && <MissingRootsBanner names={missingNames} />}
            <SkippedFilesBanner failures={pendingImport.skippedFiles} />
          </>
        }
      />
      {isSelected && !isKeyboardVisible && renderResult()}
      {!isKeyboardVisible && (
        <BottomActionBar>
          {(pendingImport.kind === 'files' || lacksFiles) && (
            <Button variant="secondary" label="Add files" onPress={onAddFiles} />
          )}
          <Button
            label={confirmLabel}
            isDisabled={schema?.ok !== true}
            onPress={() => schema?.ok && onConfirm(schema, isComponent ? role : undefined)}
          />
        </BottomActionBar>
      )}
    </>
  );
}
