import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../Components/feedback/Banner';
import { formatBytes } from '../../../Components/formatters/formatBytes';
import type { Failure } from '../../../models/failure';
import type { ScanSummary } from '../../../models/scan';
import { spacing } from '../../../theme/metrics';
import { describeFailure } from '../actions/describeFailure';

type PartialResultBannerProps = {
  result: Pick<ScanSummary, 'completeness' | 'readBytes' | 'sizeBytes'>;
  /** What it means for the rest, such as "The rest of the file was not checked." */
  consequence: string;
};

/** The general words for a file's failures say that none of it could be used. */
function describeEarlyEnd(failure: Failure): string {
  switch (failure.code) {
    case 'invalidFile':
      return failure.reason;
    case 'fileUnreadable':
      return 'The file could no longer be read.';
    default:
      return describeFailure(failure);
  }
}

/** Renders nothing for a complete result. It has its own margin below. */
export function PartialResultBanner({
  result: { completeness, readBytes, sizeBytes },
  consequence,
}: PartialResultBannerProps): ReactElement | null {
  const readPart = `${formatBytes(readBytes)} of ${formatBytes(sizeBytes)}`;
  switch (completeness.status) {
    case 'running':
    case 'complete':
      return null;
    case 'stopped':
      return (
        <Banner
          tone="warning"
          icon="stop-circle-outline"
          title={`Stopped after ${readPart}.`}
          message={consequence}
          style={styles.banner}
        />
      );
    case 'failed':
      return (
        <Banner
          tone="warning"
          icon="file-alert-outline"
          title={
            readBytes < sizeBytes
              ? `Ended after ${readPart}.`
              : 'Not all of the file could be read.'
          }
          message={`${describeEarlyEnd(completeness.failure)} ${consequence}`}
          style={styles.banner}
        />
      );
  }
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.sm } });
