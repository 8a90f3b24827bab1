import {
  type Admin,
  type Assignment,
  type AssignmentStatus,
  type Company,
  createPayeeSortKey,
  createTemplateEntry,
  type Earning,
  EDITABLE_STATUSES,
  type FormTemplate,
  getOverdueTime,
  getTemplateVersionId,
  type Inspector,
  type Job,
  MINUTE_MS,
  type Offer,
  type Submission,
  UNSUBMITTED_STATUSES,
} from '@orada/domain';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import { encryptIban } from '../../functions/src/accounts/ibanCipher';
import { getIbanReference } from '../../functions/src/accounts/ibanStore';
import { type Collections, createCollections } from '../../functions/src/core/collections';
import { DEV_SECRETS } from '../environment';
import {
  buildAdmin,
  buildAssignment,
  buildCompany,
  buildEarning,
  buildInspector,
  buildJob,
  buildOffer,
  buildSubmission,
  buildTemplate,
} from './builders';

const EXAMPLE_IBAN = 'TR330006100519786457841326';

type JobOverrides = NonNullable<Parameters<typeof buildJob>[0]>;

interface AssignmentOptions {
  status?: Exclude<AssignmentStatus, 'cancelled'>;
  job?: JobOverrides;
  assignment?: Partial<Assignment>;
  submission?: Partial<Submission>;
  earning?: Partial<Earning>;
}

/** Writes consistent sets of documents straight to the emulators. */
export class Seeder {
  readonly collections: Collections;

  constructor(
    private readonly firestore: Firestore,
    private readonly auth: Auth,
  ) {
    this.collections = createCollections(firestore);
  }

  async addInspector(overrides?: Partial<Inspector>, iban = EXAMPLE_IBAN): Promise<Inspector> {
    const inspector = buildInspector({ ibanLast4: iban.slice(-4), ...overrides });
    await this.auth.createUser({ uid: inspector.id, email: inspector.email, emailVerified: true });
    await this.collections.users.doc(inspector.id).set(inspector);
    const encryptedIban = encryptIban(iban, inspector.id, DEV_SECRETS.IBAN_KEYS);
    await getIbanReference(this.firestore, inspector.id).set(encryptedIban);
    return inspector;
  }

  async addAdmin(overrides?: Partial<Admin>): Promise<Admin> {
    const admin = buildAdmin(overrides);
    await this.auth.createUser({ uid: admin.id, email: admin.email, emailVerified: true });
    await this.auth.setCustomUserClaims(admin.id, { admin: true });
    await this.collections.users.doc(admin.id).set(admin);
    return admin;
  }

  async addCompany(overrides?: Partial<Company>): Promise<Company> {
    const company = buildCompany(overrides);
    await this.collections.companies.doc(company.id).set(company);
    return company;
  }

  async addTemplate(overrides?: Partial<FormTemplate>): Promise<FormTemplate> {
    const template = buildTemplate(overrides);
    const { templates, templateVersions } = this.collections;
    await templateVersions.doc(getTemplateVersionId(template.id, template.version)).set(template);
    await templates.doc(template.id).set(createTemplateEntry(template));
    return template;
  }

  /** Also adds a company and a template, unless `overrides` has them. */
  async addJob(overrides: JobOverrides = {}): Promise<Job> {
    const company = overrides.company ?? (await this.addCompany());
    const template = overrides.template ?? (await this.addTemplate());
    const job = buildJob({ ...overrides, company, template });
    await this.collections.jobs.doc(job.id).set(job);
    return job;
  }

  async addOffer(job: Job, inspectorId: string, overrides?: Partial<Offer>): Promise<Offer> {
    const offer = buildOffer(job, inspectorId, overrides);
    await this.collections.offers.doc(offer.id).set(offer);
    return offer;
  }

  /** Adds a job and its assignment, with the submission and earning that `status` implies. */
  async addAssignment(inspectorId: string, options: AssignmentOptions = {}): Promise<Assignment> {
    const { assignments, earnings, jobs, submissions } = this.collections;
    const { status = 'assigned' } = options;
    const job = await this.addJob(options.job);
    const batch = this.firestore.batch();
    let assignment = buildAssignment(job, inspectorId, { status, ...options.assignment });

    if (!UNSUBMITTED_STATUSES.includes(status)) {
      const submission = buildSubmission(assignment, {
        submittedAt: job.windowStart + 10 * MINUTE_MS,
        ...options.submission,
      });
      const reviewedAt = status === 'submitted' ? null : submission.receivedAt + 20 * MINUTE_MS;
      assignment = {
        ...assignment,
        submissionCount: submission.attemptNumber,
        latestSubmissionId: submission.id,
        submittedAt: submission.submittedAt,
        reviewedAt,
        updatedAt: reviewedAt ?? submission.receivedAt,
        ...options.assignment,
      };
      const earning = buildEarning(assignment, {
        ...(status === 'approved' && { status, approvedAt: assignment.reviewedAt }),
        ...options.earning,
      });
      if (earning.status === 'approved') {
        const user = (await this.collections.users.doc(inspectorId).get()).data();
        if (user?.role === 'inspector') earning.payeeSortKey = createPayeeSortKey(user);
      }
      batch.set(submissions.doc(submission.id), submission);
      batch.set(earnings.doc(earning.id), earning);
    }

    batch.set(assignments.doc(assignment.id), assignment);
    batch.update(jobs.doc(job.id), {
      status: status === 'approved' ? 'completed' : 'assigned',
      assignmentId: assignment.id,
      actionDueAt: EDITABLE_STATUSES.includes(status) ? getOverdueTime(job) : null,
    });
    await batch.commit();
    return assignment;
  }
}
