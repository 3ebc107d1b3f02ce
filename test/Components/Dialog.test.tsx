import { act, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform, Text } from 'react-native';
import { Dialog } from '../../src/Components/dialogs/Dialog';
import { DialogProvider } from '../../src/Components/dialogs/DialogProvider';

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
  const backHandlers = new Set<() => unknown>();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    backHandlers.add(handler);
    return { remove: () => backHandlers.delete(handler) };
  });
  const closedTitles: string[] = [];
  render(
    <DialogProvider>
      <Dialog title="Lower" onClose={() => closedTitles.push('Lower')} />
      <Dialog title="Upper" onClose={() => closedTitles.push('Upper')} />
    </DialogProvider>,
  );

  act(() => backHandlers.forEach(handleBack => handleBack()));

  expect(closedTitles).toEqual(['Upper']);
});
