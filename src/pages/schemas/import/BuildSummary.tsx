import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../Components/feedback/Banner';
import { ErrorBanner } from '../../../Components/feedback/ErrorBanner';
import { truncateMiddle } from '../../../Components/formatters/truncateMiddle';
import type { BuiltSchema } from '../../../store/state/schemaImportTypes';
import { PAGE_PADDING, spacing } from '../../../theme/metrics';
import type { Query } from '../../shared/queries/useQuery';

type BuildSummaryProps = { name: string; build: Query<BuiltSchema> };

const MAX_NAME_LENGTH = 36;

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
