// Writes the data of the Licences page from the installed packages. Run it when dependencies change.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';

const PROJECT_DIRECTORY = path.join(import.meta.dirname, '..');
const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'src/pages/settings/licences/licenceData.json');
const CRYPTO_SOURCES = 'node_modules/react-native-quick-crypto/deps';

/** Transitive dependencies that run only during a build or in development. */
const UNSHIPPED_PACKAGES = [
  /^@babel\/(?!runtime$)/,
  /^@jridgewell\//,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^@types\//,
  /^(convert-source-map|find-up|flow-parser|hermes-compiler|metro-source-map|picocolors|plist)$/,
  /^(react-devtools-core|semver|tinyglobby|typeorm|ws|yargs)$/,
];

function readText(...segments) {
  return readFileSync(path.resolve(PROJECT_DIRECTORY, ...segments), 'utf8');
}

function readManifest(directory) {
  return JSON.parse(readText(directory, 'package.json'));
}

function findPackageDirectory(name, dependentDirectory) {
  return createRequire(path.join(dependentDirectory, 'package.json'))
    .resolve.paths(`${name}/package.json`)
    .map(directory => path.join(directory, name))
    .find(directory => existsSync(directory));
}

function listShippedDirectories() {
  const directories = new Set([PROJECT_DIRECTORY]);
  // Iterating a Set also visits the entries that are added meanwhile.
  for (const directory of directories) {
    Object.keys(readManifest(directory).dependencies ?? {})
      .filter(name => !UNSHIPPED_PACKAGES.some(pattern => pattern.test(name)))
      .forEach(name => directories.add(findPackageDirectory(name, directory)));
  }
  return [...directories].slice(1);
}

/** The terms of a licence, without the copyright notice of the package that they are read from. */
function readStandardTerms(licenceId) {
  if (licenceId === 'MIT') {
    return readText('node_modules/react/LICENSE').match(/Permission is hereby granted.*/s)[0];
  }
  if (licenceId === 'Apache-2.0') {
    return readText('node_modules/crc-32/LICENSE').match(/.*END OF TERMS AND CONDITIONS/s)[0];
  }
  throw new Error(`No standard terms are available for licenceId "${licenceId}".`);
}

function readPackageLicence(directory) {
  const { name, license: licenceId, author } = readManifest(directory);
  const texts = readdirSync(directory)
    .filter(fileName => /^(licen[cs]e|notice)/i.test(fileName))
    .sort()
    .map(fileName => readText(directory, fileName));
  if (texts.length === 0) {
    const authorName = (author?.name ?? author)?.replace(/\s*[<(].*/, '') ?? 'its authors';
    const note = `Published by ${authorName} under the ${licenceId} licence, whose terms follow.`;
    texts.push(note, readStandardTerms(licenceId));
  }
  return [name, licenceId, texts.join('\n\n')];
}

function listPackageLicences() {
  const licences = listShippedDirectories().map(readPackageLicence);
  const distinctLicences = new Map(licences.map(licence => [licence[0], licence]));
  return [...distinctLicences.keys()].sort().map(name => distinctLicences.get(name));
}

/** Removes the fixed-width line breaks and rules, so that the text wraps to any screen. */
function splitIntoParagraphs(text) {
  return text
    .replace(/^[\s=*-]+$/gm, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(paragraph => paragraph !== '');
}

const apacheTerms = readStandardTerms('Apache-2.0');

/** Each entry is [name, licenceId, text]. */
const licencesByGroup = {
  'Fonts and icons': [
    ['Inter', 'OFL-1.1', readText('assets/fonts/Inter-OFL.txt')],
    ['JetBrains Mono', 'OFL-1.1', readText('assets/fonts/JetBrainsMono-OFL.txt')],
    ['Material Design Icons', 'Apache-2.0', `Icons by Pictogrammers.\n\n${apacheTerms}`],
  ],
  Libraries: listPackageLicences(),
  'Native components': [
    ['BLAKE3', 'Apache-2.0', readText(CRYPTO_SOURCES, 'blake3/LICENSE_A2')],
    ['ncrypto', 'MIT', readText(CRYPTO_SOURCES, 'ncrypto/LICENSE')],
    ['OpenSSL', 'Apache-2.0', `Copyright The OpenSSL Project Authors.\n\n${apacheTerms}`],
    ['simdutf', 'MIT', readText(CRYPTO_SOURCES, 'simdutf/LICENSE-MIT')],
  ],
};

// Most licences differ only in their copyright notice, so each paragraph is stored once.
const paragraphs = [];

function storeParagraph(paragraph) {
  const index = paragraphs.indexOf(paragraph);
  return index === -1 ? paragraphs.push(paragraph) - 1 : index;
}

const licences = Object.entries(licencesByGroup).flatMap(([group, entries]) =>
  entries.map(([name, licenceId, text]) => ({
    group,
    name,
    licenceId,
    paragraphIndexes: splitIntoParagraphs(text).map(storeParagraph),
  })),
);

const options = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
writeFileSync(OUTPUT_PATH, await format(JSON.stringify({ licences, paragraphs }), options));
