import type { IconName } from '../../../Components/primitives/Icon';
import type { DiffDirection } from '../../../engine/diff/types';
import type { Tone } from '../../../theme/tones';

export const DIRECTIONS: readonly DiffDirection[] = ['tighten', 'loosen', 'change'];

export const DIRECTION_APPEARANCE: Record<
  DiffDirection,
  { label: string; tone: Tone; icon: IconName }
> = {
  tighten: { label: 'Tighten', tone: 'warning', icon: 'arrow-collapse-horizontal' },
  loosen: { label: 'Loosen', tone: 'info', icon: 'arrow-expand-horizontal' },
  change: { label: 'Change', tone: 'neutral', icon: 'swap-horizontal' },
};
