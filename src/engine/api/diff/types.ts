import type { Sides } from '../../schema/comparison/sides';
import type { MessageKind, MessageRole } from '../../schema/types';

/** Two schemas that describe the same body, parameter or response header of an operation. */
export type SchemaSite = {
  operationIndex: number;
  messageKind: MessageKind;
  role: MessageRole;
  /** Text for users, such as "200 response", "request body" or "query parameter". */
  location: string;
  /** The name of the parameter or of the response header. Null for a body. */
  parameterName: string | null;
  /** The key of `responses` on each side. Null for a request. */
  statuses: Sides<string> | null;
  /** Null for a parameter or a response header. */
  mediaTypes: Sides<string> | null;
  /** True when the values travel as text, as in a query, a header, a form or XML. */
  isText: boolean;
  schemaPointers: Sides<string>;
};
