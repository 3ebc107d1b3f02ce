import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '../../../Components/feedback/Banner';
import { useReplay } from '../../shared/replay/useReplay';

/** For a project that has payloads and no replay yet. */
export function FirstReplayBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const { isReplaying, startReplay, stopReplay } = useReplay();
  return (
    <Banner
      tone="accent"
      icon="play-circle-outline"
      title={isReplaying ? 'Replaying…' : 'Not replayed yet.'}
      message="A replay shows what each change breaks."
      action={
        isReplaying
          ? { label: 'Cancel', onPress: stopReplay }
          : { label: 'Replay now', onPress: startReplay }
      }
      style={style}
    />
  );
}
