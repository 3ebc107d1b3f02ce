import type { SchemaSide } from '../engine/schema/types';
import type { Review } from './acceptance';
import type { Payload } from './payload';
import type { Project } from './project';
import type { ListedCause, ReplayResult, ReplayRun } from './replay';
import type { Schema } from './schema';
import type { StoredScan } from './storedScan';

export type LatestReplay = {
  run: ReplayRun;
  /** In the order of VERDICTS, then in corpus order. Accepted regressions follow the open ones. */
  results: ReplayResult[];
  /** The most frequent causes of regressions, most frequent first. The accepted ones come last. */
  causes: ListedCause[];
  /** The number of distinct causes, which can exceed `causes.length`. */
  causeCount: number;
  /** The earlier runs that the history has. */
  pastRunCount: number;
};

/** The metadata of the open project. Text and history are read by the page that shows them. */
export type Workspace = {
  project: Project;
  payloads: Payload[];
  schemas: Record<SchemaSide, Schema>;
  replay: LatestReplay | null;
  review: Review;
  scan: StoredScan | null;
  snapshotCount: number;
};
