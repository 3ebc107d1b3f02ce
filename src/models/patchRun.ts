export type PatchStatus = 'applied' | 'failed' | 'reverted';

export type PatchRun = {
  id: string;
  /** The content that holds the patch as the user wrote it. */
  patchSha: string;
  expandsWildcards: boolean;
  appliedAt: string;
  targetCounts: Record<PatchStatus, number>;
};

type PatchTargetIdentity = { payloadId: string; fileName: string; beforeSha: string };

export type ChangedPatchTarget = PatchTargetIdentity & {
  status: 'applied' | 'reverted';
  afterSha: string;
  /** The content that holds the plain RFC 6902 patch of this payload, with wildcards expanded. */
  patchSha: string;
  /** The content that holds the inverse patch. */
  inverseSha: string;
  /** The content that holds the JSON array of operation records, with their pre-states. */
  operationsSha: string;
};

export type FailedPatchTarget = PatchTargetIdentity & {
  status: 'failed';
  failedIndex: number | null;
  message: string;
};

export type PatchTarget = ChangedPatchTarget | FailedPatchTarget;

/** A run is reverted once every target that it changed is, even if other targets failed. */
export function getPatchRunStatus({ targetCounts }: PatchRun): PatchStatus {
  if (targetCounts.applied === 0 && targetCounts.reverted > 0) {
    return 'reverted';
  }
  return targetCounts.failed > 0 ? 'failed' : 'applied';
}
