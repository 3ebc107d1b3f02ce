import { type ReactNode, useState } from 'react';
import type { SchemaSide } from '../../engine/schema/types';
import { chooseSideFiles } from '../../store/comparison/chooseSide';
import { useAppDispatch, useAppStore } from '../../store/hooks';
import { importRecipe } from '../../store/recipes/recipeFiles';
import { selectLocation, showProject, startComparison } from '../../store/state/navigationSlice';
import { type LocalFile, removeOpenedFile } from '../../store/state/openedFilesSlice';
import { setPatchTab } from '../../store/state/patchesSlice';
import { openProject } from '../../store/workspace/openProject';
import { useImportFiles } from '../corpus/list/useImportFiles';
import { useOpenPackage } from '../projects/useOpenPackage';
import { useSchemaImport } from '../schemas/import/useSchemaImport';
import { useRunAction } from '../shared/actions/useRunAction';
import type { FileDestination } from './fileRoles';

const ROLE_SECTIONS = {
  payload: 'corpus',
  recipe: 'patch',
  baseline: 'schemas',
  candidate: 'schemas',
} as const;

type QueuedFile = { id: string; files: LocalFile[] };

export type OpenedFileFlows = {
  /** True while a flow runs or has a dialog open. */
  isBusy: boolean;
  openPackageFile(queuedFile: QueuedFile): void;
  importFile(queuedFile: QueuedFile, destination: FileDestination): void;
  compareFile(queuedFile: QueuedFile, side: SchemaSide): void;
  dialog: ReactNode;
};

/** Takes a file from the queue and hands it to a flow, which deletes the copy when it ends. */
export function useOpenedFileFlows(): OpenedFileFlows {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const runAction = useRunAction();
  const packageFlow = useOpenPackage();
  const payloadFlow = useImportFiles();
  const schemaFlow = useSchemaImport();
  const [isRunning, setIsRunning] = useState(false);

  async function runFlow(id: string, startFlow: () => Promise<void>): Promise<void> {
    setIsRunning(true);
    dispatch(removeOpenedFile(id));
    await startFlow();
    setIsRunning(false);
  }

  async function startImport(
    files: LocalFile[],
    { projectId, role }: FileDestination,
  ): Promise<void> {
    const loading = dispatch(openProject({ projectId }));
    dispatch(showProject({ projectId, section: ROLE_SECTIONS[role] }));
    await loading;
    if (role === 'recipe') {
      dispatch(setPatchTab('steps'));
      await runAction(importRecipe({ projectId, file: files[0] }));
      return;
    }
    await (role === 'payload'
      ? payloadFlow.startImport({ projectId, files })
      : schemaFlow.startImport({ projectId, side: role, files }));
  }

  async function startComparisonWith(files: LocalFile[], side: SchemaSide): Promise<void> {
    if (selectLocation(store.getState()).screen !== 'comparison') {
      dispatch(startComparison());
    }
    await runAction(chooseSideFiles({ side, files }));
  }

  return {
    isBusy: isRunning || [packageFlow, payloadFlow, schemaFlow].some(flow => flow.dialog),
    openPackageFile: ({ id, files }) => runFlow(id, () => packageFlow.openFile(files[0])),
    importFile: ({ id, files }, destination) => runFlow(id, () => startImport(files, destination)),
    compareFile: ({ id, files }, side) => runFlow(id, () => startComparisonWith(files, side)),
    dialog: (
      <>
        {packageFlow.dialog}
        {payloadFlow.dialog}
        {schemaFlow.dialog}
      </>
    ),
  };
}
