import { buildHtml, type Html } from './buildHtml';

interface LogoPinOptions {
  height: number;
  color: string;
  checkColor: string;
}

/** The pin is centred in a square, with its tip on the bottom edge. */
export function renderLogoPin({ height, color, checkColor }: LogoPinOptions): Html {
  return buildHtml`
    <svg width="${height}" height="${height}" viewBox="0 0 30 40">
      <path d="M15 40C9 33 0 24.5 0 15a15 15 0 0 1 30 0c0 9.5-9 18-15 25Z" fill="${color}" />
      <path d="m9 15.5 4.2 4.2L21 11.5" fill="none" stroke="${checkColor}" stroke-width="3"
        stroke-linecap="round" stroke-linejoin="round" />
    </svg>`;
}
