import { spawnSync } from 'node:child_process';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

const NETWORK_STATEMENTS = [
  "import { downloadFile } from '@dr.pogodin/react-native-fs';",
  "import { uploadFiles } from '@dr.pogodin/react-native-fs';",
  'fetch(url);',
  'globalThis.fetch(url);',
  'new XMLHttpRequest();',
  'new WebSocket(url);',
  'new EventSource(url);',
  'navigator.sendBeacon(url);',
  'Linking.openURL(url);',
];

/** ESLint runs in its own process, because Jest cannot import its ES module configuration. */
function listRestrictedStatements(filePath: string) {
  const { stdout } = spawnSync(
    process.execPath,
    ['node_modules/eslint/bin/eslint.js', '--format=json', '--stdin', '--stdin-filename', filePath],
    { cwd: PROJECT_DIRECTORY, input: NETWORK_STATEMENTS.join('\n'), encoding: 'utf8' },
  );
  const [{ messages }] = JSON.parse(stdout);
  return messages
    .filter(({ ruleId }) => ruleId?.startsWith('no-restricted-'))
    .map(({ line }) => NETWORK_STATEMENTS[line - 1]);
}

test.each(['src/pages/Example.tsx', 'src/device/example.ts'])(
  'Check 12: the lint rules ban every network API in %s',
  filePath => {
    expect(listRestrictedStatements(filePath)).toEqual(NETWORK_STATEMENTS);
  },
);
