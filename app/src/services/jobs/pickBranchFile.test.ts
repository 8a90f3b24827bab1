import { LIMITS } from '@orada/domain';

import { FakeDisk } from '../../../../dev/fakes/FakeDisk';
import { FakeDocumentPicker } from '../../../../dev/fakes/FakeDocumentPicker';
import { FakeTemporaryFiles } from '../../../../dev/fakes/FakeTemporaryFiles';
import { pickBranchFile } from './pickBranchFile';

function pickFile(selection: FakeDocumentPicker['selection']) {
  const disk = new FakeDisk();
  const documentPicker = new FakeDocumentPicker(disk);
  documentPicker.selection = selection;
  return pickBranchFile({ documentPicker, temporaryFiles: new FakeTemporaryFiles(disk) });
}

test('a picked file is read as base64', async () => {
  expect(await pickFile({ name: 'list.csv', content: 'Şube' })).toEqual({
    fileName: 'list.csv',
    source: { kind: 'file', base64: Buffer.from('Şube').toString('base64') },
  });
});

test('a cancelled picker gives null', async () => {
  expect(await pickFile(null)).toBeNull();
});

test('a file past the limit is refused on the phone', async () => {
  const content = new Uint8Array(LIMITS.importBytes + 1);
  await expect(pickFile({ name: 'list.xlsx', content })).rejects.toMatchObject({
    reason: 'import_file_too_large',
    parameters: { limit: 5 },
  });
});
