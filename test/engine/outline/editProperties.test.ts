import fc from 'fast-check';
import { loadSchema } from '../../../src/engine/schema/compileSchema';
import { getPropertyParameters } from '../../support/getPropertyParameters';
import {
  DRAFT_04,
  DRAFT_07,
  editSchema,
  OPENAPI_3_0,
  readDetails,
} from '../../support/outlineSteps';

const SCALARS = [0, 1, 2.5, 3, 7, '', 'a', 'abc', 'abcde', true];
const PROBES = [...SCALARS, -1, 2, 5, 9, 'ab', false, null, [], [1], [1, 2, 3, 4], {}];

const typeName = fc.constantFrom('string', 'number', 'integer', 'boolean', 'array');
const valueList = fc.uniqueArray(fc.constantFrom(...SCALARS), { minLength: 1, maxLength: 3 });
const count = fc.integer({ min: 0, max: 5 });

/** Only the keywords that the sheet shows, so that its settings decide every probe. */
function createRules($schema) {
  const isOpenApi = $schema === OPENAPI_3_0;
  const hasBooleanBounds = isOpenApi || $schema === DRAFT_04;
  return fc
    .tuple(
      fc.constantFrom({}, {}, ...(isOpenApi ? [{ nullable: true }] : [])),
      fc.oneof(
        fc.constant({}),
        fc.record({ type: typeName }),
        fc.record({ type: isOpenApi ? typeName : typeName.map(name => [name, 'null']) }),
      ),
      fc.oneof(
        { weight: 4, arbitrary: fc.constant({}) },
        fc.record({ enum: valueList }),
        fc.record({ enum: valueList.map(values => [...values, null]) }),
        fc.record({ anyOf: valueList.map(values => values.map(value => ({ enum: [value] }))) }),
      ),
      fc.record({ maximum: count, maxLength: count, minItems: count }, { requiredKeys: [] }),
      fc.oneof(
        fc.constant({}),
        fc.record({ minimum: count }),
        hasBooleanBounds
          ? fc.record({ minimum: count, exclusiveMinimum: fc.boolean() })
          : fc.record({ exclusiveMinimum: count }),
      ),
    )
    .map(parts => Object.assign({}, ...parts));
}

/** An object with the fields `f` and `g`, which both may refer to the definition `Shared`. */
const schemas = fc.constantFrom(undefined, DRAFT_04, DRAFT_07, OPENAPI_3_0).chain($schema => {
  const rules = createRules($schema);
  const ref = { $ref: '#/definitions/Shared' };
  const field = fc.oneof(
    rules,
    fc.constant(ref),
    rules.map(own => ({ ...own, ...ref })),
    rules.map(own => ({ ...own, allOf: [ref] })),
    rules.map(own => ({ allOf: [ref, own] })),
    rules.map(own => ({ anyOf: [own, { type: 'null' }] })),
    fc.constant({ anyOf: [ref, { type: 'null' }] }),
  );
  const layout = fc.constantFrom(
    object => object,
    object => ({ ...object, required: ['f'] }),
    object => ({ allOf: [object, { required: ['f'] }] }),
  );
  return fc.tuple(field, rules, layout).map(([f, Shared, layOut]) => ({
    $schema,
    ...layOut({ properties: { f, g: ref } }),
    definitions: { Shared },
  }));
});

const settingRequest = fc.oneof(
  fc.record({ isRequired: fc.boolean() }),
  fc.record({ typeNames: fc.uniqueArray(typeName, { maxLength: 2 }) }),
  fc.record({ isNullable: fc.boolean() }),
  fc.record({
    values: fc.option(valueList.map(values => values.map(value => JSON.stringify(value)))),
  }),
  fc.record({
    bound: fc.tuple(
      fc.constantFrom('number', 'string', 'array'),
      fc.constantFrom('lower', 'upper'),
      fc.option(count),
      fc.boolean(),
    ),
  }),
);

const requests = fc
  .array(settingRequest, { minLength: 1, maxLength: 3 })
  .map(parts => Object.assign({}, ...parts));

function createChanges({ bounds }, { bound, ...changes }) {
  if (bound === undefined) {
    return changes;
  }
  const [measure, side, limit, isExclusive] = bound;
  const setting =
    limit === null
      ? null
      : { limitText: String(limit), isExclusive: isExclusive && measure === 'number' };
  return { ...changes, bounds: { ...bounds, [measure]: { ...bounds[measure], [side]: setting } } };
}

/** What the sheet says about `value`, written without the engine. */
function isAllowed({ typeNames, isNullable, values, bounds }, value) {
  if (value === null) {
    return isNullable;
  }
  const type = Array.isArray(value) ? 'array' : typeof value;
  const size = type === 'number' ? value : (value.length ?? 0);
  const isWithin = (bound, sign) =>
    !bound || sign * (size - Number(bound.limitText)) > (bound.isExclusive ? 0 : -0.001);
  return (
    (typeNames.length === 0 ||
      typeNames.includes(type) ||
      (typeNames.includes('integer') && Number.isInteger(value))) &&
    (values === null || values.includes(JSON.stringify(value))) &&
    isWithin(bounds[type]?.lower, 1) &&
    isWithin(bounds[type]?.upper, -1)
  );
}

function createTest(text) {
  const { validator } = loadSchema(text, { profile: 'full' });
  return instance => validator.checkInstance(instance) === 'valid';
}

function forEachEdit(check) {
  let editedCount = 0;
  const parameters = getPropertyParameters(400);
  fc.assert(
    fc.property(schemas, requests, (schema, request) => {
      const details = readDetails(schema, '/.f');
      const changes = createChanges(details.settings, request);
      const { text } = editSchema(schema, { kind: 'change', key: '/.f', changes });
      if (text !== undefined && details.actions.includes('typeNames')) {
        editedCount++;
        check({ schema, details, changes, text });
      }
    }),
    parameters,
  );
  // Refusing everything would satisfy the property too.
  expect(editedCount).toBeGreaterThan(parameters.numRuns / 5);
}

test('an edit that is not refused makes the validator do what the sheet says', () => {
  forEachEdit(({ details, changes, text }) => {
    const settings = { ...details.settings, ...changes };
    const isValid = createTest(text);

    expect(isValid({})).toBe(!settings.isRequired);
    expect(PROBES.filter(f => isValid({ f }))).toEqual(PROBES.filter(f => isAllowed(settings, f)));
  });
});

test('an edit changes another field only when the sheet says that it is shared', () => {
  forEachEdit(({ schema, details, changes, text }) => {
    const isolate = source =>
      createTest(
        JSON.stringify({
          ...source,
          allOf: undefined,
          required: undefined,
          properties: { g: { $ref: '#/definitions/Shared' } },
        }),
      );
    const [wasValid, isValid] = [isolate(schema), isolate(JSON.parse(text))];
    const sharedActions = details.sharedDefinitions.flatMap(({ actions }) => actions);

    const isAffected = PROBES.some(g => wasValid({ g }) !== isValid({ g }));

    expect(!isAffected || sharedActions.some(action => action in changes)).toBe(true);
  });
});
