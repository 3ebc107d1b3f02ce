import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

/** Selects an installed Chromium, from CHROMIUM_PATH or PATH. No browser is downloaded. */
export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? findChromiumOnPath(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
    ],
  };
}

function findChromiumOnPath(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  ).find(candidate => existsSync(candidate));
  if (executablePath === undefined) {
    throw new Error(
      `PATH has none of ${EXECUTABLE_NAMES.join(', ')}. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}
