import type { PatchFailure } from '../../engine/patch/types';
import type { Recipe } from '../../engine/recipe/types';
import type { SchemaSide } from '../../engine/schema/types';
import type { UndecidedSummary } from '../../models/patchRun';
import type { DiscardSummary } from '../../models/recipePreview';
import type { VerdictChange } from '../../worker/patchTasks';
import type { OperationSummary } from '../../worker/summarizeOperations';

export type { OperationSummary };

/** `label` is text for users that names the verdict or the cause that the payloads share. */
export type TargetSelection =
  { kind: 'all' } | { kind: 'payloads'; payloadIds: string[]; label: string | null };

export type JsonPatchSource = { patchText: string; expandsWildcards: boolean };

export type PatchSource = JsonPatchSource | { recipe: Recipe };

export type PatchRequest<Source = PatchSource> = Source & {
  projectId: string;
  payloadIds: string[];
};

export type DryRunTarget = {
  payloadId: string;
  fileName: string;
  beforeSha: string;
  encodedAssignment: string | null;
  verdicts: VerdictChange | null;
  outcome:
    | { status: 'changed' | 'unchanged' | 'unproven' }
    | ({ status: 'undecided' } & UndecidedSummary)
    | ({ status: 'failed' } & Omit<PatchFailure, 'ok'>);
};

export type DryRun = {
  id: string;
  request: PatchRequest;
  schemaPairKey: string;
  failClosedSides: SchemaSide[];
  isCandidateEmpty: boolean;
  targets: DryRunTarget[];
  discarded: DiscardSummary;
};

/** The choices beside the editor. The patch text itself is a draft. */
export type PatchSetup = {
  selection: TargetSelection;
  expandsWildcards: boolean;
};
