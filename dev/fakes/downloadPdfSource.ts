import type { PdfDocument } from '../../src/types/dependencies';
import { downloadBlob } from './downloadBlob';

/** A page cannot write a PDF, so the preview downloads the HTML that a phone would print. */
export async function downloadPdfSource({ fileName, html }: PdfDocument): Promise<void> {
  downloadBlob(new Blob([html], { type: 'text/html' }), fileName.replace(/pdf$/, 'html'));
}
