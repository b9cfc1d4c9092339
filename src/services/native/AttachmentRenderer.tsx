import { useRef, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { AttachmentRendererProps } from '../platformServices';
import { useViewerChannel } from '../viewer/useViewerChannel';
import { getViewerHtml } from '../viewer/viewerHtml';

export function AttachmentRenderer(props: AttachmentRendererProps): ReactElement {
  const { backgroundColor, accessibilityLabel, onEvent } = props;
  const webViewRef = useRef<WebView>(null);
  const handleMessage = useViewerChannel(props, message =>
    webViewRef.current?.postMessage(message),
  );
  const reportFailure = (): void => onEvent({ type: 'failed' });

  return (
    <WebView
      ref={webViewRef}
      source={{ html: getViewerHtml() }}
      style={{ backgroundColor }}
      accessibilityLabel={accessibilityLabel}
      // The library opens a URL outside originWhitelist in the system browser, so every URL must
      // pass the list and be refused by the callback.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      incognito
      allowsLinkPreview={false}
      textInteractionEnabled={false}
      bounces={false}
      setBuiltInZoomControls={false}
      onMessage={({ nativeEvent }) => handleMessage(nativeEvent.data)}
      onError={reportFailure}
      onContentProcessDidTerminate={reportFailure}
      onRenderProcessGone={reportFailure}
    />
  );
}
