import { loadSchema } from '../../src/engine/schema/compileSchema';
import { createPatternCompiler } from '../../src/engine/schema/createPatternCompiler';
import { createValidator } from '../../src/engine/schema/evaluation/createValidator';

/** Returns the validator of `schema`, and one without the fast paths. */
export function loadValidators(schema) {
  const { document, validator } = loadSchema(JSON.stringify(schema), { profile: 'full' });
  const options = { compilePattern: createPatternCompiler(), usesFastPaths: false };
  return { validator, plainValidator: createValidator(document, options) };
}

export function describeErrors({ errors }) {
  return errors.map(error => [error.instancePointer, error.schemaPointer, error.message]);
}
