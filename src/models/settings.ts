export type Settings = {
  editorFontSize: number;
  /** Null until the user chooses. */
  editorWrapsLines: boolean | null;
};

export const DEFAULT_SETTINGS: Settings = { editorFontSize: 13, editorWrapsLines: null };

export const MIN_EDITOR_FONT_SIZE = 10;
export const MAX_EDITOR_FONT_SIZE = 24;
