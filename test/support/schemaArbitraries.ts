import fc from 'fast-check';
import type { JsonValue } from '../../src/engine/json/types';
import { createSchemaDocument } from '../../src/engine/schema/document/createSchemaDocument';
import { DIALECTS_BY_DRAFT } from '../../src/engine/schema/keywords/dialects';

// Schemas and instances draw on the same few names and values, so that keywords often apply.
const NAMES = ['a', 'b', 'c', 'kind'];
const STRINGS = ['', 'a', 'b', 'ab', 'abc', '😀'];
const NUMBERS = [-1, 0, 1, 1.5, 2, 3, 4];
const TYPE_NAMES = ['null', 'boolean', 'string', 'number', 'integer', 'array', 'object'];
const PATTERNS = ['^a', 'b', '^[ab]*$', '^.$'];

export type GeneratedSchema = boolean | Record<string, unknown>;

export type SchemaArbitraryOptions = {
  /** `subset` is the strict subset; the others add every keyword of that draft. */
  dialect?: 'subset' | '2020-12' | 'draft-07';
  /** Keywords that must not appear. */
  omittedKeywords?: string[];
};

type Fragment = fc.Arbitrary<Record<string, unknown>>;

const names = fc.constantFrom(...NAMES);
const nameLists = fc.uniqueArray(names, { maxLength: 2 });
const counts = fc.integer({ min: 0, max: 3 });
const numbers = fc.constantFrom(...NUMBERS);
const scalars = fc.oneof(fc.constantFrom(null, true, false), numbers, fc.constantFrom(...STRINGS));

function createMapArbitrary<Value>(
  keys: fc.Arbitrary<string>,
  values: fc.Arbitrary<Value>,
  maxKeys: number,
) {
  return fc.dictionary(keys, values, { maxKeys, noNullPrototype: true });
}

/** JSON values without exact numbers, nested at most `depth` levels. */
export function createInstanceArbitrary(depth = 3): fc.Arbitrary<unknown> {
  if (depth === 0) {
    return scalars;
  }
  const children = createInstanceArbitrary(depth - 1);
  return fc.oneof(
    scalars,
    fc.array(children, { maxLength: 3 }),
    createMapArbitrary(names, children, 4),
  );
}

function createLeafKeywords(isFull: boolean) {
  const typeNames = fc.constantFrom(...TYPE_NAMES);
  return {
    type: fc.oneof(typeNames, fc.uniqueArray(typeNames, { minLength: 1, maxLength: 3 })),
    const: createInstanceArbitrary(1),
    enum: fc.uniqueArray(createInstanceArbitrary(1), {
      minLength: 1,
      maxLength: 3,
      selector: value => JSON.stringify(value),
    }),
    minimum: numbers,
    maximum: numbers,
    exclusiveMinimum: numbers,
    exclusiveMaximum: numbers,
    multipleOf: fc.constantFrom(0.5, 1, 2),
    minLength: counts,
    maxLength: counts,
    pattern: fc.constantFrom(...PATTERNS),
    minItems: counts,
    maxItems: counts,
    uniqueItems: fc.boolean(),
    required: nameLists,
    ...(isFull && { minProperties: counts, maxProperties: counts }),
  };
}

/** `child` applies to a member or an item, and `sibling` to the instance itself. */
function createApplicatorKeywords(
  dialect: string,
  child: fc.Arbitrary<GeneratedSchema>,
  sibling: fc.Arbitrary<GeneratedSchema>,
) {
  const children = fc.array(child, { minLength: 1, maxLength: 2 });
  const siblings = fc.array(sibling, { minLength: 1, maxLength: 3 });
  return {
    properties: createMapArbitrary(names, child, 3),
    additionalProperties: child,
    items: dialect === 'draft-07' ? fc.oneof(child, children) : child,
    allOf: siblings,
    anyOf: siblings,
    oneOf: siblings,
    not: sibling,
    ...(dialect !== 'draft-07' && { prefixItems: children }),
    ...(dialect !== 'subset' && {
      patternProperties: createMapArbitrary(fc.constantFrom(...PATTERNS), child, 2),
      propertyNames: child,
      contains: child,
      if: sibling,
      then: sibling,
      else: sibling,
    }),
    ...(dialect === 'draft-07' && {
      additionalItems: child,
      dependencies: createMapArbitrary(names, fc.oneof(nameLists, sibling), 2),
    }),
    ...(dialect === '2020-12' && {
      minContains: counts,
      maxContains: counts,
      dependentRequired: createMapArbitrary(names, nameLists, 2),
      dependentSchemas: createMapArbitrary(names, sibling, 2),
      unevaluatedItems: child,
      unevaluatedProperties: child,
    }),
  };
}

/** Keywords that real schemas use together, and that rarely meet by chance. */
function createIdioms(
  child: fc.Arbitrary<GeneratedSchema>,
  sibling: fc.Arbitrary<GeneratedSchema>,
): Fragment[] {
  const properties = createMapArbitrary(names, child, 3);
  const taggedBranch = fc
    .tuple(scalars, properties)
    .map(([tag, members]) => ({ properties: { ...members, kind: { const: tag } } }));
  const branches = fc.array(fc.oneof({ arbitrary: taggedBranch, weight: 4 }, sibling), {
    minLength: 2,
    maxLength: 4,
  });
  return [
    fc.record(
      { properties, required: nameLists, additionalProperties: child },
      { requiredKeys: ['properties'] },
    ),
    fc.record({ oneOf: branches }),
    fc.record({ anyOf: branches }),
  ];
}

function createSubschemaArbitrary(
  options: SchemaArbitraryOptions,
  depth: number,
  references: { child: string[]; sibling: string[] },
): fc.Arbitrary<Record<string, unknown>> {
  const { dialect = 'subset', omittedKeywords = [] } = options;
  const listFragments = (keywords: Record<string, fc.Arbitrary<unknown>>): Fragment[] =>
    Object.entries(keywords).map(([keyword, values]) =>
      values.map(value => ({ [keyword]: value })),
    );
  const fragments = [fc.oneof(...listFragments(createLeafKeywords(dialect !== 'subset')))];
  if (depth > 0) {
    const inner = createSubschemaArbitrary(options, depth - 1, references);
    const addAlternatives = (targets: string[]) =>
      fc.oneof(
        { arbitrary: inner, weight: 8 },
        fc.boolean(),
        ...(omittedKeywords.includes('$ref') ? [] : targets).map($ref => fc.constant({ $ref })),
      );
    const [child, sibling] = [references.child, references.sibling].map(addAlternatives);
    fragments.push(
      fc.oneof(...listFragments(createApplicatorKeywords(dialect, child, sibling))),
      fc.oneof(
        ...listFragments(createApplicatorKeywords(dialect, child, sibling)),
        ...createIdioms(child, sibling).map(arbitrary => ({ arbitrary, weight: 4 })),
      ),
    );
  }
  return fc
    .array(fc.oneof(...fragments), { minLength: 1, maxLength: 3 })
    .map(parts =>
      Object.fromEntries(
        parts.flatMap(Object.entries).filter(([keyword]) => !omittedKeywords.includes(keyword)),
      ),
    );
}

/** Well-formed schemas with shared and recursive references, and without reference cycles. */
export function createSchemaArbitrary(
  options: SchemaArbitraryOptions = {},
): fc.Arbitrary<Record<string, unknown>> {
  const child = ['#', '#/$defs/shared'];
  const declaration =
    options.dialect === 'draft-07' ? { $schema: 'http://json-schema.org/draft-07/schema#' } : {};
  return fc
    .tuple(
      createSubschemaArbitrary(options, 2, { child, sibling: ['#/$defs/shared'] }),
      createSubschemaArbitrary(options, 1, { child, sibling: [] }),
    )
    .map(([root, shared]) => ({ ...declaration, ...root, $defs: { shared } }));
}

/** Lists the schema objects of a generated schema, itself first. */
function listSchemaObjects(schema: GeneratedSchema) {
  return createSchemaDocument(schema as JsonValue, DIALECTS_BY_DRAFT).nodes.map(
    node => node.schema as Record<string, unknown>,
  );
}

/** A schema and a copy in which one subschema gained, lost or changed keywords, in either order. */
export function createSchemaPairArbitrary(options: SchemaArbitraryOptions = {}) {
  const additions = createSubschemaArbitrary(options, 1, { child: ['#'], sibling: [] });
  return fc
    .tuple(createSchemaArbitrary(options), fc.nat(), fc.option(additions), fc.boolean())
    .map(([original, position, addition, isReversed]) => {
      const edited = JSON.parse(JSON.stringify(original));
      const subschemas = listSchemaObjects(edited);
      const subschema = subschemas[position % subschemas.length];
      const keywords = Object.keys(subschema).filter(keyword => !keyword.startsWith('$'));
      if (addition === null) {
        delete subschema[keywords[position % keywords.length]];
      }
      Object.assign(subschema, addition);
      return isReversed
        ? { baseline: edited, candidate: original }
        : { baseline: original, candidate: edited };
    });
}
