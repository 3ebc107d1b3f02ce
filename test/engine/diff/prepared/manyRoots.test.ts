import fc from 'fast-check';
import { loadSides } from '../../../../src/engine/api/loadSide';
import { compareRoots } from '../../../../src/engine/diff/compareRoots';
import { findUnchangedNodes } from '../../../../src/engine/diff/graph/findUnchangedNodes';
import { listPlainUses, listSchemaRows } from '../../../../src/engine/diff/rows/listSchemaRows';
import { createComparedSchema } from '../../../../src/engine/schema/comparison/createComparedSchema';
import { mapSides } from '../../../../src/engine/schema/comparison/sides';
import { getPropertyParameters } from '../../../support/getPropertyParameters';
import { createDescriptionText, createOperation } from '../../../support/replayApiFixtures';
import { createInstanceArbitrary } from '../../../support/schemaArbitraries';
import { createSchemaPairArbitrary } from '../schemaPairs';
import { assignTo, getReference, prepareDiff } from './prepareDiff';

const ROOT_NAMES = ['First', 'Second', 'Third'];

const instances = fc.sample(createInstanceArbitrary(), { seed: 1, numRuns: 40 });

/** Each schema becomes the request of one operation, and all use the first one's definition. */
function createApiText(schemaTexts: string[]) {
  const schemas = schemaTexts.map((text, index) =>
    JSON.parse(
      text
        .replaceAll('"#"', `"${getReference(ROOT_NAMES[index]).$ref}"`)
        .replaceAll('#/$defs/shared', getReference('Shared').$ref),
    ),
  );
  const components = schemas.map((schema, index) => [
    ROOT_NAMES[index],
    { ...schema, $defs: undefined },
  ]);
  const paths = ROOT_NAMES.map(name => [
    `/${name}`,
    { post: createOperation({ request: getReference(name) }) },
  ]);
  return createDescriptionText(Object.fromEntries(paths), {
    ...Object.fromEntries(components),
    Shared: schemas[0].$defs.shared,
  });
}

function loadApi(pairs) {
  const baselineText = createApiText(pairs.map(pair => pair.baselineText));
  const candidateText = createApiText(pairs.map(pair => pair.candidateText));
  const embedded = mapSides(loadSides({ profile: 'full', baselineText, candidateText }), side =>
    side.getSchemas('request'),
  );
  fc.pre(embedded.baseline.unsupported.length + embedded.candidate.unsupported.length === 0);
  const schemas = mapSides(embedded, ({ document, validator }) =>
    createComparedSchema(document, [], validator),
  );
  const roots = ROOT_NAMES.map(name =>
    mapSides(embedded, ({ findEntry }) => findEntry(`/components/schemas/${name}`)),
  );
  return { schemas, roots, diff: prepareDiff(baselineText, candidateText) };
}

function assertForApis(check, runCount: number) {
  const pairs = fc.array(createSchemaPairArbitrary('2020-12'), { minLength: 3, maxLength: 3 });
  fc.assert(
    fc.property(pairs, generatedPairs => check(loadApi(generatedPairs))),
    getPropertyParameters(runCount),
  );
}

function formatLocation({ pointer, keyword, key }) {
  return `${pointer} ${keyword} ${key}`;
}

function listEntryLocations(schemas, roots) {
  return compareRoots(schemas, roots, {}).diff.entries.map(formatLocation);
}

test('the entries of several roots are the union of those of each root alone', () => {
  assertForApis(({ schemas, roots }) => {
    const ownLocations = roots.flatMap(root => listEntryLocations(schemas, [root]));

    expect(new Set(listEntryLocations(schemas, roots))).toEqual(new Set(ownLocations));
  }, 25);
});

test('the rows of an API list an operation for each row that its body has alone', () => {
  assertForApis(({ schemas, roots, diff }) => {
    roots.forEach((root, operationIndex) => {
      const ownRows = listSchemaRows(listPlainUses(compareRoots(schemas, [root], {}))).rows;
      const apiRows = diff.formatted.rows.filter(row =>
        row.operationIndexes.includes(operationIndex),
      );

      expect(apiRows.map(formatLocation)).toEqual(
        expect.arrayContaining(ownRows.map(formatLocation)),
      );
    });
  }, 25);
});

test('skipping the unchanged subschemas changes no row', () => {
  assertForApis(({ schemas, roots }) => {
    const listRows = options =>
      listSchemaRows(listPlainUses(compareRoots(schemas, roots, options), 'both'))
        .rows.map(row => JSON.stringify(row))
        .sort();

    expect(listRows({ unchangedNodes: findUnchangedNodes(schemas, roots) })).toEqual(listRows({}));
  }, 25);
});

test('a payload whose verdict changes has a row that lists its operation', () => {
  assertForApis(({ schemas, roots, diff: { formatted, analyzeImpact } }) => {
    roots.forEach((root, operationIndex) => {
      const address = assignTo(formatted.operations[operationIndex].key, null);
      const isValid = (side, instance) => schemas[side].evaluator.isValid(root[side], instance);
      const changedInstances = instances.filter(
        instance => isValid('baseline', instance) !== isValid('candidate', instance),
      );

      for (const instance of changedInstances) {
        const { entryIndexes } = analyzeImpact(instance, address);
        expect(entryIndexes.flatMap(index => formatted.rows[index].operationIndexes)).toContain(
          operationIndex,
        );
      }
    });
  }, 20);
});
