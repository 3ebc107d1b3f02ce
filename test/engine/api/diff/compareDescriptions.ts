import { compareOperations } from '../../../../src/engine/api/diff/compareOperations';
import { identifyVersion, readDescription } from '../../../../src/engine/api/readDescription';

export const JSON_CONTENT = { 'application/json': { schema: { type: 'object' } } };

/** A description whose one operation is `POST /orders`. */
export function createApi(operation = {}, rootMembers = {}) {
  return { openapi: '3.1.0', paths: { '/orders': { post: operation } }, ...rootMembers };
}

export function createSwaggerApi(operation = {}, rootMembers = {}) {
  return { swagger: '2.0', paths: { '/orders': { post: operation } }, ...rootMembers };
}

export function createWebhookApi(operation = {}) {
  return { openapi: '3.1.0', webhooks: { orderPaid: { post: operation } } };
}

export function readDescriptions(baseline, candidate) {
  return {
    baseline: readDescription(baseline, identifyVersion(baseline)),
    candidate: readDescription(candidate, identifyVersion(candidate)),
  };
}

export function compareDescriptions(baseline, candidate) {
  return compareOperations(readDescriptions(baseline, candidate));
}

/** Each row as "severity field: message". */
export function listRows(baseline, candidate) {
  return compareDescriptions(baseline, candidate).rows.map(
    ({ severity, field, message }) => `${severity} ${field}: ${message}`,
  );
}
