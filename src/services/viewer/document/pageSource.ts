/** One page of a PDF, or an image. */
export interface PageSource {
  width: number;
  height: number;
  /** Fills `canvas`, whatever its size. May reject once `signal` is aborted. */
  drawPage(canvas: HTMLCanvasElement, signal: AbortSignal): Promise<void>;
}
