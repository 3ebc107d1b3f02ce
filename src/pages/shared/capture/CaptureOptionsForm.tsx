import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextField } from '../../../Components/controls/TextField';
import { Card } from '../../../Components/layout/Card';
import { ChoiceRow } from '../../../Components/layout/ChoiceRow';
import type { CallCounts, CaptureOptions } from '../../../formats/capture/types';
import { formatQuantity } from '../../../models/formatCount';
import type { CaptureOutcome } from '../../../store/imports/selectCapturePayloads';
import { spacing } from '../../../theme/metrics';
import { ArrayChoices } from './ArrayChoices';
import type { CapturePurpose } from './CapturePurpose';
import { findPointerError } from './findPointerError';
import { HarFilters } from './HarFilters';

const POINTER_HINTS: Record<CapturePurpose, string> = {
  import: 'Imports only the value at this JSON Pointer.',
  read: 'Reads only the value at this JSON Pointer.',
};

type CaptureOptionsFormProps = {
  purpose: CapturePurpose;
  /** Only an import has `formats` and `duplicateCount`. */
  outcome: CallCounts &
    Pick<CaptureOutcome, 'arrayPointers' | 'jsonStringCount'> &
    Partial<Pick<CaptureOutcome, 'formats' | 'duplicateCount'>>;
  options: CaptureOptions;
  onChange(options: CaptureOptions): void;
};

/** Shows the options that apply to this capture. */
export function CaptureOptionsForm({
  purpose,
  outcome,
  options,
  onChange,
}: CaptureOptionsFormProps): ReactElement {
  const { splitsArray, skipsDuplicates, decodesJsonStrings } = options;
  const { formats = [], duplicateCount = 0 } = outcome;
  const switches = [
    formats.includes('array') && (
      <ChoiceRow
        key="array"
        role="switch"
        title="Split the array"
        subtitle={splitsArray ? 'Each item becomes a payload' : 'The whole array is one payload'}
        isChecked={splitsArray}
        onPress={() => onChange({ ...options, splitsArray: !splitsArray })}
      />
    ),
    purpose === 'import' && (duplicateCount > 0 || skipsDuplicates) && (
      <ChoiceRow
        key="duplicates"
        role="switch"
        title="Skip duplicates"
        subtitle={
          skipsDuplicates
            ? `Copies${options.isForApi ? ' of the same call' : ''} count once in the verdicts`
            : 'Every copy counts in the verdicts'
        }
        isChecked={skipsDuplicates}
        onPress={() => onChange({ ...options, skipsDuplicates: !skipsDuplicates })}
      />
    ),
    outcome.jsonStringCount > 0 && (
      <ChoiceRow
        key="strings"
        role="switch"
        title="Read JSON inside strings"
        subtitle={`${formatQuantity(outcome.jsonStringCount, 'envelope holds', 'envelopes hold')} JSON as a string`}
        isChecked={decodesJsonStrings}
        onPress={() => onChange({ ...options, decodesJsonStrings: !decodesJsonStrings })}
      />
    ),
  ].filter(Boolean);

  return (
    <>
      {outcome.methods.length > 0 && (
        <HarFilters
          purpose={purpose}
          summary={outcome}
          options={options.har}
          onChange={har => onChange({ ...options, har })}
        />
      )}
      {outcome.arrayPointers.length > 0 && (
        <ArrayChoices pointers={outcome.arrayPointers} options={options} onChange={onChange} />
      )}
      <View style={styles.group}>
        <TextField
          isMonospace
          label="Envelope pointer (optional)"
          placeholder="For example, /body"
          hint={POINTER_HINTS[purpose]}
          enterKeyHint="done"
          error={findPointerError(options)}
          value={options.envelopePointer}
          onChangeText={envelopePointer => onChange({ ...options, envelopePointer })}
        />
      </View>
      {switches.length > 0 && <Card style={styles.group}>{switches}</Card>}
    </>
  );
}

const styles = StyleSheet.create({ group: { marginTop: spacing.lg } });
