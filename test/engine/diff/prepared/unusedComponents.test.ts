import { createDescriptionText, createOperation } from '../../../support/replayApiFixtures';
import { getReference, prepareDiff } from './prepareDiff';

const NUMBER = { type: 'number' };
const INTEGER = { type: 'integer' };
const PATHS = { '/totals': { get: createOperation({ response: getReference('Total') }) } };

function prepareComponentDiff(baseline: object, candidate: object, paths: object = {}) {
  return prepareDiff(
    createDescriptionText(paths, baseline),
    createDescriptionText(paths, candidate),
  );
}

function assignToComponent(name: string) {
  return { assignment: { kind: 'component' as const, name, messageKind: 'request' as const } };
}

describe('a change to a component that no operation uses', () => {
  const prepareTightening = (paths?: object) =>
    prepareComponentDiff({ Total: {}, Price: NUMBER }, { Total: {}, Price: INTEGER }, paths);

  test.each([
    ['without operations', {}],
    ['with other operations', PATHS],
  ])('needs review in a description %s', (_, paths) => {
    expect(prepareTightening(paths).formatted.rows).toMatchObject([
      { field: 'Price', category: 'type', severity: 'review', operationIndexes: [] },
    ]);
  });

  test('is attributed to an assigned payload that it breaks', () => {
    const impact = prepareTightening().analyzeImpact(1.5, assignToComponent('Price'));

    expect(impact.entryIndexes).toEqual([0]);
  });

  test('has an example that is assigned to the component', () => {
    expect(prepareTightening().findExample(0, [])).toMatchObject({
      validSide: 'baseline',
      ...assignToComponent('Price'),
    });
  });

  test('needs review when the component fails closed', () => {
    const diff = prepareComponentDiff({ Price: NUMBER }, { Price: getReference('Missing') });

    expect(diff.formatted.rows).toMatchObject([
      { field: 'Price', severity: 'review', message: 'Edited, but not compared' },
    ]);
  });
});

describe('the removal of a component that no operation uses', () => {
  const prepareRemoval = () => prepareComponentDiff({ Price: NUMBER }, {});

  test('needs review', () => {
    expect(prepareRemoval().formatted.rows).toMatchObject([
      { field: 'Price', severity: 'review', message: 'Schema removed' },
    ]);
  });

  test('is attributed to a payload that is assigned to it', () => {
    expect(prepareRemoval().analyzeImpact(1, assignToComponent('Price')).entryIndexes).toEqual([0]);
  });
});

test('an unused component does not rate the change of one that an operation uses', () => {
  const Event = { items: getReference('Total') };
  const diff = prepareComponentDiff(
    { Total: NUMBER, Event },
    { Total: INTEGER, Event: { ...Event, description: 'Edited' } },
    PATHS,
  );

  expect(diff.formatted.rows).toMatchObject([
    { field: 'Total', role: 'outgoing', severity: 'safe', operationIndexes: [0] },
  ]);
});

test('an added component is no change', () => {
  expect(prepareComponentDiff({}, { Price: NUMBER }).formatted.rows).toEqual([]);
});
