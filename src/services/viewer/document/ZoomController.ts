const MIN_ZOOM_FACTOR = 1;
const MAX_ZOOM_FACTOR = 4;

interface Point {
  x: number;
  y: number;
}

/**
 * Zooms by resizing the content. The WebView's own zoom would only magnify the canvases' pixels,
 * and the host could not set it.
 */
export class ZoomController {
  private zoomFactor = MIN_ZOOM_FACTOR;
  private previousPinchDistance?: number;

  constructor(
    private readonly scroller: HTMLElement,
    private readonly content: HTMLElement,
  ) {
    scroller.addEventListener('touchstart', event => {
      this.previousPinchDistance = undefined;
      this.handlePinch(event);
    });
    scroller.addEventListener('touchmove', event => this.handlePinch(event), { passive: false });
  }

  /** Keeps the content under `anchor`, in viewport coordinates, at the same position. */
  setZoom(zoomFactor: number, anchor: Point = { x: 0, y: 0 }): void {
    this.zoomFactor = Math.min(Math.max(zoomFactor, MIN_ZOOM_FACTOR), MAX_ZOOM_FACTOR);
    const previousBox = this.content.getBoundingClientRect();
    this.content.style.width = `${this.zoomFactor * 100}%`;
    const box = this.content.getBoundingClientRect();
    this.scroller.scrollBy(
      box.x + ((anchor.x - previousBox.x) * box.width) / previousBox.width - anchor.x,
      box.y + ((anchor.y - previousBox.y) * box.height) / previousBox.height - anchor.y,
    );
  }

  private handlePinch(event: TouchEvent): void {
    const [first, second] = event.touches;
    if (!first || !second) return;
    if (event.cancelable) event.preventDefault();
    const distance = Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY);
    if (this.previousPinchDistance) {
      this.setZoom((this.zoomFactor * distance) / this.previousPinchDistance, {
        x: (first.clientX + second.clientX) / 2,
        y: (first.clientY + second.clientY) / 2,
      });
    }
    this.previousPinchDistance = distance;
  }
}
