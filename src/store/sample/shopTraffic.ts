import { JSON_MEDIA_TYPE } from '../../engine/api/mediaTypes';
import type { JsonObject } from '../../engine/json/types';
import type { MessageKind } from '../../engine/schema/types';
import type { SamplePayload } from './storeSample';

type Call = {
  method: string;
  path: string;
  status: number;
  bodies: Partial<Record<MessageKind, JsonObject>>;
};

const PRODUCTS = [
  { sku: 'MUG-01', name: 'Mug', price: 1200 },
  { sku: 'TEA-04', name: 'Green tea', price: 650 },
  { sku: 'POT-02', name: 'Teapot', price: 3400 },
];

const ORDER_NUMBERS = [1, 2, 3, 4, 5, 6];

function createCustomer(number: number): JsonObject {
  const country = number % 2 === 0 ? 'DE' : 'FR';
  return { id: `cus_${number}`, email: `customer${number}@shop.example`, country };
}

function createOrder(number: number, status: string): JsonObject {
  return {
    id: `ord_${number}`,
    status,
    total: PRODUCTS[number % PRODUCTS.length].price * number,
    customer: createCustomer(number),
    shippedAt: status === 'shipped' ? '2026-11-03T09:30:00Z' : null,
  };
}

/** Every third order comes from an old client, which sends no `sku`. */
function createOrderCall(number: number): Call {
  const { sku, name } = PRODUCTS[number % PRODUCTS.length];
  const item = { ...(number % 3 !== 0 && { sku }), name, quantity: number };
  const request = { customerId: `cus_${number}`, items: [item] };
  const bodies = { request, response: createOrder(number, 'open') };
  return { method: 'POST', path: '/orders', status: 201, bodies };
}

function createGetCall(path: string, response: JsonObject, status = 200): Call {
  return { method: 'GET', path, status, bodies: { response } };
}

function listCalls(): Call[] {
  return [
    ...ORDER_NUMBERS.map(createOrderCall),
    createGetCall('/orders/ord_1', createOrder(1, 'shipped')),
    createGetCall('/orders/ord_2', createOrder(2, 'paid')),
    createGetCall('/orders/ord_4', createOrder(4, 'on_hold')),
    createGetCall('/orders/ord_9', { message: 'No such order' }, 404),
    createGetCall('/orders', { data: [createOrder(5, 'paid'), createOrder(6, 'open')] }),
    createGetCall('/customers/cus_1', createCustomer(1)),
    createGetCall('/customers/cus_2', createCustomer(2)),
    createGetCall('/products', { data: PRODUCTS }),
    createGetCall('/health', { status: 'ok' }),
  ];
}

export function listShopPayloads(): SamplePayload[] {
  return listCalls().flatMap(({ method, path, status, bodies }, index) =>
    (['request', 'response'] as const)
      .filter(messageKind => bodies[messageKind] !== undefined)
      .map(messageKind => ({
        fileName: `call-${index + 1}-${messageKind}.json`,
        text: `${JSON.stringify(bodies[messageKind], null, 2)}\n`,
        exchange: {
          method,
          host: 'api.shop.example',
          path: `/v1${path}`,
          status,
          mediaType: JSON_MEDIA_TYPE,
          messageKind,
          queryNames: [],
        },
      })),
  );
}
