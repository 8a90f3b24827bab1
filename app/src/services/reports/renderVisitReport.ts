import { type Clock, getSubmissionSite, type Language } from '@orada/domain';

import { COLORS } from '../../constants/theme';
import { i18n } from '../../i18n';
import { createFormatters } from '../../i18n/formatters';
import { formatFullDateTime, formatProximity } from '../../i18n/reviewTexts';
import { buildHtml, type Html } from './buildHtml';
import { renderAnswers } from './renderAnswers';
import { renderLogoPin } from './renderLogoPin';
import { renderProximityDiagram } from './renderProximityDiagram';
import { REPORT_STYLES } from './reportStyles';
import type { RenderContext, VisitReport } from './types';

function renderFact(label: string, value: string): Html {
  return buildHtml`<div><dt>${label}</dt><dd>${value}</dd></div>`;
}

function renderHeader({ t, formatters, assignment, submission, template }: RenderContext): Html {
  const { job } = assignment;
  const { accent, brand } = COLORS.light;
  const version = t('reports.version', { version: template.version });
  return buildHtml`
    <header>
      <div class="brand">
        ${renderLogoPin({ height: 26, color: accent, checkColor: brand })}
        <b>Orada</b>
        <span>${t('reports.pdf.heading')}</span>
      </div>
      <h1>${job.title}</h1>
      <p>${job.address}</p>
    </header>
    <dl class="summary">
      ${renderFact(t('reports.pdf.company'), job.companyName)}
      ${renderFact(t('reports.pdf.type'), t(`catalogue.jobType.${job.type}`))}
      ${renderFact(t('reports.pdf.form'), `${template.name} · ${version}`)}
      ${renderFact(t('reports.pdf.visitedAt'), formatters.formatFullDate(submission.submittedAt))}
    </dl>`;
}

function renderEvidence(context: RenderContext): Html {
  const { t, formatters, assignment, submission } = context;
  const site = getSubmissionSite(assignment, submission);
  const { distance, accuracy, radius } = formatProximity(formatters, submission, site);
  const renderTime = (label: string, instant: number) =>
    renderFact(label, formatFullDateTime(formatters, instant));
  return buildHtml`
    <div class="unbreakable">
      <h2>${t('reports.pdf.evidence')}</h2>
      <div class="evidence">
        ${renderProximityDiagram(context)}
        <dl>
          ${renderFact(t('reports.pdf.distance'), distance)}
          ${renderFact(t('reports.pdf.radius'), radius)}
          ${renderFact(t('reports.pdf.accuracy'), accuracy)}
          ${renderTime(t('review.evidence.fixTime'), submission.fixTime)}
          ${renderTime(t('review.evidence.submittedAt'), submission.submittedAt)}
          ${renderTime(t('review.evidence.receivedAt'), submission.receivedAt)}
          ${renderTime(t('reports.pdf.approvedAt'), assignment.reviewedAt ?? assignment.updatedAt)}
        </dl>
      </div>
      <p class="note">${t('reports.pdf.evidenceNote')}</p>
    </div>`;
}

/** Returns the A4 document of an approved visit. It has nothing about the inspector or the fee. */
export function renderVisitReport(report: VisitReport, language: Language, clock: Clock): string {
  const t = i18n.getFixedT(language);
  const context = { ...report, t, formatters: createFormatters(language, clock) };
  return buildHtml`<!DOCTYPE html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'" />
        <title>${report.assignment.job.title} · ${t('reports.pdf.heading')}</title>
        <style>${REPORT_STYLES}</style>
      </head>
      <body>${renderHeader(context)}${renderEvidence(context)}${renderAnswers(context)}</body>
    </html>`.markup;
}
