import type { UnknownAction } from '@reduxjs/toolkit';
import {
  goBack,
  navigationSlice,
  pushDetail,
  setSchemaSide,
  showDetail,
  showProject,
  showProjectList,
  showSchema,
} from '../../src/store/state/navigationSlice';

const EVIDENCE = { kind: 'evidence', payloadId: 'payload-1' } as const;
const EDITOR = { kind: 'payloadEditor', payloadId: 'payload-1' } as const;

function getStateAfter(...actions: UnknownAction[]) {
  return [showProject({ projectId: 'project-1', section: 'replay' }), ...actions].reduce(
    navigationSlice.reducer,
    navigationSlice.getInitialState(),
  );
}

function getLocationAfter(...actions: UnknownAction[]) {
  const { location } = getStateAfter(...actions);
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

test('another project opens Schema Bay on the baseline', () => {
  const state = getStateAfter(setSchemaSide('candidate'), showProject({ projectId: 'project-2' }));

  expect(state.schemaSide).toBe('baseline');
});

test('reopening the same project keeps its schema side', () => {
  const state = getStateAfter(
    setSchemaSide('candidate'),
    showProjectList(),
    showProject({ projectId: 'project-1' }),
  );

  expect(state.schemaSide).toBe('candidate');
});
