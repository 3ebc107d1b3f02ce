import { isJsonObject } from '../../json/values/isJsonObject';
import { mapSides, type Sides } from '../../schema/comparison/sides';
import type { Located, Parameter } from '../types';
import type { Finding, MessageContext, Subject } from './changes';
import { compareSchemaPresence } from './compareSchemaPresence';
import { isOnBothSides } from './pairItems';
import { getCommonShape, getValueShape, readSchemaObject, type ValueShape } from './schemaObjects';
import { EXPLODED_FORM, getSerialization } from './serialization';

const PERMISSIONS = [
  { keyword: 'allowEmptyValue', noun: 'an empty value' },
  { keyword: 'allowReserved', noun: 'unescaped reserved characters' },
];

const REPETITION_FINDING: Finding = {
  severity: 'safe',
  direction: 'loosen',
  message: 'Can now be repeated',
  consequence: 'A single value is written as before, and is read as a list of one.',
  keyword: 'type',
  beforeText: 'one value',
  afterText: 'array',
};

function comparePermissions(context: MessageContext, parameters: Sides<Parameter>): Finding[] {
  return PERMISSIONS.flatMap(({ keyword, noun }): Finding[] => {
    const isAllowed = parameters.candidate.value[keyword] === true;
    if (isAllowed === (parameters.baseline.value[keyword] === true)) {
      return [];
    }
    const isBreaking = isAllowed === (context.role === 'outgoing');
    const breakingConsequence = isAllowed
      ? `Clients do not expect ${noun}.`
      : `Clients that send ${noun} will be rejected.`;
    return [
      {
        severity: isBreaking ? 'breaking' : 'safe',
        direction: isAllowed ? 'loosen' : 'tighten',
        message: `${isAllowed ? 'Now' : 'No longer'} allows ${noun}`,
        consequence: isBreaking ? breakingConsequence : 'Existing clients keep working.',
        keyword,
        beforeText: String(!isAllowed),
        afterText: String(isAllowed),
      },
    ];
  });
}

function compareSerialization(
  { descriptions }: MessageContext,
  parameters: Sides<Parameter>,
  shape: ValueShape,
): Finding[] {
  const { baseline, candidate } = mapSides(parameters, (parameter, side) =>
    getSerialization(parameter, descriptions[side].version, shape),
  );
  if (baseline === candidate) {
    return [];
  }
  return [
    {
      severity: shape === 'unknown' ? 'review' : 'breaking',
      direction: 'change',
      message: 'Its value is written differently',
      consequence: 'Existing clients use the old notation, so the value will be misread.',
      keyword: descriptions.candidate.version === '2.0' ? 'collectionFormat' : 'style',
      beforeText: baseline,
      afterText: candidate,
    },
  ];
}

/** True when `?id=1` suits the candidate's array, as the baseline's single value did. */
function becomesRepeatable(
  { descriptions, role }: MessageContext,
  { candidate }: Sides<Parameter>,
  schemas: Sides<Located | null>,
): boolean {
  const { items, minItems = 0 } = schemas.candidate?.value ?? {};
  return (
    role === 'incoming' &&
    candidate.location === 'query' &&
    getValueShape(schemas.baseline) === 'scalar' &&
    getValueShape(schemas.candidate) === 'array' &&
    isJsonObject(items) &&
    (minItems === 0 || minItems === 1) &&
    getSerialization(candidate, descriptions.candidate.version, 'array') === EXPLODED_FORM
  );
}

/** Compares how the value of a parameter or a header is written, and adds its schema site. */
export function compareParameterValues(
  context: MessageContext,
  parameters: Sides<Parameter>,
  { location }: Subject,
): Finding[] {
  const { descriptions, messageKind, role, statuses } = context;
  const schemaPointers = mapSides(parameters, ({ schemaPointer }) => schemaPointer);
  const schemas = mapSides(schemaPointers, (pointer, side) =>
    readSchemaObject(descriptions[side], pointer),
  );
  const findings = comparePermissions(context, parameters).concat(
    compareSerialization(context, parameters, getCommonShape(schemas)),
  );
  if (!isOnBothSides(schemaPointers)) {
    return findings.concat(compareSchemaPresence(context, schemaPointers, 'schema') ?? []);
  }
  if (becomesRepeatable(context, parameters, schemas)) {
    schemaPointers.candidate = `${schemas.candidate?.pointer}/items`;
    findings.push(REPETITION_FINDING);
  }
  context.addSite({
    messageKind,
    role,
    location,
    parameterName: parameters.candidate.name,
    statuses,
    schemaPointers,
    mediaTypes: null,
    isText: parameters.candidate.value.content === undefined,
  });
  return findings;
}
