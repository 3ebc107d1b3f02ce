import type { UnknownAction } from '@reduxjs/toolkit';
import {
  goBack,
  navigationSlice,
  pushDetail,
  setUnsavedDrafts,
  showDetail,
  showProject,
  showSchema,
} from '../../src/store/navigation/navigationSlice';

const EVIDENCE = { kind: 'evidence', payloadId: 'payload-1' } as const;
const EDITOR = { kind: 'payloadEditor', payloadId: 'payload-1' } as const;
const MARK_UNSAVED = setUnsavedDrafts({ pageKey: 'detail-1', draftKeys: ['payload:payload-1'] });

function getLocationAfter(...actions: UnknownAction[]) {
  const { location } = [
    showProject({ projectId: 'project-1', section: 'replay' }),
    ...actions,
  ].reduce(navigationSlice.reducer, navigationSlice.getInitialState());
  return { ...location, details: location.details.map(entry => entry.detail) };
}

test('going back from a linked schema returns to the detail with the link', () => {
  const location = getLocationAfter(
    showDetail(EVIDENCE),
    showSchema({ side: 'candidate', pointer: '/type' }),
    goBack(),
  );

  expect(location).toMatchObject({ section: 'replay', details: [EVIDENCE] });
});

test('pushing the same detail twice opens it once', () => {
  const location = getLocationAfter(showDetail(EVIDENCE), pushDetail(EDITOR), pushDetail(EDITOR));

  expect(location.details).toEqual([EVIDENCE, EDITOR]);
});

test('opening another project waits for a page with unsaved text', () => {
  const location = getLocationAfter(
    showDetail(EDITOR),
    MARK_UNSAVED,
    showProject({ projectId: 'project-2' }),
  );

  expect(location).toMatchObject({ projectId: 'project-1', details: [EDITOR] });
});

test('a waiting navigation continues once the text is saved', () => {
  const location = getLocationAfter(
    showDetail(EDITOR),
    MARK_UNSAVED,
    goBack(),
    setUnsavedDrafts({ pageKey: 'detail-1', draftKeys: [] }),
  );

  expect(location.details).toEqual([]);
});
