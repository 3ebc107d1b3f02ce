import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { NativeCheck } from './NativeCheck';
import { PLATFORMS, REACT_NATIVE_CLI, readProjectJson, runCommand } from './project';

const CODEGEN_SCRIPT = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';

const NATIVE_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-clipboard/clipboard',
  '@react-native-documents/picker',
  '@react-native-vector-icons/material-design-icons',
  'react-native-nitro-modules',
  'react-native-nitro-sqlite',
  'react-native-quick-base64',
  'react-native-quick-crypto',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-share',
  'react-native-webview',
  'react-native-worklets',
];

async function checkAutolinking() {
  const { dependencies } = JSON.parse(
    await runCommand(process.execPath, [REACT_NATIVE_CLI, 'config']),
  );
  const linkedPackages = Object.keys(dependencies).filter(name =>
    PLATFORMS.every(platform => dependencies[name].platforms[platform]),
  );
  assert.deepEqual(linkedPackages.sort(), NATIVE_PACKAGES);
}

async function checkCodegen(platform: string, outputDirectory: string) {
  await runCommand(process.execPath, [
    CODEGEN_SCRIPT,
    ...['--path', '.', '--targetPlatform', platform, '--outputPath', outputDirectory],
  ]);
  const fileNames = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' }).map(file =>
    path.basename(file),
  );
  const missingHeaders = NATIVE_PACKAGES.map(
    name => readProjectJson(`node_modules/${name}/package.json`).codegenConfig,
  )
    .filter(config => config && !config.includesGeneratedCode)
    .map(config => `${config.name}JSI.h`)
    .filter(header => !fileNames.includes(header));
  assert.deepEqual(missingHeaders, []);
}

export function createLinkingChecks(outputDirectory: string): NativeCheck[] {
  return [
    { title: 'Autolinking finds every native package on both platforms', run: checkAutolinking },
    ...PLATFORMS.map(platform => ({
      title: `Codegen generates every library's specification for ${platform}`,
      run: () => checkCodegen(platform, path.join(outputDirectory, `codegen-${platform}`)),
    })),
  ];
}
