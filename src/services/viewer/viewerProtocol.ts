import type { PreviewMimeType, RendererEvent } from '../platformServices';

/** From the host (a WebView or an iframe) to the viewer document, as JSON text. */
export type HostMessage =
  | { type: 'openFile'; base64: string; mimeType: PreviewMimeType }
  | { type: 'setZoom'; zoomFactor: number }
  | { type: 'setBackground'; backgroundColor: string };

/** From the viewer document to the host, as JSON text. The host sends nothing before `ready`. */
export type ViewerMessage = { type: 'ready' } | RendererEvent;
