import fc from 'fast-check';
import { createSchemaDocument } from '../../../src/engine/schema/document/createSchemaDocument';
import { DIALECTS_BY_DRAFT } from '../../../src/engine/schema/keywords/dialects';
import type { KeywordProfile, SchemaPair } from '../../../src/engine/schema/types';
import { createSchemaArbitrary } from '../../support/schemaArbitraries';

export const DRAFT_07 = 'http://json-schema.org/draft-07/schema#';
export const DIALECTS = ['subset', '2020-12', 'draft-07'] as const;

export type Dialect = (typeof DIALECTS)[number];

/** A string is taken as the text of a schema, and any other value is serialized. */
export function createPair(baseline, candidate, profile: KeywordProfile = 'full'): SchemaPair {
  const format = schema => (typeof schema === 'string' ? schema : JSON.stringify(schema));
  return { baselineText: format(baseline), candidateText: format(candidate), profile };
}

export function getProfile(dialect: Dialect) {
  return dialect === 'subset' ? 'subset' : 'full';
}

export function copySchema(schema) {
  return JSON.parse(JSON.stringify(schema));
}

export function listSubschemas(schema) {
  return createSchemaDocument(schema, DIALECTS_BY_DRAFT).nodes.map(
    node => node.schema as Record<string, unknown>,
  );
}

function pickItem<Item>(items: Item[], number: number) {
  return items[number % items.length];
}

function pickKeyword(schema: object, number: number) {
  const keywords = Object.keys(schema).filter(name => name !== '$defs' && name !== '$schema');
  return pickItem(keywords, number);
}

/** Copies a keyword of `donor`, removes a keyword, or removes one part of a keyword's value. */
export function applyEdit(schema, { donor, kind, numbers }) {
  const edited = copySchema(schema);
  const target = pickItem(listSubschemas(edited), numbers[0]);
  const source = pickItem(listSubschemas(copySchema(donor)), numbers[1]);
  const keyword = pickKeyword(kind === 'copy' ? source : target, numbers[2]);
  const value = target[keyword];
  if (keyword === undefined) {
    return edited;
  }
  if (kind === 'copy') {
    target[keyword] = source[keyword];
  } else if (kind === 'shorten' && Array.isArray(value) && value.length > 1) {
    value.splice(numbers[1] % value.length, 1);
  } else if (kind === 'shorten' && typeof value === 'number') {
    target[keyword] = value + 1;
  } else if (kind === 'shorten' && value?.constructor === Object) {
    delete value[pickItem(Object.keys(value), numbers[1])];
  } else {
    delete target[keyword];
  }
  return edited;
}

export function createEditArbitrary(dialect: Dialect) {
  return fc.record({
    donor: createSchemaArbitrary({ dialect }),
    kind: fc.constantFrom('copy', 'shorten', 'remove'),
    numbers: fc.noBias(fc.array(fc.nat(999), { minLength: 3, maxLength: 3 })),
  });
}

/** A schema and a version of it with a few edits, in either order. */
export function createSchemaPairArbitrary(dialect: Dialect) {
  const edits = fc.array(createEditArbitrary(dialect), { minLength: 1, maxLength: 2 });
  return fc
    .tuple(createSchemaArbitrary({ dialect }), edits, fc.boolean())
    .map(([schema, editList, isReversed]) => {
      const edited = editList.reduce(applyEdit, schema);
      return isReversed
        ? createPair(edited, schema, getProfile(dialect))
        : createPair(schema, edited, getProfile(dialect));
    });
}
