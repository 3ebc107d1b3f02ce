import { screen } from '@testing-library/react-native';
import { AMOUNT_PROJECT } from '../support/orderFixtures';
import { PHONE, pressControl, renderWorkspace, TABLET_LANDSCAPE } from '../support/renderApp';

describe.each([PHONE, TABLET_LANDSCAPE])('at width $width', size => {
  test('Check 6: Diff', async () => {
    await renderWorkspace({ ...AMOUNT_PROJECT, size });

    await pressControl(/^Diff/, 'tab');

    expect(await screen.findByRole('heading', { name: 'Constraint' })).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^(Tighten|Loosen|Change): / })).toHaveLength(1);
    expect(screen.getByText('/properties/amount')).toBeOnTheScreen();
    expect(screen.getByText('Tighten')).toBeOnTheScreen();
  });
});
