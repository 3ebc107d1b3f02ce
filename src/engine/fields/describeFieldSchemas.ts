import { describeAlternatives } from '../outline/words/describeAlternatives';
import { describeLocation } from '../outline/words/describeLocation';
import type { FieldWording } from '../outline/words/describeSchema';
import { formatPointer } from '../pointer/formatPointer';
import { getNodePointer } from '../schema/document/SchemaNode';
import { listConjuncts } from '../schema/query/inPlaceSchemas';
import { listNames } from '../schema/query/keywordValues';
import type { SchemaSide } from '../schema/types';
import type { SchemaField } from './SchemaField';

/** `pointer` is the field's first subschema, or its object's when only `required` names it. */
export type FieldSchema = { side: SchemaSide; wording: FieldWording; pointer: string };

function describeSide(field: SchemaField, side: SchemaSide): FieldSchema {
  const index = field.schemas.findIndex(
    (schemas, sourceIndex) => schemas.source.side === side && field.isDeclaredBy(sourceIndex),
  );
  const { source, declarations } = field.schemas[index];
  const { document } = source;
  const parentNodes = listConjuncts(document, field.parent?.schemas[index].declarations ?? []);
  const isRequired = listNames(parentNodes, 'required').some(name => name === field.step);
  const steps = field.listSteps();
  // No pointer stands for every member of a map.
  const wording =
    (steps.every(step => step !== null) && describeLocation(document, formatPointer(steps))) ||
    describeAlternatives(
      document,
      declarations.length > 0 ? declarations.map(node => [node]) : [[]],
      isRequired,
    );
  return { side, wording, pointer: getNodePointer(declarations[0] ?? parentNodes[0]) };
}

/** Words what each side that declares `field` says about it. */
export function describeFieldSchemas(field: SchemaField): FieldSchema[] {
  return field.declaredSides.map(side => describeSide(field, side));
}
