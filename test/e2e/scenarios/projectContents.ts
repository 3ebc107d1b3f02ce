import { AMOUNT_BASELINE, AMOUNT_CANDIDATE } from '../../support/orderFixtures';
import type { ProjectContent } from '../support/projects';

/** Each name has 80 characters. */
export const LONG_PROJECT_NAME =
  'Billing webhooks from the payment provider, staging and production, 東京 и Москва.';
export const LONG_FILE_NAME =
  'webhook-delivery-from-the-staging-payment-provider-2027-01-09T10-42-00Z-001.json';

const DEEP_PATH = [
  'customer',
  'shipping_address',
  'verification_details',
  'third_party_provider',
  '配送先住所の確認結果',
];

export function formatJson(value: unknown): string {
  return JSON.stringify(value, null, 2);
}

export function createList<Item>(length: number, createItem: (index: number) => Item): Item[] {
  return Array.from({ length }, (_, index) => createItem(index));
}

/** The schema that applies `schema` five levels deep. */
export function nestSchema(schema: object): object {
  return DEEP_PATH.reduceRight((inner, name) => ({ properties: { [name]: inner } }), schema);
}

/** Every third order has the amount 0. */
export function createOrder(index: number): object {
  const amount = index % 3 === 0 ? 0 : 5 + ((index * 37) % 500);
  return { id: `ord_${10480 + index}`, amount, currency: 'EUR', items: [{ sku: 'KTL-110' }] };
}

/** Every third payload is a regression. */
export function createOrderProject(payloadCount: number): ProjectContent {
  const entries = createList(payloadCount, index => [
    `order-${10480 + index}.json`,
    formatJson(createOrder(index)),
  ]);
  return {
    baseline: AMOUNT_BASELINE,
    candidate: AMOUNT_CANDIDATE,
    payloads: Object.fromEntries(entries),
  };
}

const PAYMENT_BRANCHES = ['card', 'iban', 'wallet'].map(kind => ({
  title: `${kind} payment`,
  required: ['kind', `${kind}Number`],
  properties: { kind: { const: kind } },
}));

/** Long names, deep pointers, non-Latin text, a union and a payload with 260 errors. */
export const AWKWARD_PROJECT: ProjectContent = {
  name: LONG_PROJECT_NAME,
  baseline: '{"type":"object"}',
  candidate: formatJson({
    properties: {
      ...nestSchema({ enum: ['確認済み', 'Проверено', 'تم التحقق'] }).properties,
      list: { items: { type: 'string' } },
      payment: { oneOf: PAYMENT_BRANCHES },
    },
  }),
  payloads: {
    [LONG_FILE_NAME]: formatJson(
      DEEP_PATH.reduceRight((inner, name) => ({ [name]: inner }), '未確認'),
    ),
    '注文-東京-заказ.json': formatJson({ payment: { kind: 'card', ibanNumber: 'DE89' } }),
    'many-errors.json': formatJson({ list: createList(260, index => index) }),
    'trailing-comma.json': '{\n  "a": 1,\n  "b": [1,2,]\n}',
    'array.json': '[]',
  },
};

function createBoundsSchema(isCandidate: boolean): string {
  const codes = createList(150, index => `CURRENCY_${index}`);
  const pattern = isCandidate
    ? '^[A-Z]{2}(-[A-Z0-9]{1,3})?$|^(unknown|not-applicable)$'
    : '^[A-Z]{2}-[A-Z0-9]{1,3}$';
  return formatJson({
    required: isCandidate ? ['id', 'customer_reference_number_for_invoicing'] : ['id'],
    properties: {
      id: { type: isCandidate ? 'string' : 'integer' },
      currency: { enum: isCandidate ? [...codes.slice(3), 'JPY'] : codes },
      ...nestSchema({ type: isCandidate ? ['string', 'null'] : 'string', pattern }).properties,
    },
  });
}

export const LONG_DIFF_PROJECT: ProjectContent = {
  baseline: createBoundsSchema(false),
  candidate: createBoundsSchema(true),
  payloads: { 'order.json': '{"id":1,"currency":"CURRENCY_0"}' },
};
