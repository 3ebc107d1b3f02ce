import { isRespelling } from '../../../src/engine/text/isRespelling';

test.each([
  ['user_id', 'userId', true],
  ['in-progress', 'IN_PROGRESS', true],
  ['canceled', 'cancelled', true],
  ['grey_scale', 'gray_scale', true],
  ['date', 'rate', false],
  ['line1', 'line2', false],
  ['1.10', '11.0', false],
  ['line_1', 'line1', true],
  ['tier-2', 'TIER_2', true],
  ['utf-8', 'utf8', true],
  ['1-2', '12', false],
  ['user.id', 'userId', true],
  ['-1', '1', false],
  ['-name', 'name', false],
  ['A-', 'A', false],
  ['A-', 'A+', false],
  ['UTC-5', 'UTC5', false],
  ['sort -name', 'sort name', false],
  ['.5', '5', false],
  ['first', 'firstName', false],
])('isRespelling(%j, %j) is %s', (left, right, expected) => {
  expect(isRespelling(left, right)).toBe(expected);
});
