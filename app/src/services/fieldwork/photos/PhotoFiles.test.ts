import { buildInspector } from '../../../../../dev/seed/builders';
import { buildJpeg, EXIF_SEGMENT } from '../../../../../tests/support/buildJpeg';
import {
  assignmentId,
  attachPhotos,
  completeAndSubmit,
  getWork,
  launchPhone,
  phone,
  reconnectPhone,
  server,
} from '../../../../../tests/support/fieldwork';

function deletePhotoFile(photoId: string) {
  phone.disk.deleteFile(phone.listDocumentFiles().find((uri) => uri.includes(photoId)));
}

test('the EXIF segment that an encoder adds is not uploaded', async () => {
  const compressedUri = phone.disk.createTemporaryFile(buildJpeg({ segments: [EXIF_SEGMENT] }));
  jest.spyOn(phone.imageCompressor, 'compressImage').mockResolvedValue(compressedUri);
  await attachPhotos(1);
  expect(server.getInputs('uploadPhoto')[0].base64).toBe(buildJpeg().toString('base64'));
  expect(getWork().photos).toMatchObject([{ uploadState: 'done' }]);
});

test('the cleanup of one user skips the files of another', async () => {
  await attachPhotos(1);
  await phone.launch(buildInspector());
  expect(phone.listDocumentFiles()).toHaveLength(1);
});

describe('after an update moves the document directory', () => {
  let photoId: string;

  beforeEach(async () => {
    phone.setOnline(false);
    [photoId] = await attachPhotos(1);
    phone.disk.moveDocumentDirectory();
    await phone.restart();
  });

  test('a photo still displays', async () => {
    expect(phone.disk.hasFile(await phone.fieldwork.getPhotoUri(assignmentId, photoId))).toBe(true);
  });

  test('a photo still uploads', async () => {
    await reconnectPhone();
    expect(server.photos.has(photoId)).toBe(true);
  });
});

describe('a photo whose file is missing', () => {
  test('is reported and not counted if it was never uploaded', async () => {
    phone.setOnline(false);
    const [missingId, keptId] = await attachPhotos(2);
    deletePhotoFile(missingId);
    await phone.restart();
    expect(getWork().photos[0].refusal.reason).toBe('photo_file_missing');
    expect(getWork().answers.shelves).toEqual([keptId]);
  });

  test('is left out of a submission, which would otherwise wait for it', async () => {
    phone.setOnline(false);
    const [missingId, keptId] = await attachPhotos(2);
    deletePhotoFile(missingId);
    await completeAndSubmit();
    await reconnectPhone();
    expect(server.submissions[0].answers.shelves).toEqual([keptId]);
  });

  test('counts if its upload arrived and only the response was lost', async () => {
    phone.connection.responseFaults.failCalls('uploadPhoto');
    const [photoId] = await attachPhotos(1);
    deletePhotoFile(photoId);
    await phone.restart();
    await phone.fieldwork.drainQueues();
    expect(getWork().answers.shelves).toEqual([photoId]);
  });
});

describe('a photo that is not on this phone', () => {
  async function getPhotoUris(photoIds: string[]) {
    const { fieldwork } = await launchPhone();
    const uris = Promise.all(photoIds.map((id) => fieldwork.getPhotoUri(assignmentId, id)));
    await jest.advanceTimersByTimeAsync(100);
    return uris;
  }

  test('displays from the server', async () => {
    const [photoId] = await attachPhotos(1);
    expect(await getPhotoUris([photoId])).toEqual([`https://media.invalid/${photoId}`]);
  });

  test('has no URI before it arrives', async () => {
    expect(await getPhotoUris(['absent'])).toEqual([null]);
  });

  test('shares a request with up to 19 others', async () => {
    await attachPhotos(20);
    await getPhotoUris(await attachPhotos(5, 'entrance'));
    expect(server.getInputs('getPhotoUrls').map(({ photoIds }) => photoIds.length)).toEqual([
      20, 5,
    ]);
  });
});
