import {
  instantSchema,
  LIMITS,
  listQuestions,
  type PhotoMetadata,
  selectAnsweredPhotos,
} from '@orada/domain';

import type { PickedPhoto } from '../../../types/adapters';
import type { CaptureFailure, CaptureTarget } from '../../../types/fieldwork';
import type { FieldworkContext } from '../context';
import type { PhotoProcessor } from './PhotoProcessor';

type CaptureRequest = CaptureTarget & Pick<PhotoMetadata, 'source'>;

/** Opens the camera or the library, and recovers their result after Android kills the app. */
export class PhotoCapture {
  /** The request whose result has not arrived. It can date from an earlier process. */
  private openRequest: CaptureRequest | null = null;
  /** Guards against a double tap: on Android a second launch resolves as cancelled. */
  private isLaunching = false;

  constructor(
    private readonly context: FieldworkContext,
    private readonly processor: PhotoProcessor,
  ) {}

  async capturePhotos(target: CaptureTarget, source: PhotoMetadata['source']): Promise<void> {
    const { crashReporter, view } = this.context;
    if (this.isLaunching) return;
    this.isLaunching = true;
    view.setCaptureFailure(target, null);
    try {
      const failure = await this.runPicker({ ...target, source });
      if (failure) view.setCaptureFailure(target, failure);
    } catch (error) {
      crashReporter.reportError(error);
      view.setCaptureFailure(target, 'picker_failed');
    }
    this.isLaunching = false;
    await this.processor.processPendingPhotos();
  }

  /** Reopens the request that an earlier process left, and attaches its result if there is one. */
  async recoverInterruptedCapture(): Promise<void> {
    const { records, view } = this.context;
    for (const assignmentId of records.captures.listIds()) {
      const { openPicker } = records.getCapture(assignmentId);
      if (!openPicker || !view.getWork(assignmentId)?.isEditable) continue;
      const target = { assignmentId, questionId: openPicker.questionId };
      this.openRequest = { ...target, source: openPicker.source };
      view.setCaptureFailure(target, 'interrupted');
      view.store.setState({ interruptedCapture: target });
    }
    await this.collectPendingResult();
  }

  /** The marker stays until a screen has reacted, because a background task also starts the app. */
  dismissInterruptedCapture(): void {
    const { store } = this.context.view;
    const target = store.getState().interruptedCapture;
    if (!target) return;
    store.setState({ interruptedCapture: null });
    this.context.records.updateCapture(target.assignmentId, { openPicker: null });
  }

  /** If Android destroyed only the activity, the picker's promise never settles. */
  async collectPendingResult(): Promise<void> {
    const { crashReporter, photoPicker, view } = this.context;
    const request = this.openRequest;
    if (!request) return;
    this.isLaunching = false;
    try {
      const pickedPhotos = await photoPicker.getPendingPhotos();
      if (pickedPhotos.length === 0) return;
      view.setCaptureFailure(request, null);
      this.completeRequest(request, pickedPhotos);
      void this.processor.processPendingPhotos();
    } catch (error) {
      crashReporter.reportError(error);
    }
  }

  private async runPicker(request: CaptureRequest): Promise<CaptureFailure | null> {
    const { photoPicker, view } = this.context;
    const { assignmentId, questionId, source } = request;
    const work = view.getWork(assignmentId);
    if (!work?.template || !work.isEditable) return null;

    const { template, answers, photos } = work;
    const countedPhotos = selectAnsweredPhotos(template, answers, photos);
    const formCapacity = LIMITS.submissionPhotoCount - countedPhotos.length;
    if (formCapacity <= 0) return 'form_photo_limit';
    const maxPhotos = listQuestions(template).find(({ id }) => id === questionId)?.maxPhotos ?? 0;
    const attachedCount = countedPhotos.filter((photo) => photo.questionId === questionId).length;
    const maxCount = Math.min(maxPhotos - attachedCount, formCapacity);
    if (maxCount <= 0) return null;

    if (source === 'camera' && !(await photoPicker.requestCameraPermission())) {
      return 'camera_denied';
    }
    let pickedPhotos: PickedPhoto[] = [];
    try {
      if (!(await this.storeMarker(request))) return 'storage_full';
      this.openRequest = request;
      pickedPhotos = await this.openPicker(source, maxCount);
      return null;
    } finally {
      this.completeRequest(request, pickedPhotos);
    }
  }

  private async openPicker(source: CaptureRequest['source'], maxCount: number) {
    const { photoPicker } = this.context;
    if (source === 'library') return photoPicker.pickPhotos(maxCount);
    const pickedPhoto = await photoPicker.takePhoto();
    return pickedPhoto ? [pickedPhoto] : [];
  }

  /** Resolves to whether the marker and the draft are both stored. */
  private async storeMarker({ assignmentId, ...openPicker }: CaptureRequest): Promise<boolean> {
    const { records } = this.context;
    records.updateCapture(assignmentId, { openPicker });
    return (await records.captures.flush(assignmentId)) && records.drafts.flush(assignmentId);
  }

  /** Replaces the marker with the picked files in one write. */
  private completeRequest(request: CaptureRequest, pickedPhotos: PickedPhoto[]): void {
    const { clock, crypto, records } = this.context;
    const { assignmentId, questionId, source } = request;
    const newPhotos = pickedPhotos.map(({ uri, takenAt }) => ({
      id: crypto.createId(),
      questionId,
      source,
      uri,
      // EXIF can hold any date.
      takenAt: instantSchema.safeParse(takenAt).data ?? clock.now(),
    }));
    const { pendingPhotos } = records.getCapture(assignmentId);
    this.openRequest = null;
    records.updateCapture(assignmentId, {
      openPicker: null,
      pendingPhotos: [...pendingPhotos, ...newPhotos],
    });
  }
}
