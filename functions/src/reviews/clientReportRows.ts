import {
  type AnswerValue,
  type FormTemplate,
  type JobSnapshot,
  type Language,
  listQuestions,
  type Question,
  type Submission,
  toTurkiyeDate,
  toTurkiyeTime,
} from '@orada/domain';

const TEXTS = {
  en: {
    columns: ['Job', 'Address', 'Date', 'Time', 'Distance (m)', 'Accuracy (m)'],
    photoCount: 'number of photos',
    yes: 'Yes',
    no: 'No',
  },
  tr: {
    columns: ['İş', 'Adres', 'Tarih', 'Saat', 'Uzaklık (m)', 'Hassasiyet (m)'],
    photoCount: 'fotoğraf sayısı',
    yes: 'Evet',
    no: 'Hayır',
  },
};

/** An option can contain a comma. */
const OPTION_SEPARATOR = ' | ';

function formatCell(question: Question, value: AnswerValue | undefined, language: Language) {
  if (typeof value === 'boolean') return value ? TEXTS[language].yes : TEXTS[language].no;
  if (!Array.isArray(value)) return value ?? '';
  return question.type === 'photo' ? value.length : value.join(OPTION_SEPARATOR);
}

/** A label can recur in several sections, so a column is named by both. */
export function createHeaderRow(template: FormTemplate, language: Language): string[] {
  const { columns, photoCount } = TEXTS[language];
  const questionColumns = template.sections.flatMap(({ title, questions }) =>
    questions.map(({ type, label }) =>
      type === 'photo' ? `${title}: ${label} (${photoCount})` : `${title}: ${label}`,
    ),
  );
  return [...columns, ...questionColumns];
}

/** The row goes to the client, so it has nothing about the inspector or the fee. */
export function createSubmissionRow(
  { job, submission }: { job: JobSnapshot; submission: Submission },
  template: FormTemplate,
  language: Language,
): (string | number)[] {
  return [
    job.title,
    job.address,
    toTurkiyeDate(submission.submittedAt),
    toTurkiyeTime(submission.submittedAt),
    Math.round(submission.distanceM),
    Math.round(submission.accuracyM),
    ...listQuestions(template).map((question) =>
      formatCell(question, submission.answers[question.id], language),
    ),
  ];
}
