import type { PhotoPicker, PickedPhoto } from '../../app/src/types/adapters';
import type { FakeDisk } from './FakeDisk';
import { FaultInjector } from './FaultInjector';

/** Every photo is a new temporary file with distinct bytes. */
export class FakePhotoPicker implements PhotoPicker {
  readonly faults = new FaultInjector<keyof PhotoPicker>();
  isCameraPermitted = true;
  /** How many photos the user takes or selects. 0 cancels, and the camera returns at most 1. */
  selectionCount = 1;
  /** The EXIF capture time of library photos. */
  libraryTakenAt: number | null = null;
  /** How many photos arrived after Android destroyed the activity. */
  pendingPhotoCount = 0;

  constructor(private readonly disk: FakeDisk) {}

  async requestCameraPermission(): Promise<boolean> {
    await this.faults.applyFaults('requestCameraPermission');
    return this.isCameraPermitted;
  }

  async takePhoto(): Promise<PickedPhoto | null> {
    await this.faults.applyFaults('takePhoto');
    if (!this.isCameraPermitted) throw new Error('camera permission is not granted');
    return this.selectionCount > 0 ? this.createPhoto(null) : null;
  }

  async pickPhotos(maxCount: number): Promise<PickedPhoto[]> {
    await this.faults.applyFaults('pickPhotos');
    const length = Math.min(this.selectionCount, maxCount);
    return Array.from({ length }, () => this.createPhoto(this.libraryTakenAt));
  }

  async getPendingPhotos(): Promise<PickedPhoto[]> {
    await this.faults.applyFaults('getPendingPhotos');
    const photos = Array.from({ length: this.pendingPhotoCount }, () => this.createPhoto(null));
    this.pendingPhotoCount = 0;
    return photos;
  }

  private createPhoto(takenAt: number | null): PickedPhoto {
    return { uri: this.disk.createTemporaryFile(`photo ${Math.random()}`, 'heic'), takenAt };
  }
}
