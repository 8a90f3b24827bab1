import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { documentPicker } from './documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

it('reports the size of a document whose provider omits it', async () => {
  const file = new File(Paths.cache, 'copy.csv');
  file.write('a;b');
  const document = { uri: file.uri, name: 'şubeler.csv' };
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ ...document, lastModified: 0 }] });

  expect(await documentPicker.pickSpreadsheet()).toEqual({ ...document, byteCount: 3 });
});

it('resolves to null when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickSpreadsheet()).toBeNull();
});
