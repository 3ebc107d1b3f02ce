import type { JsonType } from '../../../../engine/json/types';
import { appendToken } from '../../../../engine/pointer/formatPointer';
import { getParentPointer } from '../../../../engine/pointer/splitPointer';
import { isScalarField } from '../../../../engine/recipe/fields/isScalarField';
import type { FieldSummary, MissingField } from '../../../../engine/recipe/fields/types';
import type { FieldPointer } from '../../../../engine/recipe/types';
import { formatQuantity } from '../../../../models/formatCount';
import type { StepFields } from '../../../../store/recipes/fieldQueries';
import type { PickerOption } from '../../../shared/pickers/OptionRow';
import type { PickerSection } from '../../../shared/pickers/PickerDialog';
import { formatFieldLabel } from '../../recipe/formatFieldLabel';

/** Selects and orders what a picker suggests. The rules of a step are in `findStepProblem`. */
export type FieldFilter = {
  /** A source is a field of the payloads, and a destination is one that they lack. */
  role: 'source' | 'destination';
  /** A source has at least one of these. */
  types?: JsonType[];
  /** True leaves out the items of arrays, which have no name. */
  needsName?: boolean;
  /** Its siblings come first, and the fields inside arrays that do not enclose it are left out. */
  anchor?: FieldPointer;
  excluded?: FieldPointer[];
};

export const SCALAR_TYPES: JsonType[] = ['string', 'number', 'boolean', 'null'];

const MAX_PARENT_COUNT = 30;

/** The pointer up to its last wildcard, such as `/items/*`. Empty outside any array. */
function getItemPointer(pointer: FieldPointer): FieldPointer {
  const wildcardIndex = `${pointer}/`.lastIndexOf('/*/');
  return wildcardIndex === -1 ? '' : pointer.slice(0, wildcardIndex + 2);
}

function isReachable(pointer: FieldPointer, { anchor }: FieldFilter): boolean {
  return anchor === undefined || anchor.startsWith(getItemPointer(pointer));
}

function selectFields<Field extends { pointer: FieldPointer }>(
  fields: Field[],
  filter: FieldFilter,
): Field[] {
  const { anchor, needsName, excluded = [] } = filter;
  const selected = fields.filter(
    ({ pointer }) =>
      pointer !== '' &&
      !excluded.includes(pointer) &&
      !(needsName && pointer.endsWith('/*')) &&
      isReachable(pointer, filter),
  );
  const isSibling = ({ pointer }: Field): boolean =>
    anchor !== undefined && getParentPointer(pointer) === getParentPointer(anchor);
  return selected.filter(isSibling).concat(selected.filter(field => !isSibling(field)));
}

function describeSource({ pointer, types, sampleText, payloadCount }: FieldSummary): PickerOption {
  return {
    value: pointer,
    title: formatFieldLabel(pointer),
    detail: [types.join(' or '), sampleText].filter(Boolean).join(' · '),
    note: formatQuantity(payloadCount, 'payload'),
  };
}

function describeDestination({ pointer, typeNames, isRequired }: MissingField): PickerOption {
  return {
    value: pointer,
    title: formatFieldLabel(pointer),
    detail: typeNames.join(' or '),
    note: isRequired ? 'Required' : undefined,
  };
}

export function listFieldSections(
  { fields, missingFields }: StepFields,
  filter: FieldFilter,
): PickerSection[] {
  if (filter.role === 'source') {
    const sources = selectFields(fields, filter).filter(
      field => filter.types?.some(type => field.types.includes(type)) ?? true,
    );
    return [{ title: 'In the payloads', options: sources.map(describeSource) }];
  }
  // Only the step's own field can make way for an object.
  const occupiedParents = new Set(
    fields
      .filter(field => isScalarField(field) && field.pointer !== filter.anchor)
      .map(field => field.pointer),
  );
  const destinations = selectFields(missingFields, filter).filter(
    ({ pointer }) => !occupiedParents.has(getParentPointer(pointer)),
  );
  return [
    {
      title: 'In the candidate, and in no payload',
      options: destinations.filter(field => field.isNeverSeen).map(describeDestination),
    },
    {
      title: 'In the candidate, and in some payloads',
      options: destinations.filter(field => !field.isNeverSeen).map(describeDestination),
    },
  ];
}

/**
 * Offers `name` as a member of each object, starting with the one that holds the anchor. A
 * destination can also be below the anchor, which then becomes an object.
 */
export function listNameOptions(
  { fields }: StepFields,
  filter: FieldFilter,
  name: string,
): PickerOption[] {
  if (name === '') {
    return [];
  }
  const { anchor, role } = filter;
  const objects = fields.filter(field => field.types.includes('object'));
  const parents = new Set([
    ...(anchor === undefined ? [] : [getParentPointer(anchor)]),
    '',
    ...objects.map(field => field.pointer).filter(pointer => isReachable(pointer, filter)),
    ...(anchor !== undefined && role === 'destination' ? [anchor] : []),
  ]);
  return Array.from(parents)
    .slice(0, MAX_PARENT_COUNT)
    .map(parent => appendToken(parent, name))
    .map(pointer => ({ value: pointer, title: formatFieldLabel(pointer) }));
}
