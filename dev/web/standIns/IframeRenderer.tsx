import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { AttachmentRendererProps } from '../../../src/services/platformServices';
import { useViewerChannel } from '../../../src/services/viewer/useViewerChannel';

export function IframeRenderer(props: AttachmentRendererProps): ReactElement | null {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [html, setHtml] = useState<string | null>(null);
  const handleMessage = useEffectEvent(
    useViewerChannel(props, text => frameRef.current?.contentWindow?.postMessage(text, '*')),
  );

  useEffect(() => {
    const receiveMessage = (event: MessageEvent<string>): void => {
      if (event.source === frameRef.current?.contentWindow) handleMessage(event.data);
    };
    addEventListener('message', receiveMessage);
    // The document holds pdf.js, so it is loaded on first use, as on a phone.
    void import('../../../src/services/viewer/viewerHtml').then(({ getViewerHtml }) =>
      setHtml(getViewerHtml()),
    );
    return () => removeEventListener('message', receiveMessage);
  }, []);

  if (!html) return null;
  return (
    <iframe
      ref={frameRef}
      sandbox="allow-scripts"
      srcDoc={html}
      title={props.accessibilityLabel}
      style={{ flex: 1, width: '100%', minHeight: 0, border: 0, colorScheme: 'normal' }}
    />
  );
}
