import { computeCanvasSize } from './canvasSize';
import type { PageSource } from './pageSource';

function releaseCanvas(canvas: HTMLCanvasElement): void {
  // WebKit counts a detached canvas against its memory limit until it is resized to zero.
  canvas.width = 0;
  canvas.height = 0;
  canvas.remove();
}

/** A page's box, which holds a canvas only between `drawPage` and `releasePage`. */
export class PageView {
  readonly element = document.createElement('div');
  private drawing?: { canvasWidth: number; controller: AbortController };

  constructor(private readonly source: PageSource) {
    this.element.className = 'page';
    this.element.style.aspectRatio = `${source.width} / ${source.height}`;
  }

  /** Draws at the box's current width. The previous canvas stays until the new one is complete. */
  async drawPage(): Promise<void> {
    const size = computeCanvasSize(this.source, this.element.clientWidth * devicePixelRatio);
    if (this.drawing?.canvasWidth === size.width) return;
    this.drawing?.controller.abort();
    const controller = new AbortController();
    this.drawing = { canvasWidth: size.width, controller };

    const canvas = Object.assign(document.createElement('canvas'), size);
    try {
      await this.source.drawPage(canvas, controller.signal);
      controller.signal.throwIfAborted();
      this.releaseVisibleCanvas();
      this.element.append(canvas);
    } catch (error) {
      releaseCanvas(canvas);
      if (!controller.signal.aborted) throw error;
    }
  }

  releasePage(): void {
    this.drawing?.controller.abort();
    this.drawing = undefined;
    this.releaseVisibleCanvas();
  }

  private releaseVisibleCanvas(): void {
    this.element.querySelectorAll('canvas').forEach(releaseCanvas);
  }
}
