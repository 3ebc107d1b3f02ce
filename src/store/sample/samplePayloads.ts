type OrderItem = { sku?: string; name: string; quantity: number };
type Order = {
  amount: number | string;
  currency: string;
  note?: string | null;
  items: OrderItem[];
};
type SamplePayload = { fileName: string; text: string };

const KETTLE = { sku: 'KTL-110', name: 'Gooseneck kettle', quantity: 1 };
const GRINDER = { sku: 'GRD-204', name: 'Hand grinder', quantity: 1 };
const FILTERS = { sku: 'FLT-002', name: 'Paper filters', quantity: 3 };
const BEANS = { sku: 'BNS-750', name: 'House blend, 750 g', quantity: 2 };
const GIFT_WRAP = { name: 'Gift wrap', quantity: 1 };
const ENGRAVING = { name: 'Engraving', quantity: 1 };

function createOrder(orderNumber: number, order: Order): SamplePayload {
  return {
    fileName: `order-${orderNumber}.json`,
    text: `${JSON.stringify({ id: `ord_${orderNumber}`, ...order }, null, 2)}\n`,
  };
}

function addTrailingComma(payload: SamplePayload): SamplePayload {
  return { ...payload, text: payload.text.replace(']\n}', '],\n}') };
}

/** Against the sample schemas, these orders give each of the five verdicts. */
export const SAMPLE_PAYLOADS: SamplePayload[] = [
  createOrder(10471, { amount: 64.9, currency: 'EUR', items: [KETTLE] }),
  createOrder(10476, { amount: 112.4, currency: 'USD', items: [GRINDER, BEANS] }),
  createOrder(10482, { amount: 0, currency: 'EUR', note: 'Replacement', items: [KETTLE] }),
  createOrder(10490, { amount: 14.7, currency: 'GBP', items: [FILTERS] }),
  createOrder(10497, { amount: 79, currency: 'EUR', note: null, items: [GRINDER] }),
  createOrder(10503, { amount: 69.4, currency: 'EUR', items: [KETTLE, GIFT_WRAP] }),
  createOrder(10511, { amount: 0, currency: 'USD', note: 'Paid by gift card', items: [BEANS] }),
  createOrder(10524, { amount: 48.1, currency: 'USD', items: [BEANS, FILTERS] }),
  createOrder(10538, { amount: 83.5, currency: 'CHF', items: [GRINDER] }),
  createOrder(10549, { amount: 33.4, currency: 'EUR', note: 'Leave at the door', items: [BEANS] }),
  createOrder(10562, { amount: 91, currency: 'GBP', items: [ENGRAVING, GRINDER] }),
  createOrder(10577, { amount: 143.9, currency: 'EUR', items: [KETTLE, GRINDER] }),
  createOrder(10590, { amount: 14.7, currency: 'USD', note: null, items: [FILTERS] }),
  createOrder(10604, { amount: 0, currency: 'GBP', note: 'Free sample', items: [FILTERS] }),
  createOrder(10618, { amount: -64.9, currency: 'EUR', note: 'Refund', items: [KETTLE] }),
  createOrder(10633, { amount: '33.40', currency: 'EUR', items: [BEANS] }),
  createOrder(10645, { amount: 98.3, currency: 'USD', items: [KETTLE, BEANS] }),
  createOrder(10659, { amount: 52.6, currency: 'EUR', items: [BEANS, FILTERS, GIFT_WRAP] }),
  addTrailingComma(createOrder(10670, { amount: 79, currency: 'GBP', items: [GRINDER] })),
  createOrder(10688, { amount: 79.6, currency: 'EUR', items: [KETTLE, FILTERS] }),
  createOrder(10702, { amount: 33.4, currency: 'GBP', note: null, items: [BEANS] }),
  createOrder(10715, { amount: 93.7, currency: 'USD', items: [GRINDER, FILTERS] }),
  createOrder(10733, { amount: 0, currency: 'EUR', note: 'Loyalty reward', items: [BEANS] }),
  createOrder(10741, { amount: 64.9, currency: 'USD', items: [KETTLE] }),
];
