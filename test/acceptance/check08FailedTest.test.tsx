import { screen } from '@testing-library/react-native';
import { getPatchRunStatus } from '../../src/models/patchRun';
import { AMOUNT_PROJECT } from '../support/orderFixtures';
import { startDryRun } from '../support/patchSteps';
import { PHONE, pressControl, renderWorkspace, TABLET_LANDSCAPE } from '../support/renderApp';
import { readPatchRuns, readPayloadTexts } from '../support/startStore';

const PATCH_TEXT =
  '[{"op":"test","path":"/amount","value":99},{"op":"replace","path":"/amount","value":10}]';

describe.each([PHONE, TABLET_LANDSCAPE])('at width $width', size => {
  test('Check 8: Failed test', async () => {
    const { store } = await renderWorkspace({ ...AMOUNT_PROJECT, section: 'patch', size });

    await startDryRun(PATCH_TEXT, 'free.json');
    await pressControl('Apply and record the failure');

    expect(await screen.findByText('Failed at index 0')).toBeOnTheScreen();
    expect((await readPatchRuns(store)).map(getPatchRunStatus)).toEqual(['failed']);
    expect(await readPayloadTexts(store)).toEqual(AMOUNT_PROJECT.payloads);
  });
});
