import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ErrorBanner } from '../../../Components/feedback/ErrorBanner';
import { spacing } from '../../../theme/metrics';
import type { Query } from '../../shared/queries/useQuery';

type QueryErrorBannerProps = { title: string; query: Query<unknown> };

/** For a part of the evidence that the page works without. Renders nothing unless `query` failed. */
export function QueryErrorBanner({ title, query }: QueryErrorBannerProps): ReactElement | null {
  if (query.status !== 'error') {
    return null;
  }
  return <ErrorBanner title={title} onRetry={query.retry} style={styles.banner} />;
}

const styles = StyleSheet.create({ banner: { marginTop: spacing.sm } });
