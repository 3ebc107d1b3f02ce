import type { LoadedDescription } from '../../api/loadDescription';
import type { Content, Located, Operation, Parameter } from '../../api/types';
import type { MessageKind } from '../../schema/types';
import { linkEntry, type GroupEntry, type OutlineEntry, type SchemaEntry } from './OutlineEntry';

type Message = Located & { contents: Content[]; isRequired?: boolean };

function createGroup(
  parent: OutlineEntry,
  step: string,
  fields: Pick<GroupEntry, 'name' | 'pointer' | 'operation' | 'description'>,
  listChildren: (group: GroupEntry) => OutlineEntry[],
): GroupEntry {
  const group: GroupEntry = {
    ...linkEntry(parent, step),
    ...fields,
    kind: 'group',
    listChildren: () => listChildren(group),
  };
  return group;
}

/** The top of a description's outline. Its children are the operations, then the components. */
export function createApiEntry({ description, getSchemas }: LoadedDescription): GroupEntry {
  function findSchema(
    messageKind: MessageKind,
    pointer: string | null,
  ): Pick<SchemaEntry, 'document' | 'nodes' | 'pathStep'> {
    const { document, findEntry } = getSchemas(messageKind);
    const node = pointer === null ? null : findEntry(pointer);
    return { document, nodes: node ? [node] : [], pathStep: '' };
  }

  function listParameterGroups(
    parent: GroupEntry,
    name: string,
    messageKind: MessageKind,
    parameters: Parameter[],
  ): GroupEntry[] {
    const group = createGroup(parent, name, { name, pointer: null }, self =>
      parameters.map(parameter => ({
        ...linkEntry(self, `${parameter.location} ${parameter.name}`),
        ...findSchema(messageKind, parameter.schemaPointer),
        kind: 'parameter',
        name: parameter.name,
        isRequired: parameter.isRequired,
        holder: parameter,
        note: messageKind === 'request' ? `in ${parameter.location}` : undefined,
      })),
    );
    return parameters.length > 0 ? [group] : [];
  }

  function listBodies(
    parent: GroupEntry,
    name: string,
    messageKind: MessageKind,
    message: Message,
  ): OutlineEntry[] {
    const { pointer, contents, isRequired, value } = message;
    if (contents.length === 0) {
      const text = typeof value.description === 'string' ? value.description : undefined;
      return [createGroup(parent, name, { name, pointer, description: text }, () => [])];
    }
    return contents.map(({ mediaType, schemaPointer }, index) => ({
      ...linkEntry(parent, `${name} ${index}`),
      ...findSchema(messageKind, schemaPointer),
      kind: 'body',
      name,
      isRequired,
      holder: message,
      note: mediaType,
    }));
  }

  function listOperationParts(parent: GroupEntry, operation: Operation): OutlineEntry[] {
    const { parameters, requestBody, responses } = operation;
    return [
      ...listParameterGroups(parent, 'Parameters', 'request', parameters),
      ...(requestBody ? listBodies(parent, 'Request body', 'request', requestBody) : []),
      ...responses.flatMap(response => [
        ...listBodies(parent, `${response.status} response`, 'response', response),
        ...listParameterGroups(parent, `${response.status} headers`, 'response', response.headers),
      ]),
    ];
  }

  const top: GroupEntry = {
    key: '',
    parent: null,
    kind: 'group',
    name: '',
    pointer: null,
    listChildren: () => [
      ...description.operations.map(operation => {
        const { name, pointer } = operation;
        const fields = { name: name.label, pointer, operation: name };
        return createGroup(top, `${name.label} ${pointer}`, fields, self =>
          listOperationParts(self, operation),
        );
      }),
      ...Array.from(description.componentPointers, ([name, pointer]): SchemaEntry => ({
        ...linkEntry(top, `$${name}`),
        ...findSchema('response', pointer),
        kind: 'definition',
        name,
      })),
    ],
  };
  return top;
}
