import { listSnapshots } from '../../database/snapshotRepository';
import { defineQuery } from '../core/queries';

export const snapshotListQuery = defineQuery(
  'snapshotList',
  (projectId: string, { extra }) => listSnapshots(extra.database, projectId),
  {
    tags: ['Snapshot', 'SnapshotPayload', 'Project', 'Schema', 'Payload', 'Review'],
    keepUnusedDataFor: Infinity,
  },
);
