import { useMemo } from 'react';
import type { Payload } from '../../../models/payload';
import { useAppSelector } from '../../../store/hooks';
import { listTargets } from '../../../store/patches/listTargets';
import { selectPatchSetup } from '../../../store/state/patchesSlice';
import type { JsonPatchSource, PatchRequest, PatchSetup } from '../../../store/state/patchTypes';
import { type Draft, useDraft } from '../../shared/drafts/useDraft';
import { usePayloads, useProjectId } from '../../shared/queries/workspaceHooks';

const EMPTY_PATCH_TEXT = '[]\n';

type PatchInput = {
  setup: PatchSetup;
  targets: Payload[];
  request: PatchRequest<JsonPatchSource>;
  draft: Draft;
};

/** What the editor and its options hold now. */
export function usePatchInput(): PatchInput {
  const projectId = useProjectId();
  const payloads = usePayloads();
  const setup = useAppSelector(selectPatchSetup);
  const draft = useDraft('patch', EMPTY_PATCH_TEXT);
  const { selection, expandsWildcards } = setup;
  const targets = useMemo(() => listTargets(payloads, selection), [payloads, selection]);
  const payloadIds = useMemo(() => targets.map(target => target.id), [targets]);
  const request = { projectId, patchText: draft.text, expandsWildcards, payloadIds };
  return { setup, targets, request, draft };
}
