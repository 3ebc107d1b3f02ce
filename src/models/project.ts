import type { Outcome } from './outcome';
import type { VerdictCounts } from './replay';
import type { ProjectSchemaOptions } from './schemaOptions';

export type Project = {
  id: string;
  name: string;
  createdAt: string;
  updatedAt: string;
  lastReplayAt: string | null;
  replayStale: boolean;
  schemaOptions: ProjectSchemaOptions;
  payloadCount: number;
  /** This and `outcome` describe the latest replay run, without the operations that fail closed. */
  verdictCounts: VerdictCounts | null;
  outcome: Outcome | null;
};
