import { PDFDocument, rgb, StandardFonts } from 'pdf-lib';
import sharp from 'sharp';

export async function renderPdf(title: string, lines: string[]): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage();
  const boldFont = await pdf.embedFont(StandardFonts.HelveticaBold);
  page.drawRectangle({
    x: 0,
    y: 742,
    width: page.getWidth(),
    height: 100,
    color: rgb(0.11, 0.07, 0.51),
  });
  page.drawText(title, { x: 48, y: 780, size: 26, font: boldFont, color: rgb(1, 1, 1) });
  page.drawText(lines.join('\n'), { x: 48, y: 690, size: 16, lineHeight: 30, maxWidth: 500 });
  return pdf.save();
}

export function renderJpeg(svg: string): Promise<Uint8Array> {
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

/** Draws a till receipt lying on a desk. The texts must not contain XML markup characters. */
export function renderReceiptPhoto(
  merchant: string,
  item: string,
  total: string,
): Promise<Uint8Array> {
  return renderJpeg(`
    <svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200" font-family="monospace" font-size="34">
      <rect width="900" height="1200" fill="#d9d3c7"/>
      <g transform="rotate(-3 450 600)" fill="#33363d">
        <rect x="130" y="100" width="640" height="1000" fill="#fffefb"/>
        <text x="450" y="240" font-size="42" font-weight="bold" text-anchor="middle">${merchant}</text>
        <path d="M180 320h540M180 520h540M180 760h540" stroke="#999" stroke-width="3" stroke-dasharray="12"/>
        <text x="180" y="430">${item}</text>
        <text x="180" y="610" font-weight="bold">TOTAL</text>
        <text x="720" y="610" font-weight="bold" text-anchor="end">${total}</text>
        <text x="180" y="690">Paid by card</text>
        <text x="450" y="900" text-anchor="middle">Thank you</text>
      </g>
    </svg>`);
}
