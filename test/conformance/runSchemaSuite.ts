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

type GroupIndexEntry = {
  file: string;
  groupIndex: number;
  insideSpecSubset: boolean;
  features: string[];
};
type TestGroup = GroupIndexEntry & {
  description: string;
  schema: JsonValue;
  tests: { description: string; data: JsonValue; valid: boolean }[];
};
type SchemaFile = { name: string; text: string };

const SUITE_DIRECTORY = 'json-schema-test-suite';
const REMOTE_BASE_URI = 'http://localhost:1234/';
const DRAFT_07_URI = 'http://json-schema.org/draft-07/schema#';

/** The app ships no metaschema and implements no custom vocabulary, so these must fail closed. */
const EXCLUDED_FEATURES = ['metaschema_ref', 'vocabulary'];

/** Uses the strict parser, because `JSON.parse` would round the numbers of some tests. */
function readGroups(testData: TestData, draft: string): TestGroup[] {
  return JSON.parse(testData[`${SUITE_DIRECTORY}/groups.json`])[draft].map(
    (entry: GroupIndexEntry) => {
      const text = testData[`${SUITE_DIRECTORY}/tests/${draft}/${entry.file}`];
      return { ...entry, ...(parseValidJson(text) as object[])[entry.groupIndex] };
    },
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

function createSubsetCases(group: TestGroup) {
  return createCases(
    group,
    stringifyJson(group.schema),
    { profile: 'subset' },
    !group.insideSpecSubset,
  );
}

function isExcluded(group: TestGroup) {
  return group.features.some(feature => EXCLUDED_FEATURES.includes(feature));
}

function createFullSuites(name: string, groups: TestGroup[], remotes: SchemaFile[]) {
  function createFullCases(group: TestGroup) {
    const root = { name: 'schema.json', text: stringifyJson(group.schema) };
    const bundle = bundleSchemas({ rootName: root.name, files: [root, ...remotes] });
    const schemaText = bundle.ok ? bundle.text : root.text;
    return createCases(group, schemaText, markUnknownKeywords([schemaText]), isExcluded(group));
  }
  return {
    [`${name}, full profile`]: groups.filter(group => !isExcluded(group)).flatMap(createFullCases),
    [`${name}, needs a metaschema, fails closed`]: groups
      .filter(isExcluded)
      .flatMap(createFullCases),
  };
}

function declareDraft07(group: TestGroup): TestGroup {
  const { schema } = group;
  return isJsonObject(schema) ? { ...group, schema: { $schema: DRAFT_07_URI, ...schema } } : group;
}

export function runSchemaSuite(testData: TestData) {
  const remotes = readRemotes(testData);
  const groups = readGroups(testData, 'draft2020-12');
  const draft07Groups = readGroups(testData, 'draft7').map(declareDraft07);
  return runSuites({
    '2020-12, strict subset': groups
      .filter(group => group.insideSpecSubset)
      .flatMap(createSubsetCases),
    '2020-12, outside the subset, fails closed': groups
      .filter(group => !group.insideSpecSubset)
      .flatMap(createSubsetCases),
    ...createFullSuites('2020-12', groups, remotes),
    ...createFullSuites('draft-07', draft07Groups, remotes),
  });
}
