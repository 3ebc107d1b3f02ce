import { editMembers, type MemberEdit } from '../../engine/bundle/editMembers';
import type { SchemaFile } from '../../engine/bundle/types';
import { parseJson } from '../../engine/json/parsing/parseJson';
import type { JsonObject, JsonValue } from '../../engine/json/types';
import { isJsonObject } from '../../engine/json/values/isJsonObject';
import { formatPointer } from '../../engine/pointer/formatPointer';
import { getValueAtPointer } from '../../engine/pointer/getValueAtPointer';
import { locatePointers } from '../../engine/pointer/locatePointer';
import { parsePointer } from '../../engine/pointer/parsePointer';
import {
  createSchemaDocument,
  type SchemaReference,
} from '../../engine/schema/document/createSchemaDocument';
import { decodeFragment } from '../../engine/schema/document/resolveUri';
import { getNodePointer, type SchemaNode } from '../../engine/schema/document/SchemaNode';
import { DIALECTS_BY_DRAFT } from '../../engine/schema/keywords/dialects';
import { FormatError } from '../FormatError';
import { isBesideReference, listVersion30Edits } from './listVersion30Edits';
import { normalizeStringEscapes } from './normalizeStringEscapes';
import type { OpenApiDescription } from './readOpenApiDescription';

/** One schema of the description. `name` is a generated URI and `label` is its name for users. */
export type ComponentFile = SchemaFile & { label: string };

type Component = { pointer: string; uri: string; label: string; edits: MemberEdit[] };

const COMPONENTS_PATH = ['components', 'schemas'];
/** JSON Schema 2020-12 plus annotations. */
const OPENAPI_DIALECT = /^https:\/\/spec\.openapis\.org\/oas\/3\.1\/dialect\//;

function listDialectEdits(node: SchemaNode, defaultDialect: JsonValue | undefined): MemberEdit[] {
  const { $schema = node.parent === null ? defaultDialect : undefined } = node.schema as JsonObject;
  if (typeof $schema !== 'string') {
    return [];
  }
  const member = { pointer: getNodePointer(node), key: '$schema' };
  return OPENAPI_DIALECT.test($schema)
    ? [{ ...member, kind: 'remove' }]
    : [{ ...member, kind: 'set', valueText: JSON.stringify($schema) }];
}

/**
 * Converts the component, and each schema that it can reach, to a JSON Schema file for the bundler.
 * The component comes first. Throws FormatError.
 */
export function splitIntoSchemaFiles(
  { version, jsonText, componentNames }: OpenApiDescription,
  componentName: string,
): ComponentFile[] {
  const parseResult = parseJson(jsonText);
  if (!parseResult.ok) {
    throw new Error(`jsonText is not valid JSON: ${parseResult.error.message}`);
  }
  const description = parseResult.value;
  const componentsByPointer = new Map<string, Component>();
  const identifiedPaths = componentNames
    .map(name => COMPONENTS_PATH.concat(name))
    .filter(path => getValueAtPointer(description, formatPointer(path.concat('$id'))));

  function addComponent(tokens: string[]): Component {
    const pointer = formatPointer(tokens);
    const isNamed = pointer.startsWith('/components/schemas/');
    const label = isNamed ? tokens[COMPONENTS_PATH.length] : tokens.slice(1).join('.');
    // The numbered directory keeps a relative reference from resolving to another component.
    const uri = `openapi:/${componentsByPointer.size}/${encodeURIComponent(label)}`;
    const component = componentsByPointer.get(pointer) ?? { pointer, uri, label, edits: [] };
    componentsByPointer.set(pointer, component);
    return component;
  }

  /** In OpenAPI 3.1, a reference that looks external can name the `$id` of a component. */
  function addIdentifiedComponents(): void {
    identifiedPaths.splice(0).forEach(addComponent);
  }

  function listReferenceEdits(reference: SchemaReference, label: string): MemberEdit[] {
    const { node, keyword, value, target } = reference;
    if (target !== null) {
      return [];
    }
    if (!value.startsWith('#')) {
      addIdentifiedComponents();
      return [];
    }
    const pointer = decodeFragment(value.slice(1)) ?? value;
    const tokens = parsePointer(pointer);
    if (tokens === null || getValueAtPointer(description, pointer) === undefined) {
      throw new FormatError(`${label} refers to ${value}, which is not in the description.`);
    }
    const tokenCount = pointer.startsWith('/components/schemas/') ? 3 : tokens.length;
    const { uri } = addComponent(tokens.slice(0, tokenCount));
    const fragment = encodeURIComponent(formatPointer(tokens.slice(tokenCount)));
    const valueText = JSON.stringify(`${uri}#${fragment}`);
    return [{ kind: 'set', pointer: getNodePointer(node), key: keyword, valueText }];
  }

  function listEdits({ pointer, label }: Component): MemberEdit[] {
    const schema = getValueAtPointer(description, pointer);
    if (!isJsonObject(schema) && typeof schema !== 'boolean') {
      throw new FormatError(`${label} is not a schema in this description.`);
    }
    const { nodes, references } = createSchemaDocument(schema, DIALECTS_BY_DRAFT);
    const dialect = getValueAtPointer(description, '/jsonSchemaDialect');
    const conversionEdits = nodes.flatMap(node =>
      version === '3.0' ? listVersion30Edits(node) : listDialectEdits(node, dialect),
    );
    return references
      .filter(({ node }) => version === '3.1' || !isBesideReference(node))
      .flatMap(reference => listReferenceEdits(reference, label))
      .concat(conversionEdits);
  }

  addComponent(COMPONENTS_PATH.concat(componentName));
  // `forEach` also visits the components that are added meanwhile.
  componentsByPointer.forEach(component => {
    component.edits = listEdits(component);
  });

  const components = Array.from(componentsByPointer.values());
  const locations = locatePointers(
    jsonText,
    components.map(({ pointer }) => pointer),
  );
  return components.map(({ uri, label, edits }, index) => {
    const range = locations[index]?.valueRange;
    const sourceText = jsonText.slice(range?.startOffset, range?.endOffset);
    return { name: uri, label, text: editMembers(normalizeStringEscapes(sourceText), edits) };
  });
}
