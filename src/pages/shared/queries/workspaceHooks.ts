import type { SchemaSide } from '../../../engine/schema/types';
import type { Review } from '../../../models/acceptance';
import type { Payload } from '../../../models/payload';
import type { Project } from '../../../models/project';
import {
  getSchemaPairReference,
  type Schema,
  type SchemaPairReference,
} from '../../../models/schema';
import type { StoredScan } from '../../../models/storedScan';
import type { LatestReplay, Workspace } from '../../../models/workspace';
import { useAppSelector } from '../../../store/hooks';
import { selectLoadedWorkspace } from '../../../store/workspace/workspaceQuery';

// Sections and details render only once the open project is loaded. Each hook renders its
// component again only when its own value changes.

function useWorkspaceValue<Value>(getValue: (workspace: Workspace) => Value): Value {
  return useAppSelector(state => getValue(selectLoadedWorkspace(state)));
}

export function useProject(): Project {
  return useWorkspaceValue(workspace => workspace.project);
}

export function useProjectId(): string {
  return useWorkspaceValue(workspace => workspace.project.id);
}

export function usePayloads(): Payload[] {
  return useWorkspaceValue(workspace => workspace.payloads);
}

export function usePayloadCount(): number {
  return useWorkspaceValue(workspace => workspace.payloads.length);
}

export function useSchemas(): Record<SchemaSide, Schema> {
  return useWorkspaceValue(workspace => workspace.schemas);
}

export function useLatestReplay(): LatestReplay | null {
  return useWorkspaceValue(workspace => workspace.replay);
}

export function useSnapshotCount(): number {
  return useWorkspaceValue(workspace => workspace.snapshotCount);
}

/** The saved schemas and their options. */
export function useSchemaPairReference(): SchemaPairReference {
  return getSchemaPairReference(useSchemas(), useProject().schemaOptions);
}

export function useReview(): Review {
  return useWorkspaceValue(workspace => workspace.review);
}

export function useScan(): StoredScan | null {
  return useWorkspaceValue(workspace => workspace.scan);
}
