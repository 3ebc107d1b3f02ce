import { Keyboard } from 'react-native';

const blurCallbacks = new Set<() => void>();

/** Has `dismissKeyboard` call `blurEditor`, until the returned function is called. */
export function registerFocusedEditor(blurEditor: () => void): () => void {
  blurCallbacks.add(blurEditor);
  return () => blurCallbacks.delete(blurEditor);
}

/** `Keyboard.dismiss` blurs only a TextInput, so an editor's WebView would keep the keystrokes. */
export function dismissKeyboard(): void {
  Keyboard.dismiss();
  blurCallbacks.forEach(blurEditor => blurEditor());
}
