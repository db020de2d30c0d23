import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

export function buildPdf(pageCount = 1) {
  const pdf = new PDFDocument({ autoFirstPage: false });
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    pdf.addPage().text(`Page ${pageNumber}`);
  }
  pdf.end();
  return buffer(pdf);
}
