import { bundleSchemas } from '../../src/engine/bundle/bundleSchemas';
import type { JsonValue } from '../../src/engine/json/types';
import { isJsonObject } from '../../src/engine/json/values/isJsonObject';
import { stringifyJson } from '../../src/engine/json/values/stringifyJson';
import { createReplayer } from '../../src/engine/replay/createReplayer';
import type { SchemaOptions } from '../../src/engine/schema/types';
import { markUnknownKeywords } from '../support/markUnknownKeywords';
import { parseValidJson } from '../support/parseValidJson';
import { replayText } from '../support/replayText';
import { listFiles, type TestData } from '../support/testData';
import { runSuites, type SuiteCase } from './suiteCases';

type TestGroup = {
  file: string;
  groupIndex: number;
  description: string;
  schema: JsonValue;
  tests: { description: string; data: JsonValue; valid: boolean }[];
};
type SchemaFile = { name: string; text: string };

const SUITE_DIRECTORY = 'json-schema-test-suite';
const REMOTE_BASE_URI = 'http://localhost:1234/';

const METASCHEMA_URIS_BY_DIRECTORY = {
  'draft2020-12': 'https://json-schema.org/draft/2020-12/schema',
  'draft2019-09': 'https://json-schema.org/draft/2019-09/schema',
  draft7: 'http://json-schema.org/draft-07/schema#',
  draft6: 'http://json-schema.org/draft-06/schema#',
  draft4: 'http://json-schema.org/draft-04/schema#',
};

/** Uses the strict parser, because `JSON.parse` would round the numbers of some tests. */
function readGroups(testData: TestData, directory: string): TestGroup[] {
  const path = `${SUITE_DIRECTORY}/tests/${directory}`;
  return listFiles(testData, path)
    .filter(file => !file.includes('/'))
    .flatMap(file =>
      (parseValidJson(testData[`${path}/${file}`]) as object[]).map((group, groupIndex) => ({
        ...group,
        file,
        groupIndex,
      })),
    );
}

function readRemotes(testData: TestData): SchemaFile[] {
  const remoteDirectory = `${SUITE_DIRECTORY}/remotes`;
  return listFiles(testData, remoteDirectory)
    .filter(path => path.endsWith('.json'))
    .map(path => ({ name: REMOTE_BASE_URI + path, text: testData[`${remoteDirectory}/${path}`] }));
}

function createCases(
  group: TestGroup,
  schemaText: string,
  options: SchemaOptions,
  mustFailClosed: boolean,
): SuiteCase[] {
  const replayer = createReplayer({ baselineText: '{}', candidateText: schemaText, ...options });
  const failsClosed = replayer.unsupported.candidate.length > 0;
  return group.tests.map(({ description, data, valid }) => ({
    name: `${group.file}: ${group.description}: ${description}`,
    findFailure: () => {
      const { candidateValid, errors } = replayText(replayer, stringifyJson(data));
      const isExpected =
        failsClosed === mustFailClosed && candidateValid === (valid && !mustFailClosed);
      return isExpected ? null : `got the errors ${JSON.stringify(errors)}`;
    },
  }));
}

function createSubsetSuites(testData: TestData) {
  const groupIndex = JSON.parse(testData[`${SUITE_DIRECTORY}/groups.json`]);
  const subsetKeys = groupIndex['draft2020-12']
    .filter(entry => entry.insideSpecSubset)
    .map(entry => `${entry.file} ${entry.groupIndex}`);
  const groups = readGroups(testData, 'draft2020-12');
  function listCases(isInSubset: boolean) {
    return groups
      .filter(group => subsetKeys.includes(`${group.file} ${group.groupIndex}`) === isInSubset)
      .flatMap(group =>
        createCases(group, stringifyJson(group.schema), { profile: 'subset' }, !isInSubset),
      );
  }
  return {
    '2020-12, strict subset': listCases(true),
    '2020-12, outside the subset, fails closed': listCases(false),
  };
}

/** The app implements no custom vocabulary, so these must fail closed. */
function hasCustomMetaschema({ schema }: TestGroup) {
  return String(schema.$schema).startsWith(REMOTE_BASE_URI);
}

function createFullSuites(testData: TestData, directory: string, remotes: SchemaFile[]) {
  const $schema = METASCHEMA_URIS_BY_DIRECTORY[directory];
  function createFullCases(group: TestGroup) {
    const schema = isJsonObject(group.schema) ? { $schema, ...group.schema } : group.schema;
    const root = { name: 'schema.json', text: stringifyJson(schema) };
    const bundle = bundleSchemas({ rootName: root.name, files: [root, ...remotes] });
    const text = bundle.ok ? bundle.text : root.text;
    return createCases(group, text, markUnknownKeywords([text]), hasCustomMetaschema(group));
  }
  const groups = readGroups(testData, directory);
  return {
    [`${directory}, full profile`]: groups
      .filter(group => !hasCustomMetaschema(group))
      .flatMap(createFullCases),
    [`${directory}, custom vocabulary, fails closed`]: groups
      .filter(hasCustomMetaschema)
      .flatMap(createFullCases),
  };
}

function createFormatCases(testData: TestData) {
  return readGroups(testData, 'draft2020-12/optional/format').flatMap(group =>
    createCases(
      group,
      stringifyJson(group.schema),
      { profile: 'full', checksFormats: true },
      false,
    ),
  );
}

export function runSchemaSuite(testData: TestData) {
  const remotes = readRemotes(testData);
  return [
    createSubsetSuites(testData),
    ...Object.keys(METASCHEMA_URIS_BY_DIRECTORY).map(directory =>
      createFullSuites(testData, directory, remotes),
    ),
    { 'draft2020-12, optional formats': createFormatCases(testData) },
  ].flatMap(runSuites);
}
