import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { PdfDocument } from '../types/dependencies';
import { resetExportDirectory } from './fileCache';

export async function sharePdf({ fileName, html, page }: PdfDocument): Promise<void> {
  const { widthPt, heightPt, marginPt } = page;
  const { uri } = await printToFileAsync({
    html,
    width: widthPt,
    height: heightPt,
    // Read by iOS only. Android takes the margins from the document's `@page` rule.
    margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
  });

  // expo-print gives the file a random name, which the recipient would see.
  const file = new File(resetExportDirectory(), fileName);
  await new File(uri).move(file);

  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
