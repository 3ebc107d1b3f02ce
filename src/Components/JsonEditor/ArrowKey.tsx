import { memo, type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import type { CursorDirection } from '../../editor/messages';
import { Icon } from '../primitives/Icon';
import { EditorKey } from './EditorKey';

const REPEAT_INTERVAL_MS = 60;

type ArrowKeyProps = { direction: CursorDirection; onMove(direction: CursorDirection): void };

/** Moves the cursor once for a tap, and repeatedly while it is held. */
export const ArrowKey = memo(function ArrowKey({ direction, onMove }: ArrowKeyProps): ReactElement {
  const [isHeld, setIsHeld] = useState(false);
  const moveCursor = useEffectEvent(() => onMove(direction));
  useEffect(() => {
    if (!isHeld) {
      return undefined;
    }
    const timer = setInterval(() => moveCursor(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  return (
    <EditorKey
      label={`Cursor ${direction}`}
      onPress={() => onMove(direction)}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
    >
      <Icon name={`arrow-${direction}`} color="text" />
    </EditorKey>
  );
});
