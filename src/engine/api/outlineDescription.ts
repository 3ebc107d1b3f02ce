import type { OpenApiVersion, UnsupportedKeyword } from '../schema/types';
import type { LoadedDescription } from './loadDescription';
import type { OperationName } from './types';

export type OperationOutline = OperationName & {
  pointer: string;
  summary: string | null;
  isDeprecated: boolean;
  hasRequestBody: boolean;
  /** The keys of the responses that have a body. */
  bodyStatuses: string[];
  /** The first reason why it fails closed. */
  fault: UnsupportedKeyword | null;
};

/** What a description declares, as plain data. */
export type ApiOutline = {
  version: OpenApiVersion;
  title: string | null;
  operations: OperationOutline[];
  components: { name: string; pointer: string }[];
};

export function outlineDescription({ description, listFaults }: LoadedDescription): ApiOutline {
  const operations = description.operations.map(operation => {
    const { name, pointer, value, requestBody, responses } = operation;
    return {
      ...name,
      pointer,
      summary: typeof value.summary === 'string' ? value.summary : null,
      isDeprecated: value.deprecated === true,
      hasRequestBody: (requestBody?.contents.length ?? 0) > 0,
      bodyStatuses: responses.flatMap(({ status, contents }) =>
        contents.length > 0 ? status : [],
      ),
      fault: listFaults(operation)[0] ?? null,
    };
  });
  return {
    version: description.version,
    title: description.title,
    operations,
    components: Array.from(description.componentPointers, ([name, pointer]) => ({ name, pointer })),
  };
}
