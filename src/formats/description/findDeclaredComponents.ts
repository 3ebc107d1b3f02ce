import type { JsonObject, JsonValue } from '../../engine/json/types';
import { isJsonObject } from '../../engine/json/values/isJsonObject';
import { formatPointer } from '../../engine/pointer/formatPointer';
import type { ReferenceResolver, ReferenceTarget } from './createReferenceResolver';

type FileValue = Pick<ReferenceTarget, 'file' | 'value'>;

/** The components that the root names and that another file holds. */
export type DeclaredComponents = {
  /** The location in the bundle of each such component. */
  pointersByValue: Map<JsonValue, string>;
  /** The Reference Objects that name them. Each is replaced by its target. */
  declarations: Set<JsonValue>;
};

function isBareReference(value: JsonValue): value is JsonObject & { $ref: string } {
  return isJsonObject(value) && typeof value.$ref === 'string' && Object.keys(value).length === 1;
}

/**
 * Finds entries such as `Customer: { $ref: ./customer.yaml }`, whose name every reference to that
 * file then uses. `components` and its maps may be references too.
 */
export function findDeclaredComponents(
  { rootFile, resolveReference }: ReferenceResolver,
  componentPaths: string[][],
): DeclaredComponents {
  const pointersByValue = new Map<JsonValue, string>();
  const declarations = new Set<JsonValue>();

  function findExternalTarget({ file, value }: FileValue): FileValue | null {
    const target = isBareReference(value) ? resolveReference(file, value.$ref) : null;
    return target === null || 'problem' in target || target.file === rootFile ? null : target;
  }

  function findMember(parent: FileValue, name: string): FileValue {
    const value = isJsonObject(parent.value) ? parent.value[name] : null;
    const member = { file: parent.file, value: value ?? null };
    return findExternalTarget(member) ?? member;
  }

  /** Follows a chain of references, unless an earlier entry has named its target. */
  function declareTargets(entry: FileValue, pointer: string): void {
    const target = findExternalTarget(entry);
    if (target !== null && isJsonObject(target.value) && !pointersByValue.has(target.value)) {
      declarations.add(entry.value);
      pointersByValue.set(target.value, pointer);
      declareTargets(target, pointer);
    }
  }

  const root = { file: rootFile, value: rootFile.document.root.resource.rootSchema };
  for (const path of componentPaths) {
    const { file, value: map } = path.reduce(findMember, root);
    const entries = Object.entries(isJsonObject(map) ? map : {}).filter(([, value]) =>
      isJsonObject(value),
    );
    entries.forEach(([name, value]) => pointersByValue.set(value, formatPointer([...path, name])));
    entries.forEach(([name, value]) =>
      declareTargets({ file, value }, formatPointer([...path, name])),
    );
  }
  return { pointersByValue, declarations };
}
