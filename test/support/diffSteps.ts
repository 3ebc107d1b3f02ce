import { screen } from '@testing-library/react-native';
import { saveSchema } from '../../src/store/schemas/saveSchema';
import { updateSchemaOptions } from '../../src/store/schemas/updateSchemaOptions';
import { pressControl, renderApp, renderWorkspace, waitUntilSettled } from './renderApp';

const CHANGE_ROW_NAME = /\. (Breaking|Review|Safe)\. /;

export function renderDiff(options) {
  return renderWorkspace({ section: 'diff', ...options });
}

/** The replayed sample API, in the Diff section. */
export async function renderSampleApiDiff() {
  const app = await renderApp();
  await pressControl(/^Try a sample API/);
  await pressControl('Diff', 'tab');
  await screen.findByRole('tab', { name: 'Operations' });
  return app;
}

/** The field of each rendered row, in display order. */
export function listFields() {
  return screen
    .queryAllByRole('button', { name: CHANGE_ROW_NAME })
    .map(row => /^(?:\w+: )?(.*?)\. /.exec(row.props.accessibilityLabel)[1]);
}

/** For schemas that differ by one change. */
export async function renderChange({ role, ...options }) {
  const app = await renderDiff({ isReplayed: true, ...options });
  if (role !== undefined) {
    const { store, projectId } = app;
    await waitUntilSettled(() => store.dispatch(updateSchemaOptions({ projectId, role })));
  }
  await pressControl(CHANGE_ROW_NAME);
  return app;
}

export function saveCandidate({ store, projectId }, text) {
  return waitUntilSettled(() => store.dispatch(saveSchema({ projectId, side: 'candidate', text })));
}
