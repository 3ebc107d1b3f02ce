import { spawnSync } from 'node:child_process';
import path from 'node:path';

const USAGE = `Usage: npm run screenshots -- DIRECTORY [PLAYWRIGHT_OPTIONS]
  --project 390x844   Only this size
  --grep corpus       Only the scenarios whose name matches
  --list              List the sizes and scenarios`;

const [outputDirectory, ...playwrightOptions] = process.argv.slice(2);
if (outputDirectory === undefined || outputDirectory.startsWith('-')) {
  console.error(USAGE);
  process.exit(2);
}

const configPath = path.join(__dirname, 'playwright.config.ts');
const { status } = spawnSync(
  process.execPath,
  [require.resolve('@playwright/test/cli'), 'test', '--config', configPath, ...playwrightOptions],
  {
    stdio: 'inherit',
    env: { ...process.env, SCREENSHOT_DIRECTORY: path.resolve(outputDirectory) },
  },
);
process.exit(status ?? 1);
