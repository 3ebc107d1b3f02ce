import type { JsonValue } from '../../json/types';
import { MAX_ERRORS_PER_SIDE } from '../../limits';
import type { SchemaDocument } from '../document/createSchemaDocument';
import type { SchemaNode } from '../document/SchemaNode';
import { ROOT_KEYWORD } from '../rootKeyword';
import { listOtherBranches, type UnionBranch } from '../unions/listOtherBranches';
import { createSubschemaCompiler, type CompilerOptions } from './createSubschemaCompiler';
import { collectErrors, createErrorCollector } from './ErrorReporter';
import { convertToLimitEvidence } from './EvaluationLimitError';
import type { ErrorList, ValidationError } from './types';

/** `undecided` means that a limit ended the evaluation. It counts as invalid in a replay. */
export type Validity = 'valid' | 'invalid' | 'undecided';

export type Validator = {
  /** The boolean pass, against `node` or the root. `document.findNode` turns a pointer into one. */
  checkInstance(instance: JsonValue, node?: SchemaNode): Validity;
  /** Both passes. There is at least one error unless the instance is valid. */
  findErrors(instance: JsonValue, node?: SchemaNode): ErrorList;
  /** The errors of the branches that were not chosen, in each union that encloses `error`. */
  listOtherBranches(error: ValidationError): UnionBranch[];
};

const NO_ERRORS: ErrorList = { errors: [], omittedCount: 0 };

const ROOT_SITE = { keyword: ROOT_KEYWORD, instancePointer: '' };

/** `findUnsupportedKeywords` must have found nothing in `document`. */
export function createValidator(document: SchemaDocument, options: CompilerOptions): Validator {
  const { getSubschema, clearMemos } = createSubschemaCompiler(document, options);
  const root = getSubschema(document.root);

  function checkInstance(instance: JsonValue, node?: SchemaNode): Validity {
    try {
      return (node ? getSubschema(node) : root).isValid(instance) ? 'valid' : 'invalid';
    } catch (error) {
      convertToLimitEvidence(error);
      return 'undecided';
    } finally {
      clearMemos();
    }
  }

  function findErrors(instance: JsonValue, node?: SchemaNode): ErrorList {
    let collector;
    try {
      const subschema = node ? getSubschema(node) : root;
      if (subschema.isValid(instance)) {
        return NO_ERRORS;
      }
      collector = createErrorCollector(MAX_ERRORS_PER_SIDE);
      collectErrors(collector, subschema, instance, ROOT_SITE);
      return collector;
    } catch (error) {
      const errors = [convertToLimitEvidence(error)].concat(collector?.errors ?? []);
      const omittedCount =
        (collector?.omittedCount ?? 0) + errors.splice(MAX_ERRORS_PER_SIDE).length;
      return { errors, omittedCount };
    } finally {
      clearMemos();
    }
  }

  return {
    checkInstance,
    findErrors,
    listOtherBranches: error => {
      const branches = listOtherBranches(error.union);
      clearMemos();
      return branches;
    },
  };
}
