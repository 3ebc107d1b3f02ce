import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { parse } from 'plist';
import type { NativeCheck } from './NativeCheck';
import { readProjectFile, readProjectJson, resolveProjectPath } from './project';

const ICON_DIRECTORY = 'ios/Schemaproof/Images.xcassets/AppIcon.appiconset';
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const SYSTEM_TYPE_EXTENSIONS = {
  'org.gnu.gnu-zip-archive': ['gz', 'gzip'],
  'public.json': ['json'],
  'public.ndjson': ['ndjson'],
  'public.yaml': ['yaml', 'yml'],
  'public.zip-archive': ['zip'],
};

const info = parse(readProjectFile('ios/Schemaproof/Info.plist'));
const privacyManifest = parse(readProjectFile('ios/Schemaproof/PrivacyInfo.xcprivacy'));
const pbxproj = readProjectFile('ios/Schemaproof.xcodeproj/project.pbxproj');
const fontNames = readdirSync(resolveProjectPath('assets/fonts')).filter(name =>
  name.endsWith('.ttf'),
);

function listMatches(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

function listBuildSettingValues(name: string) {
  return listMatches(pbxproj, new RegExp(`\\b${name} = "?([^";]*)"?;`, 'g'));
}

/** Returns the names in the object list that follows `prefix` in the project file. */
function listObjectNames(prefix: RegExp) {
  const [list] = pbxproj.slice(pbxproj.search(prefix)).split(');');
  return listMatches(list, /\/\* (.*?)(?: in Resources)? \*\/,/g);
}

/** Returns undefined for a type that neither the system nor the app declares. */
function listExtensions(typeIdentifier: string) {
  const declaration = [...info.UTExportedTypeDeclarations, ...info.UTImportedTypeDeclarations].find(
    type => type.UTTypeIdentifier === typeIdentifier,
  );
  return (
    declaration?.UTTypeTagSpecification['public.filename-extension'] ??
    SYSTEM_TYPE_EXTENSIONS[typeIdentifier]
  );
}

export const IOS_CHECKS: NativeCheck[] = [
  {
    title: 'iOS: the name, bundle ID and version are those of the app',
    run() {
      const { version } = readProjectJson('package.json');
      assert.equal(info.CFBundleDisplayName, 'Schemaproof');
      assert.deepEqual(listBuildSettingValues('MARKETING_VERSION'), [version, version]);
      assert.deepEqual(listBuildSettingValues('PRODUCT_BUNDLE_IDENTIFIER'), [
        'app.schemaproof',
        'app.schemaproof',
      ]);
    },
  },
  {
    title: 'iOS: every object that the project file refers to is defined once',
    run() {
      const definedIds = listMatches(pbxproj, /^\t\t([0-9A-F]{24}) /gm);
      const referencedIds = new Set(listMatches(pbxproj, /\b([0-9A-F]{24})\b/g));
      assert.deepEqual(definedIds.sort(), [...referencedIds].sort());
    },
  },
  {
    title: 'iOS: the fonts and the privacy manifest are copied into the app',
    run() {
      assert.deepEqual(
        listObjectNames(/isa = PBXResourcesBuildPhase/).sort(),
        [
          ...fontNames,
          'Images.xcassets',
          'LaunchScreen.storyboard',
          'PrivacyInfo.xcprivacy',
        ].sort(),
      );
    },
  },
  {
    title: 'iOS: every font is registered',
    run() {
      assert.deepEqual(info.UIAppFonts.sort(), [...fontNames, 'MaterialDesignIcons.ttf'].sort());
    },
  },
  {
    title: 'iOS: the editor page is built before the JavaScript bundle',
    run() {
      assert.deepEqual(
        listObjectNames(/buildPhases = /).filter(name => /^(Build|Bundle) /.test(name)),
        ['Build the editor page', 'Bundle React Native code and images'],
      );
      assert.match(pbxproj, /shellScript = .*scripts\/buildEditorPage\.mjs/);
    },
  },
  {
    title: 'iOS: packages, JSON, JSONC, JSON Lines, HAR, YAML, zip and gzip files open in the app',
    run() {
      const extensions = info.CFBundleDocumentTypes.flatMap(
        type => type.LSItemContentTypes,
      ).flatMap(listExtensions);
      assert.deepEqual(
        new Set(extensions),
        new Set([
          'jsonforge',
          'json',
          'jsonc',
          'jsonl',
          'ndjson',
          'har',
          'yaml',
          'yml',
          'zip',
          'gz',
          'gzip',
        ]),
      );
    },
  },
  {
    title: 'iOS: files open as copies, which the app may move and delete',
    run: () => assert.equal(info.LSSupportsOpeningDocumentsInPlace, false),
  },
  {
    title: 'iOS: the database is in Application Support, where the app excludes it from backups',
    run: () => assert.equal(info.RNNitroSQLite_DatabaseLocation, 'ApplicationSupport'),
  },
  {
    title: 'iOS: the only purpose string is the one that react-native-share requires',
    run() {
      const keys = Object.keys(info).filter(key => key.endsWith('UsageDescription'));
      assert.deepEqual(keys, ['NSPhotoLibraryUsageDescription']);
      assert.notEqual(info.NSPhotoLibraryUsageDescription, '');
    },
  },
  {
    title: 'iOS: the privacy manifest declares no tracking and no collected data',
    run() {
      assert.equal(privacyManifest.NSPrivacyTracking, false);
      assert.deepEqual(privacyManifest.NSPrivacyCollectedDataTypes, []);
    },
  },
  {
    title: 'iOS: an iPhone rotates to landscape',
    run() {
      assert.deepEqual(info.UISupportedInterfaceOrientations, [
        'UIInterfaceOrientationLandscapeLeft',
        'UIInterfaceOrientationLandscapeRight',
        'UIInterfaceOrientationPortrait',
      ]);
    },
  },
  {
    title: 'iOS: the root component receives coreCount',
    run: () =>
      assert.match(
        readProjectFile('ios/Schemaproof/SceneDelegate.swift'),
        /initialProperties: \["coreCount": /,
      ),
  },
  {
    title: 'iOS: the icon has light, dark and tinted images',
    run() {
      const fileNames = readProjectJson(`${ICON_DIRECTORY}/Contents.json`)
        .images.map(image => image.filename)
        .filter(fileName => existsSync(resolveProjectPath(`${ICON_DIRECTORY}/${fileName}`)));
      assert.deepEqual(fileNames, ['light.png', 'dark.png', 'tinted.png']);
    },
  },
  {
    title: 'iOS: the App Store icon has no alpha channel',
    run() {
      const png = readFileSync(resolveProjectPath(`${ICON_DIRECTORY}/light.png`));
      assert.equal(png[PNG_COLOR_TYPE_OFFSET], PNG_COLOR_TYPE_RGB);
    },
  },
];
