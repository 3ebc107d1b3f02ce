import type { PayloadAddress, RouteSummary } from '../api/types';
import type { JsonValue } from '../json/types';
import type { Sides } from '../schema/comparison/sides';
import type { Validator } from '../schema/evaluation/createValidator';
import type { ErrorFinder } from '../schema/evaluation/runPasses';
import type { ErrorList } from '../schema/evaluation/types';

/** The two schemas that apply to one payload. */
export type SchemaSelection = {
  /** Null for a side that fails closed, or that has no schema for the payload. */
  validators: Sides<Validator | null>;
  findBaselineErrors(instance: JsonValue): ErrorList;
  findCandidateErrors: ErrorFinder;
  /** Absent for plain schemas, and null for a payload that neither description can route. */
  route?: RouteSummary | null;
};

export type SchemaSelector = (address: PayloadAddress) => SchemaSelection;

/** True when the baseline routes the payload, and the candidate can be read and does not. */
export function isRouteRemoved(route: SchemaSelection['route']): boolean {
  return route?.missingSide === 'candidate' && !route.failsClosed;
}
