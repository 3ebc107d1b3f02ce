export const AMOUNT_BASELINE = '{"properties":{"amount":{"type":"number"}}}';
export const AMOUNT_CANDIDATE = '{"properties":{"amount":{"type":"number","exclusiveMinimum":0}}}';

/** `paid.json` is stable and `free.json` is a regression. */
export const AMOUNT_PROJECT = {
  baseline: AMOUNT_BASELINE,
  candidate: AMOUNT_CANDIDATE,
  payloads: { 'paid.json': '{"amount":5}', 'free.json': '{"amount":0}' },
};
