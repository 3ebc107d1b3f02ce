import { type ReactNode, useState } from 'react';
import type { MenuItem } from '../../../Components/dialogs/ActionMenu';
import { ConfirmDialog } from '../../../Components/dialogs/ConfirmDialog';
import { showToast } from '../../../Components/feedback/Toast';
import type { SchemaSide } from '../../../engine/schema/types';
import { formatQuantity } from '../../../models/formatCount';
import { isValidJson } from '../../../models/payload';
import { ROLE_LABELS } from '../../../models/roles';
import { discardDrafts } from '../../../store/drafts/discardDrafts';
import { useAppDispatch } from '../../../store/hooks';
import {
  replaceCandidateWithBaseline,
  saveSchemaDraft,
  swapSchemasAndDrafts,
} from '../../../store/schemas/editSchemas';
import { inferBaseline } from '../../../store/schemas/inferBaseline';
import { setSchemaSide } from '../../../store/state/navigationSlice';
import { useRunAction } from '../../shared/actions/useRunAction';
import { useDraftPrompt } from '../../shared/drafts/useDraftPrompt';
import { usePromoteCandidate } from '../../shared/promotion/usePromoteCandidate';
import { usePayloads, useProject } from '../../shared/queries/workspaceHooks';
import { useSchemaImport } from '../import/useSchemaImport';
import type { SideStates } from '../sides/useSideState';
import {
  type Confirmation,
  createCopyConfirmation,
  createDiscardConfirmation,
  INFER_CONFIRMATION,
} from './confirmations';
import { KeywordSettingsDialog } from './KeywordSettingsDialog';
import { RoleDialog } from './RoleDialog';

export type SchemaActions = {
  saveDraft(): void;
  importFiles: MenuItem;
  copyBaseline: MenuItem;
  swapSides: MenuItem;
  inferFromCorpus: MenuItem;
  menuItems: MenuItem[];
  dialog: ReactNode;
};

/** `side` is the visible side. */
export function useSchemaActions(sides: SideStates, side: SchemaSide): SchemaActions {
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const project = useProject();
  const payloads = usePayloads();
  const askAboutDrafts = useDraftPrompt();
  const schemaImport = useSchemaImport();
  const { start: startPromotion, dialog: promotionDialog, ...promotion } = usePromoteCandidate();
  const [confirmation, setConfirmation] = useState<(Confirmation & { onConfirm(): void }) | null>(
    null,
  );
  const [openDialog, setOpenDialog] = useState<'keywords' | 'role' | null>(null);
  const { baseline, candidate } = sides;
  const hasDescription = baseline.isDescription || candidate.isDescription;
  const projectId = project.id;

  async function runCopy(): Promise<void> {
    if ((await runAction(replaceCandidateWithBaseline({ projectId }))).ok) {
      dispatch(setSchemaSide('candidate'));
      showToast('Copied the baseline to the candidate');
    }
  }

  function confirmCopy(): void {
    if (candidate.isPristine) {
      runCopy();
    } else {
      setConfirmation({ ...createCopyConfirmation(candidate), onConfirm: runCopy });
    }
  }

  async function runSwap(): Promise<void> {
    if ((await runAction(swapSchemasAndDrafts({ projectId }))).ok) {
      showToast('Swapped the baseline and the candidate');
    }
  }

  async function runInference(): Promise<void> {
    const result = await runAction(inferBaseline({ projectId }));
    if (result.ok) {
      dispatch(setSchemaSide('baseline'));
      const source = formatQuantity(result.value.payloadCount, 'payload');
      showToast(`Drafted a baseline from ${source}. Review it, then save.`);
    }
  }

  function confirmInference(): void {
    if (baseline.isUnsaved) {
      setConfirmation({ ...INFER_CONFIRMATION, onConfirm: runInference });
    } else {
      runInference();
    }
  }

  const importFiles: MenuItem = {
    label: 'Import from file',
    description: `JSON Schema, zip or OpenAPI, as the ${side}`,
    icon: 'file-import-outline',
    onPress: () => schemaImport.startImport({ projectId, side }),
  };
  const copyBaseline: MenuItem = {
    label: 'Copy baseline to candidate',
    icon: 'content-duplicate',
    isDisabled: baseline.sha256 === candidate.sha256 && !baseline.isUnsaved && !candidate.isUnsaved,
    onPress: () =>
      askAboutDrafts({
        actionName: 'Copying',
        readsDocument: ({ draftKey }) => draftKey === 'schema:baseline',
        runAction: confirmCopy,
      }),
  };
  const swapSides: MenuItem = {
    label: 'Swap',
    icon: 'swap-horizontal',
    isDisabled: baseline.isPristine && candidate.isPristine,
    onPress: runSwap,
  };
  const promote: MenuItem = { ...promotion, onPress: startPromotion };
  const inferFromCorpus: MenuItem = {
    label: 'Infer baseline from corpus',
    icon: 'auto-fix',
    isDisabled: hasDescription || !payloads.some(isValidJson),
    onPress: () =>
      askAboutDrafts({
        actionName: 'Inferring a schema',
        readsDocument: ({ kind }) => kind === 'payload',
        runAction: confirmInference,
      }),
  };
  const openSettings: MenuItem = {
    label: 'Keyword profile',
    icon: 'tune-variant',
    onPress: () => setOpenDialog('keywords'),
  };
  const chooseRole: MenuItem = {
    label: 'Role',
    description: ROLE_LABELS[project.schemaOptions.role],
    icon: 'swap-vertical',
    onPress: () => setOpenDialog('role'),
  };
  const discardDraft: MenuItem = {
    label: 'Discard changes',
    icon: 'restore',
    isDestructive: true,
    onPress: () =>
      setConfirmation({
        ...createDiscardConfirmation(side),
        onConfirm: () => runAction(discardDrafts({ projectId, draftKeys: [`schema:${side}`] })),
      }),
  };
  const menuItems = hasDescription
    ? [importFiles, copyBaseline, swapSides, promote, openSettings]
    : [importFiles, copyBaseline, swapSides, promote, inferFromCorpus, openSettings, chooseRole];

  return {
    saveDraft: () => runAction(saveSchemaDraft({ projectId, side })),
    importFiles,
    copyBaseline,
    swapSides,
    inferFromCorpus,
    menuItems: sides[side].isUnsaved ? [...menuItems, discardDraft] : menuItems,
    dialog: (
      <>
        {schemaImport.dialog}
        {promotionDialog}
        {confirmation && (
          <ConfirmDialog {...confirmation} isDestructive onClose={() => setConfirmation(null)} />
        )}
        {openDialog === 'keywords' && (
          <KeywordSettingsDialog
            isDescription={sides[side].isDescription}
            onClose={() => setOpenDialog(null)}
          />
        )}
        {openDialog === 'role' && <RoleDialog onClose={() => setOpenDialog(null)} />}
      </>
    ),
  };
}
