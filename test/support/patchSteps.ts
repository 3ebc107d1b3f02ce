import { pressControl, typeText } from './renderApp';

/** `choice` is a file name or "All payloads". */
export async function chooseTarget(choice: string) {
  await pressControl(/^Targets:/);
  await pressControl(choice, 'checkbox');
  await pressControl('Done');
}

export async function startDryRun(patchText: string, choice = 'All payloads') {
  await pressControl(/^JSON Patch/, 'tab');
  await typeText('Patch editor', patchText);
  await chooseTarget(choice);
  await pressControl('Dry run');
}

export async function applyInverse() {
  await pressControl('Apply inverse');
  await pressControl('Revert');
}
