import type { JsonType, JsonValue } from '../../json/types';
import type { PatternCompiler } from '../createPatternCompiler';
import type { SchemaDocument } from '../document/createSchemaDocument';
import type { SchemaNode } from '../document/SchemaNode';
import type { ChildKey } from '../types';

export type Predicate = (instance: JsonValue) => boolean;

/** A compiled keyword. It has either `formatMessage` or `reportErrors`. */
export type Assertion<Instance = JsonValue> = {
  /** Copied from the keyword. The methods are called only for instances of this type. */
  instanceType?: JsonType;
  /** Set by `type`. The assertion holds for every instance of these types. */
  typeNames?: string[];
  /** The boolean pass, which builds no pointers or messages. */
  isValid(instance: Instance): boolean;
  formatMessage?(): string;
  /**
   * The error pass of a keyword that can fail at several locations. It also runs when none fails,
   * unless `isKnownToFail` is set.
   */
  reportErrors?(instance: Instance, reporter: Reporter, isKnownToFail?: boolean): void;
  /** For `unevaluated*`: the subschemas applied to `instance` itself whose annotations count. */
  listAppliedSubschemas?(instance: Instance): Subschema[];
  /** For `unevaluated*`: whether this keyword evaluates the member or item at `key`. */
  evaluatesChild?(key: ChildKey, instance: Instance): boolean;
};

/** The keyword that an error belongs to. The optional fields are cached on its first error. */
export type ErrorSource = { node: SchemaNode; keyword: string; pointer?: string; message?: string };

/** All have the same members, because the error pass would be slow to read an absent one. */
export type KeywordAssertion = ErrorSource & {
  assertion: Assertion;
  reportErrors: Assertion['reportErrors'];
};

/** A schema node whose keywords are compiled when an instance first reaches it. */
export type Subschema = {
  node: SchemaNode;
  /** Cached on the first error of a `false` schema. */
  pointer?: string;
  /** Its first call replaces it with the compiled predicate, so a caller does not keep it. */
  isValid: Predicate;
  /** True when several paths lead to it, so that it could report the same error twice. */
  isShared: boolean;
  getAssertions(): KeywordAssertion[];
  /** Lists the assertions that an instance of `type` can fail. */
  getAssertionsForType(type: JsonType): KeywordAssertion[];
};

/** Runs the error pass. It tracks the keyword and the instance location that are being evaluated. */
export type Reporter = {
  /** The current keyword. It also names the error of a `false` subschema that it applies. */
  source: ErrorSource;
  instancePointer: string;
  union: FailedUnion | null;
  /**
   * Set in a trial, which measures how close one alternative of a union comes. It follows the
   * alternative's choices, and counts any other union as one error.
   */
  trialChoices: Map<JsonValue[], number> | null;
  /** Created for the first selection that needs trials. */
  branchSelections: BranchSelections | null;
  /** True once errors are no longer kept. */
  isOnlyCounting: boolean;
  /** True once further errors cannot matter. A loop over members or items then ends. */
  isFinished: boolean;
  /** Returns to the root, also after an exception. It keeps `branchSelections`. */
  resetPass(): void;
  /** Adds an error at the instance, or at its member or item `key`. */
  addError(message: string, key?: ChildKey, otherSource?: ErrorSource): void;
  /** Reports why `child`, the member or item at `key`, fails `subschema`, if it does. */
  checkChild(subschema: Subschema, child: JsonValue, key: ChildKey): void;
  /** For a child that is known to fail. `pointerSuffix` is `appendToken('', key)`. */
  reportChild(subschema: Subschema, child: JsonValue, key: ChildKey, pointerSuffix: string): void;
  /** Reports why the instance itself fails `subschema`, if it does. */
  checkInPlace(subschema: Subschema, instance: JsonValue): void;
  /** Reports the errors of an instance that is known to fail `subschema`. */
  reportSubschema(subschema: Subschema, instance: JsonValue): void;
};

/** What a keyword can ask about the schema object that contains it. */
export type KeywordContext = {
  document: SchemaDocument;
  node: SchemaNode;
  usesFastPaths: boolean;
  compilePattern: PatternCompiler;
  getSubschema(keyword: string, key?: ChildKey): Subschema;
  getSubschemaAt(node: SchemaNode): Subschema;
  /** Returns the outermost `$dynamicAnchor` of this name in the dynamic scope. */
  findDynamicAnchor(name: string): SchemaNode | undefined;
};

/** The index of the intended branch, or the message that says why there is none. */
export type BranchSelection = number | string;

/** The selections that trials made in one instance, by the union's branches and then by value. */
export type BranchSelections = Map<Subschema[], Map<JsonValue, BranchSelection>>;

/** A failed `anyOf` or `oneOf` that encloses an error. */
export type FailedUnion = {
  source: ErrorSource;
  branches: Subschema[];
  /** The branch whose errors were reported, or -1 when one error was reported for the union. */
  selectedIndex: number;
  instance: JsonValue;
  instancePointer: string;
  enclosingUnion: FailedUnion | null;
};

export type ValidationError = {
  instancePointer: string;
  schemaPointer: string;
  keyword: string;
  message: string;
  /** The innermost one. */
  union: FailedUnion | null;
};

export type ErrorList = {
  errors: ValidationError[];
  omittedCount: number;
  /** True when a limit ended the evaluation, which the first error then describes. */
  isAborted?: boolean;
  /** For a further pass over the same instance. */
  branchSelections?: BranchSelections | null;
};
