import { describeMark } from '../../src/pages/schemas/outline/describeMark';

function createChange(severity, status = 'open') {
  const canAccept = severity !== 'safe' && status === 'open';
  return { row: { key: null }, severity, state: { status }, canAccept };
}

test('a mark has the severity of the worst open change, in any order', () => {
  const changes = [
    createChange('breaking', 'accepted'),
    createChange('safe'),
    createChange('breaking'),
  ];

  expect(describeMark(changes, { name: 'a' }).accessibilityLabel).toBe('3 changes, Breaking');
});

test('a safe change does not hide an accepted break', () => {
  const changes = [createChange('breaking', 'accepted'), createChange('safe')];

  expect(describeMark(changes, { name: 'a' }).label).toBe('Accepted');
});

test('a safe change that makes outgoing payloads fail is a warning', () => {
  const changes = [{ ...createChange('safe'), impact: { brokenPayloadIds: ['a', 'b'] } }];

  expect(describeMark(changes, { name: 'a' })).toMatchObject({ label: 'Fails 2', tone: 'warning' });
});
