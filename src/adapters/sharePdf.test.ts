import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { sharePdf } from './sharePdf';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const page = { widthPt: 595, heightPt: 842, marginPt: 40 };

beforeEach(() => {
  jest.mocked(printToFileAsync).mockImplementation(async (options) => {
    const file = new File(Paths.cache, '5d1c7e.pdf');
    file.create();
    file.write(`PDF of ${options?.html}`);
    return { uri: file.uri, numberOfPages: 1 };
  });
});

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

test('shares the printed file as a PDF under the document’s name', async () => {
  await sharePdf({ fileName: 'report.pdf', html: 'March', page });

  expect(shareAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/\/report\.pdf$/),
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
  expect(await getSharedFile().text()).toBe('PDF of March');
});

test('replaces an earlier export of the same name', async () => {
  await sharePdf({ fileName: 'report.pdf', html: 'March', page });
  await sharePdf({ fileName: 'report.pdf', html: 'April', page });

  expect(await getSharedFile().text()).toBe('PDF of April');
});
