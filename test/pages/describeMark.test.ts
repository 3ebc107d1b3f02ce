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

test("a mark has the scan's count of one change", () => {
  const changes = [{ ...createChange('breaking'), scanned: { brokenCount: 31 } }];

  expect(describeMark(changes, { name: 'a' }).label).toBe('Breaks 31');
});

test("the scan's counts of several changes give a lower bound", () => {
  const changes = [31, 4].map(brokenCount => ({
    ...createChange('breaking'),
    scanned: { brokenCount },
  }));

  expect(describeMark(changes, { name: 'a' }).label).toBe('Breaks 31+');
});
