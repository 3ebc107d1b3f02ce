import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { loadWorklet } from './loadWorklet';
import type { NativeCheck } from './NativeCheck';
import { REACT_NATIVE_CLI, resolveProjectPath, runCommand } from './project';

const HERMESC = {
  darwin: 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'node_modules/hermes-compiler/hermesc/win64-bin/hermesc.exe',
}[process.platform];

const DEVELOPMENT_SOURCE_PATTERN =
  /^(dev|test|bench|node_modules\/(sql\.js|react-native-web|react-dom|@codemirror))\//;

/** Bundles as Xcode and Gradle do for Hermes: in production mode and without minification. */
function buildBundle(platform: string, bundlePath: string) {
  return runCommand(process.execPath, [
    ...[REACT_NATIVE_CLI, 'bundle', '--platform', platform, '--entry-file', 'index.js'],
    ...['--dev', 'false', '--minify', 'false', '--max-workers', '2'],
    ...['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`],
  ]);
}

async function compileBytecode(bundlePath: string) {
  const bytecodePath = `${bundlePath}.hbc`;
  const args = ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath];
  await runCommand(resolveProjectPath(HERMESC), args);
  assert.ok(statSync(bytecodePath).size > 0);
}

function checkSources(bundlePath: string) {
  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const sources = sourceMap.sections
    .flatMap(section => section.map.sources)
    .map(source => path.relative(resolveProjectPath('.'), source).replaceAll(path.sep, '/'));
  assert.ok(sources.includes('src/App.tsx'), 'The source map does not list src/App.tsx.');
  assert.deepEqual(
    sources.filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );
}

function checkReplay(bundlePath: string) {
  const { runTask } = loadWorklet(readFileSync(bundlePath, 'utf8'));
  const encoder = new TextEncoder();
  const schemas = {
    schemaOptions: { profile: 'subset', annotationKeywords: [] },
    baselineBytes: encoder.encode('{"properties": {"montant€": {"minimum": 0, "maximum": 9}}}'),
    candidateBytes: encoder.encode('{"properties": {"montant€": {"exclusiveMinimum": 0}}}'),
  };
  const documents = ['5', '0', '10', '-1', ''].map(amount =>
    encoder.encode(`{"montant€": ${amount}}`),
  );

  const inspections = runTask('inspectDocuments', documents);
  runTask('prepareReplayer', { schemaPairKey: 'pair', encodedSchemas: schemas });
  // A task answers for at least one payload, and for more only within its time slice.
  const replays = documents.flatMap((bytes, index) =>
    runTask('replayPayloads', {
      schemaPairKey: 'pair',
      payloads: [{ bytes, inspection: inspections[index] }],
    }),
  );

  assert.deepEqual(
    replays.map(replay => replay.verdict),
    ['stable', 'regression', 'recovered', 'still_failing', 'parse_error'],
  );
}

function checkReportPreview(bundlePath: string) {
  const { runTask } = loadWorklet(readFileSync(bundlePath, 'utf8'));

  const blocks = runTask('parseReportPreview', { text: '# **Café**' });

  assert.deepEqual(blocks, [
    { kind: 'heading', level: 1, spans: [{ text: 'Café', style: 'strong' }] },
  ]);
}

/** The first check writes the bundle that the others read. */
export function createBundleChecks(platform: string, outputDirectory: string): NativeCheck[] {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle.js`);
  return [
    {
      title: `Metro builds the ${platform} release bundle`,
      run: () => buildBundle(platform, bundlePath),
    },
    { title: `hermesc compiles the ${platform} bundle`, run: () => compileBytecode(bundlePath) },
    {
      title: `The ${platform} bundle has no preview, test or benchmark code`,
      run: () => checkSources(bundlePath),
    },
    {
      title: `The ${platform} worklet's modules load without React Native's globals`,
      run: () => loadWorklet(readFileSync(bundlePath, 'utf8')).evaluateDependencies(),
    },
    { title: `The ${platform} worklet replays payloads`, run: () => checkReplay(bundlePath) },
    {
      title: `The ${platform} worklet renders a report`,
      run: () => checkReportPreview(bundlePath),
    },
  ];
}
