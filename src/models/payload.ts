import type { PayloadInspection } from '../engine/json/types';

/** A payload without its text, which is stored once per SHA-256. */
export type Payload = {
  /** Unique within a project. It survives Restore, Duplicate and a package round trip. */
  id: string;
  fileName: string;
  sha256: string;
  sizeBytes: number;
  inspection: PayloadInspection;
  updatedAt: string;
};
