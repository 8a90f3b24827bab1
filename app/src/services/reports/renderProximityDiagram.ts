import { getSubmissionSite } from '@orada/domain';

import { COLORS } from '../../constants/theme';
import { formatProximity } from '../../i18n/reviewTexts';
import {
  calculateProximityLayout,
  type ProximityLayout,
  SITE_PIN_HEIGHT,
} from '../location/proximityLayout';
import { buildHtml, type Html } from './buildHtml';
import { renderLogoPin } from './renderLogoPin';
import type { RenderContext } from './types';

const FRAME = { width: 320, height: 220 };
const colors = COLORS.light;

function renderPosition({ center, dot }: ProximityLayout, label: string): Html {
  if (!dot) return buildHtml``;
  return buildHtml`
    <g fill="${colors.success}">
      <circle cx="${dot.x}" cy="${dot.y}" r="${dot.haloRadius}" fill-opacity="0.16" />
      <line x1="${center.x}" y1="${center.y}" x2="${dot.x}" y2="${dot.y}"
        stroke="${colors.success}" stroke-width="2" stroke-dasharray="2 6" stroke-linecap="round" />
      <circle cx="${dot.x}" cy="${dot.y}" r="8" stroke="${colors.surface}" stroke-width="3" />
      <text x="${dot.label.x}" y="${dot.label.y}">${label}</text>
    </g>`;
}

export function renderProximityDiagram(context: RenderContext): Html {
  const { t, formatters, assignment, submission } = context;
  const site = getSubmissionSite(assignment, submission);
  const layout = calculateProximityLayout({ site, position: submission, ...FRAME });
  const { center, radius, ringRadii, radiusLabel } = layout;
  const rings = ringRadii.map(
    (ringRadius) => buildHtml`<circle cx="${center.x}" cy="${center.y}" r="${ringRadius}" />`,
  );
  const pin = renderLogoPin({
    height: SITE_PIN_HEIGHT,
    color: colors.primary,
    checkColor: colors.onPrimary,
  });
  return buildHtml`
    <svg viewBox="0 0 ${FRAME.width} ${FRAME.height}" fill="${colors.textMuted}">
      <g fill="none" stroke="${colors.divider}">${rings}</g>
      <circle cx="${center.x}" cy="${center.y}" r="${radius}"
        fill="${colors.successTint}" stroke="${colors.success}" stroke-width="1.5" />
      <path d="m20 12 5 13-5-3-5 3Z" />
      <text x="20" y="34">${t('submitCheck.diagram.north')}</text>
      <g transform="translate(${radiusLabel.x} ${radiusLabel.y})">
        <rect x="-27" y="-10" width="54" height="20" rx="10"
          fill="${colors.surface}" stroke="${colors.divider}" />
        <text>${formatProximity(formatters, submission, site).radius}</text>
      </g>
      <g transform="translate(${center.x - SITE_PIN_HEIGHT / 2} ${center.y - SITE_PIN_HEIGHT})">
        ${pin}
      </g>
      ${renderPosition(layout, t('reports.pdf.position'))}
    </svg>`;
}
