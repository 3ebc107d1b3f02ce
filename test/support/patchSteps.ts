import { press, typeText } from './renderApp';

/** `choice` is a file name or "All payloads". */
export async function chooseTarget(choice: string) {
  await press(/^Targets:/);
  await press(choice, 'checkbox');
  await press('Done');
}

export async function startDryRun(patchText: string, choice = 'All payloads') {
  await typeText('Patch editor', patchText);
  await chooseTarget(choice);
  await press('Dry run');
}

export async function applyInverse() {
  await press('Apply inverse');
  await press('Revert');
}
