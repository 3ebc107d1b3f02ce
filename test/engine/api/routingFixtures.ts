import { identifyVersion, readDescription } from '../../../src/engine/api/readDescription';

export function createBody(schema: unknown = {}, mediaType = 'application/json') {
  return { content: { [mediaType]: { schema } } };
}

export function createGetItem(schema: unknown = {}) {
  return { get: { responses: { 200: createBody(schema) } } };
}

export function createRoot(paths: object, members: object = {}) {
  return { openapi: '3.1.0', info: { title: 'Shop' }, paths, ...members };
}

export function readRoot(root) {
  return readDescription(root, identifyVersion(root));
}

export function createAddress(path: string, overrides: object = {}) {
  const exchange = {
    method: 'GET',
    host: 'api.example.com',
    path,
    status: 200,
    mediaType: 'application/json',
    messageKind: 'response',
    queryNames: [],
  };
  return { exchange: { ...exchange, ...overrides } };
}
