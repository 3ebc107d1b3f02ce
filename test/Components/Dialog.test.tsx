import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Keyboard, Text } from 'react-native';
import { ActionMenu } from '../../src/Components/dialogs/ActionMenu';
import { ConfirmDialog } from '../../src/Components/dialogs/ConfirmDialog';
import { Dialog } from '../../src/Components/dialogs/Dialog';
import { DialogProvider } from '../../src/Components/dialogs/DialogProvider';
import { useInitialKeyboardOverlap } from '../../src/Components/hooks/useInitialKeyboardOverlap';
import { useIsKeyboardVisible } from '../../src/Components/hooks/useIsKeyboardVisible';
import { mockAndroidBackButton } from '../support/mockAndroidBackButton';

afterEach(() => jest.restoreAllMocks());

test('an open dialog hides the page from screen readers', () => {
  render(
    <DialogProvider>
      <Text>Page</Text>
      <Dialog title="Question" onClose={() => {}} />
    </DialogProvider>,
  );

  expect(screen.queryByText('Page')).toBeNull();
  expect(screen.getByRole('heading', { name: 'Question' })).toBeOnTheScreen();
});

test("Android's back button closes only the top dialog", () => {
  const pressBackButton = mockAndroidBackButton();
  const closedTitles: string[] = [];
  render(
    <DialogProvider>
      <Dialog title="Lower" onClose={() => closedTitles.push('Lower')} />
      <Dialog title="Upper" onClose={() => closedTitles.push('Upper')} />
    </DialogProvider>,
  );

  act(() => void pressBackButton());

  expect(closedTitles).toEqual(['Upper']);
});

function pressTwiceInOneFrame(firstName: string, secondName = firstName) {
  const buttons = [firstName, secondName].map(name => screen.getByRole('button', { name }));
  act(() => buttons.forEach(button => fireEvent.press(button)));
}

test('two taps in one frame confirm once', () => {
  const events: string[] = [];
  render(
    <DialogProvider>
      <ConfirmDialog
        title="Delete?"
        message="This cannot be undone."
        confirmLabel="Delete"
        onConfirm={() => events.push('confirm')}
        onClose={() => events.push('close')}
      />
    </DialogProvider>,
  );

  pressTwiceInOneFrame('Delete');

  expect(events).toEqual(['close', 'confirm']);
});

test('taps on two menu items in one frame run only the first', () => {
  const chosenLabels: string[] = [];
  const items = ['Swap', 'Copy'].map(label => ({
    label,
    icon: 'check',
    onPress: () => chosenLabels.push(label),
  }));
  render(
    <DialogProvider>
      <ActionMenu title="Schema" items={items} onClose={() => {}} />
    </DialogProvider>,
  );

  pressTwiceInOneFrame('Swap', 'Copy');

  expect(chosenLabels).toEqual(['Swap']);
});

describe('a keyboard that is already open', () => {
  const emitKeyboardEvent = (eventName: string) =>
    act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY: 500 } }));

  beforeEach(() => {
    // The Keyboard module records events from its first use.
    Keyboard.isVisible();
    emitKeyboardEvent('keyboardDidShow');
  });
  afterEach(() => emitKeyboardEvent('keyboardDidHide'));

  test('is avoided by a dialog', () => {
    Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } });

    expect(renderHook(useInitialKeyboardOverlap).result.current).toBe(344);
  });

  test('is reported as hidden to a component that mounted while it was closing', () => {
    emitKeyboardEvent('keyboardWillHide');
    const { result } = renderHook(useIsKeyboardVisible);

    emitKeyboardEvent('keyboardDidHide');

    expect(result.current).toBe(false);
  });
});
