/** A candidate error that payloads can share, because it does not name an array index. */
export type Cause = {
  /** An instance pointer in which `*` stands for any array index. */
  instancePattern: string;
  keyword: string;
  message: string;
  /** The operation and the body whose payloads have the error. Absent for a plain schema. */
  routeLabel?: string;
};
