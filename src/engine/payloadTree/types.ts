import type { JsonType, SourceRange } from '../json/types';

/** A row for a member or an item, or for a root that has no children. */
export type ValueRowContent = {
  kind: 'value';
  /** A member's name or an item's index, shortened. Null for the root. */
  name: string | number | null;
  type: JsonType;
  /** The source text of a scalar, or the values that identify a container. It is shortened. */
  text: string;
  childCount: number;
  sourceRange: SourceRange;
};

/** A row for consecutive children of a container that has too many to list. */
export type RangeRowContent = {
  kind: 'range';
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  /** The shortened names of the first and the last member. Null in an array. */
  names: [string, string] | null;
};

type RowPosition = {
  /** Equals `pointer` for a value. */
  key: string;
  /** For a range, the container's. */
  pointer: string;
  depth: number;
  position: number;
  siblingCount: number;
  isExpanded?: boolean;
};

export type ValueRow = ValueRowContent & RowPosition;

export type PayloadRow = ValueRow | (RangeRowContent & RowPosition);

export type Expansion = {
  /** The keys of the expanded rows. A number expands rows, the outermost first, up to that many. */
  expanded: string[] | number;
  /** Its ancestors are expanded too. */
  revealedPointer: string | null;
};

export type PayloadRowList = {
  rows: PayloadRow[];
  rootRow: ValueRow;
  /** The row of `revealedPointer`, or of its nearest ancestor if it refers to no value. */
  revealedKey: string | null;
};
