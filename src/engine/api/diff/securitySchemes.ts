import type { JsonObject, JsonValue } from '../../json/types';
import { isJsonObject } from '../../json/values/isJsonObject';
import { mapSides, type Sides } from '../../schema/comparison/sides';
import type { ApiDescription, Located } from '../types';
import { pairItems } from './pairItems';

/** `settings` has what a client depends on, under the same names in every version of OpenAPI. */
export type SecurityScheme = { name: string; pointer: string; settings: Map<string, string> };

const SWAGGER_FLOW_NAMES = new Map([
  ['application', 'clientCredentials'],
  ['accessCode', 'authorizationCode'],
]);

const SCHEME_KEYWORDS = ['type', 'in', 'name', 'scheme', 'bearerFormat', 'openIdConnectUrl'];
const FLOW_KEYWORDS = ['authorizationUrl', 'deviceAuthorizationUrl', 'tokenUrl', 'refreshUrl'];

function listEntries(value: JsonValue | undefined): [string, JsonValue][] {
  return isJsonObject(value) ? Object.entries(value) : [];
}

function normalizeScheme(scheme: JsonObject): JsonObject {
  const { type, flow, name } = scheme;
  if (type === 'basic') {
    return { type: 'http', scheme: 'basic' };
  }
  if (typeof flow === 'string') {
    return { type, flows: { [SWAGGER_FLOW_NAMES.get(flow) ?? flow]: scheme } };
  }
  // RFC 9110 makes the names of headers and of authentication schemes case-insensitive.
  if (typeof scheme.scheme === 'string') {
    return { ...scheme, scheme: scheme.scheme.toLowerCase() };
  }
  return scheme.in === 'header' ? { ...scheme, name: String(name).toLowerCase() } : scheme;
}

/** The name of a setting is its keyword, followed for a flow or a scope by what tells it apart. */
function readScheme(name: string, { pointer, value }: Located): SecurityScheme {
  const scheme = normalizeScheme(value);
  const entries = SCHEME_KEYWORDS.map((keyword): [string, unknown] => [keyword, scheme[keyword]]);
  for (const [flowName, flow] of listEntries(scheme.flows)) {
    if (isJsonObject(flow) && !flowName.startsWith('x-')) {
      entries.push([`flows ${flowName}`, flowName]);
      FLOW_KEYWORDS.forEach(keyword => entries.push([`${keyword} ${flowName}`, flow[keyword]]));
      listEntries(flow.scopes).forEach(([scope]) => entries.push([`scopes ${scope}`, scope]));
    }
  }
  const settings = entries.filter(
    (entry): entry is [string, string] => typeof entry[1] === 'string',
  );
  return { name, pointer, settings: new Map(settings) };
}

function getDefinitionKey({ settings }: SecurityScheme): string {
  const entries = Array.from(settings).filter(([name]) => !name.startsWith('scopes '));
  return JSON.stringify(entries.sort());
}

/** Pairs schemes by name, and then renamed ones by definition. */
export function pairSecuritySchemes(
  descriptions: Sides<ApiDescription>,
): Sides<SecurityScheme | null>[] {
  const schemes = mapSides(descriptions, ({ securitySchemes }) =>
    Array.from(securitySchemes, ([name, scheme]) => readScheme(name, scheme)),
  );
  return pairItems(schemes, ({ name }) => name, getDefinitionKey);
}
