import type { JsonObject } from '../json/types';
import type {
  MessageKind,
  MessageRole,
  OpenApiVersion,
  SchemaSide,
  UnsupportedKeyword,
} from '../schema/types';

/** An object of the description, after resolving `$ref`, and where it stands. */
export type Located = { pointer: string; value: JsonObject };

/** One media type of a body. `mediaType` is in lower case and has no parameters. */
export type Content = Located & {
  mediaType: string;
  /** Null when the media type has no schema, so that any body is allowed. */
  schemaPointer: string | null;
};

/** A parameter or a response header. `location` is the value of `in`. */
export type Parameter = Located & {
  name: string;
  location: string;
  isRequired: boolean;
  /** It equals `pointer` in Swagger 2.0, where the object holds the schema's keywords itself. */
  schemaPointer: string | null;
};

export type RequestBody = Located & { isRequired: boolean; contents: Content[] };

/** `status` is a code, a range such as `2XX`, or `default`. */
export type ApiResponse = Located & { status: string; headers: Parameter[]; contents: Content[] };

/** A client must meet one of `alternatives`, each of which maps scheme names to scopes. */
export type Security = { pointer: string; alternatives: Record<string, string[]>[] };

/** `url` has its variables replaced by values, so one Server Object can give several. */
export type Server = { pointer: string; url: string; host: string | null; basePath: string };

/** Plain data that identifies an operation. */
export type OperationName = {
  /** Equal for the same operation in two versions, whatever its path parameters are called. */
  key: string;
  /** Text for users, such as `GET /orders/{id}`. */
  label: string;
  kind: 'path' | 'webhook' | 'callback';
  /** In upper case. */
  method: string;
  /** The path template, or the name of the webhook or callback. */
  path: string;
};

export type Operation = Located & {
  name: OperationName;
  /** The key of the operation that declares this callback. */
  parentKey: string | null;
  servers: Server[];
  /** Includes those of the path item. A Swagger 2.0 body parameter is `requestBody` instead. */
  parameters: Parameter[];
  requestBody: RequestBody | null;
  responses: ApiResponse[];
  security: Security;
  /** What could not be read, such as a broken reference. Faults of its schemas are not included. */
  faults: UnsupportedKeyword[];
};

/** The same structure for Swagger 2.0 and each version of OpenAPI 3. */
export type ApiDescription = {
  root: JsonObject;
  version: OpenApiVersion;
  title: string | null;
  operations: Operation[];
  securitySchemes: Map<string, Located>;
  /** The pointer of each named schema. */
  componentPointers: Map<string, string>;
  /** What keeps every operation from being read, such as `paths` that is no object. */
  faults: UnsupportedKeyword[];
};

/** What is kept of the HTTP call that a payload was part of. */
export type HttpExchange = {
  method: string;
  host: string;
  path: string;
  /** Null when the call has no response. */
  status: number | null;
  /** Of the payload, in lower case and without parameters. Empty when it is unknown. */
  mediaType: string;
  messageKind: MessageKind;
  queryNames: string[];
};

/** The user's choice of a payload's schema. `status` is a key of `responses`, or null for a request. */
export type Assignment =
  | { kind: 'operation'; operationKey: string; label: string; status: string | null }
  | { kind: 'component'; name: string; messageKind: MessageKind };

/** What selects a payload's schema in an API project. `assignment` takes precedence. */
export type PayloadAddress = { exchange?: HttpExchange; assignment?: Assignment };

/** The body that describes a payload on one side. */
export type Route = {
  /** Null for a payload that is assigned to a component. */
  operation: Operation | null;
  /** The label of the operation, or the name of the component. */
  label: string;
  messageKind: MessageKind;
  /** The matching key of `responses`. Null for a request or a component. */
  status: string | null;
  content: Content | null;
  schemaPointer: string | null;
};

/** The first part of a payload's address that the description lacks. */
export type RouteMiss = {
  missingPart: 'address' | 'operation' | 'component' | 'status' | 'body' | 'mediaType';
  /** The operation, if only a later part is missing. */
  operation: Operation | null;
};

export type RouteResult = { ok: true; route: Route } | ({ ok: false } & RouteMiss);

/** A route as plain data. It is the baseline's, unless only the candidate has one. */
export type RouteSummary = Pick<Route, 'label' | 'messageKind' | 'status'> & {
  operation: OperationName | null;
  role: MessageRole;
  /** The side that cannot route the payload. */
  missingSide: SchemaSide | null;
  /** True when the operation fails closed on a side, so that the verdict is no finding. */
  failsClosed: boolean;
};
