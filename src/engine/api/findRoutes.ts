import type { Sides } from '../schema/comparison/sides';
import type { LoadedDescription } from './loadDescription';
import type { Operation, PayloadAddress, RouteResult, Server } from './types';

/** A description without servers has one with an empty pointer, which says nothing of the API. */
function isDeclaredRoot({ pointer, basePath }: Server): boolean {
  return pointer !== '' && basePath === '';
}

/** A miss has an operation too, when only its status or its body is not described. */
export function getRoutedOperation(result: RouteResult): Operation | null {
  return result.ok ? result.route.operation : result.operation;
}

/**
 * Routes a payload on both sides. The candidate may not use a fallback for a part of the call that
 * the baseline declares exactly, since that would hide a removed media type or a new base path.
 */
function computeRoutes(
  descriptions: Sides<LoadedDescription>,
  address: PayloadAddress,
): Sides<RouteResult> {
  const baseline = descriptions.baseline.findRoute(address);
  const route = baseline.ok ? baseline.route : null;
  const candidate = descriptions.candidate.findRoute(address, {
    requiresBasePath: route?.operation?.servers.every(isDeclaredRoot),
    requiresMediaType: route?.content?.mediaType === (address.exchange?.mediaType ?? ''),
  });
  return { baseline, candidate };
}

type LatestRoutes = {
  candidate: LoadedDescription;
  address: PayloadAddress;
  routes: Sides<RouteResult>;
};

/** By baseline. A replay routes each payload three times, and the records of a file can share an address. */
const latestRoutes = new WeakMap<LoadedDescription, LatestRoutes>();

/** Consecutive calls with one `address` object return the same result. */
export function findRoutes(
  descriptions: Sides<LoadedDescription>,
  address: PayloadAddress,
): Sides<RouteResult> {
  const { baseline, candidate } = descriptions;
  const latest = latestRoutes.get(baseline);
  if (latest?.address === address && latest.candidate === candidate) {
    return latest.routes;
  }
  const routes = computeRoutes(descriptions, address);
  latestRoutes.set(baseline, { candidate, address, routes });
  return routes;
}
