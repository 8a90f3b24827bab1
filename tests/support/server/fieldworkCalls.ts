import { createHash, randomUUID } from 'node:crypto';

import {
  type Assignment,
  calculateDestination,
  type CallableInput,
  type FrozenForm,
} from '@orada/domain';

import { buildJpeg } from '../buildJpeg';
import { VISIT_TEMPLATE } from '../fieldwork/visitTemplate';
import { server } from '.';

type FormInput = CallableInput<'submitForm'>;
export type FormOverrides = Partial<Omit<FormInput, 'proof'> & FrozenForm['proof']>;

/** Adds an inspector with an assignment on `VISIT_TEMPLATE`. */
export async function addVisit() {
  const inspector = await server.seeder.addInspector();
  const template = await server.seeder.addTemplate(VISIT_TEMPLATE);
  const assignment = await server.seeder.addAssignment(inspector.id, { job: { template } });
  return { inspector, assignment };
}

/** Returns a valid form, frozen now and 80 m from the site. Its photos answer `shelves`. */
export function buildForm(assignment: Assignment, overrides: FormOverrides = {}): FormInput {
  const {
    submissionId = randomUUID(),
    photos = [],
    answers = { greeted: true, shelves: photos.map(({ id }) => id) },
    clientSentAt = server.clock.now(),
    submittedAt = clientSentAt,
    ...proofOverrides
  } = overrides;
  const proof = {
    ...calculateDestination(assignment.job, 80, 225),
    accuracyM: 30,
    fixTime: submittedAt,
    submittedAt,
    isMocked: false,
    distanceM: 80,
    siteVersion: 0,
    ...proofOverrides,
  };
  return { submissionId, assignmentId: assignment.id, answers, photos, proof, clientSentAt };
}

export function buildUpload(
  assignment: Assignment,
  { id = randomUUID() as string, file = buildJpeg({ scanData: randomUUID() }) } = {},
): CallableInput<'uploadPhoto'> {
  const sha256 = createHash('sha256').update(file).digest('hex');
  return {
    assignmentId: assignment.id,
    photo: { id, questionId: 'shelves', sha256, source: 'camera', takenAt: server.clock.now() },
    base64: file.toString('base64'),
  };
}

export async function updateAssignment({ id }: Assignment, changes: Partial<Assignment>) {
  await server.collections.assignments
    .doc(id)
    .update({ updatedAt: server.clock.now(), ...changes });
}

export async function suspendInspector(inspectorId: string) {
  const changes = { status: 'suspended', suspendedAt: server.clock.now() } as const;
  await server.collections.users.doc(inspectorId).update(changes);
}
