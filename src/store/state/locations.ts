import type { Location, Section } from './navigationTypes';

export const INITIAL_LOCATION: Location = {
  screen: 'projects',
  comparisonSteps: [],
  projectId: null,
  section: 'corpus',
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

export function getLinkedLocation(location: Location, section: Section): Location {
  const returnLocation = { section: location.section, details: location.details };
  return {
    ...location,
    section,
    details: [],
    returnLocation: section === location.section ? location.returnLocation : returnLocation,
  };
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
