import fc from 'fast-check';
import { createReplayer } from '../../../src/engine/replay/createReplayer';
import { getPropertyParameters } from '../../support/getPropertyParameters';

function createDescriptionText(bound, statuses) {
  const createContent = keyword => ({
    'application/json': { schema: { [keyword]: bound } },
    'application/problem+json': {},
  });
  const operation = {
    requestBody: { content: createContent('minimum') },
    responses: Object.fromEntries(
      statuses.map(status => [status, { description: '', content: createContent('maximum') }]),
    ),
  };
  return JSON.stringify({
    openapi: '3.1.0',
    info: { title: 'Orders', version: '1' },
    paths: { '/orders': { post: operation, put: operation }, '/orders/{id}': { put: operation } },
  });
}

test('a replayer that has routed other calls agrees with a new one', () => {
  const schemas = {
    baselineText: createDescriptionText(1, ['200', '4XX', '500']),
    candidateText: createDescriptionText(2, ['200', '404', '4XX']),
    profile: 'full',
  };
  const exchanges = fc.record({
    method: fc.constantFrom('POST', 'PUT'),
    host: fc.constant('example.com'),
    path: fc.constantFrom('/orders', '/orders/1', '/orders/2'),
    status: fc.constantFrom(200, 400, 404, 500),
    mediaType: fc.constantFrom('application/json', 'application/problem+json'),
    messageKind: fc.constantFrom('request', 'response'),
    queryNames: fc.constant([]),
  });
  const replayer = createReplayer(schemas);
  const property = fc.property(exchanges, fc.integer({ min: 0, max: 3 }), (exchange, instance) => {
    expect(replayer.replayInstance(instance, { exchange })).toEqual(
      createReplayer(schemas).replayInstance(instance, { exchange }),
    );
  });
  fc.assert(property, getPropertyParameters(200));
});
