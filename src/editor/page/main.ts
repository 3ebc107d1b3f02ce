import './polyfills';
import type { HostMessage, PageMessage } from '../messages';
import { EditorPage } from './EditorPage';

declare const ReactNativeWebView: { postMessage(message: string): void };

function postPageMessage(message: PageMessage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

const editorPage = new EditorPage(document.body, postPageMessage);

// react-native-webview dispatches to `window` on iOS and to `document` on Android. A capturing
// listener on `window` receives each of them once.
window.addEventListener(
  'message',
  event => editorPage.handleMessage(JSON.parse(event.data) as HostMessage),
  { capture: true },
);

postPageMessage({ type: 'ready' });
