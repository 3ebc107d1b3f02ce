import { applyPatch } from '../../src/engine';
import { migrateLine } from '../../src/worker/migration/migrateLine';

test('a payload stays unchanged when its inverse restores other bytes', () => {
  const line = '{"a":1.0}';
  const result = applyPatch(line, '[{"op":"replace","path":"/a","value":2}]');
  const inversePatchText = '[{"op":"replace","path":"/a","value":1}]';

  expect(migrateLine(line, { ...result, inversePatchText })).toMatchObject({
    line,
    inverseLine: '[]',
    block: { status: 'failed', message: 'Its inverse did not restore the original' },
  });
});
