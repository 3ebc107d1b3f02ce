function createResponses(schema) {
  return { 200: { description: 'OK', content: { 'application/json': { schema } } } };
}

/** `GET /refunds` fails closed. */
export const OUTLINE_DESCRIPTION = {
  openapi: '3.1.0',
  info: { title: 'Orders API', version: '1' },
  paths: {
    '/orders': {
      get: {
        summary: 'List orders',
        responses: createResponses({
          type: 'array',
          items: { $ref: '#/components/schemas/Order' },
        }),
      },
    },
    '/orders/{orderId}/shipments/{shipmentId}/tracking-events': {
      delete: { summary: 'Forget a parcel', deprecated: true, responses: {} },
    },
    '/refunds': { get: { responses: createResponses({ $ref: '#/components/schemas/Refund' }) } },
  },
  webhooks: { orderPaid: { post: { responses: {} } } },
  components: { schemas: { Order: { type: 'object', properties: { id: { type: 'string' } } } } },
};

export const OUTLINE_TEXT = JSON.stringify(OUTLINE_DESCRIPTION, null, 2);

/** The same description, above 5 MB. */
export function createLargeOutlineText() {
  return JSON.stringify({ ...OUTLINE_DESCRIPTION, 'x-padding': 'x'.repeat(5 * 1024 * 1024) });
}
