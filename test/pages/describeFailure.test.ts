import { describeFailure } from '../../src/pages/shared/actions/describeFailure';

test.each([
  [
    'documentBytes',
    6_500_000,
    'big.json',
    '“big.json” is 6.2 MB. The limit for a payload or schema is 5 MB.',
  ],
  [
    'documentBytes',
    5_242_881,
    null,
    'This text is 5,242,881 bytes. The limit for a payload or schema is 5,242,880 bytes.',
  ],
  [
    'payloadCount',
    2001,
    null,
    'This project would have 2,001 payloads. The limit for a project is 2,000.',
  ],
] as const)(
  'exceeding %s with %d names the limit and the figure',
  (limitName, actualValue, fileName, expected) => {
    expect(describeFailure({ code: 'limitExceeded', limitName, actualValue, fileName })).toBe(
      expected,
    );
  },
);

test('a detail for developers is not shown', () => {
  expect(describeFailure({ code: 'unexpected', detail: 'TypeError: x' })).toBe(
    'Something went wrong. Try again, or restart the app.',
  );
});
