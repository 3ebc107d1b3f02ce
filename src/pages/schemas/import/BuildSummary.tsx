import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../Components/feedback/Banner';
import { ErrorBanner } from '../../../Components/feedback/ErrorBanner';
import { truncateMiddle } from '../../../Components/formatters/truncateMiddle';
import type { ApiSummary, BuiltSchema } from '../../../store/state/schemaImportTypes';
import { PAGE_PADDING, spacing } from '../../../theme/metrics';
import type { Query } from '../../shared/queries/useQuery';
import { describeApi, describeFaults } from './describeApi';

type BuildSummaryProps = { name: string; build: Query<BuiltSchema> };

const MAX_NAME_LENGTH = 36;

function ApiBanner({ title, summary }: { title: string; summary: ApiSummary }): ReactElement {
  if (summary.faultCount === 0) {
    const message = `is ready to import.\n${describeApi(summary)}`;
    return (
      <Banner
        tone="success"
        icon="check-circle"
        title={title}
        message={message}
        style={styles.banner}
      />
    );
  }
  const faults = describeFaults(summary);
  return (
    <Banner
      tone="warning"
      icon="alert"
      title={`${faults.title}.`}
      message={faults.message}
      style={styles.banner}
    />
  );
}

/** Names the selection, which a search or a scroll may have moved out of sight. */
export function BuildSummary({ name, build }: BuildSummaryProps): ReactElement {
  const title = truncateMiddle(name, MAX_NAME_LENGTH);
  if (build.status === 'error') {
    return (
      <ErrorBanner
        title="The files could not be checked."
        message="If this happens again, start the import over."
        onRetry={build.retry}
        style={styles.banner}
      />
    );
  }
  if (build.status === 'ready' && 'description' in build.value) {
    return <ApiBanner title={title} summary={build.value.description.summary} />;
  }
  const isReady = build.status === 'ready';
  return (
    <Banner
      tone={isReady ? 'success' : 'neutral'}
      icon={isReady ? 'check-circle' : 'timer-sand'}
      title={title}
      message={isReady ? 'is ready to import.' : 'is being checked…'}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: PAGE_PADDING, marginTop: spacing.sm },
});
