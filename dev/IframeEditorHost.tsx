import { useImperativeHandle, useLayoutEffect, useMemo, useRef, type ReactElement } from 'react';
import type { EditorHostProps } from '../src/services/EditorHost';

/** Stands in for the object that react-native-webview injects. */
const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: message => parent.postMessage(message, '*') };
</script>`;

export function IframeEditorHost({
  ref,
  html,
  accessibilityLabel,
  backgroundColor,
  onMessage,
}: EditorHostProps): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const pageHtml = useMemo(() => html.replace('<head>', `<head>${BRIDGE_SCRIPT}`), [html]);

  useImperativeHandle(ref, () => ({
    postMessage: message => iframeRef.current?.contentWindow?.postMessage(message, '*'),
    requestFocus: () => iframeRef.current?.focus(),
  }));

  useLayoutEffect(() => {
    function handleMessage(event: MessageEvent<string>): void {
      if (event.source === iframeRef.current?.contentWindow) {
        onMessage(event.data);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  useLayoutEffect(() => {
    // On a device, only another text field takes the focus from a WebView. A button does not.
    function keepFocus(event: MouseEvent): void {
      const isTextField = event.target instanceof Element && event.target.matches('input,textarea');
      if (document.activeElement === iframeRef.current && !isTextField) {
        event.preventDefault();
      }
    }
    window.addEventListener('mousedown', keepFocus, true);
    return () => window.removeEventListener('mousedown', keepFocus, true);
  }, []);

  return (
    <iframe
      ref={iframeRef}
      title={accessibilityLabel}
      srcDoc={pageHtml}
      style={{ flex: 1, width: '100%', minHeight: 0, border: 0, backgroundColor }}
    />
  );
}
