import type { SchemaSide } from '../../../engine/schema/types';
import type { SideState } from '../sides/useSideState';

export type Confirmation = { title: string; message: string; confirmLabel: string };

export const INFER_CONFIRMATION: Confirmation = {
  title: 'Replace your unsaved baseline?',
  message: 'The inferred schema replaces your unsaved changes. The saved baseline stays as it is.',
  confirmLabel: 'Replace',
};

export function createCopyConfirmation(candidate: SideState): Confirmation {
  const target = candidate.isUnsaved ? 'candidate and your unsaved changes to it' : 'candidate';
  return {
    title: 'Copy baseline to candidate?',
    message: `The saved baseline replaces the ${target}.`,
    confirmLabel: 'Copy',
  };
}

export function createDiscardConfirmation(side: SchemaSide): Confirmation {
  return {
    title: 'Discard unsaved changes?',
    message: `The ${side} goes back to its saved version.`,
    confirmLabel: 'Discard',
  };
}
