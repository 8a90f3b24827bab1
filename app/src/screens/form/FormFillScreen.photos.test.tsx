import { act, screen } from '@testing-library/react-native';

import { buildQuestion } from '../../../../dev/seed/builders';
import { getQuestion, pickSection, pressButton } from '../../../../tests/support/form/formActions';
import { openForm, restartOnForm } from '../../../../tests/support/form/openForm';
import { renderApp } from '../../../../tests/support/phone/renderApp';
import { restartFakeAdapters } from '../../../../tests/support/phone/restartFakeAdapters';

const CLEAN = buildQuestion({ id: 'clean', type: 'yes_no' });
const SHELF = buildQuestion({ id: 'shelf', type: 'photo', minPhotos: 2, maxPhotos: 3 });

function openOfflineForm(questionsBySection = [[SHELF]]) {
  return openForm(questionsBySection, {
    prepareAdapters: ({ network }) => network.setOnline(false),
  });
}

function countThumbnails() {
  return screen.queryAllByTestId('thumbnail').length;
}

describe('capture', () => {
  test('a thumbnail appears while its photo is being compressed', async () => {
    const app = await openOfflineForm();
    app.adapters.imageCompressor.faults.stallCalls('compressImage');
    await pressButton('Camera');
    expect(screen.getByRole('button', { name: 'Photo 1, Preparing' })).toBeOnTheScreen();
  });

  test('a question says how many more photos it needs', async () => {
    await openOfflineForm();
    await pressButton('Camera');
    expect(screen.getByText('Add 1 more photo.')).toBeOnTheScreen();
  });

  test('the library adds no more than the remaining count', async () => {
    const app = await openOfflineForm();
    app.adapters.photoPicker.selectionCount = 5;
    await pressButton('Camera');
    await pressButton('Library');
    expect(countThumbnails()).toBe(3);
    expect(screen.queryByRole('button', { name: 'Camera' })).not.toBeOnTheScreen();
  });

  test('an unreadable image fails alone, with a message', async () => {
    const app = await openOfflineForm();
    app.adapters.photoPicker.selectionCount = 3;
    app.adapters.imageCompressor.faults.failNextCall('compressImage');
    await pressButton('Library');
    expect(countThumbnails()).toBe(2);
    expect(screen.getByText(/An image could not be read/)).toBeOnTheScreen();
  });

  test('Retry attaches a photo that did not fit on the disk', async () => {
    const app = await openOfflineForm();
    app.adapters.documentFiles.faults.failNextCall('importFile');
    await pressButton('Camera');
    expect(screen.getByRole('button', { name: 'Photo 1, Not saved' })).toBeOnTheScreen();
    await pressButton('Retry');
    expect(screen.getByText('1 waiting for a connection')).toBeOnTheScreen();
  });

  test('a photo question with the id constructor works', async () => {
    await openOfflineForm([[{ ...SHELF, id: 'constructor' }]]);
    await pressButton('Camera');
    expect(getQuestion('constructor').getByText('1 waiting for a connection')).toBeOnTheScreen();
  });
});

describe('a denied camera', () => {
  async function pressDeniedCamera() {
    const app = await openOfflineForm();
    app.adapters.photoPicker.isCameraPermitted = false;
    await pressButton('Camera');
    return app;
  }

  test('offers the library', async () => {
    await pressDeniedCamera();
    await pressButton('Use the library');
    expect(countThumbnails()).toBe(1);
  });

  test('links to the settings', async () => {
    const app = await pressDeniedCamera();
    await pressButton('Open settings');
    expect(app.adapters.systemSettings.openCount).toBe(1);
  });
});

describe('a kill while the camera is open', () => {
  async function killWithOpenCamera(pendingPhotoCount) {
    const app = await openOfflineForm([[CLEAN], [SHELF]]);
    app.adapters.photoPicker.faults.stallCalls('takePhoto');
    await pickSection('Part 2');
    await pressButton('Camera');
    const adapters = await act(() => restartFakeAdapters(app.adapters));
    screen.unmount();
    // Android hands the result to the picker of the next process.
    adapters.photoPicker.pendingPhotoCount = pendingPhotoCount;
    const restartedApp = await renderApp({ user: null, adapters });
    await restartedApp.advanceTime(100);
  }

  test('reopens the question with the photo that Android kept', async () => {
    await killWithOpenCamera(1);
    expect(getQuestion('shelf').getAllByTestId('thumbnail')).toHaveLength(1);
  });

  test('reopens the question and asks for a retake if the photo is lost', async () => {
    await killWithOpenCamera(0);
    expect(getQuestion('shelf').getByText(/Please add it again/)).toBeOnTheScreen();
  });
});

test('a photo whose file is missing says so, and can be replaced', async () => {
  const app = await openOfflineForm([[{ ...SHELF, minPhotos: 1, maxPhotos: 1 }]]);
  await pressButton('Camera');
  const { disk } = app.adapters;
  for (const uri of disk.listFiles(disk.documentDirectoryUri)) disk.deleteFile(uri);
  await restartOnForm(app);
  expect(screen.getByText(/no longer on this phone/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Camera' })).toBeOnTheScreen();
});

test('a thumbnail shows that its photo has been sent', async () => {
  const app = await openForm([[SHELF]]);
  app.adapters.backend.handleCalls('uploadPhoto', () => null);
  await pressButton('Camera');
  expect(await screen.findByRole('button', { name: 'Photo 1, Sent' })).toBeOnTheScreen();
});
