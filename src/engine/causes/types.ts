/** A candidate error that payloads can share, because it does not name an array index. */
export type Cause = {
  /** An instance pointer in which `*` stands for any array index. */
  instancePattern: string;
  keyword: string;
  message: string;
};
