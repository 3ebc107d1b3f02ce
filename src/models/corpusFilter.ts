import type { PayloadStatusKind } from './payloadStatus';

export type CorpusFilter =
  | { kind: 'all' | 'duplicate' | PayloadStatusKind }
  /** The payloads that another screen links to. `label` is text for users. */
  | { kind: 'payloads'; label: string; payloadIds: string[] };
