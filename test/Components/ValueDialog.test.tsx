import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DialogProvider } from '../../src/Components/dialogs/DialogProvider';
import { ValueDialog } from '../../src/Components/valueForm/ValueDialog';
import { mockAndroidBackButton } from '../support/mockAndroidBackButton';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['closes while the value is unchanged', 'paid', ['close']],
  ['keeps a typed value', 'refunded', []],
])('Android’s back button %s', (_, text, expectedEvents) => {
  const pressBackButton = mockAndroidBackButton();
  const events = [];
  render(
    <DialogProvider>
      <ValueDialog
        title="Status"
        initialValue='"paid"'
        typeNames={[]}
        submitLabel="Use"
        onSubmit={() => events.push('submit')}
        onClose={() => events.push('close')}
      />
    </DialogProvider>,
  );
  fireEvent.changeText(screen.getByLabelText('Value'), text);

  act(() => void pressBackButton());

  expect(events).toEqual(expectedEvents);
});
