import { Mutex } from 'async-mutex';

import type { CaptureFailure } from '../../../types/fieldwork';
import type { FieldworkContext } from '../context';
import type { Drafts } from '../drafts/Drafts';
import type { PendingPhoto } from '../records/schemas';
import type { PhotoFiles } from './PhotoFiles';

const COMPRESSION_OPTIONS = { maxEdgePx: 1_600, quality: 0.7 };
/** A photo that exhausts the memory kills the app, and would do so again at every start. */
const MAX_COMPRESSION_ATTEMPT_COUNT = 3;
/** The compressor writes its output to disk, and reports a full disk only in its message. */
const FULL_DISK_PATTERN = /ENOSPC|no space|enough space|out of space/i;

/** Compresses, moves and records picked photos. One at a time: a decoded photo can take 200 MB. */
export class PhotoProcessor {
  private readonly mutex = new Mutex();
  private isStopped = false;

  constructor(
    private readonly context: FieldworkContext,
    private readonly files: PhotoFiles,
    private readonly drafts: Drafts,
  ) {}

  /** Includes the photos that a kill or a full disk left unfinished. Never rejects. */
  processPendingPhotos(): Promise<void> {
    const { captures } = this.context.records;
    return this.mutex.runExclusive(async () => {
      for (const assignmentId of captures.listIds()) await this.processAssignment(assignmentId);
    });
  }

  /** Removes a photo that waits for disk space. Returns a function that restores it. */
  removePendingPhoto(assignmentId: string, photoId: string): () => void {
    const { records, view } = this.context;
    const { pendingPhotos } = records.getCapture(assignmentId);
    const photo = pendingPhotos.find(({ id }) => id === photoId);
    if (!photo || !view.getActivity(assignmentId).isDiskFull) return () => {};
    this.deletePendingEntry(assignmentId, photoId);
    return () => {
      const currentPhotos = records.getCapture(assignmentId).pendingPhotos;
      if (currentPhotos.includes(photo) || !view.getWork(assignmentId)?.isEditable) return;
      records.updateCapture(assignmentId, { pendingPhotos: [...currentPhotos, photo] });
      void this.processPendingPhotos();
    };
  }

  /** Finishes the picked photos first, because the system may purge their temporary files. */
  async stop(): Promise<void> {
    await this.mutex.waitForUnlock();
    this.isStopped = true;
  }

  private async processAssignment(assignmentId: string): Promise<void> {
    const { records, view } = this.context;
    view.updateActivity(assignmentId, { isDiskFull: false });
    for (const photo of records.getCapture(assignmentId).pendingPhotos) {
      const isFormReady = view.getWork(assignmentId)?.formStatus === 'ready';
      if (!isFormReady || this.isStopped || view.getActivity(assignmentId).isDiskFull) return;
      await this.processPhoto(assignmentId, photo);
    }
  }

  private async processPhoto(assignmentId: string, photo: PendingPhoto): Promise<void> {
    const { records, view } = this.context;
    const isRecorded = () =>
      records.drafts.get(assignmentId)?.photos.some(({ id }) => id === photo.id);
    const failure = isRecorded() ? null : await this.attachPhoto(assignmentId, photo);
    // A draft that began to be rebuilt during compression takes no photo, so it stays pending.
    if (!failure && !isRecorded()) return;

    const isDiskFull = failure
      ? failure === 'storage_full'
      : !(await records.drafts.flush(assignmentId));
    if (isDiskFull) {
      // The pending entry and the picked file stay: only they lead to the photo after a kill.
      records.updateCapture(assignmentId, { compressionAttemptCount: 0 });
      view.updateActivity(assignmentId, { isDiskFull });
      return;
    }
    if (failure) view.setCaptureFailure({ assignmentId, questionId: photo.questionId }, failure);
    this.deletePendingEntry(assignmentId, photo.id);
    await this.deleteTemporaryFile(photo.uri);
  }

  private async attachPhoto(
    assignmentId: string,
    { uri, ...photo }: PendingPhoto,
  ): Promise<CaptureFailure | null> {
    const attemptCount = await this.recordCompressionAttempt(assignmentId);
    if (attemptCount > MAX_COMPRESSION_ATTEMPT_COUNT) return 'unreadable_image';

    let compressedUri: string;
    try {
      compressedUri = await this.context.imageCompressor.compressImage(uri, COMPRESSION_OPTIONS);
    } catch (error) {
      return FULL_DISK_PATTERN.test(String(error)) ? 'storage_full' : 'unreadable_image';
    }

    let sha256: string | null;
    try {
      await this.files.importFile(compressedUri, assignmentId, photo.id);
      sha256 = await this.files.calculateSha256(assignmentId, photo.id);
    } catch {
      await this.deleteTemporaryFile(compressedUri);
      return 'storage_full';
    }
    if (sha256 === null) return 'unreadable_image';

    this.drafts.addPhoto(assignmentId, { ...photo, sha256 });
    return null;
  }

  /** Resolves to the number of attempts, this one included, once a kill cannot reset it. */
  private async recordCompressionAttempt(assignmentId: string): Promise<number> {
    const { records } = this.context;
    const compressionAttemptCount = records.getCapture(assignmentId).compressionAttemptCount + 1;
    records.updateCapture(assignmentId, { compressionAttemptCount });
    await records.captures.flush(assignmentId);
    return compressionAttemptCount;
  }

  private deletePendingEntry(assignmentId: string, photoId: string): void {
    const { records } = this.context;
    const { pendingPhotos } = records.getCapture(assignmentId);
    records.updateCapture(assignmentId, {
      pendingPhotos: pendingPhotos.filter(({ id }) => id !== photoId),
      compressionAttemptCount: 0,
    });
  }

  private deleteTemporaryFile(uri: string): Promise<void> {
    const { crashReporter, temporaryFiles } = this.context;
    return temporaryFiles.deleteFile(uri).catch((error) => crashReporter.reportError(error));
  }
}
