import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '../../../Components/feedback/Banner';
import type { SchemaSide } from '../../../engine/schema/types';
import { useAppDispatch } from '../../../store/hooks';
import { showSchema } from '../../../store/state/navigationSlice';

type FailClosedBannerProps = { sides: SchemaSide[]; style?: StyleProp<ViewStyle> };

/** Renders nothing while `sides` is empty. */
export function FailClosedBanner({ sides, style }: FailClosedBannerProps): ReactElement | null {
  const dispatch = useAppDispatch();
  if (sides.length === 0) {
    return null;
  }
  const [side] = sides;
  const isOneSide = sides.length === 1;
  return (
    <Banner
      tone="warning"
      icon="shield-alert-outline"
      title={isOneSide ? `The ${side} fails closed.` : 'Both schemas fail closed.'}
      message={`${isOneSide ? 'It rejects' : 'They reject'} every payload, so the impact of a change cannot be measured.`}
      action={{ label: 'Review', onPress: () => dispatch(showSchema({ side })) }}
      style={style}
    />
  );
}
