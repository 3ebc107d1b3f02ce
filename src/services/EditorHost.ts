import type { ComponentType, Ref } from 'react';

export type EditorHostHandle = {
  postMessage(message: string): void;
  /** Gives the host the input focus, which the page needs before it can open the keyboard. */
  requestFocus(): void;
};

export type EditorHostProps = {
  ref: Ref<EditorHostHandle>;
  /** The complete, self-contained page. It posts with `window.ReactNativeWebView.postMessage`. */
  html: string;
  accessibilityLabel: string;
  backgroundColor: string;
  onMessage(message: string): void;
  /** Called when the system ends the page's process. The owner mounts a new host. */
  onTerminated(): void;
};

/** Fills its parent with the editor page and carries text messages in both directions. */
export type EditorHost = ComponentType<EditorHostProps>;
