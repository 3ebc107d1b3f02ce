import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ErrorBanner } from '../../Components/ErrorBanner';
import type { SchemaSide } from '../../engine/schema/types';
import { loadImpact } from '../../store/diff/loadImpact';
import { useAppDispatch } from '../../store/hooks';
import { spacing } from '../../theme/metrics';
import { useWorkspace } from '../hooks/useWorkspace';
import { describeFailure } from '../text/describeFailure';
import { StaleBanner } from '../Workspace/StaleBanner';
import { FailClosedBanner } from './FailClosedBanner';
import { FirstReplayBanner } from './FirstReplayBanner';
import type { ImpactState } from './useImpact';

type DiffBannerProps = { failClosedSides: SchemaSide[]; impact: ImpactState };

/** Says why the rows have no payload counts. Renders nothing when they have them. */
export function DiffBanner({ failClosedSides, impact }: DiffBannerProps): ReactElement {
  const dispatch = useAppDispatch();
  const { replay } = useWorkspace();
  if (impact.status === 'failsClosed') {
    return <FailClosedBanner sides={failClosedSides} style={styles.banner} />;
  }
  if (impact.status === 'error') {
    return (
      <ErrorBanner
        title="The impact could not be measured."
        message={describeFailure(impact.failure)}
        onRetry={() => dispatch(loadImpact())}
        style={styles.banner}
      />
    );
  }
  if (impact.status === 'needsReplay' && replay === null) {
    return <FirstReplayBanner style={styles.banner} />;
  }
  return <StaleBanner />;
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.sm } });
