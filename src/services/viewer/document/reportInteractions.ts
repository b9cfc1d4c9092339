import { sendToHost } from './hostChannel';

const THROTTLE_INTERVAL_MS = 1000;

/** Input inside a frame does not reach the app, which must keep a reader's session alive. */
export function reportInteractions(scroller: HTMLElement): void {
  let lastReportTimeMs = -Infinity;

  function reportInteraction({ timeStamp }: Event): void {
    if (timeStamp - lastReportTimeMs < THROTTLE_INTERVAL_MS) return;
    lastReportTimeMs = timeStamp;
    sendToHost({ type: 'interacted' });
  }

  scroller.addEventListener('scroll', reportInteraction);
  scroller.addEventListener('pointerdown', reportInteraction);
}
