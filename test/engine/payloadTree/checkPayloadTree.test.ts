import { checkPayloadTree } from '../../../src/engine/payloadTree/checkPayloadTree';
import { parsePayloadTree } from '../../../src/engine/payloadTree/PayloadNode';
import { createReplayer } from '../../../src/engine/replay/createReplayer';
import { SHOP_API } from '../../support/replayApiFixtures';

function check(candidate: object, text: string) {
  const candidateText = JSON.stringify(candidate);
  const replayer = createReplayer({ baselineText: '{}', candidateText, profile: 'subset' });
  return checkPayloadTree(parsePayloadTree(text).root, replayer, {});
}

function checkResponse(path: string, text: string) {
  const { baseline: baselineText, candidate: candidateText } = SHOP_API;
  const replayer = createReplayer({ baselineText, candidateText, profile: 'full' });
  const exchange = {
    method: 'GET',
    host: 'api.example.com',
    path,
    status: 200,
    mediaType: 'application/json',
    messageKind: 'response',
    queryNames: [],
  };
  return checkPayloadTree(parsePayloadTree(text).root, replayer, { exchange });
}

test('errors are in the order of the text', () => {
  const candidate = { properties: { a: { type: 'null' }, b: { type: 'null' } } };

  const { errors } = check(candidate, '{"b":1,"a":1}');

  expect(errors.map(error => error.instancePointer)).toEqual(['/b', '/a']);
});

test('an error names the range that holds its item', () => {
  const text = JSON.stringify({ list: [...Array(250).fill(1), 'x'] });

  const { errors } = check({ properties: { list: { items: { type: 'number' } } } }, text);

  expect(errors[0].rowKeys).toEqual(['/list', '/list~[200,251]', '/list/250']);
});

test.each([
  [{}, 'unconstrained'],
  [{ title: 'Order', properties: { a: {} } }, 'unconstrained'],
  [{ dependentSchemas: {} }, 'failsClosed'],
])('the candidate %j checks nothing, because it is %s', (candidate, reason) => {
  expect(check(candidate, '{"a":1}')).toEqual({ isChecked: false, reason });
});

test('a response is checked against the body of its operation', () => {
  expect(checkResponse('/orders/1', '{"status":"lost"}').errors).toMatchObject([
    { instancePointer: '/status' },
  ]);
});

test.each([
  ['/unknown', 'unmatched'],
  ['/coupons', 'undescribed'],
  ['/reports/2026', 'failsClosed'],
])('a response of %s is not checked, because it is %s', (path, reason) => {
  expect(checkResponse(path, '{}')).toEqual({ isChecked: false, reason });
});
