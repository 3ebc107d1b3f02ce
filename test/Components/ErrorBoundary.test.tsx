import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary } from '../../src/Components/feedback/ErrorBoundary';

afterEach(() => jest.restoreAllMocks());

test('the app renders again after recovering from an error', () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Page() {
    if (isBroken) {
      throw new Error('Render failed');
    }
    return <Text>Projects</Text>;
  }
  render(
    <ErrorBoundary onRecover={() => (isBroken = false)}>
      <Page />
    </ErrorBoundary>,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Back to projects' }));

  expect(screen.getByText('Projects')).toBeVisible();
});
