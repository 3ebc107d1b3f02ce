import type { SchemaSide } from '../../engine/schema/types';
import { SIDE_LABELS } from '../../models/labels';
import type { OpenedFileKind } from '../../store/state/openedFilesSlice';

export type FileRole = 'payload' | 'recipe' | SchemaSide;

export type FileDestination = { projectId: string; role: FileRole };

type RoleOption = { value: FileRole; label: string };

const SCHEMA_ROLES: RoleOption[] = [
  { value: 'baseline', label: SIDE_LABELS.baseline },
  { value: 'candidate', label: SIDE_LABELS.candidate },
];

const DOCUMENT_ROLES: RoleOption[] = [{ value: 'payload', label: 'Payload' }, ...SCHEMA_ROLES];

/** What each kind of file can become in a project. The first role is the default. */
export const FILE_ROLES: Record<Exclude<OpenedFileKind, 'package'>, RoleOption[]> = {
  json: DOCUMENT_ROLES,
  archive: [{ value: 'payload', label: 'Payloads' }, ...SCHEMA_ROLES],
  capture: [{ value: 'payload', label: 'Payloads' }],
  yaml: DOCUMENT_ROLES,
  description: [...SCHEMA_ROLES, { value: 'payload', label: 'Payload' }],
  recipe: [{ value: 'recipe', label: 'Recipe' }],
};
