import { loadComponent, refer } from './loadComponent';

const DISCRIMINATOR = { propertyName: 'kind', mapping: { cat: refer('Cat').$ref } };
const PET = { type: 'object', required: ['name'] };
const CAT = { properties: { lives: { type: 'integer' } } };
const DOG = { properties: { tricks: { type: 'array' } } };
const BRANCHES = [refer('Cat'), refer('Dog')];

function extend(name, schema) {
  return { allOf: [refer(name), schema] };
}

const SUBTYPES = { Cat: extend('Pet', CAT), Dog: extend('Pet', DOG) };

describe.each([
  ['oneOf', { Pet: { ...PET, oneOf: BRANCHES, discriminator: DISCRIMINATOR }, Cat: CAT, Dog: DOG }],
  ['anyOf', { Pet: { ...PET, anyOf: BRANCHES, discriminator: DISCRIMINATOR }, Cat: CAT, Dog: DOG }],
  ['a parent', { Pet: { ...PET, discriminator: DISCRIMINATOR }, ...SUBTYPES }],
  [
    'a nullable parent',
    { Pet: { allOf: [PET], nullable: true, discriminator: DISCRIMINATOR }, ...SUBTYPES },
  ],
  [
    'a parent that lists its subtypes',
    { Pet: { ...PET, oneOf: BRANCHES, discriminator: DISCRIMINATOR }, ...SUBTYPES },
  ],
  [
    'the parent of the branches of a union',
    { Any: { oneOf: BRANCHES }, Pet: { ...PET, discriminator: DISCRIMINATOR }, ...SUBTYPES },
  ],
])('a discriminator on %s', (_, components) => {
  test('applies only the schema that the mapping names', () => {
    const { accepts } = loadComponent(components);

    expect(accepts({ name: 'a', kind: 'cat', tricks: 1 })).toBe(true);
    expect(accepts({ name: 'a', kind: 'cat', lives: 'a' })).toBe(false);
  });

  test('applies only the component that the value names', () => {
    const { accepts } = loadComponent(components);

    expect(accepts({ name: 'a', kind: 'Dog', lives: 'a' })).toBe(true);
    expect(accepts({ name: 'a', kind: 'Dog', tricks: 1 })).toBe(false);
  });

  test('reports an error of the shared keywords once', () => {
    expect(loadComponent(components).listErrors({ kind: 'cat' })).toHaveLength(1);
  });
});

test.each(['bird', 'Order', 1, undefined])('with the value %j, the plain oneOf applies', kind => {
  const Pet = { oneOf: BRANCHES, discriminator: DISCRIMINATOR };

  const { accepts } = loadComponent({ Pet, Cat: CAT, Dog: DOG, Order: {} });

  expect(
    [{ kind, tricks: 1 }, { kind }].map(pet => accepts(JSON.parse(JSON.stringify(pet)))),
  ).toEqual([true, false]);
});

describe('a union that inherits the discriminator of its branches', () => {
  const HIERARCHY = { Pet: { discriminator: DISCRIMINATOR }, ...SUBTYPES };

  test('selects the parent when that is a branch', () => {
    const { accepts } = loadComponent({
      Any: { oneOf: [refer('Pet'), ...BRANCHES] },
      ...HIERARCHY,
    });

    expect(accepts({ kind: 'Pet' })).toBe(true);
  });

  test('selects no subtype that is not a branch', () => {
    const Bird = extend('Pet', {});

    const { listErrors } = loadComponent({ Any: { oneOf: BRANCHES }, ...HIERARCHY, Bird });

    expect(listErrors({ kind: 'Bird' })).toEqual(['Any/oneOf']);
  });
});

test('Swagger 2.0 names the property with a string', () => {
  const Cat = { allOf: [{ $ref: '#/definitions/Pet' }, CAT] };

  const { accepts } = loadComponent({ Pet: { discriminator: 'kind' }, Cat }, { version: '2.0' });

  expect(
    [
      { kind: 'Cat', lives: 'a' },
      { kind: 'Dog', lives: 'a' },
    ].map(accepts),
  ).toEqual([false, true]);
});

test.each([{ tricks: 1 }, { kind: 'bird', tricks: 1 }])('defaultMapping applies to %j', pet => {
  const Pet = { oneOf: BRANCHES, discriminator: { ...DISCRIMINATOR, defaultMapping: 'Dog' } };

  const { listErrors } = loadComponent({ Pet, Cat: CAT, Dog: DOG }, { version: '3.2' });

  expect(listErrors(pet)).toEqual(['Dog/properties/tricks/type']);
});

test.each(['Pet', 'Cat'])('%s selects a subtype of a subtype', name => {
  const { listErrors } = loadComponent({
    Entry: refer(name),
    Pet: { discriminator: DISCRIMINATOR },
    ...SUBTYPES,
    Siamese: extend('Cat', { required: ['points'] }),
  });

  expect(listErrors({ kind: 'Siamese' })).toEqual(['Siamese/allOf/1/required']);
});

test('a subtype selects further by a discriminator of its own', () => {
  const { listErrors } = loadComponent({
    Pet: { discriminator: DISCRIMINATOR },
    Cat: { ...extend('Pet', CAT), discriminator: { propertyName: 'breed' } },
    Siamese: extend('Cat', { required: ['points'] }),
  });

  expect(listErrors({ kind: 'cat', breed: 'Siamese' })).toEqual(['Siamese/allOf/1/required']);
});

test('subtypes can repeat the whole mapping', () => {
  const discriminator = { propertyName: 'kind', mapping: { pet: 'Pet', cat: 'Cat', dog: 'Dog' } };

  const { listErrors } = loadComponent({
    Pet: { discriminator },
    Cat: { ...SUBTYPES.Cat, discriminator },
    Dog: { ...SUBTYPES.Dog, discriminator },
  });

  expect(listErrors({ kind: 'cat', lives: 'a' })).toEqual(['Cat/allOf/1/properties/lives/type']);
});

test('a member of a subtype that refers to the parent selects again', () => {
  const Cat = extend('Pet', { properties: { friend: refer('Pet') } });

  const { accepts } = loadComponent({ Pet: { discriminator: DISCRIMINATOR }, ...SUBTYPES, Cat });

  expect(accepts({ kind: 'cat', friend: { kind: 'Dog', tricks: 1 } })).toBe(false);
});

test('a mapping to a missing schema fails closed at its entry', () => {
  expect(loadComponent({ Pet: { discriminator: DISCRIMINATOR } }).unsupported).toMatchObject([
    { pointer: '/components/schemas/Pet/discriminator/mapping/cat' },
  ]);
});
