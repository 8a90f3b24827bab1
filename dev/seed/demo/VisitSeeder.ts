import { createHash, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import {
  type Assignment,
  calculateOfferExpiry,
  type Inspector,
  MINUTE_MS,
  type Photo,
  photoMetadataSchema,
} from '@orada/domain';

import { cancelAssignment } from '../../../functions/src/assignments/cancelAssignment';
import type { ServerContext } from '../../../functions/src/core/context';
import { requireDocument } from '../../../functions/src/core/requireDocument';
import { getPhotoPath, type PhotoName } from '../photoFiles';
import type { Seeder } from '../Seeder';
import type { DemoForm } from './forms/DemoForm';
import type { JobPlan } from './jobPlan';

type VisitOptions = NonNullable<Parameters<Seeder['addAssignment']>[1]> & {
  outcome?: keyof DemoForm['answers'];
  /** Changes the photos of the named questions. */
  photoOverrides?: Record<string, Partial<Photo>>;
};

/** Adds assignments with their history: the accepted offer, and any answers and photos. */
export class VisitSeeder {
  constructor(
    private readonly seeder: Seeder,
    private readonly context: ServerContext,
  ) {}

  async addVisit(
    inspector: Inspector,
    plan: JobPlan,
    options: VisitOptions = {},
  ): Promise<Assignment> {
    const sentAt = plan.job.createdAt;
    const expiresAt = calculateOfferExpiry(sentAt, plan.job);
    const assignment = await this.seeder.addAssignment(inspector.id, {
      ...options,
      job: { ...plan.job, sendCount: 1, offersExpireAt: expiresAt, ...options.job },
    });
    const job = requireDocument(await this.seeder.collections.jobs.doc(assignment.jobId).get());
    await this.seeder.addOffer(job, inspector.id, {
      status: 'accepted',
      sentAt,
      closedAt: assignment.acceptedAt,
    });
    if (assignment.latestSubmissionId) {
      await this.fillSubmission(assignment.latestSubmissionId, plan.form, options);
    }
    return assignment;
  }

  cancelVisit(
    assignment: Assignment,
    cancellation: Parameters<typeof cancelAssignment>[3],
  ): Promise<void> {
    return this.context.firestore.runTransaction(async (transaction) =>
      cancelAssignment(this.context, transaction, assignment, cancellation),
    );
  }

  private async fillSubmission(
    submissionId: string,
    form: DemoForm,
    { outcome = 'good', photoOverrides }: VisitOptions,
  ): Promise<void> {
    const reference = this.seeder.collections.submissions.doc(submissionId);
    const { assignmentId, jobId, inspectorId, submittedAt } = requireDocument(
      await reference.get(),
    );
    const answers = { ...form.answers[outcome] };
    const photos: Photo[] = [];

    for (const [questionId, names] of Object.entries(form.photosByQuestionId)) {
      const details = {
        assignmentId,
        jobId,
        inspectorId,
        questionId,
        source: 'camera' as const,
        takenAt: submittedAt - 6 * MINUTE_MS,
        uploadedAt: submittedAt,
        ...photoOverrides?.[questionId],
      };
      const questionPhotos = await Promise.all(names.map((name) => this.addPhoto(name, details)));
      answers[questionId] = questionPhotos.map(({ id }) => id);
      photos.push(...questionPhotos);
    }
    await reference.update({ answers, photos: photoMetadataSchema.array().parse(photos) });
  }

  private async addPhoto(
    name: PhotoName,
    details: Omit<Photo, 'id' | 'sha256' | 'storageKey' | 'byteCount'>,
  ): Promise<Photo> {
    const id = randomUUID();
    // Trailing bytes give each copy its own checksum, so review does not report it as reused.
    const bytes = Buffer.concat([await readFile(getPhotoPath(name)), Buffer.from(id)]);
    const sha256 = createHash('sha256').update(bytes).digest('hex');
    const { storageKey } = await this.context.mediaStore.upload(bytes, id);
    const photo = { ...details, id, sha256, storageKey, byteCount: bytes.length };
    await this.seeder.collections.photos.doc(id).set(photo);
    return photo;
  }
}
