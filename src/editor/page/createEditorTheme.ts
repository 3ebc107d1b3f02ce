import type { Extension } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, radii, spacing } from '../../theme/metrics';
import { FONT_FAMILIES, typography } from '../../theme/typography';
import type { EditorSettings } from '../messages';

type StyleRules = Parameters<typeof EditorView.theme>[0];

const LINE_HEIGHT_RATIO = typography.code.lineHeight / typography.code.fontSize;

/** A hexadecimal alpha value, appended to a color. */
const TINT_ALPHA = '38';

export function createEditorTheme(settings: EditorSettings): Extension {
  const rules = {
    ...createTextRules(settings),
    ...createMarkRules('revealed', settings.colors.accent, settings.colors.accentSurface),
    ...createMarkRules(
      'warning',
      settings.colors.stillFailing,
      settings.colors.stillFailingSurface,
    ),
    ...createMarkRules('error', settings.colors.regression, settings.colors.regressionSurface),
    ...createFindPanelRules(settings),
  };
  return EditorView.theme(rules, { dark: settings.isDark });
}

function createTextRules({ colors, fontSize, syntax }: EditorSettings): StyleRules {
  const linePadding = syntax === 'plain' ? spacing.lg : spacing.xs;
  return {
    '&': {
      height: '100%',
      color: colors.text,
      backgroundColor: colors.surface,
      fontFamily: `'${FONT_FAMILIES.monospace}', monospace`,
      fontSize: `${fontSize}px`,
      fontVariantLigatures: 'none',
    },
    '&.cm-focused': { outline: 'none' },
    '.cm-scroller': {
      flexGrow: 1,
      overflow: 'auto',
      fontFamily: 'inherit',
      lineHeight: `${Math.round(fontSize * LINE_HEIGHT_RATIO)}px`,
      scrollbarWidth: 'thin',
      scrollbarColor: `${colors.border} transparent`,
    },
    '.cm-content': { padding: `${spacing.sm}px 0 ${spacing.lg}px`, caretColor: colors.accent },
    '.cm-line': {
      padding: `0 ${spacing.lg}px 0 calc(${linePadding}px + var(--hanging-width, 0px))`,
      textIndent: 'calc(-1 * var(--hanging-width, 0px))',
    },
    '::selection': { backgroundColor: colors.accent + TINT_ALPHA },
    '.cm-gutters': {
      border: 'none',
      color: colors.syntaxPunctuation,
      backgroundColor: colors.surface,
    },
    '.cm-lineNumbers .cm-gutterElement': {
      minWidth: `calc(2ch + ${spacing.md + spacing.sm}px)`,
      padding: `0 ${spacing.sm}px 0 ${spacing.md}px`,
    },
    '.cm-line > *': { textIndent: 0 },
    '.cm-placeholder': { color: colors.textSecondary },
    '.cm-specialChar': { color: colors.regression },
    '.token-key': { color: colors.syntaxKey },
    '.token-string': { color: colors.syntaxString },
    '.token-number': { color: colors.syntaxNumber },
    '.token-literal': { color: colors.syntaxLiteral },
    '.token-punctuation': { color: colors.syntaxPunctuation },
    '.range-revealed': { boxShadow: `0 2px 0 ${colors.accent}` },
    '.range-error': { boxShadow: `0 2px 0 ${colors.regression}` },
  };
}

function createMarkRules(kind: string, color: string, surfaceColor: string): StyleRules {
  return {
    [`.line-${kind}, .range-${kind}`]: { backgroundColor: surfaceColor },
    [`.cm-gutterElement.line-${kind}`]: { color, boxShadow: `inset 3px 0 0 ${color}` },
  };
}

function createFindPanelRules({ colors }: EditorSettings): StyleRules {
  const touchSize = `${MIN_TOUCH_SIZE}px`;
  return {
    '.cm-panels.cm-panels-top': {
      color: colors.text,
      backgroundColor: colors.surface,
      borderBottom: `1px solid ${colors.border}`,
    },
    '.cm-searchMatch': { backgroundColor: colors.stillFailing + TINT_ALPHA, borderRadius: '2px' },
    '.cm-searchMatch-selected': { outline: `1.5px solid ${colors.stillFailing}` },
    '.find-panel': { padding: `0 0 ${spacing.xs}px ${spacing.sm}px` },
    '.find-row': { display: 'flex', paddingTop: `${spacing.xs}px` },
    '.find-panel label': {
      display: 'flex',
      flex: 1,
      alignItems: 'center',
      gap: `${spacing.sm}px`,
      minWidth: 0,
      padding: `0 ${spacing.md}px`,
      borderRadius: `${radii.button}px`,
      backgroundColor: colors.surfaceMuted,
    },
    '.find-panel label:focus-within': { boxShadow: `inset 0 0 0 1.5px ${colors.accent}` },
    '.find-panel input': {
      all: 'unset',
      flex: 1,
      minWidth: 0,
      height: touchSize,
      caretColor: colors.accent,
    },
    '.find-panel input::placeholder, .find-panel output': { color: colors.textSecondary },
    '.find-panel output': { fontSize: `${typography.tag.fontSize}px`, whiteSpace: 'nowrap' },
    '.find-panel .replace-result:not(:empty)': {
      display: 'block',
      padding: `${spacing.sm}px ${spacing.md}px ${spacing.xs}px`,
      whiteSpace: 'normal',
    },
    '.find-panel svg': { display: 'block', width: '24px' },
    '.find-panel button': {
      flex: 'none',
      minWidth: touchSize,
      height: touchSize,
      padding: '10px',
      border: 'none',
      borderRadius: `${radii.button}px`,
      color: colors.text,
      background: 'none',
      font: `600 ${typography.caption.fontSize}px system-ui, sans-serif`,
    },
    '.find-panel button[aria-pressed=true]': {
      color: colors.accent,
      backgroundColor: colors.accentSurface,
      // The transparent border keeps the tint apart from the field, inside the same target.
      backgroundClip: 'padding-box',
      border: '5px solid transparent',
      padding: '5px',
    },
    '.find-panel button:active': { backgroundColor: colors.surfaceMuted },
    // On the narrowest phones, "No matches" would leave the field no width.
    '@media (max-width: 359px)': { '.find-panel > .find-row button:disabled': { display: 'none' } },
    '.find-panel button:disabled': { opacity: DISABLED_OPACITY },
  };
}
