import { createActionThunk } from '../core/createAppThunk';
import { updateAcceptances } from './updateAcceptances';

/** Also removes an acceptance that has lapsed, or whose change is no longer in the diff. */
export const withdrawAcceptances = createActionThunk(
  'acceptances/withdrawAcceptances',
  ({ projectId, identities }: { projectId: string; identities: string[] }, api) =>
    updateAcceptances(api, projectId, acceptancesByIdentity =>
      identities.forEach(identity => acceptancesByIdentity.delete(identity)),
    ),
);
