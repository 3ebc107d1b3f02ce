import { listCausePayloadIds } from '../../database/replayCauseRepository';
import type { RunAddress } from '../../database/replayRunRepository';
import type { Cause } from '../../engine/causes/types';
import { createAppThunk } from '../core/createAppThunk';

export const readCausePayloadIds = createAppThunk(
  'replay/readCausePayloadIds',
  ({ cause, ...runAddress }: RunAddress & { cause: Cause }, { extra }) =>
    listCausePayloadIds(extra.database, runAddress, cause),
);
