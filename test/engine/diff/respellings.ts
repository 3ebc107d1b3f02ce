import fc from 'fast-check';
import { copySchema, listSubschemas } from './schemaPairs';

/** These keep their meaning when they are moved into `allOf` on their own. */
const MOVABLE_KEYWORDS = [
  ...['type', 'const', 'enum', 'minimum', 'maximum', 'exclusiveMinimum', 'exclusiveMaximum'],
  ...['multipleOf', 'minLength', 'maxLength', 'pattern', 'minItems', 'maxItems', 'required'],
  ...['uniqueItems', 'anyOf', 'oneOf', 'not', 'propertyNames'],
];

function addConjunct(schema, conjunct) {
  schema.allOf = [...(schema.allOf ?? []), conjunct];
}

function replaceKeyword(schema, keyword: string, newKeyword: string, value: unknown) {
  delete schema[keyword];
  if (newKeyword in schema) {
    addConjunct(schema, { [newKeyword]: value });
  } else {
    schema[newKeyword] = value;
  }
}

function swapConstAndEnum(schema) {
  if ('const' in schema) {
    replaceKeyword(schema, 'const', 'enum', [schema.const]);
  } else if (schema.enum?.length === 1) {
    replaceKeyword(schema, 'enum', 'const', schema.enum[0]);
  }
}

function splitEnum(schema, number: number) {
  if (schema.enum) {
    const branches = schema.enum.map(value => ({ const: value }));
    replaceKeyword(schema, 'enum', number % 2 === 0 ? 'anyOf' : 'oneOf', branches);
  }
}

function splitTypes(schema) {
  if (schema.type) {
    const branches = [schema.type].flat().map(type => ({ type }));
    replaceKeyword(schema, 'type', 'anyOf', branches);
  }
}

function moveKeywordIntoAllOf(schema, number: number) {
  const keywords = MOVABLE_KEYWORDS.filter(keyword => keyword in schema);
  const keyword = keywords[number % keywords.length];
  if (keyword !== undefined) {
    addConjunct(schema, { [keyword]: schema[keyword] });
    delete schema[keyword];
  }
}

function moveMemberIntoAllOf(schema) {
  const [name] = Object.keys(schema.properties ?? {});
  if (name !== undefined && !('additionalProperties' in schema)) {
    addConjunct(schema, { properties: { [name]: schema.properties[name] } });
    delete schema.properties[name];
  }
}

function addWeakerBound(schema) {
  if ('exclusiveMinimum' in schema) {
    schema.minimum ??= schema.exclusiveMinimum;
  }
}

const RESPELLINGS = [
  swapConstAndEnum,
  splitEnum,
  splitTypes,
  moveKeywordIntoAllOf,
  moveMemberIntoAllOf,
  addWeakerBound,
];

/** Generates functions that rewrite some subschemas of a schema without changing its meaning. */
export const respellers = fc
  .noBias(fc.array(fc.nat(999), { minLength: 5, maxLength: 12 }))
  .map(numbers => schema => {
    const copy = copySchema(schema);
    listSubschemas(copy).forEach((subschema, index) => {
      const number = numbers[index % numbers.length];
      RESPELLINGS.filter((_, bit) => number & (2 << bit)).forEach(respell =>
        respell(subschema, number),
      );
    });
    return copy;
  });
