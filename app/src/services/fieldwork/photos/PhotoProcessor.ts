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

  /** Includes the photos that an earlier process left unfinished. Never rejects. */
  processPendingPhotos(): Promise<void> {
    const { captures } = this.context.records;
    return this.mutex.runExclusive(async () => {
      for (const assignmentId of captures.listIds()) {
        for (const photo of captures.get(assignmentId)?.pendingPhotos ?? []) {
          const isFormReady = this.context.view.getWork(assignmentId)?.formStatus === 'ready';
          if (isFormReady && !this.isStopped) await this.processPhoto(assignmentId, photo);
        }
      }
    });
  }

  /** Finishes the picked photos first, because the system may purge their temporary files. */
  async stop(): Promise<void> {
    await this.mutex.waitForUnlock();
    this.isStopped = true;
  }

  private async processPhoto(assignmentId: string, photo: PendingPhoto): Promise<void> {
    const { records, view } = this.context;
    const isRecorded = () =>
      records.drafts.get(assignmentId)?.photos.some(({ id }) => id === photo.id);
    const failure = isRecorded() ? null : await this.attachPhoto(assignmentId, photo);
    // A draft that began to be rebuilt during compression takes no photo, so it stays pending.
    if (!failure && !isRecorded()) return;
    if (failure) view.setCaptureFailure({ assignmentId, questionId: photo.questionId }, failure);

    // Until the draft is written, only the pending entry leads to the photo after a kill.
    await records.drafts.flush(assignmentId);
    const capture = records.captures.get(assignmentId);
    if (capture) {
      const pendingPhotos = capture.pendingPhotos.filter(({ id }) => id !== photo.id);
      records.captures.set(assignmentId, { ...capture, pendingPhotos, compressionAttemptCount: 0 });
    }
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
    const { captures } = this.context.records;
    const capture = captures.get(assignmentId);
    if (!capture) return 1;
    const compressionAttemptCount = capture.compressionAttemptCount + 1;
    captures.set(assignmentId, { ...capture, compressionAttemptCount });
    await captures.flush(assignmentId);
    return compressionAttemptCount;
  }

  private deleteTemporaryFile(uri: string): Promise<void> {
    const { crashReporter, temporaryFiles } = this.context;
    return temporaryFiles.deleteFile(uri).catch((error) => crashReporter.reportError(error));
  }
}
