import type { PayloadAddress, RouteSummary } from '../api/types';
import { getOrInsert } from '../collections';
import type { Replayer } from '../replay/createReplayer';
import { mapSides, SIDES, type Sides } from '../schema/comparison/sides';
import type { SchemaDocument } from '../schema/document/createSchemaDocument';
import { hasRootAssertion } from '../schema/query/hasRootAssertion';
import type { SchemaSide } from '../schema/types';
import { findDocuments } from './fieldLayout';

/** `unusable` fails closed or does not parse, and `missing` cannot route the payloads. */
export type SchemaState = 'usable' | 'empty' | 'unusable' | 'missing';

/** The payloads that share their fields: those of one request or response, or a whole plain corpus. */
export type Body = {
  key: string;
  /** Null for a plain schema, and for the payloads that match no operation. */
  route: RouteSummary | null;
  /** A side is usable if it is for any of `addresses`. */
  schemaStates: Sides<SchemaState>;
  /** One for each distinct pair of schemas. The media types of a body can differ in theirs. */
  addresses: PayloadAddress[];
  payloadIndexes: number[];
};

function getSchemaState(
  replayer: Replayer,
  route: RouteSummary | null,
  document: SchemaDocument | null,
  side: SchemaSide,
): SchemaState {
  if (document !== null) {
    return hasRootAssertion(document) ? 'usable' : 'empty';
  }
  const failsClosed = route ? route.missingSide !== side : replayer.unsupported[side].length > 0;
  return failsClosed ? 'unusable' : 'missing';
}

/** Lists the bodies of the payloads at `addresses`, in the order of their first payloads. */
export function groupPayloadsByBody(replayer: Replayer, addresses: PayloadAddress[]): Body[] {
  const bodies = new Map<string, Body>();
  const documentsByBody = new Map<Body, Sides<SchemaDocument | null>[]>();
  addresses.forEach((address, payloadIndex) => {
    const route = replayer.getRoute(address);
    const documents = findDocuments(replayer, address);
    const key = route === null ? '' : [route.label, route.messageKind, route.status].join(' ');
    const getState = (side: SchemaSide): SchemaState =>
      getSchemaState(replayer, route, documents[side], side);
    const body = getOrInsert(bodies, key, () => ({
      key,
      route,
      schemaStates: mapSides(documents, (_document, side) => getState(side)),
      addresses: [],
      payloadIndexes: [],
    }));
    const knownDocuments = getOrInsert(documentsByBody, body, () => []);
    const hasSameRoots = (other: Sides<SchemaDocument | null>): boolean =>
      SIDES.every(side => other[side]?.root === documents[side]?.root);
    if (!knownDocuments.some(hasSameRoots)) {
      knownDocuments.push(documents);
      body.addresses.push(address);
      body.schemaStates = mapSides(body.schemaStates, (state, side) =>
        getState(side) === 'usable' ? 'usable' : state,
      );
    }
    body.payloadIndexes.push(payloadIndex);
  });
  return Array.from(bodies.values());
}
