import { Directory, File, Paths } from 'expo-file-system';

import { FakeDisk } from '../../../dev/fakes/FakeDisk';
import { FakeDocumentFiles } from '../../../dev/fakes/FakeDocumentFiles';
import { FakeTemporaryFiles } from '../../../dev/fakes/FakeTemporaryFiles';
import { documentFiles } from './documentFiles';
import { temporaryFiles } from './temporaryFiles';

function createPhoneFiles() {
  for (const entry of new Directory(Paths.document).list()) entry.delete();
  return {
    documents: documentFiles,
    temporary: temporaryFiles,
    createTemporaryFile(content: string): string {
      const file = new File(Paths.cache, 'photo.jpg');
      file.write(content);
      return file.uri;
    },
    fillDisk(): void {
      jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(0);
    },
  };
}

type Files = ReturnType<typeof createPhoneFiles>;

function createFakeFiles(): Files {
  const disk = new FakeDisk();
  return {
    documents: new FakeDocumentFiles(disk),
    temporary: new FakeTemporaryFiles(disk),
    createTemporaryFile: (content) => disk.createTemporaryFile(content),
    fillDisk() {
      disk.capacityBytes = 0;
    },
  };
}

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['expo-file-system', createPhoneFiles],
  ['the fake disk', createFakeFiles],
])('files on %s', (_name, createFiles) => {
  const PATH = 'users/deniz/photos/1.jpg';
  let files: Files;

  function importText(content: string, path = PATH) {
    return files.documents.importFile(files.createTemporaryFile(content), path);
  }

  beforeEach(() => {
    files = createFiles();
  });

  it('reads an imported file as bytes', async () => {
    await importText('abc');

    expect([...(await files.documents.readBytes(PATH))]).toEqual([97, 98, 99]);
  });

  it('removes the temporary file on import', async () => {
    const uri = files.createTemporaryFile('abc');

    await files.documents.importFile(uri, PATH);

    await expect(files.temporary.readBase64(uri)).rejects.toThrow();
  });

  it('replaces a file that has the same path', async () => {
    await importText('first');
    await importText('second');

    expect(String.fromCharCode(...(await files.documents.readBytes(PATH)))).toBe('second');
  });

  it('refuses to import an empty file', async () => {
    await expect(importText('')).rejects.toThrow('is empty');
  });

  it('refuses to import a file when the disk is full', async () => {
    const uri = files.createTemporaryFile('abc');
    files.fillDisk();

    await expect(files.documents.importFile(uri, PATH)).rejects.toThrow();
  });

  it('resolves the path of an existing file to an absolute URI', async () => {
    await importText('abc');

    expect(await files.documents.getUri(PATH)).toMatch(new RegExp(`^file:///.+/${PATH}$`));
  });

  it('has no URI for a missing file', async () => {
    expect(await files.documents.getUri(PATH)).toBeNull();
  });

  it('lists the files under a directory at any depth', async () => {
    await importText('abc');
    await importText('abc', 'users/deniz2/2.jpg');

    expect(await files.documents.listFiles('users/deniz')).toEqual([PATH]);
  });

  it('lists no files under a missing directory', async () => {
    expect(await files.documents.listFiles('users/deniz')).toEqual([]);
  });

  it.each([PATH, 'users/deniz'])('deletes %s and nothing else', async (path) => {
    await importText('abc');
    await importText('abc', 'users/deniz2/2.jpg');

    await files.documents.deletePath(path);

    expect(await files.documents.listFiles('users')).toEqual(['users/deniz2/2.jpg']);
  });

  it('ignores the deletion of a missing path', async () => {
    await expect(files.documents.deletePath(PATH)).resolves.toBeUndefined();
  });

  it('deletes a temporary file', async () => {
    const uri = files.createTemporaryFile('abc');

    await files.temporary.deleteFile(uri);

    await expect(files.temporary.readBase64(uri)).rejects.toThrow();
  });

  it('ignores the deletion of a missing temporary file', async () => {
    await expect(files.temporary.deleteFile('file:///cache/missing.jpg')).resolves.toBeUndefined();
  });
});

it('downloads URLs that end in the same name to different files', async () => {
  const firstUri = await temporaryFiles.downloadFile('https://media.invalid/photo?key=1');
  const secondUri = await temporaryFiles.downloadFile('https://media.invalid/photo?key=2');

  expect(firstUri).not.toBe(secondUri);
});
