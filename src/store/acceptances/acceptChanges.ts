import type { IdentifiedRow } from '../../engine/diff/rows/types';
import type { Severity } from '../../engine/diff/types';
import {
  coversChange,
  isRowChecked,
  parseReviewText,
  summarizeAcceptedChange,
} from '../../models/acceptance';
import { FailureError } from '../../models/failure';
import { LIMITS } from '../../models/limits';
import { createActionThunk } from '../core/createAppThunk';
import { updateAcceptances } from './updateAcceptances';

/** `severity` is the row's once the payloads are considered. `reason` can be empty. */
export type AcceptanceRequest = { row: IdentifiedRow; severity: Severity; reason: string };

/** For a change that is accepted already, it replaces the reason. */
export const acceptChanges = createActionThunk(
  'acceptances/acceptChanges',
  ({ projectId, changes }: { projectId: string; changes: AcceptanceRequest[] }, api) =>
    updateAcceptances(api, projectId, acceptancesByIdentity => {
      const timestamp = api.extra.clock.getIsoTimestamp();
      for (const { row, severity, reason } of changes) {
        if (!isRowChecked(row)) {
          const refusal = 'A change that fails closed cannot be accepted.';
          throw new FailureError({ code: 'invalidInput', reason: refusal });
        }
        const { identity, fingerprint, scope } = row;
        const earlier = acceptancesByIdentity.get(identity);
        acceptancesByIdentity.set(identity, {
          identity,
          fingerprint,
          scope,
          reason: parseReviewText(reason, LIMITS.reasonLength),
          acceptedAt: earlier && coversChange(earlier, row) ? earlier.acceptedAt : timestamp,
          change: summarizeAcceptedChange(row, severity),
        });
      }
    }),
);
