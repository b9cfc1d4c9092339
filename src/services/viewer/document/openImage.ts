import type { PageSource } from './pageSource';

const MAGIC_BYTES = {
  'image/png': [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a],
  'image/jpeg': [0xff, 0xd8, 0xff],
};

export async function openImage(
  bytes: Uint8Array<ArrayBuffer>,
  mimeType: keyof typeof MAGIC_BYTES,
): Promise<PageSource[]> {
  // Browsers select a decoder from the content and ignore the declared type.
  if (!MAGIC_BYTES[mimeType].every((byte, index) => bytes[index] === byte)) {
    throw new Error(`bytes do not start with the magic number of ${mimeType}`);
  }
  const bitmap = await createImageBitmap(new Blob([bytes], { type: mimeType }));

  async function drawPage(canvas: HTMLCanvasElement): Promise<void> {
    const context = canvas.getContext('2d');
    if (!context) throw new Error(`no 2d context for a ${canvas.width}x${canvas.height} canvas`);
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  }

  return [{ width: bitmap.width, height: bitmap.height, drawPage }];
}
