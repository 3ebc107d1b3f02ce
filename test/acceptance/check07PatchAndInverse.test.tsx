import { screen } from '@testing-library/react-native';
import { computeSha256 } from '../fakes/createFakeServices';
import { AMOUNT_PROJECT } from '../support/orderFixtures';
import { applyInverse, startDryRun } from '../support/patchSteps';
import { PHONE, pressControl, renderWorkspace, TABLET_LANDSCAPE } from '../support/renderApp';
import { getWorkspace, readPayloadTexts } from '../support/startStore';

describe.each([PHONE, TABLET_LANDSCAPE])('at width $width', size => {
  test('Check 7: Patch and inverse', async () => {
    const { store } = await renderWorkspace({ ...AMOUNT_PROJECT, section: 'patch', size });

    await startDryRun('[{"op":"replace","path":"/amount","value":10}]', 'free.json');
    await pressControl('Apply to 1 payload');

    expect(await screen.findByText('Applied to 1 payload')).toBeOnTheScreen();
    expect(await readPayloadTexts(store)).toEqual({
      'paid.json': '{"amount":5}',
      'free.json': '{"amount":10}',
    });

    await applyInverse();

    expect(await screen.findByText('Reverted 1 payload')).toBeOnTheScreen();
    expect(await readPayloadTexts(store)).toEqual(AMOUNT_PROJECT.payloads);
    expect(getWorkspace(store).payloads[1].sha256).toBe(computeSha256('{"amount":0}'));
  });
});
