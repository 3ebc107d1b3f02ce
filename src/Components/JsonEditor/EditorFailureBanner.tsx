import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useAnnouncement } from '../accessibility/useAnnouncement';
import { Banner } from '../feedback/Banner';

/** `startup`: the page's script threw before it was ready. `analysis`: its worker threw. */
export type EditorFailure = 'startup' | 'analysis';

type EditorFailureBannerProps = { failure: EditorFailure; onRestart(): void };

const WEB_VIEW_NAME = Platform.OS === 'android' ? 'Android System WebView' : 'the system';

const FAILURE_TEXTS: Record<EditorFailure, { title: string; message: string }> = {
  startup: {
    title: 'The editor could not start.',
    message: `Your text is unchanged. If this happens again, update ${WEB_VIEW_NAME}.`,
  },
  analysis: {
    title: 'Checking has stopped.',
    message: 'Errors are not marked and Format is off. You can still edit and save.',
  },
};

export function EditorFailureBanner({
  failure,
  onRestart,
}: EditorFailureBannerProps): ReactElement {
  useAnnouncement(FAILURE_TEXTS[failure].title);
  return (
    <Banner
      {...FAILURE_TEXTS[failure]}
      tone="warning"
      icon="alert-outline"
      action={{ label: 'Restart', onPress: onRestart }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { borderRadius: 0 } });
