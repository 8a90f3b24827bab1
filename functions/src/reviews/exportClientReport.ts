import { type Assignment, getDayEnd, getDayStart, type ParsedCallableInput } from '@orada/domain';
import { FieldPath } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { createCsv } from '../core/createCsv';
import { defineCallable } from '../core/defineFunction';
import { requireDocument } from '../core/requireDocument';
import { readTemplate } from '../templates/readTemplate';
import { createHeaderRow, createSubmissionRow } from './clientReportRows';

/** With the largest permitted answers, a page stays below the 32 MB limit of a response. */
const PAGE_SIZE = 50;
const BYTE_ORDER_MARK_PATTERN = /^\uFEFF/;

/** Reads one assignment beyond the page, which shows that another page follows. */
async function readAssignmentPage(
  { collections }: ServerContext,
  { cursor, ...filter }: ParsedCallableInput<'exportClientReport'>,
): Promise<Assignment[]> {
  const query = collections.assignments
    .where('job.companyId', '==', filter.companyId)
    .where('job.templateId', '==', filter.templateId)
    .where('job.templateVersion', '==', filter.templateVersion)
    .where('status', '==', 'approved')
    .where('submittedAt', '>=', getDayStart(filter.fromDate))
    .where('submittedAt', '<=', getDayEnd(filter.toDate))
    .orderBy('submittedAt')
    .orderBy(FieldPath.documentId())
    .limit(PAGE_SIZE + 1);
  const pageQuery = cursor ? query.startAfter(cursor.submittedAt, cursor.assignmentId) : query;
  return (await pageQuery.get()).docs.map((document) => document.data());
}

async function readVisit({ collections }: ServerContext, assignment: Assignment) {
  const { id, job, latestSubmissionId } = assignment;
  if (latestSubmissionId === null) throw new Error(`approved assignment ${id} has no submission`);
  const snapshot = await collections.submissions.doc(latestSubmissionId).get();
  return { job, submission: requireDocument(snapshot) };
}

/** Returns one page of the CSV of a company's approved submissions, oldest first. */
export const exportClientReport = defineCallable(
  'exportClientReport',
  { callers: ['admin'], memory: '512MiB' },
  async (context, input) => {
    const { language, cursor } = input;
    const [template, assignments] = await Promise.all([
      readTemplate(context.collections, input),
      readAssignmentPage(context, input),
    ]);
    const visits = await Promise.all(
      assignments.slice(0, PAGE_SIZE).map((assignment) => readVisit(context, assignment)),
    );

    const rows = visits.map((visit) => createSubmissionRow(visit, template, language));
    const content = cursor
      ? createCsv(rows).replace(BYTE_ORDER_MARK_PATTERN, '')
      : createCsv([createHeaderRow(template, language), ...rows]);
    const lastSubmission = visits.at(-1)?.submission;
    const nextCursor =
      lastSubmission && assignments.length > PAGE_SIZE
        ? { submittedAt: lastSubmission.submittedAt, assignmentId: lastSubmission.assignmentId }
        : null;
    return { content, rowCount: rows.length, nextCursor };
  },
);
