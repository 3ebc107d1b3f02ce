import type { ReactElement } from 'react';
import { Card } from '../../Components/Card';
import { JsonText } from '../../Components/JsonText';
import { SectionHeading } from '../../Components/SectionHeading';
import { Text } from '../../Components/Text';
import type { CaptureOutcome } from '../../store/imports/selectCapturePayloads';
import { SkipGroupList } from '../Corpus/SkipGroupList';

const SAMPLE_LINE_COUNT = 5;

/** The first payload, which shows the effect of the pointer, and everything that is skipped. */
export function CaptureDetails({ outcome }: { outcome: CaptureOutcome }): ReactElement {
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
          <SkipGroupList groups={skipGroups} />
        </>
      )}
    </>
  );
}
