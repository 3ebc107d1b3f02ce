import { createPatternCompiler } from '../schema/createPatternCompiler';
import type { SchemaNode } from '../schema/document/SchemaNode';
import type { SchemaSide } from '../schema/types';
import { formatMemberStep } from './formatMemberStep';
import type { Field, FieldStep } from './types';
import { type SchemaSource, ValueSchemas } from './ValueSchemas';

/** Such a name is data: a long text, a number, or a text with five digits such as a UUID or a date. */
const IDENTIFIER = /^(?:[^]{100}|\d+$|(?:\D*\d){5})/;

type FieldOrigin = {
  parent: SchemaField | null;
  step: FieldStep;
  path: string;
  schemas: ValueSchemas[];
  mapPaths: Set<string>;
};

/**
 * A field as the schemas see it. The members of a map are one field, and each position of a tuple
 * is its own. Where a schema recurs, the children are those of the ancestor that it repeats, so a
 * schema has finitely many fields. Children are created on demand.
 */
export class SchemaField implements Field {
  readonly parent: SchemaField | null;
  readonly step: FieldStep;
  readonly path: string;
  /** One for each source. */
  readonly schemas: ValueSchemas[];
  readonly declaredSides: SchemaSide[];
  readonly isDeclared: boolean;
  /** The field that holds this one's children: itself, or the ancestor that it repeats. */
  readonly owner: SchemaField;
  private readonly mapPaths: Set<string>;
  private readonly tupleLength: number;
  private readonly isMap: boolean;
  private readonly members = new Map<string, SchemaField>();
  private readonly items: SchemaField[] = [];
  private entries: SchemaField | null = null;

  constructor({ parent, step, path, schemas, mapPaths }: FieldOrigin) {
    this.parent = parent;
    this.step = step;
    this.path = path;
    this.schemas = schemas;
    this.mapPaths = mapPaths;
    const declaringSchemas = schemas.filter((_, index) => this.isDeclaredBy(index));
    this.declaredSides = Array.from(new Set(declaringSchemas.map(({ source }) => source.side)));
    this.isDeclared = this.declaredSides.length > 0;
    this.tupleLength = Math.max(0, ...schemas.map(schema => schema.getTupleLength()));
    this.isMap = schemas.some(schema => schema.listEntrySchemas(null).length > 0);
    this.owner = this.findRepeatedAncestor() ?? this;
  }

  isDeclaredBy(sourceIndex: number): boolean {
    const { parent, step } = this;
    return (
      this.schemas[sourceIndex].declarations.length > 0 ||
      (parent !== null &&
        typeof step === 'string' &&
        parent.schemas[sourceIndex].getMembers().has(step))
    );
  }

  /** True when a source has several subschemas for the field, below a union. */
  isDeclaredByBranches(): boolean {
    return this.schemas.some(
      ({ declarations }, index) => declarations.length > 1 && this.isInBranch(index),
    );
  }

  getMember(name: string): SchemaField {
    const { owner } = this;
    let member = owner.members.get(name);
    if (member === undefined) {
      member = owner.isEntryName(name) ? owner.getEntries() : owner.createMember(name);
      owner.members.set(name, member);
    }
    return member;
  }

  getItem(index: number): SchemaField {
    const { owner } = this;
    const step = index < owner.tupleLength ? index : owner.tupleLength;
    return owner.items[step] ?? owner.createItem(step);
  }

  getChild(step: FieldStep): SchemaField {
    if (step === null) {
      return this.owner.getEntries();
    }
    return typeof step === 'number' ? this.getItem(step) : this.getMember(step);
  }

  getDescendant(steps: FieldStep[]): SchemaField {
    return steps.reduce<SchemaField>((field, step) => field.getChild(step), this);
  }

  /** Lists the steps from the root. */
  listSteps(): FieldStep[] {
    return this.parent === null ? [] : [...this.parent.listSteps(), this.step];
  }

  /** False for the root, and for items that only lead to the fields that are declared in them. */
  isCounted(): boolean {
    return (
      typeof this.step === 'string' ||
      (this.parent !== null && this.isDeclared && this.listDeclaredSteps().length === 0)
    );
  }

  /** Lists the steps to the children that a schema expects. A repeating field has none of its own. */
  listDeclaredSteps(): FieldStep[] {
    if (this.owner !== this) {
      return [];
    }
    const names = new Set(this.schemas.flatMap(schema => schema.listExpectedNames()));
    const indexes = Array.from({ length: this.tupleLength + 1 }, (_, index) => index).filter(
      index => this.schemas.some(schema => schema.listItemSchemas(index).length > 0),
    );
    return [...names, ...indexes, ...(this.isMap ? [null] : [])];
  }

  private isInBranch(sourceIndex: number): boolean {
    const { parent } = this;
    return (
      parent !== null &&
      (parent.schemas[sourceIndex].hasBranches() || parent.isInBranch(sourceIndex))
    );
  }

  private findRepeatedAncestor(): SchemaField | null {
    const hasChildren = this.schemas.some(schema => schema.containerNodes.length > 0);
    for (let ancestor = this.parent; hasChildren && ancestor; ancestor = ancestor.parent) {
      const { schemas } = ancestor;
      if (this.schemas.every((schema, index) => schema.hasSameChildren(schemas[index]))) {
        return ancestor;
      }
    }
    return null;
  }

  private isEntryName(name: string): boolean {
    if (this.schemas.some(schema => schema.getMembers().has(name))) {
      return false;
    }
    if (this.mapPaths.has(this.path)) {
      return true;
    }
    return this.isMap
      ? this.schemas.some(schema => schema.listEntrySchemas(name).length > 0)
      : IDENTIFIER.test(name);
  }

  private createMember(name: string): SchemaField {
    return this.createChild(
      name,
      formatMemberStep(name),
      schema => schema.getMembers().get(name) ?? schema.listEntrySchemas(name),
    );
  }

  private createItem(index: number): SchemaField {
    const suffix = index < this.tupleLength ? `[${index}]` : '[]';
    this.items[index] = this.createChild(index, suffix, schema => schema.listItemSchemas(index));
    return this.items[index];
  }

  private getEntries(): SchemaField {
    return (this.entries ??= this.createChild(null, '.*', schema => schema.listEntrySchemas(null)));
  }

  private createChild(
    step: FieldStep,
    suffix: string,
    listDeclarations: (parentSchemas: ValueSchemas) => SchemaNode[],
  ): SchemaField {
    return new SchemaField({
      parent: this,
      step,
      path: this.parent === null ? suffix.replace(/^\./, '') : this.path + suffix,
      schemas: this.schemas.map(
        schema => new ValueSchemas(schema.source, listDeclarations(schema)),
      ),
      mapPaths: this.mapPaths,
    });
  }
}

/** Every undeclared member of an object at one of `mapPaths` is a map's entry, whatever its name. */
export function createRootField(
  sources: Omit<SchemaSource, 'compilePattern'>[],
  mapPaths: string[],
): SchemaField {
  const compilePattern = createPatternCompiler();
  return new SchemaField({
    parent: null,
    step: null,
    path: '',
    schemas: sources.map(
      source => new ValueSchemas({ ...source, compilePattern }, [source.document.root]),
    ),
    mapPaths: new Set(mapPaths),
  });
}
