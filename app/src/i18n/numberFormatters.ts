import type { Coordinates, Language } from '@orada/domain';

const LOCALES: Record<Language, string> = { en: 'en-GB', tr: 'tr-TR' };

/** Uses decimal points in both languages, as map apps do. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

export function createNumberFormatters(language: Language) {
  const createFormat = (options: Intl.NumberFormatOptions) =>
    new Intl.NumberFormat(LOCALES[language], options);
  const integerFormat = createFormat({ maximumFractionDigits: 0 });
  const tenthsFormat = createFormat({ maximumFractionDigits: 1 });
  const hundredthsFormat = createFormat({ minimumFractionDigits: 2, maximumFractionDigits: 2 });

  /** `1,020 m`. The no-break space keeps the number and its unit on one line. */
  const formatMetres = (distanceM: number) => `${integerFormat.format(distanceM)}\u00a0m`;

  return {
    /** `1,250`. */
    formatCount: (count: number) => integerFormat.format(count),

    /** `1250.125` or `1250,125`: every digit and no grouping, so that it cannot be misread. */
    formatDecimal: (value: number) => String(value).replace('.', language === 'tr' ? ',' : '.'),

    /** `₺650` or `₺1,250.50`. */
    formatMoney: (amountMinor: number) =>
      `₺${(amountMinor % 100 === 0 ? integerFormat : hundredthsFormat).format(amountMinor / 100)}`,

    formatMetres,

    /** `850 m` or `3.2 km`. */
    formatDistance: (distanceM: number) =>
      Math.round(distanceM) < 1000
        ? formatMetres(distanceM)
        : `${tenthsFormat.format(distanceM / 1000)}\u00a0km`,
  };
}
