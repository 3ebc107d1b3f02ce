import type { JsonValue } from '../../json/types';
import type { SchemaNode } from '../document/SchemaNode';
import type { TypeMask } from '../typeMasks';
import type { SchemaSide } from '../types';
import type { ComparedSchema } from './createComparedSchema';
import type { Effect, Polarity } from './effects';
import type { Sides } from './sides';

/** The keywords in effect at a node, each with the node that holds it. See `createViews`. */
export type SchemaView = {
  schema: ComparedSchema;
  node: SchemaNode;
  owners: Record<string, SchemaNode | undefined>;
};

/** A keyword of one side, or the part of it at `key`. `value` is undefined when it is absent. */
export type KeywordSlot = {
  owner: SchemaNode;
  keyword: string;
  key: string | null;
  value: JsonValue | undefined;
};

/** One row of the diff, before the polarities of its uses are known. */
export type Change = { slots: Sides<KeywordSlot>; key: string | null };

/** A change that is compared by value, such as that of a bound. */
export type ValueChange = Change & { effect: Effect };

/** Which values a subschema is applied to, given the instance of its parent. */
export type Selector =
  /** `typeMask` is set when other edges compare the instances of other types. */
  | { kind: 'self'; typeMask?: TypeMask }
  | { kind: 'member'; name: string }
  | { kind: 'members'; pattern: string | null; matchesName(name: string): boolean }
  | { kind: 'names' }
  | { kind: 'items'; startIndex: number; endIndex: number }
  | { kind: 'dependent'; name: string }
  | { kind: 'conditional'; conditions: Sides<SchemaNode | null>; isThen: boolean };

/** Leads from a pair of schemas to a pair of their subschemas. */
export type PairEdge = {
  slots: Sides<KeywordSlot>;
  /** The subschemas before aliases are resolved. An absent one is the schema that it equals. */
  nodes: Sides<SchemaNode>;
  target: SchemaPairNode;
  selector: Selector;
  /** Called only when `target` has an effect, because a proof for `oneOf` is expensive. */
  getPolarity(): Polarity;
  /** A keyword that can hold although this subschema fails, such as `anyOf`. */
  combiningKeyword: string | null;
  /** The effect on an enclosing `unevaluated*` of declaring the subschema on one side only. */
  evaluationEffect: Effect;
  /** When set, this one change stands for every difference in `target`. */
  change: Change | null;
};

/** Whether an enclosing `unevaluated*` depends on which members or items are evaluated. */
export type EvaluationTracking = { members: boolean; items: boolean };

/** A baseline subschema and the candidate subschema that applies to the same values. */
export type SchemaPairNode = {
  nodes: Sides<SchemaNode>;
  tracking: EvaluationTracking;
  /** True under an `unevaluated*`, its own included, where a subschema that passes matters too. */
  isTracked: boolean;
  changes: ValueChange[];
  edges: PairEdge[];
  /** The union of the effects of all changes here and below. */
  effect: Effect;
  /** The union over the paths from the root on which no edge has a change. 0 without such a path. */
  polarity: Polarity;
};

export type EdgeOptions = Pick<PairEdge, 'slots' | 'selector'> &
  Partial<Pick<PairEdge, 'nodes' | 'getPolarity' | 'combiningKeyword' | 'evaluationEffect'>> & {
    /** The change to list instead of the differences inside the subschemas. */
    change?: Change;
    /** True when the members and items that the subschema evaluates count for its parent. */
    isInPlace?: boolean;
  };

/** What the keyword comparisons read from, and add to, one pair. */
export type PairBuilder = {
  views: Sides<SchemaView>;
  /** Covers the pair's own `unevaluated*` keywords too, unlike `enclosingTracking`. */
  tracking: EvaluationTracking;
  enclosingTracking: EvaluationTracking;
  branchContext: BranchContext;
  hasKeyword(keyword: string): boolean;
  getSlots(keyword: string, key?: string): Sides<KeywordSlot>;
  /** Does nothing when `effect` is empty. */
  addChange(slots: Sides<KeywordSlot>, effect: Effect, key?: string): void;
  addEdge(options: EdgeOptions): void;
};

/** Adds the changes of `keyword`, and the edges to its subschemas, to the pair. */
export type KeywordComparison = (builder: PairBuilder, keyword: string) => void;

/** The index of a branch on each side. Null means that the branch was added or removed. */
export type BranchMatch = Sides<number | null>;

/** State that the comparisons of all combinators share. */
export type BranchContext = {
  getFingerprint(side: SchemaSide, node: SchemaNode, depth: number): number;
  matchBranches(builder: PairBuilder, nodes: Sides<SchemaNode[]>): BranchMatch[];
  disjointnessProvers: Sides<DisjointnessProver>;
};

/** What the schema around a `oneOf` demands of every instance. */
export type UnionContext = { typeMask: number; requiredNames: string[] };

export type DisjointnessProver = (
  branch: SchemaNode,
  branches: SchemaNode[],
  context: UnionContext,
) => boolean;
