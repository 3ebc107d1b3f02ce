/** A visible row of a tree. A tree is a flat list of these, in depth-first order. */
export type TreeItem = {
  key: string;
  /** 0 for a top-level row. */
  depth: number;
  /** 1-based, among `siblingCount` rows. */
  position: number;
  siblingCount: number;
  /** Undefined for a leaf. */
  isExpanded?: boolean;
};
