export const LIMITS = {
  templateSectionCount: 50,
  templateQuestionCount: 1_000,
  templateBytes: 500_000,
  questionOptionCount: 50,
  questionPhotoCount: 20,
  textAnswerLength: 4_000,
  answersBytes: 500_000,
  submissionPhotoCount: 300,
  assignmentPhotoCount: 600,
  photoBytes: 3_000_000,
  importRowCount: 5_000,
  importBytes: 5_000_000,
  nameLength: 120,
  addressLength: 300,
  briefLength: 4_000,
  noteLength: 1_000,
  minRadiusKm: 5,
  maxRadiusKm: 100,
} as const;

/** Firestore's limit on the number of values in an `in` filter. */
export const MAX_IN_FILTER_LENGTH = 30;
