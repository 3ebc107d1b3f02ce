import type { ReactElement } from 'react';
import { Card } from '../../../Components/layout/Card';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import { Text } from '../../../Components/primitives/Text';
import { JsonText } from '../../../Components/source/JsonText';
import type { CaptureOutcome } from '../../../store/imports/selectCapturePayloads';
import type { CapturePurpose } from './CapturePurpose';
import { SkipGroupList } from './SkipGroupList';

const SAMPLE_LINE_COUNT = 5;

type CaptureDetailsProps = {
  purpose: CapturePurpose;
  outcome: Pick<CaptureOutcome, 'sample' | 'skipGroups'>;
};

/** The first payload, which shows the effect of the pointer, and everything that is skipped. */
export function CaptureDetails({ purpose, outcome }: CaptureDetailsProps): ReactElement {
  const { sample, skipGroups } = outcome;
  return (
    <>
      {sample !== null && (
        <>
          <SectionHeading title="First payload" />
          <Card isPadded>
            <Text variant="bodyMedium" truncate="middle">
              {sample.name}
            </Text>
            <JsonText text={sample.text} numberOfLines={SAMPLE_LINE_COUNT} />
          </Card>
        </>
      )}
      {skipGroups.length > 0 && (
        <>
          <SectionHeading title="Skipped" />
          <SkipGroupList purpose={purpose} groups={skipGroups} />
        </>
      )}
    </>
  );
}
