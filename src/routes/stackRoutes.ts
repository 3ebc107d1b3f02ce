import type { ComparisonStep, DetailEntry, Location } from '../store/state/navigationTypes';

export type StackParams = {
  ProjectList: undefined;
  Workspace: { projectId: string };
  Detail: { projectId: string; entry: DetailEntry };
  Comparison: undefined;
  ComparisonStep: { step: ComparisonStep };
  Settings: undefined;
  Licences: undefined;
};

type StackRoute = {
  [Name in keyof StackParams]: { key: string; name: Name; params?: StackParams[Name] };
}[keyof StackParams];

const PROJECT_LIST_ROUTE: StackRoute = { key: 'projects', name: 'ProjectList' };
const COMPARISON_ROUTE: StackRoute = { key: 'comparison', name: 'Comparison' };
const SETTINGS_ROUTE: StackRoute = { key: 'settings', name: 'Settings' };
const LICENCES_ROUTE: StackRoute = { key: 'licences', name: 'Licences' };

/** The native stack for a location. Keys are stable, so a changed list animates as a push or pop. */
export function getStackRoutes(location: Location, isSplit: boolean): StackRoute[] {
  const { screen, projectId, details, comparisonSteps } = location;
  if (screen === 'comparison') {
    const stepRoutes = comparisonSteps.map((step): StackRoute => ({
      key: `comparison-${step}`,
      name: 'ComparisonStep',
      params: { step },
    }));
    return [PROJECT_LIST_ROUTE, COMPARISON_ROUTE, ...stepRoutes];
  }
  if (screen === 'settings') {
    return [PROJECT_LIST_ROUTE, SETTINGS_ROUTE];
  }
  if (screen === 'licences') {
    return [PROJECT_LIST_ROUTE, SETTINGS_ROUTE, LICENCES_ROUTE];
  }
  if (screen === 'projects' || projectId === null) {
    return [PROJECT_LIST_ROUTE];
  }
  const pushedEntries = isSplit ? [] : details;
  return [
    PROJECT_LIST_ROUTE,
    { key: `workspace-${projectId}`, name: 'Workspace', params: { projectId } },
    ...pushedEntries.map((entry): StackRoute => ({
      key: entry.key,
      name: 'Detail',
      params: { projectId, entry },
    })),
  ];
}
