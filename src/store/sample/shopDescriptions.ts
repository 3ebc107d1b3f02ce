import type { JsonObject } from '../../engine/json/types';

const STRING = { type: 'string' };
const ID = { type: 'string', readOnly: true };
const CENTS = { type: 'integer', minimum: 0 };
const ID_PARAMETER = { name: 'id', in: 'path', required: true, schema: STRING };

function createReference(name: string): JsonObject {
  return { $ref: `#/components/schemas/${name}` };
}

function createObject(required: string[], properties: JsonObject): JsonObject {
  return { type: 'object', required, properties };
}

function createBody(description: string, schema: JsonObject): JsonObject {
  return { description, content: { 'application/json': { schema } } };
}

function createReadOperation(componentName: string): JsonObject {
  const name = componentName.toLowerCase();
  return {
    summary: `Get one ${name}`,
    parameters: [ID_PARAMETER],
    responses: {
      200: createBody(`The ${name}`, createReference(componentName)),
      404: createBody(`No such ${name}`, createReference('Error')),
    },
  };
}

function createListOperation(componentName: string, maxLimit: number): JsonObject {
  const page = createObject(['data'], {
    data: { type: 'array', items: createReference(componentName) },
  });
  return {
    summary: `List ${componentName.toLowerCase()}s`,
    parameters: [{ name: 'limit', in: 'query', schema: { type: 'integer', maximum: maxLimit } }],
    responses: { 200: createBody('One page', page) },
  };
}

function createAddOperation(componentName: string, requestName: string): JsonObject {
  const name = componentName.toLowerCase();
  return {
    summary: `Add one ${name}`,
    requestBody: { required: true, ...createBody(`The ${name}`, createReference(requestName)) },
    responses: { 201: createBody(`The stored ${name}`, createReference(componentName)) },
  };
}

const BASELINE_SCHEMAS = {
  Customer: createObject(['id', 'email', 'country'], { id: ID, email: STRING, country: STRING }),
  Product: createObject(['sku', 'name', 'price'], { sku: STRING, name: STRING, price: CENTS }),
  NewOrder: createNewOrder(['name', 'quantity'], {}),
  Order: createOrder(['open', 'paid', 'shipped', 'cancelled']),
  Error: createObject(['message'], { message: STRING }),
};

const CANDIDATE_SCHEMAS = {
  ...BASELINE_SCHEMAS,
  Customer: createObject(['id', 'country'], { id: ID, country: STRING }),
  NewOrder: createNewOrder(['sku', 'name', 'quantity'], {
    giftNote: { type: 'string', maxLength: 200 },
  }),
  Order: createOrder(['open', 'paid', 'on_hold', 'shipped', 'cancelled']),
};

function createNewOrder(requiredItemNames: string[], otherProperties: JsonObject): JsonObject {
  const item = createObject(requiredItemNames, {
    sku: STRING,
    name: STRING,
    quantity: { type: 'integer', minimum: 1 },
  });
  return createObject(['customerId', 'items'], {
    customerId: STRING,
    items: { type: 'array', items: item },
    ...otherProperties,
  });
}

function createOrder(statuses: string[]): JsonObject {
  return createObject(['id', 'status', 'total', 'customer'], {
    id: ID,
    status: { type: 'string', enum: statuses },
    total: CENTS,
    customer: createReference('Customer'),
    shippedAt: { type: 'string', format: 'date-time', nullable: true },
  });
}

const BASELINE_PATHS = {
  '/orders': {
    get: createListOperation('Order', 100),
    post: createAddOperation('Order', 'NewOrder'),
  },
  '/orders/{id}': { get: createReadOperation('Order') },
  '/customers': { post: createAddOperation('Customer', 'Customer') },
  '/customers/{id}': { get: createReadOperation('Customer') },
  '/products': { get: createListOperation('Product', 100) },
  '/products/{id}': { get: createReadOperation('Product') },
};

const CANDIDATE_PATHS = {
  ...BASELINE_PATHS,
  '/customers': { get: createListOperation('Customer', 100), ...BASELINE_PATHS['/customers'] },
  '/products': { get: createListOperation('Product', 50) },
  '/products/{id}': { get: { ...createReadOperation('Product'), deprecated: true } },
};

function formatDescription(version: string, paths: JsonObject, schemas: JsonObject): string {
  const description = {
    openapi: '3.0.3',
    info: { title: 'Shop API', version },
    servers: [{ url: 'https://api.shop.example/v1' }],
    paths,
    components: { schemas },
  };
  return `${JSON.stringify(description, null, 2)}\n`;
}

export function formatShopBaseline(): string {
  return formatDescription('1.4.0', BASELINE_PATHS, BASELINE_SCHEMAS);
}

export function formatShopCandidate(): string {
  return formatDescription('1.5.0', CANDIDATE_PATHS, CANDIDATE_SCHEMAS);
}
