import { expect, type Page } from '@playwright/test';
import { strToU8, zipSync } from 'fflate';
import { AMOUNT_PROJECT } from '../../support/orderFixtures';
import { dismissToast, getButton, getDialogButton, getTab } from './controls';
import { importFiles } from './corpus';
import { pickFiles, type TestFile } from './files';
import { getVerdictChip } from './replay';
import { setSchema } from './schemas';

export type ProjectContent = {
  name?: string;
  baseline: string;
  candidate: string;
  /** The text of each payload, by file name. */
  payloads?: Record<string, string>;
  /** The file of the current recipe. */
  recipeText?: string;
};

/** Creates a project from the project list, and waits for its workspace. */
export async function createProject(page: Page, projectName: string): Promise<void> {
  await getButton(page, 'New project').click();
  await page.getByRole('textbox', { name: 'Project name' }).fill(projectName);
  await getDialogButton(page, 'Create').click();
  await expect(getTab(page, 'Corpus')).toBeVisible();
}

/** It ends in Replay, with results. */
export async function openSampleProject(page: Page): Promise<void> {
  await getButton(page, 'Try a sample project').click();
  await expect(getVerdictChip(page, 'All')).toBeVisible();
}

/** It ends in Replay, with results. */
export async function openSampleApi(page: Page): Promise<void> {
  await getButton(page, 'Try a sample API').click();
  await expect(getVerdictChip(page, 'All')).toBeVisible();
}

export function createPackage(content: ProjectContent): TestFile {
  const { name = 'Orders', baseline, candidate, payloads = {}, recipeText } = content;
  const manifest = { name, createdAt: '2027-01-01T00:00:00.000Z' };
  const versionMembers =
    recipeText === undefined
      ? { formatVersion: 1 }
      : { formatVersion: 4, recipes: [{ entry: 'recipes/1.json' }] };
  const entries = [
    ['manifest.json', JSON.stringify({ ...versionMembers, ...manifest })],
    ['baseline.json', baseline],
    ['candidate.json', candidate],
    ...(recipeText === undefined
      ? [
          ['snapshots.json', '[]'],
          ['patchruns.json', '[]'],
        ]
      : [['recipes/1.json', recipeText]]),
    ...Object.entries(payloads).map(([fileName, text]) => [`corpus/${fileName}`, text]),
  ];
  const files = Object.fromEntries(entries.map(([path, text]) => [path, strToU8(text)]));
  return { name: 'project.jsonforge', content: zipSync(files, { level: 0 }) };
}

/** Opens `content` as a package from the project list. It ends on the Corpus. */
export async function openProject(page: Page, content: ProjectContent): Promise<void> {
  await pickFiles(getButton(page, 'Open package'), [createPackage(content)]);
  await dismissToast(page, 'Opened');
}

/** Enters AMOUNT_PROJECT through the screens, as the project "Orders". It ends in Schema Bay. */
export async function seedAmountProject(page: Page): Promise<void> {
  await createProject(page, 'Orders');
  await importFiles(
    page,
    Object.entries(AMOUNT_PROJECT.payloads).map(([name, content]) => ({ name, content })),
  );
  await setSchema(page, 'Baseline', AMOUNT_PROJECT.baseline);
  await setSchema(page, 'Candidate', AMOUNT_PROJECT.candidate);
}
