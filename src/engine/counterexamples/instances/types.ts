import type { JsonNumber } from '../../json/numbers/ExactNumber';
import type { JsonValue } from '../../json/types';
import type { Constraint } from '../../schema/comparison/conjunctions';
import type { Selector } from '../../schema/comparison/types';
import type { TypeMask } from '../../schema/typeMasks';
import type { ChildKey } from '../../schema/types';

/** Hints beside those of the constraints' keywords. The validator checks every result. */
export type Requirements = {
  typeMask?: TypeMask;
  /** Numbers near this one are tried. */
  bound?: JsonNumber;
  /** The limits of the number of characters, items or members. */
  minSize?: number;
  maxSize?: number;
  hasDuplicateItems?: boolean;
  requiredNames?: string[];
  omittedName?: string | null;
};

/** Describes the value to generate. */
export type Goal = Requirements & {
  /** The value must pass all of these. */
  constraints: Constraint[];
  /** The value must fail this one. */
  violated?: Constraint;
  child?: ChildGoal;
  /** The corpus value that is changed as little as possible. */
  seed?: JsonValue;
  /** Different numbers lead to different values, for the items of a `uniqueItems` array. */
  variant?: number;
};

/** A member, an item or a member name that has a goal of its own. */
export type ChildGoal = { selector: Selector; goal: Goal; preferredKey?: ChildKey };

/** Receives each proposed value, and returns true to end the search. */
export type InstanceVisitor = (instance: JsonValue) => boolean;
