import type { JsonObject } from '../../json/types';
import { findDefinitionName, type SchemaNode } from '../document/SchemaNode';
import type { Subschema } from '../evaluation/types';
import { formatSchemaValue } from '../formatSchemaValue';

const MAX_NAMED_BRANCH_COUNT = 5;

function findBranchName(node: SchemaNode): string | null {
  const { title } = node.schema as JsonObject;
  return typeof title === 'string' ? title : findDefinitionName(node);
}

function formatBranch({ node }: Subschema, index: number): string {
  const name = findBranchName(node);
  return name === null ? String(index) : `${index} (${formatSchemaValue(name)})`;
}

/** Returns text such as `0 ("Card"), 1 and 3`. `matches` holds at least two of `branches`. */
export function formatBranches(branches: Subschema[], matches: Subschema[]): string {
  const matchSet = new Set(matches);
  const labels = branches.flatMap((branch, index) =>
    matchSet.has(branch) ? [formatBranch(branch, index)] : [],
  );
  const omittedCount = labels.splice(MAX_NAMED_BRANCH_COUNT).length;
  const lastLabel = omittedCount > 0 ? `${omittedCount} more` : labels.pop();
  return `${labels.join(', ')} and ${lastLabel}`;
}
