import { COLORS } from '../../constants/theme';
import { buildHtml } from './buildHtml';

const colors = COLORS.light;

/** The print view cannot load the app's fonts. Every system font here has the Turkish letters. */
export const REPORT_STYLES = buildHtml`
  @page {
    size: A4;
    margin: 36pt;
    @bottom-right {
      content: counter(page) " / " counter(pages);
      color: ${colors.textMuted};
      font: 8pt -apple-system, Roboto, Arial, sans-serif;
    }
  }
  * { box-sizing: border-box; margin: 0; }
  body {
    color: ${colors.text};
    font: 10pt/1.4 -apple-system, Roboto, Arial, sans-serif;
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }

  header { padding: 20pt 22pt 22pt; border-radius: 10pt; background: ${colors.brand}; color: ${colors.onBrand}; }
  .brand { display: flex; align-items: center; gap: 7pt; margin-bottom: 22pt; }
  .brand b { flex: 1; font-size: 14pt; }
  .brand span { color: ${colors.accent}; font-weight: 700; }
  h1 { font-size: 23pt; line-height: 1.2; }
  header p { margin-top: 4pt; color: ${colors.onBrandMuted}; font-size: 11pt; }

  dt { color: ${colors.textMuted}; }
  dd { font-weight: 700; }
  .summary { display: flex; gap: 14pt; margin-top: 8pt; padding: 13pt 22pt; border-radius: 10pt; background: ${colors.background}; }
  .summary div { flex: 1 1 auto; min-width: 18%; }
  .summary dt { font-size: 8.5pt; }

  h2 { margin-top: 22pt; padding-bottom: 6pt; border-bottom: 1.5pt solid ${colors.brand}; color: ${colors.brand}; font-size: 13pt; }
  .unbreakable { break-inside: avoid; }

  .evidence { display: flex; align-items: center; gap: 18pt; margin-top: 12pt; }
  .evidence > svg { flex: none; width: 46%; border: 0.75pt solid ${colors.divider}; border-radius: 8pt; }
  .evidence text { font-size: 11px; font-weight: 700; text-anchor: middle; dominant-baseline: central; }
  .evidence dl { flex: 1; }
  .evidence dl div { display: flex; justify-content: space-between; gap: 10pt; padding: 4.5pt 0; }
  .evidence dl div + div { border-top: 0.75pt solid ${colors.divider}; }
  .note { margin-top: 8pt; color: ${colors.textMuted}; font-size: 8pt; }

  .question { padding: 7pt 0; border-top: 0.75pt solid ${colors.divider}; }
  h2 + .question { border-top: none; }
  .inline { display: flex; justify-content: space-between; gap: 18pt; }
  .inline .answer { flex: none; font-weight: 700; }
  .inline .unanswered { flex: none; color: ${colors.textMuted}; }
  .paragraph { margin-top: 5pt; padding: 8pt 10pt; border-radius: 6pt; background: ${colors.background}; white-space: pre-wrap; }

  .photos { display: flex; gap: 5%; padding-bottom: 9pt; }
  figure { width: 30%; }
  figure img { display: block; width: 100%; height: 118pt; border-radius: 6pt; background: ${colors.surfaceMuted}; object-fit: contain; }
  figcaption { margin-top: 3pt; color: ${colors.textMuted}; font-size: 7.5pt; }
  figcaption b { display: block; overflow: hidden; color: ${colors.text}; text-overflow: ellipsis; white-space: nowrap; }
`;
