import { stripJpegMetadata } from '@orada/domain';

import { getUserDirectory } from '../../storage/storageKeys';
import type { FieldworkContext } from '../context';

/** Far below any JavaScript engine's limit on the number of arguments. */
const ENCODING_CHUNK_LENGTH = 8_192;

function encodeBase64(bytes: Uint8Array): string {
  const chunks: string[] = [];
  for (let start = 0; start < bytes.length; start += ENCODING_CHUNK_LENGTH) {
    chunks.push(String.fromCharCode(...bytes.subarray(start, start + ENCODING_CHUNK_LENGTH)));
  }
  return btoa(chunks.join(''));
}

/** One user's photo files. Metadata is stripped on each read, for the checksum and the upload. */
export class PhotoFiles {
  constructor(private readonly context: FieldworkContext) {}

  /** Moves a compressed file into the document directory. */
  async importFile(temporaryUri: string, assignmentId: string, photoId: string): Promise<void> {
    const path = this.getPath(assignmentId, photoId);
    // An earlier process may have been killed between the move and the record.
    await this.context.documentFiles.deletePath(path);
    await this.context.documentFiles.importFile(temporaryUri, path);
  }

  /** Resolves to null if the file is missing. */
  getUri(assignmentId: string, photoId: string): Promise<string | null> {
    return this.context.documentFiles.getUri(this.getPath(assignmentId, photoId));
  }

  /** Resolves to null if the file is missing or is not a JPEG. */
  async calculateSha256(assignmentId: string, photoId: string): Promise<string | null> {
    const bytes = await this.readBytes(assignmentId, photoId);
    return bytes && this.context.crypto.calculateSha256(bytes);
  }

  /** Resolves to null if the file is missing or is not a JPEG. */
  async readBase64(assignmentId: string, photoId: string): Promise<string | null> {
    const bytes = await this.readBytes(assignmentId, photoId);
    return bytes && encodeBase64(bytes);
  }

  /** Publishes which photos of a draft have no file. Never rejects. */
  async detectMissingFiles(assignmentId: string): Promise<void> {
    const { crashReporter, documentFiles, records, view } = this.context;
    // Read before the listing, which does not show a photo that is recorded in the meantime.
    const photoIds = records.drafts.get(assignmentId)?.photos.map((photo) => photo.id) ?? [];
    if (photoIds.length === 0) return;
    try {
      const paths = new Set(await documentFiles.listFiles(this.getDirectory(assignmentId)));
      view.updateActivity(assignmentId, {
        photoIdsWithoutFile: photoIds.filter((id) => !paths.has(this.getPath(assignmentId, id))),
      });
    } catch (error) {
      crashReporter.reportError(error);
    }
  }

  deleteAssignmentFiles(assignmentId: string): Promise<void> {
    return this.context.documentFiles.deletePath(this.getDirectory(assignmentId));
  }

  /**
   * Deletes the files that no draft or attempt names, except where one of those is unreadable.
   * It must run at start, when no photo is being imported and no deletion can be undone.
   */
  async deleteUnreferencedFiles(): Promise<void> {
    const { documentFiles, records } = this.context;
    const referencedPaths = new Set<string>();
    const protectedPrefixes: string[] = [];
    for (const id of records.listAssignmentIds()) {
      if (records.drafts.getFault(id) ?? records.attempts.getFault(id)) {
        protectedPrefixes.push(`${this.getDirectory(id)}/`);
      }
      const draftPhotos = records.drafts.get(id)?.photos ?? [];
      const frozenPhotos = records.attempts.get(id)?.flatMap(({ form }) => form.photos) ?? [];
      for (const photo of [...draftPhotos, ...frozenPhotos]) {
        referencedPaths.add(this.getPath(id, photo.id));
      }
    }
    for (const path of await documentFiles.listFiles(this.getRootDirectory())) {
      const isProtected = protectedPrefixes.some((prefix) => path.startsWith(prefix));
      if (!isProtected && !referencedPaths.has(path)) await documentFiles.deletePath(path);
    }
  }

  private async readBytes(assignmentId: string, photoId: string) {
    if ((await this.getUri(assignmentId, photoId)) === null) return null;
    const path = this.getPath(assignmentId, photoId);
    return stripJpegMetadata(await this.context.documentFiles.readBytes(path));
  }

  private getRootDirectory(): string {
    return `${getUserDirectory(this.context.userId)}/photos`;
  }

  private getDirectory(assignmentId: string): string {
    return `${this.getRootDirectory()}/${assignmentId}`;
  }

  private getPath(assignmentId: string, photoId: string): string {
    return `${this.getDirectory(assignmentId)}/${photoId}.jpg`;
  }
}
