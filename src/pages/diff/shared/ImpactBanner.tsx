import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { SchemaSide } from '../../../engine/schema/types';
import { spacing } from '../../../theme/metrics';
import { useLatestReplay } from '../../shared/queries/workspaceHooks';
import { StaleBanner } from '../../shared/replay/StaleBanner';
import { FailClosedBanner } from './FailClosedBanner';
import { FirstReplayBanner } from './FirstReplayBanner';
import type { ImpactState } from './selectImpact';

type ImpactBannerProps = { failClosedSides: SchemaSide[]; impact: ImpactState };

/** Says why the rows have no payload counts. Renders nothing when they have them. */
export function ImpactBanner({ failClosedSides, impact }: ImpactBannerProps): ReactElement {
  const replay = useLatestReplay();
  if (impact.status === 'failsClosed') {
    return <FailClosedBanner sides={failClosedSides} style={styles.banner} />;
  }
  if (impact.status === 'needsReplay' && replay === null) {
    return <FirstReplayBanner style={styles.banner} />;
  }
  return <StaleBanner />;
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.sm } });
