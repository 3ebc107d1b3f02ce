import { appendToken } from '../../pointer/formatPointer';
import { mapSides, SIDES, type Sides } from '../../schema/comparison/sides';
import type { SchemaSide } from '../../schema/types';
import { matchesRange } from '../mediaTypes';
import { findMemberPointer, SCHEMA_KEYWORDS } from '../reading/readContents';
import type { Content, Located } from '../types';
import { locateMember, type MessageContext, type RoutedPayload, type Subject } from './changes';
import { compareMediaTypes } from './compareMediaTypes';
import { compareSchemaPresence } from './compareSchemaPresence';
import { compareEncodings } from './formFields';
import { pairContents } from './pairContents';
import { getLatest, isOnBothSides } from './pairItems';

type Body = Located & { contents: Content[] };

const TEXT_MEDIA_TYPE = /^text\/(plain|csv)$|[/+]xml$|\/x-www-form-urlencoded$|\/form-data$/;

/** Swagger 2.0 lists media types apart from bodies. Returns null for OpenAPI 3. */
function findSwaggerList(
  { descriptions, operations, messageKind }: MessageContext,
  side: SchemaSide,
): { pointer: string; isDeclared: boolean } | null {
  const { root, version } = descriptions[side];
  if (version !== '2.0') {
    return null;
  }
  const keyword = messageKind === 'request' ? 'consumes' : 'produces';
  const owner = [operations[side], { pointer: '', value: root }].find(
    ({ value }) => value[keyword] !== undefined,
  );
  return owner === undefined
    ? { pointer: operations[side].pointer, isDeclared: false }
    : { pointer: appendToken(owner.pointer, keyword), isDeclared: true };
}

/** While only one side has a schema for a body, nothing else can change that body's verdict. */
function isAffectedBody({ routes, isUnexplained }: RoutedPayload, isCarried: boolean): boolean {
  const hasSchema = mapSides(routes, result => result.ok && result.route.schemaPointer !== null);
  return isUnexplained && isCarried && hasSchema.baseline !== hasSchema.candidate;
}

function compareSchemas(context: MessageContext, pair: Sides<Content>, subject: Subject): void {
  const { messageKind, role, statuses } = context;
  for (const keyword of SCHEMA_KEYWORDS) {
    const schemaPointers = mapSides(pair, content => findMemberPointer(content, keyword));
    if (isOnBothSides(schemaPointers)) {
      const mediaTypes = mapSides(pair, ({ mediaType }) => mediaType);
      context.addSite({
        messageKind,
        role,
        statuses,
        mediaTypes,
        schemaPointers,
        location: subject.location,
        parameterName: null,
        isText: TEXT_MEDIA_TYPE.test(mediaTypes.candidate),
      });
    } else {
      const finding = compareSchemaPresence(context, schemaPointers, keyword);
      context.addChange(subject, finding && { ...finding, affects: isAffectedBody });
    }
  }
}

function findRange(contents: Content[], { mediaType }: Content): Content | null {
  return contents.find(range => matchesRange(range.mediaType, mediaType)) ?? null;
}

/** A client can keep sending a removed media type while a wildcard of the candidate matches it. */
function pairBodyContents({ role }: MessageContext, bodies: Sides<Body>): Sides<Content | null>[] {
  const ranges = role === 'incoming' ? bodies.candidate.contents : [];
  return pairContents(mapSides(bodies, body => body.contents)).map(pair => ({
    baseline: pair.baseline,
    candidate: pair.candidate ?? findRange(ranges, getLatest(pair)),
  }));
}

function createSubject(
  { role, statuses }: MessageContext,
  pair: Sides<Content | null>,
  bodies: Sides<Body>,
): Subject {
  const { pointer, sourcePointers } = locateMember(pair, bodies);
  const location = statuses === null ? 'request body' : `${statuses.candidate} response`;
  return {
    pointer,
    sourcePointers,
    category: 'operations',
    field: location,
    role,
    location,
    isCarriedBy: ({ routes }) =>
      SIDES.some(side => routes[side].ok && routes[side].route.content === pair[side]),
  };
}

/** Reports the media types that are added, removed or renamed. */
export function compareMediaTypeNames(
  context: MessageContext,
  bodies: Sides<Body>,
  pairs = pairBodyContents(context, bodies),
): void {
  const { messageKind, role } = context;
  const lists = mapSides(bodies, (_, side) => findSwaggerList(context, side));
  const hasAssumedType = SIDES.some(side => lists[side]?.isDeclared === false);
  const hasBodies = SIDES.every(side => bodies[side].contents.length > 0);
  for (const pair of pairs) {
    const finding = compareMediaTypes(pair, role, `${messageKind}s`);
    if (finding !== null && (!hasAssumedType || !isOnBothSides(pair))) {
      const declarations = mapSides(pair, (content, side) => (hasBodies && lists[side]) || content);
      const subject = {
        ...createSubject(context, pair, bodies),
        ...locateMember(declarations, bodies),
        field: (pair.baseline ?? getLatest(pair)).mediaType,
      };
      context.addChange(subject, finding);
    }
  }
}

/** Adds the schema sites. Clients can already send a new media type that a wildcard matched. */
export function compareContentSchemas(
  context: MessageContext,
  bodies: Sides<Body>,
  pairs = pairBodyContents(context, bodies),
): void {
  const ranges = context.role === 'incoming' ? bodies.baseline.contents : [];
  for (const namedPair of pairs) {
    const baseline = namedPair.baseline ?? findRange(ranges, getLatest(namedPair));
    const pair = { baseline, candidate: namedPair.candidate };
    if (isOnBothSides(pair)) {
      const subject = createSubject(context, pair, bodies);
      compareSchemas(context, pair, subject);
      compareEncodings(context, pair).forEach(finding => context.addChange(subject, finding));
    }
  }
}

/** Compares the media types of a request body or a response, and adds their schema sites. */
export function compareContents(context: MessageContext, bodies: Sides<Body>): void {
  // Swagger 2.0 cannot give a media type to a body without a schema.
  const isUndescribed = SIDES.every(side =>
    bodies[side].contents.every(({ schemaPointer }) => schemaPointer === null),
  );
  if (!isUndescribed || SIDES.every(side => context.descriptions[side].version !== '2.0')) {
    const pairs = pairBodyContents(context, bodies);
    compareMediaTypeNames(context, bodies, pairs);
    compareContentSchemas(context, bodies, pairs);
  }
}
