import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { spacing } from './metrics';

const BREAKPOINTS = {
  narrowWidth: 360,
  sidebarWidth: 700,
  splitWidth: 1050,
  shortHeight: 500,
  tallHeight: 700,
} as const;

const LARGE_FONT_SCALE = 1.3;

type Layout = {
  /** The smallest phones, where two buttons share a row only without their icons. */
  isNarrow: boolean;
  /** Bottom tabs and bottom sheets, instead of the sidebar and centered dialogs. */
  isCompact: boolean;
  /** A detail is beside its list, instead of pushed on the stack. */
  isSplit: boolean;
  /** A phone in landscape. */
  isShort: boolean;
  /** There is height, at this text size, for optional bars around an editor. */
  isTall: boolean;
  /** Rows of text side by side should stack. */
  hasLargeText: boolean;
  /** What a frame adds to `PAGE_PADDING` to reach the screen margin. */
  frameMargin: number;
};

/** Replaces the `isSplit` that follows from the width, except in a compact window. */
export const SplitOverrideContext = createContext<boolean | null>(null);

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const splitOverride = useContext(SplitOverrideContext);
  const isCompact = width < BREAKPOINTS.sidebarWidth;
  return {
    isNarrow: width < BREAKPOINTS.narrowWidth,
    isCompact,
    isSplit: !isCompact && (splitOverride ?? width >= BREAKPOINTS.splitWidth),
    isShort: height < BREAKPOINTS.shortHeight,
    isTall: height >= BREAKPOINTS.tallHeight * fontScale,
    hasLargeText: fontScale > LARGE_FONT_SCALE,
    frameMargin: isCompact ? 0 : spacing.sm,
  };
}
