import { createHar, createHarEntry, createJsonBody } from './harFixtures';

export function createDescriptionText(paths: object, schemas: object = {}) {
  const info = { title: 'Shop API', version: '1' };
  return JSON.stringify({ openapi: '3.1.0', info, paths, components: { schemas } }, null, 2);
}

function createBody(schema: object) {
  return { description: '', content: { 'application/json': { schema } } };
}

export function createOperation({ request, response }: { request?: object; response?: object }) {
  return {
    requestBody: request && createBody(request),
    responses: response ? { 200: createBody(response) } : { 204: { description: '' } },
  };
}

/** `call` is a method and a path, such as "GET /orders/7". */
export function createCall(call: string, bodies: { request?: unknown; response?: unknown }) {
  const [method, path] = call.split(' ');
  const { request, response } = bodies;
  return createHarEntry({
    method,
    url: `https://api.example.com${path}`,
    status: response === undefined ? 204 : 200,
    postData: request === undefined ? undefined : createJsonBody(JSON.stringify(request)),
    content: response === undefined ? {} : createJsonBody(JSON.stringify(response, null, 2)),
  });
}

function createShopDescription(isCandidate: boolean) {
  const getReference = (name: string) => ({ $ref: `#/components/schemas/${name}` });
  const createReader = (name: string) => ({
    get: createOperation({ response: getReference(name) }),
  });
  const item = { type: 'object', required: isCandidate ? ['sku'] : [], properties: { sku: {} } };
  const paths = {
    '/orders': { post: createOperation({ request: { properties: { items: { items: item } } } }) },
    '/orders/{id}': createReader('Order'),
    '/customers': createReader('Customer'),
    '/customers/{id}': createReader('Customer'),
    '/coupons': isCandidate ? undefined : { get: createOperation({ response: {} }) },
    '/reports/{year}': createReader(isCandidate ? 'Report' : 'Order'),
    '/health': { get: createOperation({}) },
  };
  const statuses = isCandidate ? ['open', 'paid', 'on_hold'] : ['open', 'paid'];
  const customer = { id: { type: 'integer' }, ...(!isCandidate && { email: { type: 'string' } }) };
  return createDescriptionText(paths, {
    Order: { type: 'object', properties: { status: { enum: statuses } } },
    Customer: { type: 'object', required: Object.keys(customer), properties: customer },
  });
}

/**
 * The candidate requires `sku` in requests, adds an order status, removes `Customer.email` and
 * GET /coupons, and has a broken reference in GET /reports/{year}.
 */
export const SHOP_API = {
  baseline: createShopDescription(false),
  candidate: createShopDescription(true),
  traffic: createHar([
    createCall('POST /orders', { request: { items: [{ quantity: 1 }] } }),
    createCall('POST /orders', { request: { items: [{ sku: 'A-1' }, { quantity: 2 }] } }),
    createCall('POST /orders', { request: { items: [{ sku: 'B-2' }] } }),
    createCall('GET /orders/1', { response: { status: 'paid' } }),
    createCall('GET /orders/2', { response: { status: 'on_hold' } }),
    createCall('GET /customers/7', { response: { id: 7, email: 'buyer@example.com' } }),
    createCall('GET /coupons', { response: [] }),
    createCall('GET /reports/2026', { response: { status: 'open' } }),
    createCall('GET /carts/1', { response: { items: [] } }),
    createCall('GET /carts/2', { response: { items: [] } }),
  ]),
};
