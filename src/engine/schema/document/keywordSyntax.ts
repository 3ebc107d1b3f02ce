import type { JsonObject, JsonType, JsonValue } from '../../json/types';
import type { SchemaDraft } from './drafts';

/** `key` is the member name or array index, or null when the keyword's value is the subschema. */
export type SubschemaVisitor = (subschema: JsonValue, key: string | null) => void;

/** What a keyword's value must look like, and what it holds. */
export type ValueForm<Value extends JsonValue = JsonValue> = {
  accepts(value: JsonValue): value is Value;
  /** Text for users, about a value that is not accepted. */
  reason: string;
  /** It also gets unchecked values. One of the wrong form holds no subschemas. */
  forEachSubschema?(value: JsonValue, visit: SubschemaVisitor): void;
  listPatterns?(value: Value): string[];
  isReference?: boolean;
  /** True when two values with equivalent subschemas can still give different errors. */
  isComparedWhole?: boolean;
};

/**
 * - `assertion` tests the instance, or applies subschemas to its members or items.
 * - `inPlace` applies subschemas to the instance itself (Core 2020-12, 10.2).
 * - `definitions` holds subschemas without applying them.
 * - `identifier` affects how references resolve, or selects the draft.
 * - `annotation` never affects a result.
 */
type KeywordRole = 'assertion' | 'inPlace' | 'definitions' | 'identifier' | 'annotation';

/** A schema object that is being indexed. A conversion replaces its members, and mutates no value. */
export type ConvertedNode = {
  schema: JsonObject;
  path: string[];
  resource: { draft: SchemaDraft; dialect: Dialect };
  sourcePaths?: Map<string, string[]>;
};

/** The part of a `Keyword` that describes it without compiling or comparing it. */
export type KeywordSyntax<Value extends JsonValue = JsonValue> = {
  role: KeywordRole;
  valueForm: ValueForm<Value>;
  isInSubset: boolean;
  /** Returns why the subset refuses this use of a keyword that it has, as text for users. */
  findSubsetProblem?(value: Value, isRoot: boolean): string | null;
  /** The keywords that must stay in one schema object with this one to keep their meaning. */
  siblings?: string[] | 'all';
  /** True lets a residual evaluate only its changed subschemas, whose errors are exactly its own. */
  isConjunction?: boolean;
  /** Every instance of another type passes the keyword. */
  instanceType?: JsonType;
  /** True for a value that means the same as the keyword's absence. */
  isDefault?(value: Value): boolean;
  /** True when the member names or the items of the value are property names. */
  holdsPropertyNames?: boolean;
  /** Gives `node` an effective schema in which the keyword has the form of 2020-12. */
  convert?(node: ConvertedNode, keyword: string): void;
};

/**
 * The keywords by name, each with its index in the order of evaluation. Every entry is a whole
 * `Keyword`, whose type cannot be named here because it depends on the validator and the diff.
 */
export type Dialect = Record<string, (KeywordSyntax & { rank: number }) | undefined>;

export type DialectsByDraft = Record<SchemaDraft, Dialect>;

// eslint-disable-next-line @typescript-eslint/no-unused-vars -- A type guard must name its parameter.
export const ANY: ValueForm = { accepts: (_): _ is JsonValue => true, reason: '' };

/** Accepts any value and has no effect. It also defines every name that starts with `x-`. */
export const ANNOTATION = { role: 'annotation', valueForm: ANY, isInSubset: false } as const;

/** Stands for the keyword of a problem or an error that concerns the schema as a whole. */
export const ROOT_KEYWORD = 'schema';
