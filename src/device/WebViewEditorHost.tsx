import { type ReactElement, useImperativeHandle, useMemo, useRef } from 'react';
import { WebView } from 'react-native-webview';
import type { EditorHostProps } from '../services/EditorHost';

// The library hands a URL outside this list to the system browser, so the list admits every URL
// and `isEditorPageRequest` refuses them.
const ORIGIN_ALLOWLIST = ['*'];

function isEditorPageRequest(request: { url: string }): boolean {
  return request.url === 'about:blank';
}

export function WebViewEditorHost({
  ref,
  html,
  accessibilityLabel,
  backgroundColor,
  onMessage,
  onTerminated,
}: EditorHostProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const source = useMemo(() => ({ html }), [html]);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: message => webViewRef.current?.postMessage(message),
      requestFocus: () => webViewRef.current?.requestFocus(),
    }),
    [],
  );

  return (
    <WebView
      ref={webViewRef}
      source={source}
      style={{ backgroundColor }}
      accessibilityLabel={accessibilityLabel}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={() => onTerminated()}
      onRenderProcessGone={() => onTerminated()}
      originWhitelist={ORIGIN_ALLOWLIST}
      onShouldStartLoadWithRequest={isEditorPageRequest}
      setSupportMultipleWindows={false}
      fraudulentWebsiteWarningEnabled={false}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      keyboardDisplayRequiresUserAction={false}
      automaticallyAdjustContentInsets={false}
      // The editor scrolls inside the page, and has its own key row with a dismiss button.
      scrollEnabled={false}
      hideKeyboardAccessoryView
      overScrollMode="never"
      nestedScrollEnabled
      setBuiltInZoomControls={false}
      // The editor's font size already includes the system font scale.
      textZoom={100}
    />
  );
}
