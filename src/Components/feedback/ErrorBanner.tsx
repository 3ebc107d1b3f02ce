import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useAnnouncement } from '../accessibility/useAnnouncement';
import { Banner } from './Banner';

type ErrorBannerProps = {
  title: string;
  message?: string;
  onRetry(): void;
  style?: StyleProp<ViewStyle>;
};

/** For a failed part of a page. ErrorState is for a whole page. */
export function ErrorBanner({ onRetry, ...bannerProps }: ErrorBannerProps): ReactElement {
  useAnnouncement(bannerProps.title);
  return (
    <Banner
      {...bannerProps}
      tone="danger"
      icon="alert-circle-outline"
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
