import type { ReactElement } from 'react';
import { NameDialog } from '../../../../Components/dialogs/NameDialog';
import { COMMON_DATE_FORMATS } from '../../../../engine/recipe/dates/dateFormats';
import { countValues } from '../../../../engine/recipe/fields/countValues';
import type { ReadableDates } from '../../../../engine/recipe/fields/types';
import { findStepProblem } from '../../../../engine/recipe/findStepProblem';
import { formatCount, formatQuantity } from '../../../../models/formatCount';
import { type FieldValues, readableDatesQuery } from '../../../../store/recipes/fieldQueries';
import type { PickerOption } from '../../../shared/pickers/OptionRow';
import { PickerDialog, type PickerSection } from '../../../shared/pickers/PickerDialog';
import { type Query, useQuery } from '../../../shared/queries/useQuery';
import type { StepOfKind } from '../types';

type DateFormatPickerProps = {
  step: StepOfKind<'date'>;
  member: 'from' | 'to';
  values: Query<FieldValues>;
  onSelect(format: string): void;
  onClose(): void;
};

const FIELD_ORDERS: Partial<Record<string, string>> = { d: 'day first', M: 'month first' };

/** For example "31/01/2024 · day first". A pattern that is not a common one stands for itself. */
export function formatDateExample(format: string): string {
  const option = COMMON_DATE_FORMATS.find(common => common.format === format);
  return option ? `${option.example} · ${FIELD_ORDERS[format[0]] ?? option.label}` : format;
}

function createOption(format: string, detail?: string): PickerOption {
  return { value: format, title: formatDateExample(format), detail };
}

function listFormatSections(readable: ReadableDates[], valueCount: number): PickerSection[] {
  const checked = `${formatQuantity(valueCount, 'value')} checked`;
  const otherFormats = COMMON_DATE_FORMATS.filter(
    common => !readable.some(({ format }) => format === common.format),
  );
  return [
    {
      title: 'Formats that read the payloads',
      options: readable.map(({ format, count }) =>
        createOption(format, `Reads ${formatCount(count)} of ${checked}`),
      ),
    },
    {
      title: readable.length > 0 ? 'Other formats' : 'Common formats',
      options: otherFormats.map(({ format }) => createOption(format)),
    },
  ];
}

export function DateFormatPicker(props: DateFormatPickerProps): ReactElement {
  const { step, member, values, onSelect, onClose } = props;
  const seenValues = member === 'from' && values.status === 'ready' ? values.value.values : null;
  const readable = useQuery(readableDatesQuery, seenValues);
  const source = values.status === 'ready' ? readable : values;

  async function submitPattern(text: string): Promise<string | null> {
    const format = text.trim();
    const problem = findStepProblem({ ...step, [member]: format });
    if (problem?.member === member) {
      return problem.message;
    }
    onSelect(format);
    return null;
  }

  return (
    <PickerDialog
      title={member === 'from' ? 'How are the dates written now?' : 'How should they be written?'}
      source={member === 'from' ? source : undefined}
      sections={listFormatSections(
        readable.status === 'ready' ? readable.value : [],
        countValues(seenValues ?? []),
      )}
      labelStyle="text"
      selectedValue={step[member]}
      searchLabel="Search formats"
      entry={{
        label: 'Type a pattern',
        dialog: (
          <NameDialog
            title="Type a date pattern"
            message="Use yyyy for the year, MM for the month, dd for the day, and HH:mm:ss for the time."
            label="Pattern"
            placeholder="yyyy.MM.dd HH:mm"
            autoCapitalize="none"
            submitLabel="Use"
            onSubmit={submitPattern}
            onClose={onClose}
          />
        ),
      }}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
