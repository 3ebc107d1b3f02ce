import { strToU8, zipSync } from 'fflate';
import { createHar, createHarEntry, createJsonBody } from './harFixtures';
import { createJsonFile } from './schemaFileFixtures';

export function createBody(schema: unknown) {
  return { content: { 'application/json': { schema } } };
}

export function createGetItem(schema: unknown) {
  return { get: { responses: { 200: createBody(schema) } } };
}

/** Two operations, of which one has only an inline schema. */
export function createOrdersApi(order: object = { required: ['id'] }) {
  return {
    openapi: '3.0.3',
    info: { title: 'Orders API', version: '1' },
    paths: {
      '/orders': { post: { requestBody: createBody({ type: 'object' }), responses: { 204: {} } } },
      '/orders/{id}': createGetItem({ $ref: '#/components/schemas/Order' }),
    },
    components: {
      schemas: { Order: { type: 'object', properties: { id: { type: 'integer' } }, ...order } },
    },
  };
}

export const API_BASELINE = createJsonFile('orders-2026-11.json', createOrdersApi());

/** Its responses may lack `id`. */
export const API_CANDIDATE = createJsonFile('orders-2027-01.json', createOrdersApi({}));

/** `GET /orders/{id}` reaches a file that is not picked with it. */
export const INCOMPLETE_API = createJsonFile(
  'orders-next.json',
  createOrdersApi({ properties: { total: { $ref: './money.yaml' } } }),
);

export const MONEY_FILE = { name: 'money.yaml', content: 'type: number\n' };

/** Three bodies match the two operations, and three match none. */
export const ORDER_TRAFFIC = {
  name: 'checkout.har',
  content: createHar([
    createHarEntry({
      method: 'POST',
      url: 'https://api.example.com/orders',
      status: 204,
      postData: createJsonBody('{"sku":"a"}'),
      content: { size: 0, mimeType: 'x-unknown' },
    }),
    ...[
      ['api.example.com/orders/1', 200],
      ['api.example.com/orders/2', 200],
      ['api.example.com/orders/3', 418],
      ['metrics.example.com/events/17', 200],
      ['metrics.example.com/events/18', 200],
    ].map(([url, status]) =>
      createHarEntry({ url: `https://${url}`, status, content: createJsonBody('{"id":1}') }),
    ),
  ]),
};

export function createZipFile(name: string, textsByName: Record<string, string>) {
  const entries = Object.entries(textsByName).map(([path, text]) => [path, strToU8(text)]);
  return { name, content: zipSync(Object.fromEntries(entries)) };
}

export const TWO_API_ZIP = createZipFile('apis.zip', {
  'apis/admin/openapi.json': API_BASELINE.content,
  'apis/public/openapi.json': API_CANDIDATE.content,
  'apis/package.json': '{"name":"apis"}',
});
