import fc from 'fast-check';
import { getPropertyParameters } from '../../support/getPropertyParameters';
import { describeErrors, loadValidators } from '../../support/loadValidators';

const NAMES = ['a', 'b', 'c', 'd'];

test('the shortcuts in choosing the closest branch agree with complete trials for each item', () => {
  const memberSchemas = fc.constantFrom(
    { type: 'string' },
    { minimum: 1 },
    { const: 1 },
    { const: 2 },
    false,
  );
  const branches = fc.oneof(
    memberSchemas,
    fc.record(
      {
        required: fc.subarray(NAMES),
        properties: fc.dictionary(fc.constantFrom(...NAMES), memberSchemas),
        additionalProperties: memberSchemas,
        items: memberSchemas,
      },
      { requiredKeys: [] },
    ),
  );
  const schemas = fc
    .array(branches, { minLength: 2, maxLength: 6 })
    .map(anyOf => ({ items: { anyOf } }));
  const values = fc.constantFrom(0, 1, 2, 'a');
  const items = fc.oneof(
    values,
    fc.array(values),
    fc.dictionary(fc.constantFrom(...NAMES), values),
  );
  const property = fc.property(
    schemas,
    fc.array(items, { minLength: 15, maxLength: 15 }),
    (schema, list) => {
      const { validator, plainValidator } = loadValidators(schema);
      const instance = JSON.parse(JSON.stringify(list.flatMap(item => [item, item])));

      expect(describeErrors(validator.findErrors(instance))).toEqual(
        describeErrors(plainValidator.findErrors(instance)),
      );
    },
  );
  fc.assert(property, getPropertyParameters(400));
});

test('a pass that stops at the limit keeps the errors of a complete pass', () => {
  const { validator } = loadValidators({
    additionalProperties: { items: { minimum: 1, multipleOf: 2 } },
  });
  const lists = fc.array(fc.constantFrom(-1, 1, 2), { minLength: 40, maxLength: 120 });
  const property = fc.property(fc.record({ a: lists, b: lists, c: lists }), instance => {
    const completeResult = validator.findErrors(instance);

    expect(validator.findErrors(instance, undefined, true)).toEqual({
      ...completeResult,
      omittedCount: Math.min(1, completeResult.omittedCount),
    });
  });
  fc.assert(property, getPropertyParameters(40));
});
