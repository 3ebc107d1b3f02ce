import { appendToken } from '../../pointer/formatPointer';
import { mapSides, SIDES, type Sides } from '../../schema/comparison/sides';
import type { SchemaSide } from '../../schema/types';
import { matchesRange } from '../mediaTypes';
import { findMemberPointer, SCHEMA_KEYWORDS } from '../reading/readContents';
import type { Content, Located } from '../types';
import { locateMember, type MessageContext, type Subject } from './changes';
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
      context.addChange(subject, compareSchemaPresence(context, schemaPointers, keyword));
    }
  }
}

/** A client can keep sending a removed media type while a wildcard of the candidate matches it. */
function findAcceptingRange(pair: Sides<Content | null>, ranges: Content[]): Content | null {
  const { mediaType } = getLatest(pair);
  return pair.candidate ?? ranges.find(range => matchesRange(range.mediaType, mediaType)) ?? null;
}

/** Compares the media types of a request body or a response, and adds their schema sites. */
export function compareContents(context: MessageContext, bodies: Sides<Body>): void {
  const { messageKind, role, statuses } = context;
  const contents = mapSides(bodies, body => body.contents);
  const lists = mapSides(bodies, (_, side) => findSwaggerList(context, side));
  // Swagger 2.0 cannot give a media type to a body without a schema.
  const isUndescribed = SIDES.every(side =>
    contents[side].every(({ schemaPointer }) => schemaPointer === null),
  );
  if (isUndescribed && SIDES.some(side => lists[side] !== null)) {
    return;
  }
  const hasAssumedType = SIDES.some(side => lists[side]?.isDeclared === false);
  const location = statuses === null ? 'request body' : `${statuses.candidate} response`;
  for (const namedPair of pairContents(contents)) {
    const ranges = role === 'incoming' ? contents.candidate : [];
    const pair = { baseline: namedPair.baseline, candidate: findAcceptingRange(namedPair, ranges) };
    const { pointer, sourcePointers } = locateMember(pair, bodies);
    const subject: Subject = {
      pointer,
      sourcePointers,
      category: 'operations',
      field: (pair.baseline ?? getLatest(pair)).mediaType,
      role,
      location,
      isCarriedBy: ({ routes }) =>
        SIDES.some(side => routes[side].ok && routes[side].route.content === pair[side]),
    };
    const finding = compareMediaTypes(pair, role, `${messageKind}s`);
    if (finding !== null && (!hasAssumedType || !isOnBothSides(pair))) {
      const hasBodies = SIDES.every(side => contents[side].length > 0);
      const declarations = mapSides(pair, (content, side) => (hasBodies && lists[side]) || content);
      context.addChange({ ...subject, ...locateMember(declarations, bodies) }, finding);
    }
    if (isOnBothSides(pair)) {
      const bodySubject = { ...subject, field: location };
      compareSchemas(context, pair, bodySubject);
      compareEncodings(context, pair).forEach(finding => context.addChange(bodySubject, finding));
    }
  }
}
