import type { Locator, Page } from '@playwright/test';
import { getButton, getDialogButton, getTab } from './controls';

const COMPACT_WIDTH = 700;
const SPLIT_WIDTH = 1050;

const SECTIONS_BEHIND_MORE = ['Patch Lab', 'Snapshots', 'Reports'];

/** The window has bottom tabs and no sidebar. */
export function isCompact(page: Page): boolean {
  return page.viewportSize().width < COMPACT_WIDTH;
}

/** The window has a second pane for a detail, the schema status or the patch history. */
export function isSplit(page: Page): boolean {
  return page.viewportSize().width >= SPLIT_WIDTH;
}

export async function openSection(page: Page, name: string): Promise<void> {
  if (isCompact(page) && SECTIONS_BEHIND_MORE.includes(name)) {
    await getTab(page, 'More').click();
    await getButton(page, name).click();
  } else {
    await getTab(page, name).click();
  }
}

/** Leaves the open detail, whether it is pushed or beside its list. */
export async function closeDetail(page: Page): Promise<void> {
  await getButton(page, /^(Back|Close)$/).click();
}

/** Opens the header's menu and returns one of its items. */
export async function openHeaderMenu(page: Page, name: string): Promise<Locator> {
  await getButton(page, 'More actions').click();
  return getDialogButton(page, name);
}

export async function runMenuAction(page: Page, name: string): Promise<void> {
  await (await openHeaderMenu(page, name)).click();
}

/** Returns Snapshot, Save package or Export report, which a phone has in the header's menu. */
export async function revealToolbarButton(page: Page, name: string): Promise<Locator> {
  return isCompact(page) ? openHeaderMenu(page, name) : getButton(page, name);
}

export async function leaveProject(page: Page): Promise<void> {
  await openSection(page, 'Corpus');
  await getButton(page, /^Back( to projects)?$/).click();
}
