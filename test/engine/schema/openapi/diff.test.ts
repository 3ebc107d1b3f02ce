import { diffSchemas, findCounterexamples } from '../../../../src/engine';
import { loadSides } from '../../../../src/engine/api/loadSide';
import { createDiffPreparation } from '../../../../src/engine/diff/prepared/createDiffPreparation';
import { createDescriptionText, createOperation } from '../../../support/replayApiFixtures';
import { createSchemaText } from './createSchemaText';
import { refer } from './loadComponent';

const TEXT = { type: 'string' };
const NULL = { type: 'null' };
const OTHERS = { Text: TEXT, Count: { type: 'integer' } };

function createPair(baseline, candidate, { role, candidateVersion } = {}) {
  return {
    profile: 'full' as const,
    role,
    baselineText: createSchemaText({ ...baseline, ...OTHERS }),
    candidateText: createSchemaText({ ...candidate, ...OTHERS }, candidateVersion),
  };
}

/** Returns each entry's direction and its location in the candidate. */
function listChanges(baseline, candidate, options?) {
  return diffSchemas(createPair(baseline, candidate, options)).entries.map(
    ({ direction, sourcePointers }) =>
      `${direction} ${sourcePointers.candidate.replace('/components/schemas/', '')}`,
  );
}

describe('nullable', () => {
  const BRANCHES = [refer('Text'), refer('Count')];

  test.each([
    [TEXT, 'A/type'],
    [refer('Text'), 'A/nullable'],
    [{ allOf: [refer('Text')] }, 'A/nullable'],
    [{ anyOf: BRANCHES }, 'A/nullable'],
    [{ oneOf: BRANCHES }, 'A/nullable'],
  ])('beside %j, it loosens at %s', (schema, pointer) => {
    expect(listChanges({ A: schema }, { A: { ...schema, nullable: true } })).toEqual([
      `loosen ${pointer}`,
    ]);
  });

  test.each([
    [TEXT, { type: ['string', 'null'] }],
    [refer('Text'), { anyOf: [NULL, refer('Text')] }],
    [{ allOf: [refer('Text')] }, { oneOf: [refer('Text'), NULL] }],
    [{ oneOf: BRANCHES }, { oneOf: [...BRANCHES, NULL] }],
  ])('beside %j, it equals %j of OpenAPI 3.1', (schema, candidate) => {
    expect(
      listChanges(
        { A: { ...schema, nullable: true } },
        { A: candidate },
        { candidateVersion: '3.1' },
      ),
    ).toEqual([]);
  });

  test('a malformed keyword beside it is listed', () => {
    const A = { allOf: [TEXT], nullable: true };

    expect(listChanges({ A }, { A: { ...A, required: 1 } })).toEqual(['change A/required']);
  });
});

describe('readOnly', () => {
  const createObject = id => ({ A: { required: ['id', 'name'], properties: { id } } });
  const READ_ONLY = { ...TEXT, readOnly: true };

  test.each([
    ['incoming', ['loosen A/required']],
    ['outgoing', []],
  ])('adding it to an %s required property gives %j', (role, expected) => {
    expect(listChanges(createObject(TEXT), createObject(READ_ONLY), { role })).toEqual(expected);
  });

  test.each([
    ['incoming', []],
    ['outgoing', ['tighten A/properties/id/minLength']],
    ['both', ['tighten A/properties/id/minLength']],
  ])('with the role %s, an edit of the property gives %j', (role, expected) => {
    const candidate = createObject({ ...READ_ONLY, minLength: 1 });

    expect(listChanges(createObject(READ_ONLY), candidate, { role })).toEqual(expected);
  });

  test('a required name after a read-only one keeps its index', () => {
    const baseline = { A: { required: ['id'], properties: { id: READ_ONLY } } };

    expect(listChanges(baseline, createObject(READ_ONLY))).toEqual(['tighten A/required/1']);
  });
});

describe('discriminator', () => {
  function createParent(mapping, minimum = 0, catName = 'Cat') {
    return {
      Pet: { type: 'object', discriminator: { propertyName: 'kind', mapping } },
      [catName]: { allOf: [refer('Pet'), { properties: { lives: { minimum } } }] },
      Dog: { allOf: [refer('Pet'), { required: ['tricks'] }] },
    };
  }

  function createTaggedUnion(names) {
    const branches = names.map(name => [
      name,
      { type: 'object', required: ['kind'], properties: { kind: { enum: [name] } } },
    ]);
    return {
      Pet: { oneOf: names.map(refer), discriminator: { propertyName: 'kind' } },
      ...Object.fromEntries(branches),
    };
  }

  test('an edit of a subtype concerns the parent', () => {
    expect(listChanges(createParent({}), createParent({}, 1))).toEqual([
      'tighten Cat/allOf/1/properties/lives/minimum',
    ]);
  });

  test('the example of that edit selects the subtype', () => {
    const [{ payloadText }] = findCounterexamples(
      createPair(createParent({}), createParent({}, 1)),
      [],
    );

    expect(JSON.parse(payloadText)).toEqual({ kind: 'Cat', lives: 0 });
  });

  test('a value that selects another schema is one change', () => {
    expect(
      listChanges(
        createParent({ a: 'Cat', b: 'Cat', c: 'Dog' }),
        createParent({ a: 'Cat', b: 'Dog', c: 'Dog' }),
      ),
    ).toEqual(['change Pet/discriminator/mapping/b']);
  });

  test('moving it to another property has no direction, also with a defaultMapping', () => {
    const createPet = discriminator => ({ Pet: { discriminator }, Cat: { required: ['lives'] } });
    const baseline = createPet({ propertyName: 'kind', mapping: { cat: 'Cat' } });
    const candidate = createPet({
      propertyName: 'type',
      mapping: { any: 'Any' },
      defaultMapping: 'Cat',
    });

    expect(listChanges(baseline, { ...candidate, Any: {} })).toEqual(['change Pet/discriminator']);
  });

  test('renaming a mapped component is no change', () => {
    expect(
      listChanges(createParent({ cat: 'Cat' }), createParent({ cat: 'Kitten' }, 0, 'Kitten')),
    ).toEqual([]);
  });

  test('removing it from overlapping branches is one change', () => {
    const Pet = { oneOf: [refer('Cat'), refer('Dog')] };
    const branches = { Cat: { required: ['lives'] }, Dog: { required: ['tricks'] } };
    const discriminated = { ...Pet, discriminator: { propertyName: 'kind' } };

    expect(listChanges({ Pet: discriminated, ...branches }, { Pet, ...branches })).toEqual([
      'change Pet',
    ]);
  });

  test.each([
    { propertyName: 'kind', mapping: { dog: 'Dog' } },
    { propertyName: 'kind', defaultMapping: 'Dog' },
  ])('with %j, an edit of a target that is no branch is listed', discriminator => {
    const Pet = { anyOf: [refer('Cat')], discriminator };
    const Cat = { required: ['name'] };

    expect(listChanges({ Pet, Cat, Dog: {} }, { Pet, Cat, Dog: { required: ['name'] } })).toEqual([
      'tighten Dog/required/0',
    ]);
  });

  test('renaming a component that an inherited mapping names is no change', () => {
    const createUnion = catName => ({
      Any: { oneOf: [refer(catName), refer('Dog')] },
      ...createParent({ cat: catName }, 0, catName),
    });

    expect(listChanges(createUnion('Cat'), createUnion('Kitten'))).toEqual([]);
  });

  test('a new branch with its own constant only loosens', () => {
    expect(listChanges(createTaggedUnion(['A', 'B']), createTaggedUnion(['A', 'B', 'C']))).toEqual([
      'loosen Pet/oneOf/2',
    ]);
  });
});

test('in OpenAPI 3.0, an edit beside $ref is to be reviewed for its own operation', () => {
  const [baselineText, candidateText] = [{}, { maxLength: 1 }].map(siblings => {
    const createPost = name => ({ post: createOperation({ request: { properties: { name } } }) });
    const paths = {
      '/a': createPost({ ...refer('Text'), ...siblings }),
      '/b': createPost(refer('Text')),
    };
    return createDescriptionText(paths, OTHERS).replace('3.1.0', '3.0.3');
  });
  const pair = { profile: 'full' as const, baselineText, candidateText };
  const sides = loadSides(pair);

  const { rows } = createDiffPreparation(pair, side => sides[side]).getDiff().formatted;

  expect(rows).toMatchObject([
    { severity: 'review', field: 'name', keyword: 'maxLength', operationIndexes: [0] },
  ]);
});
