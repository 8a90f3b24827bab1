import {
  getCorrectedPhotoTime,
  getVisibleQuestionIds,
  isAnswered,
  type Question,
} from '@orada/domain';

import { formatAnswer } from '../../i18n/answerTexts';
import { formatFullDateTime } from '../../i18n/reviewTexts';
import { splitIntoChunks } from '../splitIntoChunks';
import { buildHtml, type Html } from './buildHtml';
import type { EmbeddedPhoto, RenderContext } from './types';

const PHOTOS_PER_ROW = 3;
/** A longer answer goes under its question instead of beside it. */
const MAX_INLINE_ANSWER_LENGTH = 40;

/** Each photo has a `title`, because the photos of one question can fill several pages. */
function renderPhoto(context: RenderContext, photo: EmbeddedPhoto, title: string): Html {
  const { t, formatters, submission } = context;
  const time = formatFullDateTime(formatters, getCorrectedPhotoTime(photo, submission));
  return buildHtml`
    <figure>
      <img src="${photo.dataUri}" alt="" />
      <figcaption><b>${title}</b>${time} · ${t(`photos.source.${photo.source}`)}</figcaption>
    </figure>`;
}

/** Joins `heading` to the first block, so that no page ends with it. */
function prependHeading(heading: Html, [firstBlock, ...otherBlocks]: Html[]): Html[] {
  return firstBlock ? [buildHtml`${heading}${firstBlock}`, ...otherBlocks] : [];
}

function renderTextAnswer({ t, formatters, submission }: RenderContext, question: Question): Html {
  const value = submission.answers[question.id];
  const text = formatAnswer(t, formatters, question, value);
  if (text.length > MAX_INLINE_ANSWER_LENGTH || text.includes('\n')) {
    return buildHtml`
      <div class="question"><p>${question.label}</p><p class="paragraph">${text}</p></div>`;
  }
  return buildHtml`
    <div class="question inline">
      <p>${question.label}</p>
      <p class="${isAnswered(value) ? 'answer' : 'unanswered'}">${text}</p>
    </div>`;
}

function renderQuestion(context: RenderContext, question: Question): Html[] {
  const figures = context.photos
    .filter((photo) => photo.questionId === question.id)
    .map((photo, index) => renderPhoto(context, photo, `${index + 1} · ${question.label}`));
  if (figures.length === 0) return [renderTextAnswer(context, question)];
  const rows = splitIntoChunks(figures, PHOTOS_PER_ROW);
  return prependHeading(
    buildHtml`<p class="question">${question.label}</p>`,
    rows.map((row) => buildHtml`<div class="photos">${row}</div>`),
  );
}

/** Returns the visible questions by section, as blocks between which a page can break. */
export function renderAnswers(context: RenderContext): Html[] {
  const { template, submission } = context;
  const visibleIds = getVisibleQuestionIds(template, submission.answers);
  const blocks = template.sections.flatMap(({ title, questions }) =>
    prependHeading(
      buildHtml`<h2>${title}</h2>`,
      questions
        .filter(({ id }) => visibleIds.has(id))
        .flatMap((question) => renderQuestion(context, question)),
    ),
  );
  return blocks.map((block) => buildHtml`<div class="unbreakable">${block}</div>`);
}
