import type { OperationName, RouteSummary } from '../../engine/api/types';

/** What an OperationRow shows. A payload that is assigned to a component has no operation. */
export function getRouteName(route: RouteSummary): Pick<OperationName, 'kind' | 'method' | 'path'> {
  return route.operation ?? { kind: 'path', method: 'SCHEMA', path: route.label };
}
