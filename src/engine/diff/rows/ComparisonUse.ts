import type { SchemaNode } from '../../schema/document/SchemaNode';
import type { MessageKind, MessageRole, SchemaSide } from '../../schema/types';
import type { SchemaComparison } from '../compareRoots';

/** A comparison of schemas that all have one role. */
export type ComparisonUse = {
  comparison: SchemaComparison;
  role: MessageRole;
  /** Such a use does not rate or word a change that another use has. */
  isRoleAssumed?: true;
  /** Null for a plain schema. */
  messageKind: MessageKind | null;
  /** Names a candidate schema that is not a component, by its operation or its parameter. */
  nameRoot?(root: SchemaNode): string | null;
  /** True when the entry has an example that only `validSide` accepts. */
  showsBreak?(entryIndex: number, validSide: SchemaSide): boolean;
};
