import { useEffect, useEffectEvent, useState } from 'react';
import type { AttachmentRendererProps } from '../platformServices';
import type { HostMessage, ViewerMessage } from './viewerProtocol';

const OPEN_TIMEOUT_MS = 30_000;

/** The host's side of the viewer protocol. Returns the handler for the document's messages. */
export function useViewerChannel(
  { base64, mimeType, zoomFactor, backgroundColor, onEvent }: AttachmentRendererProps,
  postMessage: (serializedMessage: string) => void,
): (serializedMessage: string) => void {
  // A WebView whose native view is recreated loads the document again and needs every message again.
  const [loadCount, setLoadCount] = useState(0);
  const [isOpening, setIsOpening] = useState(true);
  const sendMessage = useEffectEvent((message: HostMessage) =>
    postMessage(JSON.stringify(message)),
  );
  const reportTimeout = useEffectEvent(() => onEvent({ type: 'failed' }));

  useEffect(() => {
    if (loadCount > 0) sendMessage({ type: 'setBackground', backgroundColor });
  }, [loadCount, backgroundColor]);

  useEffect(() => {
    if (loadCount > 0) sendMessage({ type: 'setZoom', zoomFactor });
  }, [loadCount, zoomFactor]);

  useEffect(() => {
    if (loadCount > 0) sendMessage({ type: 'openFile', base64, mimeType });
  }, [loadCount, base64, mimeType]);

  // A WebView too old to run pdf.js, or a file that blocks its parser, sends no message.
  useEffect(() => {
    if (!isOpening) return;
    const timer = setTimeout(() => reportTimeout(), OPEN_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isOpening]);

  return serializedMessage => {
    const message: ViewerMessage = JSON.parse(serializedMessage);
    if (message.type === 'ready') {
      setLoadCount(count => count + 1);
      return;
    }
    if (message.type !== 'interacted') setIsOpening(false);
    onEvent(message);
  };
}
