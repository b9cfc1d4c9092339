import {
  drawObject,
  PDFDocument,
  PDFHexString,
  PDFString,
  rgb,
  scale,
  StandardFonts,
  type PDFPage,
} from 'pdf-lib';
import sharp from 'sharp';

export const BLUE = [0, 0, 1] as const;
const PAGE_COLORS = [BLUE, [1, 0, 0], [0, 1, 0]] as const;

/** The output of `convert -size 8x8 xc:blue -type TrueColor -depth 8 blue.jp2`. */
const BLUE_JPEG_2000_BASE64 =
  'AAAADGpQICANCocKAAAAFGZ0eXBqcDIgAAAAAGpwMiAAAAAtanAyaAAAABZpaGRyAAAACAAAAAgAAwcHAAAAAAAPY29scgEAAAAAABAAAACianAyY/9P/1EALwAAAAAACAAAAAgAAAAAAAAAAAAAAAgAAAAIAAAAAAAAAAAAAwcBAQcBAQcBAf9SAAwAAAABAQMEBAAB/1wADUBASEhQSEhQSEhQ/2QAJQABQ3JlYXRlZCBieSBPcGVuSlBFRyB2ZXJzaW9uIDIuNS4w/5AACgAAAAAAIQAB/5PPtAgHX9+ACACAgICAgICAgICA/9k=';

export const getPageColor = (pageIndex: number) =>
  PAGE_COLORS[pageIndex % PAGE_COLORS.length] ?? BLUE;

async function createPdf(drawPage: (page: PDFPage, pageIndex: number) => void, pageCount = 1) {
  const pdf = await PDFDocument.create();
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) drawPage(pdf.addPage(), pageIndex);
  return pdf.save({ useObjectStreams: false });
}

export function createColoredPdf(pageCount: number) {
  return createPdf((page, pageIndex) => {
    const [red, green, blue] = getPageColor(pageIndex);
    page.drawRectangle({ ...page.getSize(), color: rgb(red, green, blue) });
    page.drawText(`Échéance ${pageIndex + 1}`, { x: 50, y: 780 });
  }, pageCount);
}

/** A blue square from a font that the file does not embed and that no phone has. */
export function createStandardFontPdf() {
  return createPdf(page => {
    const font = page.doc.embedStandardFont(StandardFonts.ZapfDingbats);
    page.drawText('■', { font, size: 400, x: 150, y: 300, color: rgb(...BLUE) });
  });
}

export function createJpeg2000Pdf() {
  return createPdf(page => {
    const { context } = page.doc;
    const stream = context.stream(Buffer.from(BLUE_JPEG_2000_BASE64, 'base64'), {
      Subtype: 'Image',
      Filter: 'JPXDecode',
      ColorSpace: 'DeviceRGB',
      Width: 8,
      Height: 8,
    });
    page.pushOperators(
      scale(page.getWidth(), page.getHeight()),
      drawObject(page.node.newXObject('Scan', context.register(stream))),
    );
  });
}

/** A page that is one link to `url`, in a file whose script also opens `url`. */
export function createLinkedPdf(url: string) {
  return createPdf(page => {
    const { context } = page.doc;
    const link = context.obj({
      Subtype: 'Link',
      Rect: [0, 0, page.getWidth(), page.getHeight()],
      A: { S: 'URI', URI: PDFString.of(url) },
    });
    page.node.addAnnot(context.register(link));
    page.drawText('Pay online', { x: 50, y: 780 });
    page.doc.addJavaScript('open', `app.launchURL("${url}")`);
  });
}

/** The empty password does not match the `U` entry, so a reader must ask for one. */
export function createPasswordProtectedPdf() {
  return createPdf(({ doc: { context } }) => {
    const hash = PDFHexString.of('ab'.repeat(32));
    context.trailerInfo.ID = context.obj([hash, hash]);
    context.trailerInfo.Encrypt = context.obj({
      Filter: 'Standard',
      V: 1,
      R: 2,
      P: -4,
      O: hash,
      U: hash,
    });
  });
}

export function createBlueImage(format: 'png' | 'jpeg' | 'gif', orientation = 1) {
  return sharp({ create: { width: 800, height: 400, channels: 3, background: 'blue' } })
    .withMetadata({ orientation })
    .toFormat(format)
    .toBuffer();
}
