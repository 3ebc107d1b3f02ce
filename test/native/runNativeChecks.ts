// Runs every check of the iOS and Android builds that needs neither Xcode nor the Android SDK.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ANDROID_CHECKS } from './androidChecks';
import { createBundleChecks } from './createBundleChecks';
import { createLinkingChecks } from './createLinkingChecks';
import { IOS_CHECKS } from './iosChecks';
import type { NativeCheck } from './NativeCheck';
import { PLATFORMS } from './project';

async function runCheck({ title, run }: NativeCheck) {
  try {
    await run();
    console.log(`pass  ${title}`);
    return true;
  } catch (error) {
    console.log(`FAIL  ${title}\n${String(error).replace(/^/gm, '      ')}`);
    return false;
  }
}

async function runNativeChecks() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'schemaproof-native-'));
  const checks = [
    ...IOS_CHECKS,
    ...ANDROID_CHECKS,
    ...createLinkingChecks(outputDirectory),
    ...PLATFORMS.flatMap(platform => createBundleChecks(platform, outputDirectory)),
  ];

  let failedCount = 0;
  for (const check of checks) {
    if (!(await runCheck(check))) {
      failedCount += 1;
    }
  }

  rmSync(outputDirectory, { recursive: true });
  console.log(`${checks.length - failedCount} passed, ${failedCount} failed`);
  process.exitCode = failedCount === 0 ? 0 : 1;
}

runNativeChecks();
