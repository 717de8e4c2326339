import { drawStatementPdf } from './pdf-layout.ts';
import { createStatementFormatter } from './statement-formatter.ts';
import type { PdfTask } from './statement-pdf.ts';

export default function runPdfTask({ region, language, ...content }: PdfTask): Promise<Buffer> {
  return drawStatementPdf({ ...content, formatter: createStatementFormatter(region, language) });
}
