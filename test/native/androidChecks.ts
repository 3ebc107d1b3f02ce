import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import type { NativeCheck } from './NativeCheck';
import { readProjectFile, readProjectJson, resolveProjectPath } from './project';

const SOURCE_DIRECTORY = 'android/app/src';
const RESOURCE_DIRECTORY = `${SOURCE_DIRECTORY}/main/res`;
const KOTLIN_DIRECTORY = `${SOURCE_DIRECTORY}/main/java/app/schemaproof`;

const MIME_TYPES = [
  'application/json',
  'application/har+json',
  'application/jsonl',
  'application/x-ndjson',
  'application/yaml',
  'application/x-yaml',
  'text/yaml',
  'text/x-yaml',
  'application/zip',
  'application/x-zip-compressed',
  'application/gzip',
  'application/x-gzip',
  'application/octet-stream',
];

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: name => ['uses-permission', 'intent-filter', 'action', 'data', 'exclude'].includes(name),
});

/** Throws when the XML is not well-formed. */
function readXml(relativePath: string) {
  return xmlParser.parse(readProjectFile(relativePath), true);
}

function readManifest(sourceSet: string) {
  return readXml(`${SOURCE_DIRECTORY}/${sourceSet}/AndroidManifest.xml`).manifest;
}

function listFiles(directory: string) {
  return readdirSync(resolveProjectPath(directory), { recursive: true, encoding: 'utf8' })
    .filter(name => path.extname(name) !== '')
    .map(name => `${directory}/${name}`);
}

function listLibraryManifests() {
  return Object.keys(readProjectJson('package.json').dependencies)
    .map(name => `node_modules/${name}/android/src/main`)
    .filter(directory => existsSync(resolveProjectPath(directory)))
    .flatMap(listFiles)
    .filter(file => /AndroidManifest\w*\.xml$/.test(file))
    .map(file => readXml(file).manifest);
}

/** Applies the manifest merger's rule for permissions to the app's and its libraries' manifests. */
function listPermissions(buildType: string) {
  const manifests = [readManifest(buildType), readManifest('main'), ...listLibraryManifests()];
  const elements = manifests.flatMap(manifest => manifest['uses-permission'] ?? []);
  const removedNames = elements.filter(({ node }) => node === 'remove').map(({ name }) => name);
  return elements.map(({ name }) => name).filter(name => !removedNames.includes(name));
}

/** Returns references in the form `@type/name`. */
function listDefinedResources() {
  return listFiles(RESOURCE_DIRECTORY).flatMap(file => {
    const [type] = path.basename(path.dirname(file)).split('-');
    if (type !== 'values') {
      return [`@${type}/${path.parse(file).name}`];
    }
    return Object.entries(readXml(file).resources).flatMap(([valueType, values]) =>
      [values].flat().map(value => `@${valueType}/${value.name}`),
    );
  });
}

const { application } = readManifest('main');
const fileIntentsSource = readProjectFile(`${KOTLIN_DIRECTORY}/FileIntents.kt`);
const buildScript = readProjectFile('android/app/build.gradle');

function findIntentFilter(actionName: string) {
  return application.activity['intent-filter'].find(filter =>
    filter.action.some(({ name }) => name === `android.intent.action.${actionName}`),
  );
}

export const ANDROID_CHECKS: NativeCheck[] = [
  {
    title: 'Android: a release build has no permission',
    run: () => assert.deepEqual(listPermissions('release'), []),
  },
  ...['debug', 'debugOptimized'].map(buildType => ({
    title: `Android: a ${buildType} build can reach Metro`,
    run: () => assert.deepEqual(listPermissions(buildType), ['android.permission.INTERNET']),
  })),
  {
    title: 'Android: the root component receives coreCount',
    run: () =>
      assert.match(readProjectFile(`${KOTLIN_DIRECTORY}/MainActivity.kt`), /putInt\("coreCount", /),
  },
  {
    title: 'Android: backups are off',
    run() {
      assert.equal(application.allowBackup, 'false');
      assert.equal(application.fullBackupContent, 'false');
      assert.equal(application.dataExtractionRules, '@xml/data_extraction_rules');
    },
  },
  ...['cloud-backup', 'device-transfer'].map(section => ({
    title: `Android: ${section} excludes every storage domain`,
    run() {
      const rules = readXml(`${RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`);
      assert.deepEqual(
        rules['data-extraction-rules'][section].exclude.map(({ domain }) => domain),
        ['root', 'file', 'database', 'sharedpref', 'external'],
      );
    },
  })),
  ...[
    { actionName: 'VIEW', uriData: [{ scheme: 'content' }] },
    { actionName: 'SEND', uriData: [] },
    { actionName: 'SEND_MULTIPLE', uriData: [] },
  ].map(({ actionName, uriData }) => ({
    title: `Android: ${actionName} delivers packages, JSON, JSON Lines, HAR, YAML, zip and gzip files`,
    run() {
      const { category, data } = findIntentFilter(actionName);
      assert.equal(category.name, 'android.intent.category.DEFAULT');
      assert.deepEqual(data, [...uriData, ...MIME_TYPES.map(mimeType => ({ mimeType }))]);
      assert.ok(fileIntentsSource.includes(`Intent.ACTION_${actionName} ->`));
    },
  })),
  {
    title: 'Android: the activity forwards files under the URL scheme that JavaScript reads',
    run() {
      const [, scheme] = fileIntentsSource.match(/FILES_URL_SCHEME = "(.*)"/);
      const adapterSource = readProjectFile('src/device/files/createOpenedFileSource.ts');
      assert.ok(adapterSource.includes(`ANDROID_URL_PREFIX = '${scheme}:'`));
    },
  },
  {
    title: 'Android: every resource that the XML files refer to exists',
    run() {
      const definedResources = listDefinedResources();
      const missingResources = listFiles(SOURCE_DIRECTORY)
        .filter(file => file.endsWith('.xml'))
        .flatMap(file => readProjectFile(file).match(/@\w+\/\w+/g) ?? [])
        .filter(reference => !definedResources.includes(reference));
      assert.deepEqual(missingResources, []);
    },
  },
  {
    title: 'Android: the adaptive icon has a monochrome layer',
    run() {
      const icon = readXml(`${RESOURCE_DIRECTORY}/mipmap-anydpi-v26/ic_launcher.xml`);
      assert.equal(icon['adaptive-icon'].monochrome.drawable, '@mipmap/ic_launcher_monochrome');
    },
  },
  {
    title: 'Android: only the debug build type is signed with the debug key',
    run() {
      assert.deepEqual(buildScript.match(/signingConfig .*/g), [
        'signingConfig signingConfigs.debug',
        'signingConfig signingConfigs.findByName("release")',
      ]);
    },
  },
  {
    title: 'Android: the editor page is built before the JavaScript bundle',
    run() {
      assert.match(buildScript, /commandLine "node", "scripts\/buildEditorPage\.mjs"/);
      assert.match(buildScript, /createBundle.*configureEach \{\s+dependsOn buildEditorPage/);
    },
  },
];
