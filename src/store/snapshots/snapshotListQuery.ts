import { defineQuery } from '../core/queries';
import { readSnapshotList } from './readSnapshotList';

export const snapshotListQuery = defineQuery(
  'snapshotList',
  (projectId: string, { extra }) => readSnapshotList(extra.database, projectId),
  {
    tags: ['Snapshot', 'SnapshotPayload', 'Project', 'Schema', 'Payload', 'Review', 'ReplayRun'],
    keepUnusedDataFor: Infinity,
  },
);
