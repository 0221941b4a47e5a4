import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { PdfDocument } from '../types/dependencies';

/** The file outlives the call, because on Android the receiving app reads it afterwards. */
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
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();
  directory.create();
  const file = new File(directory, fileName);
  await new File(uri).move(file);

  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
