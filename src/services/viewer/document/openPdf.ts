import { getDocument, VerbosityLevel, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
// With the worker module already loaded pdf.js parses in this thread, so the CSP allows no worker.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import type { PageSource } from './pageSource';
import { FailingCMapFactory, InlineAssetFactory } from './pdfAssets';

const MAX_PAGE_COUNT = 2000;

/** `page.getTextContent` iterates a stream with `for await`, which iOS 16.4 does not support. */
async function readPageText(page: PDFPageProxy): Promise<string> {
  let text = '';
  await page.streamTextContent().pipeTo(
    new WritableStream<{ items: { str: string; hasEOL: boolean }[] }>({
      write({ items }) {
        for (const { str, hasEOL } of items) text += hasEOL ? `${str}\n` : str;
      },
    }),
  );
  return text;
}

function toPageSource(page: PDFPageProxy): PageSource {
  const { width, height } = page.getViewport({ scale: 1 });

  async function drawPage(canvas: HTMLCanvasElement, signal: AbortSignal): Promise<void> {
    const viewport = page.getViewport({ scale: canvas.width / width });
    const renderTask = page.render({ canvas, viewport });
    signal.addEventListener('abort', () => renderTask.cancel());
    // cleanup() frees the decoded images, which take tens of megabytes for a scanned page.
    await renderTask.promise.finally(() => page.cleanup());
    // A canvas's fallback content reaches screen readers but cannot be selected.
    canvas.textContent = await readPageText(page);
  }

  return { width, height, drawPage };
}

/** Rejects when the file is corrupt or needs a password. */
export async function openPdf(bytes: Uint8Array): Promise<PageSource[]> {
  const pdf = await getDocument({
    data: bytes,
    isEvalSupported: false,
    useSystemFonts: false,
    useWorkerFetch: false,
    StandardFontDataFactory: InlineAssetFactory,
    WasmFactory: InlineAssetFactory,
    CMapReaderFactory: FailingCMapFactory,
    verbosity: VerbosityLevel.ERRORS,
  }).promise;
  if (pdf.numPages < 1 || pdf.numPages > MAX_PAGE_COUNT) {
    throw new Error(`numPages ${pdf.numPages} is outside 1 to ${MAX_PAGE_COUNT}`);
  }
  const pages = await Promise.all(
    Array.from({ length: pdf.numPages }, (_, pageIndex) => pdf.getPage(pageIndex + 1)),
  );
  return pages.map(toPageSource);
}
