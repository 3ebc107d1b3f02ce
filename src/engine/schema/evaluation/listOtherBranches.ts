import type { JsonObject } from '../../json/types';
import { getNodePointer } from '../document/SchemaNode';
import { createErrorCollector } from './createErrorCollector';
import { convertToLimitEvidence } from './EvaluationLimitError';
import type { ErrorList, FailedUnion, Subschema, ValidationError } from './types';

const MAX_ERRORS_PER_BRANCH = 20;

export type UnionBranch = ErrorList & {
  /** The location of the branch, after resolving `$ref`. */
  schemaPointer: string;
  title: string | null;
};

function explainBranch(union: FailedUnion, branch: Subschema): UnionBranch {
  const { reporter, finishPass } = createErrorCollector(union.source, MAX_ERRORS_PER_BRANCH);
  const limitErrors: ValidationError[] = [];
  reporter.instancePointer = union.instancePointer;
  try {
    reporter.checkInPlace(branch, union.instance);
  } catch (error) {
    limitErrors.push(convertToLimitEvidence(error));
  }
  const { errors, omittedCount } = finishPass();
  const { title } = branch.node.schema as JsonObject;
  return {
    schemaPointer: getNodePointer(branch.node),
    title: typeof title === 'string' ? title : null,
    errors: limitErrors.concat(errors),
    omittedCount,
  };
}

export function hasOtherBranches(union: FailedUnion | null): boolean {
  return (
    union !== null &&
    (union.branches.length > 1 ||
      union.selectedIndex === -1 ||
      hasOtherBranches(union.enclosingUnion))
  );
}

/** Explains the branches that were not selected, in `union` and then in those that enclose it. */
export function listOtherBranches(innermostUnion: FailedUnion | null): UnionBranch[] {
  const otherBranches: UnionBranch[] = [];
  for (let union = innermostUnion; union !== null; union = union.enclosingUnion) {
    for (let index = 0; index < union.branches.length; index++) {
      if (index !== union.selectedIndex) {
        otherBranches.push(explainBranch(union, union.branches[index]));
      }
    }
  }
  return otherBranches;
}
