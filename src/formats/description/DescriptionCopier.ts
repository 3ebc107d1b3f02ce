import type { ParsedFile } from '../../engine/bundle/loadSchemaFile';
import { getOrInsert } from '../../engine/collections';
import type { JsonObject, JsonValue } from '../../engine/json/types';
import { isJsonObject } from '../../engine/json/values/isJsonObject';
import { mapInLoop } from '../../engine/json/values/mapInLoop';
import { setMember } from '../../engine/json/values/setMember';
import { MAX_NESTING_DEPTH } from '../../engine/limits';
import { getChildValue } from '../../engine/pointer/getValueAtPointer';
import { identifyDraft } from '../../engine/schema/document/drafts';
import { encodeFragment, resolveUri } from '../../engine/schema/document/resolveUri';
import { FormatError } from '../FormatError';
import type { ReferenceResolver, ReferenceTarget } from './createReferenceResolver';
import type { DeclaredComponents } from './findDeclaredComponents';
import { getMemberType, type ObjectType } from './objectTypes';

/** A member of the copy whose value is a reference. */
type ReferenceMember = { object: JsonObject; key: string };

/** An object of another file that becomes a component. `members` wait for its name. */
export type EmbeddedComponent = {
  type: ObjectType;
  target: ReferenceTarget;
  members: ReferenceMember[];
};

/** `baseUri` is set below a schema of the root file that has an `$id`. */
type CopyLocation = { file: ParsedFile; type: ObjectType; depth: number; baseUri?: string };

/** More objects than a description within the size limit has. Repeated inlining can multiply them. */
const MAX_OBJECT_COUNT = 3_000_000;

/** Every reference to these becomes one to a component, which an `$id` would keep from resolving. */
const OMITTED_KEYWORDS = new Set(['$id', 'id', '$anchor', '$defs', 'definitions']);

/** A value of a discriminator's `mapping` that is no component name. */
const MAPPING_REFERENCE = /[#/]|\.(?:json|ya?ml)$/i;

function findBaseUri({ $id }: JsonObject, { file, baseUri }: CopyLocation): string | undefined {
  return typeof $id === 'string' ? resolveUri(baseUri ?? file.uri, $id)?.uri : baseUri;
}

/**
 * Keeps a reference that leaves `file` from resolving against the root. One that is relative to the
 * file's `$id` becomes absolute, since a schema of the description may have that URI.
 */
function qualifyReference(file: ParsedFile, reference: string): string {
  const { uri } = file.document.root.resource;
  const resolved = uri === file.uri ? null : resolveUri(uri, reference);
  if (resolved === null || reference.startsWith('#')) {
    return reference.replace(/^#/, () => `${file.name}#`);
  }
  return resolved.fragment === '' ? resolved.uri : `${resolved.uri}#${resolved.fragment}`;
}

/**
 * Copies values of a description's files for the bundle. A reference to an object of a
 * `componentTypes` type becomes a local one. Any other reference is replaced by its target.
 */
export class DescriptionCopier {
  /** By the value of their target. Copying one can add more. */
  readonly components = new Map<JsonValue, EmbeddedComponent>();
  /** Text for users, by the value that an unresolved reference has in the copy. */
  readonly problemsByReference = new Map<string, string>();
  /** False while the copy equals the root file. */
  hasChanges = false;

  private readonly resolver: ReferenceResolver;
  private readonly declared: DeclaredComponents;
  private readonly componentTypes: ObjectType[];
  private readonly inlinedValues = new Set<JsonValue>();
  private objectCount = 0;

  constructor(
    resolver: ReferenceResolver,
    declared: DeclaredComponents,
    componentTypes: ObjectType[],
  ) {
    this.resolver = resolver;
    this.declared = declared;
    this.componentTypes = componentTypes;
  }

  copyValue(value: JsonValue, location: CopyLocation): JsonValue {
    if (location.type === 'literal' || !(Array.isArray(value) || isJsonObject(value))) {
      return value;
    }
    const depth = location.depth + 1;
    if (depth > MAX_NESTING_DEPTH || ++this.objectCount > MAX_OBJECT_COUNT) {
      throw new FormatError(`The references in ${location.file.name} expand beyond the limits.`);
    }
    return Array.isArray(value)
      ? mapInLoop(value, item => this.copyValue(item, { ...location, depth }))
      : this.copyObject(value, { ...location, depth });
  }

  /** A schema that leaves its file keeps the draft that the file declares. */
  copyTarget({ file, value }: ReferenceTarget, type: ObjectType, depth: number): JsonValue {
    const copy = this.copyValue(value, { file, type, depth });
    const $schema = getChildValue(file.document.root.resource.rootSchema, '$schema');
    const hasDraft = $schema !== undefined && identifyDraft($schema) !== null;
    return type === 'schema' && hasDraft && isJsonObject(copy) ? { $schema, ...copy } : copy;
  }

  private copyObject(object: JsonObject, location: CopyLocation): JsonValue {
    const { file, type, depth } = location;
    const isEmbeddedSchema = type === 'schema' && file !== this.resolver.rootFile;
    const baseUri =
      type === 'schema' && !isEmbeddedSchema ? findBaseUri(object, location) : location.baseUri;
    const copy: JsonObject = {};
    for (const name of Object.keys(object)) {
      if (!isEmbeddedSchema || !OMITTED_KEYWORDS.has(name)) {
        const memberLocation = { file, type: getMemberType(type, name), depth, baseUri };
        setMember(copy, name, this.copyValue(object[name], memberLocation));
      }
    }
    if (type === 'discriminator') {
      this.linkDiscriminator(copy, file);
    }
    const member = { object: copy, key: '$ref' };
    const target = this.findTarget(member, file, baseUri);
    if (target === null) {
      return copy;
    }
    const isComponent = this.componentTypes.includes(type) && isJsonObject(target.value);
    const staysReference =
      target.file === this.resolver.rootFile ||
      (isComponent && !this.declared.declarations.has(object));
    if (!staysReference) {
      return this.inlineTarget(copy, target, location);
    }
    this.linkTarget(member, target, type);
    return copy;
  }

  private linkDiscriminator(discriminator: JsonObject, file: ParsedFile): void {
    const mapping = isJsonObject(discriminator.mapping) ? discriminator.mapping : {};
    const members = Object.keys(mapping)
      .map(key => ({ object: mapping, key }))
      .concat({ object: discriminator, key: 'defaultMapping' })
      .filter(({ object, key }) => MAPPING_REFERENCE.test(String(object[key])));
    for (const member of members) {
      const reference = String(member.object[member.key]);
      // Tools that combine files leave a mapping as it is, so authors write it for the root.
      const isForRoot =
        reference.startsWith('#') && 'problem' in this.resolver.resolveReference(file, reference);
      const target = this.findTarget(member, isForRoot ? this.resolver.rootFile : file);
      if (target !== null) {
        this.linkTarget(member, target, 'schema');
      }
    }
  }

  /** Null when `member` is no reference, needs no change, or cannot be resolved. */
  private findTarget(
    member: ReferenceMember,
    file: ParsedFile,
    baseUri?: string,
  ): ReferenceTarget | null {
    const reference = member.object[member.key];
    const { rootFile, resolveReference } = this.resolver;
    if (typeof reference !== 'string' || (file === rootFile && reference.startsWith('#'))) {
      return null;
    }
    const resolution = resolveReference(file, reference, baseUri);
    if ('problem' in resolution) {
      this.keepUnresolved(member, file, resolution.problem);
      return null;
    }
    this.hasChanges = true;
    return resolution;
  }

  private keepUnresolved(
    { object, key }: ReferenceMember,
    file: ParsedFile,
    problem: string,
  ): void {
    const reference = qualifyReference(file, String(object[key]));
    setMember(object, key, reference);
    getOrInsert(this.problemsByReference, reference, () => problem);
  }

  private linkTarget(member: ReferenceMember, target: ReferenceTarget, type: ObjectType): void {
    const pointer =
      target.file === this.resolver.rootFile
        ? target.fragment
        : this.declared.pointersByValue.get(target.value);
    if (pointer === undefined) {
      const createComponent = (): EmbeddedComponent => ({ type, target, members: [] });
      getOrInsert(this.components, target.value, createComponent).members.push(member);
    } else {
      setMember(member.object, member.key, `#${encodeFragment(pointer)}`);
    }
  }

  /** The members beside `$ref` take precedence. */
  private inlineTarget(
    copy: JsonObject,
    target: ReferenceTarget,
    { file, type, depth }: CopyLocation,
  ): JsonValue {
    if (this.inlinedValues.has(target.value)) {
      const problem = `${file.name} refers to ${copy.$ref}, which leads back to itself.`;
      this.keepUnresolved({ object: copy, key: '$ref' }, file, problem);
      return copy;
    }
    this.inlinedValues.add(target.value);
    const value = this.copyTarget(target, type, depth);
    this.inlinedValues.delete(target.value);
    if (isJsonObject(value)) {
      const siblingNames = Object.keys(copy).filter(name => name !== '$ref');
      siblingNames.forEach(name => setMember(value, name, copy[name]));
    }
    return value;
  }
}
