import { runReplay } from '../../../src/store/replay/runReplay';
import { reportPreviewQuery } from '../../../src/store/reports/reportPreviewQuery';
import { updateSchemaOptions } from '../../../src/store/schemas/updateSchemaOptions';
import { readQuery, startStoreWithProject } from '../../support/startStore';

async function readReportText(format, checksFormats) {
  const { store, projectId } = await startStoreWithProject({
    baseline: '{"properties":{"total":{"format":"currency"}}}',
    candidate: '{"properties":{"day":{"format":"date"}}}',
    payloads: { 'order.json': '{"day":"soon"}' },
  });
  await store.dispatch(updateSchemaOptions({ projectId, profile: 'full', checksFormats })).unwrap();
  await store.dispatch(runReplay({ projectId })).unwrap();
  const request = { projectId, format, filter: { kind: 'all' } };
  return (await readQuery(store, reportPreviewQuery, request)).text;
}

test.each([
  [true, { uncheckedFormats: ['currency'], counts: { regression: 1 } }],
  [false, { uncheckedFormats: ['currency', 'date'], counts: { regression: 0 } }],
])(
  'a JSON report with checksFormats %s names the unchecked formats',
  async (checksFormats, expected) => {
    const report = JSON.parse(await readReportText('json', checksFormats));

    expect(report).toMatchObject({ checksFormats, ...expected });
  },
);

test.each([
  [true, '- Formats: checked, except `currency`\n'],
  [false, '- Formats: not checked (`currency`, `date`)\n'],
])('a Markdown report with checksFormats %s says so', async (checksFormats, line) => {
  expect(await readReportText('markdown', checksFormats)).toContain(line);
});
