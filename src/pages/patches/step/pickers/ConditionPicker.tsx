import { useState, type ReactElement } from 'react';
import type { FieldPointer, RecipeStep, StepCondition } from '../../../../engine/recipe/types';
import { formatFieldLabel } from '../../recipe/formatFieldLabel';
import type { FormContext } from '../types';
import { useFieldValues } from '../useStepInput';
import { FieldPicker } from './FieldPicker';
import { SCALAR_TYPES } from './listFieldSections';
import { ValuePicker } from './ValuePicker';

type ConditionPickerProps = {
  step: RecipeStep;
  context: FormContext;
  onSelect(condition: StepCondition): void;
  onClose(): void;
};

/** Asks for a field, and then for one of its values. */
export function ConditionPicker(props: ConditionPickerProps): ReactElement {
  const { step, context, onSelect, onClose } = props;
  const [field, setField] = useState<FieldPointer | null>(null);
  const values = useFieldValues(field === null ? null : context.input, { field: field ?? '' });

  return field === null ? (
    <FieldPicker
      title="Only where this field has a value"
      filter={{ role: 'source', types: SCALAR_TYPES, anchor: step.field }}
      context={context}
      selectedField={step.where?.field ?? null}
      staysOpen
      onSelect={setField}
      onClose={onClose}
    />
  ) : (
    <ValuePicker
      title={`Only where ${formatFieldLabel(field)} is`}
      field={field}
      values={values}
      purpose="existing"
      selectedValue={step.where?.field === field ? step.where.equals : null}
      onSelect={equals => onSelect({ field, equals })}
      onClose={onClose}
    />
  );
}
