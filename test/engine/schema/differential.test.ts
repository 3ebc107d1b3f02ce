import Ajv from 'ajv';
import Ajv2020 from 'ajv/dist/2020';
import fc from 'fast-check';
import { parseJson } from '../../../src/engine/json/parsing/parseJson';
import { getPropertyParameters } from '../../support/getPropertyParameters';
import { describeErrors, loadValidators } from '../../support/loadValidators';
import { createInstanceArbitrary, createSchemaArbitrary } from '../../support/schemaArbitraries';

const AJV_OPTIONS = {
  strict: false,
  validateSchema: false,
  meta: false,
  allErrors: true,
  code: { optimize: false },
};

// Ajv departs from the standard for these: its `unevaluated*` sees annotations of failed subschemas
// and none of `contains`.
const KEYWORDS_AJV_DIFFERS_ON = ['unevaluatedItems', 'unevaluatedProperties'];

const instanceLists = fc.array(createInstanceArbitrary(), { minLength: 12, maxLength: 12 });

/** In a loop, Ajv's `contains` gives an empty array the result of the previous array. */
function addImpliedMinItems(_, value) {
  const needsItem = value?.contains !== undefined && value.minContains !== 0;
  return needsItem ? { ...value, minItems: Math.max(1, value.minItems ?? 0) } : value;
}

function compileWithAjv(AjvClass, schema) {
  const ajv = new AjvClass(AJV_OPTIONS);
  // The code that tracks evaluated members can throw, even without an `unevaluated*` keyword.
  ajv.opts.unevaluated = false;
  return ajv.compile(JSON.parse(JSON.stringify(schema, addImpliedMinItems)));
}

test.each([
  ['subset', Ajv2020],
  ['2020-12', Ajv2020],
  ['draft-07', Ajv],
])('the validator agrees with Ajv on generated %s schemas', (dialect, AjvClass) => {
  const schemas = createSchemaArbitrary({ dialect, omittedKeywords: KEYWORDS_AJV_DIFFERS_ON });
  const property = fc.property(schemas, instanceLists, (schema, instances) => {
    const { validator } = loadValidators(schema);
    const isValidForAjv = compileWithAjv(AjvClass, schema);

    expect(instances.map(instance => validator.checkInstance(instance) === 'valid')).toEqual(
      instances.map(instance => isValidForAjv(instance)),
    );
  });
  fc.assert(property, getPropertyParameters(60));
});

describe.each(['2020-12', 'draft-07'])('on generated %s schemas', dialect => {
  const schemas = createSchemaArbitrary({ dialect });

  test('the fast paths give the errors of the plain paths', () => {
    const property = fc.property(schemas, instanceLists, (schema, instances) => {
      const { validator, plainValidator } = loadValidators(schema);

      expect(instances.map(instance => describeErrors(validator.findErrors(instance)))).toEqual(
        instances.map(instance => describeErrors(plainValidator.findErrors(instance))),
      );
    });
    fc.assert(property, getPropertyParameters(150));
  });

  test('the error pass finds an error exactly when the boolean pass fails', () => {
    const property = fc.property(schemas, instanceLists, (schema, instances) => {
      const { validator, plainValidator } = loadValidators(schema);

      expect(instances.map(instance => validator.findErrors(instance).errors.length === 0)).toEqual(
        instances.map(instance => plainValidator.checkInstance(instance) === 'valid'),
      );
    });
    fc.assert(property, getPropertyParameters(150));
  });
});

test('the fused member loop agrees with the plain path on object schemas of any width', () => {
  const names = Array.from({ length: 30 }, (_, index) => `p${index}`);
  const schemas = fc.record({
    properties: fc
      .subarray(names, { minLength: 1 })
      .map(declared => Object.fromEntries(declared.map(name => [name, { type: 'number' }]))),
    required: fc.subarray(names, { maxLength: 2 }),
    additionalProperties: fc.constantFrom(true, false, { minimum: 1 }),
  });
  const instances = fc.dictionary(
    fc.constantFrom(...names),
    fc.constantFrom(0, 1, 1, 1, 1, 1, 1, 'a'),
    { maxKeys: 14, size: 'max' },
  );
  const property = fc.property(schemas, instances, (schema, instance) => {
    const { validator, plainValidator } = loadValidators(schema);

    expect(validator.checkInstance(instance)).toBe(plainValidator.checkInstance(instance));
  });
  fc.assert(property, getPropertyParameters(200));
});

test('the checks for a declared type agree with the plain path', () => {
  const schemas = fc.record({
    type: fc.constantFrom('string', 'number', 'integer', 'array', 'object', 'boolean', 'null'),
    minimum: fc.constant(0),
    minLength: fc.constant(1),
    minItems: fc.constant(1),
    minProperties: fc.constant(1),
  });
  const unusualTexts = ['1e400', '-1e400', '0.12345678901234567890123', '{"constructor":null}'];
  const instances = fc.oneof(
    createInstanceArbitrary(),
    fc.constantFrom(...unusualTexts).map(text => parseJson(text).value),
  );
  const property = fc.property(schemas, instances, (schema, instance) => {
    const { validator, plainValidator } = loadValidators(schema);

    expect(validator.checkInstance(instance)).toBe(plainValidator.checkInstance(instance));
  });
  fc.assert(property, getPropertyParameters(200));
});

test('uniqueItems agrees with Ajv', () => {
  const { validator } = loadValidators({ uniqueItems: true });
  const isValidForAjv = compileWithAjv(Ajv2020, { uniqueItems: true });
  const property = fc.property(fc.array(createInstanceArbitrary(), { maxLength: 10 }), items => {
    expect(validator.checkInstance(items) === 'valid').toBe(isValidForAjv(items));
  });
  fc.assert(property, getPropertyParameters(200));
});

test('a member is checked after more names than are cached', () => {
  const { validator } = loadValidators({ additionalProperties: { type: 'null' } });
  const instance = { ['a'.repeat(20_000)]: null, last: 1 };

  expect(describeErrors(validator.findErrors(instance))).toEqual([
    ['/last', '/additionalProperties/type', 'must be null'],
  ]);
});
