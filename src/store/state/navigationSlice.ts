import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SchemaSide } from '../../engine/schema/types';
import { getPayloadDraftKey } from '../../models/editorDraft';
import { setDraftText } from './draftsSlice';
import {
  getLinkedLocation,
  getPreviousLocation,
  getProjectListLocation,
  getReturnableLocation,
  INITIAL_LOCATION,
} from './locations';
import type {
  ComparisonStep,
  CorpusTab,
  Detail,
  DetailEntry,
  Location,
  NavigationState,
  SchemaView,
  Section,
} from './navigationTypes';

/** `pointer` is shown in the text, unless `view` says otherwise. */
type SchemaLink = { side: SchemaSide; pointer?: string; view?: SchemaView };

type ProjectLink = { projectId: string; section?: Section; detail?: Detail };

const initialState: NavigationState = {
  location: INITIAL_LOCATION,
  defaultEntry: null,
  schemaSide: 'baseline',
  schemaReveal: null,
  nextDetailId: 1,
};

function moveTo(state: NavigationState, destination: Location): void {
  const { projectId, section } = state.location;
  if (destination.projectId !== projectId || destination.section !== section) {
    state.defaultEntry = null;
  }
  state.location = destination;
  if (destination.section !== 'schemas') {
    state.schemaReveal = null;
  }
}

function areDetailsEqual(first: Detail, second: Detail): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

function createEntry(state: NavigationState, detail: Detail): DetailEntry {
  return { key: `detail-${state.nextDetailId++}`, detail };
}

function listPaneEntries(details: DetailEntry[], defaultEntry: DetailEntry | null): DetailEntry[] {
  return details.length === 0 && defaultEntry !== null ? [defaultEntry] : details;
}

/** Once the user works in the default detail, it stays like one that the user opened. */
function openDefaultEntry({ location, defaultEntry }: NavigationState): void {
  location.details = listPaneEntries(location.details, defaultEntry && { ...defaultEntry });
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
    startComparison(state) {
      moveTo(state, { ...getProjectListLocation(state.location), screen: 'comparison' });
    },
    /** Opens `step` above the open ones. Null returns to Compare two versions itself. */
    showComparisonStep(state, { payload: step }: PayloadAction<ComparisonStep | null>) {
      const otherSteps = state.location.comparisonSteps.filter(openStep => openStep !== step);
      const comparisonSteps = step === null ? [] : [...otherSteps, step];
      moveTo(state, { ...state.location, comparisonSteps });
    },
    showProject(state, { payload }: PayloadAction<ProjectLink>) {
      const { projectId, section = 'corpus', detail } = payload;
      if (projectId !== state.location.projectId) {
        state.schemaSide = initialState.schemaSide;
      }
      state.schemaReveal = null;
      const details = detail === undefined ? [] : [createEntry(state, detail)];
      moveTo(state, { ...INITIAL_LOCATION, screen: 'workspace', projectId, section, details });
    },
    /** For tabs and the sidebar: Back then leaves the project. */
    showSection(state, { payload: section }: PayloadAction<Section>) {
      moveTo(state, { ...state.location, section, details: [], returnLocation: null });
    },
    /** For links: Back then returns to the page with the link. */
    showLinkedSection(state, { payload: section }: PayloadAction<Section>) {
      moveTo(state, getLinkedLocation(state.location, section));
    },
    showCorpusTab(state, { payload: corpusTab }: PayloadAction<CorpusTab>) {
      if (corpusTab !== state.location.corpusTab) {
        moveTo(state, { ...state.location, corpusTab, details: [] });
      }
    },
    /** Back returns to the page with the link, also when that page is in Corpus. */
    showLinkedPayloadList(state) {
      const location = getReturnableLocation(state.location);
      moveTo(state, { ...location, section: 'corpus', corpusTab: 'payloads' });
    },
    showSchema(state, { payload }: PayloadAction<SchemaLink>) {
      const { side, pointer, view = 'text' } = payload;
      state.schemaSide = side;
      state.schemaReveal = pointer === undefined ? null : { pointer, view };
      moveTo(state, getLinkedLocation(state.location, 'schemas'));
    },
    /** Shows the pointer of the last link, if there is one, in another view. */
    redirectSchemaReveal({ schemaReveal }, { payload: view }: PayloadAction<SchemaView>) {
      if (schemaReveal !== null) {
        schemaReveal.view = view;
      }
    },
    clearSchemaReveal(state) {
      state.schemaReveal = null;
    },
    setSchemaSide(state, { payload: side }: PayloadAction<SchemaSide>) {
      state.schemaSide = side;
      state.schemaReveal = null;
    },
    /** From a section: replaces every open detail. Showing the open detail again changes nothing. */
    showDetail(state, { payload: detail }: PayloadAction<Detail>) {
      const [firstEntry] = listPaneEntries(state.location.details, state.defaultEntry);
      const isOpen = firstEntry !== undefined && areDetailsEqual(firstEntry.detail, detail);
      moveTo(state, {
        ...state.location,
        details: [isOpen ? { ...firstEntry } : createEntry(state, detail)],
      });
    },
    /** From a detail: opens another above it. */
    pushDetail(state, { payload: detail }: PayloadAction<Detail>) {
      openDefaultEntry(state);
      const { details } = state.location;
      if (!details.slice(-1).some(entry => areDetailsEqual(entry.detail, detail))) {
        moveTo(state, { ...state.location, details: [...details, createEntry(state, detail)] });
      }
    },
    /** Changes the top detail's props without a transition. */
    replaceDetail(state, { payload: detail }: PayloadAction<Detail>) {
      openDefaultEntry(state);
      const { details } = state.location;
      if (details.length > 0) {
        details[details.length - 1].detail = detail;
      }
    },
    setDefaultDetail(state, { payload: detail }: PayloadAction<Detail | null>) {
      if (detail === null) {
        state.defaultEntry = null;
      } else if (!state.defaultEntry || !areDetailsEqual(state.defaultEntry.detail, detail)) {
        state.defaultEntry = createEntry(state, detail);
      }
    },
    closeDetails(state) {
      moveTo(state, { ...state.location, details: [] });
    },
    goBack(state) {
      moveTo(state, getPreviousLocation(state.location));
    },
    /** After a crash: closes every page. Drafts are not touched. */
    resetNavigation: () => initialState,
  },
  extraReducers: builder =>
    builder.addCase(setDraftText, (state, { payload: { draftKey } }) => {
      const detail = state.defaultEntry?.detail;
      if (detail?.kind === 'payloadEditor' && getPayloadDraftKey(detail.payloadId) === draftKey) {
        openDefaultEntry(state);
      }
    }),
  selectors: {
    selectLocation: state => state.location,
    selectSection: state => state.location.section,
    selectCorpusTab: state => state.location.corpusTab,
    selectDetailEntries: state => state.location.details,
    /** The open details, or else the default one. */
    selectPaneEntries: createSelector(
      [
        (state: NavigationState) => state.location.details,
        (state: NavigationState) => state.defaultEntry,
      ],
      listPaneEntries,
    ),
    /** The first of the details that the user opened. */
    selectFirstDetail: (state): Detail | undefined => state.location.details[0]?.detail,
    selectHasOpenDetail: state => state.location.details.length > 0,
    selectSchemaSide: state => state.schemaSide,
    selectSchemaReveal: state => state.schemaReveal,
  },
});

export const {
  clearSchemaReveal,
  closeDetails,
  goBack,
  pushDetail,
  redirectSchemaReveal,
  replaceDetail,
  resetNavigation,
  setDefaultDetail,
  setSchemaSide,
  showComparisonStep,
  showCorpusTab,
  showDetail,
  showLicences,
  showLinkedPayloadList,
  showLinkedSection,
  showProject,
  showProjectList,
  showSchema,
  showSection,
  showSettings,
  startComparison,
} = navigationSlice.actions;

export const {
  selectCorpusTab,
  selectDetailEntries,
  selectFirstDetail,
  selectHasOpenDetail,
  selectLocation,
  selectPaneEntries,
  selectSchemaReveal,
  selectSchemaSide,
  selectSection,
} = navigationSlice.selectors;
