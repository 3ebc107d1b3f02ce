import { getMessageRole } from '../api/createRouter';
import { findRoutes } from '../api/findRoutes';
import type { LoadedDescription } from '../api/loadDescription';
import type { Operation, PayloadAddress, Route, RouteResult, RouteSummary } from '../api/types';
import { getOrInsert } from '../collections';
import { mapSides, SIDES, type Sides } from '../schema/comparison/sides';
import type { SchemaNode } from '../schema/document/SchemaNode';
import type { Validator } from '../schema/evaluation/createValidator';
import type { UnsupportedKeyword } from '../schema/types';
import { createMissError } from './createMissError';
import { listFailClosedErrors } from './listFailClosedErrors';
import type { SchemaSelection, SchemaSelector } from './SchemaSelection';

/** `route` is null when the side cannot route the payload, which a fault can cause too. */
type RoutedSide = {
  route: Route | null;
  failsClosed: boolean;
  validator: Validator | null;
  findErrors: Validator['findErrors'];
};

/** Shares the compiled subschemas of `validator`, and has `entry` as its root. */
function createEntryValidator(validator: Validator, entry: SchemaNode): Validator {
  const { compiler } = validator;
  return {
    ...validator,
    compiler: { ...compiler, document: { ...compiler.document, root: entry } },
    checkInstance: (instance, node = entry) => validator.checkInstance(instance, node),
    findErrors: (instance, node = entry, stopsAtLimit = false) =>
      validator.findErrors(instance, node, stopsAtLimit),
  };
}

function listRouteFaults(
  loaded: LoadedDescription,
  operation: Operation | null,
  route: Route | null,
): UnsupportedKeyword[] {
  if (operation !== null) {
    return loaded.listFaults(operation);
  }
  return route?.schemaPointer
    ? loaded.listSchemaFaults(route.messageKind, route.schemaPointer)
    : [];
}

function createRoutedSide(
  loaded: LoadedDescription,
  result: RouteResult,
  address: PayloadAddress,
): RoutedSide {
  const route = result.ok ? result.route : null;
  const { operation } = result.ok ? result.route : result;
  const faults = listRouteFaults(loaded, operation, route);
  const side = { route, failsClosed: faults.length > 0, validator: null };
  if (side.failsClosed) {
    return { ...side, findErrors: () => listFailClosedErrors(faults) };
  }
  if (!result.ok) {
    const errors = [createMissError(result, address)];
    return { ...side, findErrors: () => ({ errors, omittedCount: 0 }) };
  }
  const { messageKind, schemaPointer } = result.route;
  const { document, validator: sharedValidator, findEntry } = loaded.getSchemas(messageKind);
  // The document's root asserts nothing, like a media type without a schema.
  const entry = (schemaPointer === null ? null : findEntry(schemaPointer)) ?? document.root;
  const validator = createEntryValidator(sharedValidator, entry);
  return { ...side, validator, findErrors: validator.findErrors };
}

function summarizeRoute(sides: Sides<RoutedSide>): RouteSummary | null {
  const route = sides.baseline.route ?? sides.candidate.route;
  if (route === null) {
    return null;
  }
  const { label, messageKind, status, operation } = route;
  return {
    label,
    messageKind,
    status,
    operation: operation?.name ?? null,
    role: getMessageRole(operation, messageKind),
    missingSide: SIDES.find(side => sides[side].route === null && !sides[side].failsClosed) ?? null,
    failsClosed: SIDES.some(side => sides[side].failsClosed),
  };
}

function selectSchemas(
  descriptions: Sides<LoadedDescription>,
  results: Sides<RouteResult>,
  address: PayloadAddress,
): SchemaSelection {
  const sides = mapSides(descriptions, (loaded, side) =>
    createRoutedSide(loaded, results[side], address),
  );
  return {
    validators: mapSides(sides, side => side.validator),
    findBaselineErrors: sides.baseline.findErrors,
    findCandidateErrors: (instance, _, stopsAtLimit) =>
      sides.candidate.findErrors(instance, undefined, stopsAtLimit),
    route: summarizeRoute(sides),
  };
}

/** Encodes all that a selection depends on. */
function encodeBody({ operation, label, messageKind, status, schemaPointer }: Route): string {
  return `${operation?.name.key} ${label} ${messageKind} ${status} ${schemaPointer}`;
}

export function createApiSelector(descriptions: Sides<LoadedDescription>): SchemaSelector {
  const selectionsByBodies = new Map<string, SchemaSelection>();
  return address => {
    const results = findRoutes(descriptions, address);
    const { baseline, candidate } = results;
    const createSelection = (): SchemaSelection => selectSchemas(descriptions, results, address);
    // The error of a miss quotes the address, so only a pair of routes is shared.
    return baseline.ok && candidate.ok
      ? getOrInsert(
          selectionsByBodies,
          `${encodeBody(baseline.route)}\n${encodeBody(candidate.route)}`,
          createSelection,
        )
      : createSelection();
  };
}
