import { buildAssignPayloads, listPayloads } from '../../database/payloadRepository';
import { buildMarkReplayStale } from '../../database/projectRepository';
import type { Assignment } from '../../engine/api/types';
import { encodeAssignment } from '../../models/payload';
import { createActionThunk } from '../core/createAppThunk';
import { runWrite } from '../core/runWrite';

type AssignPayloadsArguments = {
  projectId: string;
  payloadIds: string[];
  /** Null clears the assignments, so that each payload's exchange routes it again. */
  assignment: Assignment | null;
};

/** The replay stays current when every payload has this assignment already. */
export const assignPayloads = createActionThunk(
  'payloads/assignPayloads',
  ({ projectId, payloadIds, assignment }: AssignPayloadsArguments, api) =>
    runWrite(api, async () => {
      const { clock, database } = api.extra;
      const selectedIds = new Set(payloadIds);
      const encodedAssignment = encodeAssignment(assignment);
      const hasChanges = (await listPayloads(database, projectId)).some(
        payload =>
          selectedIds.has(payload.id) && encodeAssignment(payload.assignment) !== encodedAssignment,
      );
      if (hasChanges) {
        await database.runBatch([
          buildAssignPayloads(projectId, payloadIds, assignment),
          buildMarkReplayStale(projectId, clock.getIsoTimestamp()),
        ]);
      }
    }),
);
