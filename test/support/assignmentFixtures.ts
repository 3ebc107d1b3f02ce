import { createHar, createHarEntry, createJsonBody } from './harFixtures';

function createBody(name: string) {
  return { content: { 'application/json': { schema: { $ref: `#/components/schemas/${name}` } } } };
}

function createDescription(idName: string, paths: object) {
  return JSON.stringify({
    openapi: '3.1.0',
    info: { title: 'Shop', version: '1' },
    paths: {
      '/orders': {
        post: {
          requestBody: createBody('Order'),
          responses: { 201: createBody('Order'), '4XX': createBody('Problem') },
        },
      },
      [`/orders/{${idName}}`]: {
        get: { responses: { 200: createBody('Order') } },
        delete: { responses: { 204: {} } },
      },
      '/customers/{customerId}/payment_methods/{paymentMethodId}/verifications': {
        get: { responses: { default: createBody('Problem') } },
      },
      ...paths,
    },
    webhooks: { orderPaid: { post: { requestBody: createBody('Order'), responses: {} } } },
    components: { schemas: { Order: { required: ['id'] }, Problem: { required: ['title'] } } },
  });
}

/** The candidate renames a path parameter and adds `POST /refunds`. */
export const ASSIGNMENT_API = {
  baseline: createDescription('id', {}),
  candidate: createDescription('orderId', {
    '/refunds': { post: { requestBody: createBody('Order'), responses: {} } },
  }),
};

/** Gives two requests and three responses, and has one form. */
export const ASSIGNMENT_HAR = createHar([
  createHarEntry({
    method: 'POST',
    url: 'https://api.example.com/orders',
    status: 201,
    postData: createJsonBody('{"id":1}'),
    content: createJsonBody('{"id":1}'),
  }),
  createHarEntry({
    method: 'POST',
    url: 'https://api.example.com/orders',
    status: 422,
    postData: createJsonBody('{}'),
    content: createJsonBody('{"title":"No ID"}'),
  }),
  createHarEntry({
    method: 'POST',
    url: 'https://auth.example.com/token',
    postData: { mimeType: 'application/x-www-form-urlencoded', text: 'grant_type=password' },
    content: createJsonBody('{"expires_in":60}'),
  }),
]);
