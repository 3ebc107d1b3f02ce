import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../Components/layout/Card';
import { ChoiceRow } from '../../../Components/layout/ChoiceRow';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import type { CaptureOptions } from '../../../formats/capture/types';

const TITLE = 'One payload is';

type ArrayChoicesProps = {
  pointers: string[];
  options: CaptureOptions;
  onChange(options: CaptureOptions): void;
};

/** Offers to split one of the arrays inside an object, as in `{"data":[…]}`. */
export function ArrayChoices({ pointers, options, onChange }: ArrayChoicesProps): ReactElement {
  function chooseArray(arrayPointer: string | null): void {
    // An envelope pointer applies to each item, so one that led to this array would find nothing.
    const envelopePointer = options.envelopePointer === arrayPointer ? '' : options.envelopePointer;
    onChange({ ...options, arrayPointer, envelopePointer });
  }

  return (
    <>
      <SectionHeading title={TITLE} />
      <View role="radiogroup" aria-label={TITLE}>
        <Card>
          {[null, ...pointers].map(pointer => (
            <ChoiceRow
              key={pointer ?? ''}
              role="radio"
              title={pointer === null ? 'The whole file' : `Each item of ${pointer}`}
              truncate="middle"
              isChecked={pointer === options.arrayPointer}
              onPress={() => chooseArray(pointer)}
            />
          ))}
        </Card>
      </View>
    </>
  );
}
