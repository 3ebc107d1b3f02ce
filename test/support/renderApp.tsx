import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';
import { Provider } from 'react-redux';
import { createApp } from '../../src/App';
import type { AppStore } from '../../src/store/createAppStore';
import { runReplay } from '../../src/store/replay/runReplay';
import { showProject } from '../../src/store/state/navigationSlice';
import type { Section } from '../../src/store/state/navigationTypes';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { FakeEditorHost } from '../fakes/FakeEditorHost';
import { startStoreWithProject, waitUntilIdle, type ProjectSeed } from './startStore';

type WindowSize = { width: number; height: number; fontScale?: number };

export const PHONE = { width: 390, height: 844 };
export const TABLET_PORTRAIT = { width: 834, height: 1194 };
export const TABLET_LANDSCAPE = { width: 1194, height: 834 };

function setWindowSize({ width, height, fontScale = 1 }: WindowSize) {
  const size = { width, height, fontScale, scale: 2 };
  Dimensions.set({ window: size, screen: size });
}

/** Runs `action`, then everything that it started and that needs no timer, and renders. */
export function waitUntilSettled(action: () => unknown = () => {}) {
  return act(async () => {
    action();
    await new Promise(resolve => setImmediate(resolve));
  });
}

export function resizeWindow(size: WindowSize) {
  return waitUntilSettled(() => setWindowSize(size));
}

/** Waits for the visible control with this name, and presses it. A dialog hides the page below. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await waitUntilSettled(() => fireEvent.press(control));
}

/** Waits for the field or the editor with this label, and replaces its text. */
export async function typeText(label: string | RegExp, text: string) {
  const field = await waitFor(() => {
    const [input] = screen.getAllByLabelText(label).filter(({ type }) => type === 'TextInput');
    expect(input).toBeDefined();
    return input;
  });
  await waitUntilSettled(() => fireEvent.changeText(field, text));
}

export async function findToast() {
  return within(await screen.findByRole('alert'));
}

/** Renders the real app on its first screen, with fake services and reduced motion. */
export async function renderApp(options: { size?: WindowSize; services?: FakeServices } = {}) {
  const services = options.services ?? (await createFakeServices());
  setWindowSize(options.size ?? PHONE);
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);

  const App = createApp({ ...services, EditorHost: FakeEditorHost });
  render(<App />);
  await waitUntilSettled();
  const store: AppStore = screen.UNSAFE_getByType(Provider).props.store;
  return { store, services };
}

type WorkspaceOptions = ProjectSeed & {
  section?: Section;
  size?: WindowSize;
  isReplayed?: boolean;
};

/** Stores a project, starts the app and opens the project at `section`. */
export async function renderWorkspace(options: WorkspaceOptions = {}) {
  const { store: seedStore, services, projectId } = await startStoreWithProject(options);
  if (options.isReplayed) {
    await seedStore.dispatch(runReplay({ projectId })).unwrap();
  }
  await waitUntilIdle(seedStore);

  const { store } = await renderApp({ services, size: options.size });
  await waitUntilSettled(() =>
    store.dispatch(showProject({ projectId, section: options.section })),
  );
  await waitUntilSettled();
  return { store, services, projectId };
}
