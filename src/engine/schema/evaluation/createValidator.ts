import type { JsonValue } from '../../json/types';
import { MAX_ERRORS_PER_SIDE } from '../../limits';
import type { SchemaDocument } from '../document/createSchemaDocument';
import type { SchemaNode } from '../document/SchemaNode';
import { createResidual } from '../residual/createResidual';
import { ROOT_KEYWORD } from '../rootKeyword';
import { listOtherBranches, type UnionBranch } from '../unions/listOtherBranches';
import {
  createSubschemaCompiler,
  type CompilerOptions,
  type SubschemaCompiler,
} from './createSubschemaCompiler';
import { ErrorReporter } from './ErrorReporter';
import { convertToLimitEvidence } from './EvaluationLimitError';
import type { ErrorList, Subschema, ValidationError } from './types';

/** `undecided` means that a limit ended the evaluation. It counts as invalid in a replay. */
export type Validity = 'valid' | 'invalid' | 'undecided';

/** Runs both passes. There is at least one error unless the instance is valid. */
export type ErrorFinder = (instance: JsonValue) => ErrorList;

export type Validator = {
  compiler: SubschemaCompiler;
  /** The boolean pass, against `node` or the root. `document.findNode` turns a pointer into one. */
  checkInstance(instance: JsonValue, node?: SchemaNode): Validity;
  /** Both passes, against `node` or the root. */
  findErrors(instance: JsonValue, node?: SchemaNode): ErrorList;
  /** Returns a faster `findErrors` that is correct only for instances that pass `baseline`. */
  createResidualErrorFinder(baseline: Validator): ErrorFinder;
  /** The errors of the branches that were not chosen, in each union that encloses `error`. */
  listOtherBranches(error: ValidationError): UnionBranch[];
};

const NO_ERRORS: ErrorList = { errors: [], omittedCount: 0 };

/** `findUnsupportedKeywords` must have found nothing in `document`. */
export function createValidator(document: SchemaDocument, options: CompilerOptions): Validator {
  const compiler = createSubschemaCompiler(document, options);
  const { getSubschema } = compiler;
  const { clearMemos } = compiler.linker;
  const root = getSubschema(document.root);
  const rootSource = { node: document.root, keyword: ROOT_KEYWORD };

  function checkInstance(instance: JsonValue, node?: SchemaNode): Validity {
    try {
      return (node ? getSubschema(node) : root).isValid(instance) ? 'valid' : 'invalid';
    } catch (error) {
      // This throws again unless the error is an exceeded limit.
      convertToLimitEvidence(error);
      return 'undecided';
    } finally {
      clearMemos();
    }
  }

  function findSubschemaErrors(subschema: Subschema, instance: JsonValue): ErrorList {
    let reporter;
    try {
      if (subschema.isValid(instance)) {
        return NO_ERRORS;
      }
      reporter = new ErrorReporter(rootSource, MAX_ERRORS_PER_SIDE);
      reporter.reportSubschema(subschema, instance);
      if (reporter.errors.length === 0) {
        throw new Error(
          'the error pass found no error in an instance that the boolean pass rejects',
        );
      }
      return reporter;
    } catch (error) {
      const errors = [convertToLimitEvidence(error)].concat(reporter?.errors ?? []);
      const omittedCount =
        (reporter?.omittedCount ?? 0) + errors.splice(MAX_ERRORS_PER_SIDE).length;
      return { errors, omittedCount };
    } finally {
      clearMemos();
    }
  }

  return {
    compiler,
    checkInstance,
    findErrors: (instance, node) => findSubschemaErrors(node ? getSubschema(node) : root, instance),
    createResidualErrorFinder: baseline => {
      let residual: Subschema | undefined;
      return instance =>
        findSubschemaErrors((residual ??= createResidual(baseline.compiler, compiler)), instance);
    },
    listOtherBranches: error => {
      const branches = listOtherBranches(error.union);
      clearMemos();
      return branches;
    },
  };
}
