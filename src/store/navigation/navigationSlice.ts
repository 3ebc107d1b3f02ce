import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SchemaSide } from '../../engine/schema/types';
import {
  getLinkedLocation,
  getPageKeys,
  getPreviousLocation,
  getProjectListLocation,
  INITIAL_LOCATION,
} from './locations';
import type { Detail, DetailEntry, Location, NavigationState, Section } from './types';

const initialState: NavigationState = {
  location: INITIAL_LOCATION,
  unsavedPageKeys: [],
  pendingLocation: null,
  schemaSide: 'baseline',
  schemaReveal: null,
  nextDetailId: 1,
};

/** The topmost page with unsaved text that moving to `destination` would close. */
function findBlockingPageKey(state: NavigationState, destination: Location): string | undefined {
  const isSameProject = destination.projectId === state.location.projectId;
  const remainingKeys = isSameProject ? getPageKeys(destination) : [];
  return getPageKeys(state.location)
    .reverse()
    .find(key => state.unsavedPageKeys.includes(key) && !remainingKeys.includes(key));
}

function moveTo(state: NavigationState, destination: Location): void {
  if (findBlockingPageKey(state, destination) !== undefined) {
    state.pendingLocation = destination;
    return;
  }
  state.location = destination;
  state.pendingLocation = null;
  if (destination.section !== 'schemas') {
    state.schemaReveal = null;
  }
}

function createEntry(state: NavigationState, detail: Detail): DetailEntry {
  return { key: `detail-${state.nextDetailId++}`, detail };
}

/** The store holds the location; the native stack and the split view both render it. */
export const navigationSlice = createSlice({
  name: 'navigation',
  initialState,
  reducers: {
    showProjectList(state) {
      moveTo(state, getProjectListLocation(state.location));
    },
    showSettings(state) {
      moveTo(state, { ...getProjectListLocation(state.location), screen: 'settings' });
    },
    showLicences(state) {
      moveTo(state, { ...getProjectListLocation(state.location), screen: 'licences' });
    },
    showProject(state, { payload }: PayloadAction<{ projectId: string; section?: Section }>) {
      const { projectId, section = 'corpus' } = payload;
      state.schemaReveal = null;
      moveTo(state, { ...INITIAL_LOCATION, screen: 'workspace', projectId, section });
    },
    /** For tabs and the sidebar: Back then leaves the project. */
    showSection(state, { payload: section }: PayloadAction<Section>) {
      moveTo(state, { ...state.location, section, details: [], returnLocation: null });
    },
    /** For links: Back then returns to the page with the link. */
    showLinkedSection(state, { payload: section }: PayloadAction<Section>) {
      moveTo(state, getLinkedLocation(state.location, section));
    },
    showSchema(state, { payload }: PayloadAction<{ side: SchemaSide; pointer?: string }>) {
      state.schemaSide = payload.side;
      state.schemaReveal = payload.pointer === undefined ? null : { pointer: payload.pointer };
      moveTo(state, getLinkedLocation(state.location, 'schemas'));
    },
    setSchemaSide(state, { payload: side }: PayloadAction<SchemaSide>) {
      state.schemaSide = side;
      state.schemaReveal = null;
    },
    /** From a section: replaces every open detail. Showing the open detail again changes nothing. */
    showDetail(state, { payload: detail }: PayloadAction<Detail>) {
      const [firstEntry] = state.location.details;
      const isOpen = firstEntry !== undefined && areDetailsEqual(firstEntry.detail, detail);
      moveTo(state, {
        ...state.location,
        details: [isOpen ? firstEntry : createEntry(state, detail)],
      });
    },
    /** From a detail: opens another above it. */
    pushDetail(state, { payload: detail }: PayloadAction<Detail>) {
      const { details } = state.location;
      if (!details.slice(-1).some(entry => areDetailsEqual(entry.detail, detail))) {
        moveTo(state, { ...state.location, details: [...details, createEntry(state, detail)] });
      }
    },
    /** Changes the top detail's props without a transition, and without asking about its text. */
    replaceDetail(state, { payload: detail }: PayloadAction<Detail>) {
      const { details } = state.location;
      if (details.length > 0) {
        details[details.length - 1].detail = detail;
      }
    },
    closeDetails(state) {
      moveTo(state, { ...state.location, details: [] });
    },
    goBack(state) {
      moveTo(state, getPreviousLocation(state.location));
    },
    markPageUnsaved(state, { payload: pageKey }: PayloadAction<string>) {
      if (!state.unsavedPageKeys.includes(pageKey)) {
        state.unsavedPageKeys.push(pageKey);
      }
    },
    /** The page's text was saved or discarded, so a navigation that waited for it continues. */
    releasePage(state, { payload: pageKey }: PayloadAction<string>) {
      if (!state.unsavedPageKeys.includes(pageKey)) {
        return;
      }
      state.unsavedPageKeys = state.unsavedPageKeys.filter(key => key !== pageKey);
      if (state.pendingLocation) {
        moveTo(state, state.pendingLocation);
      }
    },
    cancelPendingNavigation(state) {
      state.pendingLocation = null;
    },
    /** After a crash: closes every page without asking. Drafts are not touched. */
    resetNavigation: () => initialState,
  },
  selectors: {
    selectLocation: state => state.location,
    selectSection: state => state.location.section,
    selectDetailEntries: state => state.location.details,
    /** The detail that a list marks as selected. */
    selectFirstDetail: (state): Detail | undefined => state.location.details[0]?.detail,
    selectSchemaSide: state => state.schemaSide,
    selectSchemaReveal: state => state.schemaReveal,
    selectHasUnsavedPage: state => state.unsavedPageKeys.length > 0,
    selectIsPageUnsaved: (state, pageKey: string) => state.unsavedPageKeys.includes(pageKey),
    selectBlockingPageKey: state =>
      state.pendingLocation ? findBlockingPageKey(state, state.pendingLocation) : undefined,
  },
});

function areDetailsEqual(first: Detail, second: Detail): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

export const {
  cancelPendingNavigation,
  closeDetails,
  goBack,
  markPageUnsaved,
  pushDetail,
  releasePage,
  replaceDetail,
  resetNavigation,
  setSchemaSide,
  showDetail,
  showLicences,
  showLinkedSection,
  showProject,
  showProjectList,
  showSchema,
  showSection,
  showSettings,
} = navigationSlice.actions;

export const {
  selectBlockingPageKey,
  selectDetailEntries,
  selectFirstDetail,
  selectHasUnsavedPage,
  selectIsPageUnsaved,
  selectLocation,
  selectSchemaReveal,
  selectSchemaSide,
  selectSection,
} = navigationSlice.selectors;
