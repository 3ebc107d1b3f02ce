import type { Sides } from '../../schema/comparison/sides';
import type { PairEdge, SchemaPairNode } from '../../schema/comparison/types';
import type { SchemaNode } from '../../schema/document/SchemaNode';
import type { DiffDirection, DiffEntry } from '../types';

/** `direction` is null for a change that does not concern validation. */
export type ChangeEntry = Omit<DiffEntry, 'direction'> & { direction: DiffDirection | null };

/** `isClosed` describes the object on the side that lacks the property. */
export type PropertyKind = {
  kind: 'addedProperty' | 'removedProperty';
  isRequired: boolean;
  isClosed: boolean;
  /** True when that side declares it as `readOnly` in a request, or `writeOnly` in a response. */
  isExcluded: boolean;
};

/** The severity of a `keyword` change follows from its direction. The others have their own. */
type ChangeKind =
  | PropertyKind
  | { kind: 'keyword' | 'addedValues' | 'addedSubtype' | 'removedSubtype' }
  | { kind: 'default' | 'deprecated' | 'ignored' | 'unsupported' }
  /** Only in a description: what its clients depend on, although no verdict does. */
  | { kind: 'annotation' | 'inapplicable' | 'redundantBranch' };

/** What one row says, before a role is considered. */
export type SchemaChange = ChangeKind & {
  entry: ChangeEntry;
  /** The entries of the diff that it stands for. There are none when `entry.direction` is null. */
  entryIndexes: number[];
  /** The pairs that hold it. There are none for a change that concerns a whole document. */
  pairs: SchemaPairNode[];
  /** Leads from the first of `pairs` to the property or to the annotated value, unless that is a root. */
  edge?: PairEdge;
  /** For a subschema that changes as a whole. An absent one is the schema that applies instead. */
  subschemas?: Sides<SchemaNode>;
};

/** Returns the direction that all of `directions` have in common, ignoring null. */
export function combineDirections(directions: (DiffDirection | null)[]): DiffDirection | null {
  const [first = null, second] = new Set(directions.filter(direction => direction !== null));
  return second === undefined ? first : 'change';
}
