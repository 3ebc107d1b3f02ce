import { mapSides, type Sides } from '../../schema/comparison/sides';
import type { Located, Operation, Parameter } from '../types';
import {
  locateMember,
  type Finding,
  type MessageContext,
  type RoutedPayload,
  type Subject,
} from './changes';
import { compareParameterValues } from './compareParameterValues';
import { compareDeprecation, comparePresence } from './comparePresence';
import { getLatest, isOnBothSides, pairItems } from './pairItems';
import { getValueShape, readSchemaObject } from './schemaObjects';

const NOUNS_BY_LOCATION = new Map([
  ['header', 'request header'],
  ['cookie', 'cookie'],
  ['formData', 'form field'],
]);

const PATH_DECLARATION_CONSEQUENCE =
  'The path always had this segment. Check that the values in use suit its schema.';

function getNoun({ messageKind }: MessageContext, { location }: Parameter): string {
  return messageKind === 'response'
    ? 'response header'
    : (NOUNS_BY_LOCATION.get(location) ?? `${location} parameter`);
}

/** Returns -1 unless the parameter is a variable of the path template. */
function getTemplateIndex({ name, location }: Parameter, operation: Operation): number {
  const variables = location === 'path' ? operation.name.path.match(/\{[^}]*\}/g) : null;
  return variables?.indexOf(`{${name}}`) ?? -1;
}

/** Clients see the position of a path parameter and not its name. Header names ignore case. */
function getIdentity(parameter: Parameter, operation: Operation): string {
  const { name, location } = parameter;
  const templateIndex = getTemplateIndex(parameter, operation);
  return templateIndex >= 0
    ? String(templateIndex)
    : `${location} ${location === 'header' ? name.toLowerCase() : name}`;
}

/** The members of an object are sent as `name[member]`. */
export function hasQueryName(
  { exchange }: Pick<RoutedPayload, 'exchange'>,
  { name }: Parameter,
): boolean {
  return (exchange?.queryNames ?? []).some(sent => sent === name || sent.startsWith(`${name}[`));
}

function isSentWith(payload: RoutedPayload, parameter: Parameter): boolean {
  return parameter.location === 'query'
    ? hasQueryName(payload, parameter)
    : parameter.location === 'path';
}

/** For a parameter that calls must now have. Only the names in a call's query are known. */
function createAbsenceTest(context: MessageContext, parameter: Parameter): Finding['affects'] {
  const schema = readSchemaObject(context.descriptions.candidate, parameter.schemaPointer);
  const isSentByName = getValueShape(schema) !== 'object' || parameter.value.style === 'deepObject';
  const isObservable = parameter.location === 'query' && context.role === 'incoming';
  return payload =>
    isObservable &&
    isSentByName &&
    payload.exchange !== undefined &&
    !hasQueryName(payload, parameter);
}

function findPresenceChange(
  context: MessageContext,
  pair: Sides<Parameter | null>,
): Finding | null {
  const parameter = getLatest(pair);
  const keyword = context.messageKind === 'response' ? 'headers' : 'parameters';
  const finding = comparePresence(pair, context.role, getNoun(context, parameter), keyword);
  if (finding === null) {
    return null;
  }
  if (pair.baseline === null && getTemplateIndex(parameter, context.operations.candidate) >= 0) {
    const message = 'Path parameter is now declared';
    return { ...finding, severity: 'review', message, consequence: PATH_DECLARATION_CONSEQUENCE };
  }
  const isNowRequired = pair.candidate?.isRequired === true;
  return isNowRequired ? { ...finding, affects: createAbsenceTest(context, parameter) } : finding;
}

function createMoveFinding(context: MessageContext, pair: Sides<Parameter>): Finding {
  const nouns = mapSides(pair, parameter => getNoun(context, parameter));
  return {
    severity: 'breaking',
    direction: 'change',
    message: `Moved from a ${nouns.baseline} to a ${nouns.candidate}`,
    consequence: `Existing clients still use the ${nouns.baseline}, so the value will not arrive.`,
    keyword: 'in',
    beforeText: pair.baseline.location,
    afterText: pair.candidate.location,
    affects: payload => pair.baseline.location === 'query' && hasQueryName(payload, pair.baseline),
  };
}

function listFindings(
  context: MessageContext,
  pair: Sides<Parameter | null>,
  subject: Subject,
): (Finding | null)[] {
  if (!isOnBothSides(pair)) {
    return [findPresenceChange(context, pair)];
  }
  if (pair.baseline.location !== pair.candidate.location) {
    return [createMoveFinding(context, pair)];
  }
  return [
    findPresenceChange(context, pair),
    compareDeprecation(pair),
    ...compareParameterValues(context, pair, subject),
  ];
}

/** Compares the parameters of a request or the headers of a response, which `owners` declare. */
export function compareParameters(
  context: MessageContext,
  parameters: Sides<Parameter[]>,
  owners: Sides<Located>,
): void {
  const { operations, role, statuses } = context;
  const pairs = pairItems(
    parameters,
    (parameter, side) => getIdentity(parameter, operations[side]),
    ({ name, location }) => (location === 'path' ? null : name),
  );
  for (const pair of pairs) {
    const parameter = getLatest(pair);
    const noun = getNoun(context, parameter);
    const { pointer, sourcePointers } = locateMember(pair, owners);
    const subject: Subject = {
      pointer,
      sourcePointers,
      category: 'parameters',
      field: parameter.name,
      role,
      location: statuses === null ? noun : `${statuses.candidate} ${noun}`,
      isCarriedBy: payload => isSentWith(payload, pair.baseline ?? parameter),
    };
    const part = getIdentity(
      pair.baseline ?? parameter,
      operations[pair.baseline ? 'baseline' : 'candidate'],
    );
    for (const finding of listFindings(context, pair, subject)) {
      if (finding !== null) {
        context.addChange(subject, { ...finding, key: parameter.name, part });
      }
    }
  }
}
