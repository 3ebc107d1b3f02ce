import { defineQuery, fetchQuery } from '../core/queries';
import { capturePreviewQuery } from '../imports/capturePreviewQuery';
import type { CaptureSelection } from '../imports/types';
import type { DescriptionReference } from '../state/schemaImportTypes';

type TrafficSelection = {
  references: DescriptionReference[];
  selection: CaptureSelection & { revision: string };
};

/** Routes the bodies of a capture's preview through descriptions that are not stored yet. */
export const trafficMatchQuery = defineQuery(
  'trafficMatch',
  async ({ references, selection }: TrafficSelection, { dispatch, extra }) => {
    const { exchanges } = await fetchQuery(dispatch, capturePreviewQuery, selection);
    return extra.engineWorker.runTask('matchImportedTraffic', { references, exchanges });
  },
);
