import { getOrInsert } from '../../collections';
import type { JsonValue } from '../../json/types';
import type { SchemaDocument } from '../document/createSchemaDocument';
import type { SchemaNode } from '../document/SchemaNode';
import {
  createSubschemaCompiler,
  type CompilerOptions,
  type SubschemaCompiler,
} from './createSubschemaCompiler';
import { listOtherBranches, type UnionBranch } from './listOtherBranches';
import {
  createErrorFinder,
  NO_ERRORS,
  runBooleanPass,
  type ErrorFinder,
  type Validity,
} from './runPasses';
import type { ErrorList, ValidationError } from './types';

/** `node` is the root by default. `document.findNode` turns a pointer into a node. */
export type Validator = {
  compiler: SubschemaCompiler;
  checkInstance(instance: JsonValue, node?: SchemaNode): Validity;
  /** There is at least one error unless the instance is valid. See `ErrorFinder`. */
  findErrors(instance: JsonValue, node?: SchemaNode, stopsAtLimit?: boolean): ErrorList;
  /** The errors of the branches that were not chosen, in each union that encloses `error`. */
  listOtherBranches(error: ValidationError): UnionBranch[];
};

/** `document` must hold no keyword that `findKeywordProblems` finds. */
export function createValidator(document: SchemaDocument, options: CompilerOptions): Validator {
  const compiler = createSubschemaCompiler(document, options);
  const { getSubschema, memoizer } = compiler;
  const root = getSubschema(document.root);
  const findRootErrors = createErrorFinder(root, memoizer);
  const finders = new WeakMap<SchemaNode, ErrorFinder>();
  const getFinder = (node: SchemaNode): ErrorFinder =>
    getOrInsert(finders, node, () => createErrorFinder(getSubschema(node), memoizer));
  return {
    compiler,
    checkInstance: (instance, node) =>
      runBooleanPass(node ? getSubschema(node) : root, instance, memoizer),
    findErrors: (instance, node, stopsAtLimit = false) =>
      (node ? getFinder(node) : findRootErrors)(instance, NO_ERRORS, stopsAtLimit),
    listOtherBranches: error => {
      const branches = listOtherBranches(error.union);
      memoizer.clearMemos();
      return branches;
    },
  };
}
