import type { SchemaSide } from '../engine/schema/types';
import type { PatchRun } from './patchRun';
import type { Payload } from './payload';
import type { Project } from './project';
import type { CauseSummary, ReplayResult, ReplayRun } from './replay';
import type { Schema } from './schema';
import type { Snapshot } from './snapshot';

export type LatestReplay = {
  run: ReplayRun;
  /** In the order of VERDICTS, then in corpus order. */
  results: ReplayResult[];
  /** The most frequent causes of regressions, most frequent first. */
  causes: CauseSummary[];
  /** The number of distinct causes, which can exceed `causes.length`. */
  causeCount: number;
};

export type ListedSnapshot = Snapshot & { equalsCurrentState: boolean };

/** The metadata of the open project. Text is read on demand. */
export type Workspace = {
  project: Project;
  payloads: Payload[];
  schemas: Record<SchemaSide, Schema>;
  replay: LatestReplay | null;
  snapshots: ListedSnapshot[];
  patchRuns: PatchRun[];
};
