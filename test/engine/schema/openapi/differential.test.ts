import Ajv from 'ajv';
import fc from 'fast-check';
import { createReplayer, diffSchemas } from '../../../../src/engine';
import { getValueAtPointer } from '../../../../src/engine/pointer/getValueAtPointer';
import { getPropertyParameters } from '../../../support/getPropertyParameters';
import { createSchemaText } from './createSchemaText';
import { refer } from './loadComponent';

const NAMES = ['Cat', 'Dog'];
const ALIASES = ['a', 'b'];
const OPTIONAL = { requiredKeys: [], noNullPrototype: true };

const leaf = fc.record(
  {
    type: fc.constantFrom('string', 'integer'),
    enum: fc.subarray(['a', 'b', 'Cat', 1], { minLength: 1 }),
    minimum: fc.constantFrom(1, 2),
    exclusiveMinimum: fc.boolean(),
    nullable: fc.boolean(),
  },
  OPTIONAL,
);
const value = fc.oneof(
  leaf,
  fc
    .tuple(
      fc.constantFrom('allOf', 'anyOf', 'oneOf'),
      fc.array(leaf, { minLength: 1, maxLength: 3 }),
      leaf,
    )
    .map(([keyword, branches, siblings]) => ({ ...siblings, [keyword]: branches })),
);
const branch = fc.record(
  {
    type: fc.constant('object'),
    nullable: fc.boolean(),
    required: fc.subarray(['kind', 'size']),
    properties: fc.record({ kind: leaf, size: value }, OPTIONAL),
  },
  OPTIONAL,
);
const discriminator = fc.record(
  {
    propertyName: fc.constantFrom('kind', 'kind', 'size'),
    mapping: fc.dictionary(fc.constantFrom(...ALIASES), fc.constantFrom(...NAMES)),
    defaultMapping: fc.option(fc.constantFrom(...NAMES), { nil: undefined, freq: 2 }),
  },
  { noNullPrototype: true },
);
const model = fc.record({
  unionKeyword: fc.constantFrom('oneOf', 'anyOf', null),
  extendsParent: fc.boolean(),
  discriminator: fc.option(discriminator, { nil: undefined }),
  Pet: branch,
  Cat: branch,
  Dog: branch,
});

/** The candidate differs from the baseline in one member of the model. */
const modelPair = fc
  .tuple(model, model, fc.constantFrom('unionKeyword', 'discriminator', 'Pet', 'Cat'))
  .map(([baseline, other, key]) => [baseline, { ...baseline, [key]: other[key] }]);

const MEMBERS = [undefined, null, 1, 2, 'c', ...ALIASES, ...NAMES];
const PAYLOAD_TEXTS = [
  null,
  1,
  ...MEMBERS.flatMap(kind => MEMBERS.map(size => ({ kind, size }))),
].map(payload => JSON.stringify(payload));

function isSubtype({ unionKeyword, extendsParent, discriminator: present }) {
  return unionKeyword === null || (extendsParent && present !== undefined);
}

function createComponents(pet) {
  const { unionKeyword, Pet } = pet;
  const union = unionKeyword && { [unionKeyword]: NAMES.map(refer) };
  const createBranch = name => (isSubtype(pet) ? { allOf: [refer('Pet'), pet[name]] } : pet[name]);
  return {
    Pet: { ...Pet, ...union, discriminator: pet.discriminator },
    Cat: createBranch('Cat'),
    Dog: createBranch('Dog'),
  };
}

/** Spells `nullable` and the boolean bound in draft-07. */
function translate({ nullable, exclusiveMinimum, minimum, properties = {}, ...schema }) {
  for (const keyword of ['allOf', 'anyOf', 'oneOf'].filter(name => name in schema)) {
    schema[keyword] = schema[keyword].map(translate);
  }
  schema.properties = Object.fromEntries(
    Object.entries(properties).map(([name, member]) => [name, translate(member)]),
  );
  schema[exclusiveMinimum ? 'exclusiveMinimum' : 'minimum'] = minimum;
  return nullable ? { if: { type: 'null' }, else: schema } : schema;
}

const ajv = new Ajv({ strict: false, validateSchema: false, code: { optimize: false } });

/** Ajv evaluates the three schemas, and this function chooses among them. */
function createOracle(pet) {
  const [isPet, ...branchTests] = ['Pet', ...NAMES].map(name => ajv.compile(translate(pet[name])));
  const { propertyName, mapping = {}, defaultMapping } = pet.discriminator ?? {};
  return instance => {
    const isObject = pet.discriminator && instance !== null && typeof instance === 'object';
    const name =
      isObject &&
      [mapping[instance[propertyName]], instance[propertyName], defaultMapping].find(text =>
        NAMES.includes(text),
      );
    if (name) {
      return isPet(instance) && branchTests[NAMES.indexOf(name)](instance);
    }
    const matchCount = branchTests.filter(isValid => isValid(instance)).length;
    const passesUnion =
      pet.unionKeyword === null ||
      matchCount === 1 ||
      (pet.unionKeyword === 'anyOf' && matchCount > 1);
    return (instance === null && pet.Pet.nullable === true) || (isPet(instance) && passesUnion);
  };
}

function createPair(models) {
  const [baselineText, candidateText] = models.map(pet => createSchemaText(createComponents(pet)));
  return { profile: 'full' as const, baselineText, candidateText };
}

function replayPayloads(pair) {
  const replayer = createReplayer(pair);
  return PAYLOAD_TEXTS.map(text => replayer.replayPayload(text));
}

test('both sides of a replay agree with Ajv', () => {
  fc.assert(
    fc.property(modelPair, models => {
      const oracles = models.map(createOracle);

      const results = replayPayloads(createPair(models));

      expect(results.map(result => [result.baselineValid, result.candidateValid])).toEqual(
        PAYLOAD_TEXTS.map(text => oracles.map(isValid => isValid(JSON.parse(text)))),
      );
    }),
    getPropertyParameters(30),
  );
});

test('the diff has a direction for each verdict that changes', () => {
  // A name that only selects a mapped component is left out of the diff on purpose.
  const usesComponentName = index => /Cat|Dog/.test(PAYLOAD_TEXTS[index]);
  fc.assert(
    fc.property(modelPair, models => {
      const pair = createPair(models);
      const hasMapping = models.some(
        pet => Object.keys(pet.discriminator?.mapping ?? {}).length > 0,
      );
      const verdicts = replayPayloads(pair)
        .filter((_, index) => !hasMapping || !usesComponentName(index))
        .map(result => result.verdict);

      const directions = diffSchemas(pair).entries.map(entry => entry.direction);

      expect(!verdicts.includes('regression') || directions.some(name => name !== 'loosen')).toBe(
        true,
      );
      expect(!verdicts.includes('recovered') || directions.some(name => name !== 'tighten')).toBe(
        true,
      );
    }),
    getPropertyParameters(50),
  );
});

test('every pointer of a diff and of an error is in the text', () => {
  fc.assert(
    fc.property(modelPair, models => {
      const pair = createPair(models);
      const candidate = JSON.parse(pair.candidateText);

      const pointers = [
        ...diffSchemas(pair).entries.map(entry => entry.sourcePointers.candidate),
        ...replayPayloads(pair).flatMap(result =>
          result.errors
            .filter(error => error.side === 'candidate')
            .map(error => error.schemaPointer),
        ),
      ];

      expect(
        pointers.filter(pointer => getValueAtPointer(candidate, pointer) === undefined),
      ).toEqual([]);
    }),
    getPropertyParameters(30),
  );
});
