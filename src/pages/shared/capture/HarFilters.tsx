import type { ReactElement } from 'react';
import { FilterChips } from '../../../Components/controls/FilterChips';
import { SegmentedControl } from '../../../Components/controls/SegmentedControl';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import type { CallCounts, HarOptions, ValueCount } from '../../../formats/capture/types';
import { formatCount } from '../../../models/formatCount';
import type { CapturePurpose } from './CapturePurpose';
import { EndpointList } from './EndpointList';

const BODY_SIDES = [
  { value: 'response', label: 'Responses' },
  { value: 'request', label: 'Requests' },
  { value: 'both', label: 'Both' },
] as const;

// No method or status is the empty string.
const ANY_VALUE = '';

type ValueFilterProps = {
  label: string;
  anyLabel: string;
  counts: ValueCount[];
  selectedValue: string | null;
  onSelect(value: string | null): void;
};

function ValueFilter(props: ValueFilterProps): ReactElement {
  const valueChips = [...props.counts]
    .sort((first, second) => (first.value < second.value ? -1 : 1))
    .map(({ value, count }) => ({ value, label: `${value} (${formatCount(count)})` }));
  return (
    <FilterChips
      label={props.label}
      chips={[{ value: ANY_VALUE, label: props.anyLabel }, ...valueChips]}
      selectedValue={props.selectedValue ?? ANY_VALUE}
      onSelect={value => props.onSelect(value === ANY_VALUE ? null : value)}
    />
  );
}

type HarFiltersProps = {
  purpose: CapturePurpose;
  summary: CallCounts;
  options: HarOptions;
  onChange(options: HarOptions): void;
};

export function HarFilters({ purpose, summary, options, onChange }: HarFiltersProps): ReactElement {
  const title = `Bodies to ${purpose}`;
  return (
    <>
      <SectionHeading title={title} />
      <SegmentedControl
        label={title}
        segments={BODY_SIDES}
        selectedValue={options.bodySide}
        onSelect={bodySide => onChange({ ...options, bodySide })}
      />
      <ValueFilter
        label="Method"
        anyLabel="Any method"
        counts={summary.methods}
        selectedValue={options.method}
        onSelect={method => onChange({ ...options, method })}
      />
      <ValueFilter
        label="Status"
        anyLabel="Any status"
        counts={summary.statuses}
        selectedValue={options.status}
        onSelect={status => onChange({ ...options, status })}
      />
      <EndpointList
        summary={summary}
        bodySide={options.bodySide}
        filter={options.endpoints}
        onChange={endpoints => onChange({ ...options, endpoints })}
      />
    </>
  );
}
