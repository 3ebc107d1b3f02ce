import type { JsonObject, JsonValue } from '../json/types';
import { isJsonObject } from '../json/values/isJsonObject';
import { OPENAPI_DRAFTS } from '../schema/document/drafts';
import { listComponentPointers } from '../schema/document/listComponentPointers';
import { formatSchemaValue } from '../schema/formatSchemaValue';
import type { OpenApiVersion, UnsupportedKeyword } from '../schema/types';
import { ObjectReader } from './reading/ObjectReader';
import { readOperations } from './reading/readOperations';
import { readSecuritySchemes } from './reading/readSecurity';
import type { ApiDescription } from './types';

const VERSIONS: readonly OpenApiVersion[] = ['2.0', '3.0', '3.1', '3.2'];

function getVersionKeyword(root: JsonObject): 'openapi' | 'swagger' {
  return root.openapi === undefined ? 'swagger' : 'openapi';
}

/** True when the value declares itself as OpenAPI or Swagger. YAML's unquoted `3.0` is a number. */
export function isDescription(value: JsonValue): value is JsonObject {
  const version = isJsonObject(value) ? value[getVersionKeyword(value)] : undefined;
  return typeof version === 'string' || typeof version === 'number';
}

/** Returns null for a version that is not supported. `isDescription(root)` holds. */
export function identifyVersion(root: JsonObject): OpenApiVersion | null {
  const [major, minor = '0'] = String(root[getVersionKeyword(root)]).split('.');
  return VERSIONS.find(version => version === `${major}.${minor}`) ?? null;
}

/** Says why `identifyVersion(root)` is null. */
export function createVersionFault(root: JsonObject): UnsupportedKeyword {
  const keyword = getVersionKeyword(root);
  const reason = `Version ${formatSchemaValue(root[keyword])} is not supported. Use Swagger 2.0 or OpenAPI 3.0 to 3.2`;
  return { pointer: `/${keyword}`, keyword, reason, remedy: null };
}

/** `version` is `identifyVersion(root)`. It reads no schema, and never changes `root`. */
export function readDescription(root: JsonObject, version: OpenApiVersion): ApiDescription {
  const reader = new ObjectReader(root, version);
  const { title } = reader.findObject('/info').value;
  return {
    root,
    version,
    title: typeof title === 'string' ? title : null,
    operations: readOperations(reader),
    securitySchemes: readSecuritySchemes(reader.createChild()),
    componentPointers: listComponentPointers(root, OPENAPI_DRAFTS[version]),
    faults: reader.faults,
  };
}
