import type { BoundSide, Measure } from '../findBounds';
import type { OutlineReveal } from '../rows/createReveal';
import type { EntryWords } from '../rows/types';

/** `limitText` is a JSON number. */
export type BoundSetting = { limitText: string; isExclusive: boolean };

export type BoundSettings = Record<Measure, Record<BoundSide, BoundSetting | null>>;

/** What the outline can change about a value, whichever dialect spells it. */
export type FieldSettings = {
  isRequired: boolean;
  /** What `type` allows besides null. Empty for any type, and `['null']` when that is the only one. */
  typeNames: string[];
  isNullable: boolean;
  /** The JSON texts of the listed values besides null. Null when no values are listed. */
  values: string[] | null;
  bounds: BoundSettings;
};

export type SettingName = keyof FieldSettings;

/** `key` is that of an entry. For `add`, it is the one that gets the field. */
export type OutlineEdit = { key: string } & (
  | { kind: 'change'; changes: Partial<FieldSettings> }
  | { kind: 'add'; name: string; typeName: string | null; isRequired: boolean }
  | { kind: 'remove' }
);

/** A definition that has several uses, and the edits of one entry that are written into it. */
export type SharedDefinition = {
  name: string;
  /** The first of `useCount` uses, such as `Order.buyer`. */
  useNames: string[];
  useCount: number;
  actions: EntryAction[];
};

export type EntryAction = SettingName | 'add' | 'remove';

/** Everything that the sheet of one entry shows. */
export type EntryDetails = EntryWords & {
  path: string;
  /** Its location in the text. */
  pointer: string;
  reveal: OutlineReveal;
  settings: FieldSettings;
  actions: EntryAction[];
  /** False in the dialects where `type` is one name. */
  allowsSeveralTypes: boolean;
  sharedDefinitions: SharedDefinition[];
};

/** Stops the planning of an edit. The message is text for users. */
export class EditRefusal extends Error {}
