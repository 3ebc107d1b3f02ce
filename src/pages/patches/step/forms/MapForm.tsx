import { useMemo, useState, type ReactElement } from 'react';
import { AddRow } from '../../../../Components/layout/AddRow';
import { Card } from '../../../../Components/layout/Card';
import { Note } from '../../../../Components/layout/Note';
import { SectionHeading } from '../../../../Components/layout/SectionHeading';
import type { ValueText } from '../../../../engine/recipe/types';
import { clipText } from '../../../../engine/text/clipText';
import { PendingCard } from '../../../shared/pickers/PendingCard';
import type { PickerSection } from '../../../shared/pickers/PickerDialog';
import { StepFieldRow } from '../controls/StepFieldRow';
import { ValueSummaryRow } from '../controls/ValueSummaryRow';
import { SCALAR_TYPES } from '../pickers/listFieldSections';
import { ValuePicker } from '../pickers/ValuePicker';
import type { StepFormProps } from '../types';
import { useFieldValues } from '../useStepInput';
import { MappingCard } from './MappingCard';
import { groupMappings, type MappingEntry, setMapping } from './mappings';

const MAX_TITLE_VALUE_LENGTH = 40;

/** A mapping of a value to itself leaves it as it is. */
function createIdentitySection(from: ValueText): PickerSection {
  return {
    title: 'No new value',
    options: [{ value: from, title: 'Leave it as it is', labelStyle: 'text' }],
  };
}

function Mappings({ step, context, onChange }: StepFormProps<'map'>): ReactElement {
  const { field, mappings } = step;
  const values = useFieldValues(context.input, step);
  const list = values.status === 'ready' ? values.value : null;
  const groups = useMemo(() => list && groupMappings(mappings, list.values), [mappings, list]);
  const [isAdding, setIsAdding] = useState(false);
  const [edited, setEdited] = useState<Pick<MappingEntry, 'from' | 'to'> | null>(null);

  if (list === null || groups === null) {
    return (
      <>
        <SectionHeading title="Values" />
        <PendingCard query={values} label="Reading the values" />
      </>
    );
  }

  const { rejected, other, untouched } = groups;
  return (
    <>
      <MappingCard
        title="Values that the candidate rejects"
        field={field}
        entries={rejected}
        onPress={setEdited}
      />
      <MappingCard
        title={rejected.length > 0 ? 'Other mapped values' : 'Mapped values'}
        field={field}
        entries={other}
        onPress={setEdited}
      />
      {rejected.concat(other).some(entry => entry.isMerged) && (
        <Note text="Merged values can no longer be told apart, so they count as discarded." />
      )}
      <SectionHeading title="Left as they are" />
      <Card>
        {untouched.length + list.unlistedCount > 0 && (
          <ValueSummaryRow field={field} list={{ ...list, values: untouched }} />
        )}
        <AddRow title="Map another value" onPress={() => setIsAdding(true)} />
      </Card>
      <Note text={context.getError('mappings')} color="regression" />
      {isAdding && (
        <ValuePicker
          title="Choose the old value"
          field={field}
          values={values}
          purpose="existing"
          selectedValue={null}
          onSelect={from => setEdited({ from, to: null })}
          onClose={() => setIsAdding(false)}
        />
      )}
      {edited && (
        <ValuePicker
          title={`Map ${clipText(edited.from, MAX_TITLE_VALUE_LENGTH)} to`}
          field={field}
          values={values}
          purpose="new"
          selectedValue={edited.to ?? null}
          lastSection={createIdentitySection(edited.from)}
          onSelect={to =>
            onChange({
              ...step,
              mappings: setMapping(mappings, list.values, { from: edited.from, to }),
            })
          }
          onClose={() => setEdited(null)}
        />
      )}
    </>
  );
}

export function MapForm(props: StepFormProps<'map'>): ReactElement {
  return (
    <>
      <Card>
        <StepFieldRow {...props} filter={{ role: 'source', types: SCALAR_TYPES }} />
      </Card>
      {props.context.hasField && <Mappings {...props} />}
    </>
  );
}
