export type Settings = { editorFontSize: number };

export const DEFAULT_SETTINGS: Settings = { editorFontSize: 13 };

export const MIN_EDITOR_FONT_SIZE = 10;
export const MAX_EDITOR_FONT_SIZE = 24;
