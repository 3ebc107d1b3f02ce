import type { JsonType, JsonValue } from '../../json/types';
import type { PatternCompiler } from '../createPatternCompiler';
import type { SchemaDocument } from '../document/createSchemaDocument';
import type { SchemaNode } from '../document/SchemaNode';
import type { ErrorReporter } from './ErrorReporter';

export type Predicate = (instance: JsonValue) => boolean;

/** A member name or an array index. */
export type ChildKey = string | number;

/** A compiled keyword. It has either `formatMessage` or `reportErrors`. */
export type Assertion<Instance = JsonValue> = {
  /** Copied from the keyword. The methods are called only for instances of this type. */
  instanceType?: JsonType;
  /** The assertion holds for every instance of these types. */
  acceptedTypes?: string[];
  /** The boolean pass, which builds no pointers or messages. */
  isValid(instance: Instance): boolean;
  /** `isValid` holds for any number or length above this one, so a fast path can skip the call. */
  safeAbove?: number;
  /** Likewise for any below this one. */
  safeBelow?: number;
  formatMessage?(): string;
  /**
   * The error pass of a keyword that can fail at several locations. It also runs when none fails,
   * unless `isKnownToFail` is true.
   */
  reportErrors?(instance: Instance, reporter: ErrorReporter, isKnownToFail?: boolean): void;
  /** For `unevaluated*`: the subschemas applied to `instance` itself whose annotations count. */
  listAppliedSubschemas?(instance: Instance): Subschema[];
  /** For `unevaluated*`: whether this keyword evaluates the member or item at `key`. */
  evaluatesChild?(key: ChildKey, instance: Instance): boolean;
};

/** The keyword that an error belongs to. The optional fields are cached on its first error. */
export type ErrorSource = { node: SchemaNode; keyword: string; pointer?: string; message?: string };

export type KeywordAssertion = ErrorSource & { assertion: Assertion };

/** A schema node whose keywords are compiled when an instance first reaches it. */
export type Subschema = {
  node: SchemaNode;
  /** Cached on the first error of a `false` schema. */
  pointer: string | null;
  /** Replaced on first use, so call it as a method instead of keeping the function. */
  isValid: Predicate;
  /** A `typeof` result that proves an instance valid, which spares hot loops the call. */
  acceptedTypeof: string | null;
  /** True when several paths lead to it, so that it could report the same error twice. */
  isShared: boolean;
  getAssertions(): KeywordAssertion[];
  /** Lists the assertions that an instance of `type` can fail. */
  getAssertionsForType(type: JsonType): KeywordAssertion[];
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
};
