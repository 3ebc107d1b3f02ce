export type CorpusFilter =
  | { kind: 'all' }
  /** The payloads that another screen links to. `label` is text for users. */
  | { kind: 'payloads'; label: string; payloadIds: string[] };
