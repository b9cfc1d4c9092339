import { addDays, formatIban } from '@paraphe/schema';
import { type Color, PageSizes, PDFDocument, rgb, StandardFonts } from 'pdf-lib';
import type { Supplier } from './suppliers';

export interface Invoice {
  supplier: Supplier;
  invoiceNumber: string;
  /** Including VAT, with two decimals. */
  amount: string;
  currency: string;
  iban: string;
  dueDate: string;
  /** Default: one line per product. */
  lineCount?: number;
}

interface TextStyle {
  size?: number;
  color?: Color;
  isBold?: boolean;
}

export const LINES_PER_PAGE = 16;
const ROW_HEIGHT = 22;
const LEFT_X = 56;
const RIGHT_X = 539;
const TEXT_COLOR = rgb(0.12, 0.13, 0.15);
const MUTED_COLOR = rgb(0.42, 0.44, 0.47);
const RULE_COLOR = rgb(0.87, 0.87, 0.87);
const HEADER_STYLE = { color: rgb(1, 1, 1), isBold: true };

/** Splits `netCents` over the lines in decreasing shares that add up exactly. */
function listInvoiceLines(
  { supplier: { products }, lineCount = products.length }: Invoice,
  netCents: bigint,
): [string, bigint][] {
  let remainingCents = netCents;
  return Array.from({ length: lineCount }, (_line, index) => {
    const cents = (remainingCents * 2n) / BigInt(lineCount - index + 1);
    remainingCents -= cents;
    return [`${4100 + index * 7}    ${products[index % products.length]}`, cents];
  });
}

function formatCents(cents: bigint): string {
  return `${(cents / 100n).toLocaleString('en-GB')}.${String(cents % 100n).padStart(2, '0')}`;
}

function formatDate(calendarDate: string): string {
  return new Date(calendarDate).toLocaleDateString('en-GB', { dateStyle: 'long', timeZone: 'UTC' });
}

export async function createInvoicePdf(invoice: Invoice): Promise<Uint8Array> {
  const { supplier, invoiceNumber, currency, dueDate } = invoice;
  const totalCents = BigInt(invoice.amount.replace('.', ''));
  const netCents = (totalCents * 100n) / BigInt(100 + supplier.vatPercent);
  const lines = listInvoiceLines(invoice, netCents);
  const pageCount = Math.ceil(lines.length / LINES_PER_PAGE);
  const brandColor = rgb(...supplier.brandColor);

  const pdf = await PDFDocument.create();
  const regularFont = pdf.embedStandardFont(StandardFonts.Helvetica);
  const boldFont = pdf.embedStandardFont(StandardFonts.HelveticaBold);

  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    const page = pdf.addPage(PageSizes.A4);
    // Text at RIGHT_X is right-aligned.
    const drawText = (text: string, x: number, y: number, style: TextStyle = {}): void => {
      const { size = 10, color = TEXT_COLOR, isBold } = style;
      const font = isBold ? boldFont : regularFont;
      const shift = x === RIGHT_X ? font.widthOfTextAtSize(text, size) : 0;
      page.drawText(text, { x: x - shift, y, size, color, font, lineHeight: size * 1.4 });
    };
    const drawBand = (y: number, height: number, color: Color): void =>
      page.drawRectangle({ x: LEFT_X - 8, y, width: RIGHT_X - LEFT_X + 16, height, color });
    let rowY = 580;
    const drawRow = (label: string, x: number, value: string, style?: TextStyle): void => {
      drawText(label, x, rowY, style);
      drawText(value, RIGHT_X, rowY, style);
      rowY -= ROW_HEIGHT;
    };

    drawText(supplier.name, LEFT_X, 770, { size: 22, color: brandColor, isBold: true });
    drawText(supplier.address, LEFT_X, 748, { color: MUTED_COLOR });
    drawText(`Invoice ${invoiceNumber}`, RIGHT_X, 772, { size: 14, isBold: true });
    drawText(`Issued ${formatDate(addDays(dueDate, -30))}`, RIGHT_X, 748);
    drawText(`Due ${formatDate(dueDate)}`, RIGHT_X, 734);
    drawText('BILL TO', LEFT_X, 684, { size: 8, color: MUTED_COLOR });
    drawText('Groupe Verrier SA', LEFT_X, 668, { size: 12, isBold: true });
    drawText('120 avenue de la Verrerie\n69700 Givors, France', LEFT_X, 652);

    drawBand(rowY - 7, ROW_HEIGHT, brandColor);
    drawRow('Item     Description', LEFT_X, `Amount (${currency})`, HEADER_STYLE);
    for (const [description, cents] of lines.splice(0, LINES_PER_PAGE)) {
      drawBand(rowY - 7, 0.5, RULE_COLOR);
      drawRow(description, LEFT_X, formatCents(cents));
    }
    if (pageNumber === pageCount) {
      drawRow('Subtotal', 340, formatCents(netCents));
      drawRow(`VAT ${supplier.vatPercent}%`, 340, formatCents(totalCents - netCents));
      drawRow('Total due', 340, `${currency} ${formatCents(totalCents)}`, {
        size: 13,
        isBold: true,
      });
    }

    drawBand(112, 1, brandColor);
    drawText(`Payment by bank transfer within 30 days, quoting ${invoiceNumber}.`, LEFT_X, 92);
    drawText(`IBAN ${formatIban(invoice.iban)}`, LEFT_X, 76, { isBold: true });
    drawText(`Page ${pageNumber} of ${pageCount}`, RIGHT_X, 48, { size: 8, color: MUTED_COLOR });
  }
  return pdf.save();
}
