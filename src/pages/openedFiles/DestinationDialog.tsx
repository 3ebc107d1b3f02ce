import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { SegmentedControl } from '../../Components/controls/SegmentedControl';
import { Dialog } from '../../Components/dialogs/Dialog';
import { DialogButtons } from '../../Components/dialogs/DialogButtons';
import { NameDialog } from '../../Components/dialogs/NameDialog';
import { formatBytes } from '../../Components/formatters/formatBytes';
import { formatNameList } from '../../Components/formatters/formatNameList';
import { SectionHeading } from '../../Components/layout/SectionHeading';
import type { SchemaSide } from '../../engine/schema/types';
import { getNameStem, removeGzipExtension } from '../../formats/capture/fileNames';
import { LIMITS } from '../../models/limits';
import { sanitizeName } from '../../models/names';
import { useAppSelector } from '../../store/hooks';
import { createProject } from '../../store/projects/createProject';
import { projectListQuery } from '../../store/projects/projectListQuery';
import type { LocalFile } from '../../store/state/openedFilesSlice';
import { selectOpenProjectId } from '../../store/state/openProjectSlice';
import { useSubmitAction } from '../shared/actions/useSubmitAction';
import { useQuery } from '../shared/queries/useQuery';
import { describeFiles } from './describeFiles';
import { FILE_ROLES, type FileDestination, type FileRole } from './fileRoles';
import { ProjectChoices } from './ProjectChoices';

type DestinationDialogProps = {
  files: LocalFile[];
  kind: keyof typeof FILE_ROLES;
  onChoose(destination: FileDestination): void;
  /** A new project from a description starts in Compare two versions. */
  onCompare(side: SchemaSide): void;
  onDismiss(): void;
};

const KIND_LABELS: Record<DestinationDialogProps['kind'], string> = {
  json: 'JSON file',
  archive: 'Zip archive',
  capture: 'Capture of payloads',
  yaml: 'YAML file',
  description: 'API description',
  recipe: 'Recipe',
};

/** Asks which project the file belongs to, and what it is there. */
export function DestinationDialog({
  files,
  kind,
  onChoose,
  onCompare,
  onDismiss,
}: DestinationDialogProps): ReactElement {
  const submitName = useSubmitAction();
  const listState = useQuery(projectListQuery, undefined);
  const openProjectId = useAppSelector(selectOpenProjectId);
  const projects = listState.status === 'ready' ? listState.value : [];
  const roles = FILE_ROLES[kind];
  const [role, setRole] = useState(roles[0].value);
  const [projectId, setProjectId] = useState<string | null>(
    openProjectId ?? (kind === 'description' ? null : (projects[0]?.id ?? null)),
  );
  const [isNamingProject, setIsNamingProject] = useState(false);

  function confirmChoice(): void {
    if (
      projectId === null &&
      kind === 'description' &&
      (role === 'baseline' || role === 'candidate')
    ) {
      onCompare(role);
    } else if (projectId === null) {
      setIsNamingProject(true);
    } else {
      onChoose({ projectId, role });
    }
  }

  if (isNamingProject) {
    return (
      <NameDialog
        title="New project"
        label="Project name"
        initialName={sanitizeName(
          getNameStem(removeGzipExtension(files[0].name)),
          LIMITS.projectNameLength,
        )}
        submitLabel="Create"
        onSubmit={projectName =>
          submitName(createProject({ projectName }), project => onChoose({ ...project, role }))
        }
        onClose={() => setIsNamingProject(false)}
      />
    );
  }
  const size = formatBytes(files.reduce((totalBytes, file) => totalBytes + file.sizeBytes, 0));
  const subject =
    files.length === 1 ? KIND_LABELS[kind] : formatNameList(files.map(file => file.name));
  return (
    <Dialog
      title={`Import ${describeFiles(files)}`}
      message={`${subject} · ${size}`}
      onClose={onDismiss}
      footer={
        <DialogButtons
          onCancel={onDismiss}
          confirm={{ label: 'Continue', onPress: confirmChoice }}
        />
      }
    >
      {roles.length > 1 && (
        <View>
          <SectionHeading isFirst title="Use as" />
          <SegmentedControl<FileRole>
            label="Use as"
            segments={roles}
            selectedValue={role}
            onSelect={setRole}
          />
        </View>
      )}
      <View>
        <SectionHeading isFirst title="Project" />
        <ProjectChoices projects={projects} selectedProjectId={projectId} onSelect={setProjectId} />
      </View>
    </Dialog>
  );
}
