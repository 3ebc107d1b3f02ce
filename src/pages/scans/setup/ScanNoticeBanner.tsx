import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../Components/feedback/Banner';
import type { SchemaSide } from '../../../engine/schema/types';
import { useAppDispatch } from '../../../store/hooks';
import { stopScan } from '../../../store/scans/stopScan';
import { pushDetail, showSchema } from '../../../store/state/navigationSlice';
import { spacing } from '../../../theme/metrics';
import { SCAN_ICON } from '../scanAppearance';
import type { ScanNotice } from './useScanNotice';

/** Each action keeps the page, or leads back to it, so that the file is not picked again. */
export function ScanNoticeBanner({ notice }: { notice: ScanNotice }): ReactElement | null {
  const dispatch = useAppDispatch();
  const createEditAction = (side: SchemaSide): { label: string; onPress(): void } => ({
    label: `Open the ${side}`,
    onPress: () => dispatch(showSchema({ side })),
  });

  switch (notice.kind) {
    case 'loading':
    case 'none':
      return null;
    case 'otherScan':
      return (
        <Banner
          tone="warning"
          icon={SCAN_ICON}
          title={`${notice.fileName} is still being scanned.`}
          message="One scan runs at a time. Wait until it ends, or stop it with a partial result."
          action={{ label: 'Stop that scan', onPress: () => dispatch(stopScan()) }}
          style={styles.banner}
        />
      );
    case 'failsClosed':
      return (
        <Banner
          tone="warning"
          icon="shield-alert-outline"
          title={`The ${notice.side} fails closed.`}
          message="Every payload would count as invalid on that side, so a scan would show nothing."
          action={createEditAction(notice.side)}
          style={styles.banner}
        />
      );
    case 'emptyCandidate':
      return (
        <Banner
          tone="warning"
          icon="shield-alert-outline"
          title="The candidate is empty."
          message="It accepts any JSON, so a scan would show nothing."
          action={createEditAction('candidate')}
          style={styles.banner}
        />
      );
    case 'replacesScan':
      return (
        <Banner
          tone="warning"
          icon="alert-outline"
          title="This replaces the earlier scan, even if you stop early."
          message={notice.lossText}
          action={{
            label: 'See the earlier scan',
            onPress: () => dispatch(pushDetail({ kind: 'scan' })),
          }}
          style={styles.banner}
        />
      );
  }
}

const styles = StyleSheet.create({ banner: { marginTop: spacing.md } });
