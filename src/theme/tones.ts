import type { ColorName } from './colors';

export type Tone = 'neutral' | 'accent' | 'success' | 'danger' | 'warning' | 'info';

/** Each foreground has a contrast of at least 4.5:1 on its surface, in both themes. */
export const TONES: Record<Tone, { foreground: ColorName; surface: ColorName }> = {
  neutral: { foreground: 'parseError', surface: 'parseErrorSurface' },
  accent: { foreground: 'accent', surface: 'accentSurface' },
  success: { foreground: 'stable', surface: 'stableSurface' },
  danger: { foreground: 'regression', surface: 'regressionSurface' },
  warning: { foreground: 'stillFailing', surface: 'stillFailingSurface' },
  info: { foreground: 'recovered', surface: 'recoveredSurface' },
};
