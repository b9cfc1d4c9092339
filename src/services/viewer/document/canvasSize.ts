/** 32 MB of pixels: about 290 dpi for an A4 page, and half of the limit of iOS. */
const MAX_CANVAS_PIXELS = 8_000_000;
const MAX_CANVAS_SIDE = 8192;

interface Size {
  width: number;
  height: number;
}

/** The size closest to `targetWidth` that keeps the page's aspect ratio within the limits. */
export function computeCanvasSize({ width, height }: Size, targetWidth: number): Size {
  const scale = Math.min(
    targetWidth / width,
    Math.sqrt(MAX_CANVAS_PIXELS / (width * height)),
    MAX_CANVAS_SIDE / Math.max(width, height),
  );
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
