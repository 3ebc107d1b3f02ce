import type { ReactElement } from 'react';
import { Card } from '../../../Components/layout/Card';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import { formatQuantity } from '../../../models/formatCount';
import { PickerDialog } from '../../shared/pickers/PickerDialog';
import { formatFieldLabel } from '../recipe/formatFieldLabel';
import { PickerRow } from './controls/PickerRow';
import { ConditionPicker } from './pickers/ConditionPicker';
import type { StepFormProps } from './types';

/** Limits a step to where another member has a value, and to one body of an API. */
export function StepScope({ step, context, onChange }: StepFormProps): ReactElement {
  const { where, ...stepWithoutCondition } = step;
  const { route, ...stepWithoutRoute } = step;
  const routes = context.fields.status === 'ready' ? context.fields.value.routes : [];
  const routeOptions = routes.map(({ label, payloadCount }) => ({
    value: label,
    title: label,
    detail: formatQuantity(payloadCount, 'payload'),
  }));

  return (
    <>
      <SectionHeading title="Limit the step" />
      <Card>
        <PickerRow
          label="Only where"
          value={where ? `${formatFieldLabel(where.field)} is ${where.equals}` : null}
          placeholder="Everywhere"
          isOptional
          error={context.getError('where')}
          onClear={where && (() => onChange(stepWithoutCondition))}
          renderPicker={onClose => (
            <ConditionPicker
              step={step}
              context={context}
              onSelect={condition => onChange({ ...step, where: condition })}
              onClose={onClose}
            />
          )}
        />
        {(routes.length > 0 || route !== undefined) && (
          <PickerRow
            label="Only in"
            value={route ?? null}
            placeholder="Every body"
            isOptional
            error={context.getError('route')}
            onClear={route === undefined ? undefined : () => onChange(stepWithoutRoute)}
            renderPicker={onClose => (
              <PickerDialog
                title="Only in this body"
                source={context.fields}
                sections={[{ title: 'Bodies of the targets', options: routeOptions }]}
                selectedValue={route}
                onSelect={label => onChange({ ...step, route: label })}
                onClose={onClose}
              />
            )}
          />
        )}
      </Card>
    </>
  );
}
