import type { Location, Section } from './navigationTypes';

export const INITIAL_LOCATION: Location = {
  screen: 'projects',
  comparisonSteps: [],
  projectId: null,
  section: 'corpus',
  corpusTab: 'payloads',
  details: [],
  returnLocation: null,
};

export function getProjectListLocation(location: Location): Location {
  return {
    ...location,
    screen: 'projects',
    comparisonSteps: [],
    details: [],
    returnLocation: null,
  };
}

/** Closes the details, and makes Back return to them. */
export function getReturnableLocation(location: Location): Location {
  const { section, corpusTab, details } = location;
  return { ...location, details: [], returnLocation: { section, corpusTab, details } };
}

export function getLinkedLocation(location: Location, section: Section): Location {
  return section === location.section
    ? { ...location, details: [] }
    : { ...getReturnableLocation(location), section };
}

export function getPreviousLocation(location: Location): Location {
  if (location.screen === 'licences') {
    return { ...location, screen: 'settings' };
  }
  if (location.comparisonSteps.length > 0) {
    return { ...location, comparisonSteps: location.comparisonSteps.slice(0, -1) };
  }
  if (location.details.length > 0) {
    return { ...location, details: location.details.slice(0, -1) };
  }
  if (location.returnLocation) {
    return { ...location, ...location.returnLocation, returnLocation: null };
  }
  return getProjectListLocation(location);
}
