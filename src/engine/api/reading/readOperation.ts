import type {
  ApiResponse,
  Located,
  Operation,
  OperationName,
  Parameter,
  RequestBody,
} from '../types';
import { isNotExtension, type ObjectReader } from './ObjectReader';
import { readContents, readSwaggerContents } from './readContents';
import { readParameter, readParameters } from './readParameters';
import { readSecurity } from './readSecurity';
import { readServers } from './readServers';

/** `pathItems` are the target of the path item's `$ref`, if it has one, and the path item itself. */
export type OperationSource = Pick<Operation, 'parentKey'> & {
  name: OperationName;
  object: Located;
  pathItems: Located[];
};

function readRequestBody(
  reader: ObjectReader,
  operation: Located,
  bodyParameter: Parameter | undefined,
): RequestBody | null {
  const body = bodyParameter ?? reader.readMember(operation, 'requestBody');
  if (body === null) {
    return null;
  }
  const contents =
    bodyParameter === undefined
      ? readContents(reader, body)
      : readSwaggerContents(reader, operation, 'consumes', body);
  const { pointer, value } = body;
  return { pointer, value, isRequired: value.required === true, contents };
}

function readResponses(reader: ObjectReader, operation: Located): ApiResponse[] {
  const responses = reader.listMembers(reader.readMember(operation, 'responses'), isNotExtension);
  return responses.map(response => ({
    pointer: response.pointer,
    value: response.value,
    status: response.name === 'default' ? response.name : response.name.toUpperCase(),
    headers: reader
      .listMembers(reader.readMember(response, 'headers'))
      .map(header => readParameter(reader, header, header.name, 'header')),
    contents:
      reader.version === '2.0'
        ? readSwaggerContents(reader, operation, 'produces', response)
        : readContents(reader, response),
  }));
}

/** The faults of `reader`, also those that it gains later, are the operation's. */
export function readOperation(
  reader: ObjectReader,
  { name, parentKey, object, pathItems }: OperationSource,
): Operation {
  const owners = pathItems.concat(object);
  const parameters = readParameters(reader, owners);
  const bodyParameter = parameters.filter(({ location }) => location === 'body').pop();
  return {
    pointer: object.pointer,
    value: object.value,
    name,
    parentKey,
    servers: readServers(reader, owners),
    parameters: parameters.filter(({ location }) => location !== 'body'),
    requestBody: readRequestBody(reader, object, bodyParameter),
    responses: readResponses(reader, object),
    security: readSecurity(reader, object),
    faults: reader.faults,
  };
}
