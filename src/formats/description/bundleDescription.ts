import type { SchemaFile } from '../../engine/bundle/types';
import type { JsonObject, JsonValue } from '../../engine/json/types';
import { isJsonObject } from '../../engine/json/values/isJsonObject';
import { setMember } from '../../engine/json/values/setMember';
import { stringifyJson } from '../../engine/json/values/stringifyJson';
import { formatPointer } from '../../engine/pointer/formatPointer';
import { indentConvertedJson } from '../conversion/indentConvertedJson';
import { FormatError } from '../FormatError';
import { assignComponentNames } from './assignComponentNames';
import { createReferenceResolver } from './createReferenceResolver';
import { DescriptionCopier, type EmbeddedComponent } from './DescriptionCopier';
import { findDeclaredComponents } from './findDeclaredComponents';
import { getComponentPaths } from './objectTypes';
import type { DescriptionFile } from './readDescriptionFile';

/** `problemsByReference` has text for users, by the value of each reference that stays unresolved. */
export type BundledDescription = DescriptionFile & { problemsByReference: Map<string, string> };

type CopiedComponent = EmbeddedComponent & { copy: JsonValue };

/** The root, `components` and the map of one type enclose a component. */
const COMPONENT_DEPTH = 3;

const EXTERNAL_REFERENCE = /"\$ref"\s*:\s*"[^#]/;

function getOrAddMap(parent: JsonObject, name: string): JsonObject {
  const map = (parent[name] ??= {});
  if (!isJsonObject(map)) {
    throw new FormatError(`Its “${name}” must be an object.`);
  }
  return map;
}

function addComponents(root: JsonObject, path: string[], components: CopiedComponent[]): void {
  const map = path.reduce(getOrAddMap, root);
  const targets = components.map(({ target }) => target);
  assignComponentNames(targets, Object.keys(map)).forEach((name, index) => {
    const { copy, members } = components[index];
    setMember(map, name, copy);
    const reference = `#${formatPointer([...path, name])}`;
    members.forEach(({ object, key }) => setMember(object, key, reference));
  });
}

/**
 * Combines the description in the file `rootName` and what it refers to in `files` into one text.
 * A reference that cannot be resolved stays, and so fails only the operations that reach it.
 * Nothing is fetched. Throws FormatError.
 */
export function bundleDescription(
  description: DescriptionFile,
  rootName: string,
  files: SchemaFile[],
): BundledDescription {
  if (files.length === 1 && !EXTERNAL_REFERENCE.test(description.text)) {
    return { ...description, problemsByReference: new Map() };
  }
  const resolver = createReferenceResolver(rootName, files);
  const componentPaths = getComponentPaths(description.version);
  const declared = findDeclaredComponents(resolver, Array.from(componentPaths.values()));
  const copier = new DescriptionCopier(resolver, declared, Array.from(componentPaths.keys()));
  const file = resolver.rootFile;
  const { rootSchema } = file.document.root.resource;
  const root = copier.copyValue(rootSchema, { file, type: 'root', depth: 0 }) as JsonObject;

  const components: CopiedComponent[] = [];
  // `forEach` also visits the components that are added meanwhile.
  copier.components.forEach(component => {
    const copy = copier.copyTarget(component.target, component.type, COMPONENT_DEPTH);
    components.push({ ...component, copy });
  });
  componentPaths.forEach((path, type) => {
    const typedComponents = components.filter(component => component.type === type);
    if (typedComponents.length > 0) {
      addComponents(root, path, typedComponents);
    }
  });

  const { hasChanges, problemsByReference } = copier;
  return hasChanges
    ? { ...description, root, text: indentConvertedJson(stringifyJson(root)), problemsByReference }
    : { ...description, problemsByReference };
}
