import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../../theme/typography';
import { Text } from '../primitives/Text';

/** Fits "DELETE", so that the paths of a list start in one column. */
const MIN_WIDTH = 47;

export function MethodLabel({ method }: { method: string }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const minWidth = MIN_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  return (
    <Text variant="code" color="textSecondary" truncate="tail" style={{ minWidth }}>
      {method}
    </Text>
  );
}
