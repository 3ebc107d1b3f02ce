import type { OperationOutline } from '../../api/outlineDescription';
import type { OutlineEntry } from '../entries/OutlineEntry';

/** The texts of a row, for users. */
export type EntryWords = {
  kind: OutlineEntry['kind'];
  name: string;
  /** Null for an entry that stands for no value of its own. */
  typeText: string | null;
  /** Such as "Required" and "up to 32 characters". */
  details: string[];
  description: string | null;
  /** Why the schema fails closed here. */
  problem: string | null;
};

/** What the diff says about a row. `changeIndexes` are indexes of the diff's rows. */
export type ChangeMarks = { changeIndexes: number[]; hasChangesInside: boolean };

/** The members of `TreeItem`. */
export type RowPosition = {
  key: string;
  depth: number;
  position: number;
  siblingCount: number;
  isExpanded?: boolean;
};

export type EntryRow = RowPosition &
  EntryWords &
  ChangeMarks & {
    /** Set for a search result. */
    path?: string;
    /** Set when the draft differs from the saved text in this row. */
    draftState?: 'new' | 'edited';
    operation?: OperationOutline;
    /** For a group, its location in the text. */
    pointer?: string;
  };

/** Stands for the children of `parentKey` after the first `position - 1`. */
type MoreRow = RowPosition & { kind: 'more'; parentKey: string };

export type OutlineRow = EntryRow | MoreRow;

/** The lists that a description's outline offers. `fields` exists only during a search. */
export type OutlineGroupName = 'operations' | 'failClosed' | 'webhooks' | 'components' | 'fields';

/** An entry whose children are listed, and how many of them at most. */
export type Expansion = { key: string; childCount: number };

export type OutlineRequest = {
  expansions: Expansion[];
  searchText: string;
  /** Null selects the first group that has a row. */
  groupName: OutlineGroupName | null;
};

export type OutlinePage = {
  rows: OutlineRow[];
  /** Empty for a plain schema. */
  groups: { name: OutlineGroupName; count: number }[];
  groupName: OutlineGroupName | null;
  /** The search results beyond the listed ones. */
  omittedCount: number;
  /** True when a field can be added at the top. */
  canAddField: boolean;
};

/** The children that an expansion lists at first, and that each request for more adds. */
export const CHILD_PAGE_SIZE = 200;
