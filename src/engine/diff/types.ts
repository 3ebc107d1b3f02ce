import type { JsonValue } from '../json/types';
import type { Sides } from '../schema/comparison/sides';
import type { SchemaSide } from '../schema/types';

export type DiffCategory = 'required' | 'type' | 'constraint';

/** `tighten` never accepts more payloads and `loosen` never fewer. `change` claims neither. */
export type DiffDirection = 'tighten' | 'loosen' | 'change';

export type Severity = 'breaking' | 'review' | 'safe';

export type DiffEntry = {
  /** The subschema that holds `keyword`, in the candidate and after resolving `$ref`. */
  pointer: string;
  keyword: string;
  /** The keyword that holds `before` when it is another one, such as `minimum` for `exclusiveMinimum`. */
  replacedKeyword?: string;
  /**
   * The part of the keyword that changed: a required name, a property name, a pattern, or the index
   * of a branch or a tuple item. Null when the entry concerns the whole keyword.
   */
  key: string | null;
  category: DiffCategory;
  direction: DiffDirection;
  /** The value of the keyword or of its part. `undefined` means absent; `null` is the JSON value. */
  before: JsonValue | undefined;
  after: JsonValue | undefined;
  /** The location of each value in its own document, or of the subschema that lacks it. */
  sourcePointers: Sides<string>;
  /** The side that fails closed because of this keyword, if exactly one side fails closed. */
  failClosedSide: SchemaSide | null;
  /** Set for a keyword that its draft ignores beside `$ref`, although some validators apply it. */
  isIgnored?: true;
};

/** `reason` is text for users. */
export type ComparisonProblem = { side: SchemaSide; reason: string };

export type DiffOutcome =
  | { kind: 'different' }
  | { kind: 'identical' }
  /** The schemas are written differently, and accept the same payloads. */
  | { kind: 'equivalent' }
  /** Only text without an effect on validation differs: annotations and unused definitions. */
  | { kind: 'annotationsOnly' }
  | { kind: 'cannotCompare'; problems: ComparisonProblem[] };

export type SchemaDiff = {
  outcome: DiffOutcome;
  /** Empty unless the outcome is `different`. Parents come before their subschemas. */
  entries: DiffEntry[];
  /** These sides reject every payload. Directions describe the keywords as they are written. */
  failClosedSides: SchemaSide[];
};
